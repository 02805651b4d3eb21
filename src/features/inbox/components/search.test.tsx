import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildConversation, buildNumber } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const SEARCH_ROUTE = 'GET /conversations/search';
const cafe = buildConversation({
  contact: { id: 'contact-1', name: 'Lakeside Café', company: '' },
});
const hit = {
  entryId: 'entry-7',
  occurredAt: '2026-03-03T17:00:00Z',
  actorId: null,
  body: 'The valve is leaking',
  conversation: cafe,
};

function renderInbox(page = {}) {
  return renderApp('/messages', {
    routes: { '(app)/conversations/[id]': () => null },
    responses: {
      'GET /numbers': [buildNumber()],
      [SEARCH_ROUTE]: { conversations: [], results: [], nextCursor: null, ...page },
    },
  });
}

async function typeSearch(...texts) {
  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Search names, numbers and texts'), text);
  }
  act(() => jest.advanceTimersByTime(500));
  await flushUpdates();
}

test('typing sends one request, for the trimmed text', async () => {
  await renderInbox();

  await typeSearch('v', 'va', ' valve ');

  expect(fakeServer.getRequests(SEARCH_ROUTE)).toMatchObject([{ query: { query: 'valve' } }]);
});

test.each([
  ['cafe', 'Café'],
  ['5550143', '555-0143'],
])('the query "%s" highlights "%s" in a conversation', async (query, expectedMatch) => {
  await renderInbox({ conversations: [cafe] });

  await typeSearch(query);

  expect(screen.getByTestId('search-match')).toHaveTextContent(expectedMatch);
});

test("the sender's name before a snippet is not highlighted", async () => {
  await renderInbox({ results: [{ ...hit, actorId: 'member-maya', body: 'Thank you' }] });

  await typeSearch('you');

  expect(screen.getByText('You: Thank you')).toBeOnTheScreen();
  expect(screen.getAllByTestId('search-match')).toHaveLength(1);
});

test('a hit opens its conversation at that text', async () => {
  await renderInbox({ results: [hit] });
  await typeSearch('valve');

  await pressButton(/The valve is leaking/);

  expect(screen).toHavePathnameWithParams(`/conversations/${cafe.id}?entryId=entry-7`);
});

test.each([
  ['boiler', 'No name, number or text matches “boiler”.'],
  ['bo', 'Type at least 3 characters to search inside texts.'],
])('no result for "%s" says "%s"', async (query, expectedMessage) => {
  await renderInbox();

  await typeSearch(query);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('offline, a new query does not show the previous results', async () => {
  await renderInbox({ results: [hit] });
  await typeSearch('valve');
  await setNetworkAvailable(false);

  await typeSearch('boiler');

  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
});

test('clearing the field returns to the inbox', async () => {
  await renderInbox({ results: [hit] });
  await typeSearch('valve');

  await pressButton('Clear search');

  expect(screen.getByText('No open conversations')).toBeOnTheScreen();
});
