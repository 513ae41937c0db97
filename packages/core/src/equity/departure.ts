import Big from 'big.js';
import { addMonths, earlierOf, roundToCents, sumOf, type Decimal, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { holdingOf, type Account } from './book/account';
import { windowEndOf } from './book/grant-steps';
import { bookOn } from './book/replay';
import { afterWrites, type EntityWrite } from './preview';
import type { Departure } from './schemas';
import { adjustedPrice } from './valuations';

/** IRC 422(a)(2). A plan's 90 days can fall on either side of it. */
const MONTHS_ISO_STATUS_LASTS = 3;

export function exerciseWindow(departure: Pick<Departure, 'date' | 'exerciseUntil'>) {
  const planEnd = windowEndOf(departure);
  const isoStatusEnd = addMonths(departure.date, MONTHS_ISO_STATUS_LASTS);
  return { planEnd, isoStatusEnd, isoLastDay: earlierOf(planEnd, isoStatusEnd) };
}

/** The last day on which an option can be exercised as what it is: for an ISO, as an ISO. */
export function lastDayToExercise({ kind, departure, lastExerciseDay }: Account): IsoDate | null {
  if (kind !== 'iso' || !departure || !lastExerciseDay) return lastExerciseDay;
  return earlierOf(lastExerciseDay, exerciseWindow(departure).isoLastDay);
}

export interface Leaving {
  memberId: string;
  date: IsoDate;
  exerciseUntil: IsoDate | null;
  /** What the company does with unvested stock. */
  buyBack: 'retire' | 'treasury' | 'none';
}

interface DepartureLine {
  account: Account;
  keepsStock: number;
  keepsOptions: number;
  forfeited: number;
  unvestedStock: number;
  /** The buy-back is at cost. */
  pricePerShare: Decimal;
  cost: Big;
}

export interface DeparturePlan {
  lines: DepartureLine[];
  totals: Omit<DepartureLine, 'account' | 'pricePerShare'>;
  writes: EntityWrite[];
}

function departureLines(records: EntityRecords, departureId: string, date: IsoDate) {
  const { accounts, entries } = bookOn(records, date);
  const forfeitures = entries.filter((entry) => entry.source.id === departureId);
  return [...accounts.values()]
    .filter((account) => account.departure?.id === departureId)
    .map((account): DepartureLine => {
      const { vestedOptions, unvestedStock } = holdingOf(account, account.home, date);
      const ownLots = account.lots.filter((lot) => lot.memberId === account.home.memberId);
      const pricePerShare = adjustedPrice(account) ?? '0';
      return {
        account,
        keepsStock: ownLots.reduce(
          (sum, lot) => sum + holdingOf(account, lot, date).vestedStock,
          0,
        ),
        keepsOptions: vestedOptions,
        forfeited: forfeitures.find((entry) => entry.grantId === account.grant.id)?.shares ?? 0,
        unvestedStock,
        pricePerShare,
        cost: new Big(pricePerShare).times(unvestedStock),
      };
    });
}

/** What someone keeps and loses by leaving on a day, and the rows that record it. */
export function planDeparture(
  records: EntityRecords,
  { buyBack, ...leaving }: Leaving,
  newId: () => string,
): DeparturePlan {
  const { memberId, date } = leaving;
  const entityId = records.entity.id;
  const departureId = newId();
  const writes: EntityWrite[] = [
    { op: 'create', type: 'departures', id: departureId, fields: { entityId, ...leaving } },
  ];
  const lines = departureLines(afterWrites(records, writes), departureId, date);

  for (const { account, unvestedStock: shares, pricePerShare } of lines) {
    if (buyBack === 'none' || shares === 0) continue;
    const { grant, home } = account;
    const fields = {
      entityId,
      departureId,
      grantId: grant.id,
      kind: 'repurchase' as const,
      date,
      shares,
      pricePerShare,
      keptInTreasury: buyBack === 'treasury',
      memberId: home.memberId === grant.memberId ? null : home.memberId,
      shareClassId: home.shareClassId === grant.shareClassId ? null : home.shareClassId,
    };
    writes.push({ op: 'create', type: 'shareEvents', id: newId(), fields });
  }
  const member = records.members.find(({ id }) => id === memberId);
  if (member && !member.endDate && (member.startDate ?? date) <= date) {
    writes.push({ op: 'update', type: 'members', id: memberId, fields: { endDate: date } });
  }

  const total = (count: (line: DepartureLine) => number) =>
    lines.reduce((sum, line) => sum + count(line), 0);
  const totals = {
    keepsStock: total((line) => line.keepsStock),
    keepsOptions: total((line) => line.keepsOptions),
    forfeited: total((line) => line.forfeited),
    unvestedStock: total((line) => line.unvestedStock),
    cost: roundToCents(sumOf(lines.map((line) => line.cost))),
  };
  return { lines, totals, writes };
}
