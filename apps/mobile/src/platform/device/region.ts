import { getLocales } from 'expo-localization';

/** An iPhone's language can be US English in any country, and units and helplines go by country. */
export function deviceLocale(): string {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
}

/** Hermes on iOS refuses some zones, such as Asia/Kolkata, until it has reported them itself. */
export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
