import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildCall, buildLeg, buildNumber } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { flushUpdates, pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const outboundLeg = buildLeg({
  state: 'connecting',
  deviceId: 'device-1',
  call: buildCall({ direction: 'out' }),
});

async function renderDialpad(digits, { responses, services } = {}) {
  const result = await renderApp('/dialpad', {
    services,
    responses: { 'GET /numbers': [buildNumber()], 'POST /calls': outboundLeg, ...responses },
  });
  for (const digit of digits) fireEvent.press(screen.getByRole('button', { name: digit }));
  return result;
}

const getCallRequests = () => fakeServer.getRequests('POST /calls').map(({ body }) => body);
const getDialedNumber = () => screen.getByTestId('dialed-number');

test('formats the number as it is typed and deleted', async () => {
  await renderDialpad('202555014');

  await pressButton('Delete digit');

  expect(getDialedNumber()).toHaveTextContent('(202) 555-01');
});

test('a long press on delete clears the number', async () => {
  await renderDialpad('202');

  fireEvent(screen.getByRole('button', { name: 'Delete digit' }), 'longPress');

  expect(screen.getByText('Enter a number')).toBeOnTheScreen();
});

test('a long press on 0 types a plus', async () => {
  await renderDialpad('');

  fireEvent(screen.getByRole('button', { name: '0' }), 'longPress');

  expect(getDialedNumber()).toHaveTextContent('+');
});

test('places the call and connects its leg', async () => {
  const { services } = await renderDialpad('2025550143');

  await pressButton('Call');

  expect(getCallRequests()).toMatchObject([{ numberId: 'number-main', to: '+12025550143' }]);
  expect(services.voiceClient.connectLeg).toHaveBeenCalledWith('leg-1');
  expect(screen).toHavePathname('/live-call');
});

test('a double tap sends one call id', async () => {
  await renderDialpad('2025550143');
  const callButton = screen.getByRole('button', { name: 'Call' });

  fireEvent.press(callButton);
  fireEvent.press(callButton);
  await flushUpdates();

  expect(new Set(getCallRequests().map(({ id }) => id)).size).toBe(1);
});

test('a retry after a lost response reuses the call id', async () => {
  await renderDialpad('2025550143', { responses: { 'POST /calls': buildNetworkFailure() } });

  await pressButton('Call');
  await pressButton('Call');

  const [firstRequest, secondRequest] = getCallRequests();
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('accepts a pasted number with separators and invisible characters', async () => {
  getStringAsync.mockResolvedValue('\u202atel:(202) 555\u20110143\u202c');
  await renderDialpad('');

  await pressButton('Paste number');

  expect(getDialedNumber()).toHaveTextContent('(202) 555-0143');
});

test('rejects pasted letters and keeps the typed digits', async () => {
  getStringAsync.mockResolvedValue('1-800-PLUMBER');
  await renderDialpad('202');

  await pressButton('Paste number');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid phone number');
  expect(getDialedNumber()).toHaveTextContent('202');
});

test.each([
  ['Enter a valid phone number', '20255', {}],
  ['You need a business number to call from', '2025550143', { 'GET /numbers': [] }],
  [
    'You’re already on a call.',
    '2025550143',
    { 'POST /calls': buildErrorResponse(409, 'You’re already on a call.') },
  ],
])('a call that cannot start shows "%s"', async (expectedMessage, digits, responses) => {
  await renderDialpad(digits, { responses });

  await pressButton('Call');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen).toHavePathname('/dialpad');
});

test('calling offline shows "No connection"', async () => {
  await renderDialpad('2025550143');
  await setNetworkAvailable(false);

  await pressButton('Call');

  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
});

test('without microphone access no call is placed', async () => {
  const services = createFakeServices({ microphoneStatus: 'blocked' });
  await renderDialpad('2025550143', { services });

  await pressButton('Call');

  expect(screen.getByText('Allow microphone access')).toBeOnTheScreen();
  expect(getCallRequests()).toEqual([]);
});

test.each(['911', '933', '988'])(
  '%s opens the phone’s dialer, offline and without a business number',
  async (digits) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDialpad(digits, { responses: { 'GET /numbers': [] } });
    await setNetworkAvailable(false);

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${digits}`);
  },
);

test('calls from the chosen number', async () => {
  const repairsNumber = buildNumber({ id: 'number-repairs', label: 'Repairs line' });
  await renderDialpad('2025550143', {
    responses: { 'GET /numbers': [buildNumber(), repairsNumber] },
  });

  await pressButton(/Call from Main line/);
  await pressButton(/Repairs line/, 'radio');
  await pressButton('Call');

  expect(getCallRequests()).toMatchObject([{ numberId: 'number-repairs' }]);
});
