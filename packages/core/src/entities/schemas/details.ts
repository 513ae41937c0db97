import { defineRecord, field, type RowOf } from '../../common';
import { checkDateOrder } from './date-order';

export const NAME_KINDS = ['former', 'dba'] as const;

export const entityNames = defineRecord({
  label: 'other name',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    name: field.text(),
    kind: field.choice(NAME_KINDS).default('former'),
    startDate: field.optional(field.date()),
    endDate: field.optional(field.date()),
  },
  check: ({ startDate, endDate }) => checkDateOrder(startDate, endDate, 'endDate', 'its first use'),
  title: (otherName) => otherName.name,
});

export const entityFacts = defineRecord({
  label: 'fact',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    label: field.text(80),
    value: field.text(500),
    expiryDate: field.optional(field.date()),
  },
  title: (fact) => fact.label,
});

export type EntityName = RowOf<typeof entityNames>;
export type EntityFact = RowOf<typeof entityFacts>;
