import { useRef, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { SavedReplyInput } from '@/src/api/saved-replies';
import { TextField } from '@/src/shared/forms/TextField';
import { Chip, ChipRow } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme';

import { insertPlaceholder, PLACEHOLDERS, type TextSelection } from '../lib/placeholders';

const PLACEHOLDER_CHIPS = [
  { label: 'First name', placeholder: PLACEHOLDERS.firstName },
  { label: 'My name', placeholder: PLACEHOLDERS.senderName },
  { label: 'Business', placeholder: PLACEHOLDERS.businessName },
];

export function ReplyBodyField({ control }: { control: Control<SavedReplyInput> }): ReactElement {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'body' });
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // Set only after an insertion: a permanently controlled selection disrupts typing on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function insertAtCursor(placeholder: string): void {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = insertPlaceholder(value, placeholder, selection);
    inputRef.current?.focus();
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setRequestedSelection(selectionRef.current);
    onChange(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        multiline
        label="Message"
        placeholder="Hi {first name}, I’m on my way."
        value={value}
        error={error?.message}
        selection={requestedSelection}
        onBlur={onBlur}
        onChangeText={(text) => {
          setRequestedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        style={styles.input}
      />
      <ChipRow>
        {PLACEHOLDER_CHIPS.map(({ label, placeholder }) => (
          <Chip
            key={placeholder}
            role="button"
            icon="plus"
            label={label}
            onPress={() => insertAtCursor(placeholder)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  input: { minHeight: 128, maxHeight: 220 },
});
