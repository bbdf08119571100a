import { execSync } from 'node:child_process';
import { SOCIAL_RETURN_ADDRESSES } from '@pfs/core/api/auth';
import { expect, test } from 'vitest';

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
  POST_NOTIFICATIONS: 'Reminders',
  VIBRATE: 'Haptics',
  MODIFY_AUDIO_SETTINGS: 'The clicker’s sound',
  BILLING: 'The Pro subscription',
};

test('Android asks only for the permissions that the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(new Set(asked)).toEqual(new Set(Object.keys(ANDROID_REASONS)));
});

test('iOS asks only for the camera and photos, and says why', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('label'),
  });
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android’s backups leave the database out, so a reinstall starts with no training history', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('both phones open the link that social sign-in returns to', () => {
  const scheme = new URL(SOCIAL_RETURN_ADDRESSES.app).protocol.replace(':', '');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    `"android:scheme":"${scheme}"`,
  );
});
