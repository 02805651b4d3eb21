import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/src/api/types';
import { useIsNarrowScreen } from '@/src/shared/hooks/useIsNarrowScreen';
import { formatTime } from '@/src/shared/lib/date-time';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Badge } from '@/src/shared/ui/Badge';
import { Icon } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';
import { maxFontScale, spacing } from '@/src/theme';

import {
  describeDirection,
  getCallBadge,
  getDirectionIcon,
  summarizeCall,
  type CallBadge,
} from '../lib/call-summary';
import { CallAvatar } from './CallAvatar';

export function CallRow({ call }: { call: Call }): ReactElement {
  const { name } = describeRemoteParty(call);
  const badge = getCallBadge(call);
  const summary = summarizeCall(call);
  const time = formatTime(call.startedAt);
  const isMissed = call.state === 'missed';
  const isBlocked = call.state === 'blocked';
  const isUnheard = call.voicemail?.isHeard === false;
  const status = isUnheard ? 'New voicemail' : badge?.label;

  return (
    <ListRow
      aria-label={[name, describeDirection(call), status, summary, time].filter(Boolean).join(', ')}
      leading={<CallAvatar call={call} />}
      title={name}
      titleColor={isMissed ? 'error' : isBlocked ? 'textSecondary' : 'text'}
      titleWeight={isUnheard ? 'extraBold' : undefined}
      numberOfLines={1}
      titleAccessory={
        <Text
          variant="caption"
          color={isUnheard ? 'text' : 'textSecondary'}
          weight={isUnheard ? 'bold' : undefined}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.time}
        >
          {time}
        </Text>
      }
      subtitle={
        <View style={styles.subtitle}>
          <View style={styles.summary}>
            {!isBlocked && (
              <Icon
                name={getDirectionIcon(call)}
                size={14}
                color={isMissed ? 'error' : 'textSecondary'}
              />
            )}
            <Text
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              style={styles.summaryText}
            >
              {summary}
            </Text>
          </View>
          {badge && <RowBadge badge={badge} />}
        </View>
      }
      onPress={() => router.navigate(`/calls/${call.id}`)}
    />
  );
}

/** On a narrow screen, a badge with an icon drops its label to fit beside the summary. */
function RowBadge({ badge }: { badge: CallBadge }): ReactElement {
  return useIsNarrowScreen() && badge.icon ? (
    <IconTile icon={badge.icon} tone={badge.tone} size={spacing.xxl} round />
  ) : (
    <Badge {...badge} />
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, marginStart: 'auto' },
  // A badge that does not fit beside the summary wraps, instead of truncating it.
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: spacing.xl,
  },
  summaryText: { flexShrink: 1 },
});
