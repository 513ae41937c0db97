import { defineRecord, field, formatDate, formatNumber, type RowOf } from '../../common';
import { electionFields, electionProof } from './election';
import { brokenRules } from './row-rules';

export const SHARE_EVENT_KINDS = [
  'repurchase',
  'cancellation',
  'expiry',
  'transfer',
  'conversion',
  'acceleration',
] as const;
export type ShareEventKind = (typeof SHARE_EVENT_KINDS)[number];

export const exercises = defineRecord({
  label: 'exercise',
  scope: 'entity',
  fields: {
    grantId: field.id(),
    date: field.date(),
    shares: field.shares(),
    /** For all the shares together. */
    pricePaid: field.decimal(),
    certificateNumber: field.optional(field.text(60)),
    ...electionFields,
  },
  serverFields: { entityId: field.id() },
  references: [
    { field: 'grantId', to: 'grants', onDelete: 'cascade', givesEntity: true },
    electionProof,
  ],
  title: (exercise) => `${formatNumber(exercise.shares)} on ${formatDate(exercise.date)}`,
});

/** Stops the vesting of a person's grants, and forfeits their unvested options and RSUs. */
export const departures = defineRecord({
  label: 'departure',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    memberId: field.id(),
    date: field.date(),
    /** The last day to exercise vested options: 90 days on, if empty. */
    exerciseUntil: field.optional(field.date()),
  },
  references: [{ field: 'memberId', to: 'members', onDelete: 'cascade' }],
  check: ({ date, exerciseUntil }) =>
    brokenRules('invalid_departure', [
      [(exerciseUntil ?? date) < date, 'exerciseUntil', 'Cannot be before the day they left'],
    ]),
  title: (departure) => formatDate(departure.date),
});

export const shareEvents = defineRecord({
  label: 'share event',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    /** The grant that the shares first came from, through any transfers and conversions. */
    grantId: field.id(),
    kind: field.choice(SHARE_EVENT_KINDS),
    date: field.date(),
    shares: field.shares(),
    /** Who holds the shares, and in which class, where that is no longer as on the grant. */
    memberId: field.optional(field.id()),
    shareClassId: field.optional(field.id()),
    toMemberId: field.optional(field.id()),
    toShareClassId: field.optional(field.id()),
    /** What a conversion yields: one for one, if empty. */
    resultingShares: field.optional(field.shares()),
    pricePerShare: field.optional(field.decimal()),
    keptInTreasury: field.flag(),
    /** Without this, a repurchase or cancellation takes unvested shares first. */
    vestedOnly: field.flag(),
    /** The departure that this buy-back belongs to. */
    departureId: field.optional(field.id()),
    notes: field.optional(field.longText()),
  },
  references: [
    { field: 'grantId', to: 'grants', onDelete: 'cascade' },
    { field: 'memberId', to: 'members', onDelete: 'restrict' },
    { field: 'toMemberId', to: 'members', onDelete: 'restrict' },
    { field: 'shareClassId', to: 'shareClasses', onDelete: 'restrict' },
    { field: 'toShareClassId', to: 'shareClasses', onDelete: 'restrict' },
    { field: 'departureId', to: 'departures', onDelete: 'cascade' },
  ],
  check: ({ kind, toMemberId, toShareClassId }) =>
    brokenRules('invalid_event', [
      [kind === 'transfer' && !toMemberId, 'toMemberId', 'Choose who receives the shares'],
      [kind === 'conversion' && !toShareClassId, 'toShareClassId', 'Choose the new class'],
    ]),
  title: ({ kind, shares, date }) => `${kind} of ${formatNumber(shares)} on ${formatDate(date)}`,
});

export type Exercise = RowOf<typeof exercises>;
export type Departure = RowOf<typeof departures>;
export type ShareEvent = RowOf<typeof shareEvents>;
