import { defineRecord, field, type RowOf } from '../common';

export const MEMBER_ROLES = [
  'founder',
  'advisor',
  'director',
  'officer',
  'contractor',
  'employee',
  'manager',
  'llc_member',
  'other',
] as const;

const members = defineRecord({
  label: 'person',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    name: field.text(),
    role: field.choice(MEMBER_ROLES).default('other'),
    email: field.optional(field.email()),
    phone: field.optional(field.text(40)),
    title: field.optional(field.text()),
    notes: field.optional(field.longText()),
    startDate: field.optional(field.date()),
    endDate: field.optional(field.date()),
    canSign: field.flag(),
    isMe: field.flag(),
    linkedEntityId: field.optional(field.id()),
  },
  references: [{ field: 'linkedEntityId', to: 'entities', onDelete: 'clear' }],
  title: (member) => member.name,
});

export const peopleRecordTypes = { members };

export type Member = RowOf<typeof members>;
