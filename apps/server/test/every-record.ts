import { RECORD_NAMES } from '@entitybook/core/records';
import { recordTables, separateWords } from '../src/records';
import { sampleFile, upload } from './documents';
import { sampleOf } from './openapi';

/** Where the smallest row that fits the schema would break a rule. */
const FIELDS = {
  entities: { type: 'C-corp', formationDate: '2026-01-05', jurisdiction: 'DE' },
  shareClasses: { authorized: 1_000_000 },
  authorizedChanges: { authorized: 2_000_000 },
  splits: { newShares: 2, date: '2026-02-01' },
  optionPools: { reserved: 1_000 },
  poolChanges: { reserved: 5_000 },
  grants: { kind: 'nso', exercisePrice: '0.10', shares: 1_000, grantDate: '2026-03-01' },
  departures: { date: '2026-12-01' },
  shareEvents: { kind: 'cancellation' },
  safes: { valuationCap: '5000000' },
  taxOverrides: { amount: '100' },
  conversations: { groundType: 'text', pastedText: 'Sealed' },
};

export const pathOf = (type) => `/${separateWords(type, '-')}`;

/**
 * Gives the owner one row of each record type. Returns the rows, and the fields that made them.
 * A new record type needs an entry in `FIELDS` only if its rules refuse the generated row.
 */
export async function addEveryRecord(owner, operations) {
  const rows = {};
  const fields = {};
  for (const type of RECORD_NAMES) {
    const { body } = operations.find((o) => o.method === 'POST' && o.path === pathOf(type));
    const file = type === 'documents' ? sampleFile(rows.entities.id) : null;
    fields[type] = file?.fields ?? { ...sampleOf(body), ...FIELDS[type] };
    for (const { field, to, column } of recordTables[type].links) {
      const isNeeded =
        body.required?.includes(field) || (field === 'entityId' && field in body.properties);
      if (isNeeded) fields[type][field] = column ? rows[to].id : [rows[to].id];
    }
    const reply = await (file ? upload(owner, file) : owner.post(pathOf(type), fields[type]));
    if (reply.status !== 201) throw new Error(`No sample of ${type}: ${reply.body.detail}`);
    rows[type] = reply.body;
  }
  return { rows, fields };
}
