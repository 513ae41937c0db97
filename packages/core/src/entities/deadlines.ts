import type { Deadline } from '../deadlines/deadline';
import type { EntityRecords } from '../records';
import { dissolvedOn } from './calendar';
import { registrationsOf, type Registration } from './registrations';
import { jurisdictionName, type EntityFact } from './schemas';

function agentRenewal(entityId: string, registration: Registration): Deadline[] {
  const { row, isHome, jurisdiction, status } = registration;
  if (row.agentRenewalDate === null || status === 'withdrawn') return [];
  const form = isHome ? 'edit' : `foreign-qualifications/${row.id}`;
  const where = jurisdiction === null ? '' : ` in ${jurisdictionName(jurisdiction)}`;
  return [
    {
      id: `agent-renewal:${row.id}:${row.agentRenewalDate}`,
      entityId,
      kind: 'renewal',
      date: row.agentRenewalDate,
      title: `Renew registered agent${where}`,
      detail: row.registeredAgent ?? undefined,
      link: `/entities/${entityId}/${form}?field=agentRenewalDate`,
    },
  ];
}

function factExpiry({ id, entityId, label, expiryDate }: EntityFact): Deadline[] {
  if (expiryDate === null) return [];
  return [
    {
      id: `fact-expiry:${id}:${expiryDate}`,
      entityId,
      kind: 'renewal',
      date: expiryDate,
      title: `${label} expires`,
      link: `/entities/${entityId}/entity-facts/${id}`,
    },
  ];
}

/** Agent renewals and expiring facts. Nothing needs renewing once the entity is dissolved. */
export function entityDeadlines(records: EntityRecords): Deadline[] {
  const lastDay = dissolvedOn(records.entity);
  return [
    ...registrationsOf(records).flatMap((each) => agentRenewal(records.entity.id, each)),
    ...records.entityFacts.flatMap(factExpiry),
  ].filter(({ date }) => lastDay === null || date < lastDay);
}
