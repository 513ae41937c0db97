import type { Conversation, Review } from '@entitybook/core/assistant';
import { open, RowCard, Text } from '@/components';
import { useVaultStatus } from '@/features/vault';
import { usePortfolio } from '@/infrastructure/store';
import { openMessage } from '../../data/conversations';
import { dayOf } from '../../domain/activity';
import { findDocument, messagesOf, subjectOf } from '../../domain/ground';
import { t } from '../../strings';
import { useOpened } from '../hooks/useOpened';
import { GROUND_ICONS } from './ChatIntro';

export function ConversationRow({ conversation, at }: { conversation: Conversation; at: string }) {
  const portfolio = usePortfolio();
  const messages = messagesOf(portfolio, conversation.id);
  const first = useVaultStatus() === 'open' ? messages[0] : undefined;
  const { from, value } = useOpened(first, openMessage);
  return (
    <RowCard
      icon={GROUND_ICONS[conversation.groundType]}
      tone="accent"
      title={subjectOf(portfolio, conversation) ?? t(`ground.${conversation.groundType}`)}
      meta={`${t('list.messages', { count: messages.length })} · ${dayOf(at)}`}
      onPress={() => open(`/conversations/${conversation.id}`)}
    >
      {value && from?.id === first?.id && (
        <Text variant="label" numberOfLines={1}>
          {value.content}
        </Text>
      )}
    </RowCard>
  );
}

export function ReviewRow({ review: { id, kind, documentId, createdAt } }: { review: Review }) {
  const fileName = findDocument(usePortfolio(), documentId)?.fileName;
  return (
    <RowCard
      icon="sparkles"
      tone="violet"
      title={fileName ?? t('review.title')}
      meta={`${t(`review.name.${kind}`)} · ${dayOf(createdAt)}`}
      onPress={() => open(`/reviews/${id}`)}
    />
  );
}
