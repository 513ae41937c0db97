// Packs the project, installs the tarball outside the checkout and does the main job with it.
// With --git it installs the committed HEAD from the repository's own URL instead.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../build/run.js';
import { newAccount, signInToApi } from '../harness/api';
import { environmentWith, removeFolder, startProgram, temporaryFolder } from '../harness/server';
import { createVaultKey } from '../harness/vault';
import { chromium, expect } from '@playwright/test';
import { launchOptions, phone, signInOnScreen } from '../harness/browser';

const folder = await temporaryFolder('package');
const command = path.join(folder, 'node_modules/.bin/entity-book');
const account = newAccount();

function install() {
  const npm = (cwd, ...args) =>
    execFileSync('npm', [...args, '--loglevel=error'], {
      cwd,
      env: { ...process.env, JOBS: 'max' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  let source = `git+${pathToFileURL(ROOT)}`;
  if (!process.argv.includes('--git')) {
    npm(ROOT, 'pack', '--pack-destination', folder);
    source = path.join(folder, readdirSync(folder)[0]);
  }
  npm(folder, 'install', '--prefix', folder, source);
}

const run = (args, settings = {}) =>
  spawnSync(command, args, {
    cwd: folder,
    env: environmentWith({ DATA_DIR: path.join(folder, 'unused'), PORT: '0', ...settings }),
    encoding: 'utf8',
    timeout: 60_000,
  });

function assertRefused({ status, stderr }, reason) {
  assert.equal(status, 1);
  assert.match(stderr, /^entity-book: .*\n$/);
  assert.match(stderr, reason);
}

async function withServer(DATA_DIR, use) {
  const server = await startProgram([command], { DATA_DIR });
  await use(server, await signInToApi(server.url, account)).finally(server.stop);
  assert.equal(server.process.exitCode, 0);
}

async function enterRecords(api) {
  await createVaultKey(api, account.passphrase);
  const entity = { name: 'Example Labs, Inc.', type: 'C-corp', jurisdiction: 'DE' };
  const { id: entityId } = await api.create('entities', entity);
  const member = await api.create('members', { entityId, name: 'Founder A' });
  const common = await api.create('share-classes', { entityId, name: 'Common', authorized: 1000 });
  await api.create('grants', {
    entityId,
    memberId: member.id,
    shareClassId: common.id,
    shares: 900,
    grantDate: '2026-12-11',
  });
  await api.create('tax-estimates', {
    entityId,
    year: 2026,
    quarter: 4,
    estIncome: '40000',
    ratePct: '25',
    paid: '6000',
    dueDate: '2027-01-15',
  });
}

async function checkRecords(server, api) {
  assert.equal((await api.list('grants'))[0].shares, 900);
  const [{ entityId }] = await api.list('tax-estimates');
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage(phone);
    const failed = [];
    page.on('response', (reply) => reply.status() >= 400 && failed.push(reply.url()));
    await signInOnScreen(page, server.url, account);
    await page.goto(`${server.url}/entities/${entityId}?tab=taxes`);
    await expect(page.getByText('$4,000').first()).toBeVisible({ timeout: 30_000 });
    assert.deepEqual(failed, []);
  } finally {
    await browser.close();
  }
}

try {
  install();
  const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  assert.equal(run(['--version']).stdout, `${version}\n`);
  assert.match(run(['--help']).stdout, /backup <folder>[^]*DATA_DIR/);
  assertRefused(run([], { PORT: 'four thousand' }), /PORT must be/);
  assertRefused(run(['bakup']), /no command "bakup"/);

  const [data, backup, restored] = ['data', 'backup', 'restored'].map((name) =>
    path.join(folder, name),
  );
  await withServer(data, async (server, api) => {
    assertRefused(run([], { PORT: new URL(server.url).port }), /is in use/);
    await enterRecords(api);
    assert.equal(
      run(['backup', backup], { DATA_DIR: data }).stdout,
      'Backed up 1 account and 0 files.\n',
    );
  });
  await withServer(data, checkRecords);
  assert.equal(run(['restore', backup], { DATA_DIR: restored }).status, 0);
  await withServer(restored, checkRecords);
  console.log('The installed package serves, backs up and restores.');
} finally {
  await removeFolder(folder);
}
