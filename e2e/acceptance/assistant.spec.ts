import { expect, expectAccessible, test } from '../support';
import { addDocument, button, unlock } from '../support/assistant';

async function tapReviewWithAi({ page, api, account, open }, beforeTheTap = async () => {}) {
  const document = await addDocument(api, account, 'contract.pdf');
  await open(`/entities/${document.entityId}?tab=documents`);
  await button(page, 'More for contract.pdf').click();
  await beforeTheTap();
  await page.getByRole('button', { name: /^Review with AI/ }).click();
}

test('check 10: without consent, "Review with AI" asks, and Cancel makes no call', async ({
  page,
  api,
  account,
  open,
}) => {
  const calls = [];
  await tapReviewWithAi({ page, api, account, open }, async () => {
    await page.waitForLoadState('networkidle');
    page.on('request', (request) => request.url().includes('/api/') && calls.push(request.url()));
  });

  const modal = page.getByRole('dialog', { name: 'Use AI features?' });
  await expect(modal).toContainText('not legal or tax advice');
  await expectAccessible(page);
  await button(modal, 'Cancel').click();

  await expect(page).toHaveURL(/tab=documents/);
  await expect(button(page, 'More for contract.pdf')).toBeVisible();
  expect(calls).toEqual([]);
  expect((await api.get('/profile')).aiConsentAt).toBeNull();
});

test('check 11: a reviewed contract shows key terms, flagged clauses, questions and the disclaimer', async ({
  page,
  api,
  account,
  open,
}) => {
  await tapReviewWithAi({ page, api, account, open });
  await button(page, 'I agree').click();
  await unlock(page, account);
  await page.getByRole('radio', { name: /Contract/ }).click();
  await button(page, 'Start review').click();

  for (const name of ['Key terms', 'Flagged clauses', 'Questions to ask']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(page.getByText('“Consulting Agreement”')).toBeVisible();
  await expect(page.getByText('Not legal or tax advice').last()).toBeVisible();
  await expect(page.getByText('This is a sample. No model read the document.')).toBeVisible();
  await expectAccessible(page);
});
