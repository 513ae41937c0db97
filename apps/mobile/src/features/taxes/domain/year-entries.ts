import { z } from 'zod';
import { field } from '@entitybook/core/common';
import { recordTypes, type EntityRecords, type Fields } from '@entitybook/core/records';
import { annualizingMonths, latestInputs, type EntityTaxYear } from '@entitybook/core/taxes';

/** What holds from one year to the next until it is changed. */
export function carriedForward(records: EntityRecords, year: number) {
  const earlier = latestInputs(records, year);
  return {
    entityId: records.entity.id,
    year,
    mySharePct: earlier?.mySharePct ?? null,
    incomeKind: earlier?.incomeKind ?? null,
    isServiceBusiness: earlier?.isServiceBusiness ?? false,
    foreignOwned: earlier?.foreignOwned ?? false,
  };
}

export const periodsOf = (passesThrough: boolean, option: EntityTaxYear['annualizingOption']) => [
  ...new Set(annualizingMonths(passesThrough ? 'individual' : 'corporation', option)),
];

/** The form has one field for each period, where the record lists only those that are filled. */
export const actualField = (months: number) => `first${months}`;

export const actualsOf = (inputs: EntityTaxYear | null) =>
  Object.fromEntries(
    (inputs?.profitToDate ?? []).map(({ months, amount }) => [actualField(months), amount]),
  );

export const entityYearSchema = (passesThrough: boolean) =>
  z
    .object({
      inputs: recordTypes.entityTaxYears.fieldsSchema,
      plan: recordTypes.taxPlans.fieldsSchema,
      actuals: z.record(z.string(), field.optional(field.signedDecimal())),
    })
    .transform(({ inputs, plan, actuals }) => {
      const profitToDate = periodsOf(passesThrough, inputs.annualizingOption).flatMap((months) => {
        const amount = actuals[actualField(months)];
        return amount ? { months, amount } : [];
      });
      return { inputs: { ...inputs, profitToDate } satisfies Fields<'entityTaxYears'>, plan };
    });

export const personalYearSchema = z.object({
  inputs: recordTypes.personalTaxYears.fieldsSchema,
  plan: recordTypes.taxPlans.fieldsSchema,
});
