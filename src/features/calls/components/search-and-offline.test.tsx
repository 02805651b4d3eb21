import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCall, buildNumber } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const dana = { id: 'contact-dana', name: 'Dana Whitfield', company: 'Lakeside Café' };
const newestCall = buildCall({ state: 'missed' });
const olderCall = buildCall({
  id: 'call-2',
  state: 'ended',
  remote: '+14155550118',
  contact: dana,
  recordingCount: 1,
  startedAt: '2026-01-10T09:00:00Z',
});
const buildPage = (results, nextCursor = null) => ({ results, nextCursor });

async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await flushUpdates();
}

async function renderWithSnapshots(path, nextCursor = null) {
  await renderApp(path, {
    responses: {
      'GET /numbers': [buildNumber()],
      'GET /calls': ({ query }) => buildPage(query.query ? [olderCall] : [newestCall]),
      'GET /calls/snapshot': buildPage([newestCall, olderCall], nextCursor),
      'GET /contacts/snapshot': buildPage([{ ...dana, phones: [olderCall.remote], section: 'D' }]),
    },
  });
  await emitSocketEvent('connect');
}

async function searchCalls(text) {
  await pressButton('Search calls');
  fireEvent.changeText(screen.getByPlaceholderText('Name or number'), text);
  await advanceTimers();
}

test('a search asks the server for all calls, whatever the selected filter', async () => {
  await renderWithSnapshots('/calls');
  await pressButton('Missed', 'radio');

  await searchCalls(' dana ');

  expect(fakeServer.getRequests('GET /calls').at(-1).query).toMatchObject({
    query: 'dana',
    filter: 'all',
  });
  expect(screen.getByText(dana.name)).toBeOnTheScreen();
});

test('a new call that does not match stays out of the search results', async () => {
  await renderWithSnapshots('/calls');
  await searchCalls('dana');

  await emitSocketEvent('call.updated', buildCall({ id: 'call-3', remote: '' }));

  expect(screen.queryByText('Private caller')).toBeNull();
});

test('offline, a search finds a call that only the snapshot holds', async () => {
  await renderWithSnapshots('/calls');
  await setNetworkAvailable(false);

  await searchCalls('cafe');

  expect(screen.getByText(dana.name)).toBeOnTheScreen();
  expect(screen.queryByText('(202) 555-0143')).toBeNull();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});

test('offline, a search of a partial snapshot says what it covers', async () => {
  await renderWithSnapshots('/calls', 'cursor');
  await setNetworkAvailable(false);

  await searchCalls('nobody');

  expect(screen.getByText(/Only the newest 2 calls/)).toBeOnTheScreen();
});

test('offline, a filter that was never opened lists its calls', async () => {
  await renderWithSnapshots('/calls');
  await setNetworkAvailable(false);

  await pressButton('Recorded', 'radio');

  expect(screen.getByText(dana.name)).toBeOnTheScreen();
  expect(screen.queryByText('(202) 555-0143')).toBeNull();
});

test('offline, the log has a call that arrived after the sync', async () => {
  await renderWithSnapshots('/calls');
  await emitSocketEvent('call.updated', buildCall({ id: 'call-3', remote: '' }));

  await setNetworkAvailable(false);

  expect(screen.getByText('Private caller')).toBeOnTheScreen();
});

test('offline, a call’s detail shows its saved row', async () => {
  await renderWithSnapshots('/calls');
  await setNetworkAvailable(false);

  await pressButton(/^Dana Whitfield/);

  expect(screen.getByText('(415) 555-0118')).toBeOnTheScreen();
  expect(screen.getByText(/^Connect to play/)).toBeOnTheScreen();
});

test('offline, a contact’s detail shows its saved row', async () => {
  await renderWithSnapshots('/contacts');
  await setNetworkAvailable(false);

  await pressButton(/Dana Whitfield/);

  expect(screen.getByRole('button', { name: 'Call (415) 555-0118' })).toBeOnTheScreen();
});

test('a burst of contact changes causes one more sync', async () => {
  await renderWithSnapshots('/calls');
  const initialCount = fakeServer.getRequests('GET /contacts/snapshot').length;

  await emitSocketEvent('resource.changed', { resource: 'contacts' });
  await emitSocketEvent('resource.changed', { resource: 'contacts' });
  await advanceTimers();

  expect(fakeServer.getRequests('GET /contacts/snapshot')).toHaveLength(initialCount + 1);
});
