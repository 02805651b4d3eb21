import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import {
  createStyleHook,
  maxFontScale,
  sizes,
  spacing,
  typography,
  useColors,
  useColorSchemeName,
} from '@/src/theme';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  /** A tinted, borderless box for use on a header or sheet. */
  filled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  icon,
  trailing,
  filled,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const colorSchemeName = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <View
        style={[
          boxStyles.box,
          filled && styles.filled,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
          inputProps.editable === false && boxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorSchemeName}
          maxFontSizeMultiplier={maxFontScale.default}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  filled: { borderColor: colors.background, backgroundColor: colors.background },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
