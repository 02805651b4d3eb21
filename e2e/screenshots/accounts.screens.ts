import { createEmail, signUp } from '../support/api';
import { createBusiness, inviteEmployee } from '../support/business';
import { pressButton } from '../support/buttons';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { enterWrongCode, failNextCodeMail, requestCode } from '../support/sign-in';

const LONG_BUSINESS_NAME = 'Harbor Plumbing, Heating and Air Conditioning of the Bay Inc';

test('sign-in', async ({ openPhone }) => {
  const email = createEmail('maya');
  const phone = await openPhone({ storage: { hideDemoLogins: '1' } });
  await phone.getByText('Send code').waitFor();
  await captureScreen(phone, 'sign-in');

  await failNextCodeMail(phone);
  await requestCode(phone, email);
  await phone.getByText('We couldn’t send').waitFor();
  await captureScreen(phone, 'sign-in-mail-down');

  await pressButton(phone, 'Resend');
  await phone.getByLabel('Sign-in code').fill('482');
  await captureScreen(phone, 'code');

  await enterWrongCode(phone, email);
  await phone.getByText('That code isn’t right').waitFor();
  await captureScreen(phone, 'code-wrong');
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone(await signUp());
  await phone.getByLabel('Your name').fill('Maya Chen');
  await captureScreen(phone, 'onboarding-name');

  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Create business');
  await phone.getByText('Enter your business name').waitFor();
  await captureScreen(phone, 'onboarding-business-error');

  await phone.getByLabel('Business name').fill('Harbor Plumbing');
  await captureScreen(phone, 'onboarding-business');

  await phone.getByRole('button', { name: /Time zone/ }).click();
  await phone.getByText('Eastern Time').first().waitFor();
  await captureScreen(phone, 'onboarding-time-zone');

  await phone.getByLabel('Search by city or country').fill('Atlantis');
  await captureScreen(phone, 'onboarding-time-zone-no-results');
});

test('invitation', async ({ openPhone }) => {
  const invitation = await inviteEmployee(await createBusiness({ name: LONG_BUSINESS_NAME }));
  const phone = await openPhone(await signUp(invitation.email));
  await phone.getByText('You’re invited').waitFor();
  await captureScreen(phone, 'invitation');
});
