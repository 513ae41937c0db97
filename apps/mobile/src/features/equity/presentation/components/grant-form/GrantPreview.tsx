import { formatPercent, indexById, laterOf } from '@entitybook/core/common';
import {
  afterWrites,
  checkEquity,
  dilution,
  grantWarnings,
  type Dilution,
  type EntityWrite,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useFormState } from 'react-hook-form';
import { Notice, Section, Table, Text } from '@/components';
import { useToday } from '@/infrastructure/store';
import { stringsFor, t } from '../../../strings';

const MOST_LINES = 10;

function withOthersGathered(lines: Dilution[]): Dilution[] {
  if (lines.length <= MOST_LINES) return lines;
  const rest = lines.slice(MOST_LINES - 1);
  const total = (side: 'before' | 'after') => rest.reduce((sum, line) => sum + line[side], 0);
  const name = t('ownership.others', { count: rest.length });
  return [
    ...lines.slice(0, MOST_LINES - 1),
    { memberId: 'others', name, before: total('before'), after: total('after') },
  ];
}

interface GrantPreviewProps {
  records: EntityRecords;
  grantId: string;
  writes: EntityWrite[];
}

/** Before saving: what looks wrong with the grant, and what it does to everyone's percentage. */
export function GrantPreview({ records, grantId, writes }: GrantPreviewProps) {
  const t = stringsFor(records);
  const today = useToday();
  // After a try at saving, the form itself shows the refusal.
  const { isSubmitted } = useFormState();
  const after = afterWrites(records, writes);
  const grant = indexById(after.grants).get(grantId)!;
  const [violation] = checkEquity(after);
  if (violation) return isSubmitted ? null : <Notice tone="warning" message={violation.message} />;

  const rows = withOthersGathered(dilution(records, after, laterOf(today, grant.grantDate))).map(
    (line) => ({
      key: line.memberId,
      cells: [line.name, formatPercent(line.before), formatPercent(line.after)],
    }),
  );
  return (
    <>
      {grantWarnings(after, grant).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Section quiet title={t('grantForm.dilution')}>
        <Table
          label={t('grantForm.dilution')}
          headings={[t('fields.holder'), t('grantForm.before'), t('grantForm.after')]}
          rows={rows}
        />
        <Text variant="meta">{t('grantForm.dilutionHelp')}</Text>
      </Section>
    </>
  );
}
