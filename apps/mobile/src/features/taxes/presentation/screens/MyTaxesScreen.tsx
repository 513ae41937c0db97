import { assessmentsOf, FEDERAL, myOpenItems, taxDatesOf } from '@entitybook/core/taxes';
import { ChipRow, IconButton, NotAdvice, open, Page, Screen } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { t } from '../../strings';
import { CashSection } from '../components/CashSection';
import { EntityPartsSection } from '../components/EntityPartsSection';
import { IncomeTaxSection } from '../components/IncomeTaxSection';
import { NextPayment } from '../components/NextPayment';
import { TaxDatesSection } from '../components/TaxDatesSection';
import { TaxLinesSection } from '../components/TaxLinesSection';
import { useTaxYear } from '../hooks/useTaxYear';

export function MyTaxesScreen() {
  const portfolio = usePortfolio();
  const today = useToday();
  const { year, chips } = useTaxYear(null);
  const assessments = assessmentsOf(portfolio, null, year);
  const federal = assessments.find(({ jurisdiction }) => jurisdiction === FEDERAL);
  const openExport = () => open(`/export?year=${year}`);
  return (
    <Screen
      title={t('mine')}
      actions={<IconButton icon="share-outline" label={t('export')} onPress={openExport} />}
    >
      <Page>
        <NextPayment items={myOpenItems(portfolio, today)} whoPays={t('whoPays.me')} />
        <ChipRow {...chips} />
        <IncomeTaxSection
          entityId={null}
          year={year}
          assessments={assessments}
          isPlanned={portfolio.owner.personalTaxYears.some((row) => row.year === year)}
        />
        <EntityPartsSection year={year} federal={federal} />
        {federal && <TaxLinesSection assessment={federal} />}
        <TaxDatesSection dates={taxDatesOf(portfolio, null, year)} />
        <CashSection />
        <NotAdvice />
      </Page>
    </Screen>
  );
}
