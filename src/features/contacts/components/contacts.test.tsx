import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLeg, buildNumber } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

const dana = {
  id: 'dana',
  name: 'Dana Whitfield',
  company: '',
  phones: ['+14155550118'],
  section: 'D',
};
const responses = {
  'GET /contacts/dana': dana,
  'GET /contacts/dana/history': { results: [], nextCursor: null },
};

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('an empty form shows an error beside each required field', async () => {
  await renderApp('/contacts/new');

  await pressButton('Save contact');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
});

test('a blank number row is left out of the request', async () => {
  await renderApp('/contacts/new', { responses: { ...responses, 'POST /contacts': dana } });
  typeText('Name', 'Dana Whitfield');
  await pressButton('Add another number');
  typeText('Phone number 2', '415.555.0118');

  await pressButton('Save contact');

  expect(fakeServer.getRequests('POST /contacts')[0].body.phones).toEqual(dana.phones);
});

test('leaving an edited contact asks for confirmation', async () => {
  await renderApp('/contacts/dana', { responses });
  await pressButton('Edit contact');
  typeText('Name', 'Dana W');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['the user has left the form', () => pressButton('Back'), '/contacts/dana'],
  ['a call has arrived', () => emitSocketEvent('leg.updated', buildLeg()), '/live-call'],
])('a save that completes after %s does not navigate', async (_, interruptSave, expectedPath) => {
  let resolveResponse;
  const getPendingResponse = () => new Promise((resolve) => (resolveResponse = resolve));
  await renderApp('/contacts/dana', {
    responses: { ...responses, 'PUT /contacts/dana': getPendingResponse },
  });
  await pressButton('Edit contact');
  await pressButton('Save contact');
  await interruptSave();

  resolveResponse(dana);
  await flushUpdates();

  expect(screen).toHavePathname(expectedPath);
});

test('a contact that a teammate deletes says so', async () => {
  await renderApp('/contacts/dana', { responses });
  fakeServer.on('GET /contacts/dana', buildErrorResponse(404, 'Not found.'));

  await emitSocketEvent('resource.changed', { resource: 'contacts' });

  expect(screen.getByText('This contact was deleted')).toBeOnTheScreen();
});

test('a call uses the business number that the member chooses', async () => {
  const numbers = [buildNumber(), buildNumber({ id: 'number-repairs', label: 'Repairs line' })];
  await renderApp('/contacts/dana', { responses: { ...responses, 'GET /numbers': numbers } });

  await pressButton('Call (415) 555-0118');
  await pressButton(/Repairs line/, 'radio');

  expect(fakeServer.getRequests('POST /calls')[0].body).toMatchObject({
    numberId: 'number-repairs',
    to: '+14155550118',
  });
});

test('an interrupted import resends only the remaining entries', async () => {
  const services = createFakeServices();
  const entries = Array.from({ length: 201 }, (_, index) => ({ ...dana, id: `${index}` }));
  services.addressBook.readAddressBook.mockResolvedValue({ entries, isLimited: false });
  const acceptEntries = ({ body }) =>
    body.entries.map(({ name }) => ({ name, status: 'imported', skippedPhones: [] }));
  const importEntries = jest
    .fn(acceptEntries)
    .mockImplementationOnce(acceptEntries)
    .mockImplementationOnce(buildNetworkFailure);
  await renderApp('/contacts/import', {
    services,
    responses: { 'POST /contacts/import': importEntries },
  });
  await pressButton('Select all');
  await pressButton('Import 201 contacts');

  await pressButton('Import 201 contacts');

  expect(importEntries.mock.calls.map(([{ body }]) => body.entries.length)).toEqual([200, 1, 1]);
  expect(screen.getByText('201 contacts imported')).toBeOnTheScreen();
});

test('an offline search shows no earlier result', async () => {
  const page = { results: [dana], nextCursor: null };
  await renderApp('/contacts', { responses: { 'GET /contacts': page } });
  await setNetworkAvailable(false);

  typeText('Search contacts', 'omar');
  await act(() => jest.advanceTimersByTimeAsync(200));
  await flushUpdates();

  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
});
