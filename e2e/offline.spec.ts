import { createConversation } from './support/conversation';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilCached } from './support/offline';
import { listReceivedTexts, sendCustomerText } from './support/texts';

const QUESTION = 'Can you come on Thursday?';
const REPLY = 'Yes, at 2 PM.';

test('after a restart with no server, texts stay readable and a reply is kept', async ({
  openPhone,
}) => {
  const { owner, inbound, outbound } = await createConversation();
  await sendCustomerText({ ...inbound, body: QUESTION });
  const phone = await openPhone({ token: owner.token, path: '/messages' });
  await phone.getByText(QUESTION).click();
  await waitUntilCached(phone, '"timeline"');

  const restoreServer = await restartOffline(phone, '/messages');
  await expect(phone.getByText('No connection', { exact: true })).toBeVisible();
  await phone.getByText(QUESTION).click();
  await phone.getByRole('textbox', { name: /^Text/ }).fill(REPLY);
  await expect(phone.getByText(QUESTION).filter({ visible: true })).toBeVisible();
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(phone.getByText(/Not sent: no connection/i)).toBeVisible();

  await phone.reload();
  await expect(phone.getByText(REPLY).filter({ visible: true })).toBeVisible();
  restoreServer();
  await phone.getByRole('button', { name: 'Retry' }).click();

  await expect(phone.getByText(/· Delivered/)).toBeVisible();
  expect((await listReceivedTexts(outbound)).map((text) => text.body)).toEqual([REPLY]);
});
