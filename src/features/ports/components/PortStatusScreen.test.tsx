import { fireEvent, screen } from '@testing-library/react-native';

import { buildNumber, buildOffer, buildPort } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const SUBSCRIBE = 'Subscribe for $4.99 a month';
const PAYMENT_REQUIRED = buildErrorResponse(402, 'Subscribe.', { code: 'payment_required' });
const REJECTED_PORT = buildPort({
  state: 'rejected',
  rejectReason: 'The name is wrong.',
  numberId: null,
  needsPayment: false,
});

function renderPort(port, { path = '/ports/port-1', responses } = {}) {
  return renderApp(path, {
    responses: {
      'GET /ports': [port],
      'GET /ports/port-1': port,
      'GET /billing/offer': buildOffer(),
      ...responses,
    },
  });
}

test('a state that the carrier skipped counts as done', async () => {
  await renderPort(buildPort({ state: 'approved' }));

  expect(screen.getByLabelText(/^In review: done/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Completed: not yet/)).toBeOnTheScreen();
});

describe('payment', () => {
  test('subscribing verifies the receipt and attaches the slot', async () => {
    let isPaid = false;
    const { services } = await renderPort(buildPort(), {
      responses: {
        'GET /ports/port-1': () => buildPort({ needsPayment: !isPaid }),
        'POST /billing/receipts': () => void (isPaid = true),
        'POST /ports/port-1/payment': () => (isPaid ? buildPort() : PAYMENT_REQUIRED),
      },
    });

    await pressButton(SUBSCRIBE);

    expect(services.billing.finishReceipt).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Paid and on its way')).toBeOnTheScreen();
  });

  test('a free paid slot is attached without the payment sheet', async () => {
    const { services } = await renderPort(buildPort(), {
      responses: {
        'GET /billing/offer': buildOffer({ isPaid: true }),
        'POST /ports/port-1/payment': buildPort(),
      },
    });

    await pressButton('Use my paid subscription');

    expect(services.billing.purchaseSubscription).not.toHaveBeenCalled();
    expect(screen.getByText('(707) 555-0188 is paid for')).toBeOnTheScreen();
  });

  test('a declined payment shows its reason', async () => {
    await renderPort(buildPort(), {
      responses: {
        'POST /ports/port-1/payment': PAYMENT_REQUIRED,
        'POST /billing/receipts': buildErrorResponse(402, 'No funds.', {
          code: 'payment_declined',
        }),
      },
    });

    await pressButton(SUBSCRIBE);

    expect(screen.getByText('No funds.')).toBeOnTheScreen();
  });
});

describe('a rejected port', () => {
  test('is resubmitted with its edits and an empty PIN', async () => {
    await renderPort(REJECTED_PORT, { responses: { 'PUT /ports/port-1': buildPort() } });

    await pressButton('Edit and resubmit');
    fireEvent.changeText(screen.getByLabelText('Account holder'), 'Harbor LLC');
    await pressButton('Resubmit request');

    expect(fakeServer.getRequests('PUT /ports/port-1')[0].body).toMatchObject({
      e164: '+17075550188',
      holderName: 'Harbor LLC',
      pin: '',
    });
    expect(screen).toHavePathname('/ports/port-1');
  });

  test('is removed after a confirmation', async () => {
    await renderPort(REJECTED_PORT, { responses: { 'DELETE /ports/port-1': undefined } });

    await pressButton('Remove request');
    await pressButton('Remove');

    expect(fakeServer.getRequests('DELETE /ports/port-1')).toHaveLength(1);
    expect(screen).toHavePathname('/numbers');
  });
});

describe('a completed port that is unpaid', () => {
  const number = buildNumber({ state: 'porting' });
  const port = buildPort({ state: 'completed', numberId: number.id, needsPayment: true });
  const releaseRequest = `DELETE /numbers/${number.id}`;

  async function openReleaseSheet() {
    await renderPort(port, {
      responses: { 'GET /numbers': [number], [releaseRequest]: undefined },
    });
    await pressButton(/Don’t need this number/);
    await pressButton('Release number');
  }

  test('lets its number be released', async () => {
    await openReleaseSheet();

    await pressButton('Yes, release it');

    expect(fakeServer.getRequests(releaseRequest)).toHaveLength(1);
  });

  test('has no billing warning in its release sheet', async () => {
    await openReleaseSheet();

    expect(screen.queryByText('Billing continues until you cancel')).toBeNull();
  });
});

test('the editor of an open port redirects to its status', async () => {
  await renderPort(buildPort(), { path: '/ports/edit/port-1' });

  expect(screen).toHavePathname('/ports/port-1');
});

test.each([
  ['porting', /Porting.*Subscribe to take calls/],
  ['active', /Active.*Calls go to/],
])('Numbers lists a completed port once while its number is %s', async (state, expected) => {
  const port = buildPort({ state: 'completed', needsPayment: state === 'porting' });
  const number = buildNumber({ id: port.numberId, e164: port.e164, state });

  await renderPort(port, { path: '/numbers', responses: { 'GET /numbers': [number] } });

  expect(screen.getByRole('button', { name: /555-0188/ })).toHaveTextContent(expected);
});
