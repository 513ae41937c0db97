import type { Violation } from '../common';
import type { Row } from '../records';
import { taxAdjective } from './names';

/** For each type of which a payer has one row at most: what the row is, in words. */
const SUBJECTS = {
  entityTaxYears: ({ year }: Row<'entityTaxYears'>) => `Figures for ${year}`,
  personalTaxYears: ({ year }: Row<'personalTaxYears'>) => `Your figures for ${year}`,
  taxPlans: (plan: Row<'taxPlans'>) => `A ${plan.year} ${taxAdjective(plan.jurisdiction)} tax plan`,
  taxOverrides: (row: Row<'taxOverrides'>) => `An override of ${row.figure} for ${row.year}`,
  filings: ({ ruleKey }: Row<'filings'>) => ruleKey && `A filing for ${ruleKey}`,
};

type SingleTaxRecord = keyof typeof SUBJECTS;
export const SINGLE_TAX_RECORDS = Object.keys(SUBJECTS) as SingleTaxRecord[];

/** Two devices can each make a payer's first plan for a year. The second must not win silently. */
export function checkTaxes(rows: {
  [Name in SingleTaxRecord]?: readonly Row<Name>[];
}): Violation[] {
  return SINGLE_TAX_RECORDS.flatMap((name) => {
    const subjectOf = SUBJECTS[name] as (row: Row) => string | null;
    const seen = new Set<string>();
    return (rows[name] ?? []).flatMap((row) => {
      const subject = subjectOf(row);
      if (!subject || seen.size < seen.add(subject).size) return [];
      return {
        code: 'duplicate_tax_record',
        message: `${subject}: already saved. Edit that instead.`,
      };
    });
  });
}
