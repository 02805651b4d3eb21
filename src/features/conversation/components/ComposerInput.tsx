import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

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

import type { ComposerMode } from './ComposerModeSwitch';

const MAX_LINE_COUNT = 5;

export interface ComposerInputRef {
  focus: () => void;
}

interface ComposerInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onChangeText' | 'onSelectionChange'
> {
  mode: ComposerMode;
  value: string;
  placeholder: string;
  /** An icon button inside the input's trailing edge. */
  accessory?: ReactNode;
  ref: Ref<ComposerInputRef>;
}

/** An invisible copy of the text sets the height, which so shrinks in the frame that clears it. */
export function ComposerInput({
  mode,
  value,
  placeholder,
  accessory,
  ref,
  ...inputProps
}: ComposerInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorSchemeName = useColorSchemeName();
  const inputRef = useRef<TextInput>(null);
  const isNote = mode === 'note';
  const focus = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  return (
    <View style={[styles.box, isNote && styles.noteBox]}>
      {/* The padding is outside the input, so that scrolled text stays clear of the corners. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focus}
        style={[styles.field, !!accessory && styles.besideAccessory]}
      >
        <View>
          <Text aria-hidden variant="message" numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
            {`${value}\u200b`}
          </Text>
          {/* A native placeholder would wrap, and be clipped, when the line's label is long. */}
          {value === '' && (
            <Text
              aria-hidden
              variant="message"
              color={isNote ? 'warning' : 'textSecondary'}
              numberOfLines={1}
              style={StyleSheet.absoluteFill}
            >
              {placeholder}
            </Text>
          )}
          <TextInput
            {...inputProps}
            ref={inputRef}
            multiline
            aria-label={isNote ? 'Note for your team' : 'Text message'}
            accessibilityHint={placeholder}
            value={value}
            cursorColor={isNote ? colors.warning : colors.primary}
            keyboardAppearance={colorSchemeName}
            maxFontSizeMultiplier={maxFontScale.default}
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
      </Pressable>
      {accessory}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
  noteBox: {
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    backgroundColor: colors.warningContainer,
  },
  field: {
    flex: 1,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.message.lineHeight) / 2,
  },
  besideAccessory: { paddingEnd: 0 },
  sizer: { opacity: 0 },
  input: {
    ...typography.message,
    padding: 0,
    // iOS gives a multiline input a default `paddingTop`, which `padding` does not override.
    paddingTop: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
