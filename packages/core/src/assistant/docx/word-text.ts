import { SaxesParser } from 'saxes';

const CELL_END = ' | ';
const CHARACTERS: Record<string, string> = { tab: '\t', br: '\n', cr: '\n', noBreakHyphen: '-' };
/** Formatting, text that a tracked change took out, and the second copy of each text box. */
const SKIPPED = new Set(['pPr', 'del', 'moveFrom', 'Fallback']);

const localName = (tag: { name: string }) => tag.name.slice(tag.name.indexOf(':') + 1);

/** Gathers the text of one WordprocessingML part. A paragraph or a table row is a line. */
export function wordTextCollector() {
  const parser = new SaxesParser();
  let text = '';
  let isInText = false;
  let skippedDepth = 0;
  let cellDepth = 0;
  let pendingBreak = '';

  function add(characters: string) {
    text += pendingBreak + characters;
    pendingBreak = '';
  }

  parser.on('opentag', (tag) => {
    const name = localName(tag);
    if (skippedDepth || SKIPPED.has(name)) skippedDepth += 1;
    else if (name === 't') isInText = true;
    else if (name === 'tc') cellDepth += 1;
    else if (Object.hasOwn(CHARACTERS, name)) add(CHARACTERS[name]!);
  });

  parser.on('text', (characters) => {
    if (isInText) add(characters);
  });

  parser.on('closetag', (tag) => {
    const name = localName(tag);
    if (skippedDepth) skippedDepth -= 1;
    else if (name === 't') isInText = false;
    else if (name === 'p') pendingBreak ||= cellDepth ? ' ' : '\n';
    else if (name === 'tr') pendingBreak = '\n';
    else if (name === 'tc') {
      cellDepth -= 1;
      // An empty cell keeps its place, so that the next value stays under its heading.
      pendingBreak = (pendingBreak === ' ' ? '' : pendingBreak) + CELL_END;
    }
  });

  return {
    write: (xml: string) => parser.write(xml),
    length: () => text.length,
    text: () => (text ? `${text}\n` : ''),
  };
}
