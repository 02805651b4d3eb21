import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getContact, getContactQueryKey, type Contact } from '@/src/api/contacts';
import { isNotFoundError } from '@/src/api/errors';

async function findContact(contactId: string): Promise<Contact | null> {
  try {
    return await getContact(contactId);
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}

/** The data is null once the contact has been deleted. */
export function useContact(contactId: string): UseQueryResult<Contact | null> {
  return useQuery({
    queryKey: getContactQueryKey(contactId),
    queryFn: () => findContact(contactId),
  });
}
