import { readFile } from 'node:fs/promises';
import { readXlsx, writeXlsx } from 'hucre/xlsx';
import { pdfPages } from '../packages/core/src/testing/pdf';
import { enterPortfolio, expect, expectAccessible, test } from './support';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a file/).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function download(page, control) {
  const started = page.waitForEvent('download');
  await control.click();
  return new Uint8Array(await readFile(await (await started).path()));
}

const saved = (page, card, format) =>
  download(page, button(page.getByRole('group', { name: card }), format));
const savedText = async (...given) => new TextDecoder().decode(await saved(...given));
const savedPdf = async (page, card) => (await pdfPages(await saved(page, card, 'PDF'))).join(' ');
const savedRows = async (page, card) =>
  (await readXlsx(await saved(page, card, 'XLSX'))).sheets.flatMap(({ rows }) => rows);

test('a workbook of grants is corrected in the preview, imported, and adds nothing twice', async ({
  page,
  api,
  open,
}) => {
  const entity = await api.create('entities', { name: 'Example Labs, Inc.', type: 'C-corp' });
  const rows = [
    ['Stock ledger'],
    ['Stakeholder Name', 'Class', 'How many', 'Issue Date', 'Price'],
    ['Founder Zoë', 'Common', '4,000,000', '03.02.2025', 0.00001],
    ['Advisor', 'Common', 250.5, '04.03.2026', '$0.05'],
  ];
  const workbook = await writeXlsx({ sheets: [{ name: 'Ledger', rows }] });
  const correct = async () => {
    await open(`/import?entityId=${entity.id}&kind=grants`);
    await chooseFile(page, 'ledger.xlsx', workbook);
    await button(page, /How many/).click();
    await page.getByRole('dialog').getByRole('searchbox').fill('Shares');
    await page.getByRole('radio', { name: 'Shares', exact: true }).click();
    await page.getByRole('radio', { name: 'Feb 3, 2025' }).click();
    await expect(page.getByTestId('line-4')).toContainText('Enter a whole number');
    await expect(button(page, /^Import/)).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'Leave out line 4').click();
  };

  await correct();
  await page.getByRole('textbox', { name: 'Authorized shares of Common' }).fill('10,000,000');
  await button(page, 'Import 1 row').click();
  await expect(page).toHaveURL(/tab=equity/);
  expect(await api.records(entity.id)).toMatchObject({
    members: [{ name: 'Founder Zoë' }],
    shareClasses: [{ name: 'Common', authorized: 10_000_000 }],
    grants: [{ shares: 4_000_000, grantDate: '2025-02-03', pricePerShare: '0.00001' }],
  });

  await correct();
  await expect(page.getByText('there is nothing to add')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test('pasted entities respect the plan, and a template can be downloaded', async ({
  page,
  api,
  open,
}) => {
  const paste = async () => {
    await open('/import');
    await expectAccessible(page);
    expect(await savedText(page, 'Start from a template', 'CSV')).toContain(
      'Name,Type,Formation date,EIN',
    );
    await button(page, /Paste cells/).click();
    await page
      .getByRole('textbox', { name: 'Pasted cells' })
      .fill('Name\tEIN\tState\nOne LLC\t12345678\tWyoming\nTwo LLC\t\tTX');
    await button(page, 'Preview').click();
    await expect(page.getByTestId('line-2')).toContainText('repaired to 01-2345678');
  };

  await paste();
  await button(page, 'See plans').click();
  await expect(page).toHaveURL(/\/plan/);
  expect(await api.list('entities')).toEqual([]);

  await api.upgrade();
  await paste();
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText('Imported 2 rows')).toBeVisible();
  expect(await api.list('entities')).toMatchObject([
    { ein: '012345678', jurisdiction: 'WY' },
    { name: 'Two LLC' },
  ]);
});

test('each export downloads, and the package imports as a new entity', async ({
  page,
  api,
  open,
}) => {
  await enterPortfolio(api);
  const labs = await api.find('entities', { name: 'Example Labs, Inc.' });
  await open(`/export?entityId=${labs.id}&year=2026`);
  await expectAccessible(page);

  expect(await savedPdf(page, 'Fact sheet')).toMatch(/Example Labs, Inc\..*Formed in Delaware/);
  expect(await savedPdf(page, 'Cap table')).toContain(
    'Founder A 4,000,000 72.51% 4,000,000 75.24% 4,000,000 64.34%',
  );
  expect(await savedPdf(page, 'Tax year summary')).toContain('Tax year 2026');
  expect((await savedRows(page, 'Cap table'))[1].slice(0, 2)).toEqual(['Founder A', 4_000_000]);
  expect((await savedRows(page, 'Ledger')).flat()).toContain(2_833_334);
  expect((await savedRows(page, 'Tax year summary')).flat()).toContain(21_000);
  expect(await savedText(page, 'Ledger', 'CSV')).toContain('2026-04-10,Repurchase,Founder B');
  expect(await savedText(page, 'Tax year summary', 'CSV')).toContain('2026-04-15,5250');
  expect(await savedText(page, 'Deadlines', 'ICS')).toContain('DTSTART;VALUE=DATE:20270110');
  await page.getByRole('textbox', { name: 'As of' }).fill('12/31/2025');
  expect(await savedText(page, 'Cap table', 'CSV')).toContain('Founder B,4000000,50%');

  await button(page, /Open Cap Format/).click();
  const zip = await download(page, button(page, 'Make the package'));
  await open('/import?kind=ocf');
  await chooseFile(page, 'labs.ocf.zip', zip);
  await expect(page.getByText('there is nothing to add')).toBeVisible();
  await button(page, 'Start over').click();
  await button(page, /Import into/).click();
  await page.getByRole('radio', { name: 'A new entity' }).click();
  await chooseFile(page, 'labs.ocf.zip', zip);
  await expect(page.getByRole('row', { name: /Total/ })).toContainText('5,516,666');
  await expectAccessible(page);
  await button(page, 'Import cap table').click();
  await expect(page).toHaveURL(/tab=equity/);
  expect((await api.list('entities')).filter(({ name }) => name === labs.name)).toHaveLength(2);
});
