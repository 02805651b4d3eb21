import type { Page } from '@playwright/test';

import type { TextFile } from './texts';

export const PDF_FILE: TextFile = {
  name: 'Inspection report.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'.padEnd(84_000)),
};

export async function choosePhotos(phone: Page, files: TextFile[]): Promise<void> {
  await phone.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}
