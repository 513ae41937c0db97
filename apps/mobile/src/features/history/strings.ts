import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('history', {
  title: 'History',
  all: 'See all',
  action: { created: 'Added %{kind}', updated: 'Changed %{kind}', deleted: 'Deleted %{kind}' },
  emptyValue: 'empty',
  more: { one: 'and 1 more', other: 'and %{count} more' },
  older: 'Show older changes',
  empty: {
    title: 'No changes yet',
    help: 'Every change to this entity’s records is listed here, with the old value and the new.',
  },
});
