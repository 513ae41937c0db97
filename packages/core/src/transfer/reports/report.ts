export type FigureType = 'text' | 'date' | 'count' | 'money' | 'price' | 'percent';

/** A date is `YYYY-MM-DD`, an amount is a decimal, and a percentage runs from 0 to 100. */
export type Figure = string | number | null;

export interface ReportTable {
  title: string;
  columns: { heading: string; type: FigureType }[];
  rows: Figure[][];
  total?: Figure[];
}

/** What a file says, whichever format it is written in. */
export interface Report {
  title: string;
  subtitle: string;
  facts: { label: string; value: string }[];
  tables: ReportTable[];
  notes: string[];
  landscape?: boolean;
}

export type ColumnOf<Item> = [
  heading: string,
  type: FigureType,
  figureOf: (item: Item) => Figure | undefined,
  total?: Figure,
];

/** A table of items; none if there are no items. Columns that give a total make a total row. */
export function tableOf<Item>(
  title: string,
  items: readonly Item[],
  columns: ColumnOf<Item>[],
): ReportTable[] {
  if (items.length === 0) return [];
  const hasTotal = columns.some((column) => column[3] !== undefined);
  return [
    {
      title,
      columns: columns.map(([heading, type]) => ({ heading, type })),
      rows: items.map((item) => columns.map(([, , figureOf]) => figureOf(item) ?? null)),
      total: hasTotal
        ? columns.map((column, index) => (index === 0 ? 'Total' : (column[3] ?? null)))
        : undefined,
    },
  ];
}

export const knownFacts = (facts: [label: string, value: string | null | undefined][]) =>
  facts.flatMap(([label, value]) => (value ? { label, value } : []));
