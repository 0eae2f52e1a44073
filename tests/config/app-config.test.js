import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@/lib/i18n/languages';
import { dependencies } from '@/package.json';

const root = path.resolve(__dirname, '../..');
const output = execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type=introspect', '--json'], {
  cwd: root,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

/** What the libraries' own manifests add when Gradle merges them. */
function libraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

test('iOS asks for the camera and the local network, and nothing else', () => {
  expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('each reason is given in each of the app languages', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  for (const reason of reasons) {
    const texts = LANGUAGES.map((language) => config.locales[language].ios[reason]);
    expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
    expect(config.locales.en.ios[reason]).toBe(ios.infoPlist[reason]);
  }
});

test('Android keeps only the permissions in use', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = new Set([...declared.map((entry) => entry['android:name']), ...libraryPermissions()]);
  const kept = [...asked].filter((name) => !removed.includes(name));
  expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
});

test('Android makes no automatic backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('barcode scanning and over-the-air updates are off', () => {
  const key = 'expo.camera.barcode-scanner-enabled';
  expect(ios.podfileProperties[key]).toBe('false');
  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'false' });
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('iOS supports tablets, dark mode and the scene life cycle', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
});

test('every picture that the config names exists', () => {
  const pictures = readFileSync(path.join(root, 'app.json'), 'utf8').match(/assets\/[\w-]+\.png/g);
  expect(pictures.filter((file) => !existsSync(path.join(root, file)))).toEqual([]);
});
