import { open, PageList, RowCard, Screen, Section, Text } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { STARTERS } from '../../domain/templates';
import { t } from '../../strings';

export function TemplatesScreen() {
  const { templates } = usePortfolio().owner;
  return (
    <Screen title={t('templates.title')} backTo="/settings">
      <PageList
        header={
          <Section
            title={t('templates.yours')}
            action={{
              label: t('templates.add'),
              icon: 'add',
              online: true,
              onPress: () => open('/templates/new'),
            }}
          />
        }
        items={templates}
        keyOf={({ id }) => id}
        renderItem={({ id, title }) => (
          <RowCard icon="reader-outline" title={title} onPress={() => open(`/templates/${id}`)} />
        )}
        empty={<Text tone="muted">{t('templates.empty')}</Text>}
        footer={
          <Section title={t('templates.starters')}>
            {STARTERS.map(({ id, title }) => (
              <RowCard
                key={id}
                icon="copy-outline"
                tone="accent"
                title={title}
                onPress={() => open(`/templates/new?starter=${id}`)}
              />
            ))}
          </Section>
        }
      />
    </Screen>
  );
}
