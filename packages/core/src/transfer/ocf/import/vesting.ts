import {
  addDays,
  addMonths,
  dateParts,
  dayOfMonth,
  groupBy,
  indexById,
  LIMITS,
  type IsoDate,
} from '../../../common';
import { ALLOCATIONS, type Grant } from '../../../equity';
import type { Context } from './context';
import type { VestingCondition } from './format';
import type { Security } from './securities';

export type Vesting = Partial<
  Pick<
    Grant,
    | 'vestingStart'
    | 'vestingMonths'
    | 'cliffMonths'
    | 'vestingEveryMonths'
    | 'allocation'
    | 'tranches'
  >
>;

/** With no date, it waits for a milestone. */
export interface Step {
  date: IsoDate | null;
  shares: number;
}

// Portions such as 1/48 do not end, so their sums miss a whole share by this part of the grant.
const TOLERANCE = 1e-13;
const MOST_STEPS = 10_000;

function datesOf(
  { id, trigger }: VestingCondition,
  security: Security,
  start: IsoDate,
  from: IsoDate | null,
) {
  const { type, period } = trigger;
  if (type === 'VESTING_START_DATE') return [start];
  if (type === 'VESTING_SCHEDULE_ABSOLUTE') return [trigger.date ?? null];
  if (type === 'VESTING_EVENT' || !period) {
    return [security.vesting.find((event) => event.vesting_condition_id === id)?.date ?? null];
  }
  const day = parseInt(period.day_of_month ?? '', 10) || dateParts(start).day;
  const months = period.length * (period.type === 'YEARS' ? 12 : 1);
  return Array.from({ length: period.occurrences }, (_, done) => {
    if (!from) return null;
    if (period.type === 'DAYS') return addDays(from, period.length * (done + 1));
    return dayOfMonth(dateParts(from).year, dateParts(from).month + months * (done + 1), day);
  });
}

/** Follows the conditions. At a fork the first to be met wins, unless a milestone is still open. */
function stepsOf(
  conditions: VestingCondition[],
  security: Security,
  start: IsoDate,
  total: number,
) {
  const byId = indexById(conditions);
  const followers = new Set(conditions.flatMap((condition) => condition.next_condition_ids));
  const metOn = new Map<string, IsoDate | null>();
  const steps: Step[] = [];
  let vested = 0;
  let previous: IsoDate | null = start;
  let candidates = [conditions.find(({ id }) => !followers.has(id)) ?? conditions[0]!];
  while (candidates.length > 0 && steps.length < MOST_STEPS) {
    const [next, ...others] = candidates
      .map((condition) => {
        const anchor = metOn.get(condition.trigger.relative_to_condition_id ?? '');
        return {
          condition,
          dates: datesOf(condition, security, start, anchor === undefined ? previous : anchor),
        };
      })
      .sort((a, b) => ((a.dates[0] ?? '~') < (b.dates[0] ?? '~') ? -1 : 1));
    const { condition, dates } = next!;
    if (others.length > 0 && !dates[0]) break;
    const { portion, quantity } = condition;
    const whole = total - (portion?.remainder ? vested : 0);
    const shares = portion
      ? (whole * portion.numerator.toNumber()) / portion.denominator.toNumber()
      : (quantity?.toNumber() ?? 0);
    if (shares > 0) steps.push(...dates.map((date) => ({ date, shares })));
    vested += shares * dates.length;
    metOn.set(condition.id, (previous = dates[dates.length - 1]!));
    candidates = condition.next_condition_ids.flatMap((id) =>
      metOn.has(id) ? [] : (byId.get(id) ?? []),
    );
  }
  return steps;
}

/** The steps as a length, a cliff and an interval, if they vest evenly by whole months. */
function asRegular(steps: Step[], start: IsoDate, total: number): Vesting | null {
  const from = dateParts(start);
  const elapsed = steps.map(({ date }) => {
    if (!date) return NaN;
    const months = (dateParts(date).year - from.year) * 12 + dateParts(date).month - from.month;
    return addMonths(start, months) === date ? months : NaN;
  });
  const [first = NaN, second = 2 * first] = elapsed;
  const every = second - first;
  const length = elapsed[elapsed.length - 1]!;
  const isEven = steps.every(({ shares }, index) => {
    const share = (total * (index === 0 ? first : every)) / length;
    return (
      elapsed[index] === first + index * every && Math.abs(share - shares) <= total * TOLERANCE
    );
  });
  if (!isEven || !(every > 0) || first % every !== 0 || length > LIMITS.vestingMonths) return null;
  const cliffMonths = first > every ? first : null;
  return { vestingStart: start, vestingMonths: length, cliffMonths, vestingEveryMonths: every };
}

/** Whole shares that add up to the grant. Whatever the steps leave over waits for a milestone. */
export function asTranches(steps: Step[], total: number, roundsHalfUp = false): Grant['tranches'] {
  const tranches: Grant['tranches'] = [];
  let exact = total * TOLERANCE + (roundsHalfUp ? 0.5 : 0);
  let given = 0;
  for (const { date, shares } of steps) {
    exact += shares;
    const due = Math.min(total, Math.floor(exact));
    if (due > given) tranches.push({ date, shares: due - given });
    given = due;
  }
  return given < total ? [...tranches, { date: null, shares: total - given }] : tranches;
}

const byMonth = (tranches: Grant['tranches']) =>
  [...groupBy(tranches, ({ date }) => date?.slice(0, 7)).values()].map((month) => ({
    date: month[month.length - 1]!.date,
    shares: month.reduce((sum, { shares }) => sum + shares, 0),
  }));

export function vestingOf(
  security: Security,
  total: number,
  { ocf, report, nameOf }: Context,
): Vesting {
  const { vestings, vesting_terms_id: termsId, date } = security.issuance;
  const listed = (steps: Step[], roundsHalfUp?: boolean) => {
    const tranches = asTranches(steps, total, roundsHalfUp);
    if (tranches.length <= LIMITS.vestingMonths) return { tranches };
    report.repair(
      'Vests in more steps than are kept, so each month’s were joined.',
      nameOf(security),
    );
    return { tranches: byMonth(tranches) };
  };
  if (vestings.length > 0)
    return listed(vestings.map((step) => ({ date: step.date, shares: step.amount.toNumber() })));
  if (!termsId) return {};

  const terms = indexById(ocf.vesting_terms).get(termsId);
  if (!terms) {
    report.repair(
      'The vesting terms are missing from the package, so the shares show as unvested until you enter them.',
      nameOf(security),
    );
    return listed([]);
  }
  const start = security.vesting.find(({ object_type }) => object_type === 'VESTING_START')?.date;
  if (
    !start &&
    terms.vesting_conditions.some(({ trigger }) => trigger.type === 'VESTING_START_DATE')
  ) {
    report.repair(
      'No vesting start is given, so vesting runs from the issue date.',
      nameOf(security),
    );
  }
  const steps = stepsOf(terms.vesting_conditions, security, start ?? date, total);
  const allocation = ALLOCATIONS.find((name) => name === terms.allocation_type);
  const regular = asRegular(steps, start ?? date, total);
  if (regular) return { ...regular, allocation };
  if (!allocation?.startsWith('CUMULATIVE')) {
    report.repair(
      'The schedule is uneven, so its odd shares vest as they add up.',
      nameOf(security),
    );
  }
  return listed(steps, allocation === 'CUMULATIVE_ROUNDING');
}
