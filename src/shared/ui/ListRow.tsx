import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  createStyleHook,
  opacity,
  sizes,
  spacing,
  type ColorName,
  type FontWeight,
} from '@/src/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** The narrowest window, at a font scale of 1, in which a title and a value fit side by side. */
const MIN_INLINE_VALUE_WIDTH = 300;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: string;
  titleColor?: ColorName;
  titleWeight?: FontWeight;
  /** Follows the title on the same line, such as a Badge. */
  titleAccessory?: ReactNode;
  /** A string gets the detail style; any other node is rendered as given. */
  subtitle?: ReactNode;
  /** Maximum line count of the title and of the subtitle. */
  numberOfLines?: number;
  /** An Avatar or IconTile. The separator starts after it. */
  leading?: ReactNode;
  /** At the row's end. With large text it takes the position of a missing subtitle. */
  value?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

/** A row of a ListGroup or ListGroupItem. */
export function ListRow({
  title,
  titleColor,
  titleWeight,
  titleAccessory,
  subtitle,
  numberOfLines = 2,
  leading,
  value,
  trailing,
  chevron,
  onPress,
  onLongPress,
  disabled,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isValueStacked = !subtitle && width / fontScale < MIN_INLINE_VALUE_WIDTH;
  const secondLine = isValueStacked ? value : subtitle;
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={[styles.titleLine, numberOfLines > 1 && styles.wrap]}>
            <Text
              variant="rowTitle"
              color={titleColor}
              weight={titleWeight}
              numberOfLines={numberOfLines}
              style={styles.title}
            >
              {title}
            </Text>
            {titleAccessory}
          </View>
          {typeof secondLine === 'string' ? (
            <Text variant="detail" color="textSecondary" numberOfLines={numberOfLines}>
              {secondLine}
            </Text>
          ) : (
            secondLine
          )}
        </View>
        {!!value && !isValueStacked && (
          <Text
            variant="detail"
            color="textSecondary"
            align="right"
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </Text>
        )}
        {trailing}
        {chevron && <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...props} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...props}
      feedback="tint"
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.lg },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingEnd: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginEnd: -spacing.xs },
  disabled: { opacity: opacity.disabled },
}));
