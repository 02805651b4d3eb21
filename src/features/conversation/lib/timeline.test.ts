import fc from 'fast-check';

import { keepFirstRows } from '@/src/api/page-limits';
import { buildOutboundEntry, buildTextEntry, buildTimelinePage } from '@/test/timeline-factories';

import { applyChange, listEntries } from './timeline';
import { buildRows } from './timeline-rows';

const buildEntryAt = (minute, version = 1) =>
  buildTextEntry(`text-${minute}`, { version, occurredAt: `2027-01-04T17:${minute}:00Z` });
const buildTimeline = (...pages) => ({ pages, pageParams: pages.map(() => ({})) });
const listIds = (timeline) => listEntries(timeline).map(({ id }) => id);

test('any order and repetition of responses and events gives the same timeline', () => {
  const initialTimeline = buildTimeline(
    buildTimelinePage([buildEntryAt(18), buildEntryAt(16)], { nextCursor: 'second' }),
    buildTimelinePage([buildEntryAt(15, 2), buildEntryAt(13)], { nextCursor: 'third' }),
  );
  const minute = fc.integer({ min: 10, max: 21 });
  const change = fc.oneof(
    fc.tuple(minute, fc.nat(4)).map((args) => ({ entry: buildEntryAt(...args) })),
    minute.map((value) => ({ removedId: `text-${value}` })),
  );
  const orderings = fc
    .array(change, { maxLength: 20 })
    .chain((changes) =>
      fc.tuple(
        fc.constant(changes),
        fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
      ),
    );

  fc.assert(
    fc.property(orderings, ([changes, shuffledChanges]) => {
      expect(listEntries(shuffledChanges.reduce(applyChange, initialTimeline))).toEqual(
        listEntries(changes.reduce(applyChange, initialTimeline)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [10, { nextCursor: 'older' }],
  [20, { previousCursor: 'newer' }],
])('an entry at minute %i waits for its page when the cursors are %j', (minute, cursors) => {
  const timeline = buildTimeline(buildTimelinePage([buildEntryAt(15)], cursors));

  expect(listIds(applyChange(timeline, { entry: buildEntryAt(minute) }))).toEqual(['text-15']);
});

test('dropping old pages also drops the entries that events added to them', () => {
  const timeline = buildTimeline(
    buildTimelinePage([buildEntryAt(18)], { nextCursor: 'second' }),
    buildTimelinePage([buildEntryAt(12)]),
  );

  const patchedTimeline = applyChange(timeline, { entry: buildEntryAt(13) });

  expect(listIds(keepFirstRows(patchedTimeline, 1))).toEqual(['text-18']);
});

test('entries one microsecond apart keep their order', () => {
  const page = buildTimelinePage([
    buildTextEntry('a', { occurredAt: '2027-01-04T17:00:00.000001Z' }),
    buildTextEntry('b', { occurredAt: '2027-01-04T17:00:00Z' }),
  ]);

  expect(listIds(buildTimeline(page))).toEqual(['b', 'a']);
});

describe('rows', () => {
  const buildRowsOf = (entries, sources = {}) =>
    buildRows({ entries, hasOlderEntries: false, firstUnreadAt: null, ...sources });

  test('a group ends after a gap of more than five minutes', () => {
    const [, ...rows] = buildRowsOf([10, 15, 21].map((minute) => buildEntryAt(minute)));

    expect(rows.map((row) => row.isLastInGroup)).toEqual([false, true, true]);
  });

  test('a text keeps its caption when the next one has another state', () => {
    const states = ['delivered', 'delivered', 'queued'];
    const [, ...rows] = buildRowsOf(
      states.map((state, index) => buildOutboundEntry(`${index}`, { message: { state } })),
    );

    expect(rows.map((row) => row.hasCaption)).toEqual([false, true, true]);
  });

  test('dividers precede a new day and the first unread entry', () => {
    const laterEntry = buildTextEntry('later', { occurredAt: '2027-01-06T17:00:00Z' });

    const rows = buildRowsOf([buildEntryAt(10), laterEntry], {
      hasOlderEntries: true,
      firstUnreadAt: laterEntry.occurredAt,
    });

    expect(rows.map((row) => row.type)).toEqual(['message', 'day', 'unread', 'message']);
  });
});
