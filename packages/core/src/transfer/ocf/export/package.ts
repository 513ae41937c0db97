import { strToU8, zipSync } from 'fflate';
import { compareDates, groupBy, laterOf, type IsoDate } from '../../../common';
import { ledger } from '../../../equity';
import type { EntityRecords } from '../../../records';
import { checksumOf } from '../vocabulary';
import type { OcfDetails } from './details';
import { grantHistory } from './grant-history';
import {
  classTransactions,
  issuerOf,
  safeTransactions,
  stakeholdersOf,
  stockClassesOf,
  stockPlansOf,
  valuationsOf,
} from './objects';
import type { OcfObject } from './values';

const toJson = (content: object) => strToU8(`${JSON.stringify(content, null, 2)}\n`);

function historyOf(records: EntityRecords, { missingPrice }: OcfDetails, asOf: IsoDate) {
  const entries = ledger(records);
  const splits = entries.filter(({ kind }) => kind === 'split');
  const byGrant = groupBy(entries, ({ grantId }) => grantId);
  const histories = records.grants.map((grant) =>
    grantHistory(
      records,
      grant,
      [...splits, ...(byGrant.get(grant.id) ?? [])],
      asOf,
      missingPrice ?? '0',
    ),
  );
  const transactions = [
    ...classTransactions(records),
    ...histories.flatMap((history) => history.transactions),
    ...records.safes.flatMap((safe) => safeTransactions(records, safe)),
  ].sort((a, b) => compareDates(a.date as IsoDate, b.date as IsoDate));
  const terms = new Map(histories.flatMap(({ terms }) => (terms ? [[terms.id, terms]] : [])));
  return { transactions, vestingTerms: [...terms.values()] };
}

/** The entity's whole cap table as a zipped Open Cap Format 1.2.0 package. */
export function exportOcf(
  records: EntityRecords,
  details: OcfDetails,
  today: IsoDate,
  generatedAt: string,
): Uint8Array {
  // Events entered ahead of their day are included, so the package is dated by the last of them.
  const asOf = ledger(records)
    .filter(({ kind, source }) => kind !== 'expiry' || source.type !== 'grants')
    .reduce((last, { date }) => laterOf(last, date), today);
  const { transactions, vestingTerms } = historyOf(records, details, asOf);

  const files: Record<string, Uint8Array> = {};
  const listed = (name: string, type: string, items: OcfObject[]) => {
    const filepath = `${name}.ocf.json`;
    const bytes = (files[filepath] = toJson({ file_type: `OCF_${type}_FILE`, items }));
    return [{ filepath, md5: checksumOf(bytes) }];
  };
  const manifest = toJson({
    file_type: 'OCF_MANIFEST_FILE',
    ocf_version: '1.2.0',
    as_of: asOf,
    generated_at: generatedAt,
    issuer: issuerOf(records, details),
    stakeholders_files: listed('Stakeholders', 'STAKEHOLDERS', stakeholdersOf(records)),
    stock_classes_files: listed('StockClasses', 'STOCK_CLASSES', stockClassesOf(records, details)),
    stock_plans_files: listed('StockPlans', 'STOCK_PLANS', stockPlansOf(records)),
    stock_legend_templates_files: [],
    vesting_terms_files: listed('VestingTerms', 'VESTING_TERMS', vestingTerms),
    valuations_files: listed('Valuations', 'VALUATIONS', valuationsOf(records)),
    transactions_files: listed('Transactions', 'TRANSACTIONS', transactions),
  });
  return zipSync({ 'Manifest.ocf.json': manifest, ...files });
}
