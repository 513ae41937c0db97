import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { differences } from './compare';

async function loadTopics() {
  const folder = new URL('topics/', import.meta.url);
  const modules = await Promise.all(
    (await readdir(folder)).map((file) => import(new URL(file, folder).href)),
  );
  return new Map(modules.flatMap((module) => Object.entries(module.topics)));
}

/** Why the case fails, or null when it passes. */
async function failureOf({ topic, input, expected, tolerance }, topics, caseDir) {
  const adapter = topics.get(topic);
  if (!adapter) return `unknown topic "${topic}"`;
  try {
    const actual = await adapter(input, { caseDir });
    const paths = differences(expected, actual, tolerance);
    if (paths.length === 0) return null;
    return `differs at ${paths.join(', ')}\n  expected ${JSON.stringify(expected)}\n  got      ${JSON.stringify(actual)}`;
  } catch (error) {
    return `threw ${error}`;
  }
}

// npm runs scripts in the project's root; INIT_CWD is where the command was typed.
const files = process.argv.slice(2).map((file) => path.resolve(process.env.INIT_CWD ?? '.', file));
if (files.length === 0) {
  console.error('Usage: npm run -s cases -- FILE...');
  process.exit(2);
}

const topics = await loadTopics();
let passed = 0;
let failed = 0;
for (const file of files) {
  for (const testCase of JSON.parse(await readFile(file, 'utf8'))) {
    const failure = await failureOf(testCase, topics, path.dirname(file));
    if (failure) {
      console.log(`${testCase.id}: ${failure}`);
      failed += 1;
    } else {
      passed += 1;
    }
  }
}
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
