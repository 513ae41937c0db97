import { laterOf, type IsoDate } from '../../../common';
import { scaleShares } from '../../../equity';
import { hasRemark } from '../remarks';
import { splitsBetween, wholeShares, type Context } from './context';
import { quantityOf } from './grant-terms';
import { yieldsStock, type Security, type SecurityEvent } from './securities';

export const sumOfSecurities = (securities: Security[]) =>
  securities.reduce((sum, security) => sum + wholeShares(quantityOf(security)), 0);

export const stockFrom = (event: SecurityEvent) =>
  event.resulting.filter(({ type }) => type === 'STOCK');

/** How many shares or options an event acts on; undefined if it takes all that is left. */
export function sharesIn(event: SecurityEvent): number | undefined {
  const { quantity, quantity_converted } = event.transaction;
  const stated = quantity ?? quantity_converted;
  if (stated) return wholeShares(stated);
  return yieldsStock(event) ? sumOfSecurities(stockFrom(event)) : undefined;
}

/** Exercising a warrant uses it up, whatever it yields, unless the package says otherwise. */
export const endsSecurity = (event: SecurityEvent) =>
  event.balance !== undefined ||
  event.action === 'RETRACTION' ||
  event.action === 'REISSUANCE' ||
  event.resulting.some(({ type }) => type !== 'STOCK' && yieldsStock(event)) ||
  (event.security.type === 'WARRANT' &&
    event.action === 'EXERCISE' &&
    !hasRemark(event.transaction, 'restOutstanding'));

/**
 * What the package itself leaves of a security, counted as on `date`: the day of its issue, or of
 * the last split before an event on it.
 */
export function remainderOf(
  security: Security,
  context: Context,
): { shares: number; date: IsoDate } {
  const classId = context.classId(security);
  let shares = wholeShares(quantityOf(security));
  let { date } = security.issuance;
  for (const event of security.events) {
    if (event.action === 'ACCELERATION') continue;
    for (const split of splitsBetween(context.records, classId, date, event.transaction.date)) {
      shares = scaleShares(shares, split);
      date = laterOf(date, split.date);
    }
    shares = endsSecurity(event) ? 0 : Math.max(0, shares - (sharesIn(event) ?? shares));
  }
  return { shares, date };
}

export const lotKey = (memberId: string, shareClassId: string) => `${memberId} ${shareClassId}`;

/** The stock that the package says a family holds on a day after all its events, by holder and class. */
export function statedStock(family: Security[], until: IsoDate, context: Context) {
  const stock = new Map<string, number>();
  for (const security of family.filter(({ type }) => type === 'STOCK')) {
    const { shares, date } = remainderOf(security, context);
    const classId = context.classId(security);
    const key = lotKey(context.memberId(security.issuance.stakeholder_id), classId);
    const held = splitsBetween(context.records, classId, date, until).reduce(scaleShares, shares);
    stock.set(key, (stock.get(key) ?? 0) + held);
  }
  return stock;
}
