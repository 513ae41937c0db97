import type { LedgerEntry, Stake } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { kebabCase } from 'es-toolkit';

export const linkIn = ({ entity }: EntityRecords, path: string) => `/entities/${entity.id}/${path}`;

export const equityTabOf = ({ entity }: EntityRecords) => `/entities/${entity.id}?tab=equity`;

export const entryLink = (records: EntityRecords, { source }: LedgerEntry) =>
  linkIn(records, `${kebabCase(source.type)}/${source.id}`);

export function stakeLink(records: EntityRecords, { kind, id }: Stake) {
  if (kind === 'pool') return linkIn(records, `option-pools/${records.optionPools[0]?.id}`);
  return linkIn(records, `${kind === 'safe' ? 'safes' : 'holders'}/${id}`);
}
