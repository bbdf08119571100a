import { once } from '@pfs/core/vocabulary/words/remember';
import { wordsOf } from '@pfs/core/vocabulary/words/search-words';

/** The first three digits of an EAN-13 tell which country's GS1 office gave it to the brand. */
const GS1_PREFIXES: [from: number, to: number, ...countries: string[]][] = [
  [1, 19, 'US', 'CA'],
  [30, 39, 'US', 'CA'],
  [60, 139, 'US', 'CA'],
  [300, 379, 'FR'],
  [400, 440, 'DE'],
  [500, 509, 'GB'],
  [539, 539, 'IE'],
  [540, 549, 'BE', 'LU'],
  [750, 750, 'MX'],
  [754, 755, 'CA'],
  [760, 769, 'CH'],
  [800, 839, 'IT'],
  [840, 849, 'ES'],
  [870, 879, 'NL'],
  [900, 919, 'AT'],
  [930, 939, 'AU'],
  [940, 949, 'NZ'],
];

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const codeByTag = once(() => {
  const names = new Intl.DisplayNames('en', { type: 'region' });
  const tagged = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // A retired code, such as DD, has the name of its successor.
    .filter((region) => new Intl.Locale('und', { region }).region === region)
    .map((code) => [`en:${wordsOf(names.of(code) ?? '').join('-')}`, code] as const);
  return new Map<string, string>([...tagged, ['en:czech-republic', 'CZ'], ['en:turkey', 'TR']]);
});

/** Open Pet Food Facts names a country as "en:united-kingdom". */
export function countriesTagged(tags: string[]): string[] {
  return [...new Set(tags.flatMap((tag) => codeByTag().get(tag) ?? []))];
}

/** Where a brand is at home is the best guess at where its food is sold. */
export function homeCountries(barcode: string): string[] {
  const prefix = Number(barcode.slice(-13).slice(0, 3));
  const [, , ...countries] =
    GS1_PREFIXES.find(([from, to]) => from <= prefix && prefix <= to) ?? [];
  return countries;
}
