import { addDays, compareDates, formatDate, groupBy, type IsoDate } from '../common';
import type { Deadline } from '../deadlines/deadline';

/** iOS keeps no more pending notifications than this. */
const MOST_REMINDERS = 64;
const MOST_LINES = 4;
const DAYS_BEFORE = [30, 7, 0];
const DAYS_BEFORE_AN_ELECTION = [30, 14, 7, 3, 1, 0];

/** All that one day has to say. It shows on a lock screen, so it holds no amount. */
export interface Reminder {
  day: IsoDate;
  title: string;
  body: string;
  link: string;
}

interface Notice {
  day: IsoDate;
  daysLeft: number;
  deadline: Deadline;
}

function dueIn(daysLeft: number): string {
  if (daysLeft === 0) return 'Due today';
  return daysLeft === 1 ? 'Due tomorrow' : `Due in ${daysLeft} days`;
}

const mostUrgentFirst = (a: Notice, b: Notice) =>
  a.daysLeft - b.daysLeft ||
  Number(b.deadline.kind === 'election') - Number(a.deadline.kind === 'election');

function wordReminder(day: IsoDate, notices: Notice[], names: ReadonlyMap<string, string>) {
  const subject = ({ title, entityId }: Deadline) =>
    [title, entityId && names.get(entityId)].filter(Boolean).join(' · ');

  if (notices.length === 1) {
    const { deadline, daysLeft } = notices[0]!;
    const title = `${dueIn(daysLeft)}, ${formatDate(deadline.date)}`;
    return { day, title, body: subject(deadline), link: deadline.link };
  }

  const lines = notices
    .sort(mostUrgentFirst)
    .slice(0, MOST_LINES)
    .map(({ deadline, daysLeft }) => `${dueIn(daysLeft)}: ${subject(deadline)}`);
  if (notices.length > MOST_LINES) lines.push(`and ${notices.length - MOST_LINES} more`);
  return { day, title: `${notices.length} deadlines`, body: lines.join('\n'), link: '/deadlines' };
}

/** One reminder for each day that needs one, from `firstDay` on, soonest first. */
export function reminderPlan(
  deadlines: readonly Deadline[],
  entityNames: ReadonlyMap<string, string>,
  firstDay: IsoDate,
): Reminder[] {
  const notices = deadlines
    .flatMap((deadline) =>
      (deadline.kind === 'election' ? DAYS_BEFORE_AN_ELECTION : DAYS_BEFORE).map((daysLeft) => ({
        day: addDays(deadline.date, -daysLeft),
        daysLeft,
        deadline,
      })),
    )
    .filter(({ day }) => day >= firstDay);

  return [...groupBy(notices, ({ day }) => day)]
    .sort(([a], [b]) => compareDates(a, b))
    .slice(0, MOST_REMINDERS)
    .map(([day, ofDay]) => wordReminder(day, ofDay, entityNames));
}
