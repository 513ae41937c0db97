import { randomUUID } from 'node:crypto';
import type { TokenPair } from '@entitybook/core/auth';
import type { Database, SignInMethod } from '../../infrastructure/database';
import { Problem } from '../../infrastructure/http';
import type { Services } from '../../services';
import { digestOf, minutesAfter, newSecret } from './secrets';

const ACCESS_MINUTES = 15;
const IDLE_MINUTES = 90 * 24 * 60;
const FRESH_MINUTES = 10;

interface Session {
  id: string;
  ownerId: string;
  /** The owner's revision when the request arrived. */
  ownerRevision: number;
  method: SignInMethod;
  /** The user proved who they are in the last ten minutes. */
  isFresh: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
}

type Dependencies = Pick<Services, 'db' | 'now'>;

const signedOut = () => new Problem(401, 'unauthorized', 'Sign in again to continue.');

// A refresh token names its session, so that one replaced long ago is still recognised.
const sessionIdIn = (refreshToken: string) => /^[\da-f-]{36}(?=\.)/.exec(refreshToken)?.[0] ?? '';

async function issueTokens(
  db: Database,
  sessionId: string,
  now: Date,
  parentHash = '',
): Promise<TokenPair> {
  const tokens = { accessToken: newSecret(), refreshToken: `${sessionId}.${newSecret()}` };
  await db
    .insertInto('tokens')
    .values({
      access_hash: digestOf(tokens.accessToken),
      refresh_hash: digestOf(tokens.refreshToken),
      parent_hash: parentHash,
      session_id: sessionId,
      issued_at: now.toISOString(),
    })
    .execute();
  return tokens;
}

export const startSession = ({ db, now }: Dependencies, ownerId: string, method: SignInMethod) =>
  db.transaction().execute(async (transaction) => {
    const id = randomUUID();
    await transaction
      .insertInto('sessions')
      .values({ id, owner_id: ownerId, method, signed_in_at: now().toISOString() })
      .execute();
    return issueTokens(transaction, id, now());
  });

/** Tokens are looked up, not signed, so a session ends at once in every process. */
export async function authenticate(
  { db, now }: Dependencies,
  authorization: string | undefined,
): Promise<Session> {
  const [, accessToken] = /^Bearer +(\S+)$/i.exec(authorization ?? '') ?? [];
  if (!accessToken) throw signedOut();
  const found = await db
    .selectFrom('tokens')
    .innerJoin('sessions', 'sessions.id', 'tokens.session_id')
    .innerJoin('profiles', 'profiles.id', 'sessions.owner_id')
    .select(['session_id', 'owner_id', 'revision', 'method', 'signed_in_at', 'issued_at'])
    .where('access_hash', '=', digestOf(accessToken))
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  if (!found || found.issued_at <= minutesAfter(now(), -ACCESS_MINUTES)) throw signedOut();
  return {
    id: found.session_id,
    ownerId: found.owner_id,
    ownerRevision: found.revision,
    method: found.method,
    isFresh: found.signed_in_at > minutesAfter(now(), -FRESH_MINUTES),
  };
}

export function requireFreshSignIn(session: Session) {
  if (!session.isFresh) throw new Problem(403, 'fresh_sign_in', 'Sign in again to confirm this.');
}

/**
 * A refresh token works until one that it was exchanged for is used, so a lost reply signs nobody out.
 * Using it later than that means two parties hold the session, which ends it.
 */
export async function rotateTokens({ db, now }: Dependencies, refreshToken: string) {
  const sessionId = sessionIdIn(refreshToken);
  const refreshHash = digestOf(refreshToken);
  const tokens = await db.transaction().execute(async (transaction) => {
    // An update that changes nothing, to take the session's lock on both databases.
    const session = await transaction
      .updateTable('sessions')
      .set((row) => ({ method: row.ref('method') }))
      .where('id', '=', sessionId)
      .returning('owner_id')
      .executeTakeFirst();
    if (!session) return null;
    const presented = await transaction
      .selectFrom('tokens')
      .innerJoin('profiles', (join) => join.on('profiles.id', '=', session.owner_id))
      .select('issued_at')
      .where('refresh_hash', '=', refreshHash)
      .where('issued_at', '>', minutesAfter(now(), -IDLE_MINUTES))
      .where('deleted_at', 'is', null)
      .executeTakeFirst();
    if (!presented) return null;
    await transaction
      .deleteFrom('tokens')
      .where('session_id', '=', sessionId)
      .where('refresh_hash', '!=', refreshHash)
      .where('parent_hash', '!=', refreshHash)
      .execute();
    return issueTokens(transaction, sessionId, now(), refreshHash);
  });
  if (tokens) return tokens;
  await endSession(db, refreshToken);
  throw signedOut();
}

export const endSession = (db: Database, refreshToken: string) =>
  db.deleteFrom('sessions').where('id', '=', sessionIdIn(refreshToken)).execute();

export const endSessionsOf = (db: Database, ownerId: string, { except = '' } = {}) =>
  db.deleteFrom('sessions').where('owner_id', '=', ownerId).where('id', '!=', except).execute();

export const deleteIdleSessions = ({ db, now }: Dependencies) =>
  db
    .deleteFrom('sessions')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('tokens')
            .select('session_id')
            .whereRef('session_id', '=', 'sessions.id')
            .where('issued_at', '>', minutesAfter(now(), -IDLE_MINUTES)),
        ),
      ),
    )
    .execute();
