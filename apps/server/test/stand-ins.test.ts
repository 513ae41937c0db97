import { expect, test } from 'vitest';
import { apiClient } from './client';
import { testServer } from './server';
import { TEST_USER } from './stand-ins';

const server = await testServer();
const user = apiClient(server.url, TEST_USER.token);

test('the fixed token is the test user’s, and never expires', async () => {
  server.passMinutes(60);
  expect((await user.read('/profile')).email).toBe(TEST_USER.email);
});

test('it can be told to refuse or to hang', async () => {
  server.failWith(401);
  expect((await user.get('/profile')).status).toBe(401);
  server.failWith('timeout');
  const call = fetch(`${server.url}/api/health`, { signal: AbortSignal.timeout(200) });
  await expect(call).rejects.toThrow(/timeout/);
  server.failWith(null);
  expect((await user.get('/profile')).status).toBe(200);
});
