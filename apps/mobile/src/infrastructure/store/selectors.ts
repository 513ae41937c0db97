import type { Profile } from '@entitybook/core/account';
import { findEntity, findRow, type HistoryEntry, type RecordName } from '@entitybook/core/records';
import { useSession } from '../api';
import { useRecords } from './state';

const NO_HISTORY: readonly HistoryEntry[] = [];

export const usePortfolio = () => useRecords((state) => state.portfolio);
export const useProfile = () => useRecords((state) => state.profile);
export const useEntityRecords = (entityId: string | null | undefined) =>
  useRecords((state) => findEntity(state.portfolio, entityId));
export const useRecentHistory = (entityId: string) =>
  useRecords((state) => state.history[entityId] ?? NO_HISTORY);

export const useSessionStatus = () =>
  useSession(({ session }) => (!session ? 'signedOut' : session.tokens ? 'signedIn' : 'expired'));
export const useIsOffline = () => useSession((state) => state.offline);

/** Offline, or the sign-in has expired. */
export const useIsReadOnly = () =>
  useSession(({ session, offline }) => offline || !session?.tokens);

export const storedPortfolio = () => useRecords.getState().portfolio;
export const storedProfile = () => useRecords.getState().profile;

/** Keeps the profile that a call returned. */
export const setProfile = (profile: Profile) => useRecords.setState({ profile });

/** A row by its id alone, wherever it is kept. */
export function storedRow<Name extends RecordName>(type: Name, id: string) {
  const portfolio = storedPortfolio();
  for (const entityId of [null, ...portfolio.entities.map(({ entity }) => entity.id)]) {
    const row = findRow(portfolio, type, id, entityId);
    if (row) return row;
  }
  return undefined;
}
