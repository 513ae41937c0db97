import { hasVesting, vestingSchedule, type Grant } from '../../../equity';
import { numeric, type OcfObject } from './values';

export const VESTING_START = 'start';

const chained = (conditions: { id: string }[]) =>
  conditions.map((condition, index) => ({
    ...condition,
    next_condition_ids: conditions.slice(index + 1, index + 2).map(({ id }) => id),
  }));

function regularTerms({
  vestingMonths,
  cliffMonths,
  vestingEveryMonths: every,
  allocation,
}: Grant): OcfObject {
  const [months, cliff] = [vestingMonths!, cliffMonths ?? 0];
  const condition = (id: string, after: string, length: number, occurrences: number) => ({
    id,
    portion: { numerator: numeric(length), denominator: numeric(months) },
    trigger: {
      type: 'VESTING_SCHEDULE_RELATIVE',
      relative_to_condition_id: after,
      period: {
        type: 'MONTHS',
        length,
        occurrences,
        day_of_month: 'VESTING_START_DAY_OR_LAST_DAY_OF_MONTH',
      },
    },
  });
  const start = { id: VESTING_START, quantity: '0', trigger: { type: 'VESTING_START_DATE' } };
  const name = `${months} months, every ${every}, ${cliff ? `${cliff}-month` : 'no'} cliff`;
  return {
    object_type: 'VESTING_TERMS',
    id: `vesting-${months}-${cliff}-${every}-${allocation.toLowerCase()}`,
    name,
    description: name,
    allocation_type: allocation,
    vesting_conditions: chained([
      start,
      ...(cliff > 0 ? [condition('cliff', VESTING_START, cliff, 1)] : []),
      ...(cliff < months
        ? [condition('steps', cliff > 0 ? 'cliff' : VESTING_START, every, (months - cliff) / every)]
        : []),
    ]),
  };
}

function milestoneTerms({ id, tranches }: Grant): OcfObject {
  return {
    object_type: 'VESTING_TERMS',
    id: `vesting-${id}`,
    name: 'Dates and milestones',
    description: 'A milestone that has been met is recorded as an acceleration.',
    allocation_type: 'CUMULATIVE_ROUND_DOWN',
    vesting_conditions: chained(
      tranches.map(({ date, shares }, index) => ({
        id: `tranche-${index + 1}`,
        quantity: numeric(shares),
        trigger: date ? { type: 'VESTING_SCHEDULE_ABSOLUTE', date } : { type: 'VESTING_EVENT' },
      })),
    ),
  };
}

/** A grant's vesting as shared terms with a start, or else as a plain list of dates. */
export function vestingOf(grant: Grant): {
  terms?: OcfObject;
  start?: string;
  vestings?: object[];
} {
  if (!hasVesting(grant)) return {};
  if (grant.tranches.some(({ date }) => date === null)) return { terms: milestoneTerms(grant) };
  const dividesEvenly = [grant.vestingMonths, grant.cliffMonths].every(
    (months) => (months ?? 0) % grant.vestingEveryMonths === 0,
  );
  if (grant.tranches.length === 0 && dividesEvenly) {
    return { terms: regularTerms(grant), start: grant.vestingStart ?? grant.grantDate };
  }
  return {
    vestings: vestingSchedule(grant).map(({ date, shares }) => ({ date, amount: numeric(shares) })),
  };
}
