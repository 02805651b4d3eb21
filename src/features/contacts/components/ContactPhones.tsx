import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenConversation } from '@/src/features/inbox/hooks/useOpenConversation';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { buildNumberOptions } from '@/src/shared/lib/number-options';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';
import { spacing } from '@/src/theme';

interface PendingAction {
  verb: 'Call' | 'Text';
  to: string;
}

export function ContactPhones({ phones }: { phones: string[] }): ReactElement {
  const showErrorToast = useErrorToast();
  const { numbers = [] } = useCallingNumbers();
  const placeCallMutation = usePlaceCall();
  const openConversation = useOpenConversation();
  const [pendingAction, setPendingAction] = useState<PendingAction>({ verb: 'Call', to: '' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function runAction({ verb, to }: PendingAction, numberId: string | undefined): void {
    if (verb === 'Text') return openConversation({ to, numberId });
    // The dialpad explains how to get a business number.
    if (!numberId) return router.push({ pathname: '/dialpad', params: { to } });
    placeCallMutation.mutate({ numberId, to }, { onError: showErrorToast });
  }

  function startAction(action: PendingAction): void {
    if (numbers.length <= 1) return runAction(action, numbers[0]?.id);
    setPendingAction(action);
    setIsPickerOpen(true);
  }

  return (
    <>
      <ListGroup>
        {phones.map((to) => (
          <ListRow
            key={to}
            title={formatPhoneNumber(to)}
            trailing={
              <View style={styles.actions}>
                <IconButton
                  icon="message-text-outline"
                  label={`Text ${formatPhoneNumber(to)}`}
                  variant="outlined"
                  color="primary"
                  onPress={() => startAction({ verb: 'Text', to })}
                />
                <IconButton
                  icon="phone-outline"
                  label={`Call ${formatPhoneNumber(to)}`}
                  variant="filled"
                  disabled={placeCallMutation.isPending}
                  onPress={() => startAction({ verb: 'Call', to })}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
      <PickerSheet
        visible={isPickerOpen}
        title={`${pendingAction.verb} from`}
        subtitle={`The person you ${pendingAction.verb.toLowerCase()} sees this number.`}
        options={buildNumberOptions(numbers)}
        value={undefined}
        onSelect={(numberId) => runAction(pendingAction, numberId)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
});
