import { formatDate, formatNumber } from '../../../common';
import { checkEquity } from '../../../equity';
import type { EntityRecords } from '../../../records';
import { roomyLimit } from '../alone';
import type { Report } from './report';

/** The least that each class or pool may be set to at any time, by its id. */
type Floors = Map<string, number>;

function withFloors(records: EntityRecords, floors: Floors): EntityRecords {
  const atLeast = (id: string, limit: number) => Math.max(limit, floors.get(id) ?? 0);
  return {
    ...records,
    shareClasses: records.shareClasses.map((row) => ({
      ...row,
      authorized: atLeast(row.id, row.authorized),
    })),
    authorizedChanges: records.authorizedChanges.map((row) => ({
      ...row,
      authorized: atLeast(row.shareClassId, row.authorized),
    })),
    optionPools: records.optionPools.map((row) => ({
      ...row,
      reserved: atLeast(row.id, row.reserved),
    })),
    poolChanges: records.poolChanges.map((row) => ({
      ...row,
      reserved: atLeast(row.optionPoolId, row.reserved),
    })),
  };
}

function leastPassing(most: number, passes: (floor: number) => boolean): number {
  let [failing, passing] = [0, most];
  while (passing - failing > 1) {
    const middle = Math.floor((failing + passing) / 2);
    if (passes(middle)) passing = middle;
    else failing = middle;
  }
  return passing;
}

/** A plan's approval date is often that of its last amendment, after its first grants. */
function openPoolsInTime(records: EntityRecords, report: Report): EntityRecords {
  const uses = [
    ...records.grants.map((grant) => ({ ...grant, date: grant.grantDate })),
    ...records.poolChanges,
  ];
  const optionPools = records.optionPools.map((pool) => {
    const [date] = uses
      .filter((use) => use.optionPoolId === pool.id)
      .map((use) => use.date)
      .sort();
    if (!date || !pool.date || pool.date <= date) return pool;
    report.repair(
      `${pool.name} was used before its approval on ${formatDate(pool.date)}, so it opens on ${formatDate(date)}.`,
    );
    return { ...pool, date };
  });
  return { ...records, optionPools };
}

/** Shares that were issued are facts, so a limit that they pass is raised just enough, and listed. */
export function raiseLimits(stated: EntityRecords, report: Report): EntityRecords {
  const records = openPoolsInTime(stated, report);
  if (checkEquity(records).length === 0) return records;
  const { optionPools, shareClasses } = records;
  const roomy = roomyLimit(records);
  const poolRoom = Math.floor(roomy / (optionPools.length + 1));
  const floors: Floors = new Map([
    ...optionPools.map(({ id }) => [id, poolRoom] as const),
    ...shareClasses.map(({ id }) => [id, roomy] as const),
  ]);
  for (const { id, name } of [...optionPools, ...shareClasses]) {
    const most = floors.get(id)!;
    const passes = (floor: number) =>
      checkEquity(withFloors(records, floors.set(id, floor))).length === 0;
    if (!passes(most)) return records;
    if (passes(0)) continue;
    floors.set(id, leastPassing(most, passes));
    report.repair(
      `${name} has more issued or reserved than the limit that the package states, so its limit was raised to at least ${formatNumber(floors.get(id)!)}. Check it against the company’s papers.`,
    );
  }
  return withFloors(records, floors);
}
