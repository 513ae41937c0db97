import { formatPercent } from '../common';
import { percentOf } from '../equity';
import { recordTypes, type EntityRecords, type HistoryEntry, type Portfolio } from '../records';
import { fieldLabel } from './labels';
import { describeValue, type ValueContext } from './values';

export interface DescribedChange {
  label: string;
  from: string | null;
  to: string | null;
}

export interface DescribedEntry {
  /** What it is, as it reads in a sentence: "share class". */
  kind: string;
  title: string;
  changes: DescribedChange[];
}

/** Keys and cipher material say nothing to a reader. */
const HIDDEN_FIELDS = ['iv', 'wrappedFileKey', 'mime', 'ruleKey', 'sizeBytes'];

function valueIn({ changes }: HistoryEntry, name: string) {
  const change = changes.find(({ field }) => field === name);
  return change?.to ?? change?.from;
}

/** Plain percentages are stored as grants and cancellations of units that are never shown. */
function asPercentage(entry: HistoryEntry, context: ValueContext): DescribedEntry | null {
  const units = context.records.shareClasses.find((shareClass) => shareClass.isPercentage);
  if (!units) return null;
  if (entry.recordId === units.id)
    return { kind: 'ownership', title: 'by percentage', changes: [] };
  if (entry.type !== 'grants' && entry.type !== 'shareEvents') return null;

  const isGrant = entry.type === 'grants';
  const shares = valueIn(entry, 'shares');
  if (typeof shares !== 'number' || (isGrant && valueIn(entry, 'shareClassId') !== units.id))
    return null;
  const [holder, date] = ['memberId', isGrant ? 'grantDate' : 'date'].map((name) =>
    describeValue(valueIn(entry, name), name, context),
  );
  return {
    kind: isGrant ? 'ownership share' : 'reduction in ownership',
    title: `${holder}, ${formatPercent(percentOf(shares, units.authorized))} from ${date}`,
    changes: [],
  };
}

/** A history entry in readable words. Other records go by the names that they have today. */
export function describeEntry(
  entry: HistoryEntry,
  records: EntityRecords,
  portfolio: Portfolio,
): DescribedEntry {
  const context = { portfolio, records, type: entry.type };
  const holder = valueIn(entry, 'memberId');
  return (
    asPercentage(entry, context) ?? {
      kind: recordTypes[entry.type].label,
      title: holder ? `${describeValue(holder, 'memberId', context)}: ${entry.title}` : entry.title,
      changes: entry.changes
        .filter(({ field }) => !HIDDEN_FIELDS.includes(field))
        .map(({ field, from, to }) => ({
          label: fieldLabel(field),
          from: describeValue(from, field, context),
          to: describeValue(to, field, context),
        })),
    }
  );
}
