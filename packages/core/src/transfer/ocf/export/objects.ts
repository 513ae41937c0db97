import Big from 'big.js';
import { groupBy, indexById } from '../../../common';
import { formatEin } from '../../../entities';
import { capTable, windowEndOf, type Safe } from '../../../equity';
import type { EntityRecords } from '../../../records';
import { remarks } from '../remarks';
import { placeOf, RELATIONSHIPS } from '../vocabulary';
import type { OcfDetails } from './details';
import { numeric, usd, usdIfAny, type OcfObject } from './values';

const SAFE_TRIGGER = 'next-financing';

export function issuerOf(
  { entity }: EntityRecords,
  { formationDate, jurisdiction }: OcfDetails,
): OcfObject {
  const { country, subdivision } = placeOf(jurisdiction);
  return {
    object_type: 'ISSUER',
    id: entity.id,
    legal_name: entity.name,
    formation_date: formationDate,
    country_of_formation: country,
    country_subdivision_of_formation: subdivision,
    tax_ids: entity.ein ? [{ tax_id: formatEin(entity.ein), country: 'US' }] : undefined,
  };
}

/** People who never held anything are contacts, not stakeholders, and stay out of the package. */
export function stakeholdersOf({
  members,
  grants,
  shareEvents,
  safes,
  departures,
}: EntityRecords): OcfObject[] {
  const holders = new Set([
    ...[...grants, ...safes].map((row) => row.memberId),
    ...shareEvents.map((event) => event.toMemberId),
  ]);
  const left = groupBy(departures, ({ memberId }) => memberId);
  return members
    .filter(({ id }) => holders.has(id))
    .map(({ id, name, role, email, kind, linkedEntityId }) => ({
      object_type: 'STAKEHOLDER',
      id,
      name: { legal_name: name },
      stakeholder_type: kind === 'individual' && !linkedEntityId ? 'INDIVIDUAL' : 'INSTITUTION',
      current_relationship: RELATIONSHIPS[role],
      // The format's e-mail addresses are ASCII.
      contact_info:
        email && /^[!-~]+$/.test(email)
          ? { emails: [{ email_type: 'OTHER', email_address: email }] }
          : undefined,
      comments: remarks({
        departure: left.get(id)?.map((departure) => `${departure.date}, ${windowEndOf(departure)}`),
      }),
    }));
}

export const stockClassesOf = (
  { shareClasses }: EntityRecords,
  { classes }: OcfDetails,
): OcfObject[] =>
  shareClasses.map(({ id, name, kind, authorized, parValue, isPercentage }, index) => ({
    object_type: 'STOCK_CLASS',
    id,
    name,
    class_type: kind.toUpperCase(),
    default_id_prefix: kind === 'preferred' ? 'PS-' : 'CS-',
    initial_shares_authorized: numeric(authorized),
    par_value: usdIfAny(parValue),
    votes_per_share: numeric(classes[index]!.votesPerShare),
    seniority: numeric(classes[index]!.seniority),
    comments: remarks({ isPercentage }),
  }));

export const stockPlansOf = ({ optionPools }: EntityRecords): OcfObject[] =>
  optionPools.map(({ id, name, date, reserved, shareClassId }) => ({
    object_type: 'STOCK_PLAN',
    id,
    plan_name: name,
    board_approval_date: date ?? undefined,
    initial_shares_reserved: numeric(reserved),
    default_cancellation_behavior: 'RETURN_TO_POOL',
    stock_class_ids: [shareClassId],
  }));

/** The format values one class at a time. */
export const valuationsOf = ({ valuations, shareClasses }: EntityRecords): OcfObject[] =>
  valuations.flatMap(({ id, date, pricePerShare, method, shareClassId }) =>
    shareClasses
      .filter((shareClass) => (shareClassId ?? shareClass.id) === shareClass.id)
      .map((shareClass, index) => ({
        object_type: 'VALUATION',
        id: `${id}-${index + 1}`,
        effective_date: date,
        price_per_share: usd(pricePerShare),
        stock_class_id: shareClass.id,
        valuation_type: '409A',
        comments: remarks({ method }),
      })),
  );

/** Splits and changes of limit. A split scales limits too, which the format wants spelled out. */
export function classTransactions(records: EntityRecords): OcfObject[] {
  const limit = (id: string, date: string, stock_class_id: string, shares: number) => ({
    object_type: 'TX_STOCK_CLASS_AUTHORIZED_SHARES_ADJUSTMENT',
    id,
    date,
    stock_class_id,
    new_shares_authorized: numeric(shares),
  });
  const reserve = (id: string, date: string, stock_plan_id: string, shares: number) => ({
    object_type: 'TX_STOCK_PLAN_POOL_ADJUSTMENT',
    id,
    date,
    stock_plan_id,
    shares_reserved: numeric(shares),
  });
  const splits = records.splits.flatMap(({ id, date, shareClassId, newShares, oldShares }) => {
    const { classes, pools } = capTable(records, date);
    const split_ratio = { numerator: numeric(newShares), denominator: numeric(oldShares) };
    return [
      { object_type: 'TX_STOCK_CLASS_SPLIT', id, date, stock_class_id: shareClassId, split_ratio },
      limit(
        `${id}-limit`,
        date,
        shareClassId,
        classes.find((line) => line.shareClass.id === shareClassId)!.authorized,
      ),
      ...pools
        .filter(({ pool }) => pool.shareClassId === shareClassId && (pool.date ?? '') < date)
        .map(({ pool, reserved }) => reserve(`${id}-${pool.id}`, date, pool.id, reserved)),
    ];
  });
  return [
    ...splits,
    ...records.authorizedChanges.map((change) =>
      limit(change.id, change.date, change.shareClassId, change.authorized),
    ),
    ...records.poolChanges.map((change) =>
      reserve(change.id, change.date, change.optionPoolId, change.reserved),
    ),
  ];
}

export function safeTransactions(records: EntityRecords, safe: Safe): OcfObject[] {
  const { id, date, amount, postMoneyCap, discountPct, endedOn } = safe;
  const conversion_mechanism = {
    type: 'SAFE_CONVERSION',
    conversion_mfn: false,
    conversion_timing: 'POST_MONEY',
    conversion_valuation_cap: usdIfAny(postMoneyCap),
    conversion_discount: discountPct ? numeric(new Big(discountPct).div(100)) : undefined,
  };
  const issuance = {
    object_type: 'TX_CONVERTIBLE_ISSUANCE',
    id: `${id}-issuance`,
    security_id: id,
    custom_id: `SAFE-${id.slice(-8)}`,
    date,
    stakeholder_id: safe.memberId,
    convertible_type: 'SAFE',
    investment_amount: usd(amount),
    seniority: 1,
    security_law_exemptions: [],
    conversion_triggers: [
      {
        type: 'AUTOMATIC_ON_CONDITION',
        trigger_id: SAFE_TRIGGER,
        trigger_condition: 'The next equity financing',
        conversion_right: {
          type: 'CONVERTIBLE_CONVERSION_RIGHT',
          converts_to_future_round: true,
          conversion_mechanism,
        },
      },
    ],
  };
  const end = { id: `${id}-end`, security_id: id };
  const grant = indexById(records.grants).get(safe.convertedGrantId ?? '');
  if (grant) {
    const conversion = {
      date: grant.grantDate,
      trigger_id: SAFE_TRIGGER,
      reason_text: 'Converted',
      resulting_security_ids: [grant.id],
    };
    return [issuance, { object_type: 'TX_CONVERTIBLE_CONVERSION', ...end, ...conversion }];
  }
  const cancellation = { date: endedOn, amount: usd(amount), reason_text: 'Repaid or cancelled' };
  return endedOn
    ? [issuance, { object_type: 'TX_CONVERTIBLE_CANCELLATION', ...end, ...cancellation }]
    : [issuance];
}
