import { foldText } from '../../common';
import { KINDS } from './kinds';
import type { Column } from './kinds/kind';
import type { Cell } from './sheet';

// Only a note that leaves the values as they are is dropped: "(thousands)" or "(EUR)" is not.
const HARMLESS_NOTE =
  /[([](?:in )?(?:us ?\$|\$|%|#|usd|dollars|optional|required|y(?:es)?\/no?|[mdy]{1,4}(?:[/.-][mdy]{1,4}){2})[)\]]/g;

/** Letters and digits alone: `Share_Class*` and `share class` are one word. */
export const wordKey = (text: Cell) =>
  foldText(String(text).normalize('NFKC'))
    .replace(HARMLESS_NOTE, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const spellingsOf = (column: Column) => [column.heading, ...column.synonyms].map(wordKey);

const KNOWN_HEADINGS = new Set(
  Object.values(KINDS).flatMap(({ columns }) => columns.flatMap(spellingsOf)),
);

export const countKnownHeadings = (cells: Cell[]) =>
  cells.filter((cell) => KNOWN_HEADINGS.has(wordKey(cell))).length;

/** The field of each heading, or null. Of two headings for one field, the closer name wins. */
export function matchHeadings(cells: Cell[], columns: Column[]): (string | null)[] {
  const words = cells.map(wordKey);
  const keys: (string | null)[] = cells.map(() => null);
  for (const column of columns) {
    const index = spellingsOf(column)
      .map((spelling) => words.findIndex((word, at) => word === spelling && !keys[at]))
      .find((found) => found >= 0);
    if (index !== undefined) keys[index] = column.key;
  }
  return keys;
}
