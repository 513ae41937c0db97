import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('deadlines', {
  title: 'Deadlines',
  summary: {
    zero: 'Nothing due in the next 30 days',
    one: '1 due in the next 30 days',
    other: '%{count} due in the next 30 days',
  },
  summaryOverdue: '%{overdue} overdue, %{count} due in the next 30 days',
  overdue: 'Overdue',
  calendar: 'Export',
  filter: { entity: 'Entity', kind: 'Kind', mine: 'Personal' },
  kind: {
    election: '83(b) elections',
    tax_payment: 'Tax payments',
    tax_return: 'Tax returns',
    filing: 'Filings',
    equity: 'Equity',
    renewal: 'Renewals',
  },
  empty: {
    title: 'No dates ahead',
    help: 'Filings, tax payments, 83(b) elections and renewals appear here as you record them.',
  },
  noMatches: {
    title: 'No dates match',
    help: 'Nothing is open for this entity and kind.',
    clear: 'Show all dates',
  },
});
