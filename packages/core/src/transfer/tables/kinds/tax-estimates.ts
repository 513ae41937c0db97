import { parseJurisdiction, isUsState } from '../../../entities/schemas';
import { estimateDueDate } from '../../../taxes';
import { column, entityColumn, RowError, type KindOfTable } from './kind';
import { addOnce } from './known-rows';

const required = { required: true } as const;

export const taxEstimatesTable: KindOfTable = {
  columns: [
    column('year', 'year', 'Year, Tax year, Fiscal year, FY, Yr'),
    column('quarter', 'quarter', 'Quarter, Qtr, Q, Tax quarter, Period, Installment', required),
    column(
      'estIncome',
      'amount',
      'Estimated income, Est income, Income estimate, Estimated taxable income, Estimated profit, Projected income, Taxable income, Net income, Income, Net profit, Profit',
      required,
    ),
    column(
      'ratePct',
      'percent',
      'Rate, Tax rate, Rate pct, Rate percent, Estimated rate, Estimated tax rate, Effective rate, Effective tax rate',
      required,
    ),
    column(
      'paid',
      'amount',
      'Paid, Amount paid, Paid amount, Tax paid, Paid to date, Payment, Payments, Payment made',
    ),
    column(
      'dueDate',
      'date',
      'Due date, Due, Date due, Due on, Due by, Payment due date, Deadline',
    ),
    column('jurisdiction', 'line', 'Jurisdiction, Authority, State'),
    entityColumn(', Company, Company name'),
  ],
  importer({ plan, records, headings }) {
    const add = addOnce(plan, 'taxEstimates', records.taxEstimates, {
      keyOf: ({ year, quarter, jurisdiction }) => `${year} ${quarter} ${jurisdiction}`,
    });
    return {
      add(row) {
        const { values } = row;
        const [quarter, year] = String(values.quarter ?? '').split(' ');
        if (year && values.year && year !== values.year) {
          throw new RowError(`The quarter is in ${year}, but the year is ${values.year}`);
        }
        Object.assign(values, { quarter, year: values.year ?? year, paid: values.paid ?? null });
        const state = parseJurisdiction(String(values.jurisdiction ?? ''));
        if (isUsState(state)) values.jurisdiction = state;
        else if (!headings.dueDate && /^(?:19|2[01])\d\d$/.test(String(values.year))) {
          values.dueDate = estimateDueDate(records, Number(values.year), Number(quarter)).date;
          row.notes.push('The file has no due dates, so the federal one for the quarter is used');
        }
        return add(row, { ...values, entityId: records.entity.id });
      },
    };
  },
};
