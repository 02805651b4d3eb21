import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { callApi, signInDemoMember } from '../support/api';
import { createBusiness } from '../support/business';
import { expect, test } from '../support/fixtures';
import { buyNumber } from '../support/numbers';
import { placeOutboundCall } from '../support/outbound-call';
import { captureScreen } from '../support/screenshots';
import { setFault } from '../support/simulator';
import {
  callDemoLine,
  openThread,
  reachDemoVoicemail,
  submitText,
} from '../support/simulator-page';
import { createCustomerNumber, readSamplePhoto } from '../support/texts';

const LONG_NAME = 'Harbor Plumbing, Heating and Drain Cleaning of San Francisco';

async function captureDesktopAndPhone(simulator: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await simulator.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}-desktop.png`;
    await simulator.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
      fullPage: true,
    });
  }
  await captureScreen(simulator, name);
}

test('simulator: a call through the menu', async ({ openSimulator }) => {
  const { token } = await signInDemoMember('owner');
  await callApi('PUT', '/session/push-token', {
    token,
    body: { pushToken: 'ExponentPushToken[simulator]' },
  });
  const simulator = await openSimulator();
  await expect(simulator.getByRole('radio').first()).toBeChecked();
  await captureDesktopAndPhone(simulator, 'simulator-dial');

  await callDemoLine(simulator);
  await captureDesktopAndPhone(simulator, 'simulator-greeting');

  await simulator.keyboard.press('1');
  await expect(simulator.getByRole('status')).toContainText('Ringing Maya Chen');
  await expect(simulator.getByText('Maya Chen ·').first()).toBeVisible();
  await captureDesktopAndPhone(simulator, 'simulator-ringing');
  await simulator.getByRole('button', { name: 'Hang up' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Call ended');
});

test('simulator: voicemail', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await reachDemoVoicemail(simulator);
  await captureDesktopAndPhone(simulator, 'simulator-voicemail');

  await simulator.getByRole('button', { name: 'Sample voice' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Voicemail sent');
  await captureDesktopAndPhone(simulator, 'simulator-ended');
});

test('simulator: an outbound call and a fault', async ({ openSimulator }) => {
  const { token } = await createBusiness({ name: LONG_NAME });
  const number = await buyNumber(token);
  await setFault('send_sms', 'refuse', number.e164);
  await placeOutboundCall(token, number.id, '+12025550143');
  const simulator = await openSimulator();
  const answerButton = simulator
    .getByRole('listitem')
    .filter({ hasText: LONG_NAME })
    .getByRole('button', { name: 'Answer' });
  await expect(answerButton).toBeVisible();
  await captureDesktopAndPhone(simulator, 'simulator-outbound');

  await answerButton.click();
  await expect(simulator.getByRole('status')).toHaveText('Talking to Maya Chen');
  await captureDesktopAndPhone(simulator, 'simulator-connected');
  await simulator.getByRole('button', { name: 'Hang up' }).click();
  await setFault('send_sms', null, number.e164);
});

test('simulator: errors', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await simulator.getByLabel('Your caller ID').clear();
  await simulator.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(simulator.getByText('Enter a caller ID')).toBeVisible();
  await simulator.context().setOffline(true);
  await expect(simulator.getByText('Trying again')).toBeVisible();
  await captureDesktopAndPhone(simulator, 'simulator-errors');
});

test('simulator: texting', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  const thread = simulator.getByRole('log');
  await openThread(simulator, { from: '(415) 555-0118', to: '+14155550132' });
  await expect(thread.getByRole('img')).toBeVisible();
  await captureDesktopAndPhone(simulator, 'simulator-thread');

  const number = await buyNumber((await createBusiness({ name: LONG_NAME })).token);
  await openThread(simulator, { from: createCustomerNumber(), to: number.e164 });
  await expect(thread).toContainText('No texts yet');
  await captureDesktopAndPhone(simulator, 'simulator-thread-empty');

  const fileInput = simulator.locator('input[type=file]');
  const quote = { name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };
  await fileInput.setInputFiles([await readSamplePhoto(), quote]);
  await submitText(simulator, 'Here’s the leak');
  await expect(thread.getByRole('img')).toBeVisible();
  await simulator.context().setOffline(true);
  await fileInput.setInputFiles(quote);
  await submitText(simulator, 'And the quote that another plumber gave us last week');
  await expect(simulator.getByRole('tabpanel').getByRole('alert')).toBeVisible();
  await captureDesktopAndPhone(simulator, 'simulator-thread-error');
});
