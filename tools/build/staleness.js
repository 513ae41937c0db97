import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { DIST, ROOT } from './run.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'packages/core/src', 'tools/build'];
const NOT_AN_INPUT =
  /^(node_modules|dist|android|ios|jest|testing|\..*|expo-env\.d\.ts)$|\.(test|generated)\./;

function filesUnder(location) {
  if (!statSync(path.join(ROOT, location)).isDirectory()) return [location];
  return readdirSync(path.join(ROOT, location))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => filesUnder(`${location}/${name}`));
}

export function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Builds `dist/<name>` unless it was last built from the same contents. */
export async function buildIfStale(name, inputs, build) {
  const output = path.join(DIST, name);
  const stamp = path.join(DIST, `.${name}.stamp`);
  const current = fingerprint([...SHARED_INPUTS, ...inputs]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  for (const stale of [stamp, output]) rmSync(stale, { recursive: true, force: true });
  mkdirSync(DIST, { recursive: true });
  await build(output);
  writeFileSync(stamp, current);
}
