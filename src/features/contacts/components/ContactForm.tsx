import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import {
  CONTACTS_QUERY_KEY,
  createContact,
  deleteContact,
  getContactQueryKey,
  updateContact,
  type Contact,
} from '@/src/api/contacts';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useRunWhenFocused } from '@/src/shared/hooks/useRunWhenFocused';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';

import { contactSchema, mapPhoneErrors, type ContactValues } from '../lib/contact-form';
import { PhoneFields } from './PhoneFields';

interface ContactFormProps {
  /** Undefined for a new contact. */
  contact?: Contact;
  /** An E.164 number that is filled in after the contact's own. */
  addedPhone?: string;
  onSaved: (contact: Contact) => void;
  /** Rendered below the fields. */
  children?: ReactNode;
}

function buildDefaultValues(contact?: Contact, addedPhone?: string): ContactValues {
  const phones = [...new Set([...(contact?.phones ?? []), ...(addedPhone ? [addedPhone] : [])])];
  const numbers = phones.length > 0 ? phones.map(formatPhoneNumber) : [''];
  return {
    name: contact?.name ?? '',
    company: contact?.company ?? '',
    phones: numbers.map((number) => ({ number })),
  };
}

export function ContactForm({
  contact,
  addedPhone,
  onSaved,
  children,
}: ContactFormProps): ReactElement {
  const runWhenFocused = useRunWhenFocused();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const form = useForm({
    resolver: yupResolver(contactSchema),
    defaultValues: buildDefaultValues(contact, addedPhone),
  });
  const phoneArray = useFieldArray({ control: form.control, name: 'phones' });
  const { allowNavigation } = useUnsavedChangesGuard(
    form.formState.isDirty || Boolean(contact && addedPhone),
  );

  function leaveForm(message: string, navigate: () => void): void {
    allowNavigation();
    runWhenFocused(navigate);
    showToast(message);
  }

  function invalidateContacts(): void {
    void queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY });
  }

  async function saveContact(values: ContactValues): Promise<Contact> {
    const body = { ...values, phones: values.phones.map(({ number }) => number) };
    const request = contact ? updateContact(contact.id, body) : createContact(body);
    const savedContact = await request.catch((error) => Promise.reject(mapPhoneErrors(error)));
    queryClient.setQueryData(getContactQueryKey(savedContact.id), savedContact);
    invalidateContacts();
    return savedContact;
  }

  const { submitForm, isSaving } = useSubmitForm(form, saveContact, (savedContact) =>
    leaveForm('Contact saved', () => onSaved(savedContact)),
  );
  const deleteMutation = useMutation({
    mutationFn: deleteContact,
    onSuccess: () => {
      invalidateContacts();
      leaveForm('Contact deleted', () => router.dismissTo('/contacts'));
    },
    onError: showErrorToast,
  });

  function submitWithoutBlankPhones(): void {
    const phones = form.getValues('phones');
    const blankIndexes = phones.flatMap(({ number }, index) => (number.trim() ? [] : [index]));
    // When every row is blank, the first remains to show the error.
    phoneArray.remove(blankIndexes.slice(blankIndexes.length === phones.length ? 1 : 0));
    submitForm();
  }

  async function confirmDeletion({ id, name }: Contact): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'This deletes the contact and its memos for your whole team. Calls and texts stay, under the number.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <Screen
      title={contact ? 'Edit contact' : 'New contact'}
      footer={
        <FormFooter
          control={form.control}
          label="Save contact"
          loading={isSaving}
          onPress={submitWithoutBlankPhones}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!contact}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        control={form.control}
        name="company"
        label="Company (optional)"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phones.0.number')}
      />
      <PhoneFields control={form.control} phoneArray={phoneArray} />
      {children}
      {contact && !addedPhone && (
        <Button
          label="Delete contact"
          icon="trash-can-outline"
          variant="destructiveTonal"
          loading={deleteMutation.isPending}
          onPress={() => confirmDeletion(contact)}
        />
      )}
    </Screen>
  );
}
