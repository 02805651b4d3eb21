import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOffer } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const SEARCH_ROUTE = 'GET /numbers/available';
const availableNumber = {
  e164: '+14155550132',
  locality: 'San Francisco, CA',
  monthlyPrice: 499,
  currency: 'USD',
};

function renderSearch(result, offer = buildOffer()) {
  return renderApp('/numbers/search', {
    responses: { [SEARCH_ROUTE]: result, 'GET /billing/offer': offer },
  });
}

async function typeQueries(...texts) {
  texts.forEach((text) => fireEvent.changeText(screen.getByLabelText('Area code or city'), text));
  act(() => jest.advanceTimersByTime(300));
  await flushUpdates();
}

test('choosing a result opens its checkout', async () => {
  await renderSearch([availableNumber]);
  await typeQueries('415');

  await pressButton(/\(415\) 555-0132/);

  expect(screen).toHavePathname('/numbers/checkout');
  expect(screen).toHaveSearchParams({ e164: '+14155550132', locality: 'San Francisco, CA' });
});

test('searches once after typing pauses', async () => {
  await renderSearch([availableNumber]);

  await typeQueries('sa', 'san', 'san f');

  expect(fakeServer.getRequests(SEARCH_ROUTE).map(({ query }) => query)).toEqual([
    { query: 'san f' },
  ]);
});

test.each(['41', '+1 41', 's'])('does not search for the incomplete text %s', async (text) => {
  await renderSearch([]);

  await typeQueries(text);

  expect(fakeServer.getRequests(SEARCH_ROUTE)).toEqual([]);
});

test.each([
  [[], 'No numbers for “999”'],
  [buildErrorResponse(400, 'Enter an area code', { attr: 'query' }), 'Enter an area code'],
  [buildErrorResponse(504, 'The network is slow.'), 'The network is slow.'],
])('explains a search without results (%#)', async (result, expected) => {
  await renderSearch(result);

  await typeQueries('999');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('states the slot limit in place of the search', async () => {
  await renderSearch([], buildErrorResponse(409, 'The limit is 100.', { code: 'slot_limit' }));

  expect(screen.getByText('The limit is 100.')).toBeOnTheScreen();
});
