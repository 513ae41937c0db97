import { readFile, rm } from 'node:fs/promises';
import JSZip from 'jszip';
import { newAccount, signInToApi } from '../tools/harness/api';
import { signInOnScreen } from '../tools/harness/browser';
import { createVaultKey } from '../tools/harness/vault';
import { enterPortfolio, expect, expectAccessible, test as base } from './support';
import { addSealedRows, contentsOf, portable } from './support/archive';
import {
  addEntity,
  blobPath,
  button,
  downloaded,
  field,
  pick,
  seedDocument,
  unlock,
} from './support/vault';

const test = base.extend({
  /** An empty account on the free plan with a passphrase of its own, open at the restore screen. */
  newcomer: async ({ browser, prepareDevice, server }, use) => {
    const account = { ...newAccount(), passphrase: 'another vault passphrase' };
    const api = await signInToApi(server.url, account);
    await createVaultKey(api, account.passphrase);
    const context = await prepareDevice(await browser.newContext());
    const page = await context.newPage();
    await signInOnScreen(page, server.url, account);
    await page.goto('/archive');
    await unlock(page, account.passphrase);
    const choose = ({ name, bytes }) =>
      pick(page, () => page.getByRole('button', { name: /^Choose an/ }).click(), name, bytes);
    await use({ api, page, choose });
    await context.close();
  },
});

const exportFrom = (page) => downloaded(page, () => button(page, 'Export all data').click());

test('a decrypted export of the demo portfolio is readable, and restores it, files included', async ({
  page,
  api,
  open,
  account,
  newcomer,
}) => {
  await enterPortfolio(api);
  const labs = await api.find('entities', { name: 'Example Labs, Inc.' });
  const namesake = await seedDocument(api, labs, 'BYLAWS.pdf');
  await addSealedRows(api, namesake);

  await open('/archive');
  await page.getByRole('switch', { name: 'Decrypt documents' }).click();
  await unlock(page, account.passphrase);
  const exported = await exportFrom(page);
  await expectAccessible(page);
  expect(exported.name).toBe('entity-book-2027-01-06.zip');
  const zip = await JSZip.loadAsync(exported.bytes);
  expect(await zip.file('documents/Example Labs, Inc/BYLAWS (2).pdf').async('nodebuffer')).toEqual(
    namesake.bytes,
  );
  expect(await zip.file('archive.json').async('string')).toContain('It renews yearly.');

  await newcomer.choose(exported);
  await expect(newcomer.page.getByText(account.email)).toBeVisible();
  await expectAccessible(newcomer.page);
  await button(newcomer.page, 'Restore').click();
  await expect(newcomer.page.getByText(/\d entities were restored/)).toBeVisible();
  expect(await contentsOf(newcomer.api)).toEqual(await contentsOf(api));
  await button(newcomer.page, 'Go to Home').click();
  await expect(newcomer.page.getByText('Example Holdings LLC').first()).toBeVisible();
});

test('an export left encrypted needs its passphrase, and a lost file costs only itself', async ({
  page,
  api,
  open,
  account,
  server,
  newcomer,
}) => {
  const entity = await addEntity(api);
  await addSealedRows(api, await seedDocument(api, entity, 'Bylaws.pdf'));
  const lost = await seedDocument(api, entity, 'Lost.pdf');
  await addSealedRows(api, lost);
  await api.create('valuations', {
    entityId: entity.id,
    date: '2026-02-16',
    pricePerShare: 1,
    method: '409A',
    documentId: lost.id,
  });
  await rm(blobPath(server, lost));

  await open('/archive');
  const exported = await exportFrom(page);
  await expect(page.getByText('1 document was damaged or missing')).toBeVisible();
  const files = await Promise.all(
    (await JSZip.loadAsync(exported.bytes)).file(/./).map((file) => file.async('string')),
  );
  expect(files).toHaveLength(2);
  expect(files.join()).not.toMatch(/%PDF-|It renews yearly|Pasted clause/);

  await newcomer.choose({ name: 'Notes.zip', bytes: Buffer.from('Only text') });
  await expect(newcomer.page.getByRole('alert')).toContainText('Notes.zip is not a zip file');
  await newcomer.choose(exported);
  async function restoreWith(passphrase) {
    await field(newcomer.page, 'Passphrase of the export').fill(passphrase);
    await button(newcomer.page, 'Restore').click();
  }
  await restoreWith('another vault passphrase');
  await expect(newcomer.page.getByText('Passphrase incorrect')).toBeVisible();
  await restoreWith(account.passphrase);
  await expect(newcomer.page.getByText('1 entity was restored')).toBeVisible();
  await expect(newcomer.page.getByText('Lost.pdf')).toBeVisible();

  await api.delete(`/documents/${lost.id}`);
  const [restored, original] = [await contentsOf(newcomer.api), await contentsOf(api)];
  for (const type of ['documents', 'conversations', 'messages', 'reviews']) {
    expect(restored.records[type]).toEqual(original.records[type]);
  }
  expect(restored.records.valuations).toMatchObject([{ documentId: null }]);
});

// Never make this file again: it stands for the exports that users already hold.
test('an archive of the first format is restored', async ({ newcomer: { api, page, choose } }) => {
  const bytes = await readFile(new URL('fixtures/archive/format-1.zip', import.meta.url));
  await choose({ name: 'format-1.zip', bytes });
  await field(page, 'Passphrase of the export').fill('a long vault passphrase');
  await button(page, 'Restore').click();
  await expect(page.getByText('5 entities were restored')).toBeVisible();

  const expected = portable(
    JSON.parse(await (await JSZip.loadAsync(bytes)).file('archive.json').async('string')),
  );
  expected.records.conversations[0].pastedText = 'Pasted clause № 1';
  expected.records.messages[0].content = 'What does it mean?';
  expected.records.reviews[0].result = { summary: 'It renews yearly.' };
  for (const document of expected.records.documents) {
    document.file = expect.stringMatching(`^${btoa('%PDF-1')}`);
  }
  expect(await contentsOf(api)).toMatchObject(expected);
});

test('deleting the account ends every sign-in, wipes the device, and frees the address', async ({
  page,
  api,
  open,
  account,
  server,
}) => {
  await seedDocument(api, await addEntity(api), 'Bylaws.pdf');
  await open('/delete-account');
  await button(page, 'Delete my account').click();
  await expect(page.getByText(`Type ${account.email} exactly`)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Your e-mail address').fill(account.email.toUpperCase());
  await button(page, 'Delete my account').click();
  await button(page, 'Delete everything').click();

  await expect(page).toHaveURL('/sign-in');
  await expect(api.list('entities')).rejects.toMatchObject({ status: 401 });
  const secrets = () =>
    page.evaluate(() => Object.keys(localStorage).filter((name) => name.startsWith('secret.')));
  await expect.poll(secrets).toEqual([]);
  expect(await (await signInToApi(server.url, account)).list('entities')).toEqual([]);
});
