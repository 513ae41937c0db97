import type { secrets } from '../storage';

/** A browser has no safe place for a key, so it keeps none and asks again after a reload. */
export const keyCache: typeof secrets = {
  get: async () => null,
  set: async () => {},
  remove: async () => {},
};
