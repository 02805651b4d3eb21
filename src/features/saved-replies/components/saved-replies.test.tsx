import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';
import { renderConversation, typeText } from '@/test/render-conversation';

const HOURS = { id: 'reply-1', title: 'Hours', body: 'We open at 8. Thanks, {first name}!' };
const THANKS = { id: 'reply-2', title: 'Thanks', body: 'Hi {first name}, it’s {my name}.' };
const LIST_RESPONSE = { 'GET /saved-replies': [HOURS, THANKS] };
const CONTACT = { id: 'contact-1', name: 'Dr. Ana Kowalski', company: '' };

const getBodyField = () => screen.getByLabelText('Message');

async function renderEditor(responses = {}) {
  await renderApp('/saved-replies', { responses: { ...LIST_RESPONSE, ...responses } });
  await pressButton(/^Hours/);
}

describe('in Settings', () => {
  test('the row shows the reply count', async () => {
    await renderApp('/settings', { responses: LIST_RESPONSE });

    expect(screen.getByRole('button', { name: /Saved replies/ })).toHaveTextContent(/2/);
  });

  test('a starter reply fills in the editor', async () => {
    await renderApp('/saved-replies');

    await pressButton(/Call you back/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call you back');
  });

  test('a chip inserts its placeholder at the cursor', async () => {
    await renderEditor();
    fireEvent.changeText(getBodyField(), 'Hi , thanks');
    const selection = { start: 3, end: 3 };
    fireEvent(getBodyField(), 'selectionChange', { nativeEvent: { selection } });

    await pressButton('First name');

    expect(getBodyField()).toHaveDisplayValue('Hi {first name}, thanks');
  });

  test('the preview shows the text with and without a name', async () => {
    await renderEditor();

    expect(screen.getByText('We open at 8. Thanks, Dana!')).toBeOnTheScreen();
    expect(screen.getByText('We open at 8. Thanks!')).toBeOnTheScreen();
  });

  test('a mistyped placeholder blocks saving', async () => {
    await renderEditor();
    fireEvent.changeText(getBodyField(), 'Hi {frist name}');

    await pressButton('Save reply');

    expect(screen.getByText(/can’t fill in “{frist name}”/)).toBeOnTheScreen();
    expect(fakeServer.getRequests('PUT /saved-replies/reply-1')).toEqual([]);
  });

  test('a refused title shows the server’s reason', async () => {
    const detail = 'Another saved reply has this title';
    await renderEditor({
      'PUT /saved-replies/reply-1': buildErrorResponse(400, detail, { attr: 'title' }),
    });

    await pressButton('Save reply');

    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await renderEditor();
    fireEvent.changeText(getBodyField(), 'We open at 9.');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to the list', async () => {
    await renderEditor({ 'DELETE /saved-replies/reply-1': undefined });

    await pressButton('Delete reply');
    await pressButton('Delete');

    expect(fakeServer.getRequests('DELETE /saved-replies/reply-1')).toHaveLength(1);
    expect(screen).toHavePathname('/saved-replies');
  });

  test('an edit of a reply that a teammate deleted is saved as a new reply', async () => {
    await renderEditor({ 'POST /saved-replies': HOURS });
    fireEvent.changeText(getBodyField(), 'We open at 9.');
    fakeServer.on('GET /saved-replies', []);
    await emitSocketEvent('resource.changed', { resource: 'saved-replies' });

    await pressButton('Save reply');

    const [request] = fakeServer.getRequests('POST /saved-replies');
    expect(request.body).toEqual({ title: 'Hours', body: 'We open at 9.' });
  });
});

describe('in the composer', () => {
  beforeEach(() =>
    renderConversation({ conversation: { contact: CONTACT }, responses: LIST_RESPONSE }),
  );

  test('the sheet inserts the filled reply', async () => {
    await pressButton('Saved replies');
    await pressButton(/it’s Maya/);

    expect(screen.getByLabelText('Text message')).toHaveDisplayValue('Hi Ana, it’s Maya.');
  });

  test('"/" lists title matches before body matches', () => {
    typeText('/THANKS');

    const titles = screen.getAllByText(/^(Thanks|Hours)$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Thanks', 'Hours']);
  });

  test('"/" lists nothing when nothing matches', () => {
    typeText('/invoice');

    expect(screen.queryByLabelText('Matching saved replies')).toBeNull();
  });
});
