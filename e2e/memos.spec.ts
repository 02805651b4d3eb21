import { callApi } from './support/api';
import { createBusiness } from './support/business';
import { answerCall, getButton, getCallScreen } from './support/calls';
import { createContact, getField } from './support/contacts';
import { expect, test } from './support/fixtures';
import { createMemo, createOwnerWithContact, listMemoTexts, saveMemo } from './support/memos';
import { buyNumber } from './support/numbers';
import { restartOffline, waitUntilCached } from './support/offline';
import { hangUp, placeCall } from './support/simulator';

const PENDING_LABEL = 'Waiting to sync';

test('acceptance 11: adding, editing and deleting a memo each persist', async ({ openPhone }) => {
  const owner = await createOwnerWithContact();
  const phone = await openPhone(owner);

  await saveMemo(phone, 'Add memo', 'Prefers afternoons.');
  await expect.poll(() => listMemoTexts(owner)).toEqual(['Prefers afternoons.']);
  await phone.reload();
  await expect(phone.getByText('Prefers afternoons.')).toBeVisible();

  await saveMemo(phone, 'Edit memo', 'Prefers mornings.');
  await expect.poll(() => listMemoTexts(owner)).toEqual(['Prefers mornings.']);
  await phone.reload();
  await expect(phone.getByText('Prefers mornings.')).toBeVisible();

  await getButton(phone, 'Edit memo').click();
  await getButton(phone, 'Delete memo').click();
  await getButton(phone, 'Delete').click();
  await expect.poll(() => listMemoTexts(owner)).toEqual([]);
  await phone.reload();
  await expect(getButton(phone, 'Add memo')).toBeVisible();
  await expect(phone.getByText(/^Prefers/)).toBeHidden();
});

test('offline changes survive a restart and then sync once', async ({ openPhone }) => {
  const owner = await createOwnerWithContact();
  await createMemo(owner, 'Gate code 1234.');
  const phone = await openPhone(owner);
  await waitUntilCached(phone, 'Gate code 1234.');
  const restoreServer = await restartOffline(phone, owner.path);

  await saveMemo(phone, 'Edit memo', 'Gate code 5678.');
  await saveMemo(phone, 'Add memo', 'Bring a ladder.');
  await phone.reload();
  await expect(phone.getByText(PENDING_LABEL)).toHaveCount(2);
  restoreServer();

  await expect(phone.getByText(PENDING_LABEL)).toHaveCount(0);
  await expect(phone.getByText('Bring a ladder.')).toHaveCount(1);
  expect(await listMemoTexts(owner)).toEqual(['Bring a ladder.', 'Gate code 5678.']);
});

test('a rejected memo keeps its text and does not block the next', async ({ openPhone }) => {
  const owner = await createOwnerWithContact();
  const gus = await createContact(owner.token, { name: 'Gus Hale', phones: ['+14155550186'] });
  const gusPath = `/contacts/${gus.id}`;
  const phone = await openPhone(owner);
  await phone.route('**/memos', (route) =>
    route.request().method() === 'GET' ? route.continue() : route.abort('internetdisconnected'),
  );
  await saveMemo(phone, 'Add memo', 'Owes $120.');
  await phone.goto(gusPath);
  await saveMemo(phone, 'Add memo', 'Dog in the yard.');

  await callApi('DELETE', owner.path, { token: owner.token });
  await phone.unroute('**/memos');
  await phone.reload();

  await expect.poll(() => listMemoTexts({ ...owner, path: gusPath })).toEqual(['Dog in the yard.']);
  await getButton(phone, 'Review').click();
  await expect(phone.getByText('Not saved. This contact was deleted.')).toBeVisible();
  await expect(phone.getByText('Owes $120.')).toBeVisible();
  await getButton(phone, 'Discard').click();
  await getButton(phone, 'Yes, discard').click();
  await expect(getButton(phone, 'Review')).toBeHidden();
});

test('the prompt saves an unknown caller, whose next call shows the memo', async ({
  openPhone,
}) => {
  const owner = await createBusiness();
  const number = await buyNumber(owner.token);
  const phone = await openPhone(owner);
  const firstCall = await placeCall(number.e164);
  await answerCall(phone);
  await hangUp(firstCall.id);

  await getButton(phone, 'Write memo').click();
  await getField(phone, 'Memo').fill('Quoted $480 for the valve.');
  await getField(phone, 'Name (optional)').fill('Lee Park');
  await getButton(phone, 'Save memo').click();
  await expect(getButton(phone, /Lee Park/)).toBeVisible();
  const secondCall = await placeCall(number.e164);

  await expect(getCallScreen(phone).getByText(/^Last memo · Maya/)).toBeVisible();
  await expect(getCallScreen(phone).getByText('Quoted $480 for the valve.')).toBeVisible();
  await hangUp(secondCall.id);
});

test('text typed during a call survives the end of the call', async ({ openPhone }) => {
  const owner = await createOwnerWithContact();
  const number = await buyNumber(owner.token);
  const phone = await openPhone({ token: owner.token });
  const call = await placeCall(number.e164);
  await answerCall(phone);
  await getButton(phone, 'Memo').click();
  await getField(phone, 'Memo').fill('Thursday at 2 PM.');

  await hangUp(call.id);
  await getButton(phone, 'Finish memo').click();
  await getButton(phone, 'Save memo').click();

  await expect.poll(() => listMemoTexts(owner)).toEqual(['Thursday at 2 PM.']);
});
