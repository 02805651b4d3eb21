import { buildEventEntry } from '@/test/timeline-factories';

import { describeEvent } from './event-description';

const byTheo = { actorId: 'member-theo', actorName: 'Theo Brooks' };
const withoutActor = { actorId: null, actorName: null };
const toTheo = { assigneeId: 'member-theo', assigneeName: 'Theo Brooks' };

test.each([
  ['assigned', toTheo, 'You assigned this to Theo'],
  ['assigned', { ...byTheo, assigneeId: 'member-maya' }, 'Theo assigned this to you'],
  ['assigned', { ...byTheo, ...toTheo }, 'Theo took this conversation'],
  ['assigned', withoutActor, 'Assigned to a former teammate'],
  ['unassigned', withoutActor, 'Unassigned'],
  ['marked_done', byTheo, 'Theo marked this done'],
  ['reopened', {}, 'You reopened this'],
  ['reopened', withoutActor, 'Reopened'],
])('%s with %j reads %j', (kind, overrides, expectedDescription) => {
  expect(describeEvent(kind, buildEventEntry(kind, overrides), 'member-maya')).toBe(
    expectedDescription,
  );
});
