import { formatDate, formatMoney } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import {
  amountOwed,
  estimateLink,
  estimatesByYear,
  FEDERAL,
  planCovering,
  taxJurisdictionName,
  type TaxEstimate,
} from '@entitybook/core/taxes';
import { Column, Disclosure, Fact, open, Row, RowGroup, Section, Text } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { newEstimateLink } from '../../domain/links';
import { t } from '../../strings';

const YEARS_SHOWN = 2;

function EstimateRow({ records, estimate }: { records: EntityRecords; estimate: TaxEstimate }) {
  const today = useToday();
  const { quarter, year, jurisdiction, estIncome, ratePct, paid, dueDate } = estimate;
  const isCovered = Boolean(planCovering(usePortfolio(), records, estimate, today));
  const owed = amountOwed(estimate);
  const isOverdue = !isCovered && owed !== '0' && dueDate < today;
  const state = taxJurisdictionName(jurisdiction);
  const due = t(isOverdue ? 'dates.wasDue' : 'dates.due', { date: formatDate(dueDate) });
  return (
    <Row
      testID="tax-estimate"
      title={t(jurisdiction === FEDERAL ? 'estimate.row' : 'estimate.stateRow', {
        quarter,
        year,
        state,
      })}
      meta={t('estimate.meta', {
        income: formatMoney(estIncome),
        rate: ratePct,
        paid: formatMoney(paid),
      })}
      trailing={
        <Column gap="none">
          <Text variant="strong" align="right" tone={isCovered ? 'muted' : 'plain'}>
            {formatMoney(owed)}
          </Text>
          <Text variant="meta" align="right">
            {t('estimate.owedShort')}
          </Text>
        </Column>
      }
      onPress={() => open(estimateLink(estimate))}
    >
      <Text variant="meta" tone={isOverdue ? 'danger' : 'muted'}>
        {isCovered ? t('estimate.covered') : due}
      </Text>
    </Row>
  );
}

export function EstimatesSection({ records }: { records: EntityRecords }) {
  const years = estimatesByYear(records).map(({ year, estimates, runningBalance }) => (
    <RowGroup key={year}>
      {estimates.map((estimate) => (
        <EstimateRow key={estimate.id} records={records} estimate={estimate} />
      ))}
      {estimates.length > 1 && (
        <Fact
          label={t('estimate.balance', { year })}
          value={formatMoney(runningBalance)}
          detail={t('estimate.balanceHelp')}
        />
      )}
    </RowGroup>
  ));
  const add = () => open(newEstimateLink(records.entity.id));
  return (
    <Section
      title={t('estimate.list')}
      action={{ label: t('estimate.add'), online: true, onPress: add }}
    >
      {years.length === 0 && <Text variant="meta">{t('estimate.empty')}</Text>}
      {years.slice(0, YEARS_SHOWN)}
      {years.length > YEARS_SHOWN && (
        <Disclosure label={t('estimate.earlier')}>{years.slice(YEARS_SHOWN)}</Disclosure>
      )}
    </Section>
  );
}
