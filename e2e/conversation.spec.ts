import { getButton } from './support/calls';
import {
  createConversation,
  findEntryId,
  getComposer,
  getTimelineText,
  scrollTimeline,
  sendText,
} from './support/conversation';
import { expect, test } from './support/fixtures';
import {
  fillConversation,
  listReceivedBodies,
  sendCustomerText,
  setDeliveryOutcome,
} from './support/texts';

test('a customer and two teammates see each other’s texts', async ({ openPhone }) => {
  const { owner, employee, path, inbound, outbound } = await createConversation();
  const maya = await openPhone({ token: owner.token, path });
  const theo = await openPhone({ token: employee.token, path });

  await sendCustomerText({ ...inbound, body: 'Can someone come this week?' });
  await expect(getTimelineText(maya, 'Can someone come this week?')).toBeVisible();
  await expect(getTimelineText(theo, 'Can someone come this week?')).toBeVisible();
  await sendText(theo, 'Thursday at 2 PM.');

  await expect(getTimelineText(maya, /^Theo · .* · Delivered$/)).toBeVisible();
  await expect(getTimelineText(theo, /^You · .* · Delivered$/)).toBeVisible();
  expect(await listReceivedBodies(outbound)).toEqual(['Thursday at 2 PM.']);
});

test('a failed text shows its reason, and Retry replaces it', async ({ openPhone }) => {
  const { owner, path, customer, outbound } = await createConversation();
  await setDeliveryOutcome(customer, 'carrier_blocked');
  const phone = await openPhone({ token: owner.token, path });
  await sendText(phone, 'Your invoice is ready.');
  await expect(getTimelineText(phone, 'Not delivered: blocked by the carrier')).toBeVisible();

  await setDeliveryOutcome(customer, 'delivered');
  await getButton(phone, 'Retry').click();

  await expect(getTimelineText(phone, /· Delivered$/)).toBeVisible();
  await expect(getTimelineText(phone, 'Your invoice is ready.')).toHaveCount(1);
  expect(await listReceivedBodies(outbound)).toEqual(['Your invoice is ready.']);
});

test('a lost response and its retry yield one text', async ({ openPhone }) => {
  const { owner, path, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  // A socket event would confirm the text before Retry.
  await phone.routeWebSocket(/socket\.io/, () => {});
  await phone.reload();
  await phone.route(
    '**/messages',
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  await sendText(phone, 'On our way.');
  await expect(getTimelineText(phone, 'Not sent: no connection')).toBeVisible();

  await getButton(phone, 'Retry').click();
  await sendText(phone, 'Ten minutes.');

  await expect.poll(() => listReceivedBodies(outbound)).toEqual(['On our way.', 'Ten minutes.']);
  await expect(getTimelineText(phone, 'On our way.')).toHaveCount(1);
});

test('a reload in the middle of sending yields one text', async ({ openPhone }) => {
  const { owner, path, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await phone.route('**/messages', () => {}, { times: 1 });
  await sendText(phone, 'On our way.');
  await expect(getTimelineText(phone, /· Sending…$/)).toBeVisible();

  await phone.reload();

  await expect(getTimelineText(phone, /· Delivered$/)).toBeVisible();
  expect(await listReceivedBodies(outbound)).toEqual(['On our way.']);
});

test('STOP replaces the composer until the customer texts START', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });

  await sendCustomerText({ ...inbound, body: 'STOP' });
  await expect(phone.getByText('This customer opted out of texts')).toBeVisible();
  await expect(getTimelineText(phone, /^Auto-reply · /)).toBeVisible();
  await expect(getComposer(phone)).toBeHidden();

  await sendCustomerText({ ...inbound, body: 'START' });
  await expect(getTimelineText(phone, /^Opted back in to texts/)).toBeVisible();
  await expect(getComposer(phone)).toBeVisible();
});

test('a draft survives a reload, and is gone once sent', async ({ openPhone }) => {
  const { owner, path } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  await getComposer(phone).fill('The part came in');

  await phone.reload();
  await expect(getComposer(phone)).toHaveValue('The part came in');
  await getButton(phone, 'Send').click();
  await phone.reload();

  await expect(getTimelineText(phone, 'The part came in')).toBeVisible();
  await expect(getComposer(phone)).toHaveValue('');
});

test.describe('scrolling', () => {
  async function createLongConversation() {
    const conversation = await createConversation();
    await fillConversation({ ...conversation.inbound, count: 150 });
    return conversation;
  }

  test('opens at the newest text and follows new ones', async ({ openPhone }) => {
    const { owner, path, inbound } = await createLongConversation();
    const phone = await openPhone({ token: owner.token, path });
    await expect(getTimelineText(phone, 'Text 150')).toBeInViewport({ ratio: 1 });

    await sendCustomerText({ ...inbound, body: 'One more' });

    await expect(getTimelineText(phone, 'One more')).toBeInViewport({ ratio: 1 });
  });

  test('loads an older page without a jump', async ({ openPhone }) => {
    const { owner, path } = await createLongConversation();
    const phone = await openPhone({ token: owner.token, path });
    let resolvePage = () => {};
    const pagePromise = new Promise<void>((resolve) => (resolvePage = resolve));
    await phone.route('**/timeline?cursor=*', (route) => pagePromise.then(() => route.continue()));
    await phone.reload();
    await expect(getTimelineText(phone, 'Text 150')).toBeInViewport();
    const oldestText = getTimelineText(phone, 'Text 131');
    await expect(async () => {
      await scrollTimeline(phone, -5000);
      await expect(phone.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
    const initialBox = await oldestText.boundingBox();

    resolvePage();

    await expect(getTimelineText(phone, 'Text 130')).toBeAttached();
    await expect.poll(() => oldestText.boundingBox()).toEqual(initialBox);
  });

  test('leaves a reader who scrolled up in position', async ({ openPhone }) => {
    const { owner, path, inbound } = await createLongConversation();
    const phone = await openPhone({ token: owner.token, path });
    await expect(getTimelineText(phone, 'Text 150')).toBeInViewport();
    await expect(async () => {
      await scrollTimeline(phone, -400);
      await expect(getButton(phone, 'Jump to latest')).toBeVisible({ timeout: 1000 });
    }).toPass();
    const initialBox = await getTimelineText(phone, 'Text 135').boundingBox();

    await sendCustomerText({ ...inbound, body: 'One more' });
    await expect(getButton(phone, 'Jump to latest, 1 new')).toBeVisible();
    expect(await getTimelineText(phone, 'Text 135').boundingBox()).toEqual(initialBox);

    await getButton(phone, 'Jump to latest, 1 new').click();
    await expect(getTimelineText(phone, 'One more')).toBeInViewport({ ratio: 1 });
  });

  test('opens around an entry, pages forward and jumps to the latest', async ({ openPhone }) => {
    const conversation = await createLongConversation();
    const path = `${conversation.path}?entryId=${await findEntryId(conversation, 'Text 40')}`;
    const phone = await openPhone({ token: conversation.owner.token, path });
    await expect(phone.getByTestId('highlighted-entry')).toContainText('Text 40');
    await expect(phone.getByTestId('highlighted-entry')).toBeInViewport({ ratio: 1 });

    await expect(async () => {
      await scrollTimeline(phone, 300);
      await expect(getTimelineText(phone, 'Text 62')).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await getButton(phone, 'Jump to latest').click();

    await expect(getTimelineText(phone, 'Text 150')).toBeInViewport({ ratio: 1 });
  });
});
