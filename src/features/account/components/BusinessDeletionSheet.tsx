import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { FieldError } from '@/src/shared/forms/Field';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';

import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { CONFIRMATION_WORD, confirmationSchema } from '../lib/confirmation';

interface BusinessDeletionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function BusinessDeletionSheet({
  visible,
  onClose,
}: BusinessDeletionSheetProps): ReactElement {
  const business = useBusiness();
  const deletion = useDeleteAccount();
  const form = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { confirmation: '' },
  });
  const submitForm = form.handleSubmit(
    ({ confirmation }) =>
      deletion.mutate(confirmation, { onError: (error) => applyServerErrors(form, error) }),
    playErrorHaptic,
  );

  function closeSheet(): void {
    if (deletion.isPending) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title="Delete everything?"
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button
            label="Delete forever"
            variant="destructive"
            loading={deletion.isPending}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {business.name}, its numbers and its history will be gone for good, for your whole team.
      </Text>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
