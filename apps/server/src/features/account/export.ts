import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  archiveSchema,
  type Archive,
  type ArchivedRecords,
} from '@entitybook/core/archive';
import { RECORD_NAMES, type HistoryEntry, type Row } from '@entitybook/core/records';
import { inSnapshot } from '../../infrastructure/database';
import { RowStorage } from '../../records';
import type { Services } from '../../services';
import { readProfileRow, toProfile } from '../profile';

export const exportAccount = ({ db, now }: Services, ownerId: string) =>
  inSnapshot(db, async (snapshot): Promise<Archive> => {
    const storage = new RowStorage(snapshot, ownerId);
    const records: Record<string, Row[]> = {};
    for (const type of RECORD_NAMES) records[type] = await storage.list(type);
    const history = await snapshot
      .selectFrom('history')
      .select('data')
      .where('owner_id', '=', ownerId)
      .orderBy('position')
      .execute();
    return {
      format: ARCHIVE_FORMAT,
      formatVersion: ARCHIVE_VERSION,
      exportedAt: now().toISOString(),
      profile: archiveSchema.shape.profile.parse(
        toProfile(await readProfileRow(snapshot, ownerId)),
      ),
      records: records as ArchivedRecords,
      history: history.map(({ data }) => JSON.parse(data) as HistoryEntry),
    };
  });
