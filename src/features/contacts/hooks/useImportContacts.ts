import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { CONTACTS_QUERY_KEY, importContacts, type ImportOutcome } from '@/src/api/contacts';
import type { AddressBookEntry } from '@/src/services';

/** The server's limit on the entries of one request. */
const BATCH_SIZE = 200;

export interface ContactImport {
  /** Undefined until every selected entry has an outcome. */
  outcomes: ImportOutcome[] | undefined;
  error: Error | null;
  isPending: boolean;
  startImport: (entries: AddressBookEntry[]) => void;
}

/** Imports in batches. After a failure, the next attempt sends only the entries that remain. */
export function useImportContacts(): ContactImport {
  const queryClient = useQueryClient();
  const [outcomesById] = useState(() => new Map<string | undefined, ImportOutcome>());

  const { data, error, isPending, mutate } = useMutation({
    mutationFn: async (entries: AddressBookEntry[]) => {
      const remainingEntries = entries.filter(({ id }) => !outcomesById.has(id));
      for (let start = 0; start < remainingEntries.length; start += BATCH_SIZE) {
        const batch = remainingEntries.slice(start, start + BATCH_SIZE);
        const outcomes = await importContacts(
          batch.map(({ name, company, phones }) => ({ name, company, phones })),
        );
        outcomes.forEach((outcome, index) => outcomesById.set(batch[index]?.id, outcome));
      }
      return [...outcomesById.values()];
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY }),
  });
  return { outcomes: data, error, isPending, startImport: mutate };
}
