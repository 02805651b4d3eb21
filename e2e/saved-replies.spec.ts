import { pressButton } from './support/buttons';
import { getButton } from './support/calls';
import { createContact, getField } from './support/contacts';
import { createConversation, getComposer } from './support/conversation';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilCached } from './support/offline';
import { createSavedReply } from './support/saved-replies';
import { listReceivedTexts } from './support/texts';

const PART_REPLY = {
  title: 'Part is in',
  body: '{first name}, your part is in at {business name}.',
};

test('a teammate inserts, edits and sends a reply created in Settings', async ({ openPhone }) => {
  const { owner, employee, path, customer, outbound } = await createConversation();
  await createContact(owner.token, { name: 'Dr. Ana Kowalski', phones: [customer] });
  const employeePhone = await openPhone({ token: employee.token, path });
  const ownerPhone = await openPhone({ token: owner.token, path: '/settings' });

  await pressButton(ownerPhone, /Saved replies/);
  await pressButton(ownerPhone, 'Create a saved reply');
  await getField(ownerPhone, 'Title').fill('On my way');
  await getField(ownerPhone, 'Message').pressSequentially('Hi ,');
  await ownerPhone.keyboard.press('ArrowLeft');
  await pressButton(ownerPhone, 'First name');
  await ownerPhone.keyboard.press('ArrowRight');
  await ownerPhone.keyboard.type(' this is');
  await pressButton(ownerPhone, 'My name');
  await ownerPhone.keyboard.type('.');
  await expect(getField(ownerPhone, 'Message')).toHaveValue('Hi {first name}, this is {my name}.');
  await pressButton(ownerPhone, 'Save reply');
  await expect(getButton(ownerPhone, /On my way/)).toBeVisible();

  await pressButton(employeePhone, 'Saved replies');
  await pressButton(employeePhone, /On my way/);
  await expect(getComposer(employeePhone)).toHaveValue('Hi Ana, this is Theo.');
  await expect(employeePhone.getByRole('dialog')).toBeHidden();
  await getComposer(employeePhone).press('End');
  await employeePhone.keyboard.type(' See you at 2.');
  await pressButton(employeePhone, 'Send');

  await expect
    .poll(() => listReceivedTexts(outbound))
    .toMatchObject([{ body: 'Hi Ana, this is Theo. See you at 2.' }]);
});

test('"/" inserts a reply for a customer who has no name', async ({ openPhone }) => {
  const { owner, employee, path, outbound } = await createConversation();
  await createSavedReply(owner.token, PART_REPLY);
  await createSavedReply(owner.token, { title: 'Hours', body: 'We open at 8.' });
  const phone = await openPhone({ token: employee.token, path });

  await getComposer(phone).fill('/');
  await expect(getButton(phone, /Hours/)).toBeVisible();
  await phone.keyboard.type('part');
  await expect(getButton(phone, /Hours/)).toBeHidden();
  await pressButton(phone, /Part is in/);
  await pressButton(phone, 'Send');

  await expect
    .poll(() => listReceivedTexts(outbound))
    .toMatchObject([{ body: 'Your part is in at Harbor Plumbing.' }]);
});

test('replies can be inserted after a restart with no server', async ({ openPhone }) => {
  const { owner, path } = await createConversation();
  await createSavedReply(owner.token, PART_REPLY);
  const phone = await openPhone({ token: owner.token, path });
  await waitUntilCached(phone, PART_REPLY.title);
  await waitUntilCached(phone, '"timeline"');

  await restartOffline(phone, path);
  await pressButton(phone, 'Saved replies');
  await pressButton(phone, /Part is in/);

  await expect(getComposer(phone)).toHaveValue('Your part is in at Harbor Plumbing.');
});
