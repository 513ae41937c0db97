import { checkTaxes, SINGLE_TAX_RECORDS } from '@entitybook/core/taxes';
import type { Feature } from '../feature';

export const taxes: Feature = {
  entityChecks: [{ watches: SINGLE_TAX_RECORDS, check: checkTaxes }],
  ownerChecks: [
    {
      watches: SINGLE_TAX_RECORDS,
      check: async (write) =>
        checkTaxes({
          personalTaxYears: await write.list('personalTaxYears'),
          taxPlans: await write.list('taxPlans', null),
          taxOverrides: await write.list('taxOverrides', null),
          filings: await write.list('filings', null),
        }),
    },
  ],
};
