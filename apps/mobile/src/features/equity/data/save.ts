import { afterWrites, checkEquity, type Election, type EntityWrite } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { saveChanges } from '@/infrastructure/store';

/** Runs the server's own check on the device, so that a refusal needs no round trip. */
export function refuseIfImpossible(records: EntityRecords, writes: readonly EntityWrite[]) {
  const [violation] = checkEquity(afterWrites(records, writes));
  if (violation) throw new Error(violation.message);
}

export async function saveEquity(records: EntityRecords, writes: EntityWrite[]) {
  refuseIfImpossible(records, writes);
  await saveChanges(writes);
}

type ElectionFields = Partial<
  Pick<Election['row'], `election83b${'Filed' | 'Outcome' | 'Prepared'}`>
>;

export const saveElection = ({ type, id, row }: Election, fields: ElectionFields) =>
  saveChanges([{ op: 'update', type, id, version: row.version, fields }]);
