import { screen } from '@testing-library/react-native';
import { endOfDay, startOfToday, startOfYesterday } from 'date-fns';

import { FloatingButton } from '@/src/shared/ui/FloatingButton';
import { buildCall, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const missedCall = buildCall({ state: 'missed', routeName: 'Bookings' });
const buildPage = (results, nextCursor = null) => ({ results, nextCursor });

function renderCalls(callsResponse, responses = {}) {
  return renderApp('/calls', {
    responses: { 'GET /numbers': [buildNumber()], 'GET /calls': callsResponse, ...responses },
  });
}

test.each([
  [{ state: 'missed', routeName: 'Bookings' }, 'Incoming, Missed, Main line · Bookings'],
  [
    { state: 'voicemail', voicemail: { durationSec: 38, isHeard: false } },
    'Incoming, New voicemail, Main line · 0:38',
  ],
  [{ state: 'active', memberName: 'Theo Brooks' }, 'Incoming, In progress, Main line · Theo'],
  [{ state: 'ended', recordingCount: 1 }, 'Incoming, Recorded, Main line'],
  [
    { state: 'active', memberName: 'Theo Brooks', transferredFromName: 'Maya Chen' },
    'Main line · Maya to Theo',
  ],
  [{ state: 'blocked', blockReason: 'reported' }, 'Blocked, Main line · Reported as spam'],
  [{ state: 'ended', direction: 'out' }, 'Outgoing, No answer, Main line'],
])('a call with %j is listed as "%s"', async (overrides, expectedLabel) => {
  await renderCalls(buildPage([buildCall(overrides)]));

  expect(screen.getByRole('button', { name: new RegExp(expectedLabel) })).toBeOnTheScreen();
});

test('rows are grouped under one heading per local day', async () => {
  await renderCalls(buildPage([]));
  const yesterday = startOfYesterday();
  const startTimes = [startOfToday(), endOfDay(yesterday), yesterday];

  for (const [index, startedAt] of startTimes.entries()) {
    const call = { ...missedCall, id: `call-${index}`, startedAt: startedAt.toISOString() };
    await emitSocketEvent('call.updated', call);
  }

  const headings = screen.getAllByText(/^(Today|Yesterday)$/);
  expect(headings.map(({ props }) => props.children).sort()).toEqual(['Today', 'Yesterday']);
});

test('a socket update adds a row without refetching the log', async () => {
  await renderCalls(buildPage([missedCall]));

  await emitSocketEvent('call.updated', buildCall({ id: 'call-2', remote: '' }));

  expect(screen.getByText('Private caller')).toBeOnTheScreen();
  expect(fakeServer.getRequests('GET /calls')).toHaveLength(1);
});

test('a socket update survives an older response that was in flight', async () => {
  let resolveResponse;
  await renderCalls(() => new Promise((resolve) => (resolveResponse = resolve)));

  await emitSocketEvent('call.updated', { ...missedCall, version: 2 });
  resolveResponse(buildPage([buildCall()]));
  await flushUpdates();

  expect(screen.getByRole('button', { name: /Incoming, Missed/ })).toBeOnTheScreen();
});

test('the end of the list loads the next page by cursor', async () => {
  const olderCall = { ...missedCall, id: 'call-0', remote: '55501' };
  await renderCalls(({ query }) =>
    query.cursor === 'page-2' ? buildPage([olderCall]) : buildPage([missedCall], 'page-2'),
  );
  await flushUpdates();

  expect(screen.getByText('55501')).toBeOnTheScreen();
});

test.each([
  ['All', 'all', 'No calls yet'],
  ['Missed', 'missed', 'No missed calls'],
  ['Voicemail', 'voicemail', 'No voicemail'],
])('the %s filter has its own request and empty state', async (label, filter, expectedTitle) => {
  await renderCalls(buildPage([]));

  await pressButton(label, 'radio');

  expect(fakeServer.getRequests('GET /calls').at(-1).query.filter).toBe(filter);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the header narrows the log to one number', async () => {
  const repairsNumber = buildNumber({ id: 'number-repairs', label: 'Repairs line' });
  await renderCalls(buildPage([]), { 'GET /numbers': [buildNumber(), repairsNumber] });

  await pressButton('All numbers');
  await pressButton(/Repairs line/, 'radio');

  expect(fakeServer.getRequests('GET /calls').at(-1).query.numberId).toBe('number-repairs');
});

test.each([
  ['Port my number', []],
  ['View numbers', [buildNumber({ state: 'porting' })]],
])('no floating button covers the empty state’s action "%s"', async (name, numbers) => {
  await renderCalls(buildPage([]), { 'GET /numbers': numbers });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FloatingButton)).toBeNull();
});

test('without a number the dialpad stays reachable', async () => {
  await renderCalls(buildPage([]), { 'GET /numbers': [] });

  await pressButton('Dialpad');

  expect(screen).toHavePathname('/dialpad');
});

test('a failed load can be retried', async () => {
  await renderCalls(buildErrorResponse(500, 'Something went wrong.'));
  fakeServer.on('GET /calls', buildPage([missedCall]));

  await pressButton('Retry');

  expect(screen.getByText('(202) 555-0143')).toBeOnTheScreen();
});

test('the log stays readable offline', async () => {
  await renderCalls(buildPage([missedCall]));

  await setNetworkAvailable(false);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('(202) 555-0143')).toBeOnTheScreen();
});

test('the tab badge counts unseen calls until the tab is opened', async () => {
  await renderApp('/messages', {
    responses: { 'GET /calls/summary': { unseenCount: 2 }, 'POST /calls/seen': undefined },
  });
  expect(fakeServer.getRequests('POST /calls/seen')).toHaveLength(0);

  await pressButton('Calls, 2 new', 'tab');

  expect(fakeServer.getRequests('POST /calls/seen')).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Calls' })).toHaveAccessibleName('Calls');
});
