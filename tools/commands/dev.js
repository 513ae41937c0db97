import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { EXPO_ENV } from '../build/build.js';
import { installIfMissing } from '../build/dependencies.js';
import { APP, binOf, ROOT } from '../build/run.js';

function networkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  console.error('This machine is on no network that a phone could reach.');
  process.exit(1);
}

const args = process.argv.slice(2);
const forPhone = args.includes('--phone');
const host = process.env.HOST ?? (forPhone ? networkAddress() : '127.0.0.1');
const port = process.env.PORT ?? '4000';

installIfMissing();

const server = spawn(
  process.execPath,
  [binOf('tsx'), 'watch', '--clear-screen=false', 'tools/harness/serve-development.ts'],
  {
    cwd: ROOT,
    // Work in progress, such as a half-written migration, must not meet real records.
    env: { DATA_DIR: path.join(ROOT, '.data'), ...process.env, HOST: host, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);

const expoArgs = forPhone ? ['--dev-client'] : ['--web', '--localhost'];
const expo = spawn(
  process.execPath,
  [binOf('expo'), 'start', ...expoArgs, ...args.filter((arg) => arg !== '--phone')],
  {
    cwd: APP,
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}` },
    stdio: 'inherit',
  },
);

const stopBoth = () => [server, expo].forEach((child) => child.kill());
for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
