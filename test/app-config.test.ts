import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

const PERMISSION_PATTERN = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;

let nativeConfig;

/** Gradle merges these into the app's manifest. The introspected config does not include them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test("iOS asks only for the permissions in use, each with the app's own purpose text", () => {
  const purposes = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const purposeText = expect.stringMatching(/^Deskbell .+\.$/);

  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: purposeText,
    NSContactsUsageDescription: purposeText,
    NSMicrophoneUsageDescription: purposeText,
    NSPhotoLibraryAddUsageDescription: purposeText,
    NSPhotoLibraryUsageDescription: purposeText,
  });
});

test('iOS declares no background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks only for the permissions in use', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect([...permissions].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
