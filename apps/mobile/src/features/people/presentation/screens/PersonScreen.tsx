import { formatDate } from '@entitybook/core/common';
import { appointmentsOf, type Member } from '@entitybook/core/people';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  Fact,
  IconButton,
  MissingScreen,
  open,
  PageList,
  recordScreen,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components';
import { entityLink, tabLink, useLeaveWhenDeleted } from '@/features/entities';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';
import { AppointmentRow } from '../components/AppointmentRow';
import { PersonHeader } from '../components/PersonHeader';

function Details({ member }: { member: Member }) {
  const copyable = (['email', 'phone', 'address', 'notes'] as const).flatMap((name) => {
    const value = member[name];
    return value ? [<Fact key={name} label={t(`field.${name}`)} value={value} copy />] : [];
  });
  const dates = (['startDate', 'endDate'] as const).flatMap((name) => {
    const date = member[name];
    return date ? [<Fact key={name} label={t(`field.${name}`)} value={formatDate(date)} />] : [];
  });
  return copyable.length + dates.length > 0 ? <RowGroup>{[...copyable, ...dates]}</RowGroup> : null;
}

/** Someone with a vesting grant leaves through Equity, which also stops the vesting. */
function LeavingButton({ records, member }: { records: EntityRecords; member: Member }) {
  const isTheirs = ({ memberId }: { memberId: string }) => memberId === member.id;
  const vests = records.grants.some(
    (grant) => isTheirs(grant) && (grant.vestingMonths || grant.tranches.length > 0),
  );
  const stopsVesting = vests && !records.departures.some(isTheirs);
  if (member.endDate && !stopsVesting) return null;
  const page = stopsVesting
    ? `departures/new?memberId=${member.id}`
    : `members/${member.id}?field=endDate`;
  return (
    <Button
      variant="ghost"
      online
      icon="exit-outline"
      label={t(stopsVesting ? 'page.recordLeaving' : 'page.markFormer')}
      onPress={() => open(entityLink(member.entityId, page))}
    />
  );
}

function Person({ records, member }: { records: EntityRecords; member: Member }) {
  const { entity } = records;
  const backTo = tabLink(entity.id, 'people');
  const isHere = (appointment: { member: Member }) => Number(appointment.member.id === member.id);
  const appointments = appointmentsOf(usePortfolio(), member).sort((a, b) => isHere(b) - isHere(a));
  useLeaveWhenDeleted(member.name, appointments.some(isHere), backTo);
  return (
    <Screen
      title={member.name}
      subtitle={entity.name}
      backTo={backTo}
      actions={
        <IconButton
          icon="create-outline"
          label={t('page.edit')}
          online
          onPress={() => open(entityLink(entity.id, `members/${member.id}`))}
        />
      }
    >
      <PageList
        items={appointments}
        keyOf={(appointment) => appointment.member.id}
        header={
          <>
            <PersonHeader member={member} />
            <Details member={member} />
            <Section title={t('page.roles')} />
          </>
        }
        renderItem={(appointment) => (
          <RowGroup>
            <AppointmentRow {...appointment} />
          </RowGroup>
        )}
        footer={
          <>
            <Text variant="meta">{t('page.rolesHelp')}</Text>
            <LeavingButton records={records} member={member} />
          </>
        }
      />
    </Screen>
  );
}

export const PersonScreen = recordScreen('members', ({ records, row }) =>
  row ? <Person records={records} member={row} /> : <MissingScreen />,
);
