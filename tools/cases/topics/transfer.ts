import { resolve } from 'node:path';
import { KINDS } from '@entitybook/core/transfer/tables';
import { previewFile } from '../../transfer/preview-file';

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
};
