import type { UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { StoreApi, UseBoundStore } from 'zustand';

import type { Contact } from '@/src/api/contacts';
import { isNoConnectionError } from '@/src/api/errors';
import type { Page } from '@/src/api/paged-cache';
import type { Call } from '@/src/api/types';

import { createUserStore } from './user-storage';

export const MAX_SNAPSHOT_CALL_COUNT = 200;
/** In UTF-16 code units of at most 3 bytes each. Android cannot read a row over 2 MB. */
export const MAX_SNAPSHOT_LENGTH = 600_000;

/** The start of a server list, saved for offline reading and search. */
export interface Snapshot<Row> {
  /** Null until the first sync. */
  rows: Row[] | null;
  /** Whether `rows` is the whole list. */
  isComplete: boolean;
  /** Another version of the app may expect another shape of row, and discards the snapshot. */
  appVersion?: string;
}

function createSnapshotStore<Row>(name: string): UseBoundStore<StoreApi<Snapshot<Row>>> {
  const appVersion = Constants.expoConfig?.version;
  return createUserStore<Snapshot<Row>>(
    name,
    () => ({ rows: null, isComplete: false, appVersion }),
    {
      merge: (saved, initial) => {
        const snapshot = saved as Snapshot<Row> | undefined;
        return snapshot && snapshot.appVersion === appVersion ? snapshot : initial;
      },
    },
  );
}

export const useCallSnapshot = createSnapshotStore<Call>('call-snapshot');
export const useContactSnapshot = createSnapshotStore<Contact>('contact-snapshot');

/** Keeps the first rows of `page` that fit in `maxRowCount` and `MAX_SNAPSHOT_LENGTH`. */
export function buildSnapshot<Row>(page: Page<Row>, maxRowCount = Infinity): Snapshot<Row> {
  const rows: Row[] = [];
  let length = 0;
  for (const row of page.results.slice(0, maxRowCount)) {
    length += JSON.stringify(row).length + ','.length;
    if (length > MAX_SNAPSHOT_LENGTH) break;
    rows.push(row);
  }
  return { rows, isComplete: page.nextCursor === null && rows.length === page.results.length };
}

/** Returns `savedRow` until the server answers `query`, with either data or an error. */
export function getDetailOrSavedRow<Detail, Row>(
  { data, error }: UseQueryResult<Detail>,
  savedRow: Row | undefined,
): Detail | Row | undefined {
  if (data !== undefined) return data;
  return error === null || isNoConnectionError(error) ? savedRow : undefined;
}
