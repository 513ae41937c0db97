import {
  api,
  currentSession,
  keepSession,
  setOffline,
  storedSession,
  useSession,
  type Tokens,
} from '../api';
import { clearTemporaryFiles } from '../files';
import { openCache, wipeCache } from './cache';
import { refresh } from './sync';

type SignOutHandler = (accountId: string) => unknown;

const signOutHandlers = new Set<SignOutHandler>([wipeCache, clearTemporaryFiles]);

/** Registers clean-up of what a feature keeps on the device. Returns how to unregister it. */
export function onSignOut(handler: SignOutHandler) {
  signOutHandlers.add(handler);
  return () => void signOutHandlers.delete(handler);
}

/** Wipes the account from this device, without asking the server. */
export async function forgetAccount() {
  const session = currentSession();
  if (!session) return;
  await keepSession(null);
  await Promise.allSettled([...signOutHandlers].map(async (handler) => handler(session.accountId)));
}

/** The device is wiped even when the server cannot be told. */
export async function signOut() {
  const refreshToken = currentSession()?.tokens?.refreshToken;
  if (refreshToken) api.signOut({ body: { refreshToken } }).catch(() => {});
  await forgetAccount();
}

export async function startSession(tokens: Tokens) {
  const { data: profile } = await api.getProfile({
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  if (currentSession()?.accountId !== profile.id) {
    await forgetAccount();
    await openCache(profile.id);
  }
  setOffline(false);
  await keepSession({ accountId: profile.id, tokens });
  await refresh();
}

/** Opens the last sign-in from the device alone. */
export async function resumeSession() {
  const session = await storedSession();
  if (!session) return;
  await openCache(session.accountId);
  useSession.setState({ session });
}
