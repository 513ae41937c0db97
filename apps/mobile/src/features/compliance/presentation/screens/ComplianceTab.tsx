import { compareDates } from '@entitybook/core/common';
import { isOpenFiling, type Filing } from '@entitybook/core/compliance';
import {
  EmptyState,
  open,
  PageList,
  Section,
  type EntitySection,
  type EntityTabProps,
} from '@/components';
import { t } from '../../strings';
import { BoiCard } from '../components/BoiCard';
import { FilingRow } from '../components/FilingRow';
import { Qualifications } from '../components/Qualifications';

const byDueDate = (a: Filing, b: Filing) => compareDates(a.dueDate, b.dueDate);

/** Open filings, soonest first; then the rest, latest first. */
const inListOrder = (filings: readonly Filing[]) => [
  ...filings.filter(isOpenFiling).sort(byDueDate),
  ...filings
    .filter((filing) => !isOpenFiling(filing))
    .sort(byDueDate)
    .reverse(),
];

const addFiling = (entityId: string) => open(`/entities/${entityId}/filings/new`);

function ComplianceTab({ records, header }: EntityTabProps) {
  return (
    <PageList
      header={
        <>
          {header}
          <Section
            title={t('filings')}
            action={{
              label: t('addFiling'),
              icon: 'add',
              online: true,
              onPress: () => addFiling(records.entity.id),
            }}
          />
        </>
      }
      items={inListOrder(records.filings)}
      keyOf={(filing) => filing.id}
      renderItem={(filing) => <FilingRow filing={filing} />}
      empty={
        <EmptyState icon="clipboard-outline" title={t('noFilings')} help={t('noFilingsHelp')} />
      }
      footer={
        <>
          <Qualifications records={records} />
          <BoiCard entity={records.entity} />
        </>
      }
    />
  );
}

export const complianceSection: EntitySection = {
  key: 'compliance',
  label: t('tab'),
  Tab: ComplianceTab,
  addOptions: ({ entity }) => [
    {
      label: t('filing'),
      help: t('filingHelp'),
      icon: 'clipboard-outline',
      online: true,
      onPress: () => addFiling(entity.id),
    },
    {
      label: t('qualification'),
      help: t('qualificationHelp'),
      icon: 'map-outline',
      online: true,
      onPress: () => open(`/entities/${entity.id}/foreign-qualifications/new`),
    },
  ],
};
