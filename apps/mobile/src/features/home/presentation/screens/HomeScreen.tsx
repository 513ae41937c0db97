import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Button, Card, EmptyState, open, Page, Screen } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { partOfDay } from '../../domain/summary';
import { t } from '../../strings';
import { EntityList } from '../components/EntityList';
import { useHour } from '../hooks/useHour';

function Welcome() {
  const add = {
    label: t('empty.add'),
    icon: 'add',
    online: true,
    onPress: () => open('/entities/new'),
  } as const;
  return (
    <Page>
      <Card>
        <EmptyState icon="business" title={t('empty.title')} help={t('empty.help')} action={add}>
          <Button
            variant="ghost"
            compact
            online
            label={t('empty.import')}
            onPress={() => open('/import')}
          />
        </EmptyState>
      </Card>
    </Page>
  );
}

export function HomeScreen() {
  const hasEntities = usePortfolio().entities.length > 0;
  const today = useToday();
  return (
    <Screen
      large
      title={t(`greeting.${partOfDay(useHour())}`)}
      subtitle={format(parseISO(today), 'EEEE, MMMM d')}
    >
      {hasEntities ? <EntityList /> : <Welcome />}
    </Screen>
  );
}
