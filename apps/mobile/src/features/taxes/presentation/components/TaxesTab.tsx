import {
  assessmentsOf,
  inputsFor,
  itemsConcerning,
  owesCaliforniaLlcTax,
  owesFranchiseTax,
  profitOf,
  taxDatesOf,
  taxProfile,
} from '@entitybook/core/taxes';
import { Button, ChipRow, NotAdvice, open, Page, Row, type EntityTabProps } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { stateFiguresLink } from '../../domain/links';
import { t } from '../../strings';
import { useTaxYear } from '../hooks/useTaxYear';
import { EstimatesSection } from './EstimatesSection';
import { FranchiseTaxFacts } from './FranchiseTaxFacts';
import { IncomeTaxSection } from './IncomeTaxSection';
import { NextPayment } from './NextPayment';
import { PassThroughFacts } from './PassThroughFacts';
import { TaxDatesSection } from './TaxDatesSection';

export function TaxesTab({ records, header }: EntityTabProps) {
  const portfolio = usePortfolio();
  const today = useToday();
  const entityId = records.entity.id;
  const { year, chips } = useTaxYear(entityId);
  const { classification, passesThrough } = taxProfile(records, year);
  const isPlanned = profitOf(inputsFor(records, year)) !== null;
  // Simple estimates lead until the entity has a plan in some year.
  const estimatesLead = records.entityTaxYears.every((inputs) => profitOf(inputs) === null);
  return (
    <Page>
      {header}
      <NextPayment
        items={itemsConcerning(portfolio, records, today)}
        whoPays={t(`whoPays.${classification}`)}
      />
      {estimatesLead && <EstimatesSection records={records} />}
      <ChipRow {...chips} />
      <IncomeTaxSection
        entityId={entityId}
        year={year}
        assessments={assessmentsOf(portfolio, entityId, year)}
        isPlanned={isPlanned}
      >
        {isPlanned && passesThrough && <PassThroughFacts records={records} year={year} />}
      </IncomeTaxSection>
      {owesFranchiseTax(records, year) && <FranchiseTaxFacts records={records} year={year} />}
      <TaxDatesSection dates={taxDatesOf(portfolio, entityId, year)}>
        {owesCaliforniaLlcTax(records, year) && (
          <Row
            online
            icon="create-outline"
            tone="accent"
            title={t('form.receipts')}
            meta={t('dates.receiptsHelp')}
            onPress={() => open(stateFiguresLink(entityId, year))}
          />
        )}
      </TaxDatesSection>
      {!estimatesLead && <EstimatesSection records={records} />}
      <Button
        variant="ghost"
        icon="share-outline"
        label={t('export')}
        onPress={() => open(`/export?entityId=${entityId}&year=${year}`)}
      />
      <NotAdvice />
    </Page>
  );
}
