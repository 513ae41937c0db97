import type Big from 'big.js';
import { formatDate, formatNumber, LIMITS, type Decimal, type IsoDate } from '../../../common';
import type { Split } from '../../../equity';
import { draftRow, type EntityRecords, type RecordName, type Row } from '../../../records';
import type { NewFields } from '../../plan';
import type { Money } from './format';
import type { OcfPackage } from './read-package';
import type { Report } from './report';
import type { Security } from './securities';

const PRICE_PLACES = 12;
const LONGEST_NAME = 120;

export interface Setting {
  ocf: OcfPackage;
  securities: Security[];
  /** The entity to import into, as it is now. */
  target: EntityRecords;
  report: Report;
  newId(): string;
}

export function rowMaker({ target, newId }: Setting) {
  return <Name extends RecordName>(type: Name, fields: NewFields<Name>) =>
    draftRow(type, { id: newId(), entityId: target.entity.id, ...fields } as never) as Row<Name>;
}

/** What translating one security needs to know of the rest. */
export interface Context {
  ocf: OcfPackage;
  report: Report;
  newId(): string;
  /** The entity with its people, classes, splits and departures, but no grants. */
  records: EntityRecords;
  /** Our row for one of the package's ids. */
  memberId(stakeholderId: string | undefined): string;
  classId(security: Security): string;
  poolId(security: Security, shareClassId: string): string | null;
  nameOf(security: Security): string;
}

export const wholeShares = (quantity: Big | undefined) =>
  Math.min(quantity?.round(0, 0).toNumber() ?? 0, LIMITS.shares);

export function dollars(money: Money | undefined, report: Report): Decimal | null {
  if (!money || money.currency === 'USD')
    return money?.amount.round(PRICE_PLACES).toFixed() ?? null;
  report.leaveOut(
    `Prices and amounts in ${money.currency} are not kept, since the app counts in US dollars.`,
  );
  return null;
}

export function shortName(name: string, report: Report, longest = LONGEST_NAME): string {
  if (name.length > longest) report.repair(`“${name}” was shortened to ${longest} characters.`);
  return name.slice(0, longest);
}

export function securityNamer({ stakeholders }: OcfPackage) {
  const holders = new Map(stakeholders.map(({ id, name }) => [id, name.legal_name]));
  return ({ issuance: { custom_id, stakeholder_id, quantity, date } }: Security) => {
    const holder = holders.get(stakeholder_id ?? '') ?? 'unknown holder';
    const count = quantity ? `${formatNumber(quantity)} on ` : '';
    return `${custom_id ?? 'A security'} (${holder}, ${count}${formatDate(date)})`;
  };
}

/** The splits of a class after one day, up to and including another. */
export const splitsBetween = (
  records: EntityRecords,
  classId: string,
  after: IsoDate,
  until: IsoDate,
): Split[] =>
  records.splits.filter(
    ({ shareClassId, date }) => shareClassId === classId && date > after && date <= until,
  );
