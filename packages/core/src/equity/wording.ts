import Big from 'big.js';
import { formatMoney, formatNumber, formatPercent, formatPrice, indexById } from '../common';
import type { EntityRecords } from '../records';
import { memberName, type LedgerEntry } from './book/book';
import { percentOfUnits, usesPercentages } from './percentages';
import { isOptionKind, kindOf, type GrantKind } from './schemas';

export const GRANT_KIND_NAMES: Record<GrantKind, string> = {
  stock: 'Stock',
  iso: 'ISO',
  nso: 'NSO',
  rsu: 'RSU',
  units: 'Units',
  profits_interest: 'Profits interest',
  warrant: 'Warrant',
};

/** LLCs and partnerships have units and members, not shares and holders. */
export const hasUnits = ({ entity }: EntityRecords) =>
  entity.type === 'LLC' || entity.type === 'LP';

export const className = (records: EntityRecords, shareClassId: string) =>
  indexById(records.shareClasses).get(shareClassId)?.name ?? '';

function priceText({ pricePerShare, shares }: LedgerEntry): string | null {
  if (!pricePerShare) return null;
  const cost = new Big(pricePerShare).times(shares);
  return cost.eq(0) ? 'no cost' : `${formatMoney(cost)} at ${formatPrice(pricePerShare)}`;
}

/** A ledger line in plain English. */
export function describeEntry(records: EntityRecords, entry: LedgerEntry) {
  const who = memberName(records, entry.memberId ?? '');
  const isPercentage = usesPercentages(records);
  const inClass = isPercentage ? '' : className(records, entry.shareClassId ?? '');
  const count = isPercentage
    ? formatPercent(percentOfUnits(entry.shares))
    : formatNumber(entry.shares);
  const grant = indexById(records.grants).get(entry.grantId ?? '');
  const kind = grant && !isPercentage ? GRANT_KIND_NAMES[kindOf(grant)] : null;
  const unvested = entry.unvested ? `${formatNumber(entry.unvested)} unvested` : null;
  const line = (title: string, ...details: (string | null)[]) => ({
    title,
    detail: details.filter(Boolean).join(' · '),
  });

  switch (entry.kind) {
    case 'grant': {
      const verb = grant?.isOpeningBalance ? 'opened with' : 'received';
      const strike = grant && isOptionKind(kindOf(grant)) ? entry.pricePerShare : null;
      const price = strike ? `${formatPrice(strike)} strike` : priceText(entry);
      return line(`${who} ${verb} ${count}`, kind, inClass, price);
    }
    case 'exercise':
      return line(`${who} exercised ${count}`, kind, inClass, unvested);
    case 'repurchase': {
      const inTreasury = indexById(records.shareEvents).get(entry.source.id)?.keptInTreasury;
      const fate = inTreasury ? 'kept in treasury' : 'retired';
      return line(`Bought back ${count} from ${who}`, inClass, priceText(entry), fate);
    }
    case 'cancellation':
      return line(`Cancelled ${count} held by ${who}`, kind, inClass, unvested);
    case 'forfeiture':
      return line(`${who} forfeited ${count}`, kind, 'unvested on leaving');
    case 'expiry':
      return line(`${count} held by ${who} expired`, kind, inClass);
    case 'acceleration':
      return line(`${count} vested early for ${who}`, kind, inClass);
    case 'transfer': {
      const recipient = memberName(records, entry.toMemberId ?? '');
      return line(
        `${who} transferred ${count} to ${recipient}`,
        inClass,
        priceText(entry),
        unvested,
      );
    }
    case 'conversion': {
      const result = `${formatNumber(entry.resultingShares ?? 0)} ${className(records, entry.toShareClassId ?? '')}`;
      return line(`${who} converted ${count} ${inClass}`, `into ${result}`);
    }
    case 'departure':
      return line(`${who} left`, 'Vesting stopped');
    case 'split': {
      const ratio = `${entry.ratio?.newShares}-for-${entry.ratio?.oldShares}`;
      return line(`${inClass} split ${ratio}`, `${count} issued afterwards`);
    }
    case 'authorized':
      return line(`${inClass} authorized set to ${count}`);
    case 'pool':
      return line(`Pool reserve set to ${count}`, inClass);
  }
}
