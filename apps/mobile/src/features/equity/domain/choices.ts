import { formatDate, formatNumber } from '@entitybook/core/common';
import {
  className,
  GRANT_KIND_NAMES,
  kindOf,
  memberName,
  type Grant,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';

export const namedChoices = (rows: readonly { id: string; name: string }[]) =>
  rows.map(({ id, name }) => ({ value: id, label: name }));

export const grantMeta = (records: EntityRecords, grant: Grant) =>
  [
    GRANT_KIND_NAMES[kindOf(grant)],
    className(records, grant.shareClassId),
    formatDate(grant.grantDate),
  ].join(' · ');

export const grantChoices = (records: EntityRecords, grants: readonly Grant[]) =>
  grants.map((grant) => ({
    value: grant.id,
    label: `${memberName(records, grant.memberId)}, ${formatNumber(grant.shares)}`,
    help: grantMeta(records, grant),
  }));

/** Where there is nothing to choose between, the choice is made already. */
export const onlyId = (rows: readonly { id: string }[]) =>
  rows.length === 1 ? rows[0]!.id : undefined;
