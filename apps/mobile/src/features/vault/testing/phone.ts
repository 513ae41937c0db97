// Stands in for the server, the picker and the native transfers. Import it before the code under test.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, createUploadTask } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { api, keepSession } from '@/infrastructure/api';
import { setProfile, storedProfile } from '@/infrastructure/store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: { FOREGROUND: 1 },
  createUploadTask: jest.fn(),
  createDownloadResumable: jest.fn(),
}));
jest.mock('@/infrastructure/api/generated/sdk.gen');
jest.mock('@/infrastructure/store/sync');

export const ACCOUNT_ID = '00000000-0000-4000-8000-00000000000a';
export const PDF = new TextEncoder().encode('%PDF-1.7 The marked contents');

const idIn = (url) => /[\da-f-]{36}/.exec(url)[0];

/** A signed-in account with no vault yet. Returns what its server holds. */
export async function signInToNewAccount() {
  const server = { blobs: new Map(), documents: [] };
  jest.clearAllMocks();
  require('@/infrastructure/store/sync').refresh.mockResolvedValue();
  await keepSession({ accountId: ACCOUNT_ID, tokens: { accessToken: 'a', refreshToken: 'r' } });
  setProfile({ id: ACCOUNT_ID, wrappedVaultKey: null, keySalt: null, keyIterations: null });
  api.setVaultKey.mockImplementation(async ({ body }) => ({
    data: { ...storedProfile(), ...body },
  }));
  api.createDocument.mockImplementation(async ({ body }) => server.documents.push(body));
  createUploadTask.mockImplementation((url, uri, _options, onProgress) => ({
    async uploadAsync() {
      const bytes = await new File(uri).bytes();
      onProgress({ totalBytesSent: bytes.length });
      server.blobs.set(idIn(url), bytes);
      return { status: 204, body: '' };
    },
  }));
  createDownloadResumable.mockImplementation((url, uri) => ({
    async downloadAsync() {
      new File(uri).write(server.blobs.get(idIn(url)));
      return { status: 200 };
    },
  }));
  return server;
}

/** The next pick is this file, copied to the cache as the system's picker does. */
export function willPick(name, bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', name);
  copy.create({ intermediates: true, overwrite: true });
  copy.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name }] });
}

export const lastShared = () => new File(shareAsync.mock.lastCall[0]);

export const cachedFiles = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : entry.name));
