import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import { buildCall, buildLeg } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const claimedLeg = buildLeg({ state: 'connecting', deviceId: 'device-1' });

async function renderRingingCall({ leg = buildLeg(), ...options } = {}) {
  const result = await renderApp('/dialpad', options);
  await emitSocketEvent('leg.updated', leg);
  return result;
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function expectRingingStopped() {
  expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
}

test('shows the business line, the caller, the number dialed and the key pressed', async () => {
  const call = buildCall({ pressedDigits: '1', routeName: 'Bookings' });
  await renderRingingCall({ leg: buildLeg({ call }) });

  expect(screen.getByText('Business call · Main line')).toBeOnTheScreen();
  expect(screen.getByText('(202) 555-0143')).toBeOnTheScreen();
  expect(screen.getByText('Called (415) 555-0132')).toBeOnTheScreen();
  expect(screen.getByText('Pressed 1 for Bookings')).toBeOnTheScreen();
});

test('loops the ringtone and the vibration', async () => {
  await renderRingingCall();
  const player = createAudioPlayer.mock.results[0].value;
  const [, handleStatusUpdate] = player.addListener.mock.lastCall;

  handleStatusUpdate({ isLoaded: true });

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('answering stops the ringing and connects the leg once', async () => {
  const { services } = await renderRingingCall({
    responses: { 'POST /calls/call-1/answer': claimedLeg },
  });

  await pressButton('Answer');
  await emitSocketEvent('leg.updated', claimedLeg);

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  expect(services.voiceClient.connectLeg.mock.calls).toEqual([['leg-1']]);
  expectRingingStopped();
});

test.each([
  [
    'Theo Brooks answered',
    buildLeg({
      state: 'ended',
      endReason: 'answered_elsewhere',
      call: buildCall({ version: 2, memberName: 'Theo Brooks' }),
    }),
  ],
  ['Answered on your other phone', buildLeg({ state: 'connecting', deviceId: 'device-2' })],
])('losing the race shows "%s" and connects no media', async (outcome, leg) => {
  const { services } = await renderRingingCall({ responses: { 'POST /calls/call-1/answer': leg } });

  await pressButton('Answer');

  expect(screen.getByText(outcome)).toBeOnTheScreen();
  expect(services.voiceClient.connectLeg).not.toHaveBeenCalled();
  expectRingingStopped();
});

test('declining returns to the previous screen with its input intact', async () => {
  await renderApp('/dialpad');
  await pressButton('7');
  await emitSocketEvent('leg.updated', buildLeg());

  await pressButton('Decline');
  await advanceTime(1000);

  expect(fakeServer.getRequests('POST /calls/call-1/decline')).toHaveLength(1);
  expect(screen).toHavePathname('/dialpad');
  expect(screen.getByTestId('dialed-number')).toHaveTextContent('7');
});

test('a failed answer request shows the reason and keeps the call ringing', async () => {
  await renderRingingCall({ responses: { 'POST /calls/call-1/answer': buildNetworkFailure() } });

  await pressButton('Answer');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Answer' })).toBeEnabled();
});

test('without microphone access the call is not claimed', async () => {
  await renderRingingCall({ services: createFakeServices({ microphoneStatus: 'blocked' }) });

  await pressButton('Answer');

  expect(screen.getByText('Allow microphone access')).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /calls/call-1/answer')).toHaveLength(0);
});

test('a new call closes an open dialog', async () => {
  await renderRingingCall({ services: createFakeServices({ microphoneStatus: 'blocked' }) });
  await pressButton('Answer');

  await emitSocketEvent('leg.updated', buildLeg({ state: 'ended', endReason: 'call_ended' }));
  await emitSocketEvent(
    'leg.updated',
    buildLeg({ id: 'leg-2', call: buildCall({ id: 'call-2' }) }),
  );

  expect(screen.queryByText('Allow microphone access')).toBeNull();
});

test('ringing stops when a reconnect shows that the call is over', async () => {
  await renderRingingCall();

  await emitSocketEvent('connect');

  expectRingingStopped();
});

test('ringing stops after the longest ring time when no update arrives', async () => {
  await renderRingingCall();

  await advanceTime(66_000);

  expectRingingStopped();
});

test('a ringing call is restored at start', async () => {
  await renderApp('/dialpad', { responses: { 'GET /calls/live': [buildLeg()] } });

  expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});

test.each([
  ['call.incoming', '/live-call', [buildLeg()]],
  ['call.incoming', '/calls/call-1', []],
  ['call.missed', '/calls/call-1', []],
  ['call.voicemail', '/calls/call-1', []],
])('launching from a %s push opens %s', async (type, expectedPath, liveLegs) => {
  const services = createFakeServices();
  services.notifications.addTapListener.mockImplementationOnce((listener) => {
    listener({ type, callId: 'call-1' });
    return () => {};
  });

  await renderApp('/', { services, responses: { 'GET /calls/live': liveLegs } });
  await flushUpdates();

  expect(screen).toHavePathname(expectedPath);
});
