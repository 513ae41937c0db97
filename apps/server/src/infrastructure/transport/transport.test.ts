import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { removeFolder, temporaryFolder } from '../../../../../tools/harness/server';
import { startStandIn } from '../../../test/stand-ins';
import { loadConfig } from '../config';
import { transportOptions } from '.';

const PUBLIC = { PUBLIC_URL: 'https://books.example.com', SMTP_URL: 'smtp://127.0.0.1:1' };

const folder = await temporaryFolder('transport');
afterAll(() => removeFolder(folder));

async function serverWith(env, overrides = {}) {
  const server = await startStandIn({ env, ...overrides });
  onTestFinished(server.close);
  return { ...server, ask: (url, headers = {}) => server.app.inject({ url, headers }) };
}

describe('listening beyond loopback', () => {
  const check = (env) => () => transportOptions(loadConfig(env));

  test.each([
    { HOST: '0.0.0.0' },
    { HOST: '::' },
    { HOST: 'localhost.example.com' },
    { HOST: '0.0.0.0', PUBLIC_URL: PUBLIC.PUBLIC_URL },
    { HOST: '0.0.0.0', SMTP_URL: PUBLIC.SMTP_URL },
    { HOST: '0.0.0.0', ...PUBLIC, PUBLIC_URL: 'http://books.example.com' },
    { HOST: '0.0.0.0', development: 'true' },
  ])('is refused with %j', (env) => {
    expect(check(env)).toThrow('needs an https PUBLIC_URL and an SMTP_URL');
  });

  test.each([{}, { HOST: 'localhost' }, { HOST: '::1' }, { HOST: '0.0.0.0', ...PUBLIC }])(
    '%j may start',
    (env) => expect(check(env)).not.toThrow(),
  );
});

test('a server without mail answers only direct requests for a loopback name', async () => {
  const { ask } = await serverWith({});
  for (const host of ['localhost:4000', '127.0.0.1', '[::1]:4000']) {
    expect((await ask('/api/health', { host })).statusCode).toBe(200);
  }
  for (const headers of [
    { host: 'books.example.com' },
    { host: '127.0.0.1.example.com' },
    { 'x-forwarded-for': '127.0.0.1' },
    { 'x-forwarded-host': 'localhost' },
    { forwarded: 'for=127.0.0.1' },
    { 'x-real-ip': '127.0.0.1' },
  ]) {
    expect((await ask('/api/health', headers)).json()).toMatchObject({
      status: 403,
      code: 'local_only',
    });
  }
});

test.each([
  [undefined, true],
  ['127.0.0.2', true],
  ['127.0.0.2, 127.0.0.1/32', false],
])(
  'with TRUSTED_PROXIES=%s, forwarded clients share one rate limit: %s',
  async (proxies, shared) => {
    const { app } = await serverWith({ ...PUBLIC, TRUSTED_PROXIES: proxies }, { rateLimits: true });
    let reply;
    for (let client = 1; client <= 200 && reply?.statusCode !== 429; client++) {
      reply = await app.inject({
        method: 'POST',
        url: '/api/auth/verify',
        headers: { 'x-forwarded-for': `127.0.1.${client}` },
        body: { token: 'x'.repeat(43) },
      });
    }
    expect(reply.statusCode === 429).toBe(shared);
  },
);

test('HSTS is sent only for an https address, and the policy allows no other script or host', async () => {
  const local = await (await serverWith({})).ask('/api/health');
  expect(local.headers['strict-transport-security']).toBeUndefined();

  const { headers } = await (
    await serverWith(PUBLIC)
  ).ask('/api/health', { origin: 'http://localhost:8081' });
  expect(headers['strict-transport-security']).toBe('max-age=31536000');
  expect(headers['access-control-allow-origin']).toBeUndefined();
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self' blob:",
      "frame-ancestors 'none'",
    ]),
  );
});

describe('TLS', () => {
  const TLS_CERT_FILE = join(folder, 'cert.pem');
  const TLS_KEY_FILE = join(folder, 'key.pem');

  test.runIf(which.sync('openssl', { nothrow: true }))(
    'is served from certificate files',
    async () => {
      const request =
        'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
      execFileSync(
        'openssl',
        [...request.split(' '), '-keyout', TLS_KEY_FILE, '-out', TLS_CERT_FILE],
        { stdio: 'ignore' },
      );
      const { url } = await serverWith({ TLS_CERT_FILE, TLS_KEY_FILE });

      const reply = await new Promise((resolve, reject) =>
        get(`${url}/api/health`, { ca: readFileSync(TLS_CERT_FILE), agent: false }, resolve).on(
          'error',
          reject,
        ),
      );
      expect(reply.resume().statusCode).toBe(200);
      expect(reply.headers['strict-transport-security']).toBe('max-age=31536000');
    },
  );

  test.each([
    [{ TLS_CERT_FILE }, 'must be set together'],
    [{ TLS_CERT_FILE: join(folder, 'none'), TLS_KEY_FILE }, 'must name a PEM certificate'],
    [
      { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename },
      'must name a PEM certificate',
    ],
    [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES must be IP addresses'],
  ])('bad setting %# is named', (env, message) => {
    expect(() => transportOptions(loadConfig(env))).toThrow(message);
  });
});

test('the web build is served at every address outside the API', async () => {
  const WEB_DIR = join(folder, 'web');
  mkdirSync(join(WEB_DIR, '_expo/static'), { recursive: true });
  writeFileSync(join(WEB_DIR, 'index.html'), '<title>App</title>');
  writeFileSync(join(WEB_DIR, '_expo/static/entry-1.js'), 'run();'.repeat(1000));
  writeFileSync(join(folder, 'outside.txt'), 'private');
  const { ask } = await serverWith({ WEB_DIR });

  for (const address of ['/', '/entities/1?tab=equity']) {
    const page = await ask(address);
    expect(page.body).toBe('<title>App</title>');
    expect(page.headers['cache-control']).toContain('max-age=0');
  }
  expect(
    (await ask('/_expo/static/entry-1.js', { 'accept-encoding': 'gzip' })).headers,
  ).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await ask('/_expo/static/entry-0.js')).statusCode).toBe(404);
  expect((await ask('/api/nothing')).json().code).toBe('no_such_route');
  for (const address of ['/..%2Foutside.txt', '/assets/%00', '/%']) {
    expect([400, 403, 404]).toContain((await ask(address)).statusCode);
  }
});
