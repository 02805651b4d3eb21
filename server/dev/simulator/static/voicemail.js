import { callApi } from './api.js';

const SAMPLE_URL = '/simulator/audio/sample-voicemail.mp3';

/** @type {MediaRecorder | null} */
let recorder = null;

export function isMicrophoneOn() {
  return recorder !== null;
}

/** @param {string} callId */
export async function sendSampleVoice(callId) {
  const response = await fetch(SAMPLE_URL);
  await uploadSpeech(callId, await response.blob());
}

export async function startMicrophone() {
  try {
    recorder = new MediaRecorder(await navigator.mediaDevices.getUserMedia({ audio: true }));
  } catch (cause) {
    throw new Error('Allow the microphone for this page, or use the sample voice.', { cause });
  }
  recorder.start();
}

/** Releases the microphone. @returns {Promise<Blob | null>} What it recorded, if it was on. */
export function stopMicrophone() {
  const activeRecorder = recorder;
  recorder = null;
  return new Promise((resolve) => {
    if (!activeRecorder) return resolve(null);
    activeRecorder.ondataavailable = (event) => resolve(event.data);
    activeRecorder.stop();
    activeRecorder.stream.getTracks().forEach((track) => track.stop());
  });
}

/**
 * @param {string} callId
 * @param {Blob} audio
 */
export async function uploadSpeech(callId, audio) {
  const body = new FormData();
  body.append('audio', audio);
  await callApi('POST', `/dev/calls/${callId}/speech`, body);
}
