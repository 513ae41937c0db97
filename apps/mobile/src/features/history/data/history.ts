import type { HistoryEntry } from '@entitybook/core/records';
import { api } from '@/infrastructure/api';

export interface HistoryPage {
  items: HistoryEntry[];
  nextCursor: string | null;
}

export async function fetchHistory(entityId: string, cursor?: string) {
  const { data } = await api.listHistory({ path: { id: entityId }, query: { cursor } });
  return data as HistoryPage;
}
