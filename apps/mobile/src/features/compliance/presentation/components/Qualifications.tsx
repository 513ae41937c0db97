import { formatDate } from '@entitybook/core/common';
import { jurisdictionName } from '@entitybook/core/entities';
import type { EntityRecords } from '@entitybook/core/records';
import { Chip, open, RowCard, Section, Text } from '@/components';
import { t } from '../../strings';

const TONES = { pending: 'warning', active: 'success', withdrawn: 'neutral' } as const;

export function Qualifications({
  records: { entity, foreignQualifications },
}: {
  records: EntityRecords;
}) {
  const openForm = (id: string) => open(`/entities/${entity.id}/foreign-qualifications/${id}`);
  return (
    <Section
      title={t('qualifications')}
      action={{
        label: t('addQualification'),
        icon: 'add',
        online: true,
        onPress: () => openForm('new'),
      }}
    >
      {foreignQualifications.length === 0 && <Text tone="muted">{t('noQualifications')}</Text>}
      {foreignQualifications.map(({ id, state, qualifiedDate, status }) => (
        <RowCard
          key={id}
          icon="map-outline"
          tone="violet"
          title={jurisdictionName(state)}
          meta={qualifiedDate && t('qualifiedOn', { date: formatDate(qualifiedDate) })}
          trailing={<Chip label={t(`qualificationStatus.${status}`)} tone={TONES[status]} />}
          onPress={() => openForm(id)}
        />
      ))}
    </Section>
  );
}
