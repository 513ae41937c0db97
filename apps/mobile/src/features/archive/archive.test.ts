import { cachedFiles, lastShared, PDF, signInToNewAccount, willPick } from '../vault/testing/phone';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION } from '@entitybook/core/archive';
import { emptyEntityRecords, EMPTY_PORTFOLIO } from '@entitybook/core/records';
import { portfolioBuilder } from '@entitybook/core/testing';
import { Directory, File } from 'expo-file-system';
import JSZip from 'jszip';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { api } from '@/infrastructure/api';
import { newId } from '@/infrastructure/crypto';
import { clearTemporaryFiles } from '@/infrastructure/files';
import { storedProfile } from '@/infrastructure/store';
import { readDocument, uploadFile } from '../vault';
import { createVault } from '../vault/data/passphrase';
import { exportAccount } from './data/export';
import { chooseArchive, restoreArchive } from './data/restore';

jest.mock('react-native-zip-archive', () => ({
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
}));

// The native module takes plain paths, never URIs.
const uriOf = (path) => (expect(path).toMatch(/^\//), `file://${path}`);
const load = async (path) => JSZip.loadAsync(await new File(uriOf(path)).bytes());
const filesUnder = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry));

zip.mockImplementation(async (source, target) => {
  const packed = new JSZip();
  for (const file of filesUnder(new Directory(uriOf(source)))) {
    // As a Mac would zip it again: inside a folder, with accents decomposed.
    packed.file(
      `export${file.uri.slice(uriOf(source).length)}`.normalize('NFD'),
      await file.bytes(),
    );
  }
  new File(uriOf(target)).write(await packed.generateAsync({ type: 'uint8array' }));
});
listContents.mockImplementation(async (source) =>
  Object.keys((await load(source)).files).map((path) => ({ path })),
);
unzip.mockImplementation(async (source, target, { entries: [path] }) => {
  const file = new File(uriOf(target), path);
  file.create({ intermediates: true });
  file.write(await (await load(source)).file(path).async('uint8array'));
});

const NOW = '2027-01-06T12:00:00.000Z';
const job = { onProgress() {} };

async function accountWithDocument() {
  await signInToNewAccount();
  await createVault('the first passphrase');
  const builder = portfolioBuilder();
  const { entity, ...lists } = emptyEntityRecords(
    builder.add('entities', {
      name: 'Café / Bar LLC',
      jurisdiction: 'WY',
      ownerId: newId(),
      revision: 1,
    }),
  );
  const id = newId();
  const document = builder.add('documents', {
    id,
    entityId: entity.id,
    fileName: 'Bylaws',
    mime: 'pdf',
    storagePath: 'a/b',
    uploadedAt: NOW,
    ...(await uploadFile(id, PDF)),
  });
  api.exportAccount.mockResolvedValue({
    data: {
      format: ARCHIVE_FORMAT,
      formatVersion: ARCHIVE_VERSION,
      exportedAt: NOW,
      profile: {
        ...storedProfile(),
        email: 'founder@example.com',
        createdAt: NOW,
        plan: 'free',
        aiConsentAt: null,
      },
      records: { ...EMPTY_PORTFOLIO.owner, ...lists, entities: [entity], documents: [document] },
      history: [],
    },
  });
}

test.each([true, false])(
  'an export (decrypted: %s) is restored under a new key, leaving no file on the phone',
  async (decrypted) => {
    await accountWithDocument();
    expect(await exportAccount(decrypted, job)).toEqual([]);
    const exported = await lastShared().bytes();
    expect(cachedFiles()).toEqual([lastShared().name]);
    clearTemporaryFiles();

    await signInToNewAccount();
    await createVault('the second passphrase');
    api.restoreAccount.mockResolvedValue({});
    willPick('export.zip', exported);
    const chosen = await chooseArchive();
    expect(await restoreArchive(chosen, decrypted ? '' : 'the first passphrase', job)).toEqual([]);
    chosen.close();

    const [document] = api.restoreAccount.mock.lastCall[0].body.records.documents;
    expect(await readDocument(document)).toEqual(PDF);
    expect(cachedFiles()).toEqual([]);
  },
);
