import type { Port } from '@/src/api/ports';

export const PORT_STATE_LABELS: Record<Port['state'], string> = {
  submitted: 'Submitted',
  in_review: 'In review',
  approved: 'Approved',
  completed: 'Completed',
  rejected: 'Rejected',
};

export function isPortOpen({ state }: Port): boolean {
  return state !== 'completed' && state !== 'rejected';
}
