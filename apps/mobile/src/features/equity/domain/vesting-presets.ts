export const VESTING_PRESETS = {
  none: { vestingMonths: null, cliffMonths: null },
  standard: { vestingMonths: 48, cliffMonths: 12 },
  fourYears: { vestingMonths: 48, cliffMonths: null },
  twoYears: { vestingMonths: 24, cliffMonths: null },
} as const;

export type VestingPreset = keyof typeof VESTING_PRESETS;

export const PRESET_NAMES = Object.keys(VESTING_PRESETS) as VestingPreset[];
