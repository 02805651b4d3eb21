import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BLOCKED_NUMBERS_QUERY_KEY, blockNumbers } from '@/src/api/blocked-numbers';
import { getErrorMessage } from '@/src/api/errors';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';

import { blockFormSchema } from '../lib/block-form';

interface BlockNumberSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function BlockNumberSheet({ visible, onClose }: BlockNumberSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useForm({ resolver: yupResolver(blockFormSchema), defaultValues: { remote: '' } });
  const blockMutation = useMutation({
    mutationFn: (remote: string) => blockNumbers([remote]),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: BLOCKED_NUMBERS_QUERY_KEY });
      form.reset();
      onClose();
      showToast('Number blocked');
    },
    onError: (error) => {
      playErrorHaptic();
      form.setError('remote', { message: getErrorMessage(error) });
    },
  });
  const submitForm = form.handleSubmit(
    ({ remote }) => blockMutation.mutate(remote),
    playErrorHaptic,
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Block a number"
      subtitle="On all of your business numbers"
      footer={
        <Button
          label="Block number"
          loading={blockMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="remote"
        label="Phone number or short code"
        inputMode="tel"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
