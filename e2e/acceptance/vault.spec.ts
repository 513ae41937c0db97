import { readFile } from 'node:fs/promises';
import { expect, test } from '../support';
import {
  addEntity,
  blobPath,
  button,
  documentRow,
  documentsOf,
  openedPdf,
  pdfOf,
  pick,
  seedDocument,
  typePassphrase,
} from '../support/vault';

test('check 8: a 2 MB PDF is stored unreadable, and opens in the app', async ({
  page,
  api,
  open,
  account,
  server,
}) => {
  const pdf = await pdfOf('Articles of Example LLC', 2 * 1024 * 1024);
  await open(documentsOf(await addEntity(api)));
  await button(page, 'Add document').click();
  await pick(page, () => typePassphrase(page, account.passphrase), 'Articles.pdf', pdf);
  await button(page, 'Upload').click();
  await expect(documentRow(page, 'Articles.pdf')).toContainText('PDF · 2 MB');

  const [document] = await api.list('documents');
  const stored = await readFile(blobPath(server, document));
  expect(stored).toHaveLength(pdf.length + 16);
  expect(stored.includes('%PDF-')).toBe(false);
  expect(stored.includes('Articles of Example LLC')).toBe(false);

  const shown = await openedPdf(page, () => documentRow(page, 'Articles.pdf').click());
  expect(shown.type).toBe('application/pdf');
  expect(shown.bytes.equals(pdf)).toBe(true);
});

test('check 9: on a second device a wrong passphrase opens no file', async ({
  api,
  account,
  secondDevice,
}) => {
  const entity = await addEntity(api);
  const { bytes } = await seedDocument(api, entity, 'Bylaws.pdf');
  const page = await secondDevice();
  const downloads = [];
  page.on('request', (request) => request.url().endsWith('/blob') && downloads.push(request));
  await page.goto(documentsOf(entity));

  await documentRow(page, 'Bylaws.pdf').click();
  await typePassphrase(page, 'not the vault passphrase');
  await expect(page.getByText('Passphrase incorrect')).toBeVisible();
  await button(page, 'Back').click();
  await documentRow(page, 'Bylaws.pdf').click();
  await expect(button(page, 'Unlock')).toBeVisible();
  expect(downloads).toEqual([]);
  expect(page.context().pages()).toHaveLength(1);

  await typePassphrase(page, account.passphrase);
  const shown = await openedPdf(page, () => documentRow(page, 'Bylaws.pdf').click());
  expect(shown.bytes).toEqual(bytes);
});
