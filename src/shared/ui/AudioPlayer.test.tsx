import { render, screen, userEvent } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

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
});

test('plays with the silent switch on', async () => {
  render(<AudioPlayer {...greeting} />);
  await pressButton('Play greeting');
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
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
