import type { Review } from '@entitybook/core/assistant';
import { IconButton, Loading, MissingScreen, Notice, Page, Screen, WithRow } from '@/components';
import { useVaultStatus, VaultGate } from '@/features/vault';
import { usePortfolio } from '@/infrastructure/store';
import { openReview } from '../../data/reviews';
import { dayOf } from '../../domain/activity';
import { findDocument } from '../../domain/ground';
import { t } from '../../strings';
import { ReviewView } from '../components/ReviewView';
import { useOpened } from '../hooks/useOpened';
import { useRemoval } from '../hooks/useRemoval';

function SavedReview({ review }: { review: Review }) {
  const document = findDocument(usePortfolio(), review.documentId);
  const removal = useRemoval('reviews', review.id);
  const opened = useOpened(useVaultStatus() === 'open' ? review : undefined, openReview);
  const error = removal.error ?? opened.error;
  return (
    <Screen
      title={t('review.title')}
      subtitle={[dayOf(review.createdAt), document?.fileName].filter(Boolean).join(' · ')}
      backTo="/chat"
      actions={<IconButton {...removal.button} />}
    >
      <VaultGate>
        <Page>
          {error && <Notice tone="danger" message={error} />}
          {opened.value ? <ReviewView reply={opened.value} /> : !error && <Loading />}
        </Page>
      </VaultGate>
    </Screen>
  );
}

export const SavedReviewScreen = () => (
  <WithRow type="reviews">
    {(row) => (row ? <SavedReview review={row} /> : <MissingScreen />)}
  </WithRow>
);
