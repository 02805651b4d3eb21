import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Linking } from 'react-native';
import { object } from 'yup';

import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import {
  formatPhoneNumber,
  isEmergencyNumber,
  phoneNumberSchema,
  stripPhoneFormatting,
} from '@/src/shared/lib/phone-number';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

import { useGetOrCreateConversation } from './useGetOrCreateConversation';

const recipientSchema = object({ to: phoneNumberSchema });

interface NewMessageForm {
  form: UseFormReturn<{ to: string }>;
  isOpening: boolean;
  submitForm: () => void;
  /** Fills the field before submitting, so that an error appears beside the number. */
  submitRecipient: (phoneNumber: string) => void;
}

export function useNewMessageForm(numberId: string, initialRecipient: string): NewMessageForm {
  const form = useForm({
    resolver: yupResolver(recipientSchema),
    defaultValues: { to: formatPhoneNumber(initialRecipient) },
    // The field also searches contacts, so a partial name must not count as an error.
    reValidateMode: 'onSubmit',
  });
  const { mutate, isPending } = useGetOrCreateConversation();
  const runWhenFocused = useRunWhenFocused();

  /** Replaces this screen with the conversation, so that Back skips it. */
  function openConversation(to: string): void {
    mutate(
      { numberId, to },
      {
        onSuccess: ({ id }) => runWhenFocused(() => router.replace(`/conversations/${id}`)),
        onError: (error) => applyServerErrors(form, error),
      },
    );
  }

  function submitForm(): void {
    const digits = stripPhoneFormatting(form.getValues('to'));
    if (isEmergencyNumber(digits)) {
      Linking.openURL(`sms:${digits}`).catch(() =>
        form.setError('to', { message: `Text ${digits} from a phone` }),
      );
    } else {
      void form.handleSubmit(({ to }) => openConversation(to), playErrorHaptic)();
    }
  }

  function submitRecipient(phoneNumber: string): void {
    form.setValue('to', formatPhoneNumber(phoneNumber));
    submitForm();
  }

  return { form, isOpening: isPending, submitForm, submitRecipient };
}
