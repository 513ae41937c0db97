import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@entitybook/core/auth';
import { Problem } from '../../infrastructure/http';
import type { Services } from '../../services';
import { digestOf, minutesAfter, newSecret } from './secrets';

const LINK_MINUTES = 10;
const CODE_TRIES = 5;

const mailText = (link: string, code: string) =>
  [
    `Your sign-in code is ${code}`,
    `Or open this link:\n${link}`,
    `The code and the link work once, for ${LINK_MINUTES} minutes. If you did not ask for them, ignore this message.`,
  ].join('\n\n');

/** Replaces any earlier link for the address. `origin` is where the web app is served. */
export async function sendLink(services: Services, email: string, origin: string) {
  const { db, mailer, now } = services;
  const token = newSecret();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const link = {
    token_hash: digestOf(token),
    code_hash: digestOf(code),
    tries: 0,
    expires_at: minutesAfter(now(), LINK_MINUTES),
  };
  await db
    .insertInto('sign_in_links')
    .values({ email, ...link })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(link))
    .execute();

  // A fragment reaches no server or log, and a mail scanner's GET does not use it up.
  const text = mailText(`${origin}/verify#token=${token}`, code);
  try {
    await mailer.send({ to: email, subject: 'Sign in to Entity Book', text });
  } catch (error) {
    services.reportFailure(error);
    throw new Problem(503, 'mail_failed', 'The e-mail could not be sent. Try again shortly.');
  }
}

/** Uses a link or code up, and returns the address that it proves. */
export async function redeem(
  { db, now }: Services,
  proof: { token: string } | { email: string; code: string },
) {
  let use = db.deleteFrom('sign_in_links').where('expires_at', '>', now().toISOString());
  if ('token' in proof) {
    use = use.where('token_hash', '=', digestOf(proof.token));
  } else {
    // Counted before it is compared, so that guesses sent at once get no extra tries.
    const counted = await db
      .updateTable('sign_in_links')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', proof.email)
      .where('tries', '<', CODE_TRIES)
      .returning('email')
      .executeTakeFirst();
    if (!counted) throw invalidProof('code');
    use = use.where('email', '=', proof.email).where('code_hash', '=', digestOf(proof.code));
  }
  const used = await use.returning('email').executeTakeFirst();
  if (!used) throw invalidProof('token' in proof ? 'link' : 'code');
  return used.email;
}

const invalidProof = (kind: 'link' | 'code') =>
  new Problem(
    401,
    `invalid_${kind}`,
    `That ${kind} is wrong, used or expired. Check it, or ask for a new one.`,
  );
