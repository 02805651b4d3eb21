/** @import { Push, SignInCode } from './types' */
import { createElement, createRow, createRowText, getElement, renderList } from './dom.js';

const MAX_LISTED_CODES = 3;
const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short' });

/** @param {SignInCode[]} codes */
export function renderSignInCodes(codes) {
  renderList(
    getElement('sign-in-codes'),
    codes.slice(0, MAX_LISTED_CODES),
    ({ email, code }) =>
      createRow(createRowText(email), createElement('span', { className: 'code' }, code)),
    'Ask for a code in the app and it appears here.',
  );
}

/** @param {Push[]} pushes */
export function renderPushes(pushes) {
  renderList(
    getElement('pushes'),
    pushes,
    ({ title, body, recipientName, sentAt }) => {
      const caption = `${recipientName ?? 'Signed-out phone'} · ${timeFormat.format(new Date(sentAt))}`;
      return createRow(
        createRowText(title, body),
        createElement('span', { className: 'detail' }, caption),
      );
    },
    'Pushes for calls, texts and ports appear here.',
  );
}
