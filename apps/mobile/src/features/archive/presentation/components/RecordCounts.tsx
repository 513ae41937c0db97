import { formatNumber } from '@entitybook/core/common';
import { Fact, RowGroup } from '@/components';
import type { ReactNode } from 'react';
import { t } from '../../strings';

interface RecordCountsProps {
  entities: number;
  documents: number;
  /** Of every type, these two included. */
  rows: number;
  /** `Fact`s to show first. */
  children?: ReactNode;
}

export const RecordCounts = ({ entities, documents, rows, children }: RecordCountsProps) => (
  <RowGroup>
    {children}
    <Fact label={t('restore.entities')} value={formatNumber(entities)} />
    <Fact label={t('restore.documents')} value={formatNumber(documents)} />
    <Fact label={t('restore.otherRecords')} value={formatNumber(rows - entities - documents)} />
  </RowGroup>
);
