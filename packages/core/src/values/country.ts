/** "GB" for "en-GB", and empty for a locale that names no country. */
export function countryOf(locale: string): string {
  return /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
}
