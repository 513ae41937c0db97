import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { uploadDocument } from '../../tools/harness/vault';

/** A real PDF that shows `title`, holds it as plain bytes too, and is about `size` bytes long. */
export async function pdfOf(title, size = 0) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(title, { x: 72, y: 720 });
  if (size) pdf.context.register(pdf.context.stream(randomBytes(size)));
  return Buffer.concat([await pdf.save(), Buffer.from(`\n% ${title}\n`)]);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true });
export const documentRow = (page, fileName) =>
  page.getByRole('button').filter({ hasText: fileName });

export const addEntity = (api) =>
  api.create('entities', { name: 'Example LLC', jurisdiction: 'WY' });
export const documentsOf = (entity) => `/entities/${entity.id}?tab=documents`;
export const blobPath = (server, document) =>
  path.join(server.dataDir, 'blobs', document.storagePath);

export async function seedDocument(api, entity, fileName, details = {}) {
  const bytes = await pdfOf(fileName);
  const document = await uploadDocument(api, api.vaultKey, {
    entityId: entity.id,
    fileName,
    bytes,
    ...details,
  });
  return { ...document, bytes };
}

export async function typePassphrase(page, passphrase) {
  await field(page, 'Vault passphrase').fill(passphrase);
  await button(page, 'Unlock').click();
}

/** From a screen that says that the vault is locked. */
export async function unlock(page, passphrase) {
  await button(page, 'Unlock the vault').first().click();
  await typePassphrase(page, passphrase);
  await expect(field(page, 'Vault passphrase')).toBeHidden();
}

/** Runs `tap`, and answers the file picker that it opens. */
export async function pick(page, tap, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap()]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function downloaded(page, tap) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Taps a PDF, and returns the tab that opens and the file that it was given. */
export async function openedPdf(page, tap) {
  await page.evaluate(() => {
    const open = window.open.bind(window);
    window.open = (url, target) => open((window.lastOpened = url), target);
  });
  const [tab] = await Promise.all([page.context().waitForEvent('page'), tap()]);
  const dataUrl = await page.evaluate(async () => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(window.lastOpened)).blob());
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  });
  const [, type, base64] = /^data:(.*);base64,(.*)/.exec(dataUrl);
  return { tab, type, bytes: Buffer.from(base64, 'base64') };
}
