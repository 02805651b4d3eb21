/** @import { BusinessNumber } from './types' */
import { callApi } from './api.js';
import { showCall } from './call-screen.js';
import { createElement, createRowText, getElement, renderList, runAction } from './dom.js';
import { CUSTOMER_NUMBER, setUpPresets, SHORT_CODE, SPAM_NUMBER } from './presets.js';

export const NO_NUMBERS_TEXT = 'No business has a number yet. Buy one in the app.';
const CALLER_ID_PRESETS = {
  Customer: CUSTOMER_NUMBER,
  Private: 'anonymous',
  'Short code': SHORT_CODE,
  'Spam caller': SPAM_NUMBER,
};

const form = getElement('dial-form', HTMLFormElement);
const callerIdInput = getElement('caller-id', HTMLInputElement);
const callButton = getElement('call-button', HTMLButtonElement);
let isPlacingCall = false;

export function setUpDialForm() {
  setUpPresets(callerIdInput, getElement('caller-presets'), CALLER_ID_PRESETS);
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
    NO_NUMBERS_TEXT,
  );
}

function getSelectedNumber() {
  return new FormData(form).get('toNumber');
}
