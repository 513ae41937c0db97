import { equityRecordTypes } from '@entitybook/core/equity';
import { checkOwnership } from '@entitybook/core/ownership';
import type { EntityRecords, RecordName } from '@entitybook/core/records';
import type { Write } from '../../records';
import type { Feature } from '../feature';

/** The entities that are members of this one, of those, and so on. Only members are read. */
async function entitiesAbove(entityId: string, write: Write) {
  const above = new Set<string>();
  const waiting = [entityId];
  for (const id of waiting) {
    for (const { linkedEntityId } of await write.list('members', id)) {
      if (!linkedEntityId || above.has(linkedEntityId)) continue;
      above.add(linkedEntityId);
      waiting.push(linkedEntityId);
    }
  }
  return above;
}

async function refuseCircles({ entity }: EntityRecords, write: Write) {
  const above = await entitiesAbove(entity.id, write);
  if (!above.has(entity.id)) return [];
  const suspects: EntityRecords[] = [];
  for (const id of new Set([entity.id, ...above])) suspects.push(await write.entityRecords(id));
  return checkOwnership(suspects);
}

export const people: Feature = {
  entityChecks: [
    // Any equity row can end a holding, so deleting or moving one can close a circle.
    {
      watches: ['members', ...(Object.keys(equityRecordTypes) as RecordName[])],
      check: refuseCircles,
    },
  ],
};
