import { failureLine } from '../../apps/server/src/cli/failure';
import { runServer } from '../../apps/server/src/cli/serve';
import { loadConfig } from '../../apps/server/src/infrastructure/config';

try {
  await runServer({ ...loadConfig(process.env), development: true });
} catch (error) {
  console.error(failureLine(error));
  process.exitCode = 1;
}
