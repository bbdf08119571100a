import { PACK_WORDS } from '../pack/pack-words';
import { ENDINGS } from '../terms/endings';
import { GRAMMAR, type Role } from '../terms/grammar';
import { MISREAD_NAMES } from '../terms/often-printed';
import { PLAIN_WORDS } from '../terms/plain-words';
import { LANGUAGES, splitNames, type Language, type Names } from '../terms/term';
import { TERMS } from '../terms/terms';
import { fold } from './fold';
import { once, remember } from './remember';

/** One meaning of a name in one language. A plain word has neither a term nor a role. */
export interface Sense {
  language: Language;
  term?: string;
  role?: Role;
}

export interface Phrase {
  words: string[];
  stems: string[];
  sense: Sense;
}

interface Lexicon {
  /** Every form of every known word, folded. */
  words: Map<string, Sense[]>;
  /** Names of several words by their first stem, longest first. */
  phrases: Map<string, Phrase[]>;
}

interface Name {
  words: string[];
  sense: Sense;
}

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
const ANY_ENDING = /(?:[io]es|y|e[mnr]?s?|[aio]s?|[sx])$/;
const SHORTEST_STEM = 3;

/** Crude, but enough to tell that "pommes de terre" and "pomme de terre" are one name. */
export const stemOf = remember((word): string => {
  const stem = word.replace(ANY_ENDING, '');
  return stem.length >= SHORTEST_STEM ? stem : word.slice(0, SHORTEST_STEM);
});

export function append<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

function spellingsOf(name: string, language: Language): string[] {
  if (language !== 'de') return [name];
  const typed = name.toLowerCase().replace(/[äöü]/g, (vowel) => UMLAUT_SPELLINGS[vowel] ?? vowel);
  return typed.length === name.length ? [name] : [name, typed];
}

function namesOf(names: Names, meaning: Omit<Sense, 'language'>): Name[] {
  return LANGUAGES.flatMap((language) => {
    const sense = { language, ...meaning };
    return splitNames(names[language])
      .flatMap((name) => spellingsOf(name, language))
      .map((name) => ({ words: fold(name).match(/[a-z\d&+]+/g) ?? [], sense }));
  });
}

export function inflect(word: string, { language, term }: Sense): string[] {
  const { shortestWord, nouns, adjectives } = ENDINGS[language];
  if (word.length < shortestWord) return [];
  return (term ? nouns : [...nouns, ...adjectives]).flatMap((ending) => {
    if (ending[1] !== '>') return [word + ending];
    return word.at(-1) === ending[0] ? [word.slice(0, -1) + ending.slice(2)] : [];
  });
}

/** A form that is written out wins over one made by rule: "Rinde" is bark, not cattle. */
function addWords(words: Lexicon['words'], entries: [string, Sense][]): void {
  for (const [word, sense] of entries) append(words, word, sense);
  const written = new Set(words.keys());
  for (const [word, sense] of entries) {
    if (sense.role && word.length < 4) continue;
    for (const form of inflect(word, sense)) if (!written.has(form)) append(words, form, sense);
  }
}

function isRole(key: string): key is Role {
  return key in GRAMMAR;
}

function eachWordOf(names: Name[]): [string, Sense][] {
  return names.flatMap(({ words, sense }) =>
    words.map((word): [string, Sense] => [word, { language: sense.language }]),
  );
}

export const lexicon = once((): Lexicon => {
  const names = [
    ...[TERMS, MISREAD_NAMES]
      .flatMap((terms) => Object.entries(terms))
      .flatMap(([term, termNames]) => namesOf(termNames, { term })),
    ...Object.keys(GRAMMAR)
      .filter(isRole)
      .flatMap((role) => namesOf(GRAMMAR[role], { role })),
    ...namesOf(PLAIN_WORDS, {}),
  ];
  const longNames = names
    .filter(({ words }) => words.length > 1)
    .sort((first, second) => second.words.length - first.words.length);
  const packNames = PACK_WORDS.flatMap((packWords) => namesOf(packWords, {}));

  const words: Lexicon['words'] = new Map();
  addWords(
    words,
    names.flatMap(({ words: [word = '', more], sense }): [string, Sense][] =>
      more ? [] : [[word, sense]],
    ),
  );
  addWords(
    words,
    eachWordOf([...longNames, ...packNames]).filter(([word]) => !words.has(word)),
  );

  const phrases: Lexicon['phrases'] = new Map();
  for (const name of longNames) {
    const stems = name.words.map(stemOf);
    append(phrases, stems[0] ?? '', { ...name, stems });
  }
  return { words, phrases };
});

export function sensesOf(word: string): Sense[] {
  return lexicon().words.get(word) ?? [];
}

export function isKnownWord(word: string): boolean {
  return lexicon().words.has(word);
}
