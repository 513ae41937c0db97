import { useLocalSearchParams } from 'expo-router';
import { findEntity } from '@entitybook/core/records';
import { FEDERAL, yearOfRule } from '@entitybook/core/taxes';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';

type Params = Partial<Record<'entityId' | 'year' | 'jurisdiction' | 'rule', string>>;

/** The payer, year and jurisdiction that the route names; null if it names none that exists. */
export function useTaxRoute() {
  const {
    entityId = null,
    jurisdiction = FEDERAL,
    rule,
    ...params
  } = useLocalSearchParams<Params>();
  const portfolio = usePortfolio();
  const records = findEntity(portfolio, entityId);
  const year = rule ? yearOfRule(rule) : Number(params.year);
  if ((entityId && !records) || !/^(19|20|21)\d\d$/.test(String(year))) return null;
  return {
    portfolio,
    records,
    key: { entityId, year, jurisdiction },
    rule,
    /** The lists that hold this payer's plans, payments and overrides. */
    rows: records ?? portfolio.owner,
    payerName: records?.entity.name ?? t('mine'),
  };
}

export type TaxRoute = NonNullable<ReturnType<typeof useTaxRoute>>;
