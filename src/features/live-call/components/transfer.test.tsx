import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildConnectedLeg, buildEmployee, buildLeg, buildMember } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const TRANSFER_ROUTE = 'POST /calls/call-1/transfer';
const MAYA = { memberId: 'member-maya', memberName: 'Maya Chen' };
const THEO = { memberId: 'member-theo', memberName: 'Theo Brooks' };
const JUNE = buildEmployee({ id: 'member-june', displayName: 'June Okafor', extension: '803' });
const TEAM = [buildMember(), buildEmployee(), JUNE];

/** Builds Maya's leg of a call with Dana. `state` is that of a transfer to June, or null. */
function buildTransferLeg(state, callOverrides = {}) {
  return buildConnectedLeg({
    ...MAYA,
    contact: { id: 'contact-dana', name: 'Dana Whitfield', company: '' },
    transfer: state && { state, targetId: JUNE.id, targetName: JUNE.displayName },
    ...callOverrides,
  });
}

function buildBlindLeg(state, callOverrides) {
  return { ...buildTransferLeg(state, callOverrides), state: 'ended', endReason: 'transferred' };
}

function buildFailedTransferDetail(kind) {
  const steps = [
    { kind: 'started_transfer', names: ['Maya Chen', 'June Okafor'] },
    { kind, names: ['June Okafor'] },
  ];
  return { ...buildTransferLeg(null, { version: 0 }).call, steps };
}

function renderCall(leg, responses = {}) {
  return renderApp('/dialpad', {
    responses: { 'GET /calls/live': [leg], 'GET /members': TEAM, ...responses },
  });
}

async function openTransferSheet(responses) {
  await renderCall(buildTransferLeg(null), responses);
  await pressButton('Transfer');
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Name or extension'), query);
}

async function startBlindTransfer(responses) {
  await openTransferSheet({ [TRANSFER_ROUTE]: buildBlindLeg('ringing'), ...responses });
  await pressButton('Transfer now', 'radio');
  await pressButton(/June Okafor/, 'radio');
  await pressButton('Transfer to June');
}

describe('the transfer sheet', () => {
  test.each(['803', ' Ext. 803', 'JUNE '])('the query "%s" selects its match', async (query) => {
    await openTransferSheet({ [TRANSFER_ROUTE]: buildTransferLeg('ringing') });

    typeQuery(query);
    await pressButton('Call June first');

    const [request] = fakeServer.getRequests(TRANSFER_ROUTE);
    expect(request.body).toEqual({ targetId: JUNE.id, isAnnounced: true });
    expect(screen.getByText('Calling June…')).toBeOnTheScreen();
  });

  test.each([
    ['899', 'Nobody on your team has extension 899.'],
    ['801', 'That’s your own extension.'],
    ['Zed', 'No teammate matches “Zed”.'],
  ])('the query "%s" explains why it has no match', async (query, message) => {
    await openTransferSheet();

    typeQuery(query);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'offline' }, 'Offline'],
    [{ isOnCall: true }, 'On a call'],
  ])('a selected teammate who changes to %o is deselected', async (fields, reason) => {
    await openTransferSheet();
    await pressButton(/June Okafor/, 'radio');

    await emitSocketEvent('member.updated', { ...JUNE, ...fields });

    expect(screen.getByText(`Ext. 803 · ${reason}`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a teammate' })).toBeDisabled();
  });

  test('a team of one gets an explanation', async () => {
    await openTransferSheet({ 'GET /members': [buildMember()] });

    expect(screen.getByText('No teammates yet')).toBeOnTheScreen();
  });

  test('a refusal is shown and the selection is kept', async () => {
    await startBlindTransfer({ [TRANSFER_ROUTE]: buildErrorResponse(409, 'June is offline.') });

    expect(screen.getByText('June is offline.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /June Okafor/ })).toBeChecked();
  });
});

describe('an announced transfer', () => {
  test.each([
    [
      'consulting',
      null,
      { memberId: JUNE.id, memberName: 'June Okafor' },
      'Transferred to June Okafor',
    ],
    ['ringing', 'ringing', {}, 'Transferring to June…'],
  ])('Complete while %s shows its outcome', async (state, nextState, fields, expectedText) => {
    const endedLeg = buildBlindLeg(nextState, { ...fields, version: 2 });
    await renderCall(buildTransferLeg(state), { 'POST /calls/call-1/transfer/complete': endedLeg });

    await pressButton('Complete transfer');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Complete does not end a call whose transfer has just failed', async () => {
    await renderCall(buildTransferLeg('consulting'), {
      'POST /calls/call-1/transfer/complete': buildTransferLeg(null, { version: 2 }),
    });

    await pressButton('Complete transfer');

    expect(screen.getByRole('button', { name: 'Transfer' })).toBeOnTheScreen();
  });

  test('Cancel resumes the call', async () => {
    await renderCall(buildTransferLeg('consulting'), {
      'DELETE /calls/call-1/transfer': buildTransferLeg(null, { version: 2 }),
    });

    await pressButton('Cancel transfer');

    expect(screen.getByText('You’re back with Dana.')).toBeOnTheScreen();
  });

  test.each([
    ['declined', 'June declined'],
    ['no_answer', 'June didn’t answer'],
    ['hung_up', 'June hung up'],
  ])('the step %s is given as the reason for resuming', async (kind, reason) => {
    await renderCall(buildTransferLeg('ringing'), {
      'GET /calls/call-1': buildFailedTransferDetail(kind),
    });

    await emitSocketEvent('leg.updated', buildTransferLeg(null, { version: 2 }));

    expect(await screen.findByText(`${reason}. You’re back with Dana.`)).toBeOnTheScreen();
  });
});

describe('a blind transfer', () => {
  test('the screen stays open while the target rings', async () => {
    await startBlindTransfer();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Transferring to June…')).toBeOnTheScreen();
  });

  test.each([
    ['Transferred to June Okafor', { memberId: JUNE.id, memberName: JUNE.displayName }],
    ['Sent to voicemail', {}],
    ['Call ended', { state: 'ended', endedAt: '2027-01-10T09:00:00Z' }],
  ])('the outcome "%s" is shown', async (outcome, fields) => {
    await startBlindTransfer();

    await emitSocketEvent('leg.updated', buildBlindLeg(null, { version: 2, ...fields }));

    expect(screen.getByText(outcome)).toBeOnTheScreen();
  });

  test('a returning call rings with the reason', async () => {
    await startBlindTransfer({ 'GET /calls/call-1': buildFailedTransferDetail('no_answer') });

    const { call } = buildTransferLeg('returning', { version: 2 });
    await emitSocketEvent('leg.updated', buildLeg({ id: 'leg-2', call }));

    expect(await screen.findByText('June didn’t answer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  });
});

describe('the target', () => {
  test('the incoming screen says who is transferring whom', async () => {
    await renderCall(buildLeg({ call: buildTransferLeg('ringing', THEO).call }));

    expect(screen.getByText('Theo is transferring Dana Whitfield')).toBeOnTheScreen();
  });

  test('consulting changes to the normal call on completion', async () => {
    await renderCall(buildTransferLeg('consulting', THEO));
    expect(screen.getByText('Talking to Theo')).toBeOnTheScreen();

    const fields = { version: 2, transferredFromName: 'Theo Brooks' };
    await emitSocketEvent('leg.updated', buildTransferLeg(null, fields));

    expect(screen.getByText('Transferred by Theo')).toBeOnTheScreen();
  });
});
