import { screen } from '@testing-library/react-native';

import { buildSubscription } from '@/test/billing-factories';
import { buildMenu, buildNumber } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';
import { renderConversation } from '@/test/render-conversation';

const RELEASE_ROUTE = 'DELETE /numbers/number-main';
const SAVE_ROUTE = 'PUT /numbers/number-main';
const menu = buildMenu({ name: 'Front desk' });
const menuNumber = buildNumber({ route: { type: 'menu', id: menu.id } });
const releasedNumber = buildNumber({ state: 'released' });

function buildNumberSubscription(state) {
  return buildSubscription({ sku: 'number_slot_2', state, number: buildNumber() });
}

function renderEditor({ number = buildNumber(), responses = {} } = {}) {
  return renderApp('/numbers/number-main', {
    responses: {
      'GET /numbers': [number],
      'GET /menus': [menu],
      'GET /ring-groups': [],
      'GET /billing/subscriptions': [buildNumberSubscription('active')],
      [SAVE_ROUTE]: number,
      [RELEASE_ROUTE]: () => void fakeServer.on('GET /numbers', [releasedNumber]),
      ...responses,
    },
  });
}

test('releases the number only after the confirmation', async () => {
  await renderEditor();

  await pressButton('Release number');
  expect(fakeServer.getRequests(RELEASE_ROUTE)).toHaveLength(0);
  await pressButton('Yes, release it');

  expect(screen.getByText('Number released')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Label')).toBeNull();
});

test('the confirmation links to the number’s subscription in the store', async () => {
  const { services } = await renderEditor();

  await pressButton('Release number');
  await pressButton('Open the store');

  expect(services.billing.openSubscriptionManagement).toHaveBeenCalledWith('number_slot_2');
});

test('a cancelled subscription has no billing warning', async () => {
  await renderEditor({
    responses: { 'GET /billing/subscriptions': [buildNumberSubscription('cancelled')] },
  });

  await pressButton('Release number');

  expect(screen.getByText('Release this number?')).toBeOnTheScreen();
  expect(screen.queryByText('Billing continues until you cancel')).toBeNull();
});

test('a menu route refuses the release and names the menu', async () => {
  await renderEditor({ number: menuNumber });

  await pressButton('Release number');

  expect(screen.getByText(/go to the receptionist “Front desk”/)).toBeOnTheScreen();
  expect(screen.queryByText('Release this number?')).toBeNull();
});

test('the route that replaces a menu is saved before the release', async () => {
  await renderEditor({ number: menuNumber });
  await pressButton('Release number');
  await pressButton('Send calls elsewhere');
  await pressButton(/^Voicemail/, 'radio');

  await pressButton('Release number');
  await pressButton('Yes, release it');

  expect(fakeServer.getRequests(SAVE_ROUTE)[0].body.route.type).toBe('voicemail');
  expect(screen.getByText('Number released')).toBeOnTheScreen();
});

test('a refusal by the server is shown in the confirmation', async () => {
  await renderEditor({ responses: { [RELEASE_ROUTE]: buildErrorResponse(409, 'Not now.') } });

  await pressButton('Release number');
  await pressButton('Yes, release it');

  expect(screen.getByText('Not now.')).toBeOnTheScreen();
});

test('a porting number has no release button', async () => {
  await renderEditor({ number: buildNumber({ state: 'porting' }) });

  expect(screen.getByLabelText('Label')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Release number' })).toBeNull();
});

test('a released number is not offered in an invitation', async () => {
  const heldNumber = buildNumber({ id: 'number-repairs', label: 'Repairs' });

  await renderApp('/members/invite', {
    responses: {
      'GET /numbers': [releasedNumber, heldNumber],
      'GET /members/next-extension': { extension: '802' },
    },
  });

  expect(screen.getByRole('checkbox', { name: /Repairs/ })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Main line/ })).toBeNull();
});

test('a released number’s conversation keeps its label, and cannot be answered', async () => {
  await renderConversation({ responses: { 'GET /numbers': [releasedNumber] } });

  expect(screen.getByText('Main line (released)')).toBeOnTheScreen();
  expect(screen.getByText('This number was released')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text message')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});
