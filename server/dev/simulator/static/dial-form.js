/** @import { BusinessNumber } from './types' */
import { callApi } from './api.js';
import { showCall } from './call-screen.js';
import { createElement, createRowText, getElement, renderList, runAction } from './dom.js';

const CUSTOMER_CALLER_ID = '(202) 555-0143';
const CALLER_ID_PRESETS = {
  Customer: CUSTOMER_CALLER_ID,
  Private: 'anonymous',
  'Short code': '72975',
};

const form = getElement('dial-form', HTMLFormElement);
const callerIdInput = getElement('caller-id', HTMLInputElement);
const callButton = getElement('call-button', HTMLButtonElement);
let isPlacingCall = false;

export function setUpDialForm() {
  callerIdInput.oninput = renderPresets;
  setCallerId(CUSTOMER_CALLER_ID);
  form.onsubmit = async (event) => {
    event.preventDefault();
    if (isPlacingCall) return;
    isPlacingCall = true;
    const body = { fromNumber: callerIdInput.value, toNumber: getSelectedNumber() };
    await runAction(getElement('dial-error'), async () => {
      showCall(await callApi('POST', '/dev/calls', body));
    });
    isPlacingCall = false;
  };
}

/** @param {BusinessNumber[]} numbers */
export function renderNumbers(numbers) {
  const selectedNumber = numbers.find(({ e164 }) => e164 === getSelectedNumber()) ?? numbers[0];
  callButton.disabled = !selectedNumber;
  renderList(
    getElement('numbers'),
    numbers,
    (number) =>
      createElement(
        'label',
        { className: 'number-option' },
        createElement('input', {
          type: 'radio',
          name: 'toNumber',
          value: number.e164,
          checked: number === selectedNumber,
        }),
        createRowText(number.numberLabel, `${number.businessName} · ${number.label}`),
      ),
    'No business has a number yet. Buy one in the app.',
  );
}

function getSelectedNumber() {
  return new FormData(form).get('toNumber');
}

/** @param {string} callerId */
function setCallerId(callerId) {
  callerIdInput.value = callerId;
  renderPresets();
}

function renderPresets() {
  const container = getElement('caller-presets');
  const presets = Object.entries(CALLER_ID_PRESETS);
  renderList(container, presets, ([label, value]) =>
    createElement(
      'button',
      { type: 'button', className: 'chip', value, onclick: () => setCallerId(value) },
      label,
    ),
  );
  for (const chip of container.querySelectorAll('button')) {
    chip.ariaPressed = String(chip.value === callerIdInput.value);
  }
}
