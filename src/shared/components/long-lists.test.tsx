import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCall, buildConversation, buildNumber } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, renderApp } from '@/test/render-app';

import { PAGE_DROP_DELAY_MS } from './InfiniteList';

// Without layout, the real list is always at its end, and would load pages forever.
jest.mock('@shopify/flash-list', () => ({ FlashList: () => null }));

const PAGE_SIZE = 20;
const LOADED_PAGE_COUNT = 27;
const CONTACT = { id: 'dana', name: 'Dana', company: '', phones: ['+14155550118'], section: 'D' };

const CALL_LOG = { path: '/calls', route: 'GET /calls', buildRow: (id) => buildCall({ id }) };
const INBOX = {
  path: '/messages',
  route: 'GET /conversations',
  buildRow: (id) => buildConversation({ id }),
};
const CONTACTS = {
  path: '/contacts',
  route: 'GET /contacts',
  buildRow: (id) => ({ ...CONTACT, id }),
};
const HISTORY = {
  path: '/contacts/dana',
  route: 'GET /contacts/dana/history',
  buildRow: (id) => ({ id, occurredAt: '2027-01-04T17:00:00Z', call: buildCall({ id }) }),
};

/** A stack screen comes after the tab that it covers. */
const getListProps = () => screen.UNSAFE_getAllByType(FlashList).at(-1).props;

async function reachListEdge(handlerName) {
  act(() => getListProps()[handlerName]());
  await flushUpdates();
}

async function restAtListStart() {
  await reachListEdge('onStartReached');
  act(() => jest.advanceTimersByTime(PAGE_DROP_DELAY_MS));
  await flushUpdates();
}

async function renderScrolledList({ path, route, buildRow }) {
  await renderApp(path, {
    responses: {
      'GET /numbers': [buildNumber()],
      'GET /contacts/dana': CONTACT,
      [route]: ({ query: { cursor = 0 } }) => ({
        results: Array.from({ length: PAGE_SIZE }, (_, index) => buildRow(`${cursor}-${index}`)),
        nextCursor: cursor + 1,
      }),
    },
  });
  for (let pageCount = 1; pageCount < LOADED_PAGE_COUNT; pageCount += 1) {
    await reachListEdge('onEndReached');
  }
  expect(getListProps().data).toHaveLength(LOADED_PAGE_COUNT * PAGE_SIZE);
  fakeServer.requests = [];
}

function countRequestedPages({ route }) {
  return fakeServer.getRequests(route).length;
}

test.each([
  ['connect', undefined],
  ['resync', undefined],
  ['resource.changed', { resource: 'contacts' }],
])('%s refetches at most 25 pages of a call log that is scrolled down', async (name, payload) => {
  await renderScrolledList(CALL_LOG);

  await emitSocketEvent(name, payload);

  expect(countRequestedPages(CALL_LOG)).toBe(25);
});

test.each([CALL_LOG, INBOX, CONTACTS])('a pull refetches 3 pages of $path', async (list) => {
  await renderScrolledList(list);
  await restAtListStart();

  act(() => getListProps().refreshControl.props.onRefresh());
  await flushUpdates();

  expect(countRequestedPages(list)).toBe(3);
});

test.each([
  { ...CALL_LOG, eventName: 'call.updated' },
  { ...INBOX, eventName: 'conversation.updated' },
])('$eventName requests no page of $path', async (list) => {
  await renderScrolledList(list);

  await emitSocketEvent(list.eventName, list.buildRow('new'));

  expect(getListProps().data).toContainEqual(expect.objectContaining({ id: 'new' }));
  expect(countRequestedPages(list)).toBe(0);
});

test('a contact’s history defers the refetch for a new call until it is back at its start', async () => {
  await renderScrolledList(HISTORY);

  await emitSocketEvent('call.updated', buildCall({ contact: CONTACT }));
  expect(countRequestedPages(HISTORY)).toBe(0);

  await restAtListStart();
  expect(countRequestedPages(HISTORY)).toBe(3);
});

test('a covered list neither loads nor drops pages', async () => {
  await renderScrolledList(CALL_LOG);

  act(() => router.push('/profile'));
  await flushUpdates();

  expect(getListProps()).toMatchObject({ onStartReached: undefined, onEndReached: undefined });
});

test('a list that is covered just after reaching its start keeps its rows', async () => {
  await renderScrolledList(CALL_LOG);
  await reachListEdge('onStartReached');

  act(() => router.push('/profile'));
  act(() => jest.advanceTimersByTime(PAGE_DROP_DELAY_MS));
  await flushUpdates();

  expect(getListProps().data).toHaveLength(LOADED_PAGE_COUNT * PAGE_SIZE);
});
