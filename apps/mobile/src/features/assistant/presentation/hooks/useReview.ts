import type { ReviewKind, ReviewReply } from '@entitybook/core/assistant';
import type { VaultDocument } from '@entitybook/core/vault';
import { useState } from 'react';
import { replaceWith, toast, useLeaveGuard, useTask } from '@/components';
import { newId } from '@/infrastructure/crypto';
import { usePortfolio } from '@/infrastructure/store';
import { requestReview } from '../../data/ai';
import { saveReview } from '../../data/reviews';
import { t } from '../../strings';
import { useDocumentText } from './useDocumentText';

const LIKELY_KIND: Partial<Record<VaultDocument['category'], ReviewKind>> = {
  tax: 'tax_form',
  filing: 'filing',
  articles: 'filing',
  ein_letter: 'filing',
};

export function useReview(document: VaultDocument) {
  const { reviews } = usePortfolio().owner;
  const documentText = useDocumentText();
  const { run, busy, error } = useTask();
  const [kind, setKind] = useState(LIKELY_KIND[document.category] ?? 'contract');
  const [reply, setReply] = useState<ReviewReply>();
  const [id] = useState(newId);
  const leave = useLeaveGuard(reply !== undefined);

  const start = () =>
    run(async () =>
      setReply(await requestReview({ kind, ...(await documentText.read(document)) })),
    );

  const save = (finished: ReviewReply) =>
    run(async () => {
      await saveReview(id, document.id, finished);
      toast(t('review.saved'));
      leave(() => replaceWith(`/reviews/${id}`));
    });

  return {
    kind,
    setKind,
    reply,
    status: busy ? t(documentText.extracted ? 'review.working' : 'chat.reading') : undefined,
    error,
    action: reply
      ? { label: t('review.save'), onPress: () => save(reply), busy }
      : { label: t(error ? 'retry' : 'review.start'), onPress: start, busy },
    saved: reviews.filter(({ documentId }) => documentId === document.id).reverse(),
    readerHost: documentText.host,
  };
}
