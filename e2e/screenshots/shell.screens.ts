import { randomUUID } from 'node:crypto';

import { addEmployee, createBusiness } from '../support/business';
import { getButton } from '../support/calls';
import { test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { captureWithText } from '../support/screenshots';

test('links that open nothing', async ({ openPhone }) => {
  const phone = await openPhone({ ...(await createBusiness()), path: '/no-such-screen' });
  await captureWithText(phone, 'This link doesn’t work', 'not-found');

  await phone.goto(`/conversations/${randomUUID()}`);
  await captureWithText(phone, 'You can’t open this conversation', 'conversation-no-access');
});

test('an employee without a number', async ({ openPhone }) => {
  const owner = await createBusiness();
  await buyNumber(owner.token);
  const phone = await openPhone(await addEmployee(owner, { numberIds: [] }));
  await captureWithText(phone, 'No business number yet', 'calls-unassigned');

  await getButton(phone, 'Dialpad').click();
  await captureWithText(phone, 'Enter a number', 'dialpad-unassigned');
});

test('a screen that crashes', async ({ openPhone }) => {
  const phone = await openPhone(await createBusiness());
  // React logs the render error that the null row causes, and a logged error fails the test.
  await phone.addInitScript(() => (console.error = () => {}));
  await phone.route('**/session/schedule', (route) => route.fulfill({ json: { rows: [null] } }));

  await phone.goto('/availability');
  await captureWithText(phone, 'Deskbell couldn’t show this screen', 'crash');
});
