import { addDays, formatDate, groupBy, memoize, type IsoDate } from '../common';
import type { Deadline } from '../deadlines/deadline';
import { tracksDate } from '../entities/calendar';
import type { EntityRecords } from '../records';
import { memberName } from './book/book';
import { bookOn, END_OF_TIME } from './book/replay';
import { lastDayToExercise } from './departure';
import { electionsOf } from './elections/elections';
import type { Grant } from './schemas';
import { valuationGoodUntil, valuationHistory } from './valuations';
import { cliffDate } from './vesting';

const TITLES = {
  cliff: 'Vesting cliff',
  window: 'Exercise window ends',
  expiry: 'Options expire',
};

interface GrantDate {
  what: keyof typeof TITLES;
  date: IsoDate;
  grant: Grant;
}

/** An old election that nobody has answered for is asked about on its entity, not called overdue. */
function electionDeadlines(records: EntityRecords, today: IsoDate): Deadline[] {
  return electionsOf(records, today)
    .filter(({ needsAttention, state }) => needsAttention && state !== 'unknown')
    .map(({ id, entityId, holderName, day30, lastTimelyDay, transferDate }) => ({
      id: `election:${id}`,
      entityId,
      kind: 'election',
      date: day30,
      ...(lastTimelyDay > day30 && { lastTimelyDay }),
      title: `83(b) election for ${holderName}`,
      detail: `Transferred ${formatDate(transferDate)}`,
      link: `/entities/${entityId}/elections/${id}`,
    }));
}

function grantDates(records: EntityRecords, today: IsoDate): GrantDate[] {
  const { accounts, entries } = bookOn(records, END_OF_TIME);
  const dates: GrantDate[] = [];
  for (const { grant, departure, vestingTarget } of accounts.values()) {
    const date = cliffDate(grant);
    if (date && date >= today && vestingTarget > 0 && date <= (departure?.date ?? date)) {
      dates.push({ what: 'cliff', date, grant });
    }
  }
  for (const { kind, source, date: lapsed } of entries) {
    if (kind !== 'expiry' || source.type !== 'grants' || lapsed <= today) continue;
    const account = accounts.get(source.id)!;
    const first = lastDayToExercise(account)!;
    // Once an ISO's three months are over, what is left of a longer window still matters.
    const date = first >= today ? first : addDays(lapsed, -1);
    const what = date === account.grant.expirationDate ? 'expiry' : 'window';
    dates.push({ what, date, grant: account.grant });
  }
  return dates;
}

/** Grants that share a date share a deadline, so a large round does not flood the feed. */
function grantDeadlines(records: EntityRecords, today: IsoDate): Deadline[] {
  const entityId = records.entity.id;
  const groups = groupBy(grantDates(records, today), ({ what, date }) => `${what}:${date}`);
  return [...groups].map(([key, group]) => {
    const { what, date, grant } = group[0]!;
    const isAlone = group.length === 1;
    const whose = isAlone ? memberName(records, grant.memberId) : `${group.length} grants`;
    return {
      id: `equity:${entityId}:${key}`,
      entityId,
      kind: 'equity',
      date,
      title: `${TITLES[what]} for ${whose}`,
      link: `/entities/${entityId}${isAlone ? `/grants/${grant.id}` : '?tab=equity'}`,
    };
  });
}

function valuationDeadlines(records: EntityRecords, today: IsoDate): Deadline[] {
  const [latest] = valuationHistory(records.valuations);
  if (!latest || valuationGoodUntil(latest.date) < today) return [];
  return [
    {
      id: `valuation:${latest.id}`,
      entityId: latest.entityId,
      kind: 'equity',
      date: valuationGoodUntil(latest.date),
      title: 'Valuation goes stale',
      detail: `12 months from ${formatDate(latest.date)}`,
      link: `/entities/${latest.entityId}/valuations/${latest.id}`,
    },
  ];
}

/** Only an election can be overdue: the other dates simply pass. */
export const equityDeadlines = memoize((records: EntityRecords, today: IsoDate): Deadline[] => [
  ...electionDeadlines(records, today),
  ...[...grantDeadlines(records, today), ...valuationDeadlines(records, today)].filter(({ date }) =>
    tracksDate(records.entity, date),
  ),
]);
