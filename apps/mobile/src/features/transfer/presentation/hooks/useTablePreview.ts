import type { Progress } from '@entitybook/core/transfer';
import type { TableChoices } from '@entitybook/core/transfer/tables';
import { useCallback, useState } from 'react';
import { newId } from '@/infrastructure/crypto';
import { usePortfolio } from '@/infrastructure/store';
import type { TableSource } from '../../data/sources';
import { usePreview } from './usePreview';

/** A table as it is understood, and the ways to correct that. */
export function useTablePreview({ kind, sheets, libraries }: TableSource, entityId?: string) {
  const portfolio = usePortfolio();
  const [choices, setChoices] = useState<TableChoices>({});
  const state = usePreview(
    useCallback(
      (onProgress: Progress) =>
        libraries.previewTable({ kind, sheets, choices, portfolio, entityId, newId, onProgress }),
      [libraries, kind, sheets, choices, portfolio, entityId],
    ),
  );
  const change = (changed: TableChoices) => setChoices({ ...choices, ...changed });
  const { answers, columns = {}, authorized, leftOutLines = [], createMissing = true } = choices;
  return {
    ...state,
    createMissing,
    chooseSheet: (sheet: number) => setChoices({ sheet }),
    answer: (id: string, value: string) => change({ answers: { ...answers, [id]: value } }),
    matchColumn(index: number, key: string | null) {
      const others = Object.entries(columns).filter(([, other]) => other === null || other !== key);
      change({ columns: { ...Object.fromEntries(others), [index]: key } });
    },
    setCreateMissing: (value: boolean) => change({ createMissing: value }),
    authorize: (id: string, shares: number) =>
      change({ authorized: { ...authorized, [id]: shares } }),
    toggleLine(line: number) {
      const others = leftOutLines.filter((other) => other !== line);
      change({ leftOutLines: others.length < leftOutLines.length ? others : [...others, line] });
    },
  };
}

export type TableEditor = ReturnType<typeof useTablePreview>;
