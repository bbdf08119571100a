import { getLocales } from 'expo-localization';
import { expect, test, vi } from 'vitest';
import { deviceLocale } from './region';

vi.mock('expo-localization', () => ({ getLocales: vi.fn() }));

test.each([
  [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'GB' }, 'en-GB'],
  [{ languageTag: 'de', languageCode: 'de', regionCode: null }, 'de'],
])('the settings %j give the locale %s', (settings, locale) => {
  getLocales.mockReturnValue([settings]);
  expect(deviceLocale()).toBe(locale);
});
