import type { Decimal, IsoDate } from '../common';

export const DEADLINE_KINDS = [
  'election',
  'tax_payment',
  'tax_return',
  'filing',
  'equity',
  'renewal',
] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

/** One open date. What is done, paid or not applicable is not in the feed. */
export interface Deadline {
  /** The same on every device and every day, and unique in the feed. */
  id: string;
  /** Null for the owner's own dates. */
  entityId: string | null;
  kind: DeadlineKind;
  date: IsoDate;
  /** Shown on lock screens, so it holds no amount and no EIN. */
  title: string;
  detail?: string;
  amount?: Decimal;
  /** The last day on which acting is still on time, where that is after `date`. */
  lastTimelyDay?: IsoDate;
  /** The app route that opens the record. */
  link: string;
}
