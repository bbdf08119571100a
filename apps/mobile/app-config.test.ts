import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { APP_LINK_SCHEME } from '@pfs/core/api/auth';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dependencies } from './package.json';
import requireAddresses from './plugins/required-addresses';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

const ANDROID_REASONS = {
  CAMERA: 'Barcodes and label photos',
  INTERNET: 'Sign-in, sync and the catalogue',
  ACCESS_NETWORK_STATE: 'Knowing when the phone is offline',
  POST_NOTIFICATIONS: 'Reminders',
  RECEIVE_BOOT_COMPLETED: 'Setting reminders again after a restart',
  VIBRATE: 'Haptics',
  MODIFY_AUDIO_SETTINGS: 'The clicker’s sound',
  BILLING: 'The Pro subscription',
};

/** Gradle merges these into the app's manifest. */
function permissionsOf(library) {
  const folder = `${import.meta.dirname}/../../node_modules/${library}`;
  const path = `${folder}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name);
}

test('Android asks only for the permissions that the app uses', () => {
  const listed = manifest['uses-permission'];
  const nameOf = ({ $ }) => $['android:name'];
  const blocked = listed.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = [...listed.map(nameOf), ...Object.keys(dependencies).flatMap(permissionsOf)]
    .filter((name) => !blocked.includes(name))
    .map((name) => name.split('.').at(-1));
  expect(new Set(asked)).toEqual(new Set(Object.keys(ANDROID_REASONS)));
});

test('iOS asks only for the camera and photos, and says why', () => {
  // Expo adds its dev launcher's reason to every app in a workspace, and strips it from releases.
  const reasons = Object.entries(ios.infoPlist).filter(
    ([key, reason]) => key.endsWith('UsageDescription') && !reason.startsWith('Expo Dev Launcher'),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('label'),
  });
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test('a store build stops, and names each address that is missing or not HTTPS', () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'http://example.com');
  vi.stubEnv('EXPO_PUBLIC_TERMS_URL', 'https://example.com/terms');
  expect(() => requireAddresses({})).toThrow('in EXPO_PUBLIC_SERVER_URL, EXPO_PUBLIC_PRIVACY_URL.');
});

test('Android’s backups leave the database out, so a reinstall starts with no training history', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('both phones open the link that social sign-in returns to', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_LINK_SCHEME);
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    `"android:scheme":"${APP_LINK_SCHEME}"`,
  );
});

test('iOS has the scene manifest without which an Xcode 27 build crashes at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});

test('phones stay upright, since on its side one has no room for the viewfinder', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
});
