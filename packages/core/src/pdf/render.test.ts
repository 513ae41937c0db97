import { expect, test } from 'vitest';
import { pdfFonts, pdfPages } from '../testing/pdf';
import { renderPdf } from '.';

async function print(blocks) {
  const { bytes, missingCharacters } = await renderPdf({ title: 'Test', blocks }, pdfFonts);
  return { pages: await pdfPages(bytes), missingCharacters };
}

test('accented, Greek and Cyrillic names print as written', async () => {
  const text = 'Café Łódź Nguyễn Şirket Ωμέγα Пример office';
  const { pages, missingCharacters } = await print([
    { kind: 'paragraph', text: text.normalize('NFD') },
  ]);
  expect(pages[0]).toContain(text);
  expect(missingCharacters).toEqual([]);
});

test('a character that the font lacks is printed as its code, explained and reported', async () => {
  const { pages, missingCharacters } = await print([{ kind: 'paragraph', text: '例 LLC' }]);
  expect(pages[0]).toContain('[U+4F8B] LLC');
  expect(pages[0]).toContain('Unicode number');
  expect(missingCharacters).toEqual(['例']);
});

test('a long table keeps every row, and repeats its headings on each numbered page', async () => {
  const rows = Array.from({ length: 90 }, (_, index) => [`Holder ${index}.`, '1,000']);
  const columns = [{ heading: 'Name' }, { heading: 'Shares', align: 'right' }];
  const { pages } = await print([{ kind: 'table', columns, rows, total: ['Total', '90,000'] }]);
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page).toContain('Name Shares');
    expect(page).toContain(`Page ${index + 1} of 3`);
  });
  for (const [name] of rows) expect(pages.join(' ')).toContain(name);
});

test('a value taller than a page, with no spaces in it, loses nothing', async () => {
  const facts = [{ label: 'Notes', value: 'x'.repeat(6000) }];
  const { pages } = await print([{ kind: 'facts', facts }]);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join('').match(/x/g)).toHaveLength(6000);
});
