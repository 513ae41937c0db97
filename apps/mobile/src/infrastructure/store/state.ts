import type { Profile } from '@entitybook/core/account';
import { EMPTY_PORTFOLIO, type HistoryEntry, type Portfolio } from '@entitybook/core/records';
import { create } from 'zustand';

export interface RecordsState {
  /** Null until the first sync. */
  profile: Profile | null;
  portfolio: Portfolio;
  /** The newest entries of each entity. */
  history: Record<string, readonly HistoryEntry[]>;
  /** The owner's revision that the store is known to match; null when it may not. */
  revision: number | null;
  /** The same for each entity. One that is missing here is fetched again. */
  entityRevisions: Record<string, number>;
}

export const NO_RECORDS: RecordsState = {
  profile: null,
  portfolio: EMPTY_PORTFOLIO,
  history: {},
  revision: null,
  entityRevisions: {},
};

export const useRecords = create<RecordsState>(() => NO_RECORDS);
