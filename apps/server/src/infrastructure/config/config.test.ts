import { expect, test } from 'vitest';
import { loadConfig } from '.';

test('no settings give loopback, SQLite, and a data folder outside the checkout', () => {
  const config = loadConfig({ PORT: '', DATABASE_URL: ' ' });
  expect(config).toMatchObject({ PORT: 4000, HOST: '127.0.0.1', DATABASE_URL: undefined });
  expect(config.DATA_DIR.startsWith(process.cwd())).toBe(false);
});

test('a trailing slash on the public address is dropped', () => {
  expect(loadConfig({ PUBLIC_URL: 'https://Example.com/' }).PUBLIC_URL).toBe('https://example.com');
});

test.each([
  [{ PORT: '70000' }, 'PORT must be from 0 to 65535.'],
  [
    { PUBLIC_URL: 'example.com' },
    'PUBLIC_URL must be an address that starts with https:// or http://.',
  ],
  [
    { PUBLIC_URL: 'https://example.com/books' },
    'PUBLIC_URL must have no path, as in https://example.com.',
  ],
  [
    { DATABASE_URL: 'mysql://me:secret@db/books' },
    'DATABASE_URL must be an address that starts with postgres:// or postgresql://.',
  ],
  [{ AI_MODEL: 'small' }, 'AI_MODEL is set, so AI_BASE_URL must be set too.'],
  [{ S3_ACCESS_KEY_ID: 'key' }, 'S3_ACCESS_KEY_ID is set, so S3_BUCKET must be set too.'],
])('%o is refused in one line', (env, line) => {
  expect(() => loadConfig(env)).toThrow(new Error(line));
});

test('no setting switches on development mode or a stand-in', () => {
  expect(loadConfig({ development: 'true', rateLimits: 'false' })).toEqual(loadConfig({}));
});
