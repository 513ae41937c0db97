import { profileSchema } from '@entitybook/core/account';
import {
  magicLinkSchema,
  refreshSchema,
  setPasswordSchema,
  signInSchema,
  tokenPairSchema,
  verifySchema,
} from '@entitybook/core/auth';
import { named, noContent, Problem, type Api } from '../../infrastructure/http';
import type { Services } from '../../services';
import { changeProfile, readProfileRow } from '../profile';
import { checkPassword, ensureAccount } from './accounts';
import { redeem, sendLink } from './links';
import { countAttempt, limitFailures, type RateLimit } from './rate-limit';
import { hashPassword, isPassword } from './secrets';
import { endSession, endSessionsOf, rotateTokens, startSession } from './sessions';

const WRONG_PASSWORDS: RateLimit = { name: 'password', attempts: 10, minutes: 15 };
const WRONG_CODES: RateLimit = { name: 'code', attempts: 20, minutes: 24 * 60 };
const FAILURES_BY_CLIENT: RateLimit = { name: 'client', attempts: 100, minutes: 15 };
const MAILS_TO_ADDRESS: RateLimit = { name: 'mail to', attempts: 5, minutes: 15 };
const MAILS_BY_CLIENT: RateLimit = { name: 'mail by', attempts: 30, minutes: 60 };

const tags = ['Auth'];
const givesTokens = { tags, response: { 200: named('TokenPair', tokenPairSchema) } };
const givesNothing = { tags, response: { 204: noContent } };

export function signInRoutes(api: Api, services: Services) {
  api.post(
    '/auth/signin',
    { schema: { ...givesTokens, operationId: 'signIn', body: signInSchema } },
    async ({ body, ip }) => {
      const ownerId = await limitFailures(
        services,
        [
          [FAILURES_BY_CLIENT, ip],
          [WRONG_PASSWORDS, body.email],
        ],
        () => checkPassword(services, body),
      );
      if (!ownerId) throw new Problem(404, 'unknown_account', 'No account has that address yet.');
      return startSession(services, ownerId, 'password');
    },
  );

  api.post(
    '/auth/magic-link',
    { schema: { ...givesNothing, operationId: 'requestMagicLink', body: magicLinkSchema } },
    async ({ body, ip }, reply) => {
      await countAttempt(services, MAILS_BY_CLIENT, ip);
      await countAttempt(services, MAILS_TO_ADDRESS, body.email);
      // Never the Host header, which the sender chooses.
      await sendLink(services, body.email, services.config.PUBLIC_URL ?? api.listeningOrigin);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    { schema: { ...givesTokens, operationId: 'verifyMagicLink', body: verifySchema } },
    async ({ body, ip }) => {
      const limits: [RateLimit, string][] = [[FAILURES_BY_CLIENT, ip]];
      if ('code' in body) limits.push([WRONG_CODES, body.email]);
      const email = await limitFailures(services, limits, () => redeem(services, body));
      return startSession(services, (await ensureAccount(services, email)).id, 'mail');
    },
  );

  api.post(
    '/auth/refresh',
    { schema: { ...givesTokens, operationId: 'refreshTokens', body: refreshSchema } },
    ({ body }) => rotateTokens(services, body.refreshToken),
  );

  // Takes the refresh token, so that it works after the access token has expired.
  api.post(
    '/auth/signout',
    { schema: { ...givesNothing, operationId: 'signOut', body: refreshSchema } },
    async ({ body }, reply) => {
      await endSession(services.db, body.refreshToken);
      return reply.code(204).send();
    },
  );
}

export function passwordRoutes(api: Api, services: Services) {
  api.put(
    '/auth/password',
    {
      schema: {
        operationId: 'setPassword',
        tags,
        body: setPasswordSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ session, body }) => {
      const { email, password_hash } = await readProfileRow(services.db, session.ownerId);
      if (password_hash && !(session.method === 'mail' && session.isFresh)) {
        await limitFailures(services, [[WRONG_PASSWORDS, email]], async () => {
          if (await isPassword(body.currentPassword ?? '', password_hash)) return;
          const message = 'That is not your current password.';
          throw new Problem(422, 'wrong_password', message, {
            errors: { currentPassword: message },
          });
        });
      }
      const newHash = await hashPassword(body.password);
      return changeProfile(services.write, session.ownerId, async ({ db }) => {
        if (password_hash) await endSessionsOf(db, session.ownerId, { except: session.id });
        return { password_hash: newHash };
      });
    },
  );
}
