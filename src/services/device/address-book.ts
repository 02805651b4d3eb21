import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { AddressBookService } from '../types';
import { createPermission } from './permission';

export const addressBookService: AddressBookService = {
  permission: createPermission(getPermissionsAsync, requestPermissionsAsync),

  async readAddressBook() {
    const { accessPrivileges } = await getPermissionsAsync();
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.COMPANY,
      ContactField.PHONES,
    ] as const);
    return {
      isLimited: accessPrivileges === 'limited',
      entries: contacts.map(({ id, fullName, company, phones }) => ({
        id,
        name: fullName ?? '',
        company: company ?? '',
        phones: phones.flatMap(({ number }) => number || []),
      })),
    };
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },
};
