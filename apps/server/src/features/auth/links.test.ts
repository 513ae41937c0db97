import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../../../test/mail-server';
import { PASSWORD, testServer } from '../../../test/server';

const mail = await startMailServer();
afterAll(() => mail.close());

const server = await testServer({
  env: { SMTP_URL: mail.url, PUBLIC_URL: 'https://books.example.com', LOG_LEVEL: 'silent' },
  mailer: undefined,
  rateLimits: true,
});
const { anonymous } = server;

const newAddress = () => `${randomUUID()}@example.com`;
const verify = (proof) => anonymous.post('/auth/verify', proof);
const signIn = (email, password = PASSWORD) => anonymous.post('/auth/signin', { email, password });

async function askForLink(email = newAddress()) {
  expect((await anonymous.post('/auth/magic-link', { email })).status).toBe(204);
  return { email, ...mail.received.at(-1) };
}

async function signInByLink(email = newAddress()) {
  const { body } = await verify({ token: (await askForLink(email)).token });
  return { email, ...server.withToken(body.accessToken) };
}

test('the mailed link creates the account, once', async () => {
  const { email, to, message, token, code } = await askForLink();
  expect(to).toEqual([email]);
  expect(message).toContain(`https://books.example.com/verify#token=${token}`);
  expect(message).toContain('From: Entity Book <no-reply@books.example.com>');
  const replies = await Promise.all([
    verify({ token }),
    verify({ token }),
    verify({ email, code }),
  ]);
  const [accepted, ...refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused.map((reply) => reply.status)).toEqual([401, 401]);
  const profile = await server.withToken(accepted.body.accessToken).read('/profile');
  expect(profile).toMatchObject({ email, hasPassword: false });
});

test('a code works as it is typed, and only for its address', async () => {
  const { email, code } = await askForLink();
  expect((await verify({ email: newAddress(), code })).body.code).toBe('invalid_code');
  expect((await verify({ email, code: '123' })).body.errors).toEqual({
    code: 'Enter the 6 digits of the code',
  });
  expect((await verify({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` })).status).toBe(200);
});

test('a code dies after five tries, but its link does not', async () => {
  const { email, code, token } = await askForLink();
  const wrong = code === '000000' ? '111111' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => verify({ email, code: wrong })));
  expect((await verify({ email, code })).status).toBe(401);
  expect((await verify({ token })).status).toBe(200);
});

test('a link ends after ten minutes, or when a newer one is sent', async () => {
  const older = await askForLink();
  const newer = await askForLink(older.email);
  expect((await verify({ token: older.token })).body.code).toBe('invalid_link');
  server.passMinutes(10);
  expect((await verify({ token: newer.token })).status).toBe(401);
});

test('a password makes no account, and no reply shows who has one', async () => {
  const withPassword = await signInByLink();
  await withPassword.put('/auth/password', { password: 'a password of its own' });
  const addresses = [newAddress(), (await signInByLink()).email, withPassword.email];
  const [unknown, ...known] = await Promise.all(
    addresses.map(async (email) => (await signIn(email)).body),
  );
  expect(unknown.code).toBe('wrong_credentials');
  expect(known).toEqual([unknown, unknown]);
});

test('a forgotten password can be replaced just after signing in by link', async () => {
  const owner = await signInByLink();
  await owner.put('/auth/password', { password: 'soon forgotten' });
  const again = await signInByLink(owner.email);
  expect((await again.put('/auth/password', { password: PASSWORD })).status).toBe(200);
  expect((await signIn(owner.email)).status).toBe(200);
  server.passMinutes(10);
  expect((await again.put('/auth/password', { password: 'much too late' })).status).toBe(422);
});

test('an address gets at most five mails in a quarter of an hour', async () => {
  const email = newAddress();
  for (let count = 0; count < 5; count++) await askForLink(email);
  expect((await anonymous.post('/auth/magic-link', { email })).status).toBe(429);
});

test('a mail that cannot be sent is reported', async () => {
  const { body } = await anonymous.post('/auth/magic-link', { email: 'bounce@example.com' });
  expect(body).toMatchObject({ status: 503, code: 'mail_failed' });
});
