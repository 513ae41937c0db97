import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayOfMonth, isBusinessDay, roundToCents, sumOf } from '../../common';
import * as tax from '.';

const cents = (amount) => roundToCents(amount).toNumber();
const dates = (dues) => dues.map(({ date }) => date);
const seeded = { seed: 5, numRuns: 200 };
const money = fc.integer({ min: 0, max: 1e10 }).map((inCents) => new Big(inCents).div(100));

describe('published figures', () => {
  test('estimated tax dates', () => {
    expect(dates(tax.estimatedDueDates('individual', '2022-01-01'))).toEqual([
      '2022-04-18',
      '2022-06-15',
      '2022-09-15',
      '2023-01-17',
    ]);
    expect(dates(tax.estimatedDueDates('corporation', '2012-01-01'))).toEqual([
      '2012-04-17',
      '2012-06-15',
      '2012-09-17',
      '2012-12-17',
    ]);
  });

  test.each([
    ['1040', '2021-12-31', '2022-04-18', '2022-10-17'],
    ['1065', '2024-12-31', '2025-03-17', '2025-09-15'],
    ['1120-S', '2025-12-31', '2026-03-16', '2026-09-15'],
    ['5472', '2025-12-31', '2026-04-15', '2026-10-15'],
  ])('Form %s for the year to %s', (form, yearEnd, ...expected) => {
    const { due, extended } = tax.returnDueDates(form, yearEnd);
    expect(dates([due, extended])).toEqual(expected);
  });

  test('Form 3921 for 2017', () => {
    expect(dates(Object.values(tax.informationReturnDates('2017-12-31')))).toEqual([
      '2018-01-31',
      '2018-02-28',
      '2018-04-02',
    ]);
  });

  test('the examples of Publication 505', () => {
    const harbor = tax.individualSafeHarbor({
      currentYearTax: 71_253,
      priorYearTax: 42_581,
      priorYearAgi: 180_000,
    });
    expect(harbor.requiredAnnualPayment.round().toNumber()).toBe(46_839);
    const installments = tax.requiredInstallments({
      payer: 'individual',
      requiredAnnualPayment: 4_100,
    });
    expect(cents(tax.catchUpAmount(installments, 3, 900))).toBe(2_175);
  });

  test.each([
    [2026, 'single', 640_600, 192_979.25],
    [2026, 'mfj', 768_700, 206_583.5],
    [2026, 'hoh', 640_600, 191_171],
    [2027, 'single', 661_375, 199_237.75],
    [2027, 'mfs', 396_825, 106_645.25],
    [2027, 'hoh', 661_350, 197_360],
  ])('%i %s tax at the top bracket', (year, status, income, expected) => {
    expect(cents(tax.bracketTax(tax.FEDERAL_YEARS[year], status, income).tax)).toBe(expected);
  });

  test.each([
    [900, 127],
    [18_000, 2_543],
    [50_000, 7_065],
  ])("the IRS estimator's self-employment tax on %i", (profit, expected) => {
    const { tax: owed } = tax.selfEmploymentTax(tax.FEDERAL_YEARS[2026], profit);
    expect(owed.round().toNumber()).toBe(expected);
  });

  test.each([
    [{ qbi: 100_000 }, 81_000, 157_500, 50_000, 16_200],
    [{ qbi: 1_000_000 }, 980_000, 157_500, 50_000, 0],
    [{ qbi: 300_000, w2Wages: 40_000 }, 375_000, 315_000, 100_000, 36_000],
    [{ qbi: 300_000, w2Wages: 40_000, isService: true }, 375_000, 315_000, 100_000, 14_400],
  ])('Reg. 1.199A-1: %o', (business, taxableIncomeBeforeQbi, threshold, phaseInRange, expected) => {
    const input = { businesses: [business], taxableIncomeBeforeQbi, threshold, phaseInRange };
    expect(cents(tax.qbiDeduction(input).deduction)).toBe(expected);
  });

  test("Delaware's examples", () => {
    expect([10_005, 100_000, 10_000_000].map(tax.authorizedSharesTax)).toEqual([
      335, 1_015, 85_165,
    ]);
    const classes = [
      { authorized: 1_000_000, par: 1 },
      { authorized: 250_000, par: 5 },
    ];
    const { byAssumedPar } = tax.delawareFranchiseTax({
      grossAssets: 1e6,
      issued: 485_000,
      classes,
    });
    expect(byAssumedPar.assumedParCapital.toNumber()).toBe(3_311_856);
    expect(byAssumedPar.tax.toNumber()).toBe(1_600);
  });

  test("California's LLC fee and first year", () => {
    expect([249_999.99, 250_000, 499_999, 1e6, 5e6].map(tax.californiaLlcFee)).toEqual([
      0, 900, 900, 6_000, 11_790,
    ]);
    expect(tax.californiaLlcFirstYear({ formed: '2020-06-18' }).due.date).toBe('2020-09-15');
  });
});

describe('edges', () => {
  test('the June 30 rule ends with years that began before 2026', () => {
    expect(tax.returnDueDates('1120', '2026-06-30').due.date).toBe('2026-09-15');
    expect(tax.returnDueDates('1120', '2027-06-30').due.date).toBe('2027-10-15');
  });

  test("a large corporation makes up its first installment's saving in the second", () => {
    const harbor = tax.corporateSafeHarbor({
      currentYearTax: 400_000,
      priorYearTax: 200_000,
      largeCorporation: true,
    });
    expect(tax.requiredInstallments({ payer: 'corporation', ...harbor }).map(cents)).toEqual([
      50_000, 150_000, 100_000, 100_000,
    ]);
  });

  test('a new corporation pays nothing before its fourth month', () => {
    const skipped = (began) => tax.installmentsSkipped(tax.calendarYear(2027), began);
    expect(['2027-01-06', '2027-03-20', '2027-09-01', '2027-09-02'].map(skipped)).toEqual([
      0, 1, 3, 4,
    ]);
  });

  test("interest follows each quarter's rate and stops at the return", () => {
    const late = {
      yearEnd: '2025-12-31',
      amount: 10_000,
      dueDate: '2025-09-15',
      paidDate: '2026-08-01',
    };
    expect(cents(tax.underpaymentInterest({ ...late, payer: 'individual' }).interest)).toBe(406.58);
    expect(cents(tax.underpaymentInterest({ ...late, payer: 'corporation' }).interest)).toBe(
      402.47,
    );
  });

  test('no-par stock cannot use the assumed-par method', () => {
    const result = tax.delawareFranchiseTax({
      grossAssets: 1,
      issued: 1,
      classes: [{ authorized: 100_000, par: 0 }],
    });
    expect([result.byAssumedPar, cents(result.tax)]).toEqual([null, 1_015]);
  });

  test('a passive loss does not offset wages', () => {
    const owner = {
      filingStatus: 'single',
      wages: 90_000,
      businesses: [{ income: { passive: -30_000 } }],
    };
    expect(cents(tax.ownerFederalTax(tax.FEDERAL_YEARS[2026], owner).lines.agi)).toBe(90_000);
  });

  test('only the newest year may lack underpayment rates, since they are read as one series', () => {
    const counts = Object.values(tax.FEDERAL_YEARS).map(
      (table) => table.underpaymentRatesPct.length,
    );
    expect(counts.join('')).toMatch(/^4*[0-3]?0*$/);
  });
});

describe('properties', () => {
  test('installments sum to the year to the cent, and none is negative', () => {
    const property = fc.property(money, fc.integer({ min: 0, max: 3 }), (year, skipped) => {
      const federal = tax.requiredInstallments({
        payer: 'corporation',
        requiredAnnualPayment: year,
        skipped,
      });
      return [federal, tax.californiaInstallments(year, 800)].every(
        (parts) =>
          sumOf(parts).eq(year) && parts.every((part) => part.gte(0) && part.round(2).eq(part)),
      );
    });
    fc.assert(property, seeded);
  });

  test('no date that rolls falls on a weekend or holiday', () => {
    const forms = fc.constantFrom(...Object.keys(tax.RETURN_DUE_MONTH));
    const property = fc.property(fc.integer({ min: 0, max: 600 }), forms, (month, form) => {
      const start = dayOfMonth(2015, month, 1);
      const { due, extended } = tax.returnDueDates(form, dayOfMonth(2015, month + 11, 31));
      return [
        ...tax.estimatedDueDates('individual', start),
        ...tax.estimatedDueDates('corporation', start),
        ...Object.values(tax.informationReturnDates(start)),
        due,
        extended,
      ].every(({ nominal, date }) => isBusinessDay(date) && date >= nominal);
    });
    fc.assert(property, seeded);
  });
});
