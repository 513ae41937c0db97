import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('deadline', {
  mine: 'Personal',
  overdue: { one: '1 day overdue', other: '%{count} days overdue' },
  daysLeft: { zero: 'Due today', one: '1 day left', other: '%{count} days left' },
  grace: 'On time until %{date}',
});
