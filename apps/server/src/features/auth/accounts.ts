import { randomUUID } from 'node:crypto';
import { newPasswordSchema } from '@entitybook/core/auth';
import { z } from 'zod';
import { malformed, Problem } from '../../infrastructure/http';
import type { Services } from '../../services';
import { hashPassword, isPassword } from './secrets';

type Dependencies = Pick<Services, 'db' | 'now'>;

const findAccount = ({ db }: Dependencies, email: string) =>
  db
    .selectFrom('profiles')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();

/** The account with this address, made now if there is none. */
export async function ensureAccount(
  services: Dependencies,
  email: string,
  passwordHash: string | null = null,
) {
  const { db, now } = services;
  // An account that awaits its purge gives its address up.
  await db
    .updateTable('profiles')
    .set((row) => ({ email: row.ref('id') }))
    .where('email', '=', email)
    .where('deleted_at', 'is not', null)
    .execute();
  await db
    .insertInto('profiles')
    .values({
      id: randomUUID(),
      email,
      password_hash: passwordHash,
      created_at: now().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return (await findAccount(services, email))!;
}

async function createAtFirstSignIn(services: Dependencies, email: string, password: string) {
  const { error } = z.object({ password: newPasswordSchema }).safeParse({ password });
  if (error) throw malformed(error);
  return ensureAccount(services, email, await hashPassword(password));
}

/** The owner's id, or null for a new address that the caller did not want an account for. */
export async function checkPassword(
  services: Services,
  { email, password, createAccount }: { email: string; password: string; createAccount: boolean },
) {
  let account = await findAccount(services, email);
  // With mail, an address must be proved before it gets an account.
  if (!account && !services.mailer.delivers) {
    if (!createAccount) return null;
    account = await createAtFirstSignIn(services, email, password);
  }
  if (await isPassword(password, account?.password_hash)) return account!.id;
  throw new Problem(401, 'wrong_credentials', 'The e-mail address or password is not right.');
}
