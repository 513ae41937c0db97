import { expect, test } from '../support';
import { controlsOf } from '../support/equity';

test('check 7: income 40,000 at 25% with 6,000 paid owes 4,000', async ({ page, api, open }) => {
  const { tap, fill } = controlsOf(page);
  const entity = await api.create('entities', { name: 'Example LLC' });
  await open(`/entities/${entity.id}?tab=taxes`);

  await tap('Add estimate');
  await fill({ 'Estimated income': '$40,000', Rate: '25%', 'Amount paid': '6,000' });
  await expect(page.getByTestId('amount-owed')).toContainText('$4,000');
  await tap('Save');

  await expect(page.getByTestId('tax-estimate')).toContainText('Q4 2026');
  await expect(page.getByTestId('tax-estimate')).toContainText('$4,000owed');
  expect(await api.list('tax-estimates', { entityId: entity.id })).toMatchObject([
    { estIncome: '40000', ratePct: '25', paid: '6000', dueDate: '2027-01-15' },
  ]);
});
