import { dayOfMonth, dateParts, type IsoDate } from '../common';
import type { Entity } from './schemas';

export interface FiscalYear {
  /** The calendar year in which it begins, which is how tax forms name it. */
  year: number;
  start: IsoDate;
  end: IsoDate;
}

type HasFiscalYear = Pick<Entity, 'fiscalYearEndMonth'>;

const firstMonthOf = ({ fiscalYearEndMonth }: HasFiscalYear) => (fiscalYearEndMonth % 12) + 1;

/** The twelve months that begin in `year`. Formation and dissolution do not shorten them. */
export function fiscalYear(entity: HasFiscalYear, year: number): FiscalYear {
  const firstMonth = firstMonthOf(entity);
  return {
    year,
    start: dayOfMonth(year, firstMonth, 1),
    end: dayOfMonth(year, firstMonth + 11, 31),
  };
}

export function fiscalYearOn(entity: HasFiscalYear, date: IsoDate): FiscalYear {
  const { year, month } = dateParts(date);
  return fiscalYear(entity, month < firstMonthOf(entity) ? year - 1 : year);
}

/** No date is generated before this day, so an old company does not arrive with years of red. */
export const trackFrom = (entity: Entity): IsoDate =>
  entity.trackFrom ?? entity.createdAt.slice(0, 10);

/** The day of dissolution, or null while it exists. Undated, it ended before tracking began. */
export function dissolvedOn(entity: Entity): IsoDate | null {
  return entity.status === 'dissolved' ? (entity.dissolutionDate ?? trackFrom(entity)) : null;
}

/** Whether a rule may generate this date: not before tracking, nor after dissolution. */
export function tracksDate(entity: Entity, date: IsoDate): boolean {
  const lastDay = dissolvedOn(entity);
  return date >= trackFrom(entity) && (lastDay === null || date < lastDay);
}
