import {
  formatDate,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
  type IsoDate,
} from '../../common';
import {
  capTable,
  electionIncome,
  electionsOf,
  GRANT_KIND_NAMES,
  isRunning,
  kindOf,
  memberName,
  ownershipView,
  percentOf,
  safeStatus,
  usesPercentages,
  valuationHistory,
  type ShareBasis,
} from '../../equity';
import type { EntityRecords } from '../../records';
import { factSection, inWords, labelled, line, section } from './lines';

function capTableSections(records: EntityRecords, today: IsoDate): string[] {
  const { totals, classes, holders, pools } = capTable(records, today);
  const percent = (shares: number, basis: ShareBasis) =>
    formatPercent(percentOf(shares, totals[basis]));
  if (usesPercentages(records)) {
    return [
      section('Owners', holders, (owner) => `${owner.name}: ${percent(owner.issued, 'issued')}`),
    ];
  }
  if (classes.length === 0) return [];

  const stake = (shares: number, basis: ShareBasis) =>
    `${formatNumber(shares)} (${percent(shares, basis)})`;
  return [
    factSection('Cap table totals', [
      `Issued (all grants, options included, less what came back): ${formatNumber(totals.issued)}`,
      `Outstanding (shares actually held): ${formatNumber(totals.outstanding)}`,
      `Fully diluted (issued plus the unallocated pool): ${formatNumber(totals.fullyDiluted)}`,
    ]),
    section('Share classes', classes, ({ shareClass, authorized, issued, available }) =>
      line(
        shareClass.name,
        `authorized ${formatNumber(authorized)}`,
        `issued ${formatNumber(issued)}`,
        `available ${formatNumber(available)}`,
        shareClass.parValue && `par ${formatPrice(shareClass.parValue)}`,
      ),
    ),
    section('Holders, largest first', holders, (holder) =>
      line(
        holder.name,
        `issued ${stake(holder.issued, 'issued')}`,
        `outstanding ${stake(holder.outstanding, 'outstanding')}`,
        `fully diluted ${stake(holder.fullyDiluted, 'fullyDiluted')}`,
        `vested ${formatNumber(holder.vested)}`,
        `unvested ${formatNumber(holder.issued - holder.vested)}`,
      ),
    ),
    section('Option pools', pools, ({ reserved, granted, available }) =>
      line(
        `reserved ${formatNumber(reserved)}`,
        `granted ${formatNumber(granted)}`,
        `available ${formatNumber(available)}`,
      ),
    ),
    section('Grants as first made, before later events', records.grants, (grant) =>
      line(
        `${formatDate(grant.grantDate)}: ${memberName(records, grant.memberId)}`,
        `${formatNumber(grant.shares)} ${GRANT_KIND_NAMES[kindOf(grant)]}`,
        grant.exercisePrice && `strike ${formatPrice(grant.exercisePrice)}`,
        Boolean(grant.vestingMonths) && `vests over ${grant.vestingMonths} months`,
        Boolean(grant.cliffMonths) && `${grant.cliffMonths}-month cliff`,
      ),
    ),
  ];
}

function safeSections(records: EntityRecords, today: IsoDate): string[] {
  if (records.safes.length === 0) return [];
  const { stakes } = ownershipView(records, today, 'withSafes');
  return [
    section('SAFEs', records.safes, (safe) =>
      line(
        `${formatDate(safe.date)}: ${memberName(records, safe.memberId)}`,
        formatMoney(safe.amount),
        safe.postMoneyCap && `post-money cap ${formatMoney(safe.postMoneyCap)}`,
        safeStatus(records, safe, today),
      ),
    ),
    section(
      'Estimated ownership, fully diluted with open SAFEs at their caps',
      stakes.some(({ kind }) => kind === 'safe') ? stakes : [],
      ({ name, percent }) => `${name}: ${formatPercent(percent)}`,
    ),
  ];
}

export const equitySections = (records: EntityRecords, today: IsoDate): string[] => [
  section('83(b) elections', electionsOf(records, today), (election) => {
    const { holderName, shares, state, daysLeft, row } = election;
    const income = electionIncome(records, election)?.income;
    return line(
      `${holderName}, ${formatNumber(shares)} transferred ${formatDate(election.transferDate)}`,
      labelled('status', state === 'grace' ? 'past day 30 but still timely' : inWords(state)),
      isRunning(state) && daysLeft > 0 && `days left to day 30: ${daysLeft}`,
      `day 30: ${formatDate(election.day30)}`,
      `last timely day: ${formatDate(election.lastTimelyDay)}`,
      row.election83bFiled && `filed ${formatDate(row.election83bFiled)}`,
      income && `income if elected: ${formatMoney(income)}`,
    );
  }),
  ...capTableSections(records, today),
  ...safeSections(records, today),
  section('Valuations, newest first', valuationHistory(records.valuations), (valuation) =>
    line(
      formatDate(valuation.date),
      `${formatPrice(valuation.pricePerShare)} a share`,
      valuation.method,
    ),
  ),
];
