import { expect, test } from '../support';
import { controlsOf, seedCompany } from '../support/equity';

const DANGER_TEXT = 'rgb(196, 38, 29)';

test('check 5: a grant dated 26 days ago shows a red countdown with 4 days left', async ({
  page,
  api,
  open,
}) => {
  const company = await seedCompany(api);
  await company.grant({ shares: 100, grantDate: '2026-12-11', needs83b: true });
  await open(company.tab);
  await expect(controlsOf(page).text('4 days left')).toHaveCSS('color', DANGER_TEXT);
});

test('check 6: with 900 of 1,000 issued, a grant of 200 is rejected', async ({
  page,
  api,
  open,
}) => {
  const { tap, choose, fill } = controlsOf(page);
  const company = await seedCompany(api);
  await company.grant({ shares: 900 });
  await open(company.tab);
  await tap('Add grant');
  await choose('Holder', 'Founder A');
  await fill({ Shares: '200' });
  await tap('Save');

  await expect(page.getByRole('alert')).toContainText(
    'Common would exceed its 1,000 authorized by 100',
  );
  await expect(page.getByRole('textbox', { name: 'Shares' })).toHaveValue('200');
  await expect(company.grant({ shares: 200 })).rejects.toMatchObject({ status: 422 });
  expect(await api.list('grants', { entityId: company.entityId })).toHaveLength(1);
});
