import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { useOpenConversation } from '@/src/features/inbox/hooks/useOpenConversation';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { spacing } from '@/src/theme';

import { ActionTile } from './ActionTile';

export function CallActions({ call }: { call: Call }): ReactElement | null {
  const showErrorToast = useErrorToast();
  const { numbers } = useCallingNumbers();
  const placeCallMutation = usePlaceCall();
  const openConversation = useOpenConversation();
  const { phoneNumber } = describeRemoteParty(call);
  if (!phoneNumber) return null;

  // The call's number may have been released, or not be assigned to this member.
  const canUseNumber = numbers?.some(({ id }) => id === call.numberId) ?? true;
  const callBack = (): void => {
    if (!canUseNumber) {
      router.push({ pathname: '/dialpad', params: { to: phoneNumber } });
      return;
    }
    placeCallMutation.mutate(
      { numberId: call.numberId, to: phoneNumber },
      { onError: showErrorToast },
    );
  };

  const { contact } = call;
  return (
    <View style={styles.actions}>
      {call.state !== 'ringing' && call.state !== 'active' && (
        <ActionTile
          icon="phone-outline"
          label={call.direction === 'in' ? 'Call back' : 'Call again'}
          disabled={placeCallMutation.isPending}
          onPress={callBack}
        />
      )}
      <ActionTile
        icon="message-text-outline"
        label="Text"
        onPress={() =>
          openConversation({ to: phoneNumber, numberId: canUseNumber ? call.numberId : undefined })
        }
      />
      {contact ? (
        <ActionTile
          icon="account-outline"
          label="Contact"
          onPress={() => router.navigate(`/contacts/${contact.id}`)}
        />
      ) : (
        <ActionTile
          icon="account-plus-outline"
          label="Add contact"
          onPress={() =>
            router.navigate({ pathname: '/contacts/new', params: { phone: phoneNumber } })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
