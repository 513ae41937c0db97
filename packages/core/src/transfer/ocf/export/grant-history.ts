import Big from 'big.js';
import { addDays, groupBy, indexById, type Decimal, type IsoDate } from '../../../common';
import {
  capTable,
  isStockKind,
  kindOf,
  priceOf,
  scalePrice,
  scaleShares,
  sharePriceOn,
  vestingSchedule,
  type Grant,
  type LedgerEntry,
} from '../../../equity';

import type { EntityRecords } from '../../../records';
import { grantAlone } from '../alone';
import { remarks } from '../remarks';
import { Certificates, type Lot } from './certificates';
import { electionRemarks, issueGrant, WARRANT_TRIGGER } from './issuance';
import { numeric, usd } from './values';

interface Setting {
  records: EntityRecords;
  grant: Grant;
  book: Certificates;
}

const REASONS = { cancellation: 'Cancelled', forfeiture: 'Unvested on leaving', expiry: 'Expired' };

const lotOf = (entry: LedgerEntry) => ({
  memberId: entry.memberId!,
  shareClassId: entry.shareClassId!,
});
const isSameLot = (a: Lot, b: Lot) =>
  a.memberId === b.memberId && a.shareClassId === b.shareClassId;

function exercise({ records, grant, book }: Setting, entry: LedgerEntry) {
  const { date, shares, source } = entry;
  const row = indexById(records.exercises).get(source.id)!;
  const transaction =
    grant.kind === 'warrant'
      ? book.record('WARRANT_EXERCISE', date, {
          security_id: grant.id,
          trigger_id: WARRANT_TRIGGER,
          comments: remarks({ restOutstanding: true }),
        })
      : book.record('EQUITY_COMPENSATION_EXERCISE', date, {
          security_id: grant.id,
          quantity: numeric(shares),
        });
  transaction.resulting_security_ids = [
    book.issue(date, lotOf(entry), shares, new Big(row.pricePaid).div(shares).toFixed(), {
      ...(row.certificateNumber && { custom_id: row.certificateNumber }),
      cost_basis: usd(row.pricePaid),
      comments: remarks({ vestsAs: Boolean(entry.unvested) && grant.id, ...electionRemarks(row) }),
    }),
  ];
}

function move({ book }: Setting, entry: LedgerEntry) {
  const { date, shares, pricePerShare, resultingShares = shares } = entry;
  const to = { memberId: entry.toMemberId!, shareClassId: entry.toShareClassId! };
  if (entry.kind === 'transfer') {
    return book.take('STOCK_TRANSFER', date, lotOf(entry), shares, (taken, price) => ({
      quantity: numeric(taken),
      resulting_security_ids: [
        book.issue(date, to, taken, pricePerShare ?? book.in(to)[0]?.price ?? price),
      ],
    }));
  }
  let result: string | undefined;
  book.take('STOCK_CONVERSION', date, lotOf(entry), shares, (taken, price) => ({
    quantity_converted: numeric(taken),
    resulting_security_ids: [
      (result ??= book.issue(
        date,
        to,
        resultingShares,
        scalePrice(price, [{ newShares: resultingShares, oldShares: shares }]),
      )),
    ],
  }));
}

function takeBack({ records, grant, book }: Setting, entry: LedgerEntry) {
  const { kind, date, shares, source, pricePerShare } = entry;
  const event =
    source.type === 'shareEvents' ? indexById(records.shareEvents).get(source.id) : undefined;
  const comments = remarks({
    vestedOnly: event?.vestedOnly,
    keptInTreasury: kind === 'repurchase' && event?.keptInTreasury,
    followsDeparture: !event,
  });
  if (kind === 'repurchase') {
    return book.take('STOCK_REPURCHASE', date, lotOf(entry), shares, (taken) => ({
      quantity: numeric(taken),
      price: usd(pricePerShare ?? 0),
      comments,
    }));
  }
  const cancelled = (quantity: number) => ({
    quantity: numeric(quantity),
    reason_text: REASONS[kind as keyof typeof REASONS],
    comments,
  });
  if (isStockKind(kindOf(grant)) || !isSameLot(lotOf(entry), grant)) {
    return book.take('STOCK_CANCELLATION', date, lotOf(entry), shares, cancelled);
  }
  const type = grant.kind === 'warrant' ? 'WARRANT' : 'EQUITY_COMPENSATION';
  book.record(`${type}_CANCELLATION`, date, { security_id: grant.id, ...cancelled(shares) });
}

function accelerate({ grant, book }: Setting, entry: LedgerEntry) {
  const isAward = !isStockKind(kindOf(grant)) && isSameLot(lotOf(entry), grant);
  book.record('VESTING_ACCELERATION', entry.date, {
    security_id: isAward ? grant.id : book.in(lotOf(entry))[0]!.id,
    quantity: numeric(entry.shares),
    reason_text: 'Vested early, or at a milestone',
  });
}

/** A split rounds each holding down as a whole, so its certificates are reissued as one. */
function reissue(
  { book }: Setting,
  { date, source, shareClassId, ratio }: LedgerEntry,
  mostIn: (lot: Lot) => number,
) {
  for (const lot of book.lots.filter((each) => each.shareClassId === shareClassId)) {
    const before = book.sharesIn(lot);
    const after = Math.min(scaleShares(before, ratio!), mostIn(lot));
    let results: string[] | undefined;
    book.take('STOCK_REISSUANCE', date, lot, before, (_, price) => ({
      split_transaction_id: source.id,
      resulting_security_ids: (results ??=
        after > 0 ? [book.issue(date, lot, after, scalePrice(price, [ratio!]))] : []),
    }));
  }
}

/** The stock that an RSU has become by the morning of a day: after vesting, before any other event. */
function rsuStockCounter(records: EntityRecords, grant: Grant, entries: LedgerEntry[]) {
  const events = entries.flatMap(
    ({ source }) => indexById(records.shareEvents).get(source.id) ?? [],
  );
  const departures = records.departures.filter(({ memberId }) => memberId === grant.memberId);
  return (date: IsoDate) => {
    const shareEvents = events.filter(
      (event) => event.date < date || event.kind === 'acceleration',
    );
    const { holders } = capTable(
      grantAlone(records, { grants: [grant], exercises: [], shareEvents, departures }),
      date,
    );
    return (
      holders.flatMap(({ holdings }) => holdings).find(({ lot }) => isSameLot(lot, grant))
        ?.vestedStock ?? 0
    );
  };
}

function release({ records, grant, book }: Setting, date: IsoDate, stock: number) {
  const shares = stock - book.sharesIn(grant);
  if (shares <= 0) return;
  const value = sharePriceOn(records, grant.shareClassId, date)?.pricePerShare ?? '0';
  const transaction = book.record('EQUITY_COMPENSATION_RELEASE', date, {
    security_id: grant.id,
    settlement_date: date,
    release_price: usd(value),
    quantity: numeric(shares),
  });
  transaction.resulting_security_ids = [book.issue(date, grant, shares, '0')];
}

/** `entries` are the grant's ledger lines and the entity's splits, in the ledger's order. */
export function grantHistory(
  records: EntityRecords,
  grant: Grant,
  entries: LedgerEntry[],
  asOf: IsoDate,
  missingPrice: Decimal,
) {
  const book = new Certificates(grant);
  const setting = { records, grant, book };
  const terms = issueGrant(book, grant, priceOf(grant) ?? missingPrice);

  // The expiry date says by itself that options lapse the day after.
  const lapsesOn = grant.expirationDate && addDays(grant.expirationDate, 1);
  const byDay = groupBy(
    entries.filter(({ kind, date, source }) =>
      kind === 'split'
        ? date > grant.grantDate
        : kind !== 'grant' && !(source.type === 'grants' && date === lapsesOn),
    ),
    ({ date }) => date,
  );
  const rsuStockOn = grant.kind === 'rsu' ? rsuStockCounter(records, grant, entries) : null;
  const vestingDays = rsuStockOn
    ? vestingSchedule(grant)
        .map(({ date }) => date)
        .filter((date) => date <= asOf)
    : [];

  for (const date of [...new Set([...byDay.keys(), ...vestingDays])].sort()) {
    const ofDay = byDay.get(date) ?? [];
    const splits = ofDay.filter(({ kind }) => kind === 'split');
    const rsuStock = rsuStockOn?.(date);
    const lastOwnSplit = splits
      .filter(({ shareClassId }) => shareClassId === grant.shareClassId)
      .pop();
    for (const split of splits) {
      reissue(
        setting,
        split,
        (lot) => (split === lastOwnSplit && isSameLot(lot, grant) ? rsuStock : null) ?? Infinity,
      );
    }
    if (rsuStock) release(setting, date, rsuStock);
    for (const entry of ofDay) {
      if (entry.kind === 'exercise') exercise(setting, entry);
      else if (entry.kind === 'acceleration') accelerate(setting, entry);
      else if (entry.kind === 'transfer' || entry.kind === 'conversion') move(setting, entry);
      else if (entry.kind !== 'split') takeBack(setting, entry);
    }
  }
  return { transactions: book.transactions, terms };
}
