import type { ImportOutcome } from '@/src/api/contacts';
import type { AddressBookEntry } from '@/src/services';
import { formatPhoneNumber, stripPhoneFormatting } from '@/src/shared/lib/phone-number';
import { createWordMatcher, normalizeSearchText } from '@/src/shared/lib/search-text';

import { MAX_PHONE_COUNT } from './contact-form';

export const UNNAMED_ENTRY_TITLE = 'No name';

export function getEntryName({ name, company }: AddressBookEntry): string {
  return name.trim() || company.trim();
}

export function getEntrySection(entry: AddressBookEntry): string {
  const initial = normalizeSearchText(getEntryName(entry)).charAt(0);
  return /\p{Ll}/u.test(initial) ? initial.toUpperCase() : '#';
}

export function sortEntries(entries: AddressBookEntry[]): AddressBookEntry[] {
  return entries
    .map((entry) => ({
      entry,
      key: getEntrySection(entry) + normalizeSearchText(getEntryName(entry)),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);
}

/** Matches every word of `query` in the name or company, or its digits in a number. */
export function filterEntries(entries: AddressBookEntry[], query: string): AddressBookEntry[] {
  const matchesWords = createWordMatcher(query);
  const digits = stripPhoneFormatting(query).replace(/^\+1?/, '');
  return entries.filter(
    ({ name, company, phones }) =>
      matchesWords(`${name} ${company}`) ||
      (/^\d+$/.test(digits) &&
        phones.some((phone) => stripPhoneFormatting(phone).includes(digits))),
  );
}

function describeSkippedPhone(skippedPhone: ImportOutcome['skippedPhones'][number]): string {
  const { phone, reason, contactName } = skippedPhone;
  switch (reason) {
    case 'invalid':
      return `${phone} isn’t a valid phone number`;
    case 'already_saved':
      return `${formatPhoneNumber(phone)} is already saved as ${contactName}`;
    case 'over_limit':
      return `${formatPhoneNumber(phone)} is past the limit of ${MAX_PHONE_COUNT} numbers`;
  }
}

/** Says what was left out of an entry and why, one line for each. */
export function listSkipReasons({ status, skippedPhones }: ImportOutcome): string[] {
  if (status === 'no_name') return ['It has no name or company'];
  if (status === 'no_usable_number' && skippedPhones.length === 0) return ['No phone number'];
  return skippedPhones.map(describeSkippedPhone);
}
