import { formatPercent } from '@entitybook/core/common';
import type { DirectShare } from '@entitybook/core/ownership';

/** `60%` for 0.6. */
export const formatFraction = (fraction: DirectShare['fraction']) =>
  formatPercent(fraction.times(100));
