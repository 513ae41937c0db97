import { RECORD_NAMES } from '@entitybook/core/records';
import type { Feature } from '../feature';
import { restRoutes } from './rest-routes';
import { syncRoutes } from './sync-routes';

export { changeResultSchema, idParams } from './contracts';

const routeSets = [syncRoutes, ...RECORD_NAMES.map(restRoutes)];

export const records: Feature = {
  routes(api, services) {
    for (const addRoutes of routeSets) addRoutes(api, services);
  },
};
