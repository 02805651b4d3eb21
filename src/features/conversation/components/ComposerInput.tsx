import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/src/shared/ui/Text';
import {
  createStyleHook,
  maxFontScale,
  sizes,
  spacing,
  typography,
  useColors,
  useColorSchemeName,
} from '@/src/theme';

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = (sizes.touchTarget - typography.message.lineHeight) / 2;

interface ComposerInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** An invisible copy of the text sets the height, which so shrinks in the frame that clears it. */
export function ComposerInput({
  value,
  placeholder,
  onChangeText,
}: ComposerInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorSchemeName = useColorSchemeName();
  return (
    <View style={styles.box}>
      <View aria-hidden style={[styles.padding, styles.sizer]}>
        <Text variant="message" numberOfLines={MAX_LINE_COUNT}>
          {`${value}\u200b`}
        </Text>
      </View>
      {/* A native placeholder would wrap, and be clipped, when the line's label is long. */}
      {value === '' && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.padding]}>
          <Text variant="message" color="textSecondary" numberOfLines={1}>
            {placeholder}
          </Text>
        </View>
      )}
      <TextInput
        multiline
        aria-label="Text message"
        accessibilityHint={placeholder}
        value={value}
        onChangeText={onChangeText}
        cursorColor={colors.primary}
        keyboardAppearance={colorSchemeName}
        maxFontSizeMultiplier={maxFontScale.default}
        style={[StyleSheet.absoluteFill, styles.padding, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
  padding: {
    paddingHorizontal: spacing.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  sizer: { opacity: 0 },
  input: {
    ...typography.message,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
