import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Text } from '@/src/shared/ui/Text';
import { Touchable, type TouchableProps } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, spacing } from '@/src/theme';

import type { RowLabels } from '../hooks/useRowLabels';
import { HighlightedText } from './HighlightedText';

interface RowFrameProps extends TouchableProps {
  conversation: Conversation;
  labels: RowLabels;
  timestamp: string | null;
  /** What a screen reader announces for `children`. */
  summary: string;
  /** Highlighted in the name. */
  query?: string;
  isUnread?: boolean;
  children: ReactNode;
}

/** The avatar, name, time and business number around an inbox row's or search hit's content. */
export function RowFrame({
  conversation,
  labels,
  timestamp,
  summary,
  query = '',
  isUnread = false,
  children,
  ...touchableProps
}: RowFrameProps): ReactElement {
  const styles = useStyles();
  const { name } = describeRemoteParty(conversation);
  const time = labels.formatTimestamp(timestamp);
  const numberLabel = labels.getNumberLabel(conversation.numberId);
  return (
    <Touchable
      aria-label={[name, summary, time, numberLabel].filter(Boolean).join(', ')}
      feedback="tint"
      {...touchableProps}
      style={styles.row}
    >
      <View style={styles.avatar}>
        <RemotePartyAvatar source={conversation} />
      </View>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <HighlightedText
            text={name}
            query={query}
            variant="rowTitle"
            weight={isUnread ? 'extraBold' : undefined}
            numberOfLines={1}
            style={styles.name}
          />
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'textSecondary'}
            weight={isUnread ? 'bold' : undefined}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {time}
          </Text>
        </View>
        {children}
        {!!numberLabel && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {numberLabel}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingStart: spacing.gutter },
  avatar: { paddingVertical: spacing.md },
  content: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingEnd: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
