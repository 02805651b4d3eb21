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
