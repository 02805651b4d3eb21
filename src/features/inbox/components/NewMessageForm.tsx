import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/src/shared/forms/TextField';
import { Screen } from '@/src/shared/layout/Screen';
import { isEmergencyNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme';

import { useNewMessageForm } from '../hooks/useNewMessageForm';
import { FromNumberField, type FromNumberFieldProps } from './FromNumberField';
import { RecipientList } from './RecipientList';

export function NewMessageForm(props: FromNumberFieldProps): ReactElement {
  const { to = '' } = useLocalSearchParams<{ to?: string }>();
  const { form, isOpening, submitForm, submitRecipient } = useNewMessageForm(
    props.selectedNumber.id,
    to,
  );
  const { value: text, onChange } = useController({ control: form.control, name: 'to' }).field;
  const { errors } = useFormState({ control: form.control });
  const hasDigit = /\p{Nd}/u.test(text);
  const isEmergency = isEmergencyNumber(text);
  const emptyMessage = text.trim()
    ? 'No contact matches. Type their phone number instead.'
    : 'Type or paste a phone number. Contacts you save show up here too.';

  function changeText(newText: string): void {
    form.clearErrors();
    onChange(newText);
  }

  const fields = (
    <View style={styles.fields}>
      <FromNumberField {...props} />
      <TextField
        label="To"
        placeholder="Name or phone number"
        value={text}
        error={errors.to?.message ?? errors.root?.message}
        hint={isEmergency ? 'This text opens your phone’s own messaging app.' : undefined}
        autoFocus={to === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
    </View>
  );

  return (
    <Screen
      title="New message"
      back="close"
      scroll={false}
      footer={
        hasDigit && (
          <Button
            label={isEmergency ? 'Open messaging app' : 'Write message'}
            loading={isOpening}
            onPress={submitForm}
          />
        )
      }
    >
      <RecipientList
        searchText={text}
        header={fields}
        emptyMessage={hasDigit ? null : emptyMessage}
        onSelect={submitRecipient}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingVertical: spacing.lg } });
