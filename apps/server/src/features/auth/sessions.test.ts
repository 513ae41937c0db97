import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PASSWORD, testServer } from '../../../test/server';
import { runHousekeeping } from '../../server';

const server = await testServer({ rateLimits: true });
const { anonymous } = server;

const newAddress = () => `${randomUUID()}@example.com`;
const signIn = (email, password = PASSWORD, more = {}) =>
  anonymous.post('/auth/signin', { email, password, ...more });
const refresh = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });
const statusFor = async ({ accessToken }) =>
  (await server.withToken(accessToken).get('/profile')).status;

describe('without mail', () => {
  test('a first sign-in creates the account, unless the app asks first', async () => {
    const email = newAddress();
    expect((await signIn(email, PASSWORD, { createAccount: false })).body.code).toBe(
      'unknown_account',
    );
    expect((await signIn(email, 'short')).body.errors).toEqual({
      password: 'Use at least 8 characters',
    });
    const { body } = await signIn(email);
    const profile = await server.withToken(body.accessToken).read('/profile');
    expect(profile).toMatchObject({
      email,
      plan: 'free',
      hasPassword: true,
      wrappedVaultKey: null,
    });
    expect((await signIn(email, 'another password')).body.code).toBe('wrong_credentials');
  });

  test('the address’s case and an accent’s encoding do not matter', async () => {
    const email = newAddress();
    await signIn(email, 'caf\u00e9 au lait');
    const again = await signIn(` ${email.toUpperCase()} `, 'cafe\u0301 au lait', {
      createAccount: false,
    });
    expect(again.status).toBe(200);
  });

  test('of two first sign-ins at once, only one password gets in', async () => {
    const email = newAddress();
    const replies = await Promise.all([
      signIn(email, 'first password'),
      signIn(email, 'second password'),
    ]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
  });
});

test('passwords and tokens are stored only as hashes', async () => {
  const owner = await server.signUp();
  const { db } = server.services;
  const profiles = await db.selectFrom('profiles').selectAll().where('id', '=', owner.id).execute();
  const stored = JSON.stringify([profiles, await db.selectFrom('tokens').selectAll().execute()]);
  expect(profiles[0].password_hash).toMatch(/^\$argon2id\$/);
  for (const secret of [PASSWORD, owner.accessToken, owner.refreshToken])
    expect(stored).not.toContain(secret);
});

test('an access token expires, and the refresh token replaces it', async () => {
  const owner = await server.signUp();
  server.passMinutes(15);
  expect(await statusFor(owner)).toBe(401);
  expect(await statusFor({ accessToken: owner.refreshToken })).toBe(401);
  const { body: next } = await refresh(owner);
  expect(next.refreshToken).not.toBe(owner.refreshToken);
  expect(await statusFor(next)).toBe(200);
});

test('a refresh whose reply was lost can be repeated, however much later', async () => {
  const owner = await server.signUp();
  await refresh(owner);
  server.passMinutes(24 * 60);
  const { body: retried } = await refresh(owner);
  expect(await statusFor((await refresh(retried)).body)).toBe(200);
});

test('a refresh token that was replaced ends the session when it is used', async () => {
  const owner = await server.signUp();
  const { body: second } = await refresh(owner);
  const { body: third } = await refresh(second);
  expect((await refresh(owner)).status).toBe(401);
  expect([await statusFor(third), (await refresh(third)).status]).toEqual([401, 401]);
});

test('two tabs that refresh at once both get tokens that work', async () => {
  const owner = await server.signUp();
  const replies = await Promise.all([refresh(owner), refresh(owner)]);
  expect(await Promise.all(replies.map(({ body }) => statusFor(body)))).toEqual([200, 200]);
});

test('two holders of one refresh token cannot both go on', async () => {
  const owner = await server.signUp();
  const { body: earlier } = await refresh(owner);
  const { body: later } = await refresh(owner);
  expect((await refresh(earlier)).status).toBe(200);
  expect((await refresh(later)).status).toBe(401);
});

test('signing out ends that session at once, and no other', async () => {
  const owner = await server.signUp();
  const { body: phone } = await signIn(owner.email);
  expect((await anonymous.post('/auth/signout', { refreshToken: phone.refreshToken })).status).toBe(
    204,
  );
  expect([await statusFor(phone), (await refresh(phone)).status]).toEqual([401, 401]);
  expect(await statusFor(owner)).toBe(200);
});

test('a new password needs the current one, and signs other devices out', async () => {
  const owner = await server.signUp();
  const { body: phone } = await signIn(owner.email);
  const password = 'a different password';
  expect((await owner.put('/auth/password', { password })).body.code).toBe('wrong_password');
  await owner.put('/auth/password', { password, currentPassword: PASSWORD });
  expect([await statusFor(owner), await statusFor(phone)]).toEqual([200, 401]);
  expect((await signIn(owner.email)).status).toBe(401);
  expect((await signIn(owner.email, password)).status).toBe(200);
});

test('ten wrong passwords close the address for a while, even when sent at once', async () => {
  const { email } = await server.signUp();
  for (let count = 0; count < 11; count++) expect((await signIn(email)).status).toBe(200);
  const guesses = await Promise.all(
    Array.from({ length: 15 }, () => signIn(email, 'a wrong guess')),
  );
  expect(guesses.filter((reply) => reply.status === 401)).toHaveLength(10);
  const refused = await signIn(email);
  expect(refused.body.detail).toBe('Too many attempts. Try again in 15 minutes.');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  server.passMinutes(15);
  expect((await signIn(email)).status).toBe(200);
});

test('a session unused for 90 days ends, and housekeeping leaves nothing of it', async () => {
  const idle = await server.signUp();
  const active = await server.signUp();
  server.passMinutes(89 * 24 * 60);
  const { body: renewed } = await refresh(active);
  server.passMinutes(24 * 60);
  expect((await refresh(idle)).status).toBe(401);
  await runHousekeeping(server.services);
  const { db } = server.services;
  expect(
    await db
      .selectFrom('sessions')
      .select('owner_id')
      .where('owner_id', 'in', [idle.id, active.id])
      .execute(),
  ).toEqual([{ owner_id: active.id }]);
  expect(await db.selectFrom('rate_limits').selectAll().execute()).toEqual([]);
  expect((await refresh(renewed)).status).toBe(200);
});
