import { api } from '@/infrastructure/api';
import { startSession } from '@/infrastructure/store';

export type Proof = { password: string } | { code: string };

/** Signs in afresh with the account's password, or else a mailed code. */
export async function confirmIdentity(email: string, proof: Proof) {
  const { data: tokens } = await ('code' in proof
    ? api.verifyMagicLink({ body: { email, ...proof } })
    : api.signIn({ body: { email, ...proof, createAccount: false } }));
  await startSession(tokens);
}

export const requestCode = (email: string) => api.requestMagicLink({ body: { email } });
