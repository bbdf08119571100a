import { splitNames, type Language } from './term';

interface Endings {
  /** Shorter words take no ending: German "ein" is not a form of "Ei". */
  shortestWord: number;
  /** Each is added to a word, or with `>` replaces its last letter. */
  nouns: string[];
  /** Further endings, for words that name no food. */
  adjectives: string[];
}

export const ENDINGS: Record<Language, Endings> = {
  en: { shortestWord: 3, nouns: ['s', 'o>oes', 'h>hes', 'y>ies'], adjectives: [] },
  de: {
    shortestWord: 4,
    nouns: ['e', 'e>en', 'l>ln', 'r>rn', 'en', 's', 'es'],
    adjectives: ['er', 'em'],
  },
  fr: { shortestWord: 3, nouns: ['s', 'u>ux'], adjectives: ['e', 'es'] },
  es: { shortestWord: 3, nouns: ['s', 'l>les', 'n>nes', 'r>res'], adjectives: ['o>a', 'o>as'] },
  it: { shortestWord: 4, nouns: ['o>i', 'a>e', 'e>i'], adjectives: ['o>a', 'o>e'] },
  nl: { shortestWord: 4, nouns: ['e', 'e>en', 'en', 's'], adjectives: [] },
  any: { shortestWord: 0, nouns: [], adjectives: [] },
};

/** The only words of two letters that are looked for inside a compound. */
export const SHORT_COMPOUND_PARTS = ['ei', 'ol', 'ui', 'ox'];

/** Languages that make new words freely, so a food inside an unknown word is still that food. */
export const COMPOUNDING_LANGUAGES: Language[] = ['de', 'nl'];

/** Short words that still count at the start or end of an unknown one, as in "lionfish". */
export const TELLING_AT = {
  start: splitNames(`beef, pork, huhn, rind, kalb, lamm, soja, kase, eier, kip, vis, rund, kalf,
    lams, zalm, eend, kaas, melk`),
  end: splitNames('beef, pork, fish, milk, whey, huhn, lamm, kalb, kase, zalm, kaas, melk'),
};
