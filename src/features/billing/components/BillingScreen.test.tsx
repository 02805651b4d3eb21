import { screen } from '@testing-library/react-native';

import { setAppState } from '@/test/app-state';
import { buildInvoice, buildSubscription } from '@/test/billing-factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const REFUNDED = buildSubscription({
  state: 'refunded',
  number: { ...buildSubscription().number, state: 'suspended' },
});

async function renderBilling(subscriptions, { invoices = [buildInvoice()], responses } = {}) {
  const { services } = await renderApp('/billing', {
    responses: {
      'GET /billing/subscriptions': subscriptions,
      'GET /billing/invoices': { results: invoices, nextCursor: null },
      'POST /billing/refresh': undefined,
      'POST /billing/receipts': undefined,
      ...responses,
    },
  });
  return services.billing;
}

test('the total counts only the subscriptions that renew', async () => {
  await renderBilling(
    ['active', 'active', 'cancelled', 'refunded'].map((state, index) =>
      buildSubscription({ id: `subscription-${index}`, state }),
    ),
  );

  expect(screen.getByText('$9.98')).toBeOnTheScreen();
});

test('a business that never paid is led to its first number', async () => {
  await renderBilling([], { invoices: [] });

  expect(screen.getByRole('button', { name: 'Add a number' })).toBeOnTheScreen();
});

test('a paid slot without a number leads to the number search', async () => {
  await renderBilling([buildSubscription({ number: null })]);

  await pressButton('Pick a number');

  expect(screen).toHavePathname('/numbers/search');
});

test('an unpaid slot without a number opens its subscription in the store', async () => {
  const billing = await renderBilling([buildSubscription({ number: null, state: 'unpaid' })]);

  await pressButton('Open the store');

  expect(billing.openSubscriptionManagement).toHaveBeenCalledWith('number_slot_1');
});

test('several subscriptions show their names in the store', async () => {
  await renderBilling([buildSubscription(), buildSubscription({ id: 'subscription-3', slot: 3 })]);

  expect(screen.getByText('The store lists it as “Subscription 3”.')).toBeOnTheScreen();
});

test('a failed invoice shows its reason', async () => {
  const invoice = buildInvoice({ state: 'failed', failureReason: 'Your card has expired.' });
  await renderBilling([buildSubscription()], { invoices: [invoice] });

  await pressButton(/Jan 11, 2027/);

  expect(screen.getByText('Your card has expired.')).toBeOnTheScreen();
});

test('subscriptions stay visible when the invoices fail to load', async () => {
  const responses = { 'GET /billing/invoices': buildErrorResponse(500, 'Try again later.') };
  await renderBilling([buildSubscription()], { responses });

  expect(screen.getByText('Renews Feb 11, 2027.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('returning from the store requests a check', async () => {
  await renderBilling([buildSubscription()]);
  await pressButton(/Manage in the store/, 'link');
  const earlierCount = fakeServer.getRequests('POST /billing/refresh').length;

  await setAppState('background');
  await setAppState('active');

  expect(fakeServer.getRequests('POST /billing/refresh')).toHaveLength(earlierCount + 1);
});

test('subscribing again buys the slot of the suspended number', async () => {
  const billing = await renderBilling([REFUNDED]);

  await pressButton('Subscribe again');

  expect(billing.purchaseSubscription).toHaveBeenCalledWith('number_slot_1');
  expect(billing.finishReceipt).toHaveBeenCalledWith('number_slot_1:receipt:approve');
});

test.each(['active', 'pending'])(
  'subscribing again charges nothing when the slot became %s',
  async (state) => {
    const billing = await renderBilling([REFUNDED]);
    fakeServer.on('GET /billing/subscriptions', [buildSubscription({ state })]);

    await pressButton('Subscribe again');

    expect(billing.purchaseSubscription).not.toHaveBeenCalled();
  },
);
