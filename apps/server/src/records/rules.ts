import type { Violation } from '@entitybook/core/common';
import type { EntityRecords, Fields, RecordName, Row } from '@entitybook/core/records';
import type { Write } from './write';

/** What a write did to one row. `before` is null for a new row, `after` for a deleted one. */
interface Edit<Name extends RecordName = RecordName> {
  before: Row<Name> | null;
  after: Row<Name> | null;
}

export interface RecordRules<Name extends RecordName> {
  /** Runs on valid fields before each create or update. It may change them or throw a `Problem`. */
  adjust?(
    fields: Fields<Name>,
    context: { id: string; before: Row<Name> | null; write: Write },
  ): Fields<Name> | Promise<Fields<Name>>;
  /** Runs in the transaction for each changed row, cascades included, and may write more. */
  followUp?(edit: Edit<Name>, write: Write): void | Promise<void>;
  /** No request creates these rows directly: the feature's own route calls `write.create`. */
  createdByOwnRoute?: true;
  /** Fields that are kept out of history. */
  unlogged?: (keyof Fields<Name>)[];
}

/** `rowId` lets a refusal say which change of a batch was at fault. */
export type Finding = Violation & { rowId?: string };

/** A rule on the state after the whole write, checked when a row of a watched type changed. */
interface Check<Subject> {
  watches: readonly RecordName[];
  check(subject: Subject, write: Write): Finding[] | Promise<Finding[]>;
}

/** What a feature adds to the write path. */
export interface WriteRules {
  records?: { [Name in RecordName]?: RecordRules<Name> };
  /** Each runs once for every entity in which a watched row changed. */
  entityChecks?: Check<EntityRecords>[];
  /** For rules across entities. Each runs once, and reads what it needs from the write. */
  ownerChecks?: {
    watches: readonly RecordName[];
    check(write: Write): Finding[] | Promise<Finding[]>;
  }[];
}

export const rulesFor = (features: readonly WriteRules[], type: RecordName) =>
  features.map((feature) => feature.records?.[type]).filter(Boolean) as RecordRules<RecordName>[];
