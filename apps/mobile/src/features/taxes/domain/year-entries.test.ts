import { entityYearSchema } from './year-entries';

const entityId = '00000000-0000-4000-8000-000000000001';

test('keeps only the actual profits that belong to the chosen periods', () => {
  const { inputs } = entityYearSchema(false).parse({
    inputs: { entityId, year: 2026, annualizingOption: 'option1' },
    plan: { entityId, year: 2026 },
    actuals: { first2: '0', first3: '9,000', first4: '(1,500)', first7: undefined },
  });
  expect(inputs.profitToDate).toEqual([
    { months: 2, amount: '0' },
    { months: 4, amount: '-1500' },
  ]);
});
