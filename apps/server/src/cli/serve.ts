import { buildApp } from '../app';
import type { Config } from '../infrastructure/config';
import { prepareUpgrade, removeExpiredCopies } from '../operations/upgrade';
import { serve } from '../server';
import type { Overrides } from '../services';

const HOUR_MS = 60 * 60 * 1000;

/** Serves until a signal, then finishes the requests in flight. */
export async function runServer(config: Config, overrides: Overrides = {}) {
  const copy = await prepareUpgrade(config);
  if (copy) console.log(`Before updating the database, saved a copy as ${copy}`);

  const server = await serve(await buildApp(config, overrides));

  const tidy = () =>
    removeExpiredCopies(config.DATA_DIR, new Date()).catch(server.services.reportFailure);
  await tidy();
  setInterval(tidy, HOUR_MS).unref();

  // npm passes on the Ctrl-C that the terminal has already sent, so a signal can come twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }

  console.log(`Entity Book is running at ${server.url}`);
  console.log(`Records are kept in ${config.DATABASE_URL ? 'PostgreSQL' : config.DATA_DIR}`);
}
