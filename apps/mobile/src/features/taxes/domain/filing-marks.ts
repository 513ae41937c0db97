import type { IsoDate } from '@entitybook/core/common';
import type { Change, Fields } from '@entitybook/core/records';
import { taxJurisdictionName, type TaxDate } from '@entitybook/core/taxes';

export type Mark = 'done' | 'extended' | 'not_applicable' | 'reopen' | 'reset';
type FilingFields = Partial<Fields<'filings'>>;

/** The Filing that stands in for a generated date, before it is marked. */
export const filingFor = (taxDate: TaxDate): FilingFields => ({
  entityId: taxDate.entityId,
  ruleKey: taxDate.ruleKey,
  title: taxDate.title,
  kind: taxDate.kind === 'tax_payment' ? 'franchise_tax' : 'other',
  jurisdiction:
    taxDate.jurisdiction.length === 2
      ? taxDate.jurisdiction
      : taxJurisdictionName(taxDate.jurisdiction),
  dueDate: taxDate.date,
});

export function marksFor({ state, filing, extendedDate, date, ruleDate }: TaxDate): Mark[] {
  if (state === 'done' || state === 'not_applicable') return ['reopen'];
  const canExtend = extendedDate && !filing?.extended;
  return [
    'done',
    ...(canExtend ? (['extended'] as const) : []),
    'not_applicable',
    ...(date === ruleDate ? [] : (['reset'] as const)),
  ];
}

export function markChange(taxDate: TaxDate, mark: Mark, today: IsoDate, newId: string): Change {
  const { filing, extendedDate, ruleDate } = taxDate;
  const fieldsByMark: Record<Mark, FilingFields> = {
    done: { status: 'filed', filedDate: today },
    extended: { extended: true, dueDate: extendedDate },
    not_applicable: { notApplicable: true },
    reopen: { status: 'upcoming', filedDate: null, notApplicable: false },
    reset: { extended: false, dueDate: ruleDate },
  };
  const fields = fieldsByMark[mark];
  return filing
    ? { op: 'update', type: 'filings', id: filing.id, version: filing.version, fields }
    : { op: 'create', type: 'filings', id: newId, fields: { ...filingFor(taxDate), ...fields } };
}
