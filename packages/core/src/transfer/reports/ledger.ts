import Big from 'big.js';
import { formatDate, indexById, type IsoDate } from '../../common';
import {
  className,
  describeEntry,
  GRANT_KIND_NAMES,
  kindOf,
  ledger,
  memberName,
  percentOfUnits,
  usesPercentages,
  type LedgerEntry,
} from '../../equity';
import type { EntityRecords } from '../../records';
import { inWords } from '../names';
import { tableOf, type ColumnOf, type Report } from './report';

export function ledgerReport(records: EntityRecords, until: IsoDate): Report {
  const entries = ledger(records, until);
  const grantOf = ({ grantId = '' }: LedgerEntry) => indexById(records.grants).get(grantId);
  const kindName = (entry: LedgerEntry) => {
    const grant = grantOf(entry);
    return grant && GRANT_KIND_NAMES[kindOf(grant)];
  };
  const amountOf = ({ source, pricePerShare, shares }: LedgerEntry) =>
    indexById(records.exercises).get(source.id)?.pricePaid ??
    (pricePerShare && new Big(pricePerShare).times(shares).toFixed());
  let issued = 0;
  const issuedAfter = new Map(entries.map((entry) => [entry, (issued += entry.issuedChange)]));

  const inShares: ColumnOf<LedgerEntry>[] = [
    ['Kind', 'text', kindName],
    ['Class', 'text', ({ shareClassId }) => shareClassId && className(records, shareClassId)],
    ['Shares', 'count', (entry) => (entry.kind === 'departure' ? null : entry.shares)],
    ['Price per share', 'price', (entry) => entry.pricePerShare],
    ['Amount', 'money', amountOf],
    ['Change in issued', 'count', (entry) => entry.issuedChange],
    ['Issued afterwards', 'count', (entry) => issuedAfter.get(entry)],
  ];
  const inPercent: ColumnOf<LedgerEntry>[] = [
    ['Ownership', 'percent', (entry) => String(percentOfUnits(entry.shares))],
  ];
  return {
    title: records.entity.name,
    subtitle: `Equity ledger to ${formatDate(until)}`,
    facts: [],
    tables: tableOf('Ledger', entries, [
      ['Date', 'date', (entry) => entry.date],
      ['Event', 'text', (entry) => inWords(entry.kind)],
      ['Holder', 'text', ({ memberId }) => memberId && memberName(records, memberId)],
      [
        'Recipient',
        'text',
        ({ kind, toMemberId }) => (kind === 'transfer' ? memberName(records, toMemberId!) : null),
      ],
      ...(usesPercentages(records) ? inPercent : inShares),
      [
        'Description',
        'text',
        (entry) => Object.values(describeEntry(records, entry)).filter(Boolean).join(' · '),
      ],
    ]),
    notes: ['Shares and prices are as they were on each line’s date, before any later split.'],
  };
}
