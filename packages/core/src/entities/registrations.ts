import { memoize, type IsoDate } from '../common';
import type { EntityRecords } from '../records';
import { dissolvedOn } from './calendar';
import { isUsState, type Entity, type ForeignQualification } from './schemas';

export interface Registration {
  /** The entity itself for the home state, else the foreign qualification. */
  row: Entity | ForeignQualification;
  isHome: boolean;
  jurisdiction: string | null;
  status: Entity['status'] | ForeignQualification['status'];
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

/** The home state, then each foreign qualification. */
export const registrationsOf = memoize(
  ({ entity, foreignQualifications }: EntityRecords): Registration[] => [
    {
      row: entity,
      isHome: true,
      jurisdiction: entity.jurisdiction,
      status: entity.status,
      startDate: entity.formationDate,
      endDate: entity.dissolutionDate,
    },
    ...foreignQualifications.map((row) => ({
      row,
      isHome: false,
      jurisdiction: row.state,
      status: row.status,
      startDate: row.qualifiedDate,
      endDate: row.withdrawnDate,
    })),
  ],
);

function overlaps({ status, startDate, endDate }: Registration, from: IsoDate, to: IsoDate) {
  if (status === 'pending' || (status === 'withdrawn' && endDate === null)) return false;
  return (startDate ?? to) <= to && (endDate ?? from) >= from;
}

/** The US states in which it was formed or qualified on any day of a period, home state first. */
export function registeredStates(records: EntityRecords, from: IsoDate, to = from): string[] {
  if ((dissolvedOn(records.entity) ?? from) < from) return [];
  const states = registrationsOf(records)
    .filter((registration) => overlaps(registration, from, to))
    .map((registration) => registration.jurisdiction);
  return [...new Set(states.filter(isUsState))];
}
