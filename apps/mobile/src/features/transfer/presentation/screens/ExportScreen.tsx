import { router, useLocalSearchParams } from 'expo-router';
import { Page, Screen, Section } from '@/components';
import { useEntityRecords, useToday } from '@/infrastructure/store';
import { fileName, saveReport } from '../../data/files';
import { t } from '../../strings';
import { EntityChoice } from '../components/EntityChoice';
import { EquityFiles } from '../components/export/EquityFiles';
import { TaxFiles } from '../components/export/TaxFiles';
import { FileCard } from '../components/FileCard';
import { useCalendarExport } from '../hooks/useCalendarExport';

export function ExportScreen() {
  const records = useEntityRecords(useLocalSearchParams<{ entityId?: string }>().entityId);
  const entityId = records?.entity.id;
  const today = useToday();
  const calendar = useCalendarExport(entityId);
  return (
    <Screen title={t('export')}>
      <Page>
        <EntityChoice
          label={t('exportFor')}
          value={entityId}
          others={[{ value: undefined, label: t('me'), help: t('meHelp') }]}
          onChange={(id) => router.setParams({ entityId: id ?? '' })}
        />
        {records && (
          <>
            <Section quiet title={t('sections.entity')}>
              <FileCard
                icon="document-text"
                tone="accent"
                title={t('factSheet')}
                help={t('factSheetHelp')}
                formats={['pdf']}
                onSave={(format) =>
                  saveReport(fileName(records.entity.name, t('factSheet'), today), format, (make) =>
                    make.factSheetReport(records, today),
                  )
                }
              />
            </Section>
            <EquityFiles records={records} />
          </>
        )}
        <TaxFiles entity={records?.entity} />
        <Section quiet title={t('sections.calendar')}>
          <FileCard
            icon="calendar"
            tone="warning"
            title={t('calendar')}
            help={t('calendarHelp', { count: calendar.count })}
            formats={['ics']}
            disabled={calendar.count === 0}
            onSave={calendar.save}
          />
        </Section>
      </Page>
    </Screen>
  );
}
