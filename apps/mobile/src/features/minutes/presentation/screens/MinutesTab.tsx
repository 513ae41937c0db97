import { compareDates, formatDate } from '@entitybook/core/common';
import type { Minute } from '@entitybook/core/minutes';
import {
  Chip,
  choose,
  EmptyState,
  open,
  PageList,
  RowCard,
  Section,
  type EntitySection,
  type EntityTabProps,
} from '@/components';
import { storedPortfolio } from '@/infrastructure/store';
import { STARTERS } from '../../domain/templates';
import { t } from '../../strings';

async function startMinute(entityId: string) {
  const start = await choose({
    title: t('startFrom'),
    choices: [
      { value: '', label: t('blank') },
      ...storedPortfolio().owner.templates.map(({ id, title }) => ({ value: id, label: title })),
      ...STARTERS.map(({ id, title }) => ({
        value: id,
        label: title,
        help: t('templates.starter'),
      })),
    ],
    action: { label: t('manageTemplates'), onPress: () => open('/templates') },
  });
  if (start) open(`/entities/${entityId}/minutes/new?template=${start.value}`);
}

function MinuteRow({ minute }: { minute: Minute }) {
  return (
    <RowCard
      icon={minute.kind === 'meeting' ? 'people-outline' : 'create-outline'}
      title={minute.title}
      meta={`${t(`kind.${minute.kind}`)} · ${formatDate(minute.meetingDate)}`}
      trailing={
        <Chip
          label={t(`status.${minute.resolutionStatus}`)}
          tone={minute.resolutionStatus === 'adopted' ? 'success' : 'warning'}
        />
      }
      onPress={() => open(`/entities/${minute.entityId}/minutes/${minute.id}`)}
    />
  );
}

function MinutesTab({ records: { entity, minutes }, header }: EntityTabProps) {
  return (
    <PageList
      header={
        <>
          {header}
          <Section
            title={t('tab')}
            action={{
              label: t('add'),
              icon: 'add',
              online: true,
              onPress: () => startMinute(entity.id),
            }}
          />
        </>
      }
      items={[...minutes].sort((a, b) => compareDates(b.meetingDate, a.meetingDate))}
      keyOf={(minute) => minute.id}
      renderItem={(minute) => <MinuteRow minute={minute} />}
      empty={<EmptyState icon="reader-outline" title={t('empty')} help={t('emptyHelp')} />}
    />
  );
}

export const minutesSection: EntitySection = {
  key: 'minutes',
  label: t('tab'),
  Tab: MinutesTab,
  addOptions: ({ entity }) => [
    {
      label: t('addOption'),
      help: t('addHelp'),
      icon: 'reader-outline',
      online: true,
      onPress: () => startMinute(entity.id),
    },
  ],
};
