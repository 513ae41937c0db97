const YEAR = 2026;
const CORPORATE_DATES = ['2026-04-15', '2026-06-15', '2026-09-15', '2026-12-15'];

export async function enter(api) {
  const idOf = async (name) => (await api.find('entities', { name })).id;
  const labs = await idOf('Example Labs, Inc.');
  const add = (records, fields) => api.create(records, { year: YEAR, ...fields });

  async function pay(payer, amounts) {
    for (const [index, amount] of amounts.entries()) {
      if (amount > 0) await add('tax-payments', { ...payer, amount, date: CORPORATE_DATES[index] });
    }
  }

  await add('entity-tax-years', { entityId: labs, expectedProfit: 100_000, grossAssets: 700_000 });
  await add('tax-plans', { entityId: labs, priorYearTax: 0 });
  await add('tax-plans', { entityId: labs, jurisdiction: 'CA', incomeSharePct: 100 });
  await pay({ entityId: labs }, [5_250, 5_250, 5_250, 5_250]);
  await pay({ entityId: labs, jurisdiction: 'CA' }, [2_652, 3_536, 0, 2_652]);

  await add('entity-tax-years', {
    entityId: await idOf('Example Studio LLC'),
    expectedProfit: 50_000,
  });
  await add('entity-tax-years', {
    entityId: await idOf('Example Consulting LLC'),
    expectedProfit: 70_000,
    w2WagesPaid: 80_000,
  });
  await add('personal-tax-years', { filingStatus: 'single', wages: 80_000 });
  await add('tax-plans', { withholding: 9_000, priorYearTax: 22_000, priorYearAgi: 160_000 });
  await pay({}, [3_800, 3_800, 2_000]);
}
