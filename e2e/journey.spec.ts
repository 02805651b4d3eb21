import { createEmail } from './support/api';
import { answerCall, getButton } from './support/calls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';

const FORMATTED_NUMBER_PATTERN = /\(\d{3}\) \d{3}-\d{4}/;

test('a new business routes its first call to the right employee', async ({
  openPhone,
  openSimulator,
}) => {
  const ownerPhone = await openPhone();
  const employeePhone = await openPhone();
  const employeeEmail = createEmail('june');

  await test.step('sign up and create the business', async () => {
    await signIn(ownerPhone, createEmail('maya'));
    await ownerPhone.getByLabel('Your name').fill('Maya Chen');
    await getButton(ownerPhone, 'Continue').click();
    await ownerPhone.getByLabel('Business name').fill('Lakeside Bakery');
    await getButton(ownerPhone, 'Create business').click();
  });

  const businessNumber = await test.step('buy a number', async () => {
    await getButton(ownerPhone, 'Continue').click();
    await ownerPhone.getByLabel('Area code or city').fill('312');
    const numberRow = getButton(ownerPhone, FORMATTED_NUMBER_PATTERN).first();
    const formattedNumber = await numberRow.getByText(FORMATTED_NUMBER_PATTERN).innerText();
    await numberRow.click();
    await getButton(ownerPhone, /^Subscribe/).click();
    await getButton(ownerPhone, 'Approved card').click();
    await getButton(ownerPhone, /^Pay/).click();
    await expect(ownerPhone.getByRole('heading', { name: 'Numbers' })).toBeVisible();
    await getButton(ownerPhone, 'Back').click();
    return formattedNumber;
  });

  await test.step('invite an employee, who joins', async () => {
    await ownerPhone.getByRole('tab', { name: 'Team' }).click();
    await getButton(ownerPhone, 'Invite an employee').click();
    await ownerPhone.getByLabel('Name', { exact: true }).fill('June Okafor');
    await ownerPhone.getByLabel('Email', { exact: true }).fill(employeeEmail);
    await getButton(ownerPhone, 'Send invitation').click();
    await expect(getButton(ownerPhone, 'Resend invitation to June Okafor')).toBeVisible();

    await signIn(employeePhone, employeeEmail);
    await getButton(employeePhone, 'Join').click();
    await expect(employeePhone.getByText('No calls yet')).toBeVisible();
  });

  await test.step('record a greeting and build a menu', async () => {
    await getButton(ownerPhone, /Receptionist/).click();
    await getButton(ownerPhone, 'Create a receptionist').click();
    await getButton(ownerPhone, 'Add a key').click();
    await ownerPhone.getByRole('radio', { name: /June Okafor/ }).click();

    await getButton(ownerPhone, 'Record').click();
    await getButton(ownerPhone, 'Start recording').click();
    await ownerPhone.getByText(/^0:0[3-9]$/).waitFor();
    await getButton(ownerPhone, 'Stop recording').click();
    await getButton(ownerPhone, 'Save greeting').click();
    await getButton(ownerPhone, 'Save receptionist').click();
    await expect(getButton(ownerPhone, /1 · June Okafor/)).toBeVisible();
  });

  await test.step('a caller hears the greeting and presses 1, and the employee answers', async () => {
    const simulator = await openSimulator();
    await simulator.getByRole('radio', { name: businessNumber }).check();
    const greetingResponse = simulator.waitForResponse(/\/media\/.*\.m4a$/);
    await getButton(simulator, 'Call').click();
    expect((await greetingResponse).ok()).toBe(true);
    await getButton(simulator, '1').click();

    await expect(employeePhone.getByText('Pressed 1 for June Okafor')).toBeVisible();
    await answerCall(employeePhone);
    await expect(simulator.getByRole('status')).toContainText('June Okafor');

    await getButton(simulator, 'Hang up').click();
    await expect(getButton(employeePhone, /Incoming, [^,]* · June · 0:\d\d/)).toBeVisible();
  });
});
