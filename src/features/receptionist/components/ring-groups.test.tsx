import { screen } from '@testing-library/react-native';

import { buildEmployee, buildMember, buildRingGroup } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

function renderRingGroups(path, responses = {}) {
  return renderApp(path, {
    responses: {
      'GET /menus': [],
      'GET /ring-groups': [buildRingGroup()],
      'GET /members': [buildMember(), buildEmployee({ status: 'offline' })],
      ...responses,
    },
  });
}

test('the list summarizes each group', async () => {
  await renderRingGroups('/ring-groups');

  expect(screen.getByText('1 of 2 online · 20 s, then Voicemail')).toBeOnTheScreen();
});

test('a group needs a name and a member', async () => {
  await renderRingGroups('/ring-groups/new');
  await pressButton('Save ring group');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one person')).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /ring-groups')).toEqual([]);
});

test('edits are saved', async () => {
  const route = 'PUT /ring-groups/group-sales';
  await renderRingGroups('/ring-groups/group-sales', { [route]: buildRingGroup() });
  await pressButton(/Maya Chen/, 'checkbox');
  await pressButton('Increase ring time');
  await pressButton('Save ring group');

  const [{ body }] = fakeServer.getRequests(route);
  expect(body).toMatchObject({ memberIds: ['member-theo'], ringSec: 25 });
});

test('a group is not offered as its own no-answer target', async () => {
  await renderRingGroups('/ring-groups/group-sales');
  await pressButton(/If nobody answers/);

  expect(screen.getByRole('radio', { name: /Voicemail/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /Sales/ })).toBeNull();
});

test('a deleted group leaves the list', async () => {
  await renderRingGroups('/ring-groups', {
    'DELETE /ring-groups/group-sales': () => fakeServer.on('GET /ring-groups', []),
  });
  await pressButton(/Sales/);
  await pressButton('Delete ring group');
  await pressButton('Delete');

  expect(screen.getByText('Ring several phones at once')).toBeOnTheScreen();
});

test('a refused deletion says what uses the group', async () => {
  const message = 'Sales is still used by:\n• Key 1 in Main menu';
  await renderRingGroups('/ring-groups/group-sales', {
    'DELETE /ring-groups/group-sales': buildErrorResponse(409, message),
  });
  await pressButton('Delete ring group');
  await pressButton('Delete');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
