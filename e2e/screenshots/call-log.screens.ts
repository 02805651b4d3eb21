import { signInDemoMember } from '../support/api';
import { getCallSearch, waitUntilInSnapshot } from '../support/call-log';
import { getButton } from '../support/calls';
import { expect, test } from '../support/fixtures';
import { restartOffline, waitUntilCached } from '../support/offline';
import { captureScreen } from '../support/screenshots';

test('a blocked call, search and offline use of the call log', async ({ openPhone }) => {
  const { token } = await signInDemoMember('owner');
  const phone = await openPhone({ token, path: '/calls' });
  await waitUntilCached(phone, 'recordingCount');
  await waitUntilInSnapshot(phone, 'call', 'recordingCount');

  await getButton(phone, /, Blocked,/)
    .first()
    .click();
  await expect(getButton(phone, 'Unblock')).toBeVisible();
  await captureScreen(phone, 'call-log-blocked');
  await getButton(phone, 'More').click();
  await expect(phone.getByRole('dialog').getByText('Unblock')).toBeVisible();
  await captureScreen(phone, 'call-log-menu');

  // The demo log fits in a snapshot, so the saved one is marked as partial.
  await phone.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('.call-snapshot'))!;
    localStorage[key] = localStorage[key].replace('"isComplete":true', '"isComplete":false');
  });
  await restartOffline(phone, '/calls');
  await getButton(phone, 'Search calls').click();
  await getCallSearch(phone).fill('nobody');
  await expect(phone.getByText('No matching calls')).toBeVisible();
  await captureScreen(phone, 'call-log-search-empty');

  await getCallSearch(phone).fill('555');
  await expect(phone.getByText('No matching calls')).toBeHidden();
  await captureScreen(phone, 'call-log-search-offline');

  await getButton(phone, /Incoming/)
    .first()
    .click();
  await expect(phone.getByText(/^Connect to play/)).toBeVisible();
  await captureScreen(phone, 'call-log-detail-offline');
});
