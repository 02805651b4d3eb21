import { createEmail } from './support/api';
import { createBusiness } from './support/business';
import { pressButton } from './support/buttons';
import { sendText } from './support/conversation';
import { expect, test } from './support/fixtures';
import { APPROVED_CARD, openCheckout, subscribeWithCard } from './support/number-screens';
import { findAvailableNumber } from './support/numbers';
import { createCustomerNumber } from './support/texts';

const CARD_NAME = /Finish setting up/;

test('the checklist leads a new owner through every step, then stays away', async ({
  openPhone,
}) => {
  const { token } = await createBusiness();
  const phone = await openPhone({ token });
  const otherPhone = await openPhone({ token });
  const otherCard = otherPhone.getByRole('button', { name: CARD_NAME });

  await test.step('dismiss and undo', async () => {
    await expect(otherCard).toBeVisible();
    await pressButton(phone, CARD_NAME);
    await pressButton(phone, 'Hide this checklist');
    await expect(otherCard).toBeHidden();
    await pressButton(phone, 'Undo');
    await expect(otherCard).toBeVisible();
  });

  await test.step('number', async () => {
    await pressButton(phone, CARD_NAME);
    await pressButton(phone, /Choose a number Pick/);
    await phone.getByRole('dialog').getByText('Get a new number').click();
    await openCheckout(phone, await findAvailableNumber(token, '504'));
    await subscribeWithCard(phone, APPROVED_CARD);
    await expect(phone).toHaveURL(/\/numbers$/);
    await pressButton(phone, 'Back');
    await expect(otherCard).toContainText('Next: Invite your team');
  });

  await test.step('team', async () => {
    await pressButton(phone, /Invite your team/);
    await phone.getByLabel('Name', { exact: true }).fill('Theo Brandt');
    await phone.getByLabel('Email', { exact: true }).fill(createEmail('theo'));
    await pressButton(phone, 'Send invitation');
    await expect(otherCard).toContainText('Next: Add a receptionist');
  });

  await test.step('receptionist', async () => {
    await pressButton(phone, /Add a receptionist/);
    await pressButton(phone, 'Save receptionist');
    await expect(otherCard).toContainText('Next: Send your first text');
  });

  await test.step('first text', async () => {
    await pressButton(phone, /Send your first text/);
    await phone.getByLabel('To', { exact: true }).fill(createCustomerNumber());
    await pressButton(phone, 'Write message');
    await sendText(phone, 'Hello from Harbor Plumbing');
    await expect(otherCard).toBeHidden();
    await pressButton(phone, 'Back');
    await expect(phone.getByText('You’re open for business')).toBeVisible();
  });

  await pressButton(phone, 'Done');
  await phone.reload();
  await expect(phone.getByText('No calls yet')).toBeVisible();
  await expect(phone.getByRole('button', { name: CARD_NAME })).toBeHidden();
});
