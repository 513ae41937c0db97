import { z } from 'zod';
import { defineRecord, field, LIMITS, type RowOf } from '../common';

export const GROUND_TYPES = ['entity', 'document', 'text'] as const;
export const MESSAGE_ROLES = ['user', 'assistant'] as const;
export const REVIEW_KINDS = ['contract', 'tax_form', 'filing'] as const;

const conversations = defineRecord({
  label: 'conversation',
  scope: 'owner',
  fields: {
    groundType: field.choice(GROUND_TYPES),
    groundId: field.optional(field.id()),
    pastedText: field.optional(field.text(LIMITS.bodyBytes)),
  },
  serverFields: { ownerId: field.id() },
  references: [
    {
      field: 'groundId',
      to: 'entities',
      onDelete: 'cascade',
      when: { field: 'groundType', equals: 'entity' },
    },
    {
      field: 'groundId',
      to: 'documents',
      onDelete: 'cascade',
      when: { field: 'groundType', equals: 'document' },
    },
  ],
  check: ({ groundType, groundId, pastedText }) => {
    const missing = groundType === 'text' ? !pastedText && 'pastedText' : !groundId && 'groundId';
    return missing ? [{ code: 'grounding_missing', field: missing, message: 'Required' }] : [];
  },
  title: () => 'Conversation',
});

const messages = defineRecord({
  label: 'message',
  scope: 'owner',
  fields: {
    conversationId: field.id(),
    role: field.choice(MESSAGE_ROLES),
    content: field.text(LIMITS.bodyBytes),
    isSample: field.flag(),
  },
  references: [{ field: 'conversationId', to: 'conversations', onDelete: 'cascade' }],
  title: () => 'Message',
});

const reviews = defineRecord({
  label: 'review',
  scope: 'owner',
  fields: {
    documentId: field.optional(field.id()),
    kind: field.choice(REVIEW_KINDS),
    result: z.record(z.string(), z.unknown()),
  },
  references: [{ field: 'documentId', to: 'documents', onDelete: 'cascade' }],
  title: () => 'Review',
});

export const assistantRecordTypes = { conversations, messages, reviews };

export type Conversation = RowOf<typeof conversations>;
export type Message = RowOf<typeof messages>;
export type Review = RowOf<typeof reviews>;
export type GroundType = Conversation['groundType'];
export type ReviewKind = Review['kind'];
