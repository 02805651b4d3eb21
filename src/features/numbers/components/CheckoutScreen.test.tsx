import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BillingError } from '@/src/services';
import { buildNumber, buildOffer } from '@/test/factories';
import {
  buildErrorResponse,
  buildNetworkFailure,
  buildTimeoutFailure,
  fakeServer,
} from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

const SUBSCRIBE = 'Subscribe for $4.99 a month';
const RECEIPT = 'number_slot_1:receipt:approve';

/** Renders Checkout against a server that sells the number once a receipt is verified. */
async function renderCheckout({ purchaseResult = buildNumber(), receipts = [], responses } = {}) {
  let isPaid = false;
  const services = createFakeServices();
  services.billing.listUnverifiedReceipts.mockResolvedValue(receipts);
  await renderApp('/numbers/checkout?e164=%2B14155550132', {
    services,
    responses: {
      'GET /ports': [],
      'GET /billing/offer': () => buildOffer({ isPaid }),
      'POST /billing/receipts': () => void (isPaid = true),
      'POST /numbers': () =>
        isPaid
          ? purchaseResult
          : buildErrorResponse(402, 'Subscribe.', { code: 'payment_required' }),
      ...responses,
    },
  });
  return services.billing;
}

test('a purchase finishes its receipt and opens Numbers with a toast', async () => {
  const billing = await renderCheckout();

  await pressButton(SUBSCRIBE);

  expect(billing.finishReceipt).toHaveBeenCalledWith(RECEIPT);
  expect(screen).toHavePathname('/numbers');
  expect(screen.getByText('(415) 555-0132 is ready for calls')).toBeOnTheScreen();
});

test('going back after a purchase skips Checkout', async () => {
  await renderCheckout();
  await pressButton(SUBSCRIBE);

  await act(async () => router.back());

  expect(screen).toHavePathname('/calls');
});

test('a double tap presents one payment sheet', async () => {
  const billing = await renderCheckout();
  const button = screen.getByRole('button', { name: SUBSCRIBE });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(billing.purchaseSubscription).toHaveBeenCalledTimes(1);
});

test('a declined receipt shows the reason and is finished', async () => {
  const decline = buildErrorResponse(402, 'Your card has expired.', { code: 'payment_declined' });
  const billing = await renderCheckout({ responses: { 'POST /billing/receipts': decline } });

  await pressButton(SUBSCRIBE);

  expect(screen.getByText('Your card has expired.')).toBeOnTheScreen();
  expect(billing.finishReceipt).toHaveBeenCalledWith(RECEIPT);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['declined', 'Your payment was declined'],
  ['unavailable', 'The store is unavailable'],
])('the store error %s is explained', async (reason, expected) => {
  const billing = await renderCheckout();
  billing.purchaseSubscription.mockRejectedValue(new BillingError(reason));

  await pressButton(SUBSCRIBE);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['a lost connection', buildNetworkFailure()],
  ['a request timeout', buildTimeoutFailure()],
  ['a store timeout', buildErrorResponse(504, 'Too slow.', { code: 'store_timeout' })],
])('the receipt stays unfinished after %s', async (_name, failure) => {
  const billing = await renderCheckout({ responses: { 'POST /billing/receipts': failure } });

  await pressButton(SUBSCRIBE);

  expect(screen.getByText(/You won’t be charged twice/)).toBeOnTheScreen();
  expect(billing.finishReceipt).not.toHaveBeenCalled();
});

test('a receipt from an earlier launch pays for the number', async () => {
  const billing = await renderCheckout({ receipts: [{ sku: 'number_slot_1', receipt: RECEIPT }] });

  await pressButton('Get this number');

  expect(billing.purchaseSubscription).not.toHaveBeenCalled();
  expect(screen).toHavePathname('/numbers');
});

test('a refusal after payment offers another number', async () => {
  const refusal = buildErrorResponse(409, 'Not for sale.', { code: 'provider_refused' });
  await renderCheckout({ purchaseResult: refusal });
  await pressButton(SUBSCRIBE);
  expect(screen.getByText('Not for sale.')).toBeOnTheScreen();

  await pressButton('Pick another number');

  expect(screen).toHavePathname('/numbers/search');
  expect(screen.getByText('You’ve already paid')).toBeOnTheScreen();
});

test('a retry after a provider timeout does not charge again', async () => {
  const timeout = buildErrorResponse(504, 'Too slow.', { code: 'provider_timeout' });
  const billing = await renderCheckout({ purchaseResult: timeout });
  await pressButton(SUBSCRIBE);
  fakeServer.on('POST /numbers', buildNumber());

  await pressButton('Get this number');

  expect(billing.purchaseSubscription).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/numbers');
});

test('a pending payment is not requested a second time', async () => {
  const billing = await renderCheckout({
    responses: { 'GET /billing/offer': buildOffer({ isPending: true }) },
  });

  await pressButton('Check again');

  expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();
  expect(billing.purchaseSubscription).not.toHaveBeenCalled();
});
