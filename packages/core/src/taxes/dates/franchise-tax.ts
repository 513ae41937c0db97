import Big from 'big.js';
import {
  addDays,
  daysBetween,
  formatDate,
  formatMoney,
  formatNumber,
  formatPrice,
  memoize,
  minOf,
  roundToCents,
  sumOf,
  yearOf,
  type WorkingStep,
} from '../../common';
import { delawareShareCounts } from '../../equity';
import type { EntityRecords } from '../../records';
import { calendarYear } from '../calculators/due-dates';
import { delawareFranchiseTax } from '../calculators/delaware';
import { figureMaker, moneyStep, notesIf, stepIfAny, type Figure } from '../figures';
import { inputsFor } from '../income/entity-year';
import { DELAWARE } from '../law/states';

export interface FranchiseTax {
  byAuthorizedShares: Figure;
  /** Null without gross assets, issued shares or a par value. */
  byAssumedPar: Figure | null;
  /** What the assumed-par method saves on the amount in the state's notice. */
  saving: Big;
  tax: Figure;
  /** What is missing before the lower method is known. */
  needs: 'share_classes' | 'gross_assets' | 'issued_shares' | null;
}

/** The year, cut at each change to the authorized shares, with the tax of each part. */
function spansOf(records: EntityRecords, year: number) {
  const { start, end } = calendarYear(year);
  const grossAssets = inputsFor(records, year)?.grossAssets ?? null;
  const changes = [...records.authorizedChanges, ...records.splits]
    .map(({ date }) => date)
    .filter((date) => yearOf(date) === year && date > (records.entity.formationDate ?? start));
  const starts = [...new Set([start, ...changes])].sort();
  return starts.map((from, index) => {
    const next = starts[index + 1] ?? addDays(end, 1);
    const to = addDays(next, -1);
    const { issued, classes } = delawareShareCounts(records, to);
    const capital = {
      grossAssets,
      issued,
      classes: classes.map((each) => ({ ...each, par: each.parValue })),
    };
    return { from, to, days: daysBetween(from, next), capital, ...delawareFranchiseTax(capital) };
  });
}

type Span = ReturnType<typeof spansOf>[number];

function authorizedSteps({ authorized }: Span): WorkingStep[] {
  const { tiers, blockShares, blockTax } = DELAWARE.authorizedShares;
  const scale = tiers.map(({ upTo, tax }) => `${formatMoney(tax)} up to ${formatNumber(upTo)}`);
  const detail = `${scale.join(', ')}, then ${formatMoney(blockTax)} for each further ${formatNumber(blockShares)} or part`;
  return [{ label: 'Authorized shares', value: formatNumber(authorized), detail }];
}

function assumedParSteps({ capital, byAssumedPar, byAuthorizedShares }: Span): WorkingStep[] {
  if (!byAssumedPar)
    return [moneyStep('No shares issued: by authorized shares', byAuthorizedShares)];
  const { assumedPar, assumedParCapital, blocks, noParShares, noParTax } = byAssumedPar;
  return [
    moneyStep('Gross assets', capital.grossAssets ?? 0),
    { label: 'Issued shares', value: formatNumber(capital.issued), detail: 'Treasury included' },
    { label: 'Assumed par', value: formatPrice(assumedPar), detail: 'Assets ÷ issued shares' },
    moneyStep(
      'Assumed par capital',
      assumedParCapital,
      "Each class's authorized shares × the greater of its par and the assumed par",
    ),
    {
      label: 'Millions, rounded up',
      value: formatNumber(blocks),
      detail: `${formatMoney(DELAWARE.assumedPar.blockTax)} each`,
    },
    ...stepIfAny(`Tax on ${formatNumber(noParShares)} no-par shares`, noParTax),
  ];
}

function missingInput(records: EntityRecords, yearEnd: Span): FranchiseTax['needs'] {
  if (records.shareClasses.length === 0) return 'share_classes';
  if (!yearEnd.couldBeLower) return null;
  return yearEnd.capital.grossAssets === null ? 'gross_assets' : 'issued_shares';
}

/** A Delaware corporation's franchise tax for a calendar year, by both methods. */
export const franchiseTaxOf = memoize((records: EntityRecords, year: number): FranchiseTax => {
  const entityId = records.entity.id;
  const figures = figureMaker(records.taxOverrides, { entityId, year, topic: 'delaware' });
  const spans = spansOf(records, year);
  const yearEnd = spans.at(-1)!;
  const daysInYear = spans.reduce((total, { days }) => total + days, 0);

  const method = (
    name: string,
    label: string,
    taxOf: (span: Span) => Big,
    stepsOf: (span: Span) => WorkingStep[],
  ) => {
    const partOf = (span: Span) => taxOf(span).times(span.days).div(daysInYear);
    const prorated = (span: Span) =>
      moneyStep(
        `${formatDate(span.from)} to ${formatDate(span.to)}`,
        partOf(span),
        `${formatMoney(taxOf(span))} × ${span.days} ÷ ${daysInYear} days`,
      );
    return figures.amount(name, label, roundToCents(sumOf(spans.map(partOf))), () => ({
      steps: spans.flatMap((span) => [...stepsOf(span), ...(spans[1] ? [prorated(span)] : [])]),
      source: DELAWARE.source,
      notes: [
        `The tax is at most ${formatMoney(DELAWARE.maximum)}.`,
        ...notesIf(spans[1], "Each part of the year uses the year's gross assets."),
        ...notesIf(
          yearEnd.capital.classes.some(({ par }) => par === null),
          'A class with no par value entered counts as no-par stock.',
        ),
      ],
    }));
  };

  const byAuthorizedShares = method(
    'authorizedShares',
    'Authorized-shares method',
    (span) => span.byAuthorizedShares,
    authorizedSteps,
  );
  const byAssumedPar =
    yearEnd.byAssumedPar &&
    method(
      'assumedPar',
      'Assumed-par method',
      (span) => span.byAssumedPar?.tax ?? span.byAuthorizedShares,
      assumedParSteps,
    );
  const methods = [byAuthorizedShares, ...(byAssumedPar ? [byAssumedPar] : [])];
  const lower = methods.map(({ amount }) => amount).reduce((a, b) => minOf(a, b));
  const tax = figures.amount('tax', 'Franchise tax', lower, () => ({
    steps: methods.map(({ label, amount }) => moneyStep(label, amount)),
    source: DELAWARE.source,
    notes: ["You pay the lower of the two methods. The state's notice shows only the first."],
  }));
  return {
    byAuthorizedShares,
    byAssumedPar,
    saving: byAuthorizedShares.amount.minus(lower),
    tax,
    needs: tax.override ? null : missingInput(records, yearEnd),
  };
});
