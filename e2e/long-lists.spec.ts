import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/calls';
import { getComposer } from './support/conversation';
import { expect, test } from './support/fixtures';
import {
  CALL_LOG,
  CONTACTS,
  CONVERSATION,
  createGeneratedBusiness,
  formatRowText,
  getMountedRows,
  getRow,
  INBOX,
  LONG_LIST_ROW_COUNT,
  scrollPastRow,
  scrollToFirstRow,
  type GeneratedBusiness,
  type ListScreen,
} from './support/long-lists';
import { holdResponses, waitUntilCached } from './support/offline';
import { countRowRenders, takeRowRenderCount } from './support/row-renders';
import { hangUp, placeCall } from './support/simulator';
import { sendCustomerText } from './support/texts';

const SCROLLED_ROW_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 50;

let business: GeneratedBusiness;

test.beforeAll(async () => {
  business = await createGeneratedBusiness(LONG_LIST_ROW_COUNT);
});

/** Returns an array that collects the URLs of later page requests for `list`. */
function recordPageRequests(phone: Page, list: ListScreen): string[] {
  const urls: string[] = [];
  phone.on('request', (request) => {
    const isPageRequest = list.pagePath.test(new URL(request.url()).pathname);
    if (isPageRequest && request.method() === 'GET') urls.push(request.url());
  });
  return urls;
}

/** Opens `list` with the render counter installed, and waits for its requests to end. */
async function openIdleList(phone: Page, list: ListScreen): Promise<void> {
  await countRowRenders(phone);
  await phone.goto(list.getPath(business));
  await expect(getRow(phone, list, 1)).toBeVisible();
  await phone.waitForLoadState('networkidle');
  expect(await takeRowRenderCount(phone), 'renders of the first rows').toBeGreaterThan(0);
}

async function countRendersWhileTyping(field: Locator): Promise<number> {
  await field.click();
  await takeRowRenderCount(field.page());
  await field.pressSequentially('Customer');
  await expect(field).toHaveValue('Customer');
  return takeRowRenderCount(field.page());
}

for (const list of [CONVERSATION, CALL_LOG, INBOX, CONTACTS]) {
  test(`the ${list.name} mounts only a window of its loaded rows`, async ({ openPhone }) => {
    const phone = await openPhone({ token: business.token, path: list.getPath(business) });

    await scrollPastRow(phone, list, SCROLLED_ROW_COUNT);

    expect(await getMountedRows(phone, list).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}

test('typing in the composer re-renders no row', async ({ openPhone }) => {
  const phone = await openPhone({ token: business.token });
  await openIdleList(phone, CONVERSATION);

  expect(await countRendersWhileTyping(getComposer(phone))).toBe(0);
});

for (const list of [CALL_LOG, INBOX, CONTACTS]) {
  test(`typing a search of the ${list.name} re-renders no row`, async ({ openPhone }) => {
    const phone = await openPhone({ token: business.token });
    await phone.clock.install();
    await openIdleList(phone, list);
    if (list === CALL_LOG) await getButton(phone, 'Search calls').click();
    // A paused clock holds back the debounced search, whose results do replace the rows.
    await phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 10_000));

    expect(await countRendersWhileTyping(phone.getByRole('searchbox'))).toBe(0);
  });
}

test('a new text requests no page of a long conversation', async ({ openPhone }) => {
  const phone = await openPhone({ token: business.token, path: business.conversationPath });
  await scrollPastRow(phone, CONVERSATION, SCROLLED_ROW_COUNT);
  await scrollToFirstRow(phone, CONVERSATION);
  const pageRequests = recordPageRequests(phone, CONVERSATION);

  await sendCustomerText({ ...business.inbound, body: 'Are you close?' });

  await expect(phone.getByText('Are you close?')).toBeInViewport();
  expect(pageRequests).toEqual([]);
});

test('a new call requests no page of a long call log', async ({ openPhone }) => {
  const phone = await openPhone({ token: business.token, path: '/calls' });
  await scrollPastRow(phone, CALL_LOG, SCROLLED_ROW_COUNT);
  await scrollToFirstRow(phone, CALL_LOG);
  const pageRequests = recordPageRequests(phone, CALL_LOG);

  const call = await placeCall(business.inbound.to);
  await expect(getButton(phone, 'Answer')).toBeVisible();
  await hangUp(call.id);

  await expect(getButton(phone, /Incoming, Missed/)).toBeInViewport();
  expect(pageRequests.filter((url) => url.includes('cursor='))).toEqual([]);
});

test('a cold start shows the cached lists before any response', async ({ openPhone }) => {
  const phone = await openPhone({ token: business.token, path: business.conversationPath });
  await waitUntilCached(phone, formatRowText(CONVERSATION, 1));
  await phone.goto('/messages');
  await waitUntilCached(phone, '["conversations","inbox"');

  await holdResponses(phone);
  await phone.reload();

  await getRow(phone, INBOX, 1).click();
  await expect(getRow(phone, CONVERSATION, 1)).toBeInViewport();
});
