/** @import { OutsideCall } from './types' */

const PLAYBACK_TEXTS = {
  greeting: 'You hear the greeting',
  menu: 'You hear the standard greeting',
  voicemail: 'You hear the voicemail prompt',
  beep: 'You hear the beep',
  text_sent: 'You hear “We’ve sent you a text. Goodbye.”',
  ringback: 'Ringing…',
  hold: 'On hold. You hear music',
  recording: 'You hear that the call is being recorded',
};
const nameFormat = new Intl.ListFormat('en-US');

/**
 * The carrier also records a call with a member, which continues while the caller is on hold.
 * @param {OutsideCall} call
 */
export function isLeavingVoicemail({ isRecording, connectedName, playback }) {
  return isRecording && connectedName === null && playback?.kind !== 'hold';
}

/**
 * @param {OutsideCall} call
 * @returns {{ text: string, tone?: 'connected' | 'recording' | 'ended' }}
 */
export function getCallStatus(call) {
  if (call.state === 'ended') return { text: 'Call ended', tone: 'ended' };
  if (isLeavingVoicemail(call)) return { text: 'Recording your voicemail', tone: 'recording' };
  if (call.playback?.kind === 'hold') return { text: PLAYBACK_TEXTS.hold };
  if (call.playback?.kind === 'recording') {
    return { text: PLAYBACK_TEXTS.recording, tone: 'recording' };
  }
  if (call.isRecording && call.isBridged) {
    return { text: `Talking to ${call.connectedName} · Recorded`, tone: 'recording' };
  }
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
