import type { IsoDate } from '../../common';
import type { FilingStatusCode } from '../schemas';

interface StatusAmounts {
  /** The top of each bracket of `BRACKET_RATES` but the last. */
  bracketTops: readonly number[];
  standardDeduction: number;
  qbiThreshold: number;
  qbiPhaseIn: number;
}

export interface FederalYear {
  source: string;
  checked: IsoDate;
  /** The figures were read in a transcription and not in the notice itself. */
  secondhand: boolean;
  corporateRatePct: number;
  socialSecurityWageBase: number;
  qbiMinimum: { deduction: number; activeIncome: number } | null;
  /** The yearly total from which a contractor gets a Form 1099-NEC. */
  contractorThreshold: number;
  /** IRS underpayment rates for the calendar quarters announced so far. */
  underpaymentRatesPct: readonly number[];
  single: StatusAmounts;
  mfj: StatusAmounts;
  mfs: StatusAmounts;
  hoh: StatusAmounts;
}

/** To add a tax year, add its entry here. */
export const FEDERAL_YEARS: Readonly<Record<number, FederalYear>> = {
  2025: {
    source: 'IRS amounts for 2025, as PolicyEngine and Tax-Calculator both record them',
    checked: '2027-01-06',
    secondhand: true,
    corporateRatePct: 21,
    socialSecurityWageBase: 176_100,
    qbiMinimum: null,
    contractorThreshold: 600,
    underpaymentRatesPct: [7, 7, 7, 7],
    single: {
      bracketTops: [11_925, 48_475, 103_350, 197_300, 250_525, 626_350],
      standardDeduction: 15_750,
      qbiThreshold: 197_300,
      qbiPhaseIn: 50_000,
    },
    mfj: {
      bracketTops: [23_850, 96_950, 206_700, 394_600, 501_050, 751_600],
      standardDeduction: 31_500,
      qbiThreshold: 394_600,
      qbiPhaseIn: 100_000,
    },
    mfs: {
      bracketTops: [11_925, 48_475, 103_350, 197_300, 250_525, 375_800],
      standardDeduction: 15_750,
      qbiThreshold: 197_300,
      qbiPhaseIn: 50_000,
    },
    hoh: {
      bracketTops: [17_000, 64_850, 103_350, 197_300, 250_500, 626_350],
      standardDeduction: 23_625,
      qbiThreshold: 197_300,
      qbiPhaseIn: 50_000,
    },
  },
  2026: {
    source: 'IRS Tax Withholding Estimator, 2026 amounts',
    checked: '2027-01-06',
    secondhand: false,
    corporateRatePct: 21,
    socialSecurityWageBase: 184_500,
    qbiMinimum: { deduction: 400, activeIncome: 1_000 },
    contractorThreshold: 2_000,
    underpaymentRatesPct: [7, 6, 7, 7],
    single: {
      bracketTops: [12_400, 50_400, 105_700, 201_775, 256_225, 640_600],
      standardDeduction: 16_100,
      qbiThreshold: 201_750,
      qbiPhaseIn: 75_000,
    },
    mfj: {
      bracketTops: [24_800, 100_800, 211_400, 403_550, 512_450, 768_700],
      standardDeduction: 32_200,
      qbiThreshold: 403_500,
      qbiPhaseIn: 150_000,
    },
    mfs: {
      bracketTops: [12_400, 50_400, 105_700, 201_775, 256_225, 384_350],
      standardDeduction: 16_100,
      qbiThreshold: 201_775,
      qbiPhaseIn: 75_000,
    },
    hoh: {
      bracketTops: [17_700, 67_450, 105_700, 201_750, 256_200, 640_600],
      standardDeduction: 24_150,
      qbiThreshold: 201_750,
      qbiPhaseIn: 75_000,
    },
  },
  2027: {
    source: 'Rev. Proc. 2026-35 and the Social Security notice for 2027',
    checked: '2027-01-06',
    secondhand: true,
    corporateRatePct: 21,
    socialSecurityWageBase: 192_300,
    qbiMinimum: { deduction: 415, activeIncome: 1_030 },
    contractorThreshold: 2_100,
    underpaymentRatesPct: [],
    single: {
      bracketTops: [12_800, 52_025, 109_125, 208_325, 264_550, 661_375],
      standardDeduction: 16_600,
      qbiThreshold: 208_300,
      qbiPhaseIn: 75_000,
    },
    mfj: {
      bracketTops: [25_600, 104_050, 218_250, 416_650, 529_100, 793_650],
      standardDeduction: 33_200,
      qbiThreshold: 416_600,
      qbiPhaseIn: 150_000,
    },
    mfs: {
      bracketTops: [12_800, 52_025, 109_125, 208_325, 264_550, 396_825],
      standardDeduction: 16_600,
      qbiThreshold: 208_325,
      qbiPhaseIn: 75_000,
    },
    hoh: {
      bracketTops: [18_250, 69_650, 109_100, 208_300, 264_550, 661_350],
      standardDeduction: 24_925,
      qbiThreshold: 208_300,
      qbiPhaseIn: 75_000,
    },
  },
};

/** Underpayment rates of the years before the first table. */
export const EARLIER_UNDERPAYMENT_RATES_PCT: Readonly<Record<number, readonly number[]>> = {
  2022: [3, 4, 5, 6],
  2023: [7, 7, 7, 8],
  2024: [8, 8, 8, 8],
};

export const LATEST_TABLE_YEAR = Math.max(...Object.keys(FEDERAL_YEARS).map(Number));

/** A surviving spouse has the joint brackets and deduction, but the single QBI threshold. */
export const amountsFor = (table: FederalYear, status: FilingStatusCode): StatusAmounts =>
  status === 'qss'
    ? { ...table.mfj, qbiThreshold: table.single.qbiThreshold, qbiPhaseIn: table.single.qbiPhaseIn }
    : table[status];

// The amounts below are fixed by statute, and do not change from year to year.

export const BRACKET_RATES_PCT = [10, 12, 22, 24, 32, 35, 37];

/** IRC 1401 and 1402. */
export const SELF_EMPLOYMENT = {
  earningsPct: 92.35,
  floor: 400,
  socialSecurityPct: 12.4,
  medicarePct: 2.9,
};

/** IRC 1401(b)(2) and 3101(b)(2). */
export const ADDITIONAL_MEDICARE = {
  ratePct: 0.9,
  threshold: { single: 200_000, mfj: 250_000, mfs: 125_000, hoh: 200_000, qss: 200_000 },
};

/** IRC 199A. */
export const QBI = { ratePct: 20, wagesPct: 50, wagesWithPropertyPct: 25, propertyPct: 2.5 };

/** IRC 6654. */
export const INDIVIDUAL_ESTIMATES = {
  floor: 1_000,
  currentYearPct: 90,
  highIncomePct: 110,
  highIncomeAgi: { single: 150_000, mfj: 150_000, mfs: 75_000, hoh: 150_000, qss: 150_000 },
  dueMonths: [4, 6, 9, 13],
  annualizingMonths: [3, 5, 8, 12],
};

/** IRC 6655. */
export const CORPORATE_ESTIMATES = {
  floor: 500,
  dueMonths: [4, 6, 9, 12],
  annualizingMonths: { standard: [3, 3, 6, 9], option1: [2, 4, 7, 10], option2: [3, 5, 8, 11] },
};

/** IRC 6072: the month after year end in which a return is due, on its 15th. */
export const RETURN_DUE_MONTH = {
  '1040': 4,
  '1065': 3,
  '1120': 4,
  '1120-S': 3,
  '5472': 4,
  '990': 5,
};
export const EXTENSION_MONTHS = 6;

/** A C corporation's year that ended on June 30 had its own dates if it began before 2026. */
export const JUNE_YEAR_END = { begunBefore: '2026-01-01', dueMonth: 3, extensionMonths: 7 };
