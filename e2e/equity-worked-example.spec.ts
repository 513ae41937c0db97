import { expect, test } from './support';
import { controlsOf } from './support/equity';

test("Labs' cap table is entered through the screens, and shows every figure", async ({
  page,
  api,
  open,
}) => {
  test.slow();
  const { tap, pick, choose, fill, text } = controlsOf(page);
  const labs = await api.create('entities', {
    name: 'Example Labs, Inc.',
    type: 'C-corp',
    jurisdiction: 'DE',
  });
  const ownership = page.getByTestId('ownership');
  const stake = (name) => ownership.getByRole('button', { name });
  const save = async (label = 'Save') => {
    await tap(label);
    await expect(page.getByRole('button', { name: label, exact: true })).toBeHidden();
  };
  const addOther = async (name) => {
    await tap('Add a record');
    await tap(/^Other equity record/);
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };
  const grantTo = async (name, role, kind) => {
    await tap('Add grant');
    await choose('Holder', 'Someone new');
    await fill({ 'Their name': name });
    await pick(role);
    await pick(kind);
  };
  await open(`/entities/${labs.id}?tab=equity`);

  await test.step('the founders, the class and the pool', async () => {
    await tap('Set up founders');
    await tap('Class, price and pool');
    await fill({
      'Founder 1': 'Founder A',
      'Founder 2': 'Founder B',
      'Date the shares were issued': '2/3/2025',
      'Option pool': '1,000,000',
    });
    await expect(text(/Day 30 is Mar 5, 2025/)).toBeVisible();
    await save('Save cap table');
  });

  for (const founder of ['Founder A', 'Founder B']) {
    await test.step(`${founder}'s old election asks what happened`, async () => {
      await tap(new RegExp(`83\\(b\\) for ${founder}.*What happened`));
      await tap('It was filed');
      await fill({ 'Date filed': '2/10/2025' });
      await choose('How it was sent', 'Certified mail');
      await save();
      await expect(text('Filed on time')).toBeVisible();
      await expect(text('Mar 5, 2025')).toBeVisible();
      await expect(page.getByTestId('income-with')).toContainText('$0');
      await tap('Back');
    });
  }

  await test.step('the valuation', async () => {
    await addOther(/^Valuation/);
    await fill({ 'Price per share': '$0.05', Date: '2/16/2026', Method: '409A appraisal' });
    await save();
    await expect(text('Goes stale after Feb 16, 2027')).toBeVisible();
  });

  await test.step("the advisor's option, which has no clock", async () => {
    await grantTo('Advisor', 'Advisor', 'NSO');
    await fill({ Shares: '100,000', 'Grant date': '3/2/2026' });
    await pick('2 years');
    await tap('May exercise early', 'switch');
    await expect(page.getByRole('textbox', { name: 'Exercise price' })).toHaveValue('0.05');
    await expect(page.getByRole('switch', { name: /83\(b\)/ })).toHaveCount(0);
    await expect(page.getByRole('row', { name: /Founder A/ })).toContainText('50%49.38%');
    await save();
  });

  await test.step('Founder B leaves', async () => {
    await stake('Founder B').click();
    await tap('This person left');
    await fill({ 'Last day of service': '4/10/2026' });
    await expect(page.getByTestId('departure-outcome')).toHaveText(
      'Keeps1,166,666Bought back2,833,334Buy-back cost$28.33',
    );
    await save('Record departure');
    await tap('Back');
  });

  await test.step('the early exercise, mailed on the last timely day', async () => {
    await addOther(/^Exercise/);
    await fill({ Date: '6/3/2026', Shares: '100,000' });
    await expect(page.getByRole('textbox', { name: 'Total paid' })).toHaveValue('5,000');
    await tap('83(b) filed', 'switch');
    await fill({ 'Date filed': '7/6/2026' });
    await expect(text('Filed on time')).toBeVisible();
    await save();
  });

  await test.step('two SAFEs', async () => {
    for (const [name, amount, cap, percent] of [
      ['Investor A', '$500,000', '5,000,000', 'About 10%'],
      ['Investor B', '$250,000', '10,000,000', 'About 2.5%'],
    ]) {
      await addOther(/^SAFE/);
      await fill({ 'Their name': name, Amount: amount, 'Post-money cap': cap, Date: '7/15/2026' });
      await save();
      await expect(text(new RegExp(`${percent.slice(0, -1)}0?%$`))).toBeVisible();
    }
  });

  await test.step("the employee's ISO, from the pool", async () => {
    await grantTo('Employee', 'Employee', 'ISO');
    await fill({ Shares: '200,000', 'Grant date': '9/1/2026' });
    await pick('4 years, 1-year cliff');
    await save();
    await expect(page.getByTestId('pool')).toContainText('Available700,000');
  });

  await test.step("the director's restricted stock, not yet filed", async () => {
    await grantTo('Director', 'Director', 'Stock');
    await fill({ Shares: '50,000', 'Grant date': '12/11/2026', 'Price per share': '0' });
    await pick('2 years');
    await save();
    await expect(text('Due Jan 10, 2027 Last timely day Jan 11, 2027')).toBeVisible();
    await tap(/83\(b\) for Director.*4 days left/);
    await expect(page.getByTestId('income-with')).toContainText('$2,500');
    await tap('Back');
  });

  await test.step('every view', async () => {
    const expectView = async (total, founderA, founderB) => {
      await expect(ownership).toContainText(total);
      await expect(stake('Founder A')).toContainText(founderA);
      await expect(stake('Founder B')).toContainText(founderB);
    };
    await expect(page.getByRole('row', { name: /Common/ })).toHaveText(
      'Common10,000,0005,516,666100%',
    );
    await expectView('5,516,666', '72.51%', '21.15%');
    await pick('Outstanding');
    await expectView('5,316,666', '75.24%', '21.94%');
    await pick('Fully diluted');
    await expectView('6,216,666', '64.34%', '18.77%');
    await tap('SAFEs at their caps', 'switch');
    await expectView('7,104,761', '56.30%', '16.42%');

    await pick('Issued');
    await tap('As of today');
    await fill({ 'As of': '12/31/2025' });
    await expectView('8,000,000', '50%', '50%');
    await tap('As of Dec 31, 2025');

    await pick('Holders');
    await expect(text('4,000,000 · 1,916,666 vested')).toBeVisible();
    await pick('Summary');
    await tap(/^83\(b\) elections/);
    await tap(/83\(b\) for Advisor.*Filed on time/);
    await expect(page.getByRole('listitem').filter({ hasText: 'Day 30Jul 3, 2026' })).toBeVisible();
    await expect(
      page.getByRole('listitem').filter({ hasText: 'Last timely dayJul 6, 2026' }),
    ).toBeVisible();
  });
});
