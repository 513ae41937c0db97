import { useState } from 'react';
import { formatMoney, formatPercent } from '@entitybook/core/common';
import { unplannedPassThroughs, type Assessment, type EntityPart } from '@entitybook/core/taxes';
import { Button, open, Row, RowGroup, Section, Text } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { payerLink, yearFormLink } from '../../domain/links';
import { t } from '../../strings';
import { kindsOf } from './PassThroughFacts';

const PAGE_SIZE = 8;

function PartRow({ part, needsRate }: { part: EntityPart; needsRate?: boolean }) {
  const { source, income, tax, effectiveRatePct } = part;
  const { id, name } = source.records.entity;
  return (
    <Row
      testID="entity-part"
      title={name}
      meta={t('income.part', { income: formatMoney(income.amount), kinds: kindsOf(part) })}
      trailing={needsRate ? undefined : formatMoney(tax.amount)}
      onPress={() => open(`${payerLink(id)}&year=${source.inputs.year}`)}
    >
      {effectiveRatePct && !needsRate && (
        <Text variant="meta">
          {t('income.partRate', { rate: formatPercent(effectiveRatePct) })}
        </Text>
      )}
    </Row>
  );
}

/** Each pass-through's part of my tax, and those that are not counted yet. */
export function EntityPartsSection({ year, federal }: { year: number; federal?: Assessment }) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const unplanned = unplannedPassThroughs(usePortfolio(), year);
  const rows = [
    ...(federal?.parts ?? []).map((part) => (
      <PartRow key={part.source.inputs.id} part={part} needsRate={federal?.needsRate} />
    )),
    ...unplanned.map(({ entity, entityYear }) => (
      <Row
        key={entity.id}
        online
        title={entity.name}
        meta={t('income.notPlanned', { year: entityYear })}
        onPress={() => open(yearFormLink(entity.id, entityYear))}
      />
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title={t('income.entities')}>
      <RowGroup>{rows.slice(0, shown)}</RowGroup>
      {rows.length > shown && (
        <Button variant="ghost" label={t('income.more')} onPress={() => setShown(shown * 4)} />
      )}
    </Section>
  );
}
