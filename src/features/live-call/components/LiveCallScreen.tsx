import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBar } from '@/src/shared/components/ConnectionBar';
import { useToastsAtTop } from '@/src/shared/feedback/toast-position';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { useCurrentMember } from '@/src/shared/hooks/useSession';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { Badge } from '@/src/shared/ui/Badge';
import { IconButton } from '@/src/shared/ui/IconButton';
import { callColors, sizes, spacing } from '@/src/theme';

import { useCurrentLeg } from '../hooks/useCurrentLeg';
import { useLiveCallStore } from '../lib/live-call-store';
import { isAwaitingBlindTransfer } from '../lib/transfers';
import { ConnectedCall } from './ConnectedCall';
import { EndedCall } from './EndedCall';
import { IncomingCall } from './IncomingCall';
import { BlindTransfer } from './TransferProgress';

const OUTCOME_DURATION_MS = 2500;
/** The user who ended the call needs no time to read its outcome. */
const OWN_OUTCOME_DURATION_MS = 700;

export function LiveCallScreen(): ReactElement {
  useToastsAtTop();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const memberId = useCurrentMember().id;
  const currentLeg = useCurrentLeg();
  const [shownLegId, setShownLegId] = useState(currentLeg?.id);
  if (currentLeg && currentLeg.id !== shownLegId) setShownLegId(currentLeg.id);
  const leg = useLiveCallStore((state) => (shownLegId ? state.legs[shownLegId] : undefined));

  const hasEnded = currentLeg === undefined;
  const blindTransfer = leg && isAwaitingBlindTransfer(leg, memberId) ? leg.call.transfer : null;
  const shouldClose = hasEnded && isScreenFocused && !blindTransfer;
  const isEndedByUser = leg?.endReason === 'hung_up' || leg?.endReason === 'declined';

  useEffect(() => {
    if (!shouldClose) return;
    const durationMs = isEndedByUser ? OWN_OUTCOME_DURATION_MS : OUTCOME_DURATION_MS;
    const timer = setTimeout(navigateBack, durationMs);
    return () => clearTimeout(timer);
  }, [shouldClose, isEndedByUser]);

  function renderCall(): ReactElement | null {
    if (!leg) return null;
    if (blindTransfer) return <BlindTransfer leg={leg} transfer={blindTransfer} />;
    if (hasEnded) return <EndedCall leg={leg} />;
    if (leg.state === 'ringing') return <IncomingCall key={leg.id} leg={leg} />;
    return <ConnectedCall key={leg.id} leg={leg} />;
  }

  return (
    <LinearGradient
      testID="live-call"
      colors={callColors.gradient}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isScreenFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon={hasEnded ? 'close' : 'chevron-down'}
          label={hasEnded ? 'Close' : 'Minimize'}
          color="onBrand"
          onPress={navigateBack}
        />
        <View style={styles.banner}>
          {leg && (
            <Badge
              size="large"
              tone="accent"
              icon="briefcase"
              label={`Business call · ${leg.call.numberLabel}`}
            />
          )}
        </View>
      </View>
      <ConnectionBar />
      {renderCall()}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  banner: { flex: 1, alignItems: 'center', marginEnd: sizes.touchTarget },
});
