import { formatDate, formatMoney, formatNumber, formatPercent, formatPrice } from '../../common';
import type { PdfBlock, PdfDocument } from '../../pdf';
import type { Figure, FigureType, Report, ReportTable } from './report';

const FORMATS: Record<FigureType, (figure: string) => string> = {
  text: String,
  date: formatDate,
  count: formatNumber,
  money: formatMoney,
  price: formatPrice,
  percent: formatPercent,
};

export const printed = (figure: Figure, type: FigureType) =>
  figure === null ? '' : FORMATS[type](String(figure));

function tableBlocks({ title, columns, rows, total }: ReportTable): PdfBlock[] {
  // On paper a column with nothing in it only takes room.
  const shown = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ index }) => rows.some((row) => row[index] !== null));
  const line = (row: Figure[]) =>
    shown.map(({ type, index }) =>
      printed(row[index] ?? null, row === total && index === 0 ? 'text' : type),
    );
  return [
    { kind: 'heading', text: title },
    {
      kind: 'table',
      columns: shown.map(({ heading, type }) => ({
        heading,
        align: type === 'text' || type === 'date' ? 'left' : 'right',
      })),
      rows: rows.map(line),
      total: total && line(total),
    },
  ];
}

export const toPdfDocument = ({
  title,
  subtitle,
  facts,
  tables,
  notes,
  landscape,
}: Report): PdfDocument => ({
  title,
  subtitle,
  landscape,
  footer: 'Prepared with Entity Book from the owner’s records. Not legal or tax advice.',
  blocks: [
    { kind: 'facts', facts },
    ...tables.flatMap(tableBlocks),
    ...notes.map((text) => ({ kind: 'paragraph', text, small: true }) as const),
  ],
});
