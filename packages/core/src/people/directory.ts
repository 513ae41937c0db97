import { foldText } from '../common';
import type { EntityRecords, Portfolio } from '../records';
import { identityOf, isSamePerson } from './identity';
import type { Member } from './schemas';

export interface Appointment {
  records: EntityRecords;
  member: Member;
}

const allAppointments = ({ entities }: Portfolio): Appointment[] =>
  entities.flatMap((records) => records.members.map((member) => ({ records, member })));

/** Every role that this person has, in any entity. */
export const appointmentsOf = (portfolio: Portfolio, person: Member) =>
  allAppointments(portfolio).filter(({ member }) => isSamePerson(member, person));

/** The latest row that is marked as me, from which a new one is filled in. */
export const findMe = (portfolio: Portfolio): Member | undefined =>
  allAppointments(portfolio)
    .map(({ member }) => member)
    .filter((member) => member.isMe)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];

/** Other people, each once, who are in another entity and not yet in this one. */
export function peopleElsewhere(portfolio: Portfolio, here: EntityRecords): Appointment[] {
  // Comparing every pair would be slow with thousands of people.
  const seen = new Map<string, Member[]>();
  const isNew = (member: Member) => {
    const keys = [member.name, member.email ?? member.name].map(foldText);
    const known = keys.some((key) => seen.get(key)?.some((other) => isSamePerson(member, other)));
    if (!known) for (const key of keys) seen.set(key, [...(seen.get(key) ?? []), member]);
    return !known;
  };
  here.members.forEach(isNew);
  return allAppointments(portfolio).filter(
    ({ member }) =>
      member.entityId !== here.entity.id && identityOf(member) === member.id && isNew(member),
  );
}
