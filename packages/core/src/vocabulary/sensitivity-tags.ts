import { unique } from '../values/lists';
import type { Species } from '../values/species';
import { isPresent, mentionsIn } from './mentions';
import { nameOf } from './names';
import { isIllness, isNotFood } from './tag-kinds';
import { ADDITIVES } from './terms/additives';
import { splitNames } from './terms/term';
import { FOODS, isWithin, termOf } from './terms/terms';
import { VAGUE_TERMS } from './terms/vague-terms';
import { fold } from './words/fold';
import { wordsIn } from './words/language';
import { termsOf } from './words/reading';
import { once, remember } from './words/remember';
import { countSlips } from './words/slips';
import { hasRole, isUnderstood, tokenize, type Token } from './words/tokens';

/** The most often confirmed food allergens first (Mueller and others, 2016). */
export const COMMON_TAGS: Record<Species, string[]> = {
  dog: ['beef', 'dairy', 'chicken', 'wheat', 'lamb', 'soy', 'corn', 'egg', 'pork', 'fish'],
  cat: ['beef', 'fish', 'chicken', 'wheat', 'dairy', 'corn', 'lamb', 'egg'],
};

/** Groups that owners keep from a pet as a whole. */
export const GROUP_TAGS = [
  'colours',
  'preservatives',
  'sugars',
  'animal by-products',
  'gums',
  'pulses',
];

export interface TagMeaning {
  /** The terms that it names, or is a likely misspelling of. */
  ids: string[];
  /** The entries that its rarer foods share with others, by which a vague term can hide them. */
  assortedIds: string[];
  /** Its parts that are outside the vocabulary, which can only be matched as words. */
  words: string[];
}

const MAX_COMPLETIONS = 6;

function isAssorted(id: string): boolean {
  return termOf(id).kind === 'assorted';
}

/** Ids first, so that "ch" offers chicken before cheddar. */
const englishNames = once(() => {
  const ids = Object.keys(FOODS).filter((id) => !isAssorted(id) && termOf(id).en);
  return [
    ...new Set([
      ...COMMON_TAGS.dog,
      ...GROUP_TAGS,
      ...ids,
      ...ids.flatMap((id) =>
        id in ADDITIVES && termOf(id).kind !== 'class' ? [] : splitNames(termOf(id).en),
      ),
    ]),
  ];
});

function namesWithin(slips: number, typed: string): string[] {
  return englishNames().filter((name) => countSlips(typed, name.toLowerCase()) <= slips);
}

/** "Beef/lamb" and "beef and lamb" are two foods. */
function splitTag(tag: string): string[] {
  const parts: Token[][] = [[]];
  for (const token of tokenize(tag)) {
    const isLink = token.word.length > 1 || !/[a-z]/.test(token.word);
    if (isLink && (hasRole(token, 'and') || hasRole(token, 'or'))) parts.push([]);
    else if (/[,;/]/.test(token.gap)) parts.push([token]);
    else parts.at(-1)?.push(token);
  }
  const texts = parts
    .filter((part) => part.length > 0)
    .map((part) => tag.slice(part[0]?.start, part.at(-1)?.end));
  return texts.length > 0 ? texts : [tag.trim()];
}

/** The app speaks English, so the tag "legumes" isn't French for vegetables. */
function termsPreferringEnglish({ senses }: Token): string[] {
  const english = termsOf({ senses: senses.filter(({ language }) => language === 'en') });
  return english.length > 0 ? english : termsOf({ senses });
}

function byProductsMeantBy(ids: string[]): string {
  const [ofAnimals, ofPlants] = ['animals', 'plants'].map((group) =>
    ids.some((id) => isWithin(id, group)),
  );
  if (ofAnimals === ofPlants) return 'by-products';
  return ofAnimals ? 'animal by-products' : 'vegetable by-products';
}

/** "Chicken fat" means chicken, and "tuna fish" tuna. "Liver" alone means liver. */
function termsMeantBy(tokens: Token[]): string[] {
  const ids = tokens.filter(({ match }) => match !== 'unsure').flatMap(termsPreferringEnglish);
  const named = ids.filter((id) => !(id in VAGUE_TERMS) && id !== 'by-products');
  // "Meat by-products" means by-products, not all meat.
  if (ids.some((id) => isWithin(id, 'by-products')) && named.every((id) => id === 'meat'))
    return [byProductsMeantBy(ids)];
  // "Pulses (peas)" and "pulses such as peas" still mean the whole group.
  const givesExamples = tokens.some(
    (token) => token.gap.includes('(') || hasRole(token, 'suchAs') || hasRole(token, 'including'),
  );
  const isNarrowed = (id: string) =>
    !givesExamples && named.some((other) => other !== id && isWithin(other, id));
  return named.length > 0 ? named.filter((id) => !isNarrowed(id)) : ids;
}

function meaningOfPart(part: string): TagMeaning {
  if (isNotFood(part)) return { ids: [], assortedIds: [], words: [] };
  // The kidney in "kidney disease" is the pet's own.
  const terms = termsMeantBy(tokenize(part)).filter((id) => id in FOODS || !isIllness(part));
  const assortedIds = terms.filter(isAssorted);
  const ids = terms.filter((id) => !isAssorted(id));
  const doubtful = wordsIn(part).filter(
    (word) => !isUnderstood(word) || termsOf(word).some(isAssorted),
  );
  if (ids.length > 0) {
    return { ids, assortedIds, words: doubtful.map(({ start, end }) => part.slice(start, end)) };
  }
  const guesses = assortedIds.length > 0 ? [] : namesWithin(1, fold(part));
  return {
    ids: guesses.flatMap((guess) => termsMeantBy(tokenize(guess))),
    assortedIds,
    words: [part],
  };
}

/** Reads a sensitivity as the owner typed it: "Eggs", "cow's milk", "beef/lamb", "chiken". */
export const meaningOfTag = remember((tag): TagMeaning => {
  const meanings = splitTag(tag).map(meaningOfPart);
  return {
    ids: [...new Set(meanings.flatMap(({ ids }) => ids))],
    assortedIds: meanings.flatMap(({ assortedIds }) => assortedIds),
    words: [...new Set(meanings.flatMap(({ words }) => words))],
  };
});

export function isKnownTag(tag: string): boolean {
  return meaningOfTag(tag).words.length === 0;
}

export function nearestKnownTag(tag: string): string | null {
  if (isIllness(tag) || isNotFood(tag)) return null;
  const typed = fold(tag.trim());
  const allowedSlips = typed.length > 4 ? [1, 2] : [1];
  return (
    allowedSlips.flatMap((slips) => namesWithin(slips, typed))[0] ??
    meaningOfTag(tag).ids[0] ??
    null
  );
}

export function completeTag(typed: string): string[] {
  const start = fold(typed.trim());
  if (start === '') return [];
  return englishNames()
    .filter((name) => ` ${name.toLowerCase()}`.includes(` ${start}`))
    .slice(0, MAX_COMPLETIONS);
}

const WIDER_TAGS = ['poultry', 'fish', 'shellfish', 'grains', ...GROUP_TAGS];

function isParticularFood(id: string): boolean {
  const { kind, en } = termOf(id);
  return id in FOODS && id !== 'plants' && en !== undefined && kind !== 'class' && kind !== 'part';
}

/** The sensitivities that an ingredient could be added as: its foods, then their groups. */
export function tagsFor(ingredient: string): string[] {
  const mentions = mentionsIn(ingredient).filter(isPresent);
  const foods = mentions
    .filter(({ id }) => isParticularFood(id))
    .map(({ id, token }) => nameOf(id, token.word).toLowerCase());
  const groups = WIDER_TAGS.filter((tag) =>
    meaningOfTag(tag).ids.some((group) => mentions.some(({ id }) => isWithin(id, group))),
  );
  return unique([...foods, ...groups]).filter((tag) => !isNotFood(tag));
}
