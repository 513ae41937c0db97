import type { Api } from '../infrastructure/http';
import type { WriteRules } from '../records';
import type { Services } from '../services';

/** All that a feature adds to the server. Each part is optional. */
export interface Feature extends WriteRules {
  /** Under `/api`, behind sign-in: `request.session` says whose request it is. */
  routes?(api: Api, services: Services): void;
  /** Under `/api`, open to anyone. */
  publicRoutes?(api: Api, services: Services): void;
  /** Runs at start-up and every hour, perhaps in several processes at once. */
  housekeeping?(services: Services): Promise<void>;
}
