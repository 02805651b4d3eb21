import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/src/api/conversations';
import { RemotePartyAvatar } from '@/src/shared/components/RemotePartyAvatar';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';
import { Text } from '@/src/shared/ui/Text';
import { Touchable, type TouchableProps } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, spacing, type ColorName } from '@/src/theme';

import type { RowLabels } from '../hooks/useRowLabels';
import { listRowDetails } from '../lib/row-details';
import { HighlightedText } from './HighlightedText';
import { RowDetails } from './RowDetails';

interface RowFrameProps extends TouchableProps {
  conversation: Conversation;
  labels: RowLabels;
  timeLabel: string;
  /** Overrides the colour that `isUnread` gives the time. */
  timeColor?: ColorName;
  /** What a screen reader announces for `children`. */
  summary: string;
  /** Highlighted in the name. */
  query?: string;
  isUnread?: boolean;
  /** False in a list where every row is done. */
  hasDoneMarker?: boolean;
  children: ReactNode;
}

/** The avatar, name, time and details around an inbox row's or search hit's content. */
export function RowFrame({
  conversation,
  labels,
  timeLabel,
  summary,
  query = '',
  isUnread = false,
  timeColor = isUnread ? 'primary' : 'textSecondary',
  hasDoneMarker = true,
  children,
  ...touchableProps
}: RowFrameProps): ReactElement {
  const styles = useStyles();
  const { name } = describeRemoteParty(conversation);
  const details = listRowDetails(conversation, labels, hasDoneMarker);
  const detailLabels = details.map(({ text, accessibilityLabel }) => accessibilityLabel ?? text);
  return (
    <Touchable
      aria-label={[name, summary, timeLabel, ...detailLabels].filter(Boolean).join(', ')}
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
            color={timeColor}
            weight={isUnread ? 'bold' : undefined}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {timeLabel}
          </Text>
        </View>
        {children}
        {details.length > 0 && <RowDetails details={details} />}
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
