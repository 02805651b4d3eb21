/** @import { OutsideCall } from './types' */
import { callApi } from './api.js';
import { isOnCall, showCall } from './call-screen.js';
import {
  createButton,
  createElement,
  createRow,
  createRowText,
  getElement,
  renderList,
  runAction,
} from './dom.js';

/** @type {Set<string>} */
const dismissedCallIds = new Set();
/** @type {OutsideCall[]} */
let latestCalls = [];

/** @param {OutsideCall[]} calls */
export function renderOutboundCalls(calls) {
  latestCalls = calls;
  const ringingCalls = calls.filter(
    ({ id, state }) => state === 'ringing' && !dismissedCallIds.has(id),
  );
  getElement('outbound-section').hidden = ringingCalls.length === 0;
  renderList(getElement('outbound-calls'), ringingCalls, createCallRow);
}

/**
 * Removes the call's row without waiting for the next poll.
 * @param {string} callId
 */
function dismissCall(callId) {
  dismissedCallIds.add(callId);
  renderOutboundCalls(latestCalls);
}

/** @param {OutsideCall} call */
function createCallRow(call) {
  const errorElement = createElement('p', { className: 'error', role: 'alert' });
  const reject = () => callApi('POST', `/dev/calls/${call.id}/hang-up`);
  const answer = async () => {
    if (isOnCall()) throw new Error('Hang up your current call first.');
    showCall(await callApi('POST', `/dev/calls/${call.id}/answer`));
    dismissCall(call.id);
  };
  return createRow(
    createRowText(
      call.businessName ?? call.businessNumberLabel,
      `${call.businessNumberLabel} is calling ${call.outsideNumberLabel}`,
    ),
    errorElement,
    createElement(
      'div',
      { className: 'row-actions' },
      createButton('Ignore', 'tonal', () => dismissCall(call.id)),
      createButton('Reject', 'destructive', () => runAction(errorElement, reject)),
      createButton('Answer', 'answer', () => runAction(errorElement, answer)),
    ),
  );
}
