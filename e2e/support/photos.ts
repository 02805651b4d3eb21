import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { createCustomerNumber, createTextingTeam, type TextFile } from './texts';

export const PDF_FILE: TextFile = {
  name: 'Inspection report.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'.padEnd(84_000)),
};

interface EmptyConversation {
  token: string;
  path: string;
  inbound: { from: string; to: string };
  outbound: { from: string; to: string };
}

/** Creates a business and its owner's conversation with a new customer. */
export async function createEmptyConversation(): Promise<EmptyConversation> {
  const { owner, number } = await createTextingTeam('628');
  const customer = createCustomerNumber();
  const { id } = await callApi<Schemas['Conversation']>('POST', '/conversations', {
    token: owner.token,
    body: { numberId: number.id, to: customer },
  });
  return {
    token: owner.token,
    path: `/conversations/${id}`,
    inbound: { from: customer, to: number.e164 },
    outbound: { from: number.e164, to: customer },
  };
}

export async function choosePhotos(phone: Page, files: TextFile[]): Promise<void> {
  await phone.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}
