import { defineRecord, field, type RowOf, type Violation } from '../common';
import { checkDateOrder } from '../entities/schemas';

export const MEMBER_ROLES = [
  'founder',
  'advisor',
  'director',
  'officer',
  'contractor',
  'employee',
  'manager',
  'llc_member',
  'investor',
  'other',
] as const;

/** What a member is for tax. It decides whether they may hold S corporation stock. */
export const MEMBER_KINDS = ['individual', 'corporation', 'partnership', 'other'] as const;

export type MemberRole = (typeof MEMBER_ROLES)[number];
export type MemberKind = (typeof MEMBER_KINDS)[number];

const BOTH_ME_AND_ENTITY: Violation = {
  code: 'me_and_entity',
  field: 'linkedEntityId',
  message: 'A member is either you or one of your entities, not both',
};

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
    address: field.optional(field.text(500)),
    notes: field.optional(field.longText()),
    startDate: field.optional(field.date()),
    /** Set to mark someone as former. */
    endDate: field.optional(field.date()),
    canSign: field.flag(),
    kind: field.choice(MEMBER_KINDS).default('individual'),
    isMe: field.flag(),
    /** Another of the owner's entities, where that is the member. */
    linkedEntityId: field.optional(field.id()),
  },
  references: [{ field: 'linkedEntityId', to: 'entities', onDelete: 'clear' }],
  check: ({ startDate, endDate, isMe, linkedEntityId }) => [
    ...checkDateOrder(startDate, endDate, 'endDate', 'the start date'),
    ...(isMe && linkedEntityId !== null ? [BOTH_ME_AND_ENTITY] : []),
  ],
  title: (member) => member.name,
});

export const peopleRecordTypes = { members };

export type Member = RowOf<typeof members>;
