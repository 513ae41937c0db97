import {
  ACCOUNT_ID,
  cachedFiles,
  lastShared,
  PDF,
  signInToNewAccount,
  willPick,
} from './testing/phone';
import { createUploadTask } from 'expo-file-system/legacy';
import * as SecureStore from 'expo-secure-store';
import { newId } from '@/infrastructure/crypto';
import { clearTemporaryFiles, pickFile } from '@/infrastructure/files';
import { setProfile, storedProfile } from '@/infrastructure/store';
import { addDocument, readDocument, viewDocument } from './data/documents';
import { forgetVaultKey, openVault, recallKey, useHeldKey } from './data/held-key';
import { changePassphrase, createVault, unlockVault } from './data/passphrase';
import { sealText, unsealText } from './data/sealed-text';

const PASSPHRASE = 'a long vault passphrase';
let server;

beforeEach(async () => {
  server = await signInToNewAccount();
  await createVault(PASSPHRASE);
});
afterEach(() => (jest.useRealTimers(), clearTemporaryFiles()));

async function add(fileName = 'Bylaws.pdf', watching = {}) {
  await addDocument({ id: newId(), fileName, mime: 'pdf' }, PDF, watching);
  return server.documents.at(-1);
}

async function relaunch() {
  useHeldKey.setState({ held: null, recalledFor: null });
  await recallKey(storedProfile().id);
}

describe('the key', () => {
  test('is kept in the keychain, on this device only, and the passphrase is not', async () => {
    const { key } = openVault();
    await relaunch();
    expect(openVault().key).toEqual(key);
    const [, value, options] = SecureStore.setItemAsync.mock.lastCall;
    expect(options.keychainAccessible).toBe(SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY);
    expect(value).not.toContain(PASSPHRASE);
  });

  test('is gone after a sign-out, and comes back only with the right passphrase', async () => {
    const document = await add();
    await forgetVaultKey(ACCOUNT_ID);
    await relaunch();
    await expect(unlockVault('not the passphrase')).rejects.toThrow('Passphrase incorrect');
    await expect(readDocument(document)).rejects.toThrow('Unlock the vault');
    await unlockVault(PASSPHRASE);
    expect(await readDocument(document)).toEqual(PDF);
  });

  test('is not used once another device has replaced it', async () => {
    setProfile({ ...storedProfile(), wrappedVaultKey: 'A'.repeat(80) });
    await relaunch();
    await expect(add()).rejects.toThrow('Unlock the vault');
  });

  test('stays the same, with the same verifier, under a new passphrase', async () => {
    const before = { ...storedProfile(), ...openVault() };
    await changePassphrase(PASSPHRASE, 'another long passphrase');
    expect(openVault().key).toEqual(before.key);
    expect(storedProfile().verifier).toBe(before.verifier);
    await expect(unlockVault(PASSPHRASE)).rejects.toThrow('Passphrase incorrect');
  });

  test('is not unwrapped with fewer iterations than the app requires', async () => {
    setProfile({ ...storedProfile(), keyIterations: 1 });
    await expect(unlockVault(PASSPHRASE)).rejects.toThrow('too weakly protected');
  });
});

describe('a document', () => {
  test('leaves the phone encrypted, with progress, and leaves no file behind', async () => {
    willPick('Bylaws.pdf', PDF);
    expect((await pickFile({ types: [], maxBytes: 100 })).bytes).toEqual(PDF);
    const steps = [];
    const { id } = await add('Bylaws.pdf', { onProgress: (progress) => steps.push(progress) });
    expect(steps).toMatchObject([
      { step: 'encrypting' },
      { step: 'uploading' },
      { step: 'uploading', fraction: 1 },
    ]);
    expect(Buffer.from(server.blobs.get(id)).includes('marked')).toBe(false);
    expect(cachedFiles()).toEqual([]);
  });

  test("that is too large is refused, and the picker's copy removed", async () => {
    willPick('Scan.pdf', PDF);
    await expect(pickFile({ types: [], maxBytes: 1 })).rejects.toThrow('larger than the limit');
    expect(cachedFiles()).toEqual([]);
  });

  test('opens from a temporary copy, which the next launch removes', async () => {
    await viewDocument(await add('../../Bylaws: 100%'), {});
    expect(await lastShared().bytes()).toEqual(PDF);
    expect(cachedFiles()).toEqual(['_.._Bylaws_ 100_.pdf']);
    clearTemporaryFiles();
    expect(cachedFiles()).toEqual([]);
  });

  test("cannot pass for another, even with that one's keys", async () => {
    const [first, second] = [await add(), await add()];
    server.blobs.set(first.id, server.blobs.get(second.id));
    await expect(readDocument(first)).rejects.toThrow('damaged or swapped');
    await expect(readDocument({ ...second, id: first.id })).rejects.toThrow('damaged or swapped');
  });

  test("is not made when its upload is refused, and the server's reason is shown", async () => {
    const body = JSON.stringify({ detail: 'The disk is full.' });
    createUploadTask.mockReturnValueOnce({ uploadAsync: async () => ({ status: 507, body }) });
    await expect(add()).rejects.toThrow('The disk is full.');
    expect(server.documents).toEqual([]);
  });

  test('may upload for any time, but not stall', async () => {
    const cancelAsync = jest.fn();
    const started = new Promise((resolve) =>
      createUploadTask.mockImplementationOnce((_url, _uri, _options, onProgress) => ({
        cancelAsync,
        uploadAsync: () =>
          new Promise((end) => (cancelAsync.mockImplementation(end), resolve(onProgress))),
      })),
    );
    jest.useFakeTimers();
    const adding = add();
    const onProgress = await started;
    for (let sent = 1; sent < 10; sent++) {
      jest.advanceTimersByTime(20_000);
      onProgress({ totalBytesSent: sent });
    }
    expect(cancelAsync).not.toHaveBeenCalled();
    jest.advanceTimersByTime(30_000);
    await expect(adding).rejects.toThrow('interrupted');
  });
});

test('sealed text opens only in its own row', async () => {
  const sealed = await sealText('Clause № 1', 'first');
  expect(await unsealText(sealed, 'first')).toBe('Clause № 1');
  await expect(unsealText(sealed, 'second')).rejects.toThrow('integrity check');
  expect(await unsealText('Never sealed', 'first')).toBe('Never sealed');
});
