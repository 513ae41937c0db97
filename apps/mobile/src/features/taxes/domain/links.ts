import { type Decimal } from '@entitybook/core/common';
import {
  FEDERAL,
  planQuery,
  taxDateLink,
  type DateFigure,
  type Figure,
  type OverrideSlot,
  type PlanKey,
  type TaxDate,
} from '@entitybook/core/taxes';

/** An entity's Taxes tab, or with null my own taxes. */
export const payerLink = (entityId: string | null) =>
  entityId ? `/entities/${entityId}?tab=taxes` : '/my-taxes';

export const yearFormLink = (entityId: string | null, year: number) =>
  entityId ? `/entities/${entityId}/tax-years/${year}` : `/my-taxes/${year}`;

export const stateFiguresLink = (entityId: string, year: number) =>
  `/entities/${entityId}/state-taxes/${year}`;

export const newEstimateLink = (entityId: string) => `/entities/${entityId}/tax-estimates/new`;

export const planFormLink = (key: PlanKey) =>
  key.jurisdiction === FEDERAL
    ? yearFormLink(key.entityId, key.year)
    : `/taxes/state?${planQuery(key)}`;

export const newStateLink = (entityId: string | null, year: number) =>
  planFormLink({ entityId, year, jurisdiction: '' });

export const paymentLink = (key: PlanKey, id: string) =>
  `/taxes/payment?${planQuery(key)}&id=${id}`;

export const newPaymentLink = (key: PlanKey, amount: Decimal = '') =>
  `${paymentLink(key, 'new')}&amount=${amount}`;

export const dateFormLink = (taxDate: TaxDate) =>
  taxDateLink(taxDate).replace('/taxes/date', '/taxes/edit-date');

export function overrideLink(
  figure: Figure | DateFigure,
  { entityId, year, ...slot }: OverrideSlot,
) {
  const query = new URLSearchParams({
    ...(entityId && { entityId }),
    year: String(year),
    figure: slot.figure,
    label: figure.label,
    ...('date' in figure ? { date: figure.date } : { amount: figure.amount.round(2).toFixed() }),
  });
  return `/taxes/override?${query}`;
}
