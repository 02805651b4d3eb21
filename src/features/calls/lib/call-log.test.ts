import fc from 'fast-check';

import { buildCall } from '@/test/factories';

import { applyCallToLog } from './call-log';

const ALL_CALLS = { filter: 'all' };
const buildCallAt = (hour, overrides = {}) =>
  buildCall({
    id: `call-${hour}`,
    startedAt: new Date(2027, 0, 9, hour).toISOString(),
    ...overrides,
  });
const buildLog = (results, nextCursor = null) => ({
  pages: [{ results, nextCursor }],
  pageParams: [undefined],
});

test('updates in any order leave one row per call, newest first, at its highest version', () => {
  const updates = [1, 2, 3].flatMap((hour) =>
    [1, 2, 2].map((version) => buildCallAt(hour, { version })),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(updates, { minLength: updates.length }), (calls) => {
      const log = calls.reduce((log, call) => applyCallToLog(log, ALL_CALLS, call), buildLog([]));

      expect(log).toEqual(buildLog([3, 2, 1].map((hour) => buildCallAt(hour, { version: 2 }))));
    }),
    { seed: 1 },
  );
});

test('a call older than the loaded pages is left for its own page', () => {
  const log = buildLog([buildCallAt(5)], 'cursor');

  expect(applyCallToLog(log, ALL_CALLS, buildCallAt(1))).toEqual(log);
});

test.each([
  [{ filter: 'missed' }, 'missed', 1],
  [{ filter: 'missed' }, 'voicemail', 1],
  [{ filter: 'missed' }, 'ended', 0],
  [{ filter: 'voicemail' }, 'missed', 0],
  [{ filter: 'all', numberId: 'number-other' }, 'ended', 0],
])('the log for %j given a call in state %s has %i rows', (params, state, expectedRowCount) => {
  const log = applyCallToLog(buildLog([]), params, buildCallAt(1, { state }));

  expect(log.pages[0].results).toHaveLength(expectedRowCount);
});
