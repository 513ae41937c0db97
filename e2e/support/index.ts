import { test as base, expect } from '@playwright/test';
import { newAccount, signInToApi } from '../../tools/harness/api';
import { signInOnScreen } from '../../tools/harness/browser';
import { startServer } from '../../tools/harness/server';
import { shiftClock } from '../../tools/harness/shift-clock.js';
import { createVaultKey } from '../../tools/harness/vault';

export { enterPortfolio } from '../../tools/demo/portfolio';
export { expectAccessible } from './accessibility';
export { expect };

export const test = base.extend({
  /** More settings for this worker's server. */
  serverSettings: [{}, { scope: 'worker', option: true }],
  /** The instant at which the browser's clock starts. */
  now: [undefined, { option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** Pins a browser context's date. The test fails if a page there throws or calls another host. */
  prepareDevice: async ({ server, now }, use) => {
    const faults = [];
    await use(async (context) => {
      await context.addInitScript(shiftClock, now);
      context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) faults.push(`Called ${origin}`);
      });
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      return context;
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, prepareDevice }, use) => use(await prepareDevice(context)),

  /** Credentials that no other test has. The account exists once `api` or `open` is used. */
  account: ({}, use) => use(newAccount()),

  api: async ({ server, account }, use) => {
    const api = await signInToApi(server.url, account);
    await createVaultKey(api, account.passphrase);
    await use(api);
  },

  /** Loads an address of the app in `page`, signed in. Seed rows before calling it. */
  open: async ({ page, server, account, api }, use) => {
    let signedIn;
    await use(async (address = '/') => {
      await (signedIn ??= signInOnScreen(page, server.url, account));
      await page.goto(address);
    });
  },

  /** Returns a page on another device, signed in to the same account. */
  secondDevice: async ({ browser, prepareDevice, server, account, api }, use) => {
    const context = await prepareDevice(await browser.newContext());
    await use(async () => {
      const page = await context.newPage();
      await signInOnScreen(page, server.url, account);
      return page;
    });
    await context.close();
  },
});
