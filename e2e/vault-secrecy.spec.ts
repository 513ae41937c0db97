import { spawnSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { signInToApi } from '../tools/harness/api';
import { signInOnScreen } from '../tools/harness/browser';
import { unseal, wrappingKeyOf } from '../tools/harness/vault';
import { expect, expectAccessible, test } from './support';
import { blobPath, button, documentRow, field, openedPdf, pdfOf, pick } from './support/vault';

const MARK = 'MARKED-CONTENT-7f3a91c4';
const PASSPHRASE = 'marked passphrase 5e2d08b6';

test.use({ serverSettings: { LOG_LEVEL: 'info' } });

/** A secret as bytes, hex, and base64 at each of its three alignments. */
function spellings(secret) {
  const bytes = Buffer.from(secret);
  const base64 = [0, 1, 2].flatMap((skip) =>
    ['base64', 'base64url'].map((alphabet) => bytes.subarray(skip, skip + 18).toString(alphabet)),
  );
  return [bytes, bytes.toString('hex'), [...bytes].join(), ...base64];
}

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return Object.fromEntries(
    await Promise.all(files.map(async (file) => [file, await readFile(file)])),
  );
}

test('a marked file, the passphrase and the keys reach no request, table, blob or log, and Node alone opens the file', async ({
  page,
  server,
  account,
}, testInfo) => {
  const api = await signInToApi(server.url, account);
  const entity = await api.create('entities', { name: 'Example LLC', jurisdiction: 'WY' });
  const pdf = await pdfOf(MARK);
  const sent = [];
  await page.route('**/api/**', (route) => {
    const request = route.request();
    sent.push(
      Buffer.from(request.url() + JSON.stringify(request.headers())),
      request.postDataBuffer() ?? Buffer.of(),
    );
    return route.continue();
  });

  await signInOnScreen(page, server.url, account);
  await expect(page.getByText('nobody can recover your files')).toBeVisible();
  await field(page, 'New passphrase').fill('eleven char');
  await button(page, 'Set passphrase').click();
  await expect(page.getByText('Use at least 12 characters')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'New passphrase').fill(PASSPHRASE);
  await field(page, 'Repeat the passphrase').fill(PASSPHRASE);
  await button(page, 'Set passphrase').click();

  await page
    .getByRole('button', { name: /Example LLC/ })
    .last()
    .click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await pick(page, () => button(page, 'Add document').click(), 'Marked.pdf', pdf);
  await button(page, 'Upload').click();
  await expect(button(page, 'More for Marked.pdf')).toBeVisible();
  await openedPdf(page, () => documentRow(page, 'Marked.pdf').click());

  const archive = await api.post('/account/export');
  const [document] = archive.records.documents;
  const wrappingKey = wrappingKeyOf(archive.profile, PASSPHRASE);
  const vaultKey = unseal(wrappingKey, archive.profile.wrappedVaultKey, 'vault-key');
  const fileKey = unseal(vaultKey, document.wrappedFileKey, `file-key:${document.id}`);
  // The browser does not show a Blob body, but the upload's is the stored blob, which is searched.
  const places = {
    ...(await filesIn(server.dataDir)),
    requests: Buffer.concat(sent),
    log: Buffer.from(server.output()),
    'browser storage': Buffer.from(
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    ),
  };
  // The search would find them: it does find what is meant to be there.
  expect(places.requests.includes(document.wrappedFileKey)).toBe(true);
  expect(places.log.includes('/api/uploads/:id')).toBe(true);
  expect(
    Object.values(await filesIn(server.dataDir)).some((file) => file.includes(entity.name)),
  ).toBe(true);
  for (const [secretName, secret] of Object.entries({
    MARK,
    PASSPHRASE,
    wrappingKey,
    vaultKey,
    fileKey,
  })) {
    const leaks = Object.keys(places).filter((place) =>
      spellings(secret).some((spelling) => places[place].includes(spelling)),
    );
    expect(leaks, `where ${secretName} is found`).toEqual([]);
  }

  const [archivePath, output] = ['archive.json', 'opened.pdf'].map((name) =>
    testInfo.outputPath(name),
  );
  await writeFile(archivePath, JSON.stringify(archive));
  const script = [
    'tools/vault/open-document.mjs',
    archivePath,
    document.id,
    blobPath(server, document),
    output,
  ];
  const run = (input) => spawnSync(process.execPath, script, { input, encoding: 'utf8' });
  expect(run('not the passphrase\n')).toMatchObject({
    status: 1,
    stderr: 'Passphrase incorrect\n',
  });
  expect(run(`${PASSPHRASE}\n`).status).toBe(0);
  expect(await readFile(output)).toEqual(pdf);
});
