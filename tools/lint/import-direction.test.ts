import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from './import-direction.js';

const eslint = new ESLint({ cwd: ROOT });
const APP = 'apps/mobile/src';

async function rulesBrokenBy(code, folder) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${ROOT}/${folder}/sample.ts` });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  [`${APP}/components`, '@/features/vault', false],
  [`${APP}/infrastructure/api`, '@/components', false],
  [`${APP}/features/equity`, '@/features/home', false],
  [`${APP}/features/equity`, '../vault/domain/errors', false],
  ['apps/server/src/infrastructure/http', '../../features/auth', false],
  [`${APP}/features/equity`, '@/features/vault', true],
  ['apps/mobile/app', '@/features/home', true],
])('may %s import %s? %s', { timeout: 120_000 }, async (folder, target, allowed) => {
  const broken = await rulesBrokenBy(`import '${target}';`, folder);
  expect(broken).toEqual(allowed ? [] : ['import/no-restricted-paths']);
});

test.each(["import 'node:fs';", "import 'react';", 'Date.now();', 'new Date();'])(
  'core may not use %s',
  async (code) => {
    expect(await rulesBrokenBy(code, 'packages/core/src/common')).toEqual([
      expect.stringMatching(/^no-restricted-/),
    ]);
  },
);
