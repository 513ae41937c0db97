import { defineRecord, field, formatDate, formatNumber, type RowOf } from '../../common';

export const CLASS_KINDS = ['common', 'preferred'] as const;

const LARGEST_SPLIT_TERM = 1_000_000;
const splitTerm = () => field.wholeNumber({ min: 1, max: LARGEST_SPLIT_TERM });

export const shareClasses = defineRecord({
  label: 'share class',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    name: field.text(),
    /** The limit at the start, before any dated change or split. */
    authorized: field.wholeNumber(),
    parValue: field.optional(field.decimal()),
    kind: field.choice(CLASS_KINDS).default('common'),
    /** Stands for plain percentages, so its units are never shown. */
    isPercentage: field.flag(),
  },
  title: (shareClass) => shareClass.name,
});

export const authorizedChanges = defineRecord({
  label: 'change to the authorized count',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    shareClassId: field.id(),
    date: field.date(),
    /** The new total. */
    authorized: field.wholeNumber(),
  },
  references: [{ field: 'shareClassId', to: 'shareClasses', onDelete: 'cascade' }],
  title: (change) => `${formatNumber(change.authorized)} from ${formatDate(change.date)}`,
});

export const splits = defineRecord({
  label: 'split',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    shareClassId: field.id(),
    date: field.date(),
    /** Every `oldShares` become `newShares`. */
    newShares: splitTerm(),
    oldShares: splitTerm().default(1),
  },
  references: [{ field: 'shareClassId', to: 'shareClasses', onDelete: 'cascade' }],
  title: (split) => `${split.newShares}-for-${split.oldShares} on ${formatDate(split.date)}`,
});

export const optionPools = defineRecord({
  label: 'option pool',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    shareClassId: field.id(),
    name: field.text().default('Option pool'),
    reserved: field.wholeNumber(),
    /** Empty for a pool that has been there from the start. */
    date: field.optional(field.date()),
  },
  references: [{ field: 'shareClassId', to: 'shareClasses', onDelete: 'restrict' }],
  title: (pool) => pool.name,
});

export const poolChanges = defineRecord({
  label: 'change to the pool',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    optionPoolId: field.id(),
    date: field.date(),
    /** The new total. */
    reserved: field.wholeNumber(),
  },
  references: [{ field: 'optionPoolId', to: 'optionPools', onDelete: 'cascade' }],
  title: (change) => `${formatNumber(change.reserved)} from ${formatDate(change.date)}`,
});

export type ShareClass = RowOf<typeof shareClasses>;
export type AuthorizedChange = RowOf<typeof authorizedChanges>;
export type Split = RowOf<typeof splits>;
export type OptionPool = RowOf<typeof optionPools>;
export type PoolChange = RowOf<typeof poolChanges>;
