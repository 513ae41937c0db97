import { jurisdictionName } from '../entities/schemas';
import { FEDERAL, type FilingStatusCode, type IncomeKind } from './schemas';

export const FILING_STATUS_NAMES: Record<FilingStatusCode, string> = {
  single: 'Single',
  mfj: 'Married filing jointly',
  mfs: 'Married filing separately',
  hoh: 'Head of household',
  qss: 'Qualifying surviving spouse',
};

export const INCOME_KIND_NAMES: Record<IncomeKind, string> = {
  self_employment: 'Self-employment income',
  s_corporation: 'S-corporation income',
  passive: 'Passive income',
};

export const taxJurisdictionName = (jurisdiction: string) =>
  jurisdiction === FEDERAL ? 'Federal' : jurisdictionName(jurisdiction);

/** As it reads inside a sentence: "federal" or "California". */
export const taxAdjective = (jurisdiction: string) =>
  jurisdiction === FEDERAL ? 'federal' : jurisdictionName(jurisdiction);

const PAYEES: Record<string, string> = {
  [FEDERAL]: 'the IRS',
  CA: 'the California Franchise Tax Board',
};

export const payeeOf = (jurisdiction: string) =>
  PAYEES[jurisdiction] ?? jurisdictionName(jurisdiction);
