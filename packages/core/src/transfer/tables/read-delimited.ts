import Papa from 'papaparse';
import { refuseManyRows, UnreadableFileError } from '../limits';
import { countKnownHeadings } from './headings';
import { isFilled, SPARE_ROWS, tidy, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = ['\t', ',', ';', '|'];

/** Title rows and decimal commas mislead a count of separators, so the headings decide first. */
function separatorOf(text: string): string {
  const sample = text.slice(0, 20_000);
  const headingCounts = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SPARE_ROWS });
    return Math.max(0, ...data.map(countKnownHeadings));
  });
  const most = Math.max(...headingCounts);
  if (most > 0) return SEPARATORS[headingCounts.indexOf(most)]!;
  const guess = { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy' } as const;
  return Papa.parse(sample, guess).meta.delimiter;
}

export function readDelimited(typed: string): Sheet {
  const text = typed.replace(/\r\n?/g, '\n');
  const separator = separatorOf(text);
  // A space before an opening quote would make the quote part of the text.
  const spaceBeforeQuote = new RegExp(`([${separator}]) +(?="(?!"[^${separator}\n]))`, 'g');

  const rows: SheetRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text.replace(spaceBeforeQuote, '$1'), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) {
        throw new UnreadableFileError(
          `Line ${line} has a quotation mark that is not closed at the end of its cell. Remove it, or save the file as .xlsx.`,
        );
      }
      const cells = data.map(tidy);
      if (cells.some(isFilled)) refuseManyRows(rows.push({ line, cells }) - SPARE_ROWS);
      line += data.join('').split('\n').length;
    },
  });
  return { name: '', rows, separator, notices: [] };
}
