import { addDays, groupBy, memoize, sumOf, type IsoDate } from '@entitybook/core/common';
import { dueSoon, isOverdue, type Deadline } from '@entitybook/core/deadlines';

export const PAYMENT_HORIZON_DAYS = 90;

/** What the feed says is to be paid soon, with what is overdue. */
export const amountToPay = memoize((feed: readonly Deadline[], today: IsoDate) => {
  const lastDay = addDays(today, PAYMENT_HORIZON_DAYS);
  const payments = feed.filter(
    ({ date, kind }) => date <= lastDay && kind !== 'election' && kind !== 'equity',
  );
  return sumOf(payments.map(({ amount = 0 }) => amount));
});

export const overdueByEntity = memoize((feed: readonly Deadline[], today: IsoDate) =>
  groupBy(
    feed.filter((deadline) => isOverdue(deadline, today)),
    (deadline) => deadline.entityId,
  ),
);

/** An 83(b) that can still be filed leads, so that old overdue dates never push it out of sight. */
export const stripOrder = memoize((feed: readonly Deadline[], today: IsoDate) => {
  const leads = (deadline: Deadline) =>
    Number(deadline.kind === 'election' && !isOverdue(deadline, today));
  return dueSoon(feed, today).sort((a, b) => leads(b) - leads(a));
});

export const partOfDay = (hour: number) =>
  hour < 5 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
