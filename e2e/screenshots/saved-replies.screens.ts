import { E2E_API_URL } from '../../scripts/lib/e2e-config';
import { signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { getButton } from '../support/calls';
import { getField } from '../support/contacts';
import { createConversation, getComposer } from '../support/conversation';
import { test } from '../support/fixtures';
import { createSavedReply } from '../support/saved-replies';
import { captureScreen } from '../support/screenshots';

const LONG_TITLE = 'Follow-up after the annual water heater inspection, version';

test('settings, list and editor', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/settings' });
  await getButton(phone, /Saved replies.*6/).waitFor();
  await captureScreen(phone, 'replies-settings');
  await pressButton(phone, /Saved replies/);
  await captureScreen(phone, 'replies-list');
  await pressButton(phone, /Part is in/);
  await captureScreen(phone, 'replies-editor');
  await getField(phone, 'Message').fill('Hi {frist name}, your part is in.');
  await pressButton(phone, 'Save reply');
  await captureScreen(phone, 'replies-editor-error');
});

test('composer', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/messages' });
  await phone.getByText('Dana Whitfield').first().click();
  await getComposer(phone).fill('/');
  await getButton(phone, /Ask for a photo/).waitFor();
  await captureScreen(phone, 'replies-suggestions');
  await getComposer(phone).clear();
  await pressButton(phone, 'Saved replies');
  await captureScreen(phone, 'replies-sheet');
  await phone.getByRole('searchbox', { name: 'Search saved replies' }).fill('warranty');
  await captureScreen(phone, 'replies-sheet-no-matches');
});

test('empty states and a long list', async ({ openPhone }) => {
  const { owner, path } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await pressButton(phone, 'Saved replies');
  await captureScreen(phone, 'replies-sheet-empty');
  await pressButton(phone, 'Set up saved replies');
  await captureScreen(phone, 'replies-empty');
  await pressButton(phone, 'Create a saved reply');
  await captureScreen(phone, 'replies-editor-new');
  await pressButton(phone, 'Back');
  for (let index = 1; index <= 8; index += 1) {
    const body = 'Hi {first name}, your water heater is due for its inspection. '.repeat(index);
    await createSavedReply(owner.token, { title: `${LONG_TITLE}${index}`, body });
  }
  await phone.getByRole('searchbox', { name: 'Search saved replies' }).waitFor();
  await captureScreen(phone, 'replies-list-long');
});

test('loading, error and offline', async ({ openPhone }) => {
  const phone = await openPhone(await createBusiness());
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await phone.route(`${E2E_API_URL}/saved-replies`, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: {} });
  });
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(phone, /Saved replies/);
  await captureScreen(phone, 'replies-loading');
  failRequest();
  await phone.getByText('We couldn’t load this').waitFor();
  await captureScreen(phone, 'replies-error');
  await phone.context().setOffline(true);
  await pressButton(phone, /Retry|Try again/);
  await phone.getByText('Check your connection').waitFor();
  await captureScreen(phone, 'replies-offline');
});
