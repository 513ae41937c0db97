// Runs a command with throwaway services: tsx tools/services/run.ts [--postgres | --s3] COMMAND...
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres';
import { startS3 } from './s3';

const starters = { '--postgres': startPostgres, '--s3': startS3 };
const args = process.argv.slice(2);
const chosen = args[0] in starters ? [starters[args.shift()]] : Object.values(starters);

// Ctrl-C ends the command; this process stays to stop the services.
process.on('SIGINT', () => {});

const services = [];
try {
  for (const start of chosen) services.push(await start());
  const env = Object.assign({}, process.env, ...services.map((service) => service.env));
  const command = spawn(args[0], args.slice(1), { stdio: 'inherit', env });
  process.on('SIGTERM', () => command.kill());
  const [code] = await once(command, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await Promise.all(services.map((service) => service.stop()));
}
