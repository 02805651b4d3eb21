import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { router } from 'expo-router';

import { setAppState } from '@/test/app-state';
import { buildLeg, buildMenu } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const greeting = { id: 'greeting-1', name: 'Welcome greeting', audioUrl: 'url', durationSec: 3 };
let mockRecorder;

jest.mock('expo-audio', () => ({
  ...require('@/test/fake-audio'),
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => mockRecorder,
}));

beforeEach(() => {
  mockRecorder = {
    uri: 'file:///recording.m4a',
    isRecording: false,
    durationMillis: 0,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => (mockRecorder.isRecording = true)),
    stop: jest.fn(async () => (mockRecorder.isRecording = false)),
    getStatus: () => mockRecorder,
  };
});

async function openRecorder(services = createFakeServices()) {
  const responses = {
    'GET /menus': [],
    'GET /ring-groups': [],
    'POST /greetings': greeting,
    'POST /menus': buildMenu(),
  };
  await renderApp('/menus/new', { responses, services });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Night');
  await pressButton('Record');
}

async function advancePolls() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await flushUpdates();
}

async function recordSeconds(seconds) {
  await openRecorder();
  await pressButton('Start recording');
  mockRecorder.durationMillis = seconds * 1000;
  await advancePolls();
}

test('a saved greeting joins the draft', async () => {
  await recordSeconds(3);
  await pressButton('Stop recording');
  await pressButton('Save greeting');
  await pressButton('Save receptionist');

  const [{ body }] = fakeServer.getRequests('POST /menus');
  expect(body).toMatchObject({ name: 'Night', greetingId: 'greeting-1' });
});

test('recording stops at 120 seconds', async () => {
  await recordSeconds(120.1);

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('0:00 / 2:00')).toBeOnTheScreen();
});

test('the audio mode is restored after recording', async () => {
  await recordSeconds(3);
  await pressButton('Stop recording');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.not.objectContaining({ allowsRecording: true }),
  );
});

test("a call that interrupts the recording keeps the ringtone's audio mode", async () => {
  await recordSeconds(3);
  await emitSocketEvent('leg.updated', buildLeg());
  await advancePolls();

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ playsInSilentMode: false });
});

test('recording is refused during a call', async () => {
  await openRecorder();
  await emitSocketEvent('leg.updated', buildLeg({ state: 'connecting', deviceId: 'device-1' }));
  await pressButton('Minimize');
  await pressButton('Start recording');

  expect(screen.getByText(/End any call and try again/)).toBeOnTheScreen();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('going to the background stops and keeps the recording', async () => {
  await recordSeconds(3);
  await setAppState('background');

  expect(screen.getByText('0:00 / 0:03')).toBeOnTheScreen();
});

test('a system interruption stops and keeps the recording', async () => {
  await recordSeconds(3);
  Object.assign(mockRecorder, { isRecording: false, durationMillis: 0 });
  await advancePolls();

  expect(screen.getByText('0:00 / 0:03')).toBeOnTheScreen();
});

test('losing focus stops the recording', async () => {
  await recordSeconds(3);
  act(() => router.push('/ring-groups'));
  await advancePolls();

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test('going back stops the recording and asks first', async () => {
  await recordSeconds(3);
  await pressButton('Back');

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a recording under a second is refused', async () => {
  await recordSeconds(0.4);
  await pressButton('Stop recording');

  expect(screen.getByText('That was too short. Try again.')).toBeOnTheScreen();
});

test('a failed upload keeps the recording', async () => {
  await recordSeconds(3);
  await pressButton('Stop recording');
  fakeServer.on('POST /greetings', buildNetworkFailure());
  await pressButton('Save greeting');

  expect(screen.getByText(/Your recording is still here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

test('an upload that completes during a call closes the recorder, not the call', async () => {
  let resolveResponse;
  await recordSeconds(3);
  await pressButton('Stop recording');
  fakeServer.on('POST /greetings', () => new Promise((resolve) => (resolveResponse = resolve)));
  await pressButton('Save greeting');
  await emitSocketEvent('leg.updated', buildLeg());

  resolveResponse(greeting);
  await flushUpdates();
  await pressButton('Minimize');

  expect(screen).toHavePathname('/menus/new');
});

test('discarding resets the recorder', async () => {
  await recordSeconds(3);
  await pressButton('Stop recording');
  await pressButton('Discard');

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

test('a microphone in use shows an error', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Session activation failed'));
  await openRecorder();
  await pressButton('Start recording');

  expect(screen.getByText(/The microphone isn’t available/)).toBeOnTheScreen();
});

test('a blocked microphone offers the system settings', async () => {
  const services = createFakeServices({ microphoneStatus: 'blocked' });
  await openRecorder(services);
  await pressButton('Start recording');
  await pressButton('Open settings');

  expect(services.microphonePermission.openSettings).toHaveBeenCalled();
  expect(mockRecorder.record).not.toHaveBeenCalled();
});
