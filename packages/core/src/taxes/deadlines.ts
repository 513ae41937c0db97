import type { IsoDate } from '../common';
import type { Deadline } from '../deadlines/deadline';
import type { Portfolio } from '../records';
import { amountOwed } from './estimates';

export const taxDeadlines = (portfolio: Portfolio, _today: IsoDate): Deadline[] =>
  portfolio.entities
    .flatMap((records) => records.taxEstimates)
    .filter((estimate) => amountOwed(estimate) !== '0')
    .map((estimate) => ({
      id: `tax-estimate:${estimate.id}`,
      entityId: estimate.entityId,
      kind: 'tax_payment',
      date: estimate.dueDate,
      title: `Q${estimate.quarter} ${estimate.year} estimated tax`,
      amount: amountOwed(estimate),
      link: `/entities/${estimate.entityId}/tax-estimates/${estimate.id}`,
    }));
