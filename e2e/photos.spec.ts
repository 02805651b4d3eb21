import { createConversation } from './support/conversation';
import { expect, test } from './support/fixtures';
import { choosePhotos, PDF_FILE } from './support/photos';
import { listReceivedTexts, readSamplePhoto, sendCustomerText } from './support/texts';

test('a draft photo survives a restart and reaches the customer', async ({ openPhone }) => {
  const { owner, path, outbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  const corruptFile = { name: 'bad.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

  await choosePhotos(phone, [await readSamplePhoto(), corruptFile]);
  await expect(phone.getByText('1 photo couldn’t be read')).toBeVisible();
  await phone.reload();
  await expect(phone.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await phone.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(phone.getByText(/Delivered/)).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Photo', exact: true })).toBeVisible();
  expect(await listReceivedTexts(outbound)).toHaveLength(1);
  const storageKeys = await phone.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.startsWith('deskbell.photo.'))).toEqual([]);
});

test('inbound photos open in a viewer that swipes and zooms', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });
  const photo = await readSamplePhoto();
  await sendCustomerText({ ...inbound, files: [photo, photo] });

  await phone.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const viewer = phone.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByText('1 of 2')).toBeVisible();
  await phone.mouse.move(370, 420);
  await phone.mouse.down();
  await phone.mouse.move(20, 420, { steps: 8 });
  await phone.mouse.up();
  await expect(viewer.getByText('2 of 2')).toBeVisible();

  await phone.mouse.dblclick(195, 420, { delay: 30 });
  const image = viewer.getByRole('img', { name: 'Full-size photo' }).last();
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(780);

  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();
});

test('an inbound PDF appears as a named file that can be shared', async ({ openPhone }) => {
  const { owner, path, inbound } = await createConversation();
  const phone = await openPhone({ token: owner.token, path });

  await sendCustomerText({ ...inbound, files: [PDF_FILE] });

  await expect(phone.getByText('84 KB')).toBeVisible();
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: `Share ${PDF_FILE.name}` }).click();
  expect((await download).suggestedFilename()).toBe(PDF_FILE.name);
});
