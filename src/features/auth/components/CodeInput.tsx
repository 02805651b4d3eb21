import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useFieldBoxStyles } from '@/src/shared/forms/Field';
import { Text } from '@/src/shared/ui/Text';
import { spacing, useColorSchemeName } from '@/src/theme';

import { CODE_LENGTH, extractCode } from '../lib/code';

const LABEL = 'Sign-in code';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One box per digit, under a single input that takes typing, paste and autofill. */
export function CodeInput({ value, onChange, error }: CodeInputProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const colorSchemeName = useColorSchemeName();
  return (
    <Field label={LABEL} hideLabel error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                index === value.length && boxStyles.focused,
                !!error && boxStyles.invalid,
                styles.box,
              ]}
            >
              <Text variant="title" tabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* `maxLength` is omitted: it would truncate a pasted "123 456". */}
        <TextInput
          aria-label={LABEL}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorSchemeName}
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
