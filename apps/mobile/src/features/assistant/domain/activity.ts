import type { Conversation, Review } from '@entitybook/core/assistant';
import { compareDates, formatDate, localDateOf } from '@entitybook/core/common';
import type { Portfolio } from '@entitybook/core/records';
import { messagesOf } from './ground';

export interface Activity {
  row: Conversation | Review;
  at: string;
}

/** The day of a timestamp, where the device is. */
export const dayOf = (timestamp: string) => formatDate(localDateOf(new Date(timestamp)));

/** Conversations and saved reviews, last used first. */
export function recentActivity(portfolio: Portfolio): Activity[] {
  const { conversations, reviews } = portfolio.owner;
  return [...conversations, ...reviews]
    .map((row) => ({ row, at: (messagesOf(portfolio, row.id).at(-1) ?? row).createdAt }))
    .sort((a, b) => compareDates(b.at, a.at));
}
