// Runs the page that the phone's WebView shows, fed the way react-native-webview feeds it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';

const require = createRequire(import.meta.url);
const { readerPage } = require('../apps/mobile/src/infrastructure/pdf-text/reader-page');
const { bundlePdfReader } = require('../apps/mobile/pdf-reader/build');
const fixture = (name) => readFileSync(new URL(`fixtures/assistant/${name}`, import.meta.url));

let html;
test.beforeAll(() => {
  html = readerPage(bundlePdfReader());
});

async function read(page, bytes, target = 'window') {
  await page.evaluate(() => {
    window.replies = [];
    window.ReactNativeWebView = { postMessage: (data) => window.replies.push(JSON.parse(data)) };
  });
  await page.setContent(html);
  expect(await page.evaluate(() => window.replies)).toEqual(['ready']);
  for (let offset = 0; offset < bytes.length; offset += 16_000) {
    const base64 = bytes.subarray(offset, offset + 16_000).toString('base64');
    await page.evaluate(
      ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
      [target, JSON.stringify({ size: bytes.length, offset, base64 })],
    );
  }
  return (await page.waitForFunction(() => window.replies[1])).jsonValue();
}

for (const [platform, target] of [
  ['iOS', 'window'],
  ['Android', 'document'],
]) {
  test(`reads a contract as ${platform} sends it, with no request`, async ({ page }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    const { text } = await read(page, fixture('contract.pdf'), target);
    expect(text).toMatch(/^Consulting Agreement\n/);
    expect(text).toContain('Café Example & Co.');
    expect(text).toMatch(/Design review\s+\$250\s+\$1,500/);
    expect(requests).toEqual([]);
  });
}

test('puts what was typed into a form beside its label', async ({ page }) => {
  const { text } = await read(page, fixture('filled-form.pdf'));
  expect(text).toMatch(/1 Ordinary business income\s+\[30,000\]/);
  expect(text).toMatch(/2 Guaranteed payments\s+3 Distributions\s+\[12,500\]/);
});

test('reads a file that opens without its permissions password', async ({ page }) => {
  expect((await read(page, fixture('copy-restricted.pdf'))).text).toContain('Consulting');
});

test('stops at the first page past the cap', async ({ page }) => {
  const { text } = await read(page, fixture('long.pdf'));
  expect(text.length).toBeGreaterThan(100_000);
  expect(text).not.toContain('Clause 220.');
});

for (const name of ['scanned.pdf', 'scanned-stamped.pdf']) {
  test(`names ${name} as a scan`, async ({ page }) => {
    expect(await read(page, fixture(name))).toEqual({ failure: 'scanned' });
  });
}

test('reads a very short page, and marks the scanned page after it', async ({ page }) => {
  expect(await read(page, fixture('partly-scanned.pdf'))).toEqual({
    text: 'The signed page follows.\n\n[Page 2 has no readable text]',
  });
});

test('names a password', async ({ page }) => {
  expect(await read(page, fixture('password.pdf'))).toEqual({ failure: 'password' });
});

test('names a file whose end is missing', async ({ page }) => {
  const bytes = fixture('contract.pdf').subarray(0, 2000);
  expect(await read(page, bytes)).toEqual({ failure: 'broken' });
});
