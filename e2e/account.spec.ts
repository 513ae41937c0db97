import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });
const addFirstEntity = (page) => button(page, 'Add your first entity');

const deviceStorage = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('keyval-store'));
    const files = await answer(database.transaction('keyval').objectStore('keyval').getAll());
    return {
      files: files.map((bytes) => new TextDecoder().decode(bytes)),
      local: JSON.stringify(localStorage),
    };
  });

test('a first sign-in asks for the password twice, then for a vault passphrase', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await field(page, 'E-mail').fill(account.email);
  await expectAccessible(page);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await field(page, 'Repeat password').fill('something else');
  await button(page, 'Create account').click();
  await expect(page.getByText('The two passwords differ')).toBeVisible();
  await field(page, 'Repeat password').fill(account.password);
  await button(page, 'Create account').click();

  await expect(page.getByText('It cannot be recovered')).toBeVisible();
  await field(page, 'New passphrase').fill(account.passphrase);
  await field(page, 'Repeat the passphrase').fill(account.passphrase);
  await button(page, 'Set passphrase').click();
  await expect(addFirstEntity(page)).toBeVisible();
});

for (const way of ['link', 'code']) {
  test(`a magic ${way} signs in`, async ({ page, server, account, api }) => {
    await api.create('entities', { name: 'Example Holdings LLC' });
    await page.goto('/sign-in');
    await button(page, 'Use a magic link instead').click();
    await field(page, 'E-mail').fill(account.email);
    const printedBefore = server.output().length;
    await button(page, 'Send link').click();
    const printed = () => server.output().slice(printedBefore);
    await expect.poll(printed).toContain('/verify#token=');

    if (way === 'link') await page.goto(/http\S+\/verify#token=\S+/.exec(printed())[0]);
    else await field(page, 'Code').fill(/(?<=\s)\d{6}(?=[\s.])/.exec(printed())[0]);
    await button(page, 'Continue').click();
    await expect(page.getByTestId('entity-card')).toContainText('Example Holdings LLC');
  });
}

test('the device keeps no readable EIN, and nothing at all after signing out', async ({
  page,
  api,
  open,
}) => {
  await api.create('entities', { name: 'Example Labs, Inc.', ein: '123456789' });
  await open('/settings');
  await expect.poll(async () => (await deviceStorage(page)).files.length).toBe(2);
  expect(JSON.stringify(await deviceStorage(page))).not.toMatch(/123456789|Example Labs/);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await deviceStorage(page)).files).toEqual([]);
  expect((await deviceStorage(page)).local).not.toContain('secret.');
});

test('an expired sign-in returns to Sign-in, and what was typed is still there after it', async ({
  page,
  api,
  account,
  open,
}) => {
  await open('/entities/new');
  await field(page, 'Name').fill('Example Studio LLC');
  await page.route('**/api/{changes,auth/refresh}', (route) =>
    route.fulfill({ status: 401, json: {} }),
  );
  await button(page, 'Save').click();
  await expect(button(page, 'Read saved records')).toBeVisible();

  await page.unrouteAll();
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Name')).toHaveValue('Example Studio LLC');
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Example Studio LLC' })).toBeVisible();
  expect(await api.list('entities')).toHaveLength(1);
});

test('switching to the paid plan leads on to the second entity', async ({ page, api, open }) => {
  await api.create('entities', { name: 'Example Holdings LLC' });
  await open('/entities/new');
  await button(page, 'Switch to paid').click();
  await field(page, 'Name').fill('Example Studio LLC');
  await button(page, 'Save').click();
  await expect.poll(() => api.list('entities')).toHaveLength(2);
});

test('a new password needs the current one', async ({ page, account, open }) => {
  await open('/password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a longer new password');
  await button(page, 'Save').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(account.password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password saved')).toBeVisible();
});
