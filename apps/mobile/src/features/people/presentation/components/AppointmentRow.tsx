import { formatDate } from '@entitybook/core/common';
import { usesPercentages } from '@entitybook/core/equity';
import type { Appointment } from '@entitybook/core/people';
import { open, Row, Text } from '@/components';
import { entityLink, lookOf } from '@/features/entities';
import { useToday } from '@/infrastructure/store';
import { holdingOf } from '../../domain/holding';
import { roleOf } from '../../domain/roster';
import { t } from '../../strings';

/** A person's role and holding in one entity. It opens the holding, or else the entity. */
export function AppointmentRow({ records, member }: Appointment) {
  const { entity } = records;
  const holding = holdingOf({ records, member }, useToday());
  const { startDate, endDate } = member;
  const term = endDate
    ? t('page.until', { date: formatDate(endDate) })
    : startDate && t('page.since', { date: formatDate(startDate) });
  const page = holding && !usesPercentages(records) ? `holders/${member.id}` : undefined;
  return (
    <Row
      {...lookOf(entity)}
      title={entity.name}
      meta={[roleOf(member), term].filter(Boolean).join(', ')}
      trailing={holding?.percent}
      onPress={() => open(entityLink(entity.id, page))}
    >
      {holding?.counts ? <Text variant="meta">{holding.counts}</Text> : null}
    </Row>
  );
}
