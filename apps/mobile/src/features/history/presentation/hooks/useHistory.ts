import { RECENT_HISTORY_LENGTH } from '@entitybook/core/records';
import { useState } from 'react';
import { useTask } from '@/components';
import { useRecentHistory } from '@/infrastructure/store';
import { fetchHistory, type HistoryPage } from '../../data/history';

/** The newest entries from the device, and older ones from the server when they are asked for. */
export function useHistory(entityId: string) {
  const recent = useRecentHistory(entityId);
  const [fetched, setFetched] = useState<HistoryPage | null>(null);
  const { run, busy, error } = useTask();

  async function fetchOlder() {
    // The first page repeats what the device has, but gives the cursor for the next.
    const known = fetched ?? (await fetchHistory(entityId));
    const older = known.nextCursor ? await fetchHistory(entityId, known.nextCursor) : null;
    setFetched(older ? { ...older, items: [...known.items, ...older.items] } : known);
  }

  const recentIds = new Set(recent.map(({ id }) => id));
  const hasOlder = fetched ? fetched.nextCursor !== null : recent.length >= RECENT_HISTORY_LENGTH;
  return {
    entries: [...recent, ...(fetched?.items ?? []).filter(({ id }) => !recentIds.has(id))],
    showOlder: hasOlder ? () => void run(fetchOlder) : null,
    busy,
    error,
  };
}
