// The whole app, on the phone's code paths, against the real server on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';

// Jest has no XMLHttpRequest that reaches a network.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  // No time-out, because compiling a screen can hold the thread for longer than one.
  const create = (config) => axios.create({ ...config, adapter: 'http', proxy: false, timeout: 0 });
  return { ...axios, create };
});

// The preset's stand-in leaves out this module's constants.
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: {},
  FileSystemUploadType: {},
}));

const PATIENCE = { timeout: 120_000 };
const dataDir = mkdtempSync(path.join(tmpdir(), 'entity-book-journey-'));
let server;
let serverUrl;

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'tools/harness/serve.ts', '{}'], {
    cwd: path.join(__dirname, '../../..'),
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir },
  });
  serverUrl = await new Promise((resolve) =>
    server.stdout.on('data', (chunk) => {
      const [, url] = /is running at (\S+)/.exec(String(chunk)) ?? [];
      if (url) resolve(url);
    }),
  );
}, 120_000);

afterAll(async () => {
  server.kill();
  await once(server, 'close');
  rmSync(dataDir, { recursive: true });
});

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
const see = (text) => screen.findAllByText(text, {}, PATIENCE);
const press = async (text) => fireEvent.press((await see(text)).at(-1));

test('a founder signs up, adds an entity and records a tax estimate', async () => {
  // Not `renderRouter`, whose fake timers would stall the real server's replies.
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);

  await type('Server address', serverUrl);
  await type('E-mail', 'founder@example.com');
  await type('Password', 'a long sign-in password');
  await press('Sign in');
  await type('Repeat password', 'a long sign-in password');
  await press('Create account');

  await type('New passphrase', 'a long vault passphrase');
  await type('Repeat the passphrase', 'a long vault passphrase');
  await press('Set passphrase');

  await press('Add your first entity');
  await type('Name', 'Example Labs, Inc.');
  await type('EIN', '12-3456789');
  await press('Save');
  await see('Facts');
  expect(screen.getByText('12-3456789')).toBeOnTheScreen();

  await press('Taxes');
  await press('Add estimate');
  await type(/^Estimated income/, '$40,000');
  await type(/^Rate/, '25%');
  await type(/^Amount paid/, '6,000');
  await press('Save');
  await see('Overview');
  expect(await see(/\$4,000/)).not.toHaveLength(0);
}, 600_000);
