import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildEmployee, buildMember, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SAVE_ROUTE = 'PUT /numbers/number-main';

function renderEditor(saveResult = buildNumber()) {
  return renderApp('/numbers/number-main', {
    responses: {
      'GET /members': [buildMember(), buildEmployee()],
      'GET /numbers': [buildNumber()],
      'GET /menus': [],
      'GET /ring-groups': [],
      [SAVE_ROUTE]: saveResult,
    },
  });
}

test('saves the label, route and members', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Label'), ' Repairs ');
  await pressButton(/Theo Brooks/, 'checkbox');
  await pressButton('Calls go to: Maya Chen');
  await pressButton(/Voicemail/, 'radio');
  await pressButton('Save number');

  expect(fakeServer.getRequests(SAVE_ROUTE)[0].body).toEqual({
    label: 'Repairs',
    route: { type: 'voicemail', id: null },
    assignedMemberIds: ['member-maya'],
  });
});

test('shows a key clash', async () => {
  await renderEditor(buildErrorResponse(400, 'Key 8 clashes.', { attr: 'route' }));

  await pressButton('Save number');

  expect(screen.getByText('Key 8 clashes.')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Label'), 'Repairs');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('copies the formatted number', async () => {
  await renderEditor();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('(415) 555-0132');
});

test('an unknown id shows that the number was not found', async () => {
  await renderApp('/numbers/unknown');

  expect(screen.getByText('Number not found')).toBeOnTheScreen();
});
