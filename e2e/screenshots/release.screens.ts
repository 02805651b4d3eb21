import { signUp } from '../support/api';
import { pressButton } from '../support/buttons';
import { createConversation } from '../support/conversation';
import { test } from '../support/fixtures';
import { createMenu } from '../support/receptionist';
import { captureScreen, captureWithText } from '../support/screenshots';
import { createTextingTeam, sendCustomerText } from '../support/texts';

test('releasing a number', async ({ openPhone }) => {
  const { owner, number, path, inbound } = await createConversation();
  await createMenu(owner.token, { numberIds: [number.id] });
  await sendCustomerText({ ...inbound, body: 'Are you open today?' });
  const phone = await openPhone({ token: owner.token, path: `/numbers/${number.id}` });

  await pressButton(phone, 'Release number');
  await captureWithText(phone, 'Can’t release', 'release-refused');
  await pressButton(phone, 'Send calls elsewhere');
  await phone.getByRole('radio', { name: /^Voicemail/ }).click();
  await pressButton(phone, 'Release number');
  await captureWithText(phone, 'Release this number?', 'release-confirmation');
  await phone.context().setOffline(true);
  await pressButton(phone, 'Yes, release it');
  await captureScreen(phone, 'release-offline');
  await phone.context().setOffline(false);
  await pressButton(phone, 'Yes, release it');
  await captureWithText(phone, 'no extra cost', 'release-done');

  await phone.goto('/messages');
  await captureWithText(phone, 'Are you open today?', 'release-inbox');
  await phone.goto(path);
  await captureWithText(phone, 'This number was released', 'release-conversation');
});

test('deleting an owner’s account', async ({ openPhone }) => {
  const { owner } = await createTextingTeam();
  const phone = await openPhone({ token: owner.token, path: '/delete-account' });

  await captureWithText(phone, 'Theo Brandt loses', 'delete-account-owner');
  await pressButton(phone, 'Delete account and business');
  await captureWithText(phone, 'Delete everything?', 'delete-account-confirmation');
  await pressButton(phone, 'Delete forever');
  await captureWithText(phone, 'Enter the word', 'delete-account-errors');
  await phone.getByLabel('Type “DELETE” to confirm').fill('DELETE');
  await pressButton(phone, 'Delete forever');
  await captureWithText(phone, 'Your account was deleted', 'delete-account-done');
});

test('deleting an account without a business of its own', async ({ openPhone }) => {
  const { employee } = await createTextingTeam();
  const phone = await openPhone({ token: employee.token, path: '/delete-account' });
  await captureWithText(phone, 'You’ll leave', 'delete-account-employee');
  await pressButton(phone, 'Delete my account');
  await captureWithText(phone, 'Delete your account?', 'delete-account-dialog');

  const newUserPhone = await openPhone({ token: (await signUp()).token, path: '/onboarding' });
  await captureWithText(newUserPhone, 'Signed in as', 'delete-account-onboarding');
});
