import { reviewReplySchema, type Review, type ReviewReply } from '@entitybook/core/assistant';
import { sealText, unsealText } from '@/features/vault';
import { saveChanges } from '@/infrastructure/store';
import { t } from '../strings';

export async function saveReview(id: string, documentId: string, reply: ReviewReply) {
  const result = { sealed: await sealText(JSON.stringify(reply), id) };
  const fields = { documentId, kind: reply.result.kind, result };
  await saveChanges([{ op: 'create', type: 'reviews', id, fields }]);
}

/** Another API client may have stored the bare sections, unsealed. */
export async function openReview({ id, kind, result }: Review): Promise<ReviewReply> {
  const stored =
    typeof result.sealed === 'string'
      ? JSON.parse(await unsealText(result.sealed, id))
      : { result: { ...result, kind }, isSample: false, isTruncated: false };
  const { data } = reviewReplySchema.safeParse(stored);
  if (!data) throw new Error(t('review.unknownShape'));
  return data;
}
