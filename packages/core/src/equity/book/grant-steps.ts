import { addDays, earlierOf, formatDate, formatNumber, type IsoDate } from '../../common';
import {
  isOptionKind,
  kindOf,
  type Departure,
  type Exercise,
  type Grant,
  type ShareEvent,
} from '../schemas';
import { openAccount, holdingOf, type Account, type Lot } from './account';
import { memberName, refuse, type Book, type LedgerEntry } from './book';

const USUAL_EXERCISE_WINDOW_DAYS = 90;

export const windowEndOf = (departure: Pick<Departure, 'date' | 'exerciseUntil'>) =>
  departure.exerciseUntil ?? addDays(departure.date, USUAL_EXERCISE_WINDOW_DAYS);

/** What the holder pays for one share, as written on the grant. */
export const priceOf = (grant: Grant) =>
  isOptionKind(kindOf(grant)) ? grant.exercisePrice : grant.pricePerShare;

export function addIssued(book: Book, shareClassId: string, shares: number, rowId: string) {
  const balance = book.classes.get(shareClassId)!;
  balance.issued += shares;
  balance.lastChangedBy = rowId;
}

export function issueGrant(book: Book, grant: Grant) {
  const { id, grantDate: date, shares, memberId, shareClassId, optionPoolId } = grant;
  book.accounts.set(id, openAccount(grant));
  addIssued(book, shareClassId, shares, id);
  if (optionPoolId) {
    const balance = book.pools.get(optionPoolId)!;
    balance.granted += shares;
    if (balance.pool.shareClassId !== shareClassId) {
      const problem = `the grant to ${memberName(book.records, memberId)} is not in the class that ${balance.pool.name} reserves`;
      refuse(book, 'wrong_pool', { id, date }, problem);
    }
  }
}

export function accountFor(book: Book, event: Exercise | ShareEvent): Account | undefined {
  const { grantId } = event;
  const account = book.accounts.get(grantId);
  if (account) return account;
  const { memberId, grantDate } = book.records.grants.find(({ id }) => id === grantId)!;
  const problem = `the grant to ${memberName(book.records, memberId)} did not exist yet: it is dated ${formatDate(grantDate)}`;
  refuse(book, 'before_grant', event, problem);
}

export const lotFields = ({ grant }: Account, { memberId, shareClassId }: Lot) => ({
  grantId: grant.id,
  memberId,
  shareClassId,
});

export function exercisableOn(account: Account, date: IsoDate): number {
  if (!isOptionKind(account.kind) || date > (account.lastExerciseDay ?? date)) return 0;
  return account.grant.earlyExercise
    ? account.options
    : holdingOf(account, account.home, date).vestedOptions;
}

function exerciseProblem(book: Book, account: Account, { date, shares }: Exercise) {
  const name = memberName(book.records, account.grant.memberId);
  if (!isOptionKind(account.kind)) {
    return `${name} cannot exercise ${formatNumber(shares)}: the grant is not an option`;
  }
  const exercisable = exercisableOn(account, date);
  const { lastExerciseDay: lastDay } = account;
  const cause = lastDay && date > lastDay ? `; the last day was ${formatDate(lastDay)}` : '';
  return `${name} would exercise ${formatNumber(shares - exercisable)} more than the ${formatNumber(exercisable)} exercisable${cause}`;
}

export function exerciseOptions(book: Book, exercise: Exercise) {
  const { id, date, shares } = exercise;
  const account = accountFor(book, exercise);
  if (!account) return;
  if (shares > exercisableOn(account, date)) {
    return refuse(book, 'exceeds_exercisable', exercise, exerciseProblem(book, account, exercise));
  }
  const { vestedOptions } = holdingOf(account, account.home, date);
  account.options -= shares;
  book.entries.push({
    kind: 'exercise',
    date,
    source: { type: 'exercises', id },
    shares,
    issuedChange: 0,
    unvested: Math.max(0, shares - vestedOptions),
    ...lotFields(account, account.home),
  });
}

type Return = Pick<LedgerEntry, 'kind' | 'date' | 'source' | 'shares' | 'pricePerShare'> & {
  unvested: number;
};

/** Takes shares out of a lot and out of issued. Only vested stock does not go back to its pool. */
export function takeBack(book: Book, account: Account, lot: Lot, taken: Return, isStock: boolean) {
  const { shares, unvested } = taken;
  lot.shares -= shares;
  account.vestingTarget -= unvested;
  if (!isStock && isOptionKind(account.kind)) account.options -= shares;
  book.classes.get(lot.shareClassId)!.issued -= shares;
  if (account.optionPoolId) {
    const balance = book.pools.get(account.optionPoolId)!;
    balance.granted = Math.max(0, balance.granted - (isStock ? unvested : shares));
  }
  book.entries.push({ ...taken, issuedChange: -shares, ...lotFields(account, lot) });
}

export function recordDeparture(book: Book, departure: Departure, grants: readonly Grant[]) {
  const { id, date, memberId } = departure;
  const source = { type: 'departures', id } as const;
  book.entries.push({ kind: 'departure', date, source, shares: 0, issuedChange: 0, memberId });
  for (const grant of grants) {
    // A grant made after someone came back is not ended by their earlier departure.
    const account = book.accounts.get(grant.id);
    if (!account || account.departure || account.kind === 'warrant') continue;
    account.departure = departure;
    if (isOptionKind(account.kind)) {
      const windowEnd = windowEndOf(departure);
      account.lastExerciseDay = earlierOf(account.lastExerciseDay ?? windowEnd, windowEnd);
    }
    const shares = holdingOf(account, account.home, date).unvestedOptions;
    const forfeited = { kind: 'forfeiture', date, source, shares, unvested: shares } as const;
    if (shares > 0) takeBack(book, account, account.home, forfeited, false);
  }
}

/** Options lapse on the day after the last one on which they could be exercised. */
export function lapseOptions(book: Book, grant: Grant, date: IsoDate) {
  const account = book.accounts.get(grant.id);
  if (!account?.options || date <= (account.lastExerciseDay ?? date)) return;
  const lapsed = {
    kind: 'expiry',
    date,
    source: { type: 'grants', id: grant.id },
    shares: account.options,
    unvested: holdingOf(account, account.home, date).unvestedOptions,
  } as const;
  takeBack(book, account, account.home, lapsed, false);
}
