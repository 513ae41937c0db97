import type { ReviewResult } from './review-results';

const WRAPPING_MARKS = /^[\s"“”]+|[\s"“”]+$/g;
// A match must not stop inside a word or a number: "$1,000" is not in "$1,000,000".
const ENDS_INSIDE = /(?:[\p{Script=Latin}\d]\0[\p{Script=Latin}\d]|\d\0[.,]\d|\d[.,]\0\d)/u;

/** Evens out what typesetting changes: ligatures, curly quotes, dashes, case and line breaks. */
const comparable = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\0\u00ad\u200b]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/- /g, '-')
    .toLowerCase();

function contains(text: string, passage: string): boolean {
  const isCut = (at: number) =>
    ENDS_INSIDE.test(`${text.slice(Math.max(0, at - 2), at)}\0${text.slice(at, at + 2)}`);
  for (let at = text.indexOf(passage); at >= 0; at = text.indexOf(passage, at + 1)) {
    if (!isCut(at) && !isCut(at + passage.length)) return true;
  }
  return false;
}

/** The review with every quote that is not in the text taken out. The finding itself stays. */
export function keepTrueQuotes(result: ReviewResult, text: string): ReviewResult {
  const source = comparable(text);
  const checked = <Finding extends { quote: string | null }>(findings: Finding[]) =>
    findings.map((finding) => {
      const quote = finding.quote?.replace(WRAPPING_MARKS, '') ?? '';
      const passage = comparable(quote).trim();
      return { ...finding, quote: passage && contains(source, passage) ? quote : null };
    });

  switch (result.kind) {
    case 'contract':
      return {
        ...result,
        keyTerms: checked(result.keyTerms),
        flaggedClauses: checked(result.flaggedClauses),
      };
    case 'tax_form':
      return { ...result, amounts: checked(result.amounts) };
    case 'filing':
      return { ...result, actions: checked(result.actions) };
  }
}
