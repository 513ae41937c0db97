import { formatDate, formatMoney, formatPercent } from '../../common';
import type { EntityRecords } from '../../records';
import { amountOwed } from '../../taxes';
import { line, section } from './lines';

export const taxSections = (records: EntityRecords): string[] => [
  section('Tax estimates, last entered first', [...records.taxEstimates].reverse(), (estimate) =>
    line(
      `${estimate.year} Q${estimate.quarter}`,
      `income ${formatMoney(estimate.estIncome)}`,
      `rate ${formatPercent(estimate.ratePct)}`,
      `paid ${formatMoney(estimate.paid)}`,
      `owed ${formatMoney(amountOwed(estimate))}`,
      estimate.dueDate && `due ${formatDate(estimate.dueDate)}`,
    ),
  ),
];
