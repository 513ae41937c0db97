import type { IsoDate, Violation } from '../common';
import { capTable } from '../equity';
import type { EntityRecords } from '../records';

type HoldersOf = (entityId: string) => Iterable<string>;

/** A path that starts and ends with one entity, each held by the next; null if there is none. */
function findCircle(entityIds: Iterable<string>, holdersOf: HoldersOf): string[] | null {
  const cleared = new Set<string>();
  const path: string[] = [];
  function visit(entityId: string): string[] | null {
    if (cleared.has(entityId)) return null;
    if (path.includes(entityId)) return [...path.slice(path.indexOf(entityId)), entityId];
    path.push(entityId);
    for (const holderId of holdersOf(entityId)) {
      const circle = visit(holderId);
      if (circle) return circle;
    }
    cleared.add(path.pop()!);
    return null;
  }
  for (const entityId of entityIds) {
    const circle = visit(entityId);
    if (circle) return circle;
  }
  return null;
}

const linksOf = (records: EntityRecords) =>
  new Map(
    records.members.flatMap(({ id, linkedEntityId }) =>
      linkedEntityId ? [[id, linkedEntityId] as const] : [],
    ),
  );

/** A circle can only close on a day when one of the entities gains a holding. */
function daysOfGains(records: EntityRecords): IsoDate[] {
  const links = linksOf(records);
  return [
    ...records.grants.filter(({ memberId }) => links.has(memberId)).map((row) => row.grantDate),
    ...records.shareEvents.filter((row) => links.has(row.toMemberId ?? '')).map((row) => row.date),
  ];
}

function holdingEntities(records: EntityRecords | undefined, date: IsoDate): string[] {
  const links = records && linksOf(records);
  if (!records || !links?.size) return [];
  return capTable(records, date).holders.flatMap(({ memberId }) => links.get(memberId) ?? []);
}

function refusal([first, ...others]: string[]): Violation[] {
  const message = `Ownership cannot be circular: ${first} would own ${others.join(', which owns ')}`;
  return [{ code: 'circular_ownership', message }];
}

/**
 * Refuses entities that hold each other's equity on the same day. A role without a holding is not
 * ownership, and neither is a holding that ended before the opposite one began.
 */
export function checkOwnership(entities: readonly EntityRecords[]): Violation[] {
  const ownMember = entities.find(({ entity, members }) =>
    members.some((member) => member.linkedEntityId === entity.id),
  );
  if (ownMember) {
    const message = `${ownMember.entity.name} cannot be a member of itself`;
    return [{ code: 'circular_ownership', field: 'linkedEntityId', message }];
  }
  const byId = new Map(entities.map((records) => [records.entity.id, records]));
  for (const date of new Set(entities.flatMap(daysOfGains))) {
    const circle = findCircle(byId.keys(), (id) => holdingEntities(byId.get(id), date));
    if (circle) return refusal(circle.reverse().map((id) => byId.get(id)!.entity.name));
  }
  return [];
}
