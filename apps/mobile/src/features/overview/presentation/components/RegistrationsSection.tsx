import {
  isAbroad,
  jurisdictionName,
  registrationsOf,
  type Registration,
} from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { Fact, open, Row, RowGroup, Section } from '@/components';
import { entityLink, fieldLink, StatusChip } from '@/features/entities';
import { periodOf, registrationFacts } from '../../domain/facts';
import { t } from '../../strings';

/** With more states than this, a qualification's facts are a tap away instead of on the page. */
const MOST_SHOWN_IN_FULL = 4;

function linkOf(entityId: string, { row, isHome, jurisdiction }: Registration) {
  if (!isHome) return entityLink(entityId, `foreign-qualifications/${row.id}`);
  return fieldLink(entityId, jurisdiction ? 'fileNumber' : 'jurisdiction');
}

function RegistrationCard({
  entityId,
  registration,
  inFull,
}: {
  entityId: string;
  registration: Registration;
  inFull: boolean;
}) {
  const { isHome, jurisdiction, status } = registration;
  const kind = !isHome ? 'foreign' : isAbroad(jurisdiction) ? 'homeCountry' : 'home';
  return (
    <RowGroup testID="registration">
      <Row
        icon={isHome ? 'home' : 'flag'}
        tone={isHome ? 'primary' : 'accent'}
        title={jurisdiction ? jurisdictionName(jurisdiction) : t('registrations.noJurisdiction')}
        meta={`${t(`registrations.${kind}`)} ${periodOf(registration)}`}
        trailing={<StatusChip status={status} />}
        onPress={() => open(linkOf(entityId, registration))}
      />
      {inFull &&
        registrationFacts(registration).map((fact) => <Fact key={fact.label} {...fact} copy />)}
    </RowGroup>
  );
}

export function RegistrationsSection({ records }: { records: EntityRecords }) {
  const { id } = records.entity;
  const registrations = registrationsOf(records);
  const add = {
    label: t('registrations.add'),
    online: true,
    onPress: () => open(entityLink(id, 'foreign-qualifications/new')),
  };
  return (
    <Section title={t('registrations.title')} action={add}>
      {registrations.map((each) => (
        <RegistrationCard
          key={each.row.id}
          entityId={id}
          registration={each}
          inFull={each.isHome || registrations.length <= MOST_SHOWN_IN_FULL}
        />
      ))}
    </Section>
  );
}
