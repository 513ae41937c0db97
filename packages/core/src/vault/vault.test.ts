import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';
import {
  detectFormat,
  keyWrappingSchema,
  MIME_TYPES,
  nameWithExtension,
  newPassphraseSchema,
  suggestCategory,
} from '.';

const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const zipOf = (name, text) => new JSZip().file(name, text).generateAsync({ type: 'uint8array' });
const officePackage = (type) =>
  zipOf('[Content_Types].xml', `<Types><Override ContentType="${type}.main+xml"/></Types>`);

describe('detectFormat', () => {
  test('goes by content, whatever the name says', async () => {
    expect(await detectFormat('a.docx', bytesOf('%PDF-1.7\n'))).toBe('pdf');
    expect(await detectFormat('scan', bytesOf('\xef\xbb\xbf\r\n%PDF-1.4\n'))).toBe('pdf');
    expect(await detectFormat('a.pdf', await officePackage(MIME_TYPES.docx))).toBe('docx');
  });

  test.each([
    ['text', () => bytesOf('Dear Sir'), /not a PDF or DOCX/],
    ['an empty file', () => bytesOf(''), /is empty/],
    ['a .doc', () => bytesOf('\xd0\xcf\x11\xe0\xa1\xb1'), /older or password-protected/],
    ['a zip that holds a PDF', () => zipOf('a.pdf', '%PDF-1.7'), /not a PDF or DOCX/],
    ['a workbook', () => officePackage('spreadsheetml.sheet'), /not a PDF or DOCX/],
    ['half a DOCX', async () => (await officePackage(MIME_TYPES.docx)).slice(0, 90), /damaged/],
  ])('refuses %s and says why', async (_, make, message) => {
    await expect(detectFormat('a.pdf', await make())).rejects.toThrow(message);
  });
});

test('a renamed document keeps an extension that opens it', () => {
  expect(nameWithExtension({ fileName: 'Bylaws v1.2', mime: 'pdf' })).toBe('Bylaws v1.2.pdf');
  expect(nameWithExtension({ fileName: 'Bylaws.PDF', mime: 'pdf' })).toBe('Bylaws.PDF');
});

test.each([
  ['Operating_Agreement-signed.pdf', 'operating_agreement'],
  ['CertificateOfIncorporation.pdf', 'articles'],
  ['IRS CP575.pdf', 'ein_letter'],
  ['By-laws.docx', 'bylaws'],
  ['83(b) election.pdf', 'filing'],
  ['2026 K-1.pdf', 'tax'],
  ['Mutual NDA.docx', 'contract'],
  ['Protein syntax.pdf', 'other'],
])('%s is offered as %s', (name, category) => {
  expect(suggestCategory(name)).toBe(category);
});

describe('a new passphrase', () => {
  const accepts = (passphrase, repeated = passphrase) =>
    newPassphraseSchema.safeParse({ passphrase, repeated }).success;

  test('needs 12 characters as a person counts them', () => {
    expect(accepts('twelve chars')).toBe(true);
    expect(accepts('eleven char')).toBe(false);
    expect(accepts('🔑'.repeat(6))).toBe(false);
    expect(accepts(' '.repeat(12))).toBe(false);
  });

  test('must be repeated, on any keyboard', () => {
    expect(accepts('caf\u00e9 au lait!', 'cafe\u0301 au lait!')).toBe(true);
    expect(accepts('twelve chars', 'twelve charz')).toBe(false);
  });
});

test('a wrapping with fewer than 310,000 iterations is refused', () => {
  const wrapping = { wrappedVaultKey: 'A'.repeat(80), keySalt: 'A'.repeat(24) };
  expect(keyWrappingSchema.safeParse({ ...wrapping, keyIterations: 310_000 }).success).toBe(true);
  expect(keyWrappingSchema.safeParse({ ...wrapping, keyIterations: 309_999 }).success).toBe(false);
});
