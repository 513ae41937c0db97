import { formatNumber, groupBy } from '../../common';
import { findEntity, type Portfolio } from '../../records';
import { refuseManyRows } from '../limits';
import { nameKey } from '../names';
import { PlanBuilder, type ImportPlan, type Progress } from '../plan';
import { columnReaders } from './cells';
import { withRowPerHolding } from './class-columns';
import { KINDS } from './kinds';
import { RowError, type Column, type Importer, type NewClass, type TableKind } from './kinds/kind';
import { findHeadings, layOut, type Layout, type SheetColumn, type SkippedLine } from './layout';
import type { Answers, Question } from './questions';
import { errorsOf, readRow, type PreviewRow } from './rows';
import type { Sheet } from './sheet';

const ROWS_PER_BATCH = 500;
const MOST_LINES_NAMED = 5;

/** The user's corrections. The preview is made again whenever one changes. */
export interface TableChoices {
  sheet?: number;
  /** The field for a column, by its index; null leaves it unused. */
  columns?: Record<number, string | null>;
  answers?: Answers;
  leftOutLines?: number[];
  createMissing?: boolean;
  authorized?: Record<string, number>;
}

interface TableImport {
  kind: TableKind;
  sheets: Sheet[];
  choices?: TableChoices;
  portfolio: Portfolio;
  /** Takes the rows that name no entity. A list of entities needs none. */
  entityId?: string;
  newId(): string;
  onProgress?: Progress;
}

export interface TablePreview {
  sheet: number;
  columns: SheetColumn[];
  rows: PreviewRow[];
  skipped: SkippedLine[];
  questions: Question[];
  notices: string[];
  newHolders: string[];
  newClasses: NewClass[];
  /** Has a problem for as long as any row has an error. */
  plan: ImportPlan;
}

function likeliestSheet(sheets: Sheet[], fields: Column[]): number {
  const matches = sheets.map((sheet) => {
    const { index, matches } = findHeadings(sheet, fields);
    const isFilledIn = matches > 1 && index < sheet.rows.length - 1;
    return isFilledIn ? matches * fields.length : matches;
  });
  return Math.max(0, matches.indexOf(Math.max(...matches)));
}

function layoutProblems({ columns, rows }: Layout, kind: TableKind): string[] {
  if (rows.length === 0) return ['There are no rows to import.'];
  // A first name stands in for a full one.
  const keys = columns.map(({ key }) => (key === 'firstName' ? 'name' : key));
  return KINDS[kind].columns
    .filter(({ required, key }) => required && !keys.includes(key))
    .map(
      ({ heading }) => `No column is matched to “${heading}”. Choose one, or add it to the file.`,
    );
}

function rowProblems(rows: PreviewRow[]): string[] {
  const lines = [
    ...new Set(rows.filter(({ status }) => status === 'error').map(({ line }) => line)),
  ];
  if (lines.length <= 1) return lines.map((line) => `Line ${line} has an error.`);
  const more = lines.length - MOST_LINES_NAMED;
  const rest = more > 0 ? ` and ${formatNumber(more)} more` : '';
  return [`Lines ${lines.slice(0, MOST_LINES_NAMED).join(', ')}${rest} have errors.`];
}

/** Finds the importer of the entity that a row names, or else of the chosen one. */
function importersOf(job: TableImport, plan: PlanBuilder, headings: Record<string, string>) {
  const {
    kind,
    portfolio,
    entityId,
    choices: { authorized = {}, createMissing = true } = {},
  } = job;
  const byName = groupBy(portfolio.entities, ({ entity }) => nameKey(entity.name));
  const chosen = findEntity(portfolio, entityId);
  const importers = new Map<string | undefined, Importer>();
  const importerFor = ({ values: { entity: name } }: PreviewRow) => {
    const named = name ? (byName.get(nameKey(String(name))) ?? []) : [chosen];
    const records = named.includes(chosen) ? chosen : named.length === 1 ? named[0] : undefined;
    if (!records && kind !== 'entities') {
      throw new RowError(name ? `No single entity of yours is named ${name}` : 'Choose an entity');
    }
    const id = records?.entity.id;
    const setting = { plan, records: records!, headings, authorized, createMissing };
    if (!importers.has(id)) importers.set(id, KINDS[kind].importer(setting));
    return importers.get(id)!;
  };
  return { importers, importerFor };
}

/** Reads a table as `kind`, and plans the write that would import it. Nothing is saved. */
export async function previewTable(job: TableImport): Promise<TablePreview> {
  const { kind, sheets, choices = {}, onProgress } = job;
  const fields = KINDS[kind].columns;
  const sheetIndex = choices.sheet ?? likeliestSheet(sheets, fields);
  const asSaved = sheets[sheetIndex] ?? { name: '', rows: [], notices: [] };
  const sheet = kind === 'grants' ? withRowPerHolding(asSaved) : asSaved;
  const layout = layOut(sheet, fields, choices.columns);
  refuseManyRows(layout.rows.length);
  const problems = layoutProblems(layout, kind);

  const leftOut = new Set(choices.leftOutLines);
  const answers = choices.answers ?? {};
  const { readers, questions, notices } = columnReaders(layout, fields, sheet.separator, answers);
  const headings = Object.fromEntries(readers.map(({ column, heading }) => [column.key, heading]));
  const builder = new PlanBuilder(job.portfolio, job.newId);
  const { importers, importerFor } = importersOf(job, builder, headings);

  const rows: PreviewRow[] = [];
  for (const sheetRow of layout.rows) {
    if (rows.length % ROWS_PER_BATCH === 0) await onProgress?.(rows.length, layout.rows.length);
    const row = readRow(sheetRow, readers, layout.width);
    rows.push(row);
    if (leftOut.has(row.line)) row.status = 'left_out';
    else if (problems.length > 0) row.errors.push(...problems);
    else if (row.errors.length === 0) {
      try {
        row.status = importerFor(row).add(row);
      } catch (error) {
        row.errors.push(...errorsOf(error, row, fields));
      }
    }
  }

  const created = [...importers.values()].flatMap((importer) => importer.finish?.() ?? []);
  const plan = builder.finish();
  if (problems.length === 0) problems.push(...rowProblems(rows));
  const others = sheets.filter(
    (other) => other !== asSaved && findHeadings(other, fields).matches > 1,
  );
  if (others.length > 0) {
    const names = others.map(({ name }) => `“${name}”`).join(', ');
    notices.push(`Only the sheet “${sheet.name}” was read. Import ${names} separately.`);
  }
  return {
    sheet: sheetIndex,
    columns: layout.columns,
    rows,
    skipped: layout.skipped,
    questions,
    notices: [...sheet.notices, ...notices],
    newHolders: created.flatMap(({ newHolders }) => newHolders),
    newClasses: created.flatMap(({ newClasses }) => newClasses),
    plan: { ...plan, problems: [...problems, ...plan.problems] },
  };
}
