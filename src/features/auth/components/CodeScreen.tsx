import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sendCode, verifyCode } from '@/src/api/auth';
import { ApiError, getErrorMessage } from '@/src/api/errors';
import { Banner } from '@/src/shared/feedback/Banner';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useSignIn } from '@/src/shared/hooks/useAuthentication';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { formatDuration } from '@/src/shared/lib/duration';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useCooldown } from '../hooks/useCooldown';
import { CODE_LENGTH } from '../lib/code';
import { CodeInput } from './CodeInput';

const RESEND_COOLDOWN_SECONDS = 30;

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }): ReactElement {
  const signIn = useSignIn();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCooldown } = useCooldown(RESEND_COOLDOWN_SECONDS);

  const verify = useMutation({
    mutationFn: async (enteredCode: string) => signIn(await verifyCode(email, enteredCode)),
    onError: (error) => {
      playErrorHaptic();
      // After any other failure the code may be right, so it stays for another try.
      if (error instanceof ApiError && error.status === 401) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess: () => {
      setCode('');
      verify.reset();
      restartCooldown();
      showToast('We sent you a new code');
    },
  });

  function changeCode(nextCode: string): void {
    if (verify.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verify.mutate(nextCode);
    else verify.reset();
  }

  return (
    <Screen>
      <PageIntro title="Check your email">
        Enter the {CODE_LENGTH}-digit code we sent to <Text weight="bold">{email}</Text>. It works
        for 10 minutes.
      </PageIntro>
      <CodeInput
        value={code}
        onChange={changeCode}
        error={verify.error ? getErrorMessage(verify.error) : undefined}
      />
      {resend.error && <Banner tone="error" message={getErrorMessage(resend.error)} />}
      {code.length === CODE_LENGTH && (
        <Button label="Sign in" loading={verify.isPending} onPress={() => verify.mutate(code)} />
      )}
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" align="center" tabular style={styles.cooldown}>
          Resend in {formatDuration(remainingSeconds)}
        </Text>
      ) : (
        <Button label="Resend" variant="tonal" loading={resend.isPending} onPress={resend.mutate} />
      )}
      <Button label="Use a different email" variant="text" onPress={navigateBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({ cooldown: { paddingVertical: spacing.lg } });
