import { fireEvent, screen } from '@testing-library/react-native';

import { buildMenu, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const TEXT_TARGET = { type: 'text', id: null, body: 'Book at harbor.example' };
const menu = buildMenu({ options: [{ key: '3', target: TEXT_TARGET }] });

function renderMenus(path, responses = {}) {
  return renderApp(path, {
    responses: {
      'GET /menus': [menu],
      'GET /ring-groups': [],
      'GET /numbers': [buildNumber()],
      'PUT /menus/menu-main': menu,
      ...responses,
    },
  });
}

async function openTextSheet(rowName) {
  await renderMenus('/menus/menu-main');
  await pressButton(rowName);
  await pressButton(/Text the caller/, 'radio');
}

test('the list names a texting key', async () => {
  await renderMenus('/menus');

  expect(screen.getByText('3 · Text the caller')).toBeOnTheScreen();
});

test('a new key is saved with its trimmed text', async () => {
  await openTextSheet('Add a key');
  fireEvent.changeText(screen.getByLabelText('Text'), ' 12 Dock Street\n');
  await pressButton('Use this text');
  await pressButton('Save receptionist');

  const [{ body }] = fakeServer.getRequests('PUT /menus/menu-main');
  expect(body.options[0]).toEqual({ key: '1', target: { ...TEXT_TARGET, body: '12 Dock Street' } });
});

test('an existing key opens with its text', async () => {
  await openTextSheet(/^Key 3/);

  expect(screen.getByLabelText('Text')).toHaveDisplayValue(TEXT_TARGET.body);
});

test('a blank text is refused', async () => {
  await openTextSheet('Add a key');
  await pressButton('Use this text');

  expect(screen.getByText('Write a text.')).toBeOnTheScreen();
});

test('the server’s error for the text shows under its key', async () => {
  const response = buildErrorResponse(400, 'Write a text.', { attr: 'options.0.target.body' });
  await renderMenus('/menus/menu-main', { 'PUT /menus/menu-main': response });
  await pressButton('Save receptionist');

  expect(screen.getByText('Write a text.')).toBeOnTheScreen();
});

test('the timeout action cannot text the caller', async () => {
  await renderMenus('/menus/menu-main');
  await pressButton(/After \d+ seconds/);

  expect(screen.getByRole('radio', { name: /Voicemail/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Text the caller/ })).toBeNull();
});
