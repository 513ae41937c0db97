import type { VaultDocument } from './schemas';

export type DocumentCategory = VaultDocument['category'];

/** The first match wins. */
const NAME_HINTS: [DocumentCategory, RegExp][] = [
  ['operating_agreement', /\b(operating|llc|partnership) agreement/],
  ['bylaws', /\bby ?laws?\b/],
  ['ein_letter', /\b(ein|cp ?575|147 ?c|ss ?4)\b/],
  [
    'articles',
    /\b(articles|charter|(certificate|cert) of (incorporation|formation|organization))\b/,
  ],
  ['filing', /\b(annual report|statement of information|boi|83 ?b|franchise|filing)\b/],
  ['tax', /\b(tax|taxes|1040|1065|1099|1120 ?s?|k ?1|w ?[29])\b/],
  ['contract', /\b(contract|agreement|nda|msa|sow|lease|safe)\b/],
];

/** A category to offer for a new file, from its name. */
export function suggestCategory(fileName: string): DocumentCategory {
  const words = fileName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ');
  return NAME_HINTS.find(([, hint]) => hint.test(words))?.[0] ?? 'other';
}
