import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { applyEdits, draftRow, EMPTY_PORTFOLIO } from '@entitybook/core/records';
import { refuseLargeFile, type TableKind } from '@entitybook/core/transfer';
import { previewTable, readSpreadsheet, type TableChoices } from '@entitybook/core/transfer/tables';

/** The app's preview of a file, for an owner who has its entities but none of its rows. */
export async function previewFile(kind: TableKind, path: string, choices?: TableChoices) {
  refuseLargeFile((await stat(path)).size);
  const sheets = await readSpreadsheet(await readFile(path));
  const job = { kind, sheets, choices, newId: randomUUID };
  const alone = await previewTable({ ...job, portfolio: EMPTY_PORTFOLIO });
  if (kind === 'entities') return alone;

  const names = new Set(['The entity', ...alone.rows.flatMap((row) => row.values.entity ?? [])]);
  const saved = [...names].map((name) => ({
    type: 'entities' as const,
    row: draftRow('entities', { id: randomUUID(), name: String(name).slice(0, 120) }),
  }));
  const portfolio = applyEdits(EMPTY_PORTFOLIO, { saved });
  return previewTable({ ...job, portfolio, entityId: saved[0]!.row.id });
}
