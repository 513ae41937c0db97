// The app, the server and the real adapter together, against a provider on loopback.
import { completion, sendJson, startLoopbackProvider } from '../apps/server/test/loopback-ai';
import { test as base, expect, expectAccessible } from './support';
import { addDocument, button, giveConsent, unlock } from './support/assistant';

const test = base.extend({
  provider: [
    async ({}, use) => {
      const provider = await startLoopbackProvider();
      await use(provider);
      await provider.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    ({ provider }, use) => use({ AI_BASE_URL: provider.baseUrl, AI_MODEL: 'test-model' }),
    { scope: 'worker' },
  ],
  /** Opens an address with consent given and the vault unlocked. */
  openReady: ({ page, api, account, open }, use) =>
    use(async (address) => {
      await giveConsent(api);
      await open(address);
      await unlock(page, account);
    }),
});

test.beforeEach(({ provider }) => {
  provider.requests.length = 0;
  provider.reply = completion('An answer.');
});

function materialOf({ body }) {
  const { content } = body.messages[1];
  return JSON.parse(typeof content === 'string' ? content : content[0].text);
}

const questionBox = (page) => page.getByLabel('Your question');
const answers = (page) => page.getByTestId('answer');

async function ask(page, question) {
  await questionBox(page).fill(question);
  await button(page, 'Send').click();
}

test('chats about an entity, from first consent to a reload and a delete', async ({
  page,
  api,
  account,
  open,
  provider,
}) => {
  await api.create('entities', {
    name: 'Example Labs, Inc.',
    ein: '123456789',
    notes: 'EIN 12-3456789',
  });
  await open('/chat');
  await button(page, 'New conversation').click();
  await expect(page.getByRole('dialog')).toContainText(new URL(provider.baseUrl).host);
  await button(page, 'I agree').click();
  await unlock(page, account);
  await button(page, 'Start conversation').click();

  provider.reply = completion(
    'A **501(c)(3)** ![x](https://example.com/x.png) [y](https://example.com)',
  );
  await ask(page, 'MARKED-QUESTION one?');
  await expect(answers(page)).toContainText('A 501(c)(3)');
  await expect(answers(page)).toContainText('Not legal or tax advice');
  await expect(answers(page).locator('img, a')).toHaveCount(0);
  await expect(questionBox(page)).toHaveValue('');
  await ask(page, 'And two?');
  await expect(answers(page)).toHaveCount(2);
  await expectAccessible(page);

  expect(materialOf(provider.requests[0]).text).toContain('Name: Example Labs, Inc.');
  expect(JSON.stringify(provider.requests)).not.toContain('3456789');
  expect(provider.requests[1].body.messages.map(({ role }) => role).join()).toBe(
    'system,user,assistant,user',
  );
  expect(JSON.stringify(await api.list('messages'))).not.toMatch(/MARKED-QUESTION|501\(c\)/);

  await page.reload();
  await unlock(page, account);
  await expect(answers(page)).toHaveCount(2);
  await button(page, 'Delete conversation').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Ask about your companies')).toBeVisible();
  expect(await api.list('messages')).toEqual([]);
});

test('keeps the question after a failed call, and the answer after a failed save', async ({
  page,
  api,
  openReady,
  provider,
}) => {
  const entity = await api.create('entities', { name: 'Example Labs, Inc.' });
  await openReady(`/conversations/new?entityId=${entity.id}`);
  provider.reply = sendJson(429, { error: { message: 'Slow down' } });
  await ask(page, 'Who owns it?');
  await expect(page.getByRole('alert')).toContainText('The AI provider is busy');
  await expect(questionBox(page)).toHaveValue('Who owns it?');

  provider.reply = completion('You do.');
  const refusal = { status: 500, json: { detail: 'The save failed.' } };
  await page.route('**/api/changes', (route) => route.fulfill(refusal), { times: 1 });
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('The save failed.');
  await button(page, 'Try again').click();
  await expect(answers(page)).toContainText('You do.');
  expect(provider.requests).toHaveLength(2);
});

test('seals pasted text, and cuts it at 100,000 characters with a notice', async ({
  page,
  api,
  openReady,
  provider,
}) => {
  await openReady('/conversations/new');
  await page.getByRole('textbox', { name: 'Pasted text' }).fill('MARKED-TEXT, '.repeat(8_000));
  await expect(page.getByText('Only its first 100,000 characters are sent')).toBeVisible();
  await button(page, 'Start conversation').click();
  await button(page, 'Summarize it in plain language').click();
  await expect(answers(page)).toHaveCount(1);
  expect(materialOf(provider.requests[0])).toMatchObject({ isTruncated: true });
  expect(materialOf(provider.requests[0]).text).toHaveLength(100_000);
  expect(JSON.stringify(await api.list('conversations'))).not.toContain('MARKED-TEXT');
});

test('reviews a DOCX, shows only true quotes, and saves the review sealed', async ({
  page,
  api,
  account,
  openReady,
  provider,
}) => {
  const document = await addDocument(api, account, 'contract.docx');
  await openReady(`/review?documentId=${document.id}`);
  await page.getByRole('radio', { name: /Compliance filing/ }).click();
  provider.reply = completion('{"summary":', 'length');
  await button(page, 'Start review').click();
  await expect(page.getByRole('alert')).toContainText('cut off');

  const action = (name, quote) => ({ action: name, detail: 'MARKED-DETAIL', due: null, quote });
  const actions = [action('Pay', 'due in thirty days'), action('Wait', 'due in ninety days')];
  provider.reply = completion(JSON.stringify({ summary: 'An agreement.', actions }));
  await button(page, 'Try again').click();
  await expect(page.getByText('“due in thirty days”')).toBeVisible();
  await expect(page.getByText('ninety')).toHaveCount(0);
  expect(materialOf(provider.requests[1]).text).toContain('Design review | $250 | $1,500');
  expect(await api.list('reviews')).toEqual([]);

  await button(page, 'Save to document').click();
  await expect(page).toHaveURL(/\/reviews\//);
  await expect(page.getByRole('heading', { name: 'Follow-up actions' })).toBeVisible();
  const [review] = await api.list('reviews');
  expect(review).toMatchObject({ documentId: document.id, kind: 'filing' });
  expect(JSON.stringify(review)).not.toContain('MARKED-DETAIL');
});

test('chats about a long PDF with the notice, loading pdf.js only then', async ({
  page,
  api,
  account,
  openReady,
  provider,
}) => {
  const loads = [];
  page.on('request', (request) => request.url().includes('reader-script') && loads.push(request));
  const document = await addDocument(api, account, 'long.pdf');
  await openReady(`/conversations/new?documentId=${document.id}`);
  await expect(questionBox(page)).toBeVisible();
  expect(loads).toHaveLength(0);
  await ask(page, 'What is clause 1?');
  await expect(answers(page)).toHaveCount(1);
  expect(loads).toHaveLength(1);
  await expect(page.getByText('Only its first 100,000 characters are sent')).toBeVisible();
  expect(materialOf(provider.requests[0]).text).toMatch(/^Clause 1\./);
});

for (const [fileName, cause] of [
  ['scanned.pdf', 'looks like a scan'],
  ['password.pdf', 'protected by a password'],
]) {
  test(`names why ${fileName} cannot be read, and makes no call`, async ({
    page,
    api,
    account,
    openReady,
    provider,
  }) => {
    const document = await addDocument(api, account, fileName);
    await openReady(`/review?documentId=${document.id}`);
    await button(page, 'Start review').click();
    await expect(page.getByRole('alert')).toContainText(cause);
    expect(provider.requests).toEqual([]);
  });
}

test('hides the entry points after a revoke, until Settings turns AI on again', async ({
  page,
  api,
  open,
}) => {
  await giveConsent(api);
  await open('/settings');
  const setting = page.getByRole('switch', { name: /AI features/ });
  await setting.click();
  await expect(setting).not.toBeChecked();
  await page.getByRole('link', { name: /AI chat/ }).click();
  await expect(page.getByText('AI features are off')).toBeVisible();
  await expect(button(page, 'New conversation')).toHaveCount(0);

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await setting.click();
  await button(page, 'I agree').click();
  await expect(setting).toBeChecked();
});

test('says when the server has no AI, and asks for no consent', async ({ page, open }) => {
  await page.route('**/api/server-info', async (route) => {
    const info = await (await route.fetch()).json();
    await route.fulfill({ json: { ...info, ai: { mode: 'off' } } });
  });
  await open('/conversations/new');
  await expect(page.getByText('AI is not set up on this server')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
