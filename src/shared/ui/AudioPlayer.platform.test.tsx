import { focusManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { useAudioSessionStore } from '@/src/shared/lib/audio-session';

import { AudioPlayer } from './AudioPlayer';

const createPlayer = () => ({
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  seekTo: jest.fn(),
});
const mockPlayers = new Map<string, ReturnType<typeof createPlayer>>();
let mockStatus = {};

function mockGetPlayer(url: string) {
  const player = mockPlayers.get(url) ?? createPlayer();
  mockPlayers.set(url, player);
  return player;
}

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: (url: string) => mockGetPlayer(url),
  useAudioPlayerStatus: () => ({
    playing: false,
    currentTime: 0,
    duration: 14,
    error: null,
    ...mockStatus,
  }),
}));

const greeting = {
  audioId: 'greeting-1',
  url: 'greeting?signature=1',
  durationSec: 14,
  label: 'greeting',
};
const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  mockPlayers.clear();
  mockStatus = {};
  useAudioSessionStore.setState({ isCallInProgress: false });
});

test('plays with the silent switch on', async () => {
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(mockGetPlayer(greeting.url).play).toHaveBeenCalled();
});

test('pauses when another player starts', async () => {
  render(
    <>
      <AudioPlayer {...greeting} />
      <AudioPlayer audioId="voicemail-1" url="voicemail" durationSec={5} label="voicemail" />
    </>,
  );
  await pressButton('Play greeting');
  mockGetPlayer(greeting.url).pause.mockClear();
  await pressButton('Play voicemail');
  expect(mockGetPlayer(greeting.url).pause).toHaveBeenCalled();
});

test('keeps its source when the URL is re-signed', () => {
  render(<AudioPlayer {...greeting} />);
  screen.rerender(<AudioPlayer {...greeting} url="greeting?signature=2" />);
  expect([...mockPlayers.keys()]).toEqual([greeting.url]);
});

test('loads the URL of a new audioId', () => {
  render(<AudioPlayer {...greeting} />);
  screen.rerender(<AudioPlayer {...greeting} audioId="greeting-2" url="new-greeting" />);
  expect(mockPlayers.has('new-greeting')).toBe(true);
});

test('retries a failed load with the latest URL', async () => {
  mockStatus = { error: 'HTTP 403' };
  render(<AudioPlayer {...greeting} />);
  screen.rerender(<AudioPlayer {...greeting} url="greeting?signature=2" />);
  await pressButton('Retry greeting');
  expect(mockGetPlayer(greeting.url).replace).toHaveBeenCalledWith('greeting?signature=2');
});

test('restarts audio that has ended', async () => {
  mockStatus = { currentTime: 14 };
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(mockGetPlayer(greeting.url).seekTo).toHaveBeenCalledWith(0);
});

test("stops other apps' audio", async () => {
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('doNotMix');
});

test('pauses in the background, in a mode that does not resume by itself', async () => {
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  act(() => focusManager.setFocused(false));
  expect(mockGetPlayer(greeting.url).pause).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync.mock.lastCall[0].shouldPlayInBackground).toBe(true);
});

test('pauses when a call begins', async () => {
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  act(() => useAudioSessionStore.setState({ isCallInProgress: true }));
  expect(mockGetPlayer(greeting.url).pause).toHaveBeenCalledTimes(1);
});

test("leaves a call's audio session untouched", async () => {
  useAudioSessionStore.setState({ isCallInProgress: true });
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(screen.getByText(/can’t play during a call/)).toBeOnTheScreen();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(mockGetPlayer(greeting.url).pause).not.toHaveBeenCalled();
});

test('explains a refused audio session', async () => {
  mockGetPlayer(greeting.url).play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(screen.getByText(/can’t play during a call/)).toBeOnTheScreen();
});
