import { formatDate, formatMoney, type IsoDate } from '../../common';
import type { EntityRecords, Portfolio } from '../../records';
import { taxYearsOf, taxYearSummary, type SummaryLine } from '../../taxes';
import { factSection, line } from './lines';

const MOST_YEARS = 4;

const describeLine = ({ label, amount, date, note }: SummaryLine) =>
  line(label, amount && formatMoney(amount), date && formatDate(date), note);

export function taxSections(portfolio: Portfolio, { entity }: EntityRecords, today: IsoDate) {
  const { years } = taxYearsOf(portfolio, entity.id, today);
  return [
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
