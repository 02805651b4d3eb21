import { callApi } from '../support/api';
import { addEmployee, createBusiness } from '../support/business';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import {
  APPROVED_CARD,
  DECLINED_CARD,
  openCheckout,
  subscribeWithCard,
} from '../support/number-screens';
import { buyNumber, findAvailableNumber } from '../support/numbers';
import { captureLoadStates } from '../support/request-states';
import { captureScreen, captureWithText } from '../support/screenshots';
import { setFault } from '../support/simulator';

const LONG_LABEL = 'Emergency repairs and after-hours line for the northern bays';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo de la Cruz y Fernandez';

test('number search', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/numbers/start' });
  await captureWithText(phone, 'How will customers', 'numbers-start');
  await pressButton(phone, 'Continue');
  await captureWithText(phone, 'Popular area codes', 'number-search-initial');

  await setFault('search_numbers', 'refuse', '808');
  for (const [query, text, state] of [
    ['415', '20 available', 'results'],
    ['Atlantis', 'No numbers for', 'empty'],
    ['94107', 'Enter a 3-digit', 'invalid'],
    ['808', 'Retry', 'error'],
  ] as const) {
    await phone.getByRole('searchbox').fill(query);
    await captureWithText(phone, text, `number-search-${state}`);
  }
  await setFault('search_numbers', null, '808');

  await phone.route('**/numbers/available*', () => {});
  await phone.getByRole('searchbox').fill('312');
  await captureScreen(phone, 'number-search-loading');
  await phone.context().setOffline(true);
  await phone.getByRole('searchbox').fill('313');
  await captureWithText(phone, 'Check your connection', 'number-search-offline');
});

test('checkout', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const e164 = await findAvailableNumber(token, '628');
  const phone = await openPhone({ token, path: '/numbers/search' });
  await openCheckout(phone, e164);
  await captureWithText(phone, 'Monthly price', 'checkout');
  await subscribeWithCard(phone, DECLINED_CARD);
  await captureWithText(phone, 'Your payment was declined', 'checkout-declined');

  await setFault('buy_number', 'stall', e164);
  await subscribeWithCard(phone, APPROVED_CARD);
  await captureScreen(phone, 'checkout-saving');
  await captureWithText(phone, 'Get this number', 'checkout-timeout');
  await setFault('buy_number', 'refuse', e164);
  await pressButton(phone, 'Get this number');
  await captureWithText(phone, 'Pick another number', 'checkout-refused');
  await phone.goto('/numbers');
  await captureWithText(phone, 'already paid', 'numbers-paid-slot');
});

test('numbers and the editor', async ({ openPhone }) => {
  const owner = await createBusiness();
  const { token } = owner;
  const phone = await openPhone({ token, path: '/numbers' });
  await captureWithText(phone, 'Add your first', 'numbers-empty');

  await buyNumber(token, '415');
  const secondNumber = await buyNumber(token, '415');
  const { member } = await addEmployee(owner, { displayName: LONG_NAME });
  const body = {
    label: LONG_LABEL,
    route: { type: 'member', id: member.id },
    assignedMemberIds: [owner.member.id, member.id],
  };
  await callApi('PUT', `/numbers/${secondNumber.id}`, { token, body });
  await captureWithText(phone, LONG_LABEL, 'numbers');
  await pressButton(phone, 'Add number');
  await captureWithText(phone, 'Port my number', 'numbers-add');

  await phone.goto(`/numbers/${secondNumber.id}`);
  await captureWithText(phone, 'Ext. 801', 'number-editor');
  await phone.getByLabel('Label').fill('');
  await pressButton(phone, 'Save number');
  await captureWithText(phone, 'Enter a label', 'number-editor-errors');
});

test('numbers without data', async ({ openPhone }) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token, path: '/numbers' });
  await captureLoadStates(phone, '/numbers', 'numbers');
});
