import { FormPage, Screen, Section } from '@/components';
import { t } from '../../strings';
import { ExportCard } from '../components/ExportCard';
import { RestoreCard } from '../components/RestoreCard';

export const ArchiveScreen = () => (
  <Screen title={t('title')} backTo="/settings">
    <FormPage>
      <Section quiet title={t('export.title')}>
        <ExportCard />
      </Section>
      <Section quiet title={t('restore.title')}>
        <RestoreCard />
      </Section>
    </FormPage>
  </Screen>
);
