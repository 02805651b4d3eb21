import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { closeUserStorage, deleteUserStorage, openUserStorage } from '@/src/data/user-storage';
import { buildMemo } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';

import { startQueueSender } from './queue-sender';
import { enqueueChange, useMemoQueueStore } from './queue-store';

const MEMO_IDS = ['memo-1', 'memo-2'];
const RESPONSE_DELAY_MS = 100;
const DRAIN_DURATION_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Applies each operation id once. Each request consumes one of `faults`. */
function startModelServer(faults) {
  const appliedIds = [];
  async function handleRequest({ body, query }) {
    const { operationId, text } = body ?? query;
    const fault = faults.shift();
    if (fault === 'lost request') return buildNetworkFailure();
    if (typeof fault === 'number') return buildErrorResponse(fault, 'Try again later.');
    if (text === 'invalid') return buildErrorResponse(403, 'Not allowed.');
    if (!appliedIds.includes(operationId)) appliedIds.push(operationId);
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return fault === 'lost response' ? buildNetworkFailure() : { memo: buildMemo({ text }) };
  }
  fakeServer.on('POST /memos', handleRequest);
  for (const id of MEMO_IDS) {
    fakeServer.on(`PUT /memos/${id}`, handleRequest);
    fakeServer.on(`DELETE /memos/${id}`, handleRequest);
  }
  return appliedIds;
}

async function startApp(userId = 'maya') {
  await openUserStorage(userId);
  const stopSender = startQueueSender(new QueryClient());
  return () => {
    stopSender();
    closeUserStorage();
  };
}

function addChange({ kind = 'create', id = 'memo-1', text = 'valid' } = {}) {
  enqueueChange({ kind, memo: buildMemo({ id, text }), partyName: 'Dana Whitfield' });
  return useMemoQueueStore.getState().pending.at(-1);
}

const changeArbitrary = fc.record({
  kind: fc.constantFrom('create', 'update', 'delete'),
  id: fc.constantFrom(...MEMO_IDS),
  text: fc.constantFrom('valid', 'invalid'),
});
const stepsArbitrary = fc.array(
  fc.record({
    change: changeArbitrary,
    delayMs: fc.constantFrom(0, RESPONSE_DELAY_MS / 2, RESPONSE_DELAY_MS, 5000),
    isRestart: fc.boolean(),
  }),
);
const faultsArbitrary = fc.array(fc.constantFrom(null, 'lost request', 'lost response', 429, 503));

test('applies or rejects each change once, in order, despite faults and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      await deleteUserStorage('maya');
      const appliedIds = startModelServer([...faults]);
      const changes = [];
      let stopApp = await startApp();

      for (const { change, delayMs, isRestart } of steps) {
        changes.push(addChange(change));
        await jest.advanceTimersByTimeAsync(delayMs);
        if (!isRestart) continue;
        stopApp();
        stopApp = await startApp();
      }
      await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
      const queue = useMemoQueueStore.getState();
      stopApp();

      const isInvalid = ({ kind, memo }) => kind !== 'delete' && memo.text === 'invalid';
      const validChanges = changes.filter((change) => !isInvalid(change));
      expect(appliedIds).toEqual(validChanges.map(({ operationId }) => operationId));
      expect(queue).toEqual({
        pending: [],
        rejected: changes
          .filter(isInvalid)
          .map((change) => ({ ...change, reason: 'Not allowed.' })),
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('after a 401, a change waits for its own user', async () => {
  const appliedIds = startModelServer([401]);
  let stopApp = await startApp('maya');
  const { operationId } = addChange();
  await jest.advanceTimersByTimeAsync(0);
  stopApp();

  stopApp = await startApp('theo');
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
  stopApp();
  expect(appliedIds).toEqual([]);

  stopApp = await startApp('maya');
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
  stopApp();
  expect(appliedIds).toEqual([operationId]);
});

test('deleting an already deleted memo is not a rejection', async () => {
  startModelServer([404]);
  const stopApp = await startApp();

  addChange({ kind: 'delete' });
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(useMemoQueueStore.getState()).toEqual({ pending: [], rejected: [] });
  stopApp();
});
