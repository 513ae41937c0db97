import type { Feature } from '../feature';
import { passwordRoutes, signInRoutes } from './routes';
import { deleteIdleSessions } from './sessions';

export { ensureAccount } from './accounts';
export { countAttempt } from './rate-limit';
export { authenticate, endSessionsOf, requireFreshSignIn, startSession } from './sessions';

export const auth: Feature = {
  publicRoutes: signInRoutes,
  routes: passwordRoutes,
  async housekeeping(services) {
    const { db } = services;
    const now = services.now().toISOString();
    await db.deleteFrom('sign_in_links').where('expires_at', '<=', now).execute();
    await db.deleteFrom('rate_limits').where('resets_at', '<=', now).execute();
    await deleteIdleSessions(services);
  },
};
