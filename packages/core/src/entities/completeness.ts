import { addMonths, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { isAbroad } from './schemas';

const ESSENTIAL_FIELDS = [
  'jurisdiction',
  'formationDate',
  'ein',
  'fileNumber',
  'registeredAgent',
  'agentAddress',
  'principalAddress',
] as const;

const STANDING_STALE_AFTER_MONTHS = 12;

export type MissingItem =
  | (typeof ESSENTIAL_FIELDS)[number]
  | 'dissolutionDate'
  | 'standing'
  | 'standingCheckedDate'
  | 'owners';

export interface Completeness {
  missing: MissingItem[];
  /** How many items this entity's record should have. */
  total: number;
}

/** What a bank or a state is likely to ask for, and which of it the record lacks. */
export function completenessOf({ entity, grants }: EntityRecords, today: IsoDate): Completeness {
  const expected: [MissingItem, boolean][] = [];
  const expectField = (name: Exclude<MissingItem, 'owners'>) =>
    expected.push([name, entity[name] !== null]);

  if (entity.status === 'dissolved') {
    (['jurisdiction', 'formationDate', 'dissolutionDate'] as const).forEach(expectField);
  } else {
    const mayLackEin = isAbroad(entity.jurisdiction);
    ESSENTIAL_FIELDS.filter((name) => name !== 'ein' || !mayLackEin).forEach(expectField);
    if (entity.type !== 'nonprofit') expected.push(['owners', grants.length > 0]);
    const checked = entity.standingCheckedDate;
    const isFresh = checked !== null && addMonths(checked, STANDING_STALE_AFTER_MONTHS) >= today;
    expected.push(
      entity.standing === null ? ['standing', false] : ['standingCheckedDate', isFresh],
    );
  }
  return {
    missing: expected.filter(([, isThere]) => !isThere).map(([item]) => item),
    total: expected.length,
  };
}
