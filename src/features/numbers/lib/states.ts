import type { Port } from '@/src/api/ports';
import type { PhoneNumber } from '@/src/api/types';
import type { Tone } from '@/src/theme';

interface StateBadge {
  label: string;
  tone: Tone;
}

export const NUMBER_BADGES: Record<PhoneNumber['state'], StateBadge> = {
  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  porting: { label: 'Porting', tone: 'warning' },
  released: { label: 'Released', tone: 'neutral' },
  suspended: { label: 'Suspended', tone: 'error' },
};

export const PORT_BADGES: Record<Port['state'], StateBadge> = {
  submitted: { label: 'Submitted', tone: 'warning' },
  in_review: { label: 'In review', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
};
