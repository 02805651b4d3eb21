import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { buildConversation, buildNumber } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const OPEN_ROUTE = 'POST /conversations';
const conversation = buildConversation();
const repairsLine = buildNumber({ id: 'number-repairs', label: 'Repairs line' });
const dana = {
  id: 'contact-1',
  name: 'Dana',
  company: '',
  phones: ['+12025550143', '+12025550177'],
};

function renderScreen(path = '/conversations/new', responses = {}) {
  return renderApp(path, {
    routes: { '(app)/conversations/[id]': () => null },
    responses: {
      'GET /numbers': [buildNumber()],
      'GET /contacts': { results: [dana], nextCursor: null },
      [OPEN_ROUTE]: conversation,
      ...responses,
    },
  });
}

async function submitRecipient(text, buttonName = 'Write message') {
  fireEvent.changeText(screen.getByLabelText('To'), text);
  await pressButton(buttonName);
}

test('a pasted number is sent in E.164', async () => {
  await renderScreen();

  await submitRecipient('\u202a+1 (202) 555‑0143\u202c ');

  expect(fakeServer.getRequests(OPEN_ROUTE)[0].body).toEqual({
    numberId: 'number-main',
    to: '+12025550143',
  });
});

test('Back from the conversation returns to the inbox', async () => {
  await renderScreen('/messages');
  await pressButton('New message');
  await submitRecipient('2025550143');
  expect(screen).toHavePathname(`/conversations/${conversation.id}`);

  act(() => router.back());

  expect(screen).toHavePathname('/messages');
});

test("a contact's second number can be chosen", async () => {
  await renderScreen();

  await pressButton('Dana, (202) 555-0177');

  expect(fakeServer.getRequests(OPEN_ROUTE)[0].body.to).toBe('+12025550177');
});

test('a linked recipient is texted from the chosen number', async () => {
  await renderScreen('/conversations/new?to=%2B12025550143', {
    'GET /numbers': [buildNumber(), repairsLine],
  });
  await pressButton(/^From/);
  await pressButton(/Repairs line/, 'radio');

  await pressButton('Write message');

  expect(fakeServer.getRequests(OPEN_ROUTE)[0].body).toEqual({
    numberId: repairsLine.id,
    to: '+12025550143',
  });
});

test('an incomplete number is refused without a request', async () => {
  await renderScreen();

  await submitRecipient('555 01');

  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  expect(fakeServer.getRequests(OPEN_ROUTE)).toEqual([]);
});

test.each([
  [/can’t text/, buildErrorResponse(400, 'Deskbell can’t text this region.', { attr: 'to' })],
  [/No connection/, buildNetworkFailure()],
])('the error %s is shown, and the number is kept', async (expectedMessage, response) => {
  await renderScreen(undefined, { [OPEN_ROUTE]: response });

  await submitRecipient('2025550143');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('To')).toHaveDisplayValue('2025550143');
});

test.each(['911', '933', '988'])("%s opens the phone's own messaging app", async (digits) => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen();

  await submitRecipient(digits, 'Open messaging app');

  expect(Linking.openURL).toHaveBeenCalledWith(`sms:${digits}`);
  expect(fakeServer.getRequests(OPEN_ROUTE)).toEqual([]);
});
