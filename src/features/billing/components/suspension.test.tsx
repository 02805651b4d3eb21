import { screen } from '@testing-library/react-native';

import { buildSubscription } from '@/test/billing-factories';
import { buildEmployee, buildNumber, buildSession } from '@/test/factories';
import { fakeServer } from '@/test/fake-server';
import { renderApp } from '@/test/render-app';
import { renderConversation } from '@/test/render-conversation';

const SUSPENDED = { 'GET /numbers': [buildNumber({ state: 'suspended' })] };

test('the owner sees the earliest deadline of the failed renewals', async () => {
  const subscriptions = ['2027-01-20T17:00:00Z', '2027-01-18T17:00:00Z'].map((graceEndsAt) =>
    buildSubscription({ state: 'past_due', graceEndsAt }),
  );

  await renderApp('/calls', { responses: { 'GET /billing/subscriptions': subscriptions } });

  expect(screen.getByText(/A renewal failed. Pay by Jan 18/)).toBeOnTheScreen();
});

test('an employee is told to ask the owner, without any billing request', async () => {
  const session = buildSession({ member: buildEmployee() });

  await renderApp('/calls', { session, responses: SUSPENDED });

  expect(screen.getByText(/Main line is suspended. Ask the owner/)).toBeOnTheScreen();
  expect(fakeServer.requests.filter(({ route }) => route.includes('/billing'))).toEqual([]);
});

test.each([
  ['/dialpad', 'Calling is paused'],
  ['/conversations/new', 'Texting is paused'],
])('%s explains the suspension', async (path, expectedText) => {
  await renderApp(path, { responses: SUSPENDED });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the composer is replaced by an explanation', async () => {
  await renderConversation({ responses: SUSPENDED });

  expect(screen.getByText('This number is suspended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text message')).toBeNull();
});
