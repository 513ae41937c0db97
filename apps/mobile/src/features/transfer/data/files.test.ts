import { Buffer } from 'node:buffer';
import { portfolioBuilder } from '@entitybook/core/testing';
import { ocfDefaults, ocfDetailsSchema } from '@entitybook/core/transfer';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveCalendar, savePackage, saveReport } from './files';
import { pickSource } from './sources';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/infrastructure/pdf/read-asset', () => ({
  readAsset: async () => {
    const path = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
    return new Uint8Array(require('node:fs').readFileSync(path));
  },
}));

const TODAY = '2027-01-06';

const builder = portfolioBuilder();
const entity = builder.add('entities', {
  name: 'Café 例 LLC',
  formationDate: '2020-01-01',
  jurisdiction: 'WY',
});
const add = (type, fields) => builder.add(type, { entityId: entity.id, ...fields });
add('grants', {
  memberId: add('members', { name: 'Founder Zoë' }).id,
  shareClassId: add('shareClasses', { name: 'Units', authorized: 100 }).id,
  shares: 60,
  grantDate: '2020-01-01',
  pricePerShare: 1,
});
const records = builder.recordsOf(entity);

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function pick(kind, file) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'picked' }] });
  return pickSource(kind, () => {});
}

// A phone has none of these, except a Blob that cannot hold bytes.
beforeAll(async () => {
  for (const name of ['Worker', 'CompressionStream', 'DecompressionStream', 'Blob', 'Buffer']) {
    delete globalThis[name];
  }
  await Promise.all([import('./libraries'), import('@/infrastructure/pdf/print')]);
  // The libraries have made their choices by now, and the stand-in file system needs it.
  globalThis.Buffer = Buffer;
});

test('a Windows-1252 CSV is read, though the phone decodes only UTF-8', async () => {
  const file = new File(Paths.cache, 'people.csv');
  file.write(new Uint8Array(Buffer.from('Name\nZoë', 'latin1')));
  expect((await pick('people', file)).sheets[0].rows[1].cells).toEqual(['Zoë']);
});

test('a workbook is shared, and can be picked again', async () => {
  await saveReport('Ledger', 'xlsx', (make) => make.ledgerReport(records, TODAY));
  const { sheets } = await pick('grants', lastShared());
  expect(sheets[0].rows[1].cells).toEqual(
    expect.arrayContaining(['2020-01-01', 'Founder Zoë', 60]),
  );
});

test('a package is shared, and can be picked again', async () => {
  await savePackage(records, ocfDetailsSchema(records).parse(ocfDefaults(records)), TODAY);
  const { ocf } = await pick('ocf', lastShared());
  expect(ocf).toMatchObject({
    report: [],
    stakeholders: [{ name: { legal_name: 'Founder Zoë' } }],
  });
});

test('a PDF is shared, and names the character that it could not print', async () => {
  const missing = await saveReport('Facts', 'pdf', (make) => make.factSheetReport(records, TODAY));
  expect(missing).toEqual(['例']);
  expect(Buffer.from(await lastShared().bytes()).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('the calendar is shared as an .ics file', async () => {
  await saveCalendar(builder.portfolio(), [{ id: '1', entityId: null, date: TODAY, title: 'Pay' }]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/Deadlines\.ics$/),
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
});
