import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import type { DeliveryOutcome, Thread, ThreadText } from '../../server/dev/simulator/static/types';
import type { Schemas } from '../../src/api/types';
import { callApi } from './api';
import { addEmployee, createBusiness, type MemberAccount } from './business';
import { buyNumber } from './numbers';

const CUSTOMER_AREA_CODES = ['213', '305', '312', '404', '512', '602', '617', '702', '713', '801'];
// An area code has 100 numbers for sale, which the whole suite would exhaust.
const BUSINESS_AREA_CODES = ['216', '314', '317', '410', '412'];
const SAMPLE_PHOTO_PATH = 'dev/demo/photos/water-heater.jpg';

/** The same shape as a file for Playwright's `setInputFiles`. */
export interface TextFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Route {
  from: string;
  to: string;
}

export interface TextingTeam {
  /** Maya Chen. */
  owner: MemberAccount;
  /** Theo Brandt, who may use `number`. */
  employee: MemberAccount;
  number: Schemas['PhoneNumber'];
}

/** Creates a business with one number and two members. */
export async function createTextingTeam(): Promise<TextingTeam> {
  const areaCode = BUSINESS_AREA_CODES[randomInt(BUSINESS_AREA_CODES.length)];
  const owner = await createBusiness();
  const number = await buyNumber(owner.token, areaCode);
  return { owner, number, employee: await addEmployee(owner) };
}

let customerIndex = randomInt(CUSTOMER_AREA_CODES.length * 100);

/** Returns a number in E.164. It repeats only after 1,000 calls in one worker. */
export function createCustomerNumber(): string {
  customerIndex += 1;
  const areaCode = CUSTOMER_AREA_CODES[customerIndex % CUSTOMER_AREA_CODES.length];
  const line = Math.floor(customerIndex / CUSTOMER_AREA_CODES.length) % 100;
  return `+1${areaCode}55501${String(line).padStart(2, '0')}`;
}

export async function readSamplePhoto(): Promise<TextFile> {
  const buffer = await readFile(path.join(SERVER_DIRECTORY, SAMPLE_PHOTO_PATH));
  return { name: 'water-heater.jpg', mimeType: 'image/jpeg', buffer };
}

/** Texts the business number `to`. `from` is a phone number, a short code or a name. */
export function sendCustomerText({
  from,
  to,
  body = '',
  files = [],
}: Route & { body?: string; files?: TextFile[] }): Promise<void> {
  const form = new FormData();
  form.append('sender', from);
  form.append('businessNumber', to);
  form.append('body', body);
  for (const { name, mimeType, buffer } of files) {
    form.append('files', new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
  }
  return callApi('POST', '/dev/texts', { body: form });
}

/** Returns the texts that reached the customer `to` from the business number `from`, oldest first. */
export async function listReceivedTexts({ from, to }: Route): Promise<ThreadText[]> {
  const query = new URLSearchParams({ sender: to, businessNumber: from });
  const { texts } = await callApi<Thread>('GET', `/dev/texts?${query}`);
  return texts.filter((text) => text.direction === 'received');
}

export async function listReceivedBodies(route: Route): Promise<string[]> {
  return (await listReceivedTexts(route)).map(({ body }) => body);
}

/** Sets the outcome of every later text to `phoneNumber`, from any business. */
export function setDeliveryOutcome(phoneNumber: string, outcome: DeliveryOutcome): Promise<void> {
  return callApi('PUT', '/dev/texts/outcome', { body: { sender: phoneNumber, outcome } });
}

/**
 * Stores `count` unread texts from the customer `from`, a minute apart and without pushes: "Text 1"
 * is the oldest, and "Text <count>" is a minute old. Call it before any other text of the two.
 */
export function fillConversation({ from, to, count }: Route & { count: number }): Promise<void> {
  const body = { sender: from, businessNumber: to, count };
  return callApi('POST', '/dev/texts/history', { body });
}
