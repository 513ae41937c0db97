// Runs the server from source, with what tests and the demo replace and no setting can.
import { runServer } from '../../apps/server/src/cli/serve';
import { sampleAiProvider } from '../../apps/server/src/infrastructure/ai';
import { loadConfig } from '../../apps/server/src/infrastructure/config';

const { startsAt, ...overrides } = JSON.parse(process.argv[2]);
const offset = startsAt ? Date.parse(startsAt) - Date.now() : 0;

const config = loadConfig(process.env);
await runServer(config, {
  ...overrides,
  ai: config.AI_BASE_URL ? undefined : sampleAiProvider,
  now: () => new Date(Date.now() + offset),
});
