import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newSecret = () => randomBytes(32).toString('base64url');

export const digestOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');

// Keyboards differ in how they encode an accent. The library's default is argon2id.
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export async function isPassword(password: string, passwordHash: string | null | undefined) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real check, so that the delay does not show who has an account.
  await hashPassword(password);
  return false;
}

/** A moment some minutes from another, as it is stored. */
export const minutesAfter = (moment: Date, minutes: number) =>
  new Date(moment.getTime() + minutes * 60_000).toISOString();
