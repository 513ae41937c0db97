import { indexById } from '../common';
import {
  ENTITY_RECORD_NAMES,
  OWNER_RECORD_NAMES,
  type EntityRecordName,
  type OwnerRecordName,
  type RecordName,
  type Row,
} from './registry';

type RowLists<Names extends RecordName> = { readonly [Name in Names]: readonly Row<Name>[] };

/** One entity and all of its rows, each list in the order of creation. Never changed in place. */
export type EntityRecords = { readonly entity: Row<'entities'> } & RowLists<EntityRecordName>;

/** The rows that belong to no entity. */
export type OwnerRows = RowLists<OwnerRecordName>;

/** Everything that one owner keeps: what the rules compute from. */
export interface Portfolio {
  readonly entities: readonly EntityRecords[];
  readonly owner: OwnerRows;
}

const emptyLists = <Names extends RecordName>(names: Names[]) =>
  Object.fromEntries(names.map((name) => [name, []])) as unknown as RowLists<Names>;

export const emptyEntityRecords = (entity: Row<'entities'>): EntityRecords => ({
  entity,
  ...emptyLists(ENTITY_RECORD_NAMES),
});

export const EMPTY_PORTFOLIO: Portfolio = { entities: [], owner: emptyLists(OWNER_RECORD_NAMES) };

export const findEntity = (portfolio: Portfolio, entityId: string | null | undefined) =>
  portfolio.entities.find((records) => records.entity.id === entityId);

/** Looks among an entity's rows or, without `entityId`, among the owner's own. */
export function findRow<Name extends RecordName>(
  portfolio: Portfolio,
  type: Name,
  id: string,
  entityId?: string | null,
) {
  if (type === 'entities') return findEntity(portfolio, id)?.entity as Row<Name> | undefined;
  const lists: Partial<RowLists<RecordName>> | undefined = entityId
    ? findEntity(portfolio, entityId)
    : portfolio.owner;
  const rows = lists?.[type] as readonly Row[] | undefined;
  return (rows && indexById(rows).get(id)) as Row<Name> | undefined;
}
