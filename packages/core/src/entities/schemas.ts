import { z } from 'zod';
import { defineRecord, field, type RowOf } from '../common';

export const ENTITY_TYPES = ['LLC', 'C-corp', 'S-corp', 'LP', 'nonprofit', 'other'] as const;
export const ENTITY_STATUSES = ['active', 'dormant', 'dissolved'] as const;
export const BOI_STATUSES = ['not_required', 'pending', 'filed'] as const;
export const QUALIFICATION_STATUSES = ['pending', 'active', 'withdrawn'] as const;

const ein = () =>
  z
    .string()
    .transform((typed) => typed.replace(/[\s\u2010-\u2015-]/g, ''))
    .pipe(z.string().regex(/^\d{9}$/, 'An EIN has 9 digits, such as 12-3456789'));

const entities = defineRecord({
  label: 'entity',
  scope: 'owner',
  fields: {
    name: field.text(120),
    type: field.choice(ENTITY_TYPES).default('LLC'),
    formationDate: field.optional(field.date()),
    ein: field.optional(ein()),
    registeredAgent: field.optional(field.text()),
    jurisdiction: field.optional(field.text()),
    status: field.choice(ENTITY_STATUSES).default('active'),
    boiStatus: field.choice(BOI_STATUSES).default('not_required'),
    boiFiledDate: field.optional(field.date()),
    trackFrom: field.optional(field.date()),
  },
  serverFields: { ownerId: field.id(), revision: z.int() },
  title: (entity) => entity.name,
});

const foreignQualifications = defineRecord({
  label: 'foreign qualification',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    state: field.text(2),
    qualifiedDate: field.optional(field.date()),
    status: field.choice(QUALIFICATION_STATUSES).default('active'),
  },
  title: (qualification) => qualification.state,
});

export const entityRecordTypes = { entities, foreignQualifications };

export type Entity = RowOf<typeof entities>;
export type ForeignQualification = RowOf<typeof foreignQualifications>;
