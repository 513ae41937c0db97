import { resolve } from 'node:path';
import { capTable } from '@entitybook/core/equity';
import { KINDS } from '@entitybook/core/transfer/tables';
import { previewFile } from '../../transfer/preview-file';
import { previewPackage } from '../../transfer/preview-package';

export const topics = {
  async table_import({ path, records }, { caseDir }) {
    const { rows } = await previewFile(records, resolve(caseDir, path));
    const empty = Object.fromEntries(KINDS[records].columns.map(({ key }) => [key, null]));
    const wrong = rows.filter(({ status }) => status === 'error');
    return {
      rows: rows
        .filter(({ status }) => status !== 'error')
        .map(({ values }) => ({
          ...empty,
          ...values,
          price: values.pricePerShare ?? values.exercisePrice ?? null,
        })),
      problemLines: [...new Set(wrong.map(({ line }) => line))],
    };
  },

  async ocf_import({ path }, { caseDir }) {
    const { records, asOf, plan } = await previewPackage(resolve(caseDir, path));
    if (plan.problems.length > 0) throw new Error(plan.problems.join(' '));
    const { classes } = capTable(records, asOf);
    return {
      members: records.members.length,
      outstandingByClass: Object.fromEntries(
        classes.map((line) => [line.shareClass.name, line.outstanding]),
      ),
    };
  },
};
