import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('home', {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  search: 'Search names, EINs, people',
  empty: {
    title: 'All your companies in one place',
    help: 'Keep each one’s facts, people, equity, taxes and deadlines together. A name is enough to start.',
    add: 'Add your first entity',
    import: 'Import a spreadsheet',
  },
  stats: {
    entities: 'Entities',
    entitiesCaption: 'See who owns what',
    toPay: 'To pay',
    toPayCaption: 'In the next %{days} days',
  },
  dueSoon: {
    title: 'Due soon',
    all: 'See all',
    none: 'Nothing due in the next %{days} days',
    next: 'Next: %{title}, %{date}',
    more: '%{count} more',
  },
  list: {
    title: 'Your entities',
    found: { one: '1 entity found', other: '%{count} entities found' },
    dissolved: 'Dissolved (%{count})',
    overdue: '%{count} overdue',
    none: {
      title: 'No entity matches',
      help: 'Search covers names, former names, EINs, file numbers and people.',
      clear: 'Clear search and filters',
    },
  },
  filter: { status: 'Status', type: 'Type', jurisdiction: 'State' },
  match: {
    former: 'Formerly %{text}',
    dba: 'Doing business as %{text}',
    ein: 'EIN %{text}',
    fileNumber: 'File number %{text}',
    fact: '%{text}',
    person: 'Person: %{text}',
  },
  across: {
    title: 'Across your entities',
    ownership: { title: 'Who owns what', help: 'Direct and look-through shares' },
    elections: { title: '83(b) elections', help: 'Every clock, open or closed' },
    taxes: { title: 'My taxes', help: 'What reaches you, and what to pay' },
    import: { title: 'Import', help: 'From a spreadsheet or a cap table file' },
  },
});
