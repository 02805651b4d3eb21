import type { AddressBookEntry, AddressBookService, Permission } from '@/src/services';

import { STORAGE_KEYS } from './controls';

const LIMITED_ENTRY_COUNT = 3;

/** Name, company and numbers, as untidy as a real phone's. */
const CONTACTS: [string, string, string[]][] = [
  ['Zoë Lindgren', 'Lindgren Roofing', ['+1 (503) 555-0141']],
  ['Aaron Feld', '', ['415.555.0172', '+14155550172']],
  ['', 'Mission Hardware', ['(415) 555-0177 ext. 204']],
  ['Dana (dentist)', '', ['415-555-0118']],
  ['Mom', '', ['\u202a+1 (707) 555\u20110106\u202c']],
  ['Inspection line', 'County of Marin', ['1-415-555-0129,,3,4471#']],
  ['Luis Ortega', 'Ortega Tile', ['555-0148', '(510) 555-0149']],
  ['luis tile guy', '', ['5105550149']],
  ['Voicemail', '', ['*86']],
  ['Kim Nguyen', 'Pacific Insurance', []],
  ['', '', ['(650) 555-0199']],
  ['Émile Tremblay', '', ['+1 514 555 0133']],
  ['王伟', 'Golden Gate Fixtures', ['628 555 0115']],
  ['Rosa from the Saturday market who knows a good drywall finisher 🌻', '', ['4085550157']],
];

const ENTRIES = CONTACTS.map(([name, company, phones], index): AddressBookEntry => ({
  id: `${index}`,
  name,
  company,
  phones,
}));

/** The simulated user shares every contact when asked to extend limited access. */
export function createAddressBookService(permission: Permission): AddressBookService {
  return {
    permission,
    async readAddressBook() {
      const isLimited = localStorage.getItem(STORAGE_KEYS.limitContacts) !== null;
      return { isLimited, entries: isLimited ? ENTRIES.slice(0, LIMITED_ENTRY_COUNT) : ENTRIES };
    },
    extendAccess: async () => localStorage.removeItem(STORAGE_KEYS.limitContacts),
  };
}
