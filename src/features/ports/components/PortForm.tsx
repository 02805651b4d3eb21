import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm, type Path } from 'react-hook-form';

import type { Port } from '@/src/api/ports';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

import { useSubmitPort } from '../hooks/usePortMutations';
import { portSchema, resubmissionSchema, type PortValues } from '../lib/schemas';

interface PortFormProps {
  title: string;
  /** The rejected port to resubmit. Without it, the form submits a new one. */
  port?: Port;
  banner: ReactNode;
  onSubmitted: (port: Port) => void;
}

function getDefaultValues(port?: Port): PortValues {
  return {
    e164: port ? formatPhoneNumber(port.e164) : '',
    carrier: port?.carrier ?? '',
    accountNumber: port?.accountNumber ?? '',
    pin: '',
    holderName: port?.holderName ?? '',
  };
}

export function PortForm({ title, port, banner, onSubmitted }: PortFormProps): ReactElement {
  const form = useForm({
    resolver: yupResolver(port ? resubmissionSchema : portSchema),
    defaultValues: getDefaultValues(port),
  });
  const { allowNavigation } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useSubmitPort(port?.id);
  const runWhenFocused = useRunWhenFocused();

  function submitValues(values: PortValues): void {
    submission.mutate(values, {
      onSuccess: (submittedPort) => {
        allowNavigation();
        runWhenFocused(() => onSubmitted(submittedPort));
      },
      onError: (error) => applyServerErrors(form, error),
    });
  }

  function getNextFieldProps(name: Path<PortValues>) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    } as const;
  }

  return (
    <Screen
      title={title}
      footer={
        <FormFooter
          control={form.control}
          label={port ? 'Resubmit request' : 'Submit request'}
          loading={submission.isPending}
          onPress={form.handleSubmit(submitValues, playErrorHaptic)}
        />
      }
    >
      {banner}
      <FormTextField
        control={form.control}
        name="e164"
        label="Number to port"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        {...getNextFieldProps('carrier')}
      />
      <FormTextField
        control={form.control}
        name="carrier"
        label="Current carrier"
        icon="radio-tower"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label="Account number"
        icon="pound"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps('pin')}
      />
      <FormTextField
        control={form.control}
        name="pin"
        label="Transfer PIN"
        icon="lock-outline"
        hint={
          port
            ? 'Leave this empty to keep the PIN you gave us.'
            : 'Your carrier gives you this. We store it encrypted.'
        }
        placeholder={port && 'Unchanged'}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        {...getNextFieldProps('holderName')}
      />
      <FormTextField
        control={form.control}
        name="holderName"
        label="Account holder"
        icon="account-outline"
        hint="The name exactly as it is on the bill."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </Screen>
  );
}
