import type { LedgerEntry } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { Button, Section, type Action } from '@/components';
import { t } from '../../strings';
import { EntryGroup } from './rows';

interface DatedChangesProps {
  records: EntityRecords;
  entries: LedgerEntry[];
  actions: Action[];
}

/** A class's or a pool's changes since the start, and ways to add one. */
export function DatedChanges({ records, entries, actions }: DatedChangesProps) {
  return (
    <Section quiet title={t('classForm.changes')}>
      {entries.length > 0 && <EntryGroup records={records} entries={entries} />}
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" compact {...action} />
      ))}
    </Section>
  );
}
