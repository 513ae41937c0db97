import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { readDocxText } from '.';
import { cleanFileText } from '../file-text';

const FIXTURES = new URL('../../../../../e2e/fixtures/assistant/', import.meta.url);
const fixture = (name) => readFile(new URL(name, FIXTURES));
const textOf = async (bytes) => cleanFileText(await readDocxText(await bytes));

const docxOf = (body, name = 'word/document.xml') =>
  new JSZip()
    .file(name, `<w:document><w:body>${body}</w:body></w:document>`)
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
const paragraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

describe('a file saved by an office suite', () => {
  it('gives its paragraphs, table, footnote and footer', async () => {
    const { text, isTruncated } = await textOf(fixture('contract.docx'));
    expect(isTruncated).toBe(false);
    expect(text).toMatch(/^Consulting Agreement\nThis agreement is between/);
    expect(text).toContain('Café Example & Co. (the “Consultant”)');
    expect(text).toContain('\nService | Deposit | Fee\nDesign review | $250 | $1,500\n');
    expect(text).toContain('\nWorkshop |  | $4,000\n');
    expect(text).toContain('Fees exclude travel.');
    expect(text).toContain('Confidential draft');
  });

  it('reads as if its tracked changes were accepted', async () => {
    expect((await textOf(fixture('contract.docx'))).text).toContain('due in thirty days.');
  });

  it('is cut at 100,000 characters', async () => {
    const { text, isTruncated } = await textOf(fixture('long.docx'));
    expect([text.length, isTruncated]).toEqual([100_000, true]);
  });

  it.each([
    ['password.docx', 'password'],
    ['scanned.docx', 'scanned'],
    ['contract.pdf', 'broken'],
  ])('%s is refused as %s', async (name, reason) => {
    await expect(textOf(fixture(name))).rejects.toMatchObject({ reason });
  });

  it('is refused as broken when its end is missing', async () => {
    const bytes = (await fixture('contract.docx')).subarray(0, 3000);
    await expect(textOf(bytes)).rejects.toMatchObject({ reason: 'broken' });
  });
});

it('reads a text box once, and the body that Word on the web writes', async () => {
  const box = paragraph('In a box');
  const body = `<mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent>`;
  expect((await textOf(docxOf(body, 'word/document2.xml'))).text).toBe('In a box');
});

it('stops unzipping at the cap', async () => {
  const bytes = await docxOf('<w:p/>'.repeat(100_000));
  await expect(readDocxText(bytes, 200_000)).rejects.toMatchObject({ reason: 'too_large' });
});

it('refuses a body that is not XML', async () => {
  await expect(textOf(docxOf('<w:p>'))).rejects.toMatchObject({ reason: 'broken' });
});

it('drops characters that the server would refuse', () => {
  expect(cleanFileText('a\0b\ud800\r\n\tc😀').text).toBe('ab\n\tc😀');
});
