import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildCall, buildLeg, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function buildCallDetail(overrides = {}) {
  return buildCall({
    state: 'missed',
    startedAt: '2027-01-10T09:00:00Z',
    steps: [],
    recordings: [],
    ...overrides,
  });
}

function renderCallDetail(overrides, responses = {}) {
  return renderApp('/calls/call-1', {
    responses: {
      'GET /numbers': [buildNumber({ id: 'number-other' }), buildNumber()],
      'GET /calls/call-1': buildCallDetail(overrides),
      ...responses,
    },
  });
}

test('a call that is a 404 says why it cannot be opened', async () => {
  await renderCallDetail({}, { 'GET /calls/call-1': buildErrorResponse(404, 'Not found.') });

  expect(screen.getByText('You can’t open this call')).toBeOnTheScreen();
});

test.each([
  ['Pressed 1 for Bookings', { kind: 'pressed_key', digits: '1', names: ['Bookings'] }],
  ['Dialed extension 201 for Theo', { kind: 'dialed_extension', digits: '201', names: ['Theo'] }],
  ['Rang Maya, June and Theo', { kind: 'rang', names: ['Maya', 'June', 'Theo'] }],
  ['Maya started a transfer to Theo', { kind: 'started_transfer', names: ['Maya', 'Theo'] }],
  ['Transferred to Theo', { kind: 'transferred', names: ['Theo'] }],
  ['Returned to Maya', { kind: 'returned', names: ['Maya'] }],
  ['Pressed 3 and was sent a text', { kind: 'sent_text', digits: '3', names: [] }],
  ['The caller hung up', { kind: 'hung_up', names: [] }],
])('shows the step "%s" with its offset', async (expectedText, step) => {
  await renderCallDetail({ steps: [{ digits: '', occurredAt: '2027-01-10T09:01:06Z', ...step }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('1:06')).toBeOnTheScreen();
});

test('calls back from the number that was called', async () => {
  await renderCallDetail(
    {},
    { 'POST /calls': buildLeg({ state: 'connecting', deviceId: 'device-1' }) },
  );

  await pressButton('Call back');

  expect(fakeServer.getRequests('POST /calls')[0].body).toMatchObject({
    numberId: 'number-main',
    to: '+12025550143',
  });
});

test('call back opens the dialpad when the member cannot use that number', async () => {
  await renderCallDetail({ numberId: 'number-released' });

  await pressButton('Call back');

  expect(screen.getByTestId('dialed-number')).toHaveTextContent(/202.*555.0143/);
});

test('copies the number', async () => {
  await renderCallDetail();

  await pressButton('Copy number');

  expect(setStringAsync).toHaveBeenCalledWith('(202) 555-0143');
});

test.each([
  ['', 'Private caller'],
  ['55501', '55501'],
])('caller ID "%s" is shown as "%s", with no call back', async (remote, expectedName) => {
  await renderCallDetail({ remote });

  expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
});

test('playing a voicemail marks it heard', async () => {
  const voicemail = { durationSec: 38, isHeard: false, audioUrl: 'https://api.example/audio' };
  await renderCallDetail({ state: 'voicemail', voicemail });

  await pressButton('Play voicemail');

  expect(fakeServer.getRequests('POST /calls/call-1/voicemail/heard')).toHaveLength(1);
});

test('follows a call that is still going on', async () => {
  await renderCallDetail({ state: 'ringing' });
  const answeredCall = buildCallDetail({ version: 2, state: 'active', memberName: 'Theo Brooks' });
  fakeServer.on('GET /calls/call-1', answeredCall);

  await emitSocketEvent('call.updated', answeredCall);

  expect(screen.getByText('Theo Brooks')).toBeOnTheScreen();
});

test('the More menu marks the caller as spam', async () => {
  await renderCallDetail({}, { 'POST /blocked-numbers': undefined });

  await pressButton('More');
  await pressButton('Mark spam');
  await screen.findByRole('button', { name: 'Yes, mark spam' });
  await pressButton('Yes, mark spam');

  expect(fakeServer.getRequests('POST /blocked-numbers')[0].body).toEqual({
    remotes: ['+12025550143'],
  });
});
