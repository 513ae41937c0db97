import { formatNumber, formatPercent } from '@entitybook/core/common';
import {
  capTable,
  electionsOf,
  percentOf,
  valuationHistory,
  type PoolLine,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useWindowDimensions } from 'react-native';
import {
  Card,
  Column,
  Fact,
  Inline,
  open,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Table,
  Text,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { linkIn } from '../../../domain/links';
import { t } from '../../../strings';
import type { CapTableView } from '../../hooks/useCapTableView';
import { ValuationRow } from '../ValuationRow';
import { OwnershipCard } from './OwnershipCard';
import { SafesSection } from './SafesSection';

const DIGIT_WIDTH = 8;
/** The margins, the gaps and the class's name. */
const TABLE_ROOM = 160;

function ClassTable({ records, asOf }: CapTableView) {
  const { classes, totals } = capTable(records, asOf);
  const cells = (name: string, authorized: number, issued: number) => [
    name,
    formatNumber(authorized),
    formatNumber(issued),
    formatPercent(percentOf(issued, totals.issued)),
  ];
  const rows = classes.map(({ shareClass, authorized, issued }) => ({
    key: shareClass.id,
    cells: cells(shareClass.name, authorized, issued),
    onPress: () => open(linkIn(records, `share-classes/${shareClass.id}`)),
  }));
  const authorized = classes.reduce((sum, line) => sum + line.authorized, 0);
  const headings = (['name', 'authorized', 'issued', 'percent'] as const).map((key) =>
    t(`classes.${key}`),
  );
  const total = cells(t('classes.total'), authorized, totals.issued);
  // A figure cut off at the card's edge would read as a smaller one.
  const { width, fontScale } = useWindowDimensions();
  const fitsWidth = total.slice(1).join('').length * DIGIT_WIDTH * fontScale + TABLE_ROOM <= width;
  const addClass = () => open(linkIn(records, 'share-classes/new'));
  return (
    <Section
      title={t('classes.title')}
      action={{ label: t('add.shareClassAction'), online: true, onPress: addClass }}
    >
      {fitsWidth ? (
        <Card>
          <Table
            label={t('classes.title')}
            headings={headings}
            rows={rows}
            total={rows.length > 1 ? total : undefined}
          />
        </Card>
      ) : (
        rows.map(({ key, cells: [name = '', ...figures], onPress }) => (
          <RowGroup key={key}>
            <Row title={name} onPress={onPress} />
            {figures.map((figure, index) => (
              <Fact key={index} label={headings[index + 1]!} value={figure} />
            ))}
          </RowGroup>
        ))
      )}
    </Section>
  );
}

function PoolSection({ records, line }: { records: EntityRecords; line: PoolLine }) {
  const { id, name } = line.pool;
  return (
    <Section title={name}>
      <Card testID="pool" onPress={() => open(linkIn(records, `option-pools/${id}`))}>
        <ProgressBar label={t('pool.used', { name })} fraction={line.granted / line.reserved} />
        <Inline spread wrap>
          {(['reserved', 'granted', 'available'] as const).map((figure) => (
            <Column key={figure} gap="none">
              <Text variant="meta">{t(`pool.${figure}`)}</Text>
              <Text variant="strong">{formatNumber(line[figure])}</Text>
            </Column>
          ))}
        </Inline>
      </Card>
    </Section>
  );
}

function Links({ records }: { records: EntityRecords }) {
  const count = electionsOf(records, useToday()).length;
  const entityId = records.entity.id;
  return (
    <RowGroup>
      {count > 0 && (
        <Row
          icon="timer-outline"
          title={t('election.all')}
          meta={t('election.count', { count })}
          onPress={() => open(`/elections?entityId=${entityId}`)}
        />
      )}
      <Row
        icon="share-outline"
        title={t('more.export')}
        meta={t('more.exportHelp')}
        onPress={() => open(`/export?entityId=${entityId}`)}
      />
    </RowGroup>
  );
}

/** The chart and the class table, then only what this entity uses. */
export function Summary({ state }: { state: CapTableView }) {
  const { records, asOf } = state;
  const latest = valuationHistory(records.valuations).find(({ date }) => date <= asOf);
  const history = {
    label: t('valuations.history'),
    onPress: () => open(linkIn(records, 'valuations')),
  };
  return (
    <>
      {records.grants.length > 0 && <OwnershipCard state={state} />}
      <ClassTable {...state} />
      {capTable(records, asOf).pools.map((line) => (
        <PoolSection key={line.pool.id} records={records} line={line} />
      ))}
      {records.safes.length > 0 && <SafesSection records={records} asOf={asOf} />}
      {records.valuations.length > 0 && (
        <Section title={t('valuations.latest')} action={history}>
          {latest && (
            <RowGroup>
              <ValuationRow records={records} valuation={latest} judgedOn={asOf} />
            </RowGroup>
          )}
        </Section>
      )}
      <Links records={records} />
    </>
  );
}
