import type { verifySchema } from '@entitybook/core/auth';
import type { z } from 'zod';
import { api, ApiError } from '@/infrastructure/api';
import { chosenServerAddress } from '@/infrastructure/config';
import { loadServerInfo, startSession } from '@/infrastructure/store';

/** Points the app at the server that was typed, where it asks for one. */
export async function connectTo(server: string | undefined) {
  if (server) chosenServerAddress.set(server.replace(/\/+$/, ''));
  await loadServerInfo();
}

/** False when no account has the address, and `createAccount` was not asked for. */
export async function signInWithPassword(body: {
  email: string;
  password: string;
  createAccount: boolean;
}) {
  try {
    await startSession((await api.signIn({ body })).data);
    return true;
  } catch (failure) {
    if (failure instanceof ApiError && failure.code === 'unknown_account') return false;
    throw failure;
  }
}

export const requestLink = (email: string) => api.requestMagicLink({ body: { email } });

export async function signInWithLinkOrCode(body: z.output<typeof verifySchema>) {
  await startSession((await api.verifyMagicLink({ body })).data);
}
