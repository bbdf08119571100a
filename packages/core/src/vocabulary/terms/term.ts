import type { Species } from '../../values/species';

/** `any` holds what every language prints alike: Latin names, E numbers, abbreviations. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'any'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Names with commas between them. Case, accents and regular endings need no entry of their own. */
export type Names = Partial<Record<Language, string>>;

export interface Term extends Names {
  /** The groups that it belongs to: salmon is fish. */
  parents?: string[];
  /** What it may stand for when the label names no source. */
  mayHide?: string[];
  /** What it is taken to be when the label names no source: plain semolina is wheat. */
  usually?: string;
  /**
   * - `part`: made from whatever stands beside it, as in "chicken liver".
   * - `category`: a legal class, of which a label need name only a share.
   * - `class`: says what an ingredient is for or how it is made, as in "colour (caramel)".
   * - `assorted`: unrelated things that share an entry, so one doesn't stand for another.
   */
  kind?: 'part' | 'category' | 'class' | 'assorted';
  toxic?: Partial<Record<Species, 'avoid' | 'caution'>>;
}

/** Terms by id. An id is the English name that the app shows. */
export type Terms = Record<string, Term>;

export function splitNames(names = ''): string[] {
  return names
    .split(/,\s/)
    .map((name) => name.trim().replace(/\s+/g, ' '))
    .filter((name) => name !== '');
}

export function allNames(names: Names): string[] {
  return LANGUAGES.flatMap((language) => splitNames(names[language]));
}
