import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keepTrueQuotes } from './quotes';

const TEXT = `4. The Consultant’s liability is limited to $1,000,000 in any
calendar year. The non-
compete binds the oﬃcers. This term is unenforceable in some states.`;

function shown(quote, text = TEXT) {
  const actions = [{ action: 'Read', detail: '', due: null, quote }];
  return keepTrueQuotes({ kind: 'filing', summary: '', actions }, text).actions[0].quote;
}

describe('a quote', () => {
  it.each([
    "The Consultant's liability",
    'in any calendar year.',
    'The non-compete binds the officers',
    'the consultant’s liability is limited to $1,000,000',
  ])('is kept when only the typesetting differs: %s', (quote) => {
    expect(shown(quote)).toBe(quote);
  });

  it.each([
    'liability is unlimited',
    'limited to $1,000',
    'limited to $1,00',
    '000,000 in any',
    'enforceable in some states',
    'liability is ... in any calendar year',
    ' ',
    '""',
    '\u200b',
    null,
  ])('is dropped when the text does not say it: %j', (quote) => {
    expect(shown(quote)).toBeNull();
  });

  it('loses the marks that the model put around it', () => {
    expect(shown('“in any calendar year”')).toBe('in any calendar year');
  });

  it('is kept for any run of whole words, however the lines were broken', () => {
    const words = fc.array(fc.stringMatching(/^[a-z0-9]{1,8}$/), { minLength: 1 });
    fc.assert(
      fc.property(words, words, words, (before, quoted, after) => {
        const quote = quoted.join(' ');
        expect(shown(quote, [...before, ...quoted, ...after].join('\n  '))).toBe(quote);
      }),
      { seed: 8 },
    );
  });

  it('is checked in every section', () => {
    const finding = { quote: 'not there' };
    const results = [
      { kind: 'contract', keyTerms: [finding], flaggedClauses: [finding] },
      { kind: 'tax_form', amounts: [finding] },
    ];
    expect(JSON.stringify(results.map((result) => keepTrueQuotes(result, TEXT)))).not.toContain(
      'not there',
    );
  });
});
