import type { IconName } from '@/src/shared/ui/Icon';

import { formatPhoneNumber } from './phone-number';

const E164_PATTERN = /^\+\d{7,15}$/;

export interface RemotePartySource {
  /** E.164, a short code or sender name, or empty when the caller ID is withheld. */
  remote: string;
}

export interface RemoteParty {
  name: string;
  /** The E.164 number, or null if the party cannot be called. */
  phoneNumber: string | null;
  icon: IconName;
}

/** The single source of how screens name the outside party. */
export function describeRemoteParty({ remote }: RemotePartySource): RemoteParty {
  if (remote === '') return { name: 'Private caller', phoneNumber: null, icon: 'incognito' };
  if (!E164_PATTERN.test(remote)) return { name: remote, phoneNumber: null, icon: 'domain' };
  return { name: formatPhoneNumber(remote), phoneNumber: remote, icon: 'account' };
}
