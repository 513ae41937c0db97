import compress from '@fastify/compress';
import { RECORD_NAMES } from '@entitybook/core/records';
import type { Api } from '../../infrastructure/http';
import type { Feature } from '../feature';
import { restRoutes } from './rest-routes';
import { syncRoutes } from './sync-routes';

const restRouteSets = RECORD_NAMES.map(restRoutes);

export const records: Feature = {
  routes(api, services) {
    for (const addRoutes of restRouteSets) addRoutes(api, services);

    // A large entity is megabytes of JSON, and the quickest level takes most of that off.
    api.register(async (compressed: Api) => {
      await compressed.register(compress, {
        encodings: ['gzip'],
        zlibOptions: { level: 1 },
        globalDecompression: false,
      });
      syncRoutes(compressed, services);
    });
  },
};
