import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { spacing } from '@/src/theme';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  /** The chosen option's display text. */
  value?: string;
  placeholder?: string;
  icon?: IconName;
  /** Opens a PickerSheet or another Sheet. */
  onPress: () => void;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  disabled,
  ...fieldProps
}: SelectFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        feedback="tint"
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          boxStyles.box,
          !!fieldProps.error && boxStyles.invalid,
          disabled && boxStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Text
          variant="input"
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
