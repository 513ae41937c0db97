import { compareDates, daysBetween, groupBy } from '../../../common';
import type { Transaction } from './format';
import type { Report } from './report';

const TYPES = ['STOCK', 'EQUITY_COMPENSATION', 'WARRANT', 'CONVERTIBLE'] as const;

const ACTIONS = [
  'CANCELLATION',
  'REPURCHASE',
  'TRANSFER',
  'CONVERSION',
  'REISSUANCE',
  'RETRACTION',
  'EXERCISE',
  'RELEASE',
  'ACCELERATION',
] as const;

/** These are read elsewhere, or change nothing that we keep. */
const NOT_EVENTS =
  /_(?:ISSUANCE|ACCEPTANCE)$|^VESTING_(?:START|EVENT)$|^STOCK_CLASS_(?:SPLIT|AUTHORIZED_SHARES_ADJUSTMENT)$|^STOCK_PLAN_(?:POOL_ADJUSTMENT|RETURN_TO_POOL)$/;

// Stock is sometimes entered some days after the exercise that it came from.
const MOST_DAYS_APART = 31;

/** One certificate or award. The format never edits one: a change ends it and issues others. */
export interface Security {
  type: (typeof TYPES)[number];
  issuance: Transaction;
  /** By date. */
  events: SecurityEvent[];
  /** Vesting starts and milestones. */
  vesting: Transaction[];
  /** The event that issued it; none for an original grant. */
  origin?: SecurityEvent;
}

export interface SecurityEvent {
  action: (typeof ACTIONS)[number];
  transaction: Transaction;
  /** Its place in the package. */
  order: number;
  security: Security;
  resulting: Security[];
  balance?: Security;
}

export const wordsOf = (objectType: string) => objectType.toLowerCase().replaceAll('_', ' ');

export const yieldsStock = ({ action }: SecurityEvent) =>
  action === 'EXERCISE' || action === 'RELEASE';

function descendsFrom(security: Security, ancestor: Security): boolean {
  let at: Security | undefined = security;
  while (at && at !== ancestor) at = at.origin?.security;
  return at !== undefined;
}

/** Options that change hands, and stock from a SAFE, start as grants of their own. */
function claimResults(event: SecurityEvent) {
  const { security, resulting, balance } = event;
  if (security.type === 'CONVERTIBLE') return;
  const continuing = resulting.filter(({ type }) => type === 'STOCK' || yieldsStock(event));
  for (const next of balance ? [...continuing, balance] : continuing) {
    const wouldLoop = next.events.length > 0 && descendsFrom(security, next);
    if (!next.origin && !wouldLoop) next.origin = event;
  }
}

/** Finds the stock of an exercise whose link is broken: same holder, same count, nearest date. */
function mendLinks(
  securities: Security[],
  events: SecurityEvent[],
  onMended: (event: SecurityEvent) => void,
) {
  const stock = securities.filter(({ type }) => type === 'STOCK');
  const byHolder = groupBy(stock, ({ issuance }) => issuance.stakeholder_id);
  for (const event of events.filter((each) => yieldsStock(each) && each.resulting.length === 0)) {
    const { date, quantity = event.security.issuance.quantity } = event.transaction;
    const daysApart = ({ issuance }: Security) => Math.abs(daysBetween(date, issuance.date));
    const [match] = (byHolder.get(event.security.issuance.stakeholder_id) ?? [])
      .filter(({ origin, issuance }) => !origin && quantity && issuance.quantity?.eq(quantity))
      .sort((a, b) => daysApart(a) - daysApart(b));
    if (!match || daysApart(match) > MOST_DAYS_APART) continue;
    event.resulting.push(match);
    claimResults(event);
    onMended(event);
  }
}

/** Every security, linked to what became of it. */
export function linkSecurities(
  transactions: Transaction[],
  report: Report,
  nameOf: (security: Security) => string,
) {
  const byId = new Map<string, Security>();
  const securities: Security[] = [];
  for (const issuance of transactions) {
    const type = TYPES.find((name) => issuance.object_type === `${name}_ISSUANCE`);
    if (!type) continue;
    const security = { type, issuance, events: [], vesting: [] };
    const namesake = byId.get(issuance.security_id);
    if (namesake?.issuance.id === issuance.id) {
      report.repair('Listed twice, and imported once.', nameOf(security));
      continue;
    }
    if (namesake)
      report.repair(
        'Shares its id with an earlier security, which takes the transactions for that id.',
        nameOf(security),
      );
    else byId.set(issuance.security_id, security);
    securities.push(security);
  }

  const events: SecurityEvent[] = [];
  transactions.forEach((transaction, order) => {
    const {
      object_type: type,
      security_id,
      resulting_security_ids,
      balance_security_id,
    } = transaction;
    const security = byId.get(security_id);
    if (type.startsWith('VESTING_')) security?.vesting.push(transaction);
    if (NOT_EVENTS.test(type)) return;
    const action = ACTIONS.find((name) => type.endsWith(`_${name}`));
    if (!action)
      return report.leaveOut(`Transactions of the type “${wordsOf(type)}” are not kept.`);
    if (!security)
      return report.leaveOut(
        'A transaction is for a security that the package never issues.',
        `${transaction.id} (${wordsOf(type)})`,
      );
    const resulting = resulting_security_ids.flatMap((id) => byId.get(id) ?? []);
    const balance = byId.get(balance_security_id ?? '');
    events.push({ action, transaction, order, security, resulting, balance });
  });

  events.sort((a, b) => compareDates(a.transaction.date, b.transaction.date));
  for (const event of events) {
    event.security.events.push(event);
    claimResults(event);
  }
  mendLinks(securities, events, ({ security, resulting: [stock] }) =>
    report.repair(
      'An exercise has a broken link to its stock. They were matched by holder, count and date, and count once.',
      `${nameOf(security)} to ${nameOf(stock!)}`,
    ),
  );
  return securities;
}

/** An original grant and all that came of it, parents first. */
export function familyOf(root: Security): Security[] {
  const family = new Set([root]);
  for (const security of family) {
    for (const event of security.events) {
      for (const next of [...event.resulting, event.balance]) {
        if (next?.origin === event) family.add(next);
      }
    }
  }
  return [...family];
}
