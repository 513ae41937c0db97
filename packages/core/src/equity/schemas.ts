import { defineRecord, field, formatDate, formatNumber, LIMITS, type RowOf } from '../common';

const shareClasses = defineRecord({
  label: 'share class',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    name: field.text(),
    authorized: field.wholeNumber(),
    parValue: field.optional(field.decimal()),
  },
  title: (shareClass) => shareClass.name,
});

const grants = defineRecord({
  label: 'grant',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    memberId: field.id(),
    shareClassId: field.id(),
    shares: field.shares(),
    grantDate: field.date(),
    vestingMonths: field.optional(field.wholeNumber({ max: LIMITS.vestingMonths })),
    exercisePrice: field.optional(field.decimal()),
    needs83b: field.flag(),
    election83bFiled: field.optional(field.date()),
  },
  references: [
    { field: 'memberId', to: 'members', onDelete: 'restrict' },
    { field: 'shareClassId', to: 'shareClasses', onDelete: 'restrict' },
  ],
  title: (grant) => `${formatNumber(grant.shares)} on ${formatDate(grant.grantDate)}`,
});

const exercises = defineRecord({
  label: 'exercise',
  scope: 'entity',
  fields: {
    grantId: field.id(),
    date: field.date(),
    shares: field.shares(),
    pricePaid: field.decimal(),
  },
  serverFields: { entityId: field.id() },
  references: [{ field: 'grantId', to: 'grants', onDelete: 'cascade', givesEntity: true }],
  title: (exercise) => `${formatNumber(exercise.shares)} on ${formatDate(exercise.date)}`,
});

const valuations = defineRecord({
  label: 'valuation',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    date: field.date(),
    pricePerShare: field.decimal(),
    method: field.text(),
    documentId: field.optional(field.id()),
  },
  references: [{ field: 'documentId', to: 'documents', onDelete: 'clear' }],
  title: (valuation) => formatDate(valuation.date),
});

export const equityRecordTypes = { shareClasses, grants, exercises, valuations };

export type ShareClass = RowOf<typeof shareClasses>;
export type Grant = RowOf<typeof grants>;
export type Exercise = RowOf<typeof exercises>;
export type Valuation = RowOf<typeof valuations>;
