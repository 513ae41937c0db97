import { enterPortfolio, expect, expectAccessible, test } from './support';

const TABS = ['overview', 'people', 'documents', 'compliance', 'equity', 'taxes', 'minutes'];
const ENTITY_SCREENS = [
  '/filings/new',
  '/minutes/new',
  '/grants/new',
  '/history',
  ...TABS.map((tab) => `?tab=${tab}`),
];
const OWNER_SCREENS = [
  '/',
  '/deadlines',
  '/chat',
  '/settings',
  '/plan',
  '/templates',
  '/ownership',
  '/elections',
  '/my-taxes',
];

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens of the demo portfolio are accessible in the ${colorScheme} theme`, async ({
    page,
    api,
    open,
  }) => {
    test.slow();
    await enterPortfolio(api);
    const labs = await api.find('entities', { name: 'Example Labs, Inc.' });
    await page.emulateMedia({ colorScheme });
    for (const address of [
      ...OWNER_SCREENS,
      ...ENTITY_SCREENS.map((rest) => `/entities/${labs.id}${rest}`),
    ]) {
      await open(address);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByText(/\[missing |Nothing here/)).toHaveCount(0);
      await expectAccessible(page);
    }
  });
}
