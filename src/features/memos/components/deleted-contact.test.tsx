import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

import { listDraftIds, setDraft } from '../lib/draft-store';
import { getContactSubject } from '../lib/memo-subject';

const CONTACT = { id: 'contact-1', name: 'Dana Whitfield', company: '', phones: ['+12025550143'] };
const CONTACT_ROUTE = 'GET /contacts/contact-1';
const EMPTY_PAGE = { results: [], nextCursor: null };
const DRAFT = { text: 'Owes $120.', contactName: '', subject: getContactSubject(CONTACT) };

async function deleteContact() {
  fakeServer.on(CONTACT_ROUTE, buildErrorResponse(404, 'Not found.'));
  await emitSocketEvent('resource.changed', { resource: 'contacts' });
}

async function renderSettingsWithDraft() {
  await renderApp('/settings', { responses: { [CONTACT_ROUTE]: CONTACT } });
  act(() => setDraft(CONTACT.id, DRAFT));
  await flushUpdates();
}

test('a memo being typed stays readable when a teammate deletes its contact', async () => {
  await renderApp('/contacts/contact-1', {
    responses: {
      [CONTACT_ROUTE]: CONTACT,
      [`${CONTACT_ROUTE}/history`]: EMPTY_PAGE,
      [`${CONTACT_ROUTE}/memos`]: EMPTY_PAGE,
    },
  });
  await pressButton('Add memo');
  fireEvent.changeText(screen.getByPlaceholderText(/^What should the team know/), DRAFT.text);
  await flushUpdates();

  await deleteContact();
  await pressButton('Review');

  expect(screen.getByText('Not saved. This contact was deleted.')).toBeOnTheScreen();
  expect(screen.getByText(DRAFT.text)).toBeOnTheScreen();
});

test('a stored draft of a deleted contact is reported on any screen', async () => {
  await renderSettingsWithDraft();

  await deleteContact();

  expect(screen.getByText('A memo wasn’t saved.')).toBeOnTheScreen();
  expect(listDraftIds()).toEqual([]);
});

test('a draft survives a change to another contact', async () => {
  await renderSettingsWithDraft();

  await emitSocketEvent('resource.changed', { resource: 'contacts' });

  expect(listDraftIds()).toEqual([CONTACT.id]);
});
