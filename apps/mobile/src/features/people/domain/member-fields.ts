import type { IsoDate } from '@entitybook/core/common';
import { memberKindOf } from '@entitybook/core/ownership';
import type { Member } from '@entitybook/core/people';
import type { EntityRecords } from '@entitybook/core/records';

/** What stays the same about a person from one entity to the next. */
export const contactOf = ({ name, email, phone, address, kind }: Member) => ({
  name,
  email,
  phone,
  address,
  kind,
});

/** One of my entities, as a member of another. */
export const entityAsMember = (records: EntityRecords, today: IsoDate) => ({
  name: records.entity.name,
  linkedEntityId: records.entity.id,
  kind: memberKindOf(records, today),
});
