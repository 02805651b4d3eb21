import { act, screen } from '@testing-library/react-native';

import { unavailableVoiceClient } from '@/src/services/device/unavailable';
import { buildConnectedLeg } from '@/test/factories';
import { buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const HANG_UP_ROUTE = 'POST /calls/call-1/hang-up';

function renderActiveCall({ call, responses, services } = {}) {
  return renderApp('/dialpad', {
    services,
    responses: { 'GET /calls/live': () => [buildConnectedLeg(call)], ...responses },
  });
}

async function emitMediaStates({ voiceClient }, ...mediaStates) {
  const [listener] = voiceClient.addMediaStateListener.mock.lastCall;
  act(() => mediaStates.forEach((mediaState) => listener('leg-1', mediaState)));
  await flushUpdates();
}

test('a restored call reconnects its media and counts from when it was answered', async () => {
  const { services } = await renderActiveCall();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(services.voiceClient.connectLeg).toHaveBeenCalledWith('leg-1');
  expect(screen.getByText('4:15')).toBeOnTheScreen();
});

test('an outbound call shows "Calling…" until the customer answers', async () => {
  await renderActiveCall({ call: { direction: 'out', state: 'ringing', answeredAt: null } });
  expect(screen.getByText('Calling…')).toBeOnTheScreen();

  await emitSocketEvent('call.updated', buildConnectedLeg({ direction: 'out', version: 2 }).call);

  expect(screen.getByText('4:12')).toBeOnTheScreen();
});

test.each([
  ['Mute', 'setMuted', true],
  ['Speaker', 'setAudioRoute', 'speaker'],
])('the %s switch calls %s(%p)', async (name, methodName, expectedArgument) => {
  const { services } = await renderActiveCall();

  await pressButton(name, 'switch');

  expect(services.voiceClient[methodName]).toHaveBeenCalledWith(expectedArgument);
  expect(screen.getByRole('switch', { name })).toBeChecked();
});

test('the keypad sends digits in order and shows them', async () => {
  await renderActiveCall({ responses: { 'POST /calls/call-1/dtmf': undefined } });

  for (const name of ['Keypad', '4', '2', 'Pound']) await pressButton(name);

  const requests = fakeServer.getRequests('POST /calls/call-1/dtmf');
  expect(requests.map(({ body }) => body.digit)).toEqual(['4', '2', '#']);
  expect(screen.getByText('42#')).toBeOnTheScreen();
});

test('a minimized call keeps its media, and the bar returns to it', async () => {
  const { services } = await renderActiveCall();

  await pressButton('Minimize');
  expect(screen).toHavePathname('/dialpad');
  await pressButton(/Return to call/);

  expect(screen).toHavePathname('/live-call');
  expect(services.voiceClient.disconnectLeg).not.toHaveBeenCalled();
});

test('hanging up drops the media without waiting for the server', async () => {
  const { services } = await renderActiveCall({
    responses: { [HANG_UP_ROUTE]: () => new Promise(() => {}) },
  });

  await pressButton('Hang up');

  expect(services.voiceClient.disconnectLeg).toHaveBeenCalledWith('leg-1');
  expect(screen.getByText('Call ended')).toBeOnTheScreen();
});

test('a failed hang-up is repeated on reconnect, and the call does not come back', async () => {
  const { services } = await renderActiveCall({
    responses: { [HANG_UP_ROUTE]: buildNetworkFailure() },
  });
  await pressButton('Hang up');

  await emitSocketEvent('connect');

  expect(fakeServer.getRequests(HANG_UP_ROUTE)).toHaveLength(2);
  expect(services.voiceClient.connectLeg).toHaveBeenCalledTimes(1);
});

test('unavailable media hangs up and says so', async () => {
  await renderActiveCall({
    services: { ...createFakeServices(), voiceClient: unavailableVoiceClient },
  });

  expect(screen.getByText(/Call audio is unavailable/)).toBeOnTheScreen();
  expect(fakeServer.getRequests(HANG_UP_ROUTE)).toHaveLength(1);
});

test('interrupted media shows "Reconnecting…"', async () => {
  const { services } = await renderActiveCall();

  await emitMediaStates(services, 'connected', 'connecting');

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('lost media ends the call', async () => {
  const { services } = await renderActiveCall();

  await emitMediaStates(services, 'connected', 'disconnected');

  expect(screen.getByText('Call ended')).toBeOnTheScreen();
  expect(fakeServer.getRequests(HANG_UP_ROUTE)).toHaveLength(1);
});
