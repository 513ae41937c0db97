import { create } from 'zustand';
import { secrets } from '../storage';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** An expired sign-in has no tokens, but keeps its account, so the saved records stay readable. */
export interface Session {
  accountId: string;
  tokens: Tokens | null;
}

const SECRET_NAME = 'session';

export const useSession = create<{ session: Session | null; offline: boolean }>(() => ({
  session: null,
  offline: false,
}));

export const currentSession = () => useSession.getState().session;

export async function storedSession(): Promise<Session | null> {
  return JSON.parse((await secrets.get(SECRET_NAME)) ?? 'null') as Session | null;
}

export async function keepSession(session: Session | null) {
  useSession.setState({ session });
  await (session ? secrets.set(SECRET_NAME, JSON.stringify(session)) : secrets.remove(SECRET_NAME));
}

export function setOffline(offline: boolean) {
  if (useSession.getState().offline !== offline) useSession.setState({ offline });
}
