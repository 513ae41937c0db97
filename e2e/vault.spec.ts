import { readFile, rename, writeFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support';
import {
  addEntity,
  blobPath,
  button,
  documentRow,
  documentsOf,
  downloaded,
  field,
  openedPdf,
  pdfOf,
  pick,
  seedDocument,
  typePassphrase,
  unlock,
} from './support/vault';

async function setNewPassphrase(page, passphrase, submitLabel) {
  await field(page, 'New passphrase').fill(passphrase);
  await field(page, 'Repeat the passphrase').fill(passphrase);
  await button(page, submitLabel).click();
}

test('a file is checked by size and content, and a failed upload can be retried', async ({
  page,
  api,
  open,
  account,
}) => {
  const docx = await readFile(new URL('fixtures/assistant/contract.docx', import.meta.url));
  await open(documentsOf(await addEntity(api)));
  await button(page, 'Add document').click();
  const chooseFile = () => button(page, 'Choose file').click();

  await pick(
    page,
    () => typePassphrase(page, account.passphrase),
    'Notes.pdf',
    Buffer.from('Only text'),
  );
  await expect(page.getByRole('alert')).toContainText('Notes.pdf is not a PDF or DOCX file');
  await pick(page, chooseFile, 'Scan.pdf', Buffer.alloc(25 * 2 ** 20 + 1));
  await expect(page.getByRole('alert')).toContainText('Scan.pdf is larger than the limit of 25 MB');
  await expectAccessible(page);

  await pick(page, chooseFile, 'Mutual NDA.docx', docx);
  await expect(button(page, 'Category: Contract')).toBeVisible();
  await field(page, 'Name').fill('NDA with Partner');
  const sending = new Promise((resolve) => page.route('**/api/uploads/*', resolve, { times: 1 }));
  await button(page, 'Upload').click();
  await expect(page.getByRole('progressbar', { name: /Encrypting|Uploading/ })).toBeVisible();
  await (await sending).abort();
  await expect(page.getByRole('alert')).toContainText('The transfer was interrupted');
  await expectAccessible(page);
  expect(await api.list('documents')).toEqual([]);

  await button(page, 'Retry upload').click();
  const opened = await downloaded(page, () => documentRow(page, 'NDA with Partner').click());
  expect(opened).toEqual({ name: 'NDA with Partner.docx', bytes: docx });
  expect(await api.list('documents')).toHaveLength(1);
});

test('documents are listed by category, renamed, recategorised and deleted', async ({
  page,
  api,
  open,
}) => {
  const entity = await addEntity(api);
  await seedDocument(api, entity, 'Scan 1.pdf');
  await seedDocument(api, entity, 'Charter.pdf', { category: 'articles' });
  await open(documentsOf(entity));
  const categories = page.getByRole('heading', { name: /^(Articles|Bylaws|Other)$/i });
  await expect(categories).toHaveText(['Articles', 'Other']);
  await expectAccessible(page);

  await button(page, 'More for Scan 1.pdf').click();
  await page.getByRole('button', { name: 'Edit or delete' }).click();
  await field(page, 'Name').fill('Bylaws.pdf');
  await expectAccessible(page);
  await button(page, 'Category: Other').click();
  await page.getByRole('radio', { name: 'Bylaws' }).click();
  await button(page, 'Save').click();
  await expect(categories).toHaveText(['Articles', 'Bylaws']);

  await button(page, 'More for Bylaws.pdf').click();
  await page.getByRole('button', { name: 'Edit or delete' }).click();
  await button(page, 'Delete document').click();
  await button(page, 'Delete').click();
  await expect(categories).toHaveText(['Articles']);
  expect(await api.list('documents')).toMatchObject([{ fileName: 'Charter.pdf' }]);
});

test('a flipped byte, or two blobs swapped, fails with a clear message', async ({
  page,
  api,
  open,
  account,
  server,
}) => {
  const entity = await addEntity(api);
  const names = ['Flipped.pdf', 'First.pdf', 'Other.pdf'];
  const paths = [];
  for (const name of names) paths.push(blobPath(server, await seedDocument(api, entity, name)));
  const [flipped, first, other] = paths;
  const bytes = await readFile(flipped);
  bytes[100] ^= 1;
  await writeFile(flipped, bytes);
  const firstBytes = await readFile(first);
  await rename(other, first);
  await writeFile(other, firstBytes);

  await open(documentsOf(entity));
  await unlock(page, account.passphrase);
  for (const name of names) {
    await Promise.all([page.waitForResponse('**/blob'), documentRow(page, name).click()]);
    await expect(page.getByRole('alert')).toContainText('the stored copy was damaged or swapped');
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('a changed passphrase opens the same files, and the old one does not', async ({
  page,
  api,
  open,
  account,
}) => {
  const entity = await addEntity(api);
  const { bytes } = await seedDocument(api, entity, 'Bylaws.pdf');
  await open('/vault/passphrase');
  await field(page, 'Current passphrase').fill('not the vault passphrase');
  await setNewPassphrase(page, 'caf\u00e9 on the corner', 'Change passphrase');
  await expect(page.getByText('Passphrase incorrect')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current passphrase').fill(account.passphrase);
  await button(page, 'Change passphrase').click();
  await expect(page).toHaveURL('/settings');

  await open(documentsOf(entity));
  await button(page, 'Unlock the vault').click();
  await typePassphrase(page, account.passphrase);
  await expect(page.getByText('Passphrase incorrect')).toBeVisible();
  await expectAccessible(page);
  await typePassphrase(page, 'cafe\u0301 on the corner');
  expect((await openedPdf(page, () => documentRow(page, 'Bylaws.pdf').click())).bytes).toEqual(
    bytes,
  );
});

test('a forgotten passphrase is replaced by a reset, which keeps the other records', async ({
  page,
  api,
  open,
  account,
}) => {
  const entity = await addEntity(api);
  await seedDocument(api, entity, 'Bylaws.pdf');
  await open('/vault/unlock');
  await button(page, 'Forgot the passphrase?').click();
  async function reset(password) {
    await field(page, 'Account password').fill(password);
    await button(page, 'Reset the vault').click();
    await button(page, 'Delete and reset').click();
  }
  await reset('not the password');
  await expect(page.getByRole('alert')).toContainText('not right');
  await expectAccessible(page);
  expect(await api.list('documents')).toHaveLength(1);

  await reset(account.password);
  await setNewPassphrase(page, 'a second vault passphrase', 'Set passphrase');
  await page
    .getByRole('button', { name: /Example LLC/ })
    .last()
    .click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('proof can be uploaded from the record that needs it', async ({
  page,
  api,
  open,
  account,
}) => {
  const entity = await addEntity(api);
  const filing = await api.create('filings', {
    entityId: entity.id,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2027-03-01',
    status: 'filed',
    filedDate: '2027-01-05',
  });
  await open(`/entities/${entity.id}/filings/${filing.id}`);
  await page.getByRole('button', { name: ': No document' }).click();
  await button(page, 'Upload a document').click();
  await pick(
    page,
    () => typePassphrase(page, account.passphrase),
    'Receipt.pdf',
    await pdfOf('Receipt'),
  );
  await button(page, 'Upload').click();
  await expect(button(page, 'Open the document')).toBeVisible();
  await button(page, 'Save').click();
  const [document] = await api.list('documents');
  await expect
    .poll(() => api.get(`/filings/${filing.id}`))
    .toMatchObject({ documentId: document.id });
});
