import type { Conversation, Message } from '@entitybook/core/assistant';
import { groupBy, indexById, memoize } from '@entitybook/core/common';
import { findEntity, type Portfolio } from '@entitybook/core/records';
import { t } from '../strings';

/** What a conversation is about. */
export type Ground = Pick<Conversation, 'groundType' | 'groundId' | 'pastedText'>;

export const allDocuments = memoize(({ entities }: Portfolio) =>
  entities.flatMap((records) => records.documents),
);

export const findDocument = (portfolio: Portfolio, id: string | null | undefined) =>
  indexById(allDocuments(portfolio)).get(id ?? '');

/** Undefined when the entity or document is not on this device. */
export function subjectOf(portfolio: Portfolio, { groundType, groundId }: Ground) {
  if (groundType === 'text') return t('ground.text');
  if (groundType === 'document') return findDocument(portfolio, groundId)?.fileName;
  return findEntity(portfolio, groundId)?.entity.name;
}

const NO_MESSAGES: readonly Message[] = [];

const byConversation = memoize((messages: readonly Message[]) =>
  groupBy(messages, (message) => message.conversationId),
);

export const messagesOf = ({ owner }: Portfolio, conversationId: string) =>
  byConversation(owner.messages).get(conversationId) ?? NO_MESSAGES;
