import { expect, type Page } from '@playwright/test';

/** Calls the demo business's main line from the simulator page, and waits for its greeting. */
export async function callDemoLine(simulator: Page): Promise<void> {
  await simulator.getByRole('radio', { name: '(415) 555-0132' }).check();
  await simulator.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(simulator.getByRole('status')).toHaveText('You hear the greeting');
}

/** Calls the demo line, presses its voicemail key and waits for the tone. */
export async function reachDemoVoicemail(simulator: Page): Promise<void> {
  await callDemoLine(simulator);
  await simulator.getByRole('button', { name: '9', exact: true }).click();
  await expect(simulator.getByRole('status')).toHaveText('Recording your voicemail');
}

/** Switches the simulator page to the thread between the sender `from` and the business's `to`. */
export async function openThread(
  simulator: Page,
  { from, to }: { from: string; to: string },
): Promise<void> {
  await simulator.getByRole('tab', { name: 'Text' }).click();
  await simulator.getByLabel('To', { exact: true }).selectOption(to);
  await simulator.getByLabel('From', { exact: true }).fill(from);
}

export async function submitText(simulator: Page, body: string): Promise<void> {
  await simulator.getByLabel('Text message').fill(body);
  await simulator.getByRole('button', { name: 'Send', exact: true }).click();
}
