import { useBusiness, useCurrentMember } from '@/src/shared/hooks/useSession';

import { getGreetingName } from '../lib/greeting-name';
import type { PlaceholderValues } from '../lib/placeholders';

export function usePlaceholderValues(
  contact: { name: string; company?: string } | null,
): PlaceholderValues {
  const { displayName } = useCurrentMember();
  return {
    firstName: contact && getGreetingName(contact.name, contact.company),
    senderName: getGreetingName(displayName) ?? displayName,
    businessName: useBusiness().name,
  };
}
