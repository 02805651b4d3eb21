import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { object } from 'yup';

import { sendCode } from '@/src/api/auth';
import { ApiError } from '@/src/api/errors';
import { useServices } from '@/src/services';
import { FieldError } from '@/src/shared/forms/Field';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { emailSchema } from '@/src/shared/lib/field-schemas';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Button } from '@/src/shared/ui/Button';
import { Logo } from '@/src/shared/ui/Logo';
import { Text } from '@/src/shared/ui/Text';
import { useSessionStore } from '@/src/stores/session-store';
import { spacing } from '@/src/theme';

import { RemovalNotice } from './RemovalNotice';
import { SignInHero } from './SignInHero';

/** Below this window height, the full hero would push the form out of view. */
const FULL_HERO_MIN_HEIGHT = 720;
/** Keeps the field’s error and the button below it above the keyboard. */
const SUBMIT_BUTTON_CLEARANCE = 112;
const signInSchema = object({ email: emailSchema });

export function SignInScreen(): ReactElement {
  const { SignInAccessory } = useServices();
  const { height } = useWindowDimensions();
  const removal = useSessionStore((state) => state.removal);
  const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: '' } });
  const send = useMutation({
    mutationFn: sendCode,
    onSuccess: (_result, email) => router.navigate({ pathname: '/code', params: { email } }),
    onError: (error) => applyServerErrors(form, error),
  });
  const submitForm = form.handleSubmit(({ email }) => send.isPending || send.mutate(email));
  const isMailUnavailable = send.error instanceof ApiError && send.error.status === 503;

  return (
    <Screen back="none" focusedFieldClearance={SUBMIT_BUTTON_CLEARANCE}>
      <View style={styles.brand}>
        <Logo size={48} />
        <Text variant="title">Deskbell</Text>
      </View>
      <View style={styles.hero}>
        {removal ? (
          <RemovalNotice {...removal} />
        ) : (
          <SignInHero compact={height < FULL_HERO_MIN_HEIGHT} />
        )}
      </View>
      <PageIntro title="Your business line, on the phone you already own">
        Enter your email and we’ll send you a code.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hideLabel
        icon="email-outline"
        placeholder="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        label={isMailUnavailable ? 'Resend' : 'Send code'}
        loading={send.isPending}
        onPress={submitForm}
      />
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hero: { marginVertical: spacing.sm },
});
