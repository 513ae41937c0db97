/** An amount that holds from `from` (a year, or an income) until the next step's. */
type Steps = readonly { from: number; amount: number }[];

export const stepAt = (steps: Steps, value: number) =>
  steps.reduce((amount, step) => (value >= step.from ? step.amount : amount), 0);

/** Checked 2027-01-06. */
export const DELAWARE = {
  source: '8 Del. C. 503, 504 and 391',
  authorizedShares: {
    tiers: [
      { upTo: 5_000, tax: 175 },
      { upTo: 10_000, tax: 250 },
    ],
    blockShares: 10_000,
    blockTax: 85,
  },
  assumedPar: { blockCapital: 1_000_000, blockTax: 400, places: 6 },
  maximum: 200_000,
  reportFee: 50,
  exemptReportFee: 25,
  installmentsFrom: 5_000,
  installments: [
    { month: 6, percent: 40 },
    { month: 9, percent: 20 },
    { month: 12, percent: 20 },
  ],
  corporationDueMonth: 3,
  llcSource: '6 Del. C. 18-1107(b), as HB 400 (2026) amended it',
  llcDueMonth: 6,
  llcTaxByYear: [
    { from: 0, amount: 300 },
    { from: 2026, amount: 400 },
  ],
} as const;

/** Checked 2027-01-06. */
export const CALIFORNIA = {
  corporationSource: 'Franchise Tax Board rates; R&TC 19025',
  cCorporationRatePct: 8.84,
  sCorporationRatePct: 1.5,
  minimumTax: 800,
  /** 30, 40, 0 and 30 percent. */
  cumulativePct: [30, 70, 70, 100],
  llcSource: 'R&TC 17941, 17942 and 17946; SB 180 (2026)',
  llcTax: 800,
  llcTaxDueMonth: 4,
  llcFirstYearTax: [
    { from: 0, amount: 800 },
    { from: 2021, amount: 0 },
    { from: 2024, amount: 800 },
    { from: 2027, amount: 400 },
    { from: 2030, amount: 800 },
  ],
  shortYearDays: 15,
  llcFeeDueMonth: 6,
  llcFeeByReceipts: [
    { from: 250_000, amount: 900 },
    { from: 500_000, amount: 2_500 },
    { from: 1_000_000, amount: 6_000 },
    { from: 5_000_000, amount: 11_790 },
  ],
} as const;
