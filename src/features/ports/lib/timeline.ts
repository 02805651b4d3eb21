import type { Port } from '@/src/api/ports';

const PROGRESS_STATES: Port['state'][] = ['submitted', 'in_review', 'approved', 'completed'];

export interface TimelineStep {
  state: Port['state'];
  status: 'done' | 'current' | 'upcoming' | 'failed';
  /** Undefined for a state that the carrier has not reported. */
  occurredAt?: string;
}

/** A rejected port lists only the states that it reached. Any other port lists all four. */
export function listTimelineSteps(port: Port): TimelineStep[] {
  const datesByState = new Map(port.timeline.map((entry) => [entry.state, entry.occurredAt]));
  const isRejected = port.state === 'rejected';
  const states = isRejected
    ? [...PROGRESS_STATES.filter((state) => datesByState.has(state)), port.state]
    : PROGRESS_STATES;
  const currentIndex = states.indexOf(port.state);

  function getStatus(index: number): TimelineStep['status'] {
    if (index !== currentIndex) return index < currentIndex ? 'done' : 'upcoming';
    if (isRejected) return 'failed';
    return port.state === 'in_review' ? 'current' : 'done';
  }

  return states.map((state, index) => ({
    state,
    status: getStatus(index),
    occurredAt: datesByState.get(state),
  }));
}
