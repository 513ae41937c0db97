import { enterPortfolio, expect, expectAccessible, test } from './support';
import { controlsOf } from './support/equity';

function screenOf(page) {
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  const button = (...parts) =>
    parts.reduce((found, hasText) => found.filter({ hasText }), page.getByRole('button'));
  return { ...controlsOf(page), shown, button, next: shown('next-payment') };
}

const tabOf = ({ id }) => `/entities/${id}?tab=taxes`;

test("shows a corporation's federal, California and Delaware tax", async ({ page, api, open }) => {
  const { button, next, shown, text } = screenOf(page);
  await enterPortfolio(api);
  await open(tabOf(await api.find('entities', { name: 'Example Labs, Inc.' })));

  await expect(next).toContainText('$850To Delaware by Mar 1, 2027');
  await expect(button('Authorized-shares method', '$85,165')).toBeVisible();
  await expect(button('Assumed-par method', '$800')).toBeVisible();
  await expect(button('Form 1120 for 2026', 'Apr 15, 2027')).toBeVisible();
  await expectAccessible(page);

  await button('Federal', '$21,000').click();
  await expect(shown('installment')).toContainText(
    ['Apr 15', 'Jun 15', 'Sep 15', 'Dec 15'].map((day) => `${day}, 2026Paid$5,250`),
  );
  await expect(text('A corporation with no tax last year cannot use this route')).toBeVisible();
  await page.goBack();

  await button('California', '$8,840').click();
  await expect(shown('installment')).toContainText(['$2,652', '$3,536', '$0', '$2,652']);
});

test('adds my entities up to one payment, which is entered once', async ({ page, api, open }) => {
  const { button, next, shown, tap, fill } = screenOf(page);
  await enterPortfolio(api);
  await open(tabOf(await api.find('entities', { name: 'Example Studio LLC' })));
  await expect(next).toContainText('$5,600You pay the IRS by Jan 15, 2027');
  await expect(button('Your share of its profit', '$30,000', '60% of $50,000')).toBeVisible();

  await button('My taxes').click();
  await expect(shown('entity-part')).toHaveCount(2);
  await expect(button('QBI deduction', '$19,576.11')).toBeVisible();
  await expect(button('Income tax', '$26,727.07')).toBeVisible();
  await expectAccessible(page);
  await button('Self-employment tax', '$4,238.87').click();
  await expect(page.getByRole('dialog')).toContainText('Net earnings$27,705');
  await expect(page.getByRole('dialog')).toContainText('Not legal or tax advice');
  await page.keyboard.press('Escape');

  await button('Federal', 'paid').click();
  await expect(button("110% of last year's tax", '$24,200', 'Lower')).toBeVisible();
  await expect(shown('installment')).toContainText(Array(4).fill('$3,800'));
  await expect(shown('tax-payment')).toContainText(['$3,800', '$3,800', '$2,000']);
  await expectAccessible(page);

  await tap('Record payment');
  await fill({ 'Confirmation number': 'EFT-1' });
  await tap('Save');
  await expect(shown('tax-payment').last()).toContainText('Confirmation EFT-1$5,600');
  await expect(next).toContainText('$6,765.93You pay the IRS by Apr 15, 2027');
});

test('plans a year, overrides a figure and adds a state', async ({ page, api, open }) => {
  const { button, next, shown, tap, fill, pick, choose, text } = screenOf(page);
  await open(tabOf(await api.create('entities', { name: 'Example, Inc.', type: 'C-corp' })));
  await pick('2027');
  await button('Plan 2027').click();
  await fill({ 'Expected profit': '200,000' });
  await tap('Uneven income');
  await fill({ 'Profit in the first 3 months': '10,000' });
  await tap('Save');
  await expect(next).toContainText('$2,100To the IRS by Apr 15, 2027');

  await button('Federal', '$42,000').click();
  await shown('installment').first().click();
  await button('How the amount is reached').click();
  await tap('Use my own figure');
  await fill({ 'Your figure': '3,000' });
  await tap('Save');
  await expect(next).toContainText('$3,000');
  await page.goBack();

  await button('Add a state').click();
  await choose('State', 'Arizona');
  await tap('Save');
  await expect(text('Enter the rate that applies in this state')).toBeVisible();
  await fill({ 'Your rate': '6.6', 'Share of income in the state': '50' });
  await tap('Save');
  await expect(shown('installment')).toContainText(Array(4).fill('$1,650'));
});

test('plans my own year from its form', async ({ page, open }) => {
  const { button, next, tap, fill, pick } = screenOf(page);
  await open('/my-taxes');
  await pick('2027');
  await button('Plan 2027').click();
  await fill({ 'Your wages': '100,000', 'Tax withheld': '2,000' });
  await fill({ "Last year's tax": '10,000', "Last year's AGI": '90,000' });
  await tap('Save');
  await expect(next).toContainText('$2,000You pay the IRS by Apr 15, 2027');
});

test('extends a return, then marks it filed', async ({ page, api, open }) => {
  const { button, tap, text } = screenOf(page);
  const entity = await api.create('entities', { name: 'Example, Inc.', type: 'S-corp' });
  await open(tabOf(entity));
  await button('Form 1120-S for 2026', 'Mar 15, 2027').click();
  await tap('Mark as extended to Sep 15, 2027');
  await expect(button('Due date', 'Sep 15, 2027')).toBeVisible();
  await tap('Mark as filed');
  await expect(text('Done on Jan 6, 2027')).toBeVisible();
  expect(await api.list('filings', { entityId: entity.id })).toMatchObject([
    { ruleKey: '2026:form-1120-S', extended: true, status: 'filed' },
  ]);
});
