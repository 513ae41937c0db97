import { defineRecord, field, type RowOf } from '../common';

const taxEstimates = defineRecord({
  label: 'tax estimate',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    year: field.wholeNumber({ min: 1900, max: 2199 }),
    quarter: field.wholeNumber({ min: 1, max: 4 }),
    estIncome: field.signedDecimal(),
    ratePct: field.percent(),
    paid: field.decimal().default('0'),
    dueDate: field.date(),
  },
  title: (estimate) => `Q${estimate.quarter} ${estimate.year}`,
});

export const taxRecordTypes = { taxEstimates };

export type TaxEstimate = RowOf<typeof taxEstimates>;
