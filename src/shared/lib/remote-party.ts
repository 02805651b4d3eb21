import type { Schemas } from '@/src/api/types';
import type { IconName } from '@/src/shared/ui/Icon';

import { formatPhoneNumber } from './phone-number';

const E164_PATTERN = /^\+\d{7,15}$/;

export interface RemotePartySource {
  /** E.164, a short code or sender name, or empty when the caller ID is withheld. */
  remote: string;
  contact: Schemas['ContactSummary'] | null;
}

export interface RemoteParty {
  name: string;
  /** A contact's company and number, or null if `name` already is the number. */
  detail: string | null;
  /** The E.164 number, or null if the party cannot be called. */
  phoneNumber: string | null;
  icon: IconName;
}

/** The single source of how screens name the outside party. */
export function describeRemoteParty({ remote, contact }: RemotePartySource): RemoteParty {
  if (remote === '') {
    return { name: 'Private caller', detail: null, phoneNumber: null, icon: 'incognito' };
  }
  if (!E164_PATTERN.test(remote)) {
    return { name: remote, detail: null, phoneNumber: null, icon: 'domain' };
  }
  const formattedNumber = formatPhoneNumber(remote);
  return {
    name: contact?.name ?? formattedNumber,
    detail: contact ? [contact.company, formattedNumber].filter(Boolean).join(' · ') : null,
    phoneNumber: remote,
    icon: 'account',
  };
}
