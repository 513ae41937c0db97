import { ownershipChart, type ChartNode } from '@entitybook/core/ownership';
import { findMe } from '@entitybook/core/people';
import {
  Column,
  EmptyState,
  Icon,
  Inline,
  open,
  PageList,
  Screen,
  Section,
  Text,
} from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { createStyles, RADIUS, SPACE, usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';
import { Branch } from '../components/Branch';
import { ChartCard } from '../components/ChartCard';

const UNCONNECTED = 'unconnected';

function MeCard({ name, count }: { name?: string; count: number }) {
  const styles = useStyles();
  const ink = { color: usePalette().onPrimary };
  return (
    <Inline gap="md" style={styles.me}>
      <Icon name="person-circle" size={40} {...ink} />
      <Column gap="none" grow>
        <Text variant="section" style={ink}>
          {t('me')}
        </Text>
        <Text variant="meta" style={ink}>
          {[name, t('meMeta', { count })].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Inline>
  );
}

const renderItem = (item: ChartNode | typeof UNCONNECTED) =>
  item === UNCONNECTED ? (
    <Section quiet title={t('unconnected')}>
      <Text variant="meta">{t('unconnectedHelp')}</Text>
    </Section>
  ) : (
    <Branch lines={item.lines}>
      <ChartCard node={item} />
    </Branch>
  );

export function OwnershipScreen() {
  const portfolio = usePortfolio();
  const { mine, unconnected } = ownershipChart(portfolio, useToday());
  const hasEntities = portfolio.entities.length > 0;
  const addEntity = {
    label: t('empty.action'),
    online: true,
    onPress: () => open('/entities/new'),
  };
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <PageList<ChartNode | typeof UNCONNECTED>
        items={unconnected.length > 0 ? [...mine, UNCONNECTED, ...unconnected] : mine}
        keyOf={(item) => (item === UNCONNECTED ? item : item.key)}
        shapeOf={(item) => typeof item}
        renderItem={renderItem}
        header={
          hasEntities && (
            <MeCard
              name={findMe(portfolio)?.name}
              count={mine.filter((node) => !node.isRepeat).length}
            />
          )
        }
        footer={hasEntities && <Text variant="meta">{t('legend')}</Text>}
        empty={
          <EmptyState
            icon="git-network"
            title={t('empty.title')}
            help={t('empty.help')}
            action={addEntity}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  me: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: palette.primary },
}));
