/** @import { BusinessNumber, Thread, ThreadFile, ThreadText } from './types' */
import { callApi } from './api.js';
import { NO_NUMBERS_TEXT } from './dial-form.js';
import { createElement, getElement, renderList, runAction } from './dom.js';
import { getMode } from './mode.js';
import { CUSTOMER_NUMBER, setUpPresets, SHORT_CODE } from './presets.js';

const SENDER_PRESETS = { Customer: CUSTOMER_NUMBER, 'Short code': SHORT_CODE, Name: 'PARCELCO' };
const timeFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

const recipientSelect = getElement('text-recipient', HTMLSelectElement);
const senderInput = getElement('text-sender', HTMLInputElement);
const outcomeSelect = getElement('text-outcome', HTMLSelectElement);
const threadList = getElement('thread');
// Rises with each edit, so that a response to an earlier request is discarded.
let revision = 0;
let isSavingOutcome = false;

export function setUpThread() {
  setUpPresets(senderInput, getElement('sender-presets'), SENDER_PRESETS);
  senderInput.oninput = recipientSelect.onchange = () => {
    revision += 1;
  };
  outcomeSelect.onchange = async () => {
    const body = { sender: senderInput.value, outcome: outcomeSelect.value };
    isSavingOutcome = true;
    await runAction(getElement('text-error'), () => callApi('PUT', '/dev/texts/outcome', body));
    isSavingOutcome = false;
    revision += 1;
  };
}

export function getAddress() {
  return { sender: senderInput.value, businessNumber: recipientSelect.value };
}

/** @param {BusinessNumber[]} numbers */
export function renderRecipients(numbers) {
  const selectedNumber = recipientSelect.value;
  renderList(
    recipientSelect,
    numbers,
    ({ e164, numberLabel, businessName, label }) =>
      new Option(
        `${numberLabel} · ${label} · ${businessName}`,
        e164,
        false,
        e164 === selectedNumber,
      ),
  );
}

export async function refreshThread() {
  if (getMode() !== 'text') return;
  const address = getAddress();
  if (!address.businessNumber) return renderTexts([], NO_NUMBERS_TEXT);
  if (!address.sender.trim()) return renderTexts([], 'Enter who you’re texting as.');
  const requestedRevision = revision;
  /** @type {Thread} */
  const thread = await callApi('GET', `/dev/texts?${new URLSearchParams(address)}`);
  if (requestedRevision !== revision) return;
  renderTexts(thread.texts, 'No texts yet. Say hello, or text this number from the app.');
  if (!isSavingOutcome && outcomeSelect.value !== thread.outcome) {
    outcomeSelect.value = thread.outcome;
  }
}

export function scrollToNewestText() {
  threadList.parentElement?.scrollTo({ top: 0 });
}

/**
 * @param {ThreadText[]} texts
 * @param {string} emptyText
 */
function renderTexts(texts, emptyText) {
  /** @type {(ThreadText | string)[]} */
  const items = texts.length > 0 ? texts : [emptyText];
  renderList(threadList, items, (item, index) =>
    typeof item === 'string'
      ? createElement('li', { className: 'empty' }, item)
      : createTextItem(item, item.direction !== texts[index + 1]?.direction),
  );
}

/**
 * @param {ThreadText} text
 * @param {boolean} isLastInGroup
 */
function createTextItem({ direction, body, files, sentAt }, isLastInGroup) {
  const item = createElement(
    'li',
    { className: `text ${direction}` },
    ...files.map(createFileLink),
  );
  if (body) item.append(createElement('p', { className: 'bubble' }, body));
  if (isLastInGroup) {
    const label = direction === 'sent' ? 'Sent' : 'Received';
    const caption = `${label} · ${timeFormat.format(new Date(sentAt))}`;
    item.append(createElement('span', { className: 'detail' }, caption));
  }
  return item;
}

/** @param {ThreadFile} file */
function createFileLink({ url, name, isImage }) {
  const nameLink = createElement('a', { href: url, target: '_blank', className: 'bubble' }, name);
  if (!isImage) return nameLink;
  const image = createElement('img', { src: url, alt: name });
  const photoLink = createElement('a', { href: url, target: '_blank', className: 'photo' }, image);
  // The image may be corrupt, or its signed URL may have expired.
  image.onerror = () => photoLink.replaceWith(nameLink);
  return photoLink;
}
