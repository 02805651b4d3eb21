import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEmployee,
  buildMember,
  buildMenu,
  buildNumber,
  buildRingGroup,
} from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const SALES_OPTION = { key: '1', target: { type: 'group', id: 'group-sales' } };
const menu = buildMenu({ options: [SALES_OPTION], numberIds: ['number-main'] });

function renderMenus(path, responses = {}) {
  return renderApp(path, {
    responses: {
      'GET /menus': [menu],
      'GET /ring-groups': [buildRingGroup()],
      'GET /members': [buildMember(), buildEmployee()],
      'GET /numbers': [buildNumber()],
      'POST /menus': menu,
      'PUT /menus/menu-main': menu,
      ...responses,
    },
  });
}

async function saveMenu() {
  await pressButton('Save receptionist');
  return fakeServer.getRequests('PUT /menus/menu-main')[0].body;
}

test('the list shows a menu’s keys and numbers', async () => {
  await renderMenus('/menus');

  expect(screen.getByText('1 · Sales')).toBeOnTheScreen();
  expect(screen.getByText('Answers Main line')).toBeOnTheScreen();
});

test('a first menu answers the number by default', async () => {
  await renderMenus('/menus', { 'GET /menus': [] });
  await pressButton('Create a receptionist');
  await pressButton('Save receptionist');

  const [{ body }] = fakeServer.getRequests('POST /menus');
  expect(body).toMatchObject({ name: 'Main menu', numberIds: ['number-main'] });
  expect(screen).toHavePathname('/menus');
});

test('a later menu takes no number by default', async () => {
  await renderMenus('/menus/new');

  expect(screen.getByRole('checkbox', { name: /Main line/ })).not.toBeChecked();
});

test('a key’s subtitle follows the online state', async () => {
  await renderMenus('/menus/menu-main');
  await emitSocketEvent('member.updated', buildEmployee({ status: 'offline' }));

  expect(screen.getByText('Ring group · 1 of 2 online')).toBeOnTheScreen();
});

test('a new key takes the next free digit', async () => {
  await renderMenus('/menus/menu-main');
  await pressButton('Add a key');
  expect(screen.getByRole('radio', { name: 'Key 1' })).toBeDisabled();
  await pressButton(/Theo Brooks/, 'radio');

  const expectedOption = { key: '2', target: { type: 'member', id: 'member-theo' } };
  expect((await saveMenu()).options).toEqual([SALES_OPTION, expectedOption]);
});

test('a key can be removed', async () => {
  await renderMenus('/menus/menu-main');
  await pressButton(/^Key 1/);
  await pressButton('Remove key 1');

  expect((await saveMenu()).options).toEqual([]);
});

test('the timeout and its action can be changed', async () => {
  await renderMenus('/menus/menu-main');
  await pressButton(/After 5 seconds/);
  await pressButton('Increase wait time');
  await pressButton(/Sales/, 'radio');

  expect(await saveMenu()).toMatchObject({ timeoutSec: 6, timeoutAction: SALES_OPTION.target });
});

test('unedited numbers are not sent', async () => {
  await renderMenus('/menus/menu-main');

  expect(await saveMenu()).not.toHaveProperty('numberIds');
});

test('an unchecked number is sent', async () => {
  await renderMenus('/menus/menu-main');
  await pressButton(/Main line/, 'checkbox');

  expect((await saveMenu()).numberIds).toEqual([]);
});

test('a key clash is shown until the key changes', async () => {
  const clash = buildErrorResponse(400, 'Key 1 clashes.', { attr: 'options.0.key' });
  await renderMenus('/menus/menu-main', { 'PUT /menus/menu-main': clash });
  await saveMenu();
  expect(screen.getByText('Key 1 clashes.')).toBeOnTheScreen();

  await pressButton(/^Key 1/);
  await pressButton('Key 2', 'radio');

  expect(screen.queryByText('Key 1 clashes.')).toBeNull();
});

test('a failed save keeps the draft and can be retried', async () => {
  await renderMenus('/menus/menu-main', { 'PUT /menus/menu-main': buildNetworkFailure() });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Night');
  await saveMenu();
  expect(screen.getByRole('alert', { name: 'No connection' })).toBeOnTheScreen();

  await saveMenu();

  expect(fakeServer.getRequests('PUT /menus/menu-main')[1].body.name).toBe('Night');
});

test('a ring group created from the key sheet is assigned to the key', async () => {
  const group = buildRingGroup({ id: 'group-repairs', name: 'Repairs' });
  await renderMenus('/menus/menu-main', { 'POST /ring-groups': group });
  await pressButton('Add a key');
  await pressButton('New ring group');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Repairs');
  await pressButton(/Theo Brooks/, 'checkbox');
  await pressButton('Save ring group');

  const expectedOption = { key: '2', target: { type: 'group', id: 'group-repairs' } };
  expect((await saveMenu()).options).toEqual([SALES_OPTION, expectedOption]);
});

test('leaving with unsaved changes asks first', async () => {
  await renderMenus('/menus');
  await pressButton(/Main menu/);
  await pressButton(/Dial by extension/, 'switch');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted menu says so', async () => {
  await renderMenus('/menus/menu-deleted');

  expect(screen.getByText('This was deleted')).toBeOnTheScreen();
});
