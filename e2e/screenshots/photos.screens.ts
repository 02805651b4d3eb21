import { createConversation } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { restartOffline, waitUntilCached } from '../support/offline';
import { choosePhotos, PDF_FILE } from '../support/photos';
import { captureScreen } from '../support/screenshots';
import { readSamplePhoto, sendCustomerText } from '../support/texts';

test('adding photos', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  const photo = await readSamplePhoto();
  await sendCustomerText({ ...inbound, body: 'This is the one that leaks.', files: [photo] });
  const phone = await openPhone({
    token: owner.token,
    path,
    storage: { cameraPermission: 'blocked' },
  });

  await choosePhotos(phone, [photo, photo, photo, photo]);
  await expect(phone.getByRole('button', { name: 'Remove photo 4' })).toBeVisible();
  await captureScreen(phone, 'photos-draft');
  await phone.getByRole('button', { name: 'Add photos' }).click();
  await captureScreen(phone, 'photos-source');
  await phone.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreen(phone, 'photos-camera-blocked');
});

test('received attachments', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  const photo = await readSamplePhoto();
  const file = {
    ...PDF_FILE,
    name: 'Inspection report for the rear unit at Harbor Street, v2.pdf',
  };
  await sendCustomerText({ ...inbound, files: [photo, photo, photo, file] });
  const phone = await openPhone({ token: owner.token, path });

  await expect(phone.getByText('84 KB')).toBeVisible();
  await captureScreen(phone, 'photos-grid');
  await phone.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await captureScreen(phone, 'photos-viewer');

  await waitUntilCached(phone, '"sizeBytes":84000');
  await restartOffline(phone, path);
  await expect(phone.getByText('Tap to retry')).toHaveCount(3);
  await captureScreen(phone, 'photos-offline');
});
