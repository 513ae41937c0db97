import Big from 'big.js';
import { defineRecord, field, formatDate, formatMoney, type RowOf } from '../../common';
import { brokenRules } from './row-rules';

export const valuations = defineRecord({
  label: 'valuation',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    date: field.date(),
    pricePerShare: field.decimal(),
    method: field.text(),
    /** Every class, if empty. */
    shareClassId: field.optional(field.id()),
    documentId: field.optional(field.id()),
  },
  references: [
    { field: 'shareClassId', to: 'shareClasses', onDelete: 'restrict' },
    { field: 'documentId', to: 'documents', onDelete: 'clear' },
  ],
  title: (valuation) => formatDate(valuation.date),
});

export const safes = defineRecord({
  label: 'SAFE',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    memberId: field.id(),
    date: field.date(),
    amount: field.decimal({ min: 0.01 }),
    postMoneyCap: field.optional(field.decimal({ min: 0.01 })),
    discountPct: field.optional(field.percent()),
    convertedGrantId: field.optional(field.id()),
    /** When it was repaid or cancelled. */
    endedOn: field.optional(field.date()),
    notes: field.optional(field.longText()),
  },
  references: [
    { field: 'memberId', to: 'members', onDelete: 'restrict' },
    { field: 'convertedGrantId', to: 'grants', onDelete: 'clear' },
  ],
  check: ({ amount, postMoneyCap, date, endedOn }) =>
    brokenRules('invalid_safe', [
      [
        postMoneyCap !== null && new Big(postMoneyCap).lte(amount),
        'postMoneyCap',
        'A post-money cap includes the investment, so it must be larger',
      ],
      [(endedOn ?? date) < date, 'endedOn', 'Cannot be before the SAFE was signed'],
    ]),
  title: (safe) => `${formatMoney(safe.amount)} on ${formatDate(safe.date)}`,
});

export type Valuation = RowOf<typeof valuations>;
export type Safe = RowOf<typeof safes>;
