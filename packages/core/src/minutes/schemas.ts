import { defineRecord, field, type RowOf } from '../common';

export const MINUTE_KINDS = ['meeting', 'written_consent'] as const;
export const RESOLUTION_STATUSES = ['draft', 'adopted'] as const;

const minutes = defineRecord({
  label: 'meeting record',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    meetingDate: field.date(),
    kind: field.choice(MINUTE_KINDS).default('meeting'),
    title: field.text(200),
    body: field.text(100_000),
    attendees: field.listOf(field.id()),
    resolutionStatus: field.choice(RESOLUTION_STATUSES).default('draft'),
  },
  references: [{ field: 'attendees', to: 'members', onDelete: 'restrict' }],
  title: (minute) => minute.title,
});

const templates = defineRecord({
  label: 'template',
  scope: 'owner',
  fields: { title: field.text(200), body: field.text(100_000) },
  serverFields: { ownerId: field.id() },
  title: (template) => template.title,
});

export const minutesRecordTypes = { minutes, templates };

export type Minute = RowOf<typeof minutes>;
export type Template = RowOf<typeof templates>;
