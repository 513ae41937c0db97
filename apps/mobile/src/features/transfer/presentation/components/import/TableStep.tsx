import type { PreviewRow } from '@entitybook/core/transfer/tables';
import { useState } from 'react';
import { ChipRow, PageList } from '@/components';
import type { TableSource } from '../../../data/sources';
import { linkAfterImport } from '../../../domain/import-kind';
import { t } from '../../../strings';
import { useTablePreview } from '../../hooks/useTablePreview';
import { PreviewFrame } from './PreviewFrame';
import { RowPreview } from './RowPreview';
import { TableSummary } from './TableSummary';

const FILTERS = ['error', 'noted', 'new', 'exists', 'left_out'] as const;
type Filter = (typeof FILTERS)[number];

const passes = (row: PreviewRow, filter: Filter) =>
  filter === 'noted' ? row.notes.length > 0 : row.status === filter;

export function TableStep({ source, entityId }: { source: TableSource; entityId?: string }) {
  const editor = useTablePreview(source, entityId);
  const [chosen, setChosen] = useState<Filter | null>(null);
  const { preview } = editor;
  const rows = preview?.rows ?? [];
  const rowsOf = (filter: Filter) => rows.filter((row) => passes(row, filter));
  const filters = FILTERS.flatMap((value) => {
    const count = rowsOf(value).length;
    return count > 0 ? { value, label: t(`filters.${value}`, { count }) } : [];
  });
  const filter = filters.some(({ value }) => value === chosen) ? chosen : null;
  const count = rowsOf('new').length;

  return (
    <PreviewFrame
      state={editor}
      label={t('importRows', { count })}
      done={{ message: t('importedRows', { count }), link: linkAfterImport(source.kind, entityId) }}
    >
      <PageList
        header={
          preview && (
            <>
              <TableSummary source={source} preview={preview} editor={editor} />
              {rows.length > 0 && (
                <ChipRow<Filter | null>
                  label={t('show')}
                  choices={[{ value: null, label: t('all', { count: rows.length }) }, ...filters]}
                  value={filter}
                  onChange={setChosen}
                />
              )}
            </>
          )
        }
        items={(filter ? rowsOf(filter) : rows).map((row, index) => ({
          row,
          key: `${row.line} ${index}`,
        }))}
        keyOf={({ key }) => key}
        renderItem={({ row }) => (
          <RowPreview
            row={row}
            facts={source.libraries.describeValues(source.kind, row.values)}
            onToggle={() => editor.toggleLine(row.line)}
          />
        )}
      />
    </PreviewFrame>
  );
}
