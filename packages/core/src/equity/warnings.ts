import Big from 'big.js';
import { addMonths, formatDate, formatPrice, indexById } from '../common';
import type { EntityRecords } from '../records';
import { priceOf } from './book/grant-steps';
import { holdingsOn } from './cap-table';
import { kindOf, type Grant } from './schemas';
import { isValuationStale, sharePriceOn } from './valuations';

const NOT_EMPLOYEES: readonly string[] = ['advisor', 'contractor', 'director', 'investor'];
const LONGEST_ISO_MONTHS = 120;

function strikeWarnings(records: EntityRecords, grant: Grant): string[] {
  const price = sharePriceOn(records, grant.shareClassId, grant.grantDate);
  if (!price) return ['No valuation is on record for the grant date to support the strike.'];
  const strike = priceOf(grant);
  const valued = formatDate(price.valuation.date);
  const warnings = [];
  if (strike !== null && new Big(strike).lt(price.pricePerShare)) {
    warnings.push(
      `The ${formatPrice(strike)} strike is below the ${formatPrice(price.pricePerShare)} valuation of ${valued}.`,
    );
  }
  if (isValuationStale(price.valuation.date, grant.grantDate)) {
    warnings.push(`The valuation of ${valued} is over 12 months old on the grant date.`);
  }
  return warnings;
}

/** IRC 422(b) and (c)(5). */
function isoWarnings(records: EntityRecords, grant: Grant): string[] {
  const { memberId, grantDate, expirationDate } = grant;
  const { byMember, total } = holdingsOn(records, grantDate);
  const warnings = [];
  if (NOT_EMPLOYEES.includes(indexById(records.members).get(memberId)?.role ?? '')) {
    warnings.push('ISOs go only to employees, and this person is not listed as one.');
  }
  if ((byMember.get(memberId) ?? 0) * 10 > total) {
    warnings.push('An ISO for a holder of over 10% needs a 110% strike and at most a 5-year term.');
  }
  if (expirationDate && expirationDate > addMonths(grantDate, LONGEST_ISO_MONTHS)) {
    warnings.push('An ISO can last at most 10 years.');
  }
  return warnings;
}

/** What looks wrong with an option, though it can be saved. */
export function grantWarnings(records: EntityRecords, grant: Grant): string[] {
  const kind = kindOf(grant);
  if (kind === 'nso') return strikeWarnings(records, grant);
  return kind === 'iso' ? [...strikeWarnings(records, grant), ...isoWarnings(records, grant)] : [];
}
