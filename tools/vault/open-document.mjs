// Decrypts one stored file with nothing but Node, following docs/security.md.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

function fail(message) {
  console.error(message);
  process.exit(1);
}

function decrypt(key, iv, encrypted, context, failure) {
  const decipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: 16 });
  try {
    decipher.setAAD(Buffer.from(context)).setAuthTag(encrypted.subarray(-16));
    return Buffer.concat([decipher.update(encrypted.subarray(0, -16)), decipher.final()]);
  } catch {
    return fail(failure);
  }
}

const bytes = (base64) => Buffer.from(base64, 'base64');
const unseal = (key, sealed, ...rest) =>
  decrypt(key, bytes(sealed).subarray(0, 12), bytes(sealed).subarray(12), ...rest);

const [archivePath, id, blobPath, outputPath] = process.argv.slice(2);
if (!outputPath)
  fail('Usage: node open-document.mjs ARCHIVE.json DOCUMENT_ID BLOB OUTPUT < passphrase');

const { profile, records } = JSON.parse(readFileSync(archivePath, 'utf8'));
const document = records.documents.find((row) => row.id === id) ?? fail(`No document ${id}`);
const passphrase = readFileSync(0, 'utf8')
  .replace(/\r?\n$/, '')
  .normalize('NFC');

const DAMAGED = 'The file is damaged, or belongs to another document';
const wrappingKey = pbkdf2Sync(
  passphrase,
  bytes(profile.keySalt),
  profile.keyIterations,
  32,
  'sha256',
);
const vaultKey = unseal(wrappingKey, profile.wrappedVaultKey, 'vault-key', 'Passphrase incorrect');
const fileKey = unseal(vaultKey, document.wrappedFileKey, `file-key:${id}`, DAMAGED);
const plain = decrypt(fileKey, bytes(document.iv), readFileSync(blobPath), `file:${id}`, DAMAGED);
writeFileSync(outputPath, plain, { mode: 0o600 });
