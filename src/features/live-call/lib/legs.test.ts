import fc from 'fast-check';

import { buildCall, buildLeg } from '@/test/factories';

import { mergeCall, mergeLeg, selectCurrentLeg } from './legs';
import { isAwaitingBlindTransfer } from './transfers';

const LIFECYCLES = [
  [{ state: 'ringing' }, { state: 'ended', endReason: 'answered_elsewhere' }],
  ...['device-1', 'device-2'].map((deviceId) => [
    { state: 'ringing' },
    { state: 'connecting', deviceId },
    { state: 'connected', deviceId },
    { state: 'ended', deviceId, endReason: 'call_ended' },
  ]),
];

const historyArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...LIFECYCLES), fc.integer({ min: 1, max: 4 })), { minLength: 1 })
  .map((calls) =>
    calls.flatMap(([lifecycle, updateCount], callIndex) =>
      lifecycle.slice(0, updateCount).map((fields, version) =>
        buildLeg({
          ...fields,
          id: `leg-${callIndex}`,
          call: buildCall({
            id: `call-${callIndex}`,
            version,
            startedAt: new Date(callIndex % 3).toISOString(),
          }),
        }),
      ),
    ),
  );

const deliveryArbitrary = historyArbitrary.chain((history) =>
  fc.subarray(history).chain((duplicates) => {
    const updates = [...history, ...duplicates];
    return fc.tuple(
      fc.constant(history),
      fc.shuffledSubarray(updates, { minLength: updates.length }),
    );
  }),
);

test('any order and repetition of leg updates gives the same screen state', () => {
  fc.assert(
    fc.property(deliveryArbitrary, ([history, deliveredUpdates]) => {
      const expectedLegs = Object.fromEntries(history.map((leg) => [leg.id, leg]));
      const legs = deliveredUpdates.reduce(mergeLeg, {});

      expect(legs).toEqual(expectedLegs);
      expect(selectCurrentLeg(legs, 'device-1')).toEqual(
        selectCurrentLeg(expectedLegs, 'device-1'),
      );
    }),
    { seed: 1 },
  );
});

const TRANSFER = { state: 'ringing', targetId: 'member-june', targetName: 'June Okafor' };
const BLIND_LEG = { state: 'ended', deviceId: 'device-1', endReason: 'transferred' };
const TRANSFER_OUTCOMES = [
  { leg: BLIND_LEG, call: { memberId: 'member-june', transferredFromId: 'member-maya' } },
  { leg: { id: 'leg-2' }, call: { transfer: { ...TRANSFER, state: 'returning' } } },
  { leg: BLIND_LEG, call: { state: 'ended', recordingStartedAt: null } },
];

function buildBlindTransferHistory(outcome) {
  const connectedLeg = { state: 'connected', deviceId: 'device-1' };
  const baseCall = buildCall({ memberId: 'member-maya', recordingStartedAt: '2027-01-10T09:00Z' });
  return [
    { leg: connectedLeg, call: { recordingStartedAt: null } },
    { leg: connectedLeg },
    { leg: BLIND_LEG, call: { transfer: TRANSFER } },
    outcome,
  ].map(({ leg, call }, version) => buildLeg({ ...leg, call: { ...baseCall, ...call, version } }));
}

const transferDeliveryArbitrary = fc.constantFrom(...TRANSFER_OUTCOMES).chain((outcome) => {
  const history = buildBlindTransferHistory(outcome);
  const updates = [...history, ...history];
  return fc.tuple(
    fc.constant(history.at(-1)),
    fc.shuffledSubarray(updates, { minLength: updates.length }),
  );
});

test('any order and repetition of a blind transfer’s updates gives its outcome', () => {
  fc.assert(
    fc.property(transferDeliveryArbitrary, ([expectedLeg, deliveredUpdates]) => {
      const legs = deliveredUpdates.reduce(mergeLeg, {});
      const shownLeg = selectCurrentLeg(legs, 'device-1') ?? legs['leg-1'];

      expect(shownLeg).toEqual(expectedLeg);
      expect(isAwaitingBlindTransfer(shownLeg, 'member-maya')).toBe(false);
    }),
    { seed: 1 },
  );
});

test('a leg update still applies after a newer update of its call', () => {
  const legs = mergeCall(mergeLeg({}, buildLeg()), buildCall({ version: 3 }));

  const mergedLegs = mergeLeg(legs, buildLeg({ state: 'ended', call: buildCall({ version: 2 }) }));

  expect(mergedLegs['leg-1']).toMatchObject({ state: 'ended', call: { version: 3 } });
});

const olderLeg = buildLeg({ id: 'older', call: buildCall({ startedAt: '2027-01-10T09:00:00Z' }) });
const newerLeg = buildLeg({ id: 'newer', call: buildCall({ startedAt: '2027-01-10T09:00:05Z' }) });

test('the oldest of several ringing legs is current', () => {
  expect(selectCurrentLeg({ newerLeg, olderLeg }, 'device-1')).toBe(olderLeg);
});

test('a leg connected on this device takes priority over an older ringing leg', () => {
  const connectedLeg = { ...newerLeg, state: 'connected', deviceId: 'device-1' };

  expect(selectCurrentLeg({ olderLeg, connectedLeg }, 'device-1')).toBe(connectedLeg);
});
