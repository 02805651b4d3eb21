import { callApi } from './api.js';
import { createElement, getElement, runAction } from './dom.js';
import { getAddress, refreshThread, scrollToNewestText } from './thread.js';

const KEYWORDS = ['STOP', 'START', 'HELP'];

const form = getElement('text-form', HTMLFormElement);
const bodyInput = getElement('text-body', HTMLTextAreaElement);
const fileInput = getElement('file-input', HTMLInputElement);
const sendButton = getElement('send-button', HTMLButtonElement);
const errorElement = getElement('text-error');
/** @type {File[]} */
let draftFiles = [];
let pendingSends = Promise.resolve();

export function setUpComposer() {
  getElement('keywords').append(
    ...KEYWORDS.map((keyword) => createChip(keyword, () => enqueueText(keyword, []))),
  );
  getElement('attach-button').onclick = () => fileInput.click();
  fileInput.onchange = () => {
    setDraft(bodyInput.value, [...draftFiles, ...(fileInput.files ?? [])]);
    fileInput.value = '';
  };
  bodyInput.oninput = renderSendButton;
  bodyInput.onkeydown = (event) => {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
      event.preventDefault();
      sendButton.click();
    }
  };
  form.onsubmit = (event) => {
    event.preventDefault();
    const [body, files] = [bodyInput.value, draftFiles];
    setDraft('', []);
    enqueueText(body, files, () => {
      setDraft([body, bodyInput.value].filter(Boolean).join('\n'), [...files, ...draftFiles]);
    });
  };
}

/**
 * Texts are sent one at a time, so that they arrive in the order in which they were typed.
 * @param {string} body
 * @param {File[]} files
 * @param {() => void} [onFailure]
 */
function enqueueText(body, files, onFailure) {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ ...getAddress(), body })) formData.set(name, value);
  for (const file of files) formData.append('files', file);
  const sendText = async () => {
    await callApi('POST', '/dev/texts', formData).catch((error) => {
      onFailure?.();
      throw error;
    });
    await refreshThread();
    scrollToNewestText();
  };
  pendingSends = pendingSends.then(() => runAction(errorElement, sendText));
}

/**
 * @param {string} body
 * @param {File[]} files
 */
function setDraft(body, files) {
  bodyInput.value = body;
  draftFiles = files;
  getElement('draft-files').replaceChildren(...files.map(createFileItem));
  renderSendButton();
}

function renderSendButton() {
  sendButton.disabled = !bodyInput.value.trim() && draftFiles.length === 0;
}

/** @param {File} file */
function createFileItem(file) {
  const otherFiles = draftFiles.filter((item) => item !== file);
  const chip = createChip(`${file.name} ×`, () => setDraft(bodyInput.value, otherFiles));
  chip.ariaLabel = `Remove ${file.name}`;
  return createElement('li', {}, chip);
}

/**
 * @param {string} label
 * @param {() => void} onclick
 */
function createChip(label, onclick) {
  return createElement('button', { type: 'button', className: 'chip', onclick }, label);
}
