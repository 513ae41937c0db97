import { readFileSync } from 'node:fs';
import { expect, test } from './support';

test('the web says that it cannot remind, offers the calendar file, and can be told to stop', async ({
  page,
  api,
  open,
}) => {
  const { id: entityId } = await api.create('entities', { name: 'Example Labs, Inc.' });
  await api.create('filings', {
    entityId,
    kind: 'annual_report',
    jurisdiction: 'DE',
    dueDate: '2027-03-01',
  });
  await open('/');
  const notice = page.getByText('A browser cannot remind you while closed');
  await expect(notice).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Get calendar file' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('20270301');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.reload();
  await expect(page.getByText('Example Labs, Inc.').first()).toBeVisible();
  await expect(notice).toHaveCount(0);
});
