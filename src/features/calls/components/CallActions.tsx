import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/src/api/errors';
import type { Call } from '@/src/api/types';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme';

import { useCallingNumbers } from '../hooks/useCallingNumbers';

export function CallActions({ call }: { call: Call }): ReactElement | null {
  const showToast = useToast();
  const { numbers } = useCallingNumbers();
  const placeCallMutation = usePlaceCall();
  const { phoneNumber } = describeRemoteParty(call);
  if (!phoneNumber) return null;

  const callBack = (): void => {
    // The call's number may have been released, or not be assigned to this member.
    if (numbers && !numbers.some(({ id }) => id === call.numberId)) {
      router.push({ pathname: '/dialpad', params: { to: phoneNumber } });
      return;
    }
    placeCallMutation.mutate(
      { numberId: call.numberId, to: phoneNumber },
      { onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }) },
    );
  };

  const copyNumber = async (): Promise<void> => {
    await setStringAsync(formatPhoneNumber(phoneNumber));
    showToast('Number copied');
  };

  return (
    <View style={styles.actions}>
      {call.state !== 'ringing' && call.state !== 'active' && (
        <Button
          icon="phone-outline"
          label={call.direction === 'in' ? 'Call back' : 'Call again'}
          loading={placeCallMutation.isPending}
          onPress={callBack}
          style={styles.action}
        />
      )}
      <Button
        variant="tonal"
        icon="content-copy"
        label="Copy"
        aria-label="Copy number"
        onPress={copyNumber}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
