import { readFileSync } from 'node:fs';
import { beforeEach, expect, test, vi } from 'vitest';
import { gallery } from '../imaging/gallery';
import { storage } from './storage';

const cache = vi.hoisted(() => new Set());

vi.mock('expo-file-system', () => ({
  Directory: vi.fn(),
  Paths: {
    cache: { list: () => [...cache].map((name) => ({ name, delete: () => cache.delete(name) })) },
  },
}));
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'original', width: 4, height: 3 }] }),
}));
vi.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite' }));
vi.mock('../imaging/upright-jpeg', () => ({ toUprightJpeg: async () => ({ uri: 'resized' }) }));
vi.mock('./sqlite', () => ({ storeNameOf: async () => 'store' }));

const ORIGINALS = ['ImagePicker', '5E1F.HEIC', 'VisionCamera_41.jpg'];
const FONT = 'ExponentAsset-9c2.ttf';

beforeEach(() => {
  for (const name of [...ORIGINALS, 'ImageManipulator', 'exports', FONT]) cache.add(name);
});

test('once a photo is picked, only its copy without a location is left', async () => {
  await gallery.pick({ limit: 1, purpose: 'reading' });
  expect(cache).toEqual(new Set(['ImageManipulator', 'exports', FONT]));
});

test('erasing leaves no photo or export in the cache', async () => {
  await storage.erase({ serverUrl: 'http://localhost', userId: 'user' });
  expect(cache).toEqual(new Set([FONT]));
});

test.each([
  ['ImagePicker', 'picker/ios/MediaHandler.swift'],
  ['ImagePicker', 'picker/android/src/main/java/expo/modules/imagepicker/ImagePickerConstants.kt'],
  ['ImageManipulator', 'manipulator/ios/ImageManipulatorUtils.swift'],
  [
    'ImageManipulator',
    'manipulator/android/src/main/java/expo/modules/imagemanipulator/FileUtils.kt',
  ],
])('%s is still the folder that expo-image-%s names', (folder, source) => {
  const file = new URL(`../../../../../node_modules/expo-image-${source}`, import.meta.url);
  expect(readFileSync(file, 'utf8')).toContain(`"${folder}"`);
});
