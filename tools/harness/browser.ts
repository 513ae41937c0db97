import { findChromium } from '../build/chromium.js';

export const launchOptions = {
  executablePath: findChromium(),
  // No name resolves, so neither the app nor the browser can reach beyond this machine.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

export async function signInOnScreen(page, serverUrl, { email, password }) {
  await page.goto(`${serverUrl}/sign-in`);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}
