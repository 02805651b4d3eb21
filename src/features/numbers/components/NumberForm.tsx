import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NUMBERS_QUERY_KEY, updateNumber } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Badge } from '@/src/shared/ui/Badge';

import { useCanRelease } from '../hooks/useCanRelease';
import { numberSchema, type NumberValues } from '../lib/schemas';
import { NUMBER_BADGES } from '../lib/states';
import { AssignedMembersField } from './AssignedMembersField';
import { NumberActions } from './NumberActions';
import { NumberCard } from './NumberCard';
import { ReleaseButton } from './ReleaseButton';
import { RouteField } from './RouteField';

export function NumberForm({ number }: { number: PhoneNumber }): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const canRelease = useCanRelease(number);
  const form = useForm({
    resolver: yupResolver(numberSchema),
    defaultValues: {
      label: number.label,
      route: number.route,
      assignedMemberIds: number.assignedMemberIds,
    },
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useMutation({
    mutationFn: (values: NumberValues) => updateNumber(number.id, values),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY }),
    onError: (error) => applyServerErrors(form, error),
  });

  function closeEditor(): void {
    allowNavigation();
    navigateBack();
    showToast('Number saved');
  }

  return (
    <Screen
      title="Edit number"
      headerRight={<Badge dot {...NUMBER_BADGES[number.state]} />}
      footer={
        <FormFooter
          control={form.control}
          label="Save number"
          loading={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(values, { onSuccess: closeEditor }))}
        />
      }
    >
      <NumberCard heading={number.label} e164={number.e164} />
      <NumberActions e164={number.e164} />
      <FormTextField
        control={form.control}
        name="label"
        label="Label"
        hint="Your team sees this when the number rings."
        enterKeyHint="done"
      />
      <RouteField control={form.control} />
      <AssignedMembersField control={form.control} />
      {canRelease && <ReleaseButton number={number} control={form.control} />}
    </Screen>
  );
}
