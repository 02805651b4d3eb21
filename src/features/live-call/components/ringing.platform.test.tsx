import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { useAudioSessionStore } from '@/src/shared/lib/audio-session';
import { setAppState } from '@/test/app-state';
import { buildLeg } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, renderApp } from '@/test/render-app';

async function renderRingingCall() {
  await renderApp('/dialpad', { responses: { 'GET /calls/live': [buildLeg()] } });
  return createAudioPlayer.mock.results[0].value;
}

test('the ringtone obeys the silent switch', async () => {
  await renderRingingCall();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ playsInSilentMode: false });
});

test('the ringtone leaves the audio session active for the call', async () => {
  await renderRingingCall();

  expect(createAudioPlayer.mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
});

test('a refused audio session does not crash the app', async () => {
  const player = await renderRingingCall();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  const [, handleStatusUpdate] = player.addListener.mock.lastCall;

  expect(() => handleStatusUpdate({ isLoaded: true })).not.toThrow();
});

test.each([
  ['inactive', 0],
  ['background', 1],
])('the app state %s stops the ringing %i times', async (appState, expectedCount) => {
  await renderRingingCall();

  await setAppState(appState);

  expect(Vibration.cancel).toHaveBeenCalledTimes(expectedCount);
});

test('a call holds the audio session until it ends', async () => {
  await renderRingingCall();
  expect(useAudioSessionStore.getState().isCallInProgress).toBe(true);

  await emitSocketEvent('leg.updated', buildLeg({ state: 'ended', endReason: 'call_ended' }));

  expect(useAudioSessionStore.getState().isCallInProgress).toBe(false);
});

test('a push in the foreground rings a call that the socket missed', async () => {
  const { services } = await renderApp('/dialpad');
  fakeServer.on('GET /calls/live', [buildLeg()]);

  act(() => services.notifications.addIncomingCallListener.mock.lastCall[0]());
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});
