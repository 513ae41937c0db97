import type { LedgerEntry } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { Button, RowGroup, Section, type Action } from '@/components';
import { entryLink } from '../../domain/links';
import { entryKey } from '../../domain/list-items';
import { t } from '../../strings';
import { EntryRow } from './rows';

interface DatedChangesProps {
  records: EntityRecords;
  entries: LedgerEntry[];
  actions: Action[];
}

/** A class's or a pool's changes since the start, and ways to add one. */
export function DatedChanges({ records, entries, actions }: DatedChangesProps) {
  return (
    <Section quiet title={t('classForm.changes')}>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entryKey(entry)}
              records={records}
              entry={entry}
              link={entryLink(records, entry)}
            />
          ))}
        </RowGroup>
      )}
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" compact {...action} />
      ))}
    </Section>
  );
}
