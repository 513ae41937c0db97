import { groupBy } from '../../../common';
import { recordTypes, type Fields, type RecordName } from '../../../records';
import { filledFields, type NewFields, type PlanBuilder } from '../../plan';
import { RowError, type RowInFile, type Values } from './kind';

/** Validates a row, and shows it from here on as it would be stored. */
export function understand<Name extends RecordName>(type: Name, row: RowInFile, given: object) {
  const fields = recordTypes[type].inputSchema.parse(filledFields(type, given));
  for (const [key, value] of Object.entries(fields as Values)) {
    if (key in row.values) row.values[key] = value;
  }
  return fields as Fields<Name>;
}

interface Identity<Name extends RecordName> {
  keyOf(fields: Fields<Name>): string;
  /** Tells apart two things with one key, such as two people of one name. */
  isSame?(a: Fields<Name>, b: Fields<Name>): boolean;
}

/** Adds each thing once. What is saved already is never changed by an import. */
export function addOnce<Name extends RecordName>(
  plan: PlanBuilder,
  type: Name,
  saved: readonly Fields<Name>[],
  { keyOf, isSame = () => true }: Identity<Name>,
) {
  const known = groupBy(
    saved.map((fields) => ({ fields, line: 0 })),
    ({ fields }) => keyOf(fields),
  );
  return (row: RowInFile, given: Values) => {
    const fields = understand(type, row, given);
    const namesakes = known.get(keyOf(fields)) ?? [];
    const match = namesakes.find((other) => isSame(other.fields, fields));
    if (!match) {
      plan.add(type, given as NewFields<Name>);
      known.set(keyOf(fields), [...namesakes, { fields, line: row.line }]);
      return 'new';
    }
    const differs = Object.keys(filledFields(type, given)).some(
      (key) => key !== 'name' && (fields as Values)[key] !== (match.fields as Values)[key],
    );
    if (match.line && differs) {
      throw new RowError(
        `Line ${match.line} has the same ${recordTypes[type].label}, with other details`,
      );
    }
    if (match.line) row.notes.push(`Repeats line ${match.line}`);
    else if (differs) row.notes.push('Some details differ from the saved ones, which are kept');
    return 'exists';
  };
}
