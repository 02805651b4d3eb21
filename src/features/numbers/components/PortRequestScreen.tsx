import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, type Path } from 'react-hook-form';

import { PORTS_QUERY_KEY, submitPort, type Port } from '@/src/api/ports';
import { Banner } from '@/src/shared/feedback/Banner';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

import { useResetToNumbers } from '../hooks/useResetToNumbers';
import { portSchema } from '../lib/schemas';

const DEFAULT_VALUES = { e164: '', carrier: '', accountNumber: '', pin: '', holderName: '' };

export function PortRequestScreen(): ReactElement {
  const queryClient = useQueryClient();
  const resetToNumbers = useResetToNumbers();
  const form = useForm({ resolver: yupResolver(portSchema), defaultValues: DEFAULT_VALUES });
  const { allowNavigation } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useMutation({
    mutationFn: submitPort,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PORTS_QUERY_KEY }),
    onError: (error) => applyServerErrors(form, error),
  });

  function openStatus(port: Port): void {
    allowNavigation();
    resetToNumbers(port.id);
  }

  function getNextFieldProps(name: Path<typeof DEFAULT_VALUES>) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    } as const;
  }

  return (
    <Screen
      title="Port my number"
      footer={
        <FormFooter
          control={form.control}
          label="Submit request"
          loading={submission.isPending}
          onPress={form.handleSubmit((values) =>
            submission.mutate(values, { onSuccess: openStatus }),
          )}
        />
      }
    >
      <Banner
        tone="primary"
        icon="receipt-text-outline"
        title="Have a recent bill nearby"
        message="These details must match your carrier’s records. Your number keeps working while it moves."
      />
      <FormTextField
        control={form.control}
        name="e164"
        label="Number to port"
        inputMode="tel"
        autoComplete="tel"
        {...getNextFieldProps('carrier')}
      />
      <FormTextField
        control={form.control}
        name="carrier"
        label="Current carrier"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label="Account number"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps('pin')}
      />
      <FormTextField
        control={form.control}
        name="pin"
        label="Transfer PIN"
        hint="Your carrier gives you this. We store it encrypted."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        {...getNextFieldProps('holderName')}
      />
      <FormTextField
        control={form.control}
        name="holderName"
        label="Account holder"
        hint="The name exactly as it is on the bill."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </Screen>
  );
}
