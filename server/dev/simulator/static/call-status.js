/** @import { OutsideCall } from './types' */

const PLAYBACK_TEXTS = {
  greeting: 'You hear the greeting',
  menu: 'You hear the standard greeting',
  voicemail: 'You hear the voicemail prompt',
  text_sent: 'You hear “We’ve sent you a text. Goodbye.”',
  ringback: 'Ringing…',
};
const nameFormat = new Intl.ListFormat('en-US');

/**
 * @param {OutsideCall} call
 * @returns {{ text: string, tone?: 'connected' | 'recording' | 'ended' }}
 */
export function getCallStatus(call) {
  if (call.state === 'ended') return { text: 'Call ended', tone: 'ended' };
  if (call.isRecording) return { text: 'Recording your voicemail', tone: 'recording' };
  if (call.connectedName) {
    return call.isBridged
      ? { text: `Talking to ${call.connectedName}`, tone: 'connected' }
      : { text: `Connecting to ${call.connectedName}` };
  }
  if (call.ringingNames.length > 0) {
    return { text: `Ringing ${nameFormat.format(call.ringingNames)}` };
  }
  if (call.playback) return { text: PLAYBACK_TEXTS[call.playback.kind] };
  return { text: call.menuOptions.length > 0 ? 'Press a key' : 'One moment…' };
}

/** @param {OutsideCall} call */
export function describeDigits({ pressedDigits, receivedDigits }) {
  return [
    pressedDigits && `You pressed ${pressedDigits}`,
    receivedDigits && `They pressed ${receivedDigits}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
