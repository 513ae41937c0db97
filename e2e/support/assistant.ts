import { readFileSync } from 'node:fs';
import { unlockVault, uploadDocument } from '../../tools/harness/vault';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const giveConsent = (api) => api.put('/profile/ai-consent', { consent: true });

export async function unlock(page, { passphrase }) {
  await page.getByLabel('Vault passphrase', { exact: true }).fill(passphrase);
  await button(page, 'Unlock').click();
}

/** Stores one of the files in fixtures/assistant under a new entity. */
export async function addDocument(api, { passphrase }, fileName) {
  const entity = await api.create('entities', { name: 'Example Labs, Inc.', type: 'C-corp' });
  const bytes = readFileSync(new URL(`../fixtures/assistant/${fileName}`, import.meta.url));
  const vaultKey = await unlockVault(api, passphrase);
  return uploadDocument(api, vaultKey, { entityId: entity.id, fileName, bytes });
}
