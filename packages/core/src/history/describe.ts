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

/** Plain percentages are stored as grants and cancellations of units that are never shown. */
function asPercentage(entry: HistoryEntry, context: ValueContext): DescribedEntry | null {
  const units = context.records.shareClasses.find((shareClass) => shareClass.isPercentage);
  if (!units) return null;
  if (entry.recordId === units.id)
    return { kind: 'ownership', title: 'by percentage', changes: [] };
  if (entry.type !== 'grants' && entry.type !== 'shareEvents') return null;
  const valueOf = (name: string) => {
    const change = entry.changes.find(({ field }) => field === name);
    return change?.to ?? change?.from;
  };
  const isGrant = entry.type === 'grants';
  const shares = valueOf('shares');
  if (typeof shares !== 'number' || (isGrant && valueOf('shareClassId') !== units.id)) return null;
  const [holder, date] = ['memberId', isGrant ? 'grantDate' : 'date'].map((name) =>
    describeValue(valueOf(name), name, context),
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
  return (
    asPercentage(entry, context) ?? {
      kind: recordTypes[entry.type].label,
      title: entry.title,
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
