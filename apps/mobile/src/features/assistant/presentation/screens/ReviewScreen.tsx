import type { VaultDocument } from '@entitybook/core/vault';
import { useLocalSearchParams } from 'expo-router';
import {
  Button,
  Footer,
  Loading,
  MissingScreen,
  Notice,
  Page,
  Screen,
  Section,
  Text,
} from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { findDocument } from '../../domain/ground';
import { t } from '../../strings';
import { ReviewRow } from '../components/ActivityRows';
import { AiGate } from '../components/AiGate';
import { KindPicker } from '../components/KindPicker';
import { ReviewView } from '../components/ReviewView';
import { useReview } from '../hooks/useReview';

function Reviewer({ document, backTo }: { document: VaultDocument; backTo: string }) {
  const { kind, setKind, reply, status, error, action, saved, readerHost } = useReview(document);
  return (
    <Screen title={t('review.title')} subtitle={document.fileName} backTo={backTo}>
      <Page>
        {reply && <ReviewView reply={reply} />}
        {!reply && status && <Loading label={status} />}
        {!reply && !status && (
          <>
            <Section title={t('review.kindLabel')}>
              <KindPicker value={kind} onChange={setKind} />
              <Text variant="meta">{t('ground.help.document')}</Text>
            </Section>
            {saved.length > 0 && <Section title={t('review.savedReviews')} />}
            {saved.map((review) => (
              <ReviewRow key={review.id} review={review} />
            ))}
          </>
        )}
      </Page>
      <Footer>
        {error && <Notice tone="danger" message={error} />}
        <Button online {...action} />
      </Footer>
      {readerHost}
    </Screen>
  );
}

export function ReviewScreen() {
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  const document = findDocument(usePortfolio(), documentId);
  if (!document) return <MissingScreen />;
  const backTo = `/entities/${document.entityId}?tab=documents`;
  return (
    <AiGate title={t('review.title')} backTo={backTo}>
      <Reviewer key={document.id} document={document} backTo={backTo} />
    </AiGate>
  );
}
