import type { Fields, RecordName, Row } from './registry';
import { recordTypes } from './registry';

const NOT_SAVED_YET = {
  version: 0,
  createdAt: '9999-12-31T00:00:00.000Z',
  updatedAt: '9999-12-31T00:00:00.000Z',
};

/** A row as the server would store it, for previews and checks. Throws if the fields are invalid. */
export function draftRow<Name extends RecordName>(
  type: Name,
  given: Partial<Row<Name>> & Partial<Fields<Name>> & { id: string },
): Row<Name> {
  const fields = recordTypes[type].inputSchema.parse(given);
  return { ...NOT_SAVED_YET, ...given, ...fields } as Row<Name>;
}
