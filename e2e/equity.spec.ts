import { readFile } from 'node:fs/promises';
import { pdfPages } from '../packages/core/src/testing/pdf';
import { enterPortfolio, expect, expectAccessible, test } from './support';
import { controlsOf, seedCompany } from './support/equity';

const MOST_TAPS = 20;

test('from an empty account, two founders and their 83(b) clocks take at most 20 taps', async ({
  page,
  open,
}) => {
  const { tap, pick, text } = controlsOf(page);
  await open('/');
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  const tapAndType = async (name, typed) => {
    await tap(name, 'textbox');
    await page.keyboard.type(typed);
  };

  await tap('Add your first entity');
  await tapAndType('Name', 'Example, Inc.');
  await pick('C-corp');
  await tap('Save');
  await tap('Equity', 'tab');
  await tap('Set up founders');
  await tapAndType('Founder 1', 'Founder A');
  await tapAndType('Founder 2', 'Founder B');
  await tap('Save cap table');

  await expect(text('30 days left')).toHaveCount(2);
  await expect(page.getByTestId('ownership').getByText('50%')).toHaveCount(2);
  const taps = await page.evaluate(() => window.taps);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

test("an LLC's grant form speaks of units, and adds a missing member and class in place", async ({
  page,
  api,
  open,
}) => {
  const { tap, fill, text } = controlsOf(page);
  const { id: entityId } = await api.create('entities', { name: 'Example LLC', type: 'LLC' });
  await open(`/entities/${entityId}/grants/new`);
  await fill({ Units: '600' });
  await tap('Save');
  await expect(text('Required')).toBeVisible();
  await fill({ 'Their name': 'Member A' });
  await tap('Save');

  await expect(page.getByRole('row', { name: /Units/ })).toHaveText('Units1,000600100%');
  await expect(page.getByRole('radio', { name: 'Members' })).toBeVisible();
  expect((await api.records(entityId)).members).toMatchObject([{ name: 'Member A' }]);
});

test('custom tranches must add up, and a milestone vests by acceleration', async ({
  page,
  api,
  open,
}) => {
  const { tap, pick, fill, text } = controlsOf(page);
  const { entityId, memberId } = await seedCompany(api);
  await open(`/entities/${entityId}/grants/new?memberId=${memberId}`);
  await fill({ Shares: '100', 'Grant date': '1/1/2026' });
  await pick('Custom tranches');
  await tap('Add a tranche');
  await fill({ 'Tranche 1 date': '6/1/2026', 'Tranche 1 shares': '40', 'Tranche 2 shares': '50' });
  await tap('Save');
  await expect(text('The tranches add up to 90, but the grant is 100')).toBeVisible();
  await fill({ 'Tranche 2 shares': '60' });
  await tap('Save');

  await pick('Grants');
  await tap(/Founder A.*Stock · Common/);
  await expect(text('40 vested')).toBeVisible();
  await tap('Record an event');
  await tap(/^Acceleration/);
  await fill({ Shares: '60' });
  await tap('Save');
  await expect(text('100 vested')).toBeVisible();
});

test('a transfer, a split and an undone departure reach the table and the ledger', async ({
  page,
  api,
  open,
}) => {
  const { tap, pick, choose, fill, text } = controlsOf(page);
  const { entityId, memberId, grant } = await seedCompany(api);
  const { id: grantId } = await grant({ shares: 480, grantDate: '2025-01-01', vestingMonths: 48 });

  await open(`/entities/${entityId}/share-events/new?kind=transfer&grantId=${grantId}`);
  await choose('To', 'Someone new');
  await fill({ Date: '1/1/2026', Shares: '120', 'Their name': 'Family Trust' });
  await tap('Save');
  await expect(page.getByTestId('ownership')).toContainText('Family Trust12025%');

  await open(`/entities/${entityId}/splits/new`);
  await fill({ 'New shares': '10', 'In effect from': '2/1/2026' });
  await expect(text('480 issued become 4,800.')).toBeVisible();
  await tap('Save');
  await expect(page.getByRole('row', { name: /Common/ })).toHaveText('Common10,0004,800100%');

  await open(`/entities/${entityId}/departures/new?memberId=${memberId}`);
  await tap('Record departure');
  await pick('Ledger');
  await expect(text('Bought back 2,400 from Founder A')).toBeVisible();
  await tap(/^Founder A left/);
  await tap('Undo this departure');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo this departure' }).click();
  await expect(text('Common split 10-for-1')).toBeVisible();
  await expect(text(/^Bought back/)).toBeHidden();
  expect((await api.find('members', { entityId, name: 'Founder A' })).endDate).toBeNull();
});

test('the statement is made on the device, and the toggle files it today', async ({
  page,
  api,
  open,
}) => {
  const { tap, fill, text } = controlsOf(page);
  const { entityId, grant } = await seedCompany(api);
  const { id } = await grant({
    shares: 1_000,
    grantDate: '2026-12-20',
    vestingMonths: 48,
    needs83b: true,
    fairMarketValue: 2,
  });
  await open(`/entities/${entityId}/elections/${id}`);
  await fill({ 'If the value grows each year by': '0' });
  await expect(page.getByTestId('income-without')).toContainText('$2,000');

  await tap('Prepare the statement');
  await fill({ 'Their address': '1 Rue Émile' });
  const download = page.waitForEvent('download');
  await tap('Make the PDF');
  const [statement] = await pdfPages(new Uint8Array(await readFile(await (await download).path())));
  expect(statement).toContain('1 Rue Émile');
  await expect(page.getByRole('listitem').filter({ hasText: 'PreparedJan 6, 2027' })).toBeVisible();

  await tap('83(b) filed', 'switch');
  await expect(text('Filed on time')).toBeVisible();
  expect(await api.get(`/grants/${id}`)).toMatchObject({ election83bFiled: '2027-01-06' });
});

test('every equity screen is accessible', async ({ page, api, open }) => {
  test.slow();
  await enterPortfolio(api, { upTo: 20 });
  const { id: entityId } = await api.find('entities', { name: 'Example Labs, Inc.' });
  const { grants, departures, shareEvents, shareClasses, optionPools, safes, exercises } =
    await api.records(entityId);
  const director = grants.at(-1);
  const paths = [
    '?tab=equity',
    '/quick-setup',
    `/grants/${director.id}`,
    `/grants/${director.id}/edit`,
    `/holders/${director.memberId}`,
    `/elections/${director.id}`,
    `/elections/${director.id}/edit`,
    `/elections/${director.id}/statement`,
    `/departures/${departures[0].id}`,
    `/share-events/${shareEvents[0].id}`,
    `/share-classes/${shareClasses[0].id}`,
    `/option-pools/${optionPools[0].id}`,
    `/safes/${safes[0].id}`,
    `/exercises/${exercises[0].id}`,
    '/valuations',
  ];
  for (const address of ['/elections', ...paths.map((path) => `/entities/${entityId}${path}`)]) {
    await test.step(address, async () => {
      await open(address);
      await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Nothing here');
      await expectAccessible(page);
    });
  }
});
