import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NUMBERS_QUERY_KEY, updateNumber } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useCloseEditor } from '@/src/shared/hooks/useCloseEditor';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { Screen } from '@/src/shared/layout/Screen';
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
  const canRelease = useCanRelease(number);
  const form = useForm({
    resolver: yupResolver(numberSchema),
    defaultValues: {
      label: number.label,
      route: number.route,
      assignedMemberIds: number.assignedMemberIds,
    },
  });
  const closeEditor = useCloseEditor(form.formState.isDirty);

  async function saveNumber(values: NumberValues): Promise<void> {
    await updateNumber(number.id, values);
    await queryClient.invalidateQueries({ queryKey: NUMBERS_QUERY_KEY });
  }
  const { submitForm, isSaving } = useSubmitForm(form, saveNumber, () =>
    closeEditor('Number saved'),
  );

  return (
    <Screen
      title="Edit number"
      headerRight={<Badge dot {...NUMBER_BADGES[number.state]} />}
      footer={
        <FormFooter
          control={form.control}
          label="Save number"
          loading={isSaving}
          onPress={submitForm}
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
