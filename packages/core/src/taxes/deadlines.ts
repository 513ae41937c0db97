import {
  addMonths,
  formatMoney,
  groupBy,
  memoize,
  roundToCents,
  sumOf,
  toDecimal,
  type IsoDate,
} from '../common';
import type { Deadline } from '../deadlines/deadline';
import type { Portfolio } from '../records';
import { amountOwed } from './estimates';
import { estimateLink, planLink, taxDateLink } from './links';
import { payeeOf, taxAdjective } from './names';
import { entityOpenItems, MONTHS_AHEAD, myOpenItems, type OpenItem } from './open-items';
import { FEDERAL, type TaxEstimate } from './schemas';

type ItemOf<Kind> = Extract<OpenItem, { kind: Kind }>;

export const estimateTitle = ({ quarter, year, jurisdiction }: TaxEstimate) =>
  `Q${quarter} ${year} ${jurisdiction === FEDERAL ? '' : `${taxAdjective(jurisdiction)} `}estimated tax`;

function planDeadline({ assessment, due }: ItemOf<'plan'>): Deadline {
  const { entityId, year, jurisdiction } = assessment;
  const tax = `${year} ${taxAdjective(jurisdiction)}`;
  return {
    id: `tax-plan:${entityId ?? 'me'}:${year}:${jurisdiction}:${due.quarter ?? 'balance'}`,
    entityId,
    kind: 'tax_payment',
    date: due.date,
    title: due.quarter ? `Q${due.quarter} ${tax} estimated tax` : `Balance of ${tax} tax`,
    detail: due.carried.gt(0)
      ? `Includes ${formatMoney(due.carried)} short from earlier quarters`
      : `To ${payeeOf(jurisdiction)}`,
    amount: toDecimal(roundToCents(due.payment.amount)),
    link: planLink(assessment),
  };
}

function dateDeadline({ taxDate }: ItemOf<'date'>): Deadline {
  const { entityId, ruleKey, kind, date, title, detail, amount, filing } = taxDate;
  return {
    id: `tax-date:${entityId ?? 'me'}:${ruleKey}`,
    entityId,
    kind,
    date,
    title,
    detail: filing?.extended ? 'Extended' : detail,
    amount: amount ? toDecimal(roundToCents(amount.amount)) : undefined,
    link: taxDateLink(taxDate),
  };
}

const estimateDeadline = ({ estimate }: ItemOf<'estimate'>): Deadline => ({
  id: `tax-estimate:${estimate.id}`,
  entityId: estimate.entityId,
  kind: 'tax_payment',
  date: estimate.dueDate,
  title: estimateTitle(estimate),
  amount: amountOwed(estimate),
  link: estimateLink(estimate),
});

export const deadlineOf = memoize((item: OpenItem): Deadline => {
  if (item.kind === 'plan') return planDeadline(item);
  return item.kind === 'date' ? dateDeadline(item) : estimateDeadline(item);
});

/** Every open tax payment and return. My own appear once, however many entities feed them. */
export const taxDeadlines = memoize((portfolio: Portfolio, today: IsoDate): Deadline[] =>
  [
    ...myOpenItems(portfolio, today),
    ...portfolio.entities.flatMap((records) => entityOpenItems(portfolio, records, today)),
  ].map((item) => deadlineOf(item)),
);

/** Tax to pay in each of the next twelve months, this one first. What is overdue counts now. */
export function cashNeeded(portfolio: Portfolio, today: IsoDate) {
  const monthOf = (date: IsoDate) => `${date.slice(0, 7)}-01`;
  const payments = groupBy(
    taxDeadlines(portfolio, today).filter(({ amount }) => amount),
    ({ date }) => monthOf(date < today ? today : date),
  );
  return Array.from({ length: MONTHS_AHEAD }, (_, ahead) => {
    const month = addMonths(monthOf(today), ahead);
    const deadlines = payments.get(month) ?? [];
    const totalOf = (isMine: boolean) =>
      sumOf(deadlines.flatMap(({ entityId, amount = 0 }) => (!entityId === isMine ? amount : [])));
    return { month, mine: totalOf(true), entities: totalOf(false) };
  });
}
