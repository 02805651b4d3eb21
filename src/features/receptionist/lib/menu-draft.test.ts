import fc from 'fast-check';

import { buildEmployee, buildMember, buildMenu, buildRingGroup } from '@/test/factories';

import { MENU_KEYS } from './forms';
import {
  buildGreetingScript,
  createNewDraft,
  formatExtensionRange,
  listFreeKeys,
} from './menu-draft';
import { VOICEMAIL_TARGET } from './targets';

const context = {
  businessName: 'Harbor Plumbing',
  menuId: 'menu-main',
  directory: { members: [buildEmployee()], groups: [buildRingGroup()], menus: [buildMenu()] },
};

test('the script lists the keys in keypad order', () => {
  const options = [
    { key: '0', target: { type: 'menu', id: 'menu-main' } },
    { key: '9', target: VOICEMAIL_TARGET },
    { key: '2', target: { type: 'member', id: 'member-theo' } },
    { key: '1', target: { type: 'group', id: 'group-sales' } },
  ];

  expect(buildGreetingScript({ ...createNewDraft(true, []), options }, context)).toBe(
    'Thanks for calling Harbor Plumbing. For Sales, press 1. For Theo Brooks, press 2. ' +
      'To leave a message, press 9. To hear these options again, press 0. ' +
      'If you know an extension, dial it now.',
  );
});

test('the script offers the text of a texting key', () => {
  const options = [{ key: '3', target: { type: 'text', id: null, body: '12 Dock Street' } }];

  expect(buildGreetingScript({ ...createNewDraft(true, []), options }, context)).toContain(
    'Press 3 and we’ll text you the details.',
  );
});

test('the script of a menu without keys asks the caller to wait', () => {
  const draft = { ...createNewDraft(true, []), allowExtensionDial: false };

  expect(buildGreetingScript(draft, context)).toBe(
    'Thanks for calling Harbor Plumbing. Please stay on the line to leave a message.',
  );
});

test('the script of a sub-menu opens with its name', () => {
  const draft = { ...createNewDraft(false, []), name: 'Billing' };

  expect(buildGreetingScript(draft, { ...context, menuId: undefined })).toMatch(
    /^You’ve reached Billing\. /,
  );
});

test.each([
  [['801'], 'Callers can enter 801'],
  [['1000', '804', '201'], 'Callers can enter 201 to 1000'],
])('extensions %j read as "%s"', (extensions, expectedText) => {
  const members = extensions.map((extension) => buildMember({ extension }));

  expect(formatExtensionRange(members)).toBe(expectedText);
});

test('used and free keys partition the keypad', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...MENU_KEYS]), (usedKeys) => {
      const freeKeys = listFreeKeys(usedKeys.map((key) => ({ key, target: VOICEMAIL_TARGET })));
      expect([...usedKeys, ...freeKeys].sort().join('')).toBe('0123456789');
    }),
    { seed: 1 },
  );
});
