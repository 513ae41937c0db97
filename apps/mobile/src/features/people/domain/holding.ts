import { formatNumber, formatPercent, type IsoDate } from '@entitybook/core/common';
import { capTable, percentOf, usesPercentages } from '@entitybook/core/equity';
import type { Appointment } from '@entitybook/core/people';
import { t } from '../strings';

/** What a member holds in one entity, in words; null if nothing. */
export function holdingOf({ records, member }: Appointment, today: IsoDate) {
  const { holders, totals } = capTable(records, today);
  const holder = holders.find(({ memberId }) => memberId === member.id);
  if (!holder) return null;
  const { issued, outstanding } = holder;
  const percent =
    outstanding > 0 ? formatPercent(percentOf(outstanding, totals.outstanding)) : null;
  if (usesPercentages(records)) return { percent, counts: '' };
  const hasUnits = records.entity.type === 'LLC' || records.entity.type === 'LP';
  const counts = [
    outstanding > 0 &&
      t(hasUnits ? 'page.units' : 'page.shares', { shares: formatNumber(outstanding) }),
    issued > outstanding && t('page.options', { shares: formatNumber(issued - outstanding) }),
  ];
  return { percent, counts: counts.filter(Boolean).join(' and ') };
}
