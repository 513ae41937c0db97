import Big from 'big.js';
import { compareDates, toDecimal } from '../../../common';
import {
  isStockKind,
  kindOf,
  priceOf,
  type Exercise,
  type Grant,
  type ShareEvent,
} from '../../../equity';
import { draftRow } from '../../../records';
import type { NewFields } from '../../plan';
import { hasRemark } from '../remarks';
import { dollars, wholeShares, type Context } from './context';
import { electionOf, quantityOf } from './grant-terms';
import { endsSecurity, sharesIn, stockFrom, sumOfSecurities } from './holdings';
import type { Security, SecurityEvent } from './securities';

export interface History {
  grants: Grant[];
  exercises: Exercise[];
  shareEvents: ShareEvent[];
}

type Move = NewFields<'shareEvents'> & { shares: number };

/** By day, then as the package lists them, but never before the event that issued their security. */
function inOrder(family: Security[]): SecurityEvent[] {
  const ranks = new Map<SecurityEvent | undefined, number>();
  for (const { events, origin } of family) {
    for (const event of events) {
      const isSameDay = origin?.transaction.date === event.transaction.date;
      ranks.set(event, Math.max(event.order, isSameDay ? ranks.get(origin)! : 0));
    }
  }
  return family
    .flatMap(({ events }) => events)
    .sort(
      (a, b) =>
        compareDates(a.transaction.date, b.transaction.date) || ranks.get(a)! - ranks.get(b)!,
    );
}

function movesOf(event: SecurityEvent, grant: Grant, context: Context): Move[] {
  const { action, security, transaction, resulting, balance } = event;
  const isStock = security.type === 'STOCK';
  const from = {
    memberId: context.memberId(security.issuance.stakeholder_id),
    shareClassId: isStock ? context.classId(security) : grant.shareClassId,
  };
  const rest = wholeShares(quantityOf(security)) - (balance ? sumOfSecurities([balance]) : 0);
  const shares = sharesIn(event) ?? rest;
  const taken = { ...from, shares, vestedOnly: hasRemark(transaction, 'vestedOnly') };
  const issuedHere = resulting.filter(({ origin }) => origin === event);

  if (action === 'ACCELERATION') return [{ ...from, kind: 'acceleration', shares }];
  if (action === 'EXERCISE') {
    // A net exercise gives up the options that pay for the rest.
    const unused =
      security.type === 'WARRANT' && endsSecurity(event) ? rest - sumOfSecurities(resulting) : 0;
    return [{ ...from, kind: 'cancellation', shares: unused }];
  }
  if (action === 'RELEASE' || action === 'REISSUANCE') return [];
  if (!isStock) return [{ ...taken, kind: 'cancellation' }];
  if (action === 'TRANSFER') {
    return issuedHere
      .map((to) => ({
        ...from,
        kind: 'transfer' as const,
        shares: sumOfSecurities([to]),
        toMemberId: context.memberId(to.issuance.stakeholder_id),
        pricePerShare: dollars(to.issuance.share_price, context.report),
      }))
      .filter(({ toMemberId }) => toMemberId !== from.memberId);
  }
  if (action === 'CONVERSION') {
    const toShareClassId = resulting[0] && context.classId(resulting[0]);
    return [
      {
        ...from,
        kind: 'conversion',
        shares,
        toShareClassId,
        resultingShares: sumOfSecurities(issuedHere),
      },
    ];
  }
  // Cancelling an option's own lot would reach its options, so its stock comes back as a buy-back.
  const isOptionLot =
    !isStockKind(kindOf(grant)) &&
    from.memberId === grant.memberId &&
    from.shareClassId === grant.shareClassId;
  const kind = action === 'REPURCHASE' || isOptionLot ? 'repurchase' : 'cancellation';
  const pricePerShare = dollars(transaction.price, context.report);
  return [
    { ...taken, kind, pricePerShare, keptInTreasury: hasRemark(transaction, 'keptInTreasury') },
  ];
}

/** One move of a holding takes a transaction for each of its certificates. */
const continues = (last: Move, next: Move) =>
  (next.kind === 'transfer' || next.resultingShares === 0) &&
  (
    [
      'kind',
      'date',
      'memberId',
      'shareClassId',
      'toMemberId',
      'toShareClassId',
      'pricePerShare',
    ] as const
  ).every((key) => last[key] === next[key]);

function exerciseOf(event: SecurityEvent, grant: Grant, context: Context): Exercise {
  const shares = sharesIn(event)!;
  const [stock] = stockFrom(event);
  const price = dollars(stock?.issuance.share_price, context.report) ?? priceOf(grant) ?? 0;
  return draftRow('exercises', {
    id: context.newId(),
    entityId: grant.entityId,
    grantId: grant.id,
    date: event.transaction.date,
    shares,
    pricePaid:
      dollars(stock?.issuance.cost_basis, context.report) ??
      toDecimal(new Big(price).times(shares)),
    certificateNumber: stock?.issuance.custom_id?.slice(0, 60),
    ...(stock && electionOf(stock)),
  });
}

/** A family's transactions as one grant's events. Throws a `ZodError` if one makes no valid row. */
export function historyOf(family: Security[], grant: Grant, context: Context): History {
  const exercises: Exercise[] = [];
  const moves: Move[] = [];
  for (const event of inOrder(family)) {
    const { date } = event.transaction;
    // Forfeitures and lapses follow from the departure and the expiry date by themselves.
    const hasLapsed =
      event.action === 'CANCELLATION' &&
      event.security.type !== 'STOCK' &&
      grant.kind !== 'rsu' &&
      date > (grant.expirationDate ?? date);
    if (hasLapsed || hasRemark(event.transaction, 'followsDeparture')) continue;
    if (event.action === 'EXERCISE') exercises.push(exerciseOf(event, grant, context));
    for (const move of movesOf(event, grant, context).map((each) => ({ ...each, date }))) {
      const last = moves[moves.length - 1];
      if (last && continues(last, move)) last.shares += move.shares;
      else if (move.shares > 0) moves.push(move);
    }
  }
  const shareEvents = moves.map((move) =>
    draftRow('shareEvents', {
      ...move,
      id: context.newId(),
      entityId: grant.entityId,
      grantId: grant.id,
    }),
  );
  return { grants: [grant], exercises, shareEvents };
}
