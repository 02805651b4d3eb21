/** @import { OpenPort } from './types' */
import { callApi } from './api.js';
import { createButton, createElement, getElement, runAction } from './dom.js';
import { getMode } from './mode.js';
import { setUpPresets } from './presets.js';

const STEP_LABELS = {
  submitted: 'Submitted',
  in_review: 'In review',
  approved: 'Approved',
  completed: 'Completed',
};
const ADVANCE_LABELS = { submitted: 'Start review', in_review: 'Approve', approved: 'Complete' };
const REJECT_REASONS = {
  PIN: 'The transfer PIN doesn’t match the account.',
  Account: 'The account number wasn’t found.',
  Name: 'The account holder’s name doesn’t match the bill.',
};

/**
 * A card is rebuilt only when its own port changes, so that polling keeps a typed reason.
 * @type {Map<string, HTMLElement>}
 */
let cardsByKey = new Map();

export async function refreshPorts() {
  if (getMode() !== 'ports') return;
  /** @type {OpenPort[]} */
  const ports = await callApi('GET', '/dev/ports');
  const previousKeys = [...cardsByKey.keys()].join();
  cardsByKey = new Map(
    ports.map((port) => {
      const key = `${port.id}:${port.state}`;
      return [key, cardsByKey.get(key) ?? createPortCard(port)];
    }),
  );
  if ([...cardsByKey.keys()].join() !== previousKeys) {
    getElement('ports').replaceChildren(...cardsByKey.values());
  }
  getElement('no-ports').hidden = ports.length > 0;
}

/** @param {OpenPort} port */
function createPortCard(port) {
  const errorElement = createElement('p', { className: 'error', role: 'alert' });
  /** @type {(action: 'advance' | 'reject', body?: object) => Promise<void>} */
  const sendDecision = (action, body) =>
    runAction(errorElement, async () => {
      await callApi('POST', `/dev/ports/${port.id}/${action}`, body);
      await refreshPorts();
    });
  const actions = createElement(
    'div',
    { className: 'port-actions' },
    createButton('Reject…', 'destructive', () => setIsRejecting(true)),
    createButton(ADVANCE_LABELS[port.state], 'primary', () => sendDecision('advance')),
  );
  const rejection = createRejectionFields({
    onReject: (reason) => sendDecision('reject', { reason }),
    onCancel: () => setIsRejecting(false),
  });

  /** @param {boolean} isRejecting */
  function setIsRejecting(isRejecting) {
    actions.hidden = isRejecting;
    rejection.hidden = !isRejecting;
    errorElement.textContent = '';
  }

  return createElement(
    'li',
    { className: 'card stack', ariaLabel: port.numberLabel },
    createElement(
      'div',
      {},
      createElement('h3', {}, port.numberLabel),
      createElement('p', { className: 'detail' }, `${port.holderName} · leaving ${port.carrier}`),
    ),
    createSteps(port),
    actions,
    rejection,
    errorElement,
  );
}

/** @param {OpenPort} port */
function createSteps(port) {
  const steps = Object.entries(STEP_LABELS).map(([state, label]) =>
    createElement('li', { ariaCurrent: state === port.state ? 'step' : null }, label),
  );
  return createElement('ol', { className: 'port-steps' }, ...steps);
}

/** @param {{ onReject: (reason: string) => void, onCancel: () => void }} handlers */
function createRejectionFields({ onReject, onCancel }) {
  const input = createElement('input', { autocomplete: 'off' });
  const presets = createElement('div', { className: 'chips', role: 'group', ariaLabel: 'Presets' });
  setUpPresets(input, presets, REJECT_REASONS);
  return createElement(
    'div',
    { className: 'stack', hidden: true },
    createElement('label', { className: 'field' }, 'Reason', input),
    presets,
    createElement(
      'div',
      { className: 'port-actions' },
      createButton('Cancel', 'tonal', onCancel),
      createButton('Reject port', 'destructive', () => onReject(input.value)),
    ),
  );
}
