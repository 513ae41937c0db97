import { formatNumber } from '../../common';
import { isStockKind, type ShareEvent, type ShareEventKind } from '../schemas';
import { findLot, holdingOf, scaleVesting, type Account, type Lot, type Holding } from './account';
import { memberName, refuse, type Book } from './book';
import { accountFor, addIssued, lotFields, takeBack } from './grant-steps';

type Action = Pick<ShareEvent, 'kind' | 'vestedOnly'>;

const VERBS: Record<ShareEventKind, string> = {
  repurchase: 'repurchased',
  cancellation: 'cancelled',
  expiry: 'expired',
  transfer: 'transferred',
  conversion: 'converted',
  acceleration: 'accelerated',
};

/** Cancelling an option or RSU never reaches the stock that it has already become. */
const takesOptions = (account: Account, lot: Lot, kind: ShareEventKind) =>
  kind === 'expiry' ||
  (kind === 'cancellation' && !isStockKind(account.kind) && lot === account.lots[0]);

/** The shares of a lot that an event can act on, and how many of those are unvested. */
export function reachOf(holding: Holding, { kind, vestedOnly }: Action) {
  const { account, lot, vestedStock, unvestedStock, vestedOptions, unvestedOptions } = holding;
  if (kind === 'acceleration') {
    return { shares: unvestedStock + unvestedOptions, unvested: unvestedStock + unvestedOptions };
  }
  if (kind === 'transfer' || kind === 'conversion') {
    const unvested = vestedOptions + unvestedOptions > 0 ? 0 : unvestedStock;
    return { shares: vestedStock + unvested, unvested };
  }
  const isOptions = takesOptions(account, lot, kind);
  const unvested = vestedOnly ? 0 : isOptions ? unvestedOptions : unvestedStock;
  return { shares: (isOptions ? vestedOptions : vestedStock) + unvested, unvested };
}

function moveShares(book: Book, account: Account, from: Lot, event: ShareEvent, unvested: number) {
  const { id, kind, date, shares, pricePerShare } = event;
  const isConversion = kind === 'conversion';
  const memberId = isConversion ? from.memberId : event.toMemberId!;
  const shareClassId = isConversion ? event.toShareClassId! : from.shareClassId;
  const resultingShares = isConversion ? (event.resultingShares ?? shares) : shares;

  let to = findLot(account, memberId, shareClassId);
  if (to === from) {
    return refuse(book, 'no_change', event, `the ${kind} would leave the shares where they are`);
  }
  if (!to) account.lots.push((to = { memberId, shareClassId, shares: 0 }));
  from.shares -= shares;
  to.shares += resultingShares;
  book.classes.get(from.shareClassId)!.issued -= shares;
  addIssued(book, shareClassId, resultingShares, id);
  if (unvested > 0) account.home = to;
  if (unvested > 0 && isConversion) {
    account.optionPoolId = null;
    scaleVesting(account, { newShares: resultingShares, oldShares: shares }, date);
  }
  book.entries.push({
    kind,
    date,
    source: { type: 'shareEvents', id },
    shares,
    issuedChange: resultingShares - shares,
    unvested,
    ...lotFields(account, from),
    toMemberId: memberId,
    toShareClassId: shareClassId,
    resultingShares,
    pricePerShare,
  });
}

export function applyShareEvent(book: Book, event: ShareEvent) {
  const { id, kind, date, shares, pricePerShare } = event;
  const account = accountFor(book, event);
  if (!account) return;
  const memberId = event.memberId ?? account.grant.memberId;
  const lot = findLot(account, memberId, event.shareClassId ?? account.grant.shareClassId);
  const reach = lot && reachOf(holdingOf(account, lot, date), event);
  if (!lot || !reach || shares > reach.shares) {
    const held = reach?.shares ?? 0;
    const problem = `${memberName(book.records, memberId)} would be ${formatNumber(shares - held)} short: ${formatNumber(held)} can be ${VERBS[kind]} from this holding, not ${formatNumber(shares)}`;
    return refuse(book, 'exceeds_holding', event, problem);
  }

  if (kind === 'transfer' || kind === 'conversion') {
    const vested = reach.shares - reach.unvested;
    if (shares <= vested) return moveShares(book, account, lot, event, 0);
    if (shares === reach.shares) return moveShares(book, account, lot, event, reach.unvested);
    const problem = `${formatNumber(shares - vested)} of the shares ${VERBS[kind]} by ${memberName(book.records, memberId)} would be unvested. Move at most the ${formatNumber(vested)} vested, or all ${formatNumber(reach.shares)} with their vesting`;
    return refuse(book, 'moves_unvested', event, problem);
  }

  const source = { type: 'shareEvents', id } as const;
  const entry = { kind, date, source, shares, unvested: Math.min(shares, reach.unvested) };
  if (kind === 'acceleration') {
    account.vestingTarget -= shares;
    account.accelerations = [...account.accelerations, { date, shares }];
    book.entries.push({ ...entry, issuedChange: 0, ...lotFields(account, lot) });
    return;
  }
  takeBack(book, account, lot, { ...entry, pricePerShare }, !takesOptions(account, lot, kind));
  if (kind === 'repurchase' && event.keptInTreasury) {
    book.classes.get(lot.shareClassId)!.treasury += shares;
  }
}
