import { expect, type Locator, type Page } from '@playwright/test';

import { callApi } from './api';
import { createBusiness } from './business';
import { buyNumber } from './numbers';

export const LONG_LIST_ROW_COUNT = 10_000;

export interface GeneratedBusiness {
  token: string;
  conversationPath: string;
  /** The route of a text or call from the customer of that conversation. */
  inbound: { from: string; to: string };
}

export interface ListScreen {
  name: string;
  getPath: (business: GeneratedBusiness) => string;
  /** Matches the path of a page request. */
  pagePath: RegExp;
  /** Precedes the row's number in its text. */
  rowPrefix: 'Customer' | 'Text';
  /** Whether row 1 is at the bottom. */
  isInverted?: boolean;
}

export const CONVERSATION: ListScreen = {
  name: 'conversation',
  getPath: ({ conversationPath }) => conversationPath,
  pagePath: /\/timeline$/,
  rowPrefix: 'Text',
  isInverted: true,
};
export const CALL_LOG: ListScreen = {
  name: 'call log',
  getPath: () => '/calls',
  pagePath: /^\/calls$/,
  rowPrefix: 'Customer',
};
export const INBOX: ListScreen = {
  name: 'inbox',
  getPath: () => '/messages',
  pagePath: /^\/conversations$/,
  rowPrefix: 'Customer',
};
export const CONTACTS: ListScreen = {
  name: 'contacts',
  getPath: () => '/contacts',
  pagePath: /^\/contacts$/,
  rowPrefix: 'Customer',
};

/** Creates a business with `rowCount` rows in each `ListScreen`, numbered from 1. */
export async function createGeneratedBusiness(rowCount: number): Promise<GeneratedBusiness> {
  const { token } = await createBusiness();
  const number = await buyNumber(token, '503');
  const { conversationId, customer } = await callApi<{ conversationId: string; customer: string }>(
    'POST',
    '/dev/generated-history',
    { token, body: { numberId: number.id, rowCount } },
  );
  return {
    token,
    conversationPath: `/conversations/${conversationId}`,
    inbound: { from: customer, to: number.e164 },
  };
}

export function formatRowText({ rowPrefix }: ListScreen, rowNumber: number): string {
  return `${rowPrefix} ${String(rowNumber).padStart(5, '0')}`;
}

export function getRow(phone: Page, list: ListScreen, rowNumber: number): Locator {
  return phone.getByText(formatRowText(list, rowNumber));
}

export function getMountedRows(phone: Page, { rowPrefix }: ListScreen): Locator {
  return phone.getByText(new RegExp(`^${rowPrefix} \\d{5}`));
}

/** Jumps to the far or near end of the loaded rows on every frame, until `rowNumber` is reached. */
async function scrollUntilRow(
  phone: Page,
  list: ListScreen,
  rowNumber: number,
  direction: 1 | -1,
): Promise<void> {
  await getMountedRows(phone, list)
    .first()
    .evaluate(
      async (row, { rowPrefix, isInverted, rowNumber, direction }) => {
        let scroller = row;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement!;
        const isRowReached = (): boolean =>
          [...scroller.textContent.matchAll(new RegExp(`${rowPrefix} (\\d{5})`, 'g'))].some(
            (match) => (Number(match[1]) - rowNumber) * direction >= 0,
          );
        do {
          scroller.scrollTop += scroller.scrollHeight * (isInverted ? -direction : direction);
          await new Promise(requestAnimationFrame);
        } while (!isRowReached());
      },
      { rowPrefix: list.rowPrefix, isInverted: list.isInverted, rowNumber, direction },
    );
}

export function scrollPastRow(phone: Page, list: ListScreen, rowNumber: number): Promise<void> {
  return scrollUntilRow(phone, list, rowNumber, 1);
}

export async function scrollToFirstRow(phone: Page, list: ListScreen): Promise<void> {
  await scrollUntilRow(phone, list, 1, -1);
  await expect(getRow(phone, list, 1)).toBeInViewport();
}
