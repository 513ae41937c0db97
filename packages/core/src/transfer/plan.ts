import { formatNumber, groupBy, LIMITS } from '../common';
import { checkEquity } from '../equity';
import {
  applyEdits,
  draftRow,
  homeOf,
  RECORD_NAMES,
  recordTypes,
  type Change,
  type Portfolio,
  type RecordName,
  type Row,
  type SavedRow,
} from '../records';

/** Awaited between batches of rows, so that a screen can draw. */
export type Progress = (done: number, total: number) => void | Promise<void>;

/** One write. It may be sent only when it has no problems. */
export interface ImportPlan {
  changes: Change[];
  /** The owner's records as they would be afterwards. */
  after: Portfolio;
  problems: string[];
}

export type NewFields<Name extends RecordName> = Partial<Row<Name>>;

/** Only the type's own fields that hold something, which keeps a large import's request small. */
export const filledFields = (type: RecordName, given: object) =>
  Object.fromEntries(
    Object.entries(given).filter(
      ([key, value]) => value != null && key in recordTypes[type].fields,
    ),
  );

/** Collects new rows through the same schemas as the forms. */
export class PlanBuilder {
  private readonly saved: SavedRow[] = [];
  private readonly changes: Change[] = [];

  constructor(
    readonly portfolio: Portfolio,
    readonly newId: () => string,
  ) {}

  /** Throws a `ZodError` if the fields are invalid. */
  add<Name extends RecordName>(type: Name, given: NewFields<Name>): Row<Name> {
    const { id = this.newId(), entityId } = given as { id?: string; entityId?: string };
    const fields = filledFields(type, given);
    const row = draftRow(type, { entityId, ...fields, id } as never);
    this.saved.push({ type, row } as SavedRow);
    this.changes.push({ op: 'create', type, id, fields } as Change);
    return row;
  }

  /** Checks the rules that span rows, as the server will. */
  finish(): ImportPlan {
    const after = applyEdits(this.portfolio, { saved: this.saved });
    const added = groupBy(this.saved, ({ type, row }) => homeOf(type, row));
    const problems = after.entities.flatMap((records) => {
      const types = new Set(added.get(records.entity.id)?.map(({ type }) => type));
      const overfull = Object.entries(records).flatMap(([type, rows]) =>
        types.has(type as RecordName) && Array.isArray(rows) && rows.length > LIMITS.rowsOfOneType
          ? `${records.entity.name} would have more than ${formatNumber(LIMITS.rowsOfOneType)} ${recordTypes[type as RecordName].label} records.`
          : [],
      );
      const impossible =
        types.has('shareClasses') || types.has('grants') ? checkEquity(records) : [];
      return [...overfull, ...impossible.map(({ message }) => message)];
    });
    if (after.entities.length > LIMITS.entitiesPerOwner) {
      problems.push(`An account holds at most ${formatNumber(LIMITS.entitiesPerOwner)} entities.`);
    }
    // Each type comes after the types that it refers to.
    const byType = groupBy(this.changes, ({ type }) => type);
    return { changes: RECORD_NAMES.flatMap((type) => byType.get(type) ?? []), after, problems };
  }
}
