// These tools start before anything is installed, so they import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'apps/mobile');
export const DIST = path.join(ROOT, 'dist');

/** A package's command as a script for Node, which needs no shell on any system. */
export function binOf(packageName, command = packageName) {
  const require = createRequire(path.join(APP, 'package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  return path.join(path.dirname(manifest), typeof bin === 'string' ? bin : bin[command]);
}

/** Runs a Node script to its end, and ends this process if it fails. */
export function runNode(args, { cwd = ROOT, env } = {}) {
  const { status } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
