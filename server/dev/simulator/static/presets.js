import { createElement } from './dom.js';

export const CUSTOMER_NUMBER = '(202) 555-0143';
export const SPAM_NUMBER = '(813) 555-0166';
export const SHORT_CODE = '72975';

/**
 * Adds a chip to `container` for each preset, which fills `input`. The first one starts selected.
 * @param {HTMLInputElement} input
 * @param {HTMLElement} container
 * @param {Record<string, string>} valuesByLabel
 */
export function setUpPresets(input, container, valuesByLabel) {
  const chips = Object.entries(valuesByLabel).map(([label, value]) => {
    const onclick = () => {
      input.value = value;
      input.dispatchEvent(new Event('input'));
    };
    return createElement('button', { type: 'button', className: 'chip', value, onclick }, label);
  });
  container.append(...chips);
  input.addEventListener('input', () => {
    for (const chip of chips) chip.ariaPressed = String(chip.value === input.value);
  });
  chips[0]?.click();
}
