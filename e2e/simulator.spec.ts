import type { Schemas } from '../src/api/types';
import { callApi, getSignInCode, signInDemoMember, signUp } from './support/api';
import { createBusiness } from './support/business';
import { expect, test } from './support/fixtures';
import { buyNumber } from './support/numbers';
import { placeOutboundCall } from './support/outbound-call';
import { callDemoLine, reachDemoVoicemail } from './support/simulator-page';

// A voicemail under one second counts as a missed call.
const SPEECH_DURATION_MS = 2_000;

async function getDemoVoicemailSeconds(remote: string): Promise<number> {
  const { token } = await signInDemoMember('owner');
  const { results } = await callApi<Schemas['CallPage']>('GET', '/calls', { token });
  return results.find((call) => call.remote === remote)?.voicemail?.durationSec ?? 0;
}

test('a caller hears the greeting and rings a member with a key', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  const greetingResponse = simulator.waitForResponse(/\/media\/.*\.m4a$/);

  await callDemoLine(simulator);
  expect((await greetingResponse).ok()).toBe(true);
  await simulator.keyboard.press('2');
  await expect(simulator.getByRole('status')).toHaveText('Ringing June Okafor');

  await simulator.getByRole('button', { name: 'Hang up' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Call ended');
});

test('a reload keeps the call', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await callDemoLine(simulator);

  await simulator.reload();

  await simulator.getByRole('button', { name: 'Hang up' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Call ended');
});

test('the sample voice becomes a voicemail', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await simulator.getByLabel('Your caller ID').fill('(303) 555-0161');
  await reachDemoVoicemail(simulator);

  await simulator.getByRole('button', { name: 'Sample voice' }).click();

  await expect(simulator.getByRole('status')).toHaveText('Voicemail sent');
  await expect.poll(() => getDemoVoicemailSeconds('+13035550161')).toBe(5);
});

test('the microphone records a voicemail', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await simulator.context().grantPermissions(['microphone']);
  await simulator.getByLabel('Your caller ID').fill('(303) 555-0162');
  await reachDemoVoicemail(simulator);

  await simulator.getByRole('button', { name: 'Microphone' }).click();
  await expect(simulator.getByText('Speak now')).toBeVisible();
  await simulator.waitForTimeout(SPEECH_DURATION_MS);
  await simulator.getByRole('button', { name: 'Hang up' }).click();

  await expect(simulator.getByRole('status')).toHaveText('Voicemail sent');
  await expect.poll(() => getDemoVoicemailSeconds('+13035550162')).toBeGreaterThan(0);
});

test('an answered outbound call shows the keypad tones', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  const { token } = await createBusiness({ ownerName: 'Theo Brandt' });
  const number = await buyNumber(token);
  const callId = await placeOutboundCall(token, number.id, '+13035550163');

  const row = simulator.getByRole('listitem').filter({ hasText: '(303) 555-0163' });
  await row.getByRole('button', { name: 'Answer' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Talking to Theo Brandt');
  await callApi('POST', `/calls/${callId}/dtmf`, { token, body: { digit: '4' } });

  await expect(simulator.getByText('They pressed 4')).toBeVisible();
  await simulator.getByRole('button', { name: 'Hang up' }).click();
  await expect(simulator.getByRole('status')).toHaveText('Call ended');
});

test('a fault can be turned on and off', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await simulator.getByLabel('Step').selectOption('Send SMS');

  await simulator.getByRole('button', { name: 'Turn on' }).click();
  const row = simulator.getByRole('listitem').filter({ hasText: 'Send SMS: Refuse' });
  await row.getByRole('button', { name: 'Turn off' }).click();

  await expect(row).toBeHidden();
});

test('a sign-in code is listed beside its address', async ({ openSimulator }) => {
  const simulator = await openSimulator();

  const { email } = await signUp();

  const row = simulator.getByRole('listitem').filter({ hasText: email });
  await expect(row).toContainText(await getSignInCode(email));
});

test('markup in a caller ID stays text', async ({ openSimulator }) => {
  const simulator = await openSimulator();
  await simulator.getByLabel('Your caller ID').fill('<b>Dana</b>');

  await callDemoLine(simulator);

  await expect(simulator.getByText('You: <b>Dana</b>')).toBeVisible();
  await simulator.getByRole('button', { name: 'Hang up' }).click();
});
