import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // The ringtone starts without a tap, as it does on a phone.
  '--autoplay-policy=no-user-gesture-required',
  // The microphone is a generated tone. A context that was not granted it is refused at once.
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}
