import { LIMITS } from '../../common';
import type { EntityRecords } from '../../records';

type OwnRows = Pick<EntityRecords, 'grants' | 'exercises' | 'shareEvents' | 'departures'>;

/** The largest limit that no run of the entity's splits takes past what can be counted. */
export const roomyLimit = ({ splits }: EntityRecords) =>
  Math.floor(
    splits.reduce(
      (room, { newShares, oldShares }) => room / Math.max(1, newShares / oldShares),
      LIMITS.shares as number,
    ),
  );

/** Records that hold one grant's history and no limits, so that it can be replayed cheaply. */
export const grantAlone = (records: EntityRecords, rows: OwnRows): EntityRecords => ({
  ...records,
  ...rows,
  shareClasses: records.shareClasses.map((shareClass) => ({ ...shareClass, authorized: 0 })),
  grants: rows.grants.map((grant) => ({ ...grant, optionPoolId: null })),
  authorizedChanges: [],
  optionPools: [],
  poolChanges: [],
});
