const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  entitiesPerOwner: 1_000,
  entitiesOnFreePlan: 1,
  rowsOfOneType: 50_000,
  shares: 1e12,
  vestingMonths: 600,
  bodyBytes: MEGABYTE,
  importBytes: 20 * MEGABYTE,
  fileBytes: 25 * MEGABYTE,
} as const;
