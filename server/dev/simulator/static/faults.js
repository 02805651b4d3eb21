/** @import { Fault, FaultName, FaultOption, Overview } from './types' */
import { callApi } from './api.js';
import {
  createButton,
  createRow,
  createRowText,
  getElement,
  renderList,
  runAction,
} from './dom.js';

/** @type {Record<FaultName, string>} */
const FAULT_LABELS = {
  refuse: 'Refuse',
  refuse_temporarily: 'Refuse for now',
  stall: 'Time out',
  stall_after: 'Do it, then time out',
  duplicate: 'Send twice',
  reorder: 'Send out of order',
  drop: 'Never send',
  delay: 'Send late',
};
const DEFAULT_METHOD = 'buy_number';

const methodSelect = getElement('fault-method', HTMLSelectElement);
const faultSelect = getElement('fault-name', HTMLSelectElement);
/** @type {FaultOption[]} */
let faultOptions = [];

export function setUpFaultForm() {
  methodSelect.onchange = renderFaultSelect;
  getElement('fault-form').onsubmit = (event) => {
    event.preventDefault();
    void saveFault({ method: methodSelect.value, fault: faultSelect.value });
  };
}

/** @param {Overview} overview */
export function renderFaults(overview) {
  faultOptions = overview.faultOptions;
  renderList(
    methodSelect,
    faultOptions,
    ({ method }) => new Option(formatMethod(method), method, false, method === DEFAULT_METHOD),
  );
  renderFaultSelect();
  renderList(getElement('faults'), overview.faults, createFaultRow);
}

function renderFaultSelect() {
  const faults = faultOptions.find(({ method }) => method === methodSelect.value)?.faults ?? [];
  renderList(faultSelect, faults, (fault) => new Option(FAULT_LABELS[fault], fault));
}

/** @param {Fault} fault */
function createFaultRow({ method, fault, phoneNumber }) {
  return createRow(
    createRowText(`${formatMethod(method)}: ${FAULT_LABELS[fault]}`, phoneNumber || 'Every number'),
    createButton('Turn off', 'tonal', () => saveFault({ method, phoneNumber, fault: null })),
  );
}

/** @param {{ method: string, fault: string | null, phoneNumber?: string }} body */
function saveFault(body) {
  return runAction(getElement('fault-error'), () => callApi('PUT', '/dev/faults', body));
}

/**
 * Turns "buy_number" into "Buy number", and "call.ended" into "Event: call ended".
 * @param {string} method
 */
function formatMethod(method) {
  if (method === 'events') return 'Every event';
  const words = method.replace(/[._]/g, ' ').replace(/sms|dtmf/, (word) => word.toUpperCase());
  return method.includes('.') ? `Event: ${words}` : words.charAt(0).toUpperCase() + words.slice(1);
}
