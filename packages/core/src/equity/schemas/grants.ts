import { z } from 'zod';
import { defineRecord, field, formatDate, formatNumber, LIMITS, type RowOf } from '../../common';
import { electionFields, electionProof } from './election';
import { brokenRules } from './row-rules';

export const GRANT_KINDS = [
  'stock',
  'iso',
  'nso',
  'rsu',
  'units',
  'profits_interest',
  'warrant',
] as const;
export type GrantKind = (typeof GRANT_KINDS)[number];

/** The Open Cap Format's ways to divide a grant into whole shares. */
export const ALLOCATIONS = [
  'CUMULATIVE_ROUND_DOWN',
  'CUMULATIVE_ROUNDING',
  'FRONT_LOADED',
  'BACK_LOADED',
  'FRONT_LOADED_TO_SINGLE_TRANCHE',
  'BACK_LOADED_TO_SINGLE_TRANCHE',
] as const;
export type Allocation = (typeof ALLOCATIONS)[number];

/** A right to buy shares, which becomes stock by exercise. */
export const isOptionKind = (kind: GrantKind) =>
  kind === 'iso' || kind === 'nso' || kind === 'warrant';

/** Shares or units that are held from the grant date. */
export const isStockKind = (kind: GrantKind) => kind !== 'rsu' && !isOptionKind(kind);

export const kindOf = (grant: {
  kind: GrantKind | null;
  exercisePrice: string | null;
  needs83b: boolean;
}): GrantKind => grant.kind ?? (grant.exercisePrice !== null && !grant.needs83b ? 'nso' : 'stock');

const months = (min = 0) => field.wholeNumber({ min, max: LIMITS.vestingMonths });

/** Without a date, it waits for a milestone, which is recorded as an acceleration. */
const tranche = z.object({ date: field.optional(field.date()), shares: field.shares() });

export const grants = defineRecord({
  label: 'grant',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    memberId: field.id(),
    shareClassId: field.id(),
    kind: field.optional(field.choice(GRANT_KINDS)),
    shares: field.shares(),
    grantDate: field.date(),
    /** What the holder paid for one share of stock. */
    pricePerShare: field.optional(field.decimal()),
    exercisePrice: field.optional(field.decimal()),
    /** A profits interest shares only in a unit's value above this. */
    hurdlePrice: field.optional(field.decimal()),
    optionPoolId: field.optional(field.id()),
    earlyExercise: field.flag(),
    /** The last day on which an option can be exercised. */
    expirationDate: field.optional(field.date()),
    vestingMonths: field.optional(months()),
    /** The grant date, if empty. */
    vestingStart: field.optional(field.date()),
    cliffMonths: field.optional(months()),
    vestingEveryMonths: months(1).default(1),
    allocation: field.choice(ALLOCATIONS).default('CUMULATIVE_ROUND_DOWN'),
    /** Takes the place of the regular schedule. */
    tranches: field.listOf(tranche, LIMITS.vestingMonths),
    certificateNumber: field.optional(field.text(60)),
    boardApprovalDate: field.optional(field.date()),
    /** A holding carried over from elsewhere without its history. */
    isOpeningBalance: field.flag(),
    notes: field.optional(field.longText()),
    needs83b: field.flag(),
    ...electionFields,
  },
  references: [
    { field: 'memberId', to: 'members', onDelete: 'restrict' },
    { field: 'shareClassId', to: 'shareClasses', onDelete: 'restrict' },
    { field: 'optionPoolId', to: 'optionPools', onDelete: 'restrict' },
    electionProof,
  ],
  complete(grant) {
    const kind = kindOf(grant);
    // A request may name either price; each kind reads its own.
    return isOptionKind(kind)
      ? { ...grant, kind, exercisePrice: grant.exercisePrice ?? grant.pricePerShare }
      : { ...grant, kind, pricePerShare: grant.pricePerShare ?? grant.exercisePrice };
  },
  check(grant) {
    const inTranches = grant.tranches.reduce((sum, { shares }) => sum + shares, 0);
    return brokenRules('invalid_grant', [
      [
        grant.tranches.length > 0 && inTranches !== grant.shares,
        'tranches',
        `The tranches add up to ${formatNumber(inTranches)}, but the grant is ${formatNumber(grant.shares)}`,
      ],
      [
        (grant.cliffMonths ?? 0) > (grant.vestingMonths ?? 0),
        'cliffMonths',
        'The cliff cannot be longer than the vesting',
      ],
      [
        grant.needs83b && !isStockKind(kindOf(grant)),
        'needs83b',
        'An option or RSU has no 83(b) election; an early exercise has its own',
      ],
      [
        grant.expirationDate !== null && grant.expirationDate < grant.grantDate,
        'expirationDate',
        'The expiry cannot be before the grant date',
      ],
    ]);
  },
  title: (grant) => `${formatNumber(grant.shares)} on ${formatDate(grant.grantDate)}`,
});

export type Grant = RowOf<typeof grants>;
