import { enterPortfolio, expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const heading = (page, name) => page.getByRole('heading', { level: 1, name, exact: true });
const save = (page) => button(page, 'Save').click();
const goHome = (page) => page.getByRole('link', { name: 'Home' }).click();

async function pick(page, label, choice) {
  await button(page, new RegExp(`^${label}`)).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  if (await sheet.getByRole('searchbox').count()) await sheet.getByRole('searchbox').fill(choice);
  await sheet.getByRole('radio', { name: choice }).first().click();
}

async function addEntity(page, { name, type, state, formed, ein = '' }, fillMore) {
  await button(page, 'Add an entity').click();
  await field(page, 'Name').fill(name);
  if (type) await radio(page, type).click();
  await pick(page, 'Jurisdiction', state);
  await field(page, 'Formation date').fill(formed);
  await field(page, 'EIN').fill(ein);
  await fillMore?.();
  await save(page);
  await expect(heading(page, name)).toBeVisible();
}

async function enterOwners(page, fill) {
  await button(page, 'Enter owners').click();
  await fill?.();
  await save(page);
  await expect(shown(page, 'owners')).toBeVisible();
}

async function seedExample(api) {
  await enterPortfolio(api, { upTo: 10 });
  const entities = await api.list('entities');
  return Object.fromEntries(
    entities.map((entity) => [/Example (\w+)/.exec(entity.name)[1], entity]),
  );
}

test('five entities and their owners are entered, found and charted', async ({
  page,
  api,
  open,
}) => {
  await api.upgrade();
  await open('/');

  await addEntity(page, { name: 'Example Holdings LLC', state: 'Wyoming', formed: '5/16/2022' });
  await enterOwners(page, () => field(page, 'Your name').fill('Founder A'));
  await goHome(page);

  await addEntity(page, { name: 'Example Studio LLC', state: 'Wyoming', formed: 'Mar 1, 2023' });
  await enterOwners(page, async () => {
    await pick(page, 'Owner 1', 'Example Holdings LLC');
    await field(page, 'Share of owner 1').fill('60%');
    await button(page, 'Add an owner').click();
    await field(page, 'Name of owner 2').fill('Partner');
    await expect(field(page, 'Share of owner 2')).toHaveValue('40');
  });
  await expect(shown(page, 'entity-header')).toContainText('Partnership');
  await button(page, 'Add a name').click();
  await field(page, 'Name').fill('Café Design Works LLC');
  await save(page);
  await goHome(page);

  await addEntity(
    page,
    { name: 'Example Consulting LLC', state: 'Texas', formed: '2021-08-09' },
    async () => {
      await button(page, 'Tax classification and year').click();
      await button(page, 'Add a tax classification').click();
      await pick(page, 'Taxed as', 'S corporation');
    },
  );
  await enterOwners(page);
  await expect(shown(page, 'entity-header')).toContainText('S corporation');
  await goHome(page);

  await addEntity(page, {
    name: 'Example Labs, Inc.',
    type: 'C-corp',
    state: 'Delaware',
    formed: '1/6/2025',
    ein: '12-3456789',
  });
  await button(page, 'Set up founders').click();
  await field(page, 'Founder 2').fill('Founder B');
  await button(page, 'Save cap table').click();
  await expect(shown(page, 'owners')).toContainText(/Founder A.*You.*50%.*Founder B.*50%/);
  await button(page, 'Add a state').click();
  await pick(page, 'State', 'California');
  await save(page);
  await expect(shown(page, 'registration')).toContainText(['Delaware', 'California']);
  await goHome(page);

  await addEntity(
    page,
    { name: 'Example Shop LLC', state: 'Delaware', formed: '2/29/2020' },
    async () => {
      await radio(page, 'Dissolved').click();
      await field(page, 'Dissolution date').fill('11/30/2024');
    },
  );
  await enterOwners(page);
  await goHome(page);

  const cards = shown(page, 'entity-card');
  await expect(cards).toHaveCount(4);
  await page.getByRole('searchbox').fill('123456789');
  await expect(cards).toHaveText([/Example Labs, Inc\..*EIN 12-3456789/]);
  await page.getByRole('searchbox').fill('CAFE design');
  await expect(cards).toHaveText([/Example Studio LLC.*Formerly Café Design Works LLC/]);

  await button(page, 'Clear search').click();
  await button(page, /See who owns what/).click();
  await expect(shown(page, 'chart-node').filter({ hasText: 'Holdings' })).toHaveText([
    /Example Holdings LLC.*You hold 100%/,
    /Example Studio LLC.*Example Holdings LLC holds 60%.*Partner holds 40%.*60% yours/,
  ]);
  await expectAccessible(page);
});

test('Home filters, and folds dissolved entities away', async ({ page, api, open }) => {
  await seedExample(api);
  await open('/');
  const cards = shown(page, 'entity-card');
  await expectAccessible(page);
  await button(page, 'Dissolved (1)').click();
  await expect(cards.filter({ hasText: 'Shop' })).toContainText('Dissolved');
  await pick(page, 'State', 'California');
  await expect(cards).toHaveText([/Example Labs/]);
  await pick(page, 'Type', 'LLC');
  await button(page, 'Clear search and filters').click();
  await expect(cards.first()).toContainText('Example Consulting');
});

test('a fact copies on a tap, and what is missing leads to its field', async ({
  page,
  api,
  open,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { Consulting } = await seedExample(api);
  await open(`/entities/${Consulting.id}`);
  await button(page, /^EIN/).click();
  await expect(page.getByText('EIN copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('45-6789012');
  await expectAccessible(page);

  await shown(page, 'missing').getByRole('button', { name: 'State file number' }).click();
  await expect(field(page, 'State file number')).toBeFocused();
  await page.keyboard.type('0801234');
  await save(page);
  await expect(shown(page, 'facts')).toContainText('0801234');
  await expect(shown(page, 'missing')).not.toContainText('State file number');
});

test('a doubtful EIN warns and saves; a rename keeps the old name and is in the history', async ({
  page,
  api,
  open,
}) => {
  const { Holdings, Studio } = await seedExample(api);
  await open(`/entities/${Holdings.id}/edit`);
  await field(page, 'EIN').fill('071234567');
  await expect(page.getByText('The IRS does not issue EINs that start with 07')).toBeVisible();
  await field(page, 'EIN').fill('123456789');
  await expect(page.getByText('This EIN is also on Example Labs, Inc.')).toBeVisible();
  await field(page, 'Name').fill('Example Group LLC');
  await page.getByRole('switch', { name: 'Keep the old name as a former name' }).click();
  await expectAccessible(page);
  await save(page);
  await expect(button(page, /Example Holdings LLC.*Former name/)).toBeVisible();

  await button(page, 'More actions').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^History/ })
    .click();
  await expect(heading(page, 'History')).toBeVisible();
  const change = shown(page, 'history-entry').filter({ hasText: 'Changed entity' });
  await expect(change).toContainText('Name: Example Holdings LLC → Example Group LLC');
  await expect(change).toContainText('EIN: 01-2345678 → 12-3456789');
  await expectAccessible(page);
  await api.find('members', { entityId: Studio.id, name: 'Example Group LLC' });
});

test('older history is fetched on request', async ({ page, api, open }) => {
  const { id: entityId } = await api.create('entities', { name: 'Labs' });
  const person = (_, index) => ({
    op: 'create',
    type: 'members',
    id: crypto.randomUUID(),
    fields: { entityId, name: `Person ${index}` },
  });
  await api.changes(Array.from({ length: 100 }, person));
  await open(`/entities/${entityId}/history`);
  await button(page, 'Show older changes').click();
  await expect(page.getByText(/Added entity/)).toBeAttached();
  await expect(button(page, 'Show older changes')).toHaveCount(0);
});

test('an edit made on another device is never overwritten silently', async ({
  page,
  api,
  open,
}) => {
  const entity = await api.create('entities', { name: 'Labs' });
  await open(`/entities/${entity.id}/edit`);
  await field(page, 'Registered agent').fill('Agent One');
  await api.update('entities', entity, { registeredAgent: 'Agent Two', fileNumber: '77' });
  await save(page);
  await expect(page.getByText(/changed on another device.*Agent Two/)).toBeVisible();
  await save(page);
  await expect(heading(page, 'Labs')).toBeVisible();
  expect(await api.list('entities')).toMatchObject([
    { registeredAgent: 'Agent One', fileNumber: '77' },
  ]);
});

test('deleting counts what goes, offers dissolving, and leaves a named holder', async ({
  page,
  api,
  open,
}) => {
  const { Studio } = await seedExample(api);
  await open('/');
  await shown(page, 'entity-card').filter({ hasText: 'Holdings' }).click();
  const askToDelete = async () => {
    await button(page, 'More actions').click();
    await button(page, /^Delete entity/).click();
  };
  await askToDelete();
  await expect(page.getByRole('dialog')).toContainText(
    /1 person.*stays on the records of Example Studio LLC/s,
  );
  await button(page, 'Mark as dissolved instead').click();
  await expect(shown(page, 'entity-header')).toContainText('Dissolved');
  await askToDelete();
  await button(page, 'Delete for good').click();
  await shown(page, 'entity-card').filter({ hasText: 'Studio' }).click();
  await expect(shown(page, 'owners')).toContainText(/Example Holdings LLC.*60%/);
  await api.find('members', {
    entityId: Studio.id,
    name: 'Example Holdings LLC',
    linkedEntityId: null,
  });
});

test('circular ownership is refused by name, and an S corporation is warned', async ({
  page,
  api,
  open,
}) => {
  const { Holdings, Consulting } = await seedExample(api);
  await open(`/entities/${Holdings.id}/owners`);
  await pick(page, 'Owner 1', 'Example Studio LLC');
  await expectAccessible(page);
  await save(page);
  await expect(page.getByRole('alert')).toContainText(
    'Example Holdings LLC would own Example Studio LLC, which owns Example Holdings LLC',
  );

  await open(`/entities/${Consulting.id}/owners`);
  await pick(page, 'Owner 1', 'Example Labs, Inc.');
  await field(page, 'Share of owner 1').fill('90');
  await save(page);
  await expect(page.getByText('The percentages add up to 90%, not 100%')).toBeVisible();
  await field(page, 'Share of owner 1').fill('100');
  await save(page);
  await expect(
    page.getByText(/may not hold S corporation stock: Example Labs, Inc\./),
  ).toBeVisible();
});

test('a person is added from another entity, and their page shows both roles', async ({
  page,
  api,
  open,
}) => {
  const { Labs } = await seedExample(api);
  await open(`/entities/${Labs.id}?tab=people`);
  await button(page, 'Add a person').click();
  await pick(page, 'Add someone from another entity', 'Partner');
  await expect(field(page, 'E-mail')).toHaveValue('partner@example.com');
  await radio(page, 'Director').click();
  await expectAccessible(page);
  await save(page);
  await button(page, /Partner.*Director/).click();
  await expect(button(page, /Example Studio LLC.*LLC member.*400 units.*40%/)).toBeVisible();
  await expect(button(page, 'Call')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Mark as former').click();
  await field(page, 'End date').fill('12/31/2026');
  await save(page);
  await expect(button(page, /Example Labs, Inc\..*until Dec 31, 2026/)).toBeVisible();
  await button(page, 'Edit person').click();
  await button(page, 'Delete person').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No people yet')).toBeVisible();
});

test('deadlines are filtered, open their record, and turn overdue at midnight', async ({
  page,
  api,
  open,
}) => {
  const fields = {
    name: 'Labs',
    type: 'C-corp',
    jurisdiction: 'WY',
    agentRenewalDate: '2027-01-06',
  };
  await api.create('entities', fields);
  await page.clock.install();
  await open('/deadlines');
  await pick(page, 'Kind', 'Renewals');
  const rows = shown(page, 'deadline-row');
  await expect(rows).toHaveText([/Renew registered agent in Wyoming.*Due today/]);
  await expectAccessible(page);
  await page.clock.fastForward('04:01:00');
  await expect(rows).toHaveText([/1 day overdue/]);

  await rows.click();
  await button(page, 'Renewed: move to Jan 6, 2028').click();
  await save(page);
  await expect(page.getByRole('heading', { name: 'January 2028' })).toBeVisible();
});

test('a chain of 50 entities stays readable on a narrow phone', async ({ page, api, open }) => {
  await api.upgrade();
  const changes = [];
  const create = (type, fields) => {
    changes.push({ op: 'create', type, id: crypto.randomUUID(), fields });
    return changes.at(-1).id;
  };
  let holder = { name: 'Founder A', isMe: true };
  for (let level = 1; level <= 50; level++) {
    const name = `Example Level ${level} LLC`;
    const entityId = create('entities', { name });
    const memberId = create('members', { entityId, ...holder });
    const shareClassId = create('shareClasses', { entityId, name: 'Units', authorized: 1 });
    create('grants', { entityId, memberId, shareClassId, shares: 1, grantDate: '2026-01-01' });
    holder = { name, linkedEntityId: entityId };
  }
  await api.changes(changes);
  await page.setViewportSize({ width: 320, height: 640 });
  await open('/ownership');
  const nodes = shown(page, 'chart-node');
  await expect(nodes.first()).toContainText('Example Level 1 LLC');
  const deepest = nodes.filter({ hasText: 'Level 50' });
  await nodes.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(deepest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(deepest).toContainText(/Example Level 49 LLC holds 100%.*100% yours/);
  const { x, width } = await deepest.boundingBox();
  expect([width >= 200, x + width <= 320]).toEqual([true, true]);
});
