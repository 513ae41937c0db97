import { defineRecord, field, type RowOf } from '../../common';
import { checkDateOrder } from './date-order';
import { jurisdictionName, stateField } from './jurisdiction';

export const QUALIFICATION_STATUSES = ['pending', 'active', 'withdrawn'] as const;

/** What each state keeps on file, be it the home state or another. */
export const registrationFields = {
  fileNumber: field.optional(field.text(60)),
  registeredAgent: field.optional(field.text()),
  agentAddress: field.optional(field.text(500)),
  agentEmail: field.optional(field.email()),
  agentPhone: field.optional(field.text(40)),
  agentRenewalDate: field.optional(field.date()),
};

export const foreignQualifications = defineRecord({
  label: 'foreign qualification',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    state: stateField(),
    qualifiedDate: field.optional(field.date()),
    status: field.choice(QUALIFICATION_STATUSES).default('active'),
    withdrawnDate: field.optional(field.date()),
    ...registrationFields,
  },
  complete: (fields) =>
    fields.status === 'withdrawn' ? fields : { ...fields, withdrawnDate: null },
  check: ({ qualifiedDate, withdrawnDate }) =>
    checkDateOrder(qualifiedDate, withdrawnDate, 'withdrawnDate', 'the date qualified'),
  title: (qualification) => jurisdictionName(qualification.state),
});

export type ForeignQualification = RowOf<typeof foreignQualifications>;
