import { formatPhoneNumber } from '../src/shared/lib/phone-number';
import { createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { getButton, getCallScreen } from './support/calls';
import { expect, test } from './support/fixtures';
import { APPROVED_CARD, subscribeWithCard } from './support/number-screens';
import { findAvailableNumber } from './support/numbers';
import { fillPortRequest, openPortCard, pressCardButton } from './support/ports';

const REASON = 'The bill names Harbor Plumbing LLC.';

test('a port is rejected, resubmitted, paid and completed, and then rings', async ({
  openPhone,
  openSimulator,
}) => {
  const { token } = await createBusiness();
  // A number that nobody holds or is porting, also on a reused stack.
  const e164 = await findAvailableNumber(token, '916');
  const phone = await openPhone({ token, path: '/numbers' });
  const simulator = await openSimulator();
  const card = await openPortCard(simulator, e164);

  await pressButton(phone, 'Port my number');
  await fillPortRequest(phone, e164);
  await pressButton(phone, 'Submit request');
  await expect(phone.getByLabel(/^Submitted: done/)).toBeVisible();

  await pressCardButton(card, 'Reject…');
  await card.getByLabel('Reason').fill(REASON);
  await pressCardButton(card, 'Reject port');
  await expect(phone.getByRole('alert').filter({ hasText: REASON })).toBeVisible();

  await pressButton(phone, 'Edit and resubmit');
  await phone.getByLabel('Account holder').fill('Harbor Plumbing LLC');
  await pressButton(phone, 'Resubmit request');
  await expect(card).toContainText('Harbor Plumbing LLC');
  await pressCardButton(card, 'Start review');
  await expect(phone.getByLabel(/^In review: in progress/)).toBeVisible();

  await subscribeWithCard(phone, APPROVED_CARD);
  await expect(phone.getByText('Paid and on its way')).toBeVisible();
  await pressCardButton(card, 'Approve');
  await pressCardButton(card, 'Complete');
  await expect(phone.getByText('Ready for calls and texts')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(getButton(phone, /Main line.*Active/)).toContainText(formatPhoneNumber(e164));

  await simulator.getByRole('tab', { name: 'Call' }).click();
  await simulator.getByRole('radio', { name: formatPhoneNumber(e164) }).check();
  await simulator.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(getButton(getCallScreen(phone), 'Answer')).toBeVisible();
});
