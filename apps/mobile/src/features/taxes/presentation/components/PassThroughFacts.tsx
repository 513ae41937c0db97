import { formatMoney, formatPercent } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import {
  INCOME_KIND_NAMES,
  incomeKindsOf,
  partOfMyTax,
  type EntityPart,
} from '@entitybook/core/taxes';
import { Fact, Notice, open, Row, RowGroup } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { payerLink, yearFormLink } from '../../domain/links';
import { t } from '../../strings';
import { FigureFact } from './FigureFact';

export const kindsOf = ({ source }: EntityPart) =>
  incomeKindsOf(source)
    .map((kind) => INCOME_KIND_NAMES[kind])
    .join(', ');

/** What a pass-through's profit does to my own tax. */
export function PassThroughFacts({ records, year }: { records: EntityRecords; year: number }) {
  const mine = partOfMyTax(usePortfolio(), records, year);
  if (!mine) return <Notice message={t('income.notMine')} />;
  const { part, assessment } = mine;
  const { income, tax, source, effectiveRatePct } = part;
  const edit = () => open(yearFormLink(records.entity.id, year));
  return (
    <>
      <RowGroup>
        <Fact
          label={income.label}
          value={formatMoney(income.amount)}
          detail={t('income.share', {
            share: formatPercent(source.share.times(100)),
            profit: formatMoney(source.profit),
            kinds: kindsOf(part),
          })}
          working={income.explain()}
          override={{ label: t('income.changeShare'), online: true, onPress: edit }}
        />
        {!assessment.needsRate && (
          <FigureFact
            figure={tax}
            detail={
              effectiveRatePct
                ? t('income.partRate', { rate: formatPercent(effectiveRatePct) })
                : undefined
            }
          />
        )}
        <Row
          icon="person-outline"
          title={t('mine')}
          meta={t('income.mineMeta')}
          onPress={() => open(`${payerLink(null)}?year=${assessment.year}`)}
        />
      </RowGroup>
      {assessment.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
    </>
  );
}
