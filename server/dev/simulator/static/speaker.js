/** @import { Playback } from './types' */

const audio = new Audio();
/** @type {string | undefined} */
let currentPlaybackId;

/**
 * Plays `playback` from its start unless it is playing already. null silences the speaker.
 * @param {Playback | null} playback
 */
export function setPlayback(playback) {
  if (playback?.id === currentPlaybackId) return;
  currentPlaybackId = playback?.id;
  audio.pause();
  if (!playback) return;
  audio.src = playback.url;
  audio.loop = playback.kind === 'ringback' || playback.kind === 'hold';
  // play() rejects when the next playback interrupts it. The status line names the audio anyway.
  audio.play().catch(() => {});
}
