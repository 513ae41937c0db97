import { Problem } from '../../infrastructure/http';
import type { Services } from '../../services';
import { digestOf, minutesAfter } from './secrets';

export interface RateLimit {
  name: string;
  attempts: number;
  minutes: number;
}

type Dependencies = Pick<Services, 'db' | 'now' | 'rateLimits'>;

/**
 * Counts one attempt by `subject`, or throws a 429. Counts are kept in the database, so they hold
 * across processes. Call the result to take the attempt back, where only failures should count.
 */
export async function countAttempt(
  { db, now, rateLimits }: Dependencies,
  limit: RateLimit,
  subject: string,
) {
  if (!rateLimits) return async () => {};
  const key = digestOf(`${limit.name} ${subject}`);
  const moment = now();
  await db
    .deleteFrom('rate_limits')
    .where('key', '=', key)
    .where('resets_at', '<=', moment.toISOString())
    .execute();
  const { count, resets_at } = await db
    .insertInto('rate_limits')
    .values({ key, count: 1, resets_at: minutesAfter(moment, limit.minutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ count: row('rate_limits.count', '+', 1) })),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();

  if (count > limit.attempts) {
    const retryAfterSeconds = Math.ceil((Date.parse(resets_at) - moment.getTime()) / 1000);
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const detail = `Too many attempts. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`;
    throw new Problem(429, 'rate_limited', detail, { retryAfterSeconds });
  }
  return async () => {
    await db
      .updateTable('rate_limits')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('key', '=', key)
      .where('count', '>', 0)
      .execute();
  };
}

/** Runs `attempt` under each limit, and counts it only if it throws. */
export async function limitFailures<Result>(
  services: Dependencies,
  limits: [RateLimit, string][],
  attempt: () => Promise<Result>,
) {
  const refunds = [];
  for (const [limit, subject] of limits) refunds.push(await countAttempt(services, limit, subject));
  const result = await attempt();
  for (const refund of refunds) await refund();
  return result;
}
