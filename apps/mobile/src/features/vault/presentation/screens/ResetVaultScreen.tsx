import { formatNumber } from '@entitybook/core/common';
import { sumBy } from 'es-toolkit';
import {
  FormPage,
  Button,
  Card,
  Fact,
  Notice,
  open,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components';
import { usePortfolio, useProfile } from '@/infrastructure/store';
import { t } from '../../strings';
import { ResetForm } from '../components/ResetForm';
import { useVaultStatus } from '../hooks/useVaultStatus';

export function ResetVaultScreen() {
  const profile = useProfile();
  const { entities, owner } = usePortfolio();
  const isOpen = useVaultStatus() === 'open';
  return (
    <Screen title={t('reset.title')} backTo="/settings">
      <FormPage>
        <Text tone="muted">{t('reset.help')}</Text>
        {isOpen && (
          <Notice title={t('reset.stillOpenTitle')} message={t('reset.stillOpen')}>
            <Button compact label={t('reset.export')} onPress={() => open('/archive')} />
          </Notice>
        )}
        <Section quiet title={t('reset.deleted')}>
          <RowGroup>
            <Fact
              label={t('documents')}
              value={formatNumber(sumBy(entities, ({ documents }) => documents.length))}
            />
            <Fact
              label={t('reset.conversations')}
              value={formatNumber(owner.conversations.length)}
            />
            <Fact label={t('reset.reviews')} value={formatNumber(owner.reviews.length)} />
          </RowGroup>
          <Text variant="meta">{t('reset.kept')}</Text>
        </Section>
        {profile && (
          <Card>
            <ResetForm profile={profile} />
          </Card>
        )}
      </FormPage>
    </Screen>
  );
}
