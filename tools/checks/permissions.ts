// Generates the native projects in a temporary folder and checks what they ask the phone for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENV } from '../build/build.js';
import { APP, binOf, ROOT } from '../build/run.js';
import { removeFolder, temporaryFolder } from '../harness/server';

const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'the offline banner',
  ACCESS_WIFI_STATE: 'the offline banner',
  INTERNET: 'the server',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  VIBRATE: 'reminders and haptics',
};
const IOS_USAGES = { NSLocalNetworkUsageDescription: "the development build's launcher" };

function run(packageName, args, cwd) {
  const env = { ...process.env, ...EXPO_ENV, CI: '1' };
  return execFileSync(process.execPath, [binOf(packageName), ...args], {
    cwd,
    env,
    encoding: 'utf8',
  });
}

/** Gradle merges each linked library's manifest into the app's. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(run('expo-modules-autolinking', [command, '-p', 'android', '--json'], APP));
  return [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      (library) => library.platforms.android,
    ),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

function checkAndroid(project) {
  const manifest = readFileSync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const tags = [manifest, ...libraryManifests()].flatMap(
    (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));

  assert.deepEqual([...asked].sort(), Object.keys(ANDROID_PERMISSIONS));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos(project) {
  const read = (file) => readFileSync(path.join(project, 'ios/EntityBook', file), 'utf8');
  const info = read('Info.plist');

  assert.deepEqual(info.match(/NS\w+UsageDescription/g), Object.keys(IOS_USAGES));
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  assert.doesNotMatch(read('EntityBook.entitlements'), /<key>/, 'The app uses no entitlement.');
}

const folder = await temporaryFolder('prebuild');
try {
  const project = path.join(folder, 'apps/mobile');
  const filter = (source) =>
    !/^(node_modules|android|ios|\.expo)$/.test(path.relative(APP, source));
  cpSync(APP, project, { recursive: true, filter });
  cpSync(path.join(ROOT, 'package.json'), path.join(folder, 'package.json'));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  run('expo', ['prebuild', '--no-install'], project);
  checkAndroid(project);
  checkIos(project);
  console.log('The native projects ask only for the permissions that the app uses.');
} finally {
  await removeFolder(folder);
}
