import { formatDate, formatMoney, formatNumber, type IsoDate } from '../../common';
import type { EntityRecords, Portfolio } from '../../records';
import { amountOwed, taxYearsOf, taxYearSummary, type SummaryLine } from '../../taxes';
import { factSection, line, section } from './lines';

const MOST_YEARS = 4;

const describeLine = ({ label, amount, date, note }: SummaryLine) =>
  line(label, amount && formatMoney(amount), date && formatDate(date), note);

export function taxSections(
  portfolio: Portfolio,
  { entity, taxEstimates }: EntityRecords,
  today: IsoDate,
) {
  const { years } = taxYearsOf(portfolio, entity.id, today);
  return [
    section('Quarterly estimates, last entered first', [...taxEstimates].reverse(), (estimate) =>
      line(
        `${estimate.year} Q${estimate.quarter}, ${estimate.jurisdiction}`,
        `income ${formatMoney(estimate.estIncome)}`,
        `rate ${formatNumber(estimate.ratePct)}%`,
        `paid ${formatMoney(estimate.paid)}`,
        `owed ${formatMoney(amountOwed(estimate))}`,
      ),
    ),
    ...years
      .slice(0, MOST_YEARS)
      .flatMap((year) =>
        taxYearSummary(portfolio, entity.id, year, today).map(({ heading, lines, notes }) =>
          factSection(`Tax year ${year}: ${heading}`, [...lines.map(describeLine), ...notes]),
        ),
      ),
    factSection('Tax years that are not listed here', years.slice(MOST_YEARS).map(String)),
  ];
}
