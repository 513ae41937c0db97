import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });

test('filing a yearly report adds next year’s, and the BOI status is kept', async ({
  page,
  api,
  open,
}) => {
  const entity = await api.create('entities', { name: 'Example Holdings LLC', jurisdiction: 'WY' });
  await open(`/entities/${entity.id}?tab=compliance`);
  await button(page, 'Add filing').click();
  await field(page, 'Due date').fill('5/1/2027');
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /due May 1, 2027/ }).click();
  await page.getByRole('switch', { name: 'Filed' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Wyoming · due May 1, 2028')).toBeVisible();
  await expect(page.getByText('Wyoming · filed Jan 6, 2027')).toBeVisible();

  await page.getByRole('radio', { name: 'Filed' }).click();
  await expect
    .poll(() => api.list('entities'))
    .toMatchObject([{ boiStatus: 'filed', boiFiledDate: '2027-01-06' }]);
});

test('a template of one’s own fills the minutes, and leaving a draft asks first', async ({
  page,
  api,
  open,
}) => {
  const entity = await api.create('entities', { name: 'Example Labs, Inc.' });
  const founder = await api.create('members', { entityId: entity.id, name: 'Founder A' });
  await open('/templates');
  await button(page, 'New template').click();
  await field(page, 'Title').fill('Lease');
  await field(page, 'Text').fill('{company} may sign the lease.');
  await button(page, 'Save').click();
  await expect(button(page, 'Lease')).toBeVisible();

  await open(`/entities/${entity.id}?tab=minutes`);
  await button(page, 'New record').click();
  await page.getByRole('radio', { name: 'Lease' }).click();
  await expect(field(page, 'Text')).toHaveValue('Example Labs, Inc. may sign the lease.');
  await page.getByRole('checkbox', { name: 'Founder A' }).click();
  await page.getByRole('radio', { name: 'Adopted' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Lease/ })).toContainText('Adopted');
  expect(await api.list('minutes')).toMatchObject([
    { attendees: [founder.id], meetingDate: '2027-01-06' },
  ]);
});
