import ICAL from 'ical.js';
import { addDays, formatDate } from '../../common';
import type { Deadline } from '../../deadlines';
import { findEntity, type Portfolio } from '../../records';

type Property = [name: string, parameters: object, type: string, value: string];

const text = (name: string, value: string): Property => [name, {}, 'text', value];

/**
 * All-day events whose ids do not change, so that importing the file again updates them. Calendars
 * are often shared, so an event carries no amount.
 */
export function calendarFile(
  portfolio: Portfolio,
  deadlines: readonly Deadline[],
  generatedAt: string,
): Uint8Array {
  const events = deadlines.map(({ id, entityId, date, title, lastTimelyDay }) => {
    const entityName = findEntity(portfolio, entityId)?.entity.name;
    const notes = [
      lastTimelyDay && `The last timely day is ${formatDate(lastTimelyDay)}.`,
      'From Entity Book. Not legal or tax advice.',
    ];
    const properties: Property[] = [
      text('uid', `${id}@entity-book`),
      ['dtstamp', {}, 'date-time', generatedAt.replace(/\.\d+/, '')],
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', addDays(date, 1)],
      text('summary', entityName ? `${title} (${entityName})` : title),
      text('description', notes.filter(Boolean).join('\n')),
      text('transp', 'TRANSPARENT'),
    ];
    return ['vevent', properties, []];
  });
  const header = [text('version', '2.0'), text('prodid', '-//Entity Book//Deadlines//EN')];
  return new TextEncoder().encode(ICAL.stringify(['vcalendar', header, events]));
}
