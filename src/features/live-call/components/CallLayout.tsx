import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useCallMetrics } from '../hooks/useCallMetrics';
import { RingingHalo } from './RingingHalo';

interface CallLayoutProps {
  call: Call;
  avatar?: 'static' | 'pulsing' | 'hidden';
  /** Lines under the remote party's name. */
  children: ReactNode;
  /** Stay at the bottom while the rest scrolls under large text. */
  controls?: ReactNode;
}

export function CallLayout({
  call,
  avatar = 'static',
  children,
  controls,
}: CallLayoutProps): ReactElement {
  const { avatarSize, blockGap } = useCallMetrics();

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.identity}>
        {avatar !== 'hidden' && (
          <View style={{ marginVertical: avatarSize * 0.3 }}>
            {avatar === 'pulsing' && <RingingHalo />}
            <RemotePartyAvatar source={call} size={avatarSize} />
          </View>
        )}
        <Text role="heading" variant="display" color="onBrand" align="center" numberOfLines={2}>
          {describeRemoteParty(call).name}
        </Text>
        {children}
      </ScrollView>
      <View style={[styles.controls, { gap: blockGap, paddingBottom: blockGap }]}>{controls}</View>
    </>
  );
}

export function CallDetailLine({ children }: { children: string }): ReactElement {
  return (
    <Text color="onBrandSecondary" align="center" numberOfLines={2}>
      {children}
    </Text>
  );
}

export function CallStatusLine({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" weight="semiBold" color="onBrand" align="center" tabular>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexGrow: 0.5,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  controls: { alignItems: 'center', paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
