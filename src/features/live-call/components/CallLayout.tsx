import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { isLongName } from '@/src/shared/lib/names';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Text } from '@/src/shared/ui/Text';
import { ColorSchemeOverride, spacing } from '@/src/theme';

import { useCallMetrics } from '../hooks/useCallMetrics';
import { RingingHalo } from './RingingHalo';

const MIN_DENSE_AVATAR_HEIGHT = 660;

interface CallLayoutProps {
  call: Call;
  avatar?: 'static' | 'pulsing' | 'hidden';
  /** Hides the avatar and shrinks the name on a short phone, so that the status stays in view. */
  isDense?: boolean;
  /** Lines under the remote party's name. */
  children: ReactNode;
  /** Stay at the bottom while the rest scrolls under large text. */
  controls?: ReactNode;
}

export function CallLayout({
  call,
  avatar = 'static',
  isDense = false,
  children,
  controls,
}: CallLayoutProps): ReactElement {
  const { avatarSize, controlGap, blockGap } = useCallMetrics();
  const isCondensed = useWindowDimensions().height < MIN_DENSE_AVATAR_HEIGHT && isDense;
  const { name } = describeRemoteParty(call);
  const maxNameLineCount = isCondensed ? 2 : 3;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.identity}>
        {avatar !== 'hidden' && !isCondensed && (
          <View style={{ marginVertical: avatarSize * (avatar === 'pulsing' ? 0.3 : 0.15) }}>
            {avatar === 'pulsing' && <RingingHalo />}
            {/* The dark scheme's avatar colours lack contrast with the gradient. */}
            <ColorSchemeOverride value="light">
              <RemotePartyAvatar source={call} size={avatarSize} />
            </ColorSchemeOverride>
          </View>
        )}
        <Text
          role="heading"
          variant={isCondensed || isLongName(name) ? 'title' : 'display'}
          color="onBrand"
          align="center"
          numberOfLines={avatar === 'hidden' ? 1 : maxNameLineCount}
        >
          {name}
        </Text>
        {children}
      </ScrollView>
      <View style={[styles.controls, { gap: controlGap, paddingBottom: blockGap }]}>
        {controls}
      </View>
    </>
  );
}

export function CallDetailLine({ children }: { children: string }): ReactElement {
  return (
    <Text color="onBrandSecondary" align="center" numberOfLines={3}>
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
