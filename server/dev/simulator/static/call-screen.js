/** @import { OutsideCall } from './types' */
import { callApi } from './api.js';
import { describeDigits, getCallStatus, isLeavingVoicemail } from './call-status.js';
import { createElement, getElement, renderList, runAction } from './dom.js';
import { getMode, setMode } from './mode.js';
import { setPlayback } from './speaker.js';
import * as voicemail from './voicemail.js';

const KEYS = [...'123456789*0#'];
// A reload keeps the call, which would otherwise stay up with no way to end it.
const CALL_ID_STORAGE_KEY = 'simulator.callId';

const errorElement = getElement('call-error');
let callId = sessionStorage.getItem(CALL_ID_STORAGE_KEY);
let isLive = false;
let hasSentVoice = false;
let pendingCommands = Promise.resolve();

export function isOnCall() {
  return isLive;
}

/** @param {OutsideCall | null} call null returns to the dial form. */
export function showCall(call) {
  callId = call?.id ?? null;
  hasSentVoice = false;
  errorElement.textContent = '';
  sessionStorage.removeItem(CALL_ID_STORAGE_KEY);
  if (call) sessionStorage.setItem(CALL_ID_STORAGE_KEY, call.id);
  if (call) setMode('call');
  renderCall(call);
  getElement(call ? 'call-screen' : 'dial-form').scrollIntoView({ block: 'nearest' });
}

export async function refreshCall() {
  const requestedId = callId;
  if (!requestedId) return;
  const call = await callApi('GET', `/dev/calls/${requestedId}`).catch((error) => {
    // The stored id outlives a database reset.
    if (error.cause !== 404) throw error;
    showCall(null);
  });
  if (requestedId === callId) renderCall(call);
}

export function setUpCallScreen() {
  getElement('keypad').append(
    ...KEYS.map((key) => createElement('button', { onclick: () => pressKey(key) }, key)),
  );
  document.addEventListener('keydown', (event) => {
    const isTyping = event.target instanceof HTMLSelectElement || getMode() === 'text';
    const isShortcut = event.ctrlKey || event.metaKey;
    if (isLive && KEYS.includes(event.key) && !event.repeat && !isTyping && !isShortcut) {
      pressKey(event.key);
    }
  });
  getElement('hang-up-button').onclick = () => enqueueCommand(hangUp);
  getElement('new-call-button').onclick = () => showCall(null);
  getElement('microphone-button').onclick = () =>
    enqueueCommand(async () => {
      if (!voicemail.isMicrophoneOn()) await voicemail.startMicrophone();
    });
  getElement('sample-button').onclick = () =>
    enqueueCommand(async (id) => {
      await voicemail.sendSampleVoice(id);
      hasSentVoice = true;
      await hangUp(id);
    });
}

/**
 * Commands run one at a time, so that keys pressed in quick succession arrive in order.
 * @param {(callId: string) => Promise<unknown>} command
 */
function enqueueCommand(command) {
  const id = callId;
  if (id) pendingCommands = pendingCommands.then(() => runAction(errorElement, () => command(id)));
}

/** @param {string} key */
function pressKey(key) {
  enqueueCommand((id) => callApi('POST', `/dev/calls/${id}/keys`, { digits: key }));
}

/** @param {string} id */
async function hangUp(id) {
  const audio = await voicemail.stopMicrophone();
  if (audio?.size) {
    await voicemail.uploadSpeech(id, audio);
    hasSentVoice = true;
  }
  renderCall(await callApi('POST', `/dev/calls/${id}/hang-up`));
}

/** @param {OutsideCall | null} call */
function renderCall(call) {
  isLive = call !== null && call.state !== 'ended';
  getElement('dial-form').hidden = call !== null;
  getElement('call-screen').hidden = call === null;
  setPlayback(call?.playback ?? null);
  if (!call) return;
  if (!isLive) {
    callId = null;
    sessionStorage.removeItem(CALL_ID_STORAGE_KEY);
    void voicemail.stopMicrophone();
  }

  const status = getCallStatus(call);
  setText('call-title', call.businessName ?? call.businessNumberLabel);
  setText('call-subtitle', `${call.businessNumberLabel} · You: ${call.outsideNumberLabel}`);
  setText('call-status', hasSentVoice && !isLive ? 'Voicemail sent' : status.text);
  getElement('call-status').dataset.tone = status.tone ?? '';
  setText(
    'call-digits',
    voicemail.isMicrophoneOn() ? 'Speak now, then hang up to send.' : describeDigits(call),
  );
  renderList(getElement('menu-options'), call.menuOptions, ({ key, name }) =>
    createElement('li', {}, createElement('b', {}, key), ` ${name}`),
  );
  getElement('voicemail-actions').hidden = !isLeavingVoicemail(call) || voicemail.isMicrophoneOn();
  getElement('keypad').hidden = !isLive;
  getElement('hang-up-button').hidden = !isLive;
  getElement('new-call-button').hidden = isLive;
}

/**
 * Writing equal text would make screen readers announce the status again on every poll.
 * @param {string} id
 * @param {string} text
 */
function setText(id, text) {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}
