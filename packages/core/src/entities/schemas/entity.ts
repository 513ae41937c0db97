import { z } from 'zod';
import { defineRecord, field, type RowOf, type Violation } from '../../common';
import { checkDateOrder } from './date-order';
import { jurisdictionField } from './jurisdiction';
import { registrationFields } from './registration';

export const ENTITY_TYPES = ['LLC', 'C-corp', 'S-corp', 'LP', 'nonprofit', 'other'] as const;
export const ENTITY_STATUSES = ['active', 'dormant', 'dissolved'] as const;
export const BOI_STATUSES = ['not_required', 'pending', 'filed'] as const;
export const STANDINGS = ['good', 'not_good'] as const;
export const TAX_CLASSIFICATIONS = [
  'disregarded',
  'partnership',
  's_corporation',
  'c_corporation',
  'exempt',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
export type EntityStatus = (typeof ENTITY_STATUSES)[number];
export type TaxClassification = (typeof TAX_CLASSIFICATIONS)[number];

const EIN_FORMAT = 'An EIN has 9 digits, such as 12-3456789';

export const einField = () =>
  z
    .string(`${EIN_FORMAT}. Send it as text, which keeps a leading zero`)
    .transform((typed) => typed.replace(/[\s\u2010-\u2015-]/g, ''))
    .pipe(z.string().regex(/^\d{9}$/, EIN_FORMAT));

const datedClassification = z.object({
  classification: field.choice(TAX_CLASSIFICATIONS),
  /** Null for "from the start". */
  effectiveDate: field.optional(field.date()),
});

function checkClassificationDates(entries: z.output<typeof datedClassification>[]): Violation[] {
  const dates = entries.map((entry) => entry.effectiveDate);
  const repeated = dates.findIndex((date, index) => dates.indexOf(date) < index);
  if (repeated < 0) return [];
  return [
    {
      code: 'classification_date_repeated',
      field: `taxClassifications.${repeated}.effectiveDate`,
      message: 'Give each tax classification its own effective date',
    },
  ];
}

export const entities = defineRecord({
  label: 'entity',
  scope: 'owner',
  fields: {
    name: field.text(120),
    type: field.choice(ENTITY_TYPES).default('LLC'),
    formationDate: field.optional(field.date()),
    ein: field.optional(einField()),
    jurisdiction: field.optional(jurisdictionField()),
    status: field.choice(ENTITY_STATUSES).default('active'),
    dissolutionDate: field.optional(field.date()),
    ...registrationFields,
    standing: field.optional(field.choice(STANDINGS)),
    standingCheckedDate: field.optional(field.date()),
    /** Where none applies, the type and the number of owners decide. */
    taxClassifications: field.listOf(datedClassification, 20),
    fiscalYearEndMonth: field.wholeNumber({ min: 1, max: 12 }).default(12),
    principalAddress: field.optional(field.text(500)),
    mailingAddress: field.optional(field.text(500)),
    boiStatus: field.choice(BOI_STATUSES).default('not_required'),
    boiFiledDate: field.optional(field.date()),
    /** Read it with `trackFrom()`, which knows the default. */
    trackFrom: field.optional(field.date()),
    notes: field.optional(field.longText()),
  },
  serverFields: { ownerId: field.id(), revision: z.int() },
  complete: (fields) =>
    fields.status === 'dissolved' ? fields : { ...fields, dissolutionDate: null },
  check: ({ formationDate, dissolutionDate, taxClassifications }) => [
    ...checkDateOrder(formationDate, dissolutionDate, 'dissolutionDate', 'the formation date'),
    ...checkClassificationDates(taxClassifications),
  ],
  title: (entity) => entity.name,
});

export type Entity = RowOf<typeof entities>;
