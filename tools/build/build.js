import { mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP, binOf, DIST, ROOT, runNode } from './run.js';
import { buildIfStale, fingerprint } from './staleness.js';

export const SERVER_SCRIPT = path.join(DIST, 'server/entity-book.js');

/** Keeps Expo's command line from reporting usage or asking for an account. */
export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Metro caches in the temporary folder, and does not notice when these files change. */
function metroCacheEnv() {
  const settings = fingerprint(['apps/mobile/babel.config.js', 'apps/mobile/app.config.ts']);
  const folder = path.join(tmpdir(), `entity-book-metro-${settings.slice(0, 12)}`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return { TMPDIR: folder, TEMP: folder };
}

export const buildWeb = () =>
  buildIfStale('web', ['apps/mobile'], (output) => {
    console.log('Building the web app.');
    runNode([binOf('expo'), 'export', '--platform', 'web', '--output-dir', output], {
      cwd: APP,
      // The web build calls the server that serves it, whatever address the phone builds are given.
      env: {
        ...EXPO_ENV,
        ...metroCacheEnv(),
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_SERVER_URL: undefined,
      },
    });
  });

export const buildServer = () =>
  buildIfStale('server', ['apps/server/src'], async (output) => {
    const esbuild = await import('esbuild');
    const manifest = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: { 'entity-book': 'apps/server/src/cli/main.ts' },
      outdir: output,
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      // A CommonJS package that is split off by `import()` loses its named exports.
      mainFields: ['module', 'main'],
      target: 'node20',
      // The root package depends only on native modules, which cannot be bundled.
      external: Object.keys(manifest.dependencies),
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
      logLevel: 'error',
    });
  });

export async function build() {
  await buildServer();
  await buildWeb();
}
