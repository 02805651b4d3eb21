import { StyleSheet } from 'react-native';

import { IconButton } from '@/src/shared/ui/IconButton';
import { spacing } from '@/src/theme';

import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'hideLabel' | 'icon' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      hideLabel
      icon="magnify"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -spacing.md } });
