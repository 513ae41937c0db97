import { Command } from 'commander';
import { version } from '../../../../package.json';
import { loadConfig } from '../infrastructure/config';
import { backUp } from '../operations/backup';
import type { Copied } from '../operations/installation';
import { moveToPostgres } from '../operations/move';
import { restore } from '../operations/restore';
import { failureLine } from './failure';
import { runServer } from './serve';

const SETTINGS_HELP = `
Settings are environment variables. None is needed on your own machine.
  PORT, HOST                    where to listen (4000, 127.0.0.1)
  DATA_DIR                      the folder for SQLite and files (a per-user folder)
  PUBLIC_URL                    the https address that users open
  SMTP_URL, MAIL_FROM           the mail server for sign-in links
  TLS_CERT_FILE, TLS_KEY_FILE   serve https from these PEM files
  TRUSTED_PROXIES               addresses whose X-Forwarded-For is believed
  DATABASE_URL                  use PostgreSQL
  S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
                                keep files in S3-compatible storage
  AI_BASE_URL, AI_MODEL, AI_API_KEY
                                an OpenAI-compatible provider
  LOG_LEVEL                     info, warn, error or silent (warn)`;

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function report(done: string, { accounts, files, missingFiles }: Copied) {
  console.log(`${done} ${counted(accounts, 'account')} and ${counted(files, 'file')}.`);
  if (missingFiles.length === 0) return;
  throw new Error(
    `Everything else was copied, but the storage lacks these files: ${missingFiles.join(', ')}`,
  );
}

export async function runProgram(argv: string[], env: NodeJS.ProcessEnv) {
  const config = () => loadConfig(env);
  const program = new Command('entity-book')
    .description('Records, equity, taxes and deadlines for founders who own several companies.')
    .version(version, '-v, --version')
    .addHelpText('after', SETTINGS_HELP)
    .allowExcessArguments()
    .action(() => {
      const [unknown] = program.args;
      if (unknown) throw new Error(`There is no command "${unknown}". See --help.`);
      return runServer(config());
    });
  const command = (usage: string, description: string) =>
    program.command(usage).description(description).allowExcessArguments(false);

  command('serve', 'serve the API and the web app (the default)').action(() => runServer(config()));
  command(
    'backup <folder>',
    'copy records and files to a new folder; the server may be running',
  ).action(async (folder: string) => report('Backed up', await backUp(config(), folder)));
  command('restore <folder>', 'fill an empty installation from a backup').action(
    async (folder: string) => report('Restored', await restore(config(), folder)),
  );
  command('move', "copy DATA_DIR's records and files to DATABASE_URL and S3_BUCKET").action(
    async () => report('Moved', await moveToPostgres(config())),
  );

  try {
    await program.parseAsync(argv);
  } catch (error) {
    console.error(failureLine(error));
    process.exitCode = 1;
  }
}
