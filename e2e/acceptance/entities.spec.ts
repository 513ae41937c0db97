import { expect, test } from '../support';

test('check 1: a new account opens on the empty state', async ({ page, open }) => {
  await open('/');
  await expect(page.getByText('All your companies in one place')).toBeVisible();
  await page.getByRole('button', { name: 'Add your first entity' }).click();
  await expect(page.getByRole('heading', { name: 'New entity' })).toBeVisible();
});

test('check 2: a second entity on the free plan shows the plan screen', async ({
  page,
  api,
  open,
}) => {
  await api.create('entities', { name: 'Example Holdings LLC' });
  await open('/');
  await expect(page.getByText('Example Holdings LLC')).toBeVisible();
  await page.getByRole('button', { name: 'Add an entity' }).click();
  await expect(page).toHaveURL(/\/plan/);
  await expect(page.getByRole('heading', { level: 1, name: 'Plan' })).toBeVisible();
  expect(await api.list('entities')).toHaveLength(1);
});

test('check 3: an EIN of 12345 is an error and blocks the save', async ({ page, api, open }) => {
  await open('/entities/new');
  await page.getByLabel('Name', { exact: true }).fill('Example Labs, Inc.');
  await page.getByLabel('EIN', { exact: true }).fill('12345');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('An EIN has 9 digits')).toBeVisible();
  expect(await api.list('entities')).toEqual([]);

  await page.getByLabel('EIN', { exact: true }).fill('01-2345678');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('facts')).toContainText('01-2345678');
  expect(await api.list('entities')).toMatchObject([{ ein: '012345678', trackFrom: '2027-01-06' }]);
});
