import type { Block } from '@/src/api/blocked-numbers';

export function describeBlock({
  reason,
  reportCount,
  markedByName,
}: Block & { markedByName?: string | null }): string {
  return reason === 'reported'
    ? `Reported as spam ${reportCount.toLocaleString('en-US')} times`
    : `Marked as spam by ${markedByName ?? 'your team'}`;
}
