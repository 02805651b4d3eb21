import { getElement } from './dom.js';

/** @typedef {'call' | 'text' | 'ports' | 'store'} Mode */

/** @type {Mode[]} */
const MODES = ['call', 'text', 'ports', 'store'];
const MODE_STORAGE_KEY = 'simulator.mode';

export function setUpModeSwitch() {
  for (const mode of MODES) getElement(`${mode}-tab`).onclick = () => setMode(mode);
  setMode(getMode());
}

/** @returns {Mode} */
export function getMode() {
  return MODES.find((mode) => mode === sessionStorage.getItem(MODE_STORAGE_KEY)) ?? 'call';
}

/** @param {Mode} selectedMode */
export function setMode(selectedMode) {
  sessionStorage.setItem(MODE_STORAGE_KEY, selectedMode);
  for (const mode of MODES) {
    getElement(`${mode}-tab`).ariaSelected = String(mode === selectedMode);
    getElement(`${mode}-panel`).hidden = mode !== selectedMode;
  }
}
