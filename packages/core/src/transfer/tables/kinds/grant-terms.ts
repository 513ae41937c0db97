import { isOptionKind, isStockKind, type GrantKind } from '../../../equity';
import { RowError, type RowInFile } from './kind';
import { parseVestingWords } from './vesting-words';

function settleKind({ values, notes }: RowInFile, sharesHeading: string): GrantKind {
  const countsOptions = /option/i.test(sharesHeading);
  const isPlainOption = values.kind === 'option' || (!values.kind && countsOptions);
  if (isPlainOption || (!values.kind && values.exercisePrice && !values.election83bFiled)) {
    notes.push('Read as an NSO, since the file does not name the kind of option');
    return 'nso';
  }
  return (values.kind as GrantKind | null) ?? (/unit/i.test(sharesHeading) ? 'units' : 'stock');
}

function settleVesting({ values }: RowInFile) {
  const { vesting: words } = values;
  delete values.vesting;
  if (!words) return;
  const schedule = parseVestingWords(String(words));
  if (!schedule) {
    throw new RowError(
      `The vesting “${words}” was not understood. Write it like “4 years, 1 year cliff”, or leave that column unused`,
    );
  }
  for (const [key, months] of Object.entries(schedule)) {
    if (months === null) continue;
    if (values[key] != null && Number(values[key]) !== months) {
      throw new RowError(`The vesting “${words}” does not agree with the months beside it`);
    }
    values[key] = months;
  }
}

/** Works out a row's kind, price and vesting from the columns that it has. */
export function settleTerms(row: RowInFile, sharesHeading: string) {
  const { values } = row;
  if (values.status === 'ended' || Number(values.cancelled) > 0 || Number(values.exercised) > 0) {
    throw new RowError(
      'Some of this grant was exercised, cancelled or moved, and the row does not say when. Leave it out and record it under Equity, or import an Open Cap Format package',
    );
  }
  for (const key of ['status', 'cancelled', 'exercised']) delete values[key];

  const kind = settleKind(row, sharesHeading);
  values.kind = kind;
  const [price, otherPrice] = isOptionKind(kind)
    ? ['exercisePrice', 'pricePerShare']
    : ['pricePerShare', 'exercisePrice'];
  if (values[price] == null && values[otherPrice] != null) {
    values[price] = values[otherPrice];
    delete values[otherPrice];
  }
  settleVesting(row);
  if (values.election83bFiled && !isStockKind(kind)) {
    throw new RowError('An option or RSU has no 83(b) election; an early exercise has its own');
  }
}
