import type { ReactElement } from 'react';
import type { Control, UseFieldArrayReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/src/shared/forms/FormTextField';
import { Button } from '@/src/shared/ui/Button';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { MAX_PHONE_COUNT, type ContactValues } from '../lib/contact-form';

interface PhoneFieldsProps {
  control: Control<ContactValues>;
  phoneArray: UseFieldArrayReturn<ContactValues, 'phones'>;
}

export function PhoneFields({ control, phoneArray }: PhoneFieldsProps): ReactElement {
  const { fields, append, remove } = phoneArray;
  return (
    <>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`phones.${index}.number`}
          label={index === 0 ? 'Phone number' : `Phone number ${index + 1}`}
          inputMode="tel"
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                label={`Remove number ${index + 1}`}
                color="error"
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_PHONE_COUNT ? (
        <Button
          variant="tonal"
          icon="plus"
          label="Add another number"
          onPress={() => append({ number: '' })}
        />
      ) : (
        <Text variant="detail" color="textSecondary">
          {`A contact can have up to ${MAX_PHONE_COUNT} numbers.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginEnd: -spacing.md } });
