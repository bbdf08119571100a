import { distance } from 'fastest-levenshtein';
import type { Species } from '../../values/species';
import { wordsOf } from '../../vocabulary/words/search-words';
import { namesOf, type KitchenFood } from './kitchen-food';
import { KITCHEN_FOODS } from './table';

export const MAX_KITCHEN_QUERY_LENGTH = 120;

export interface KitchenSearch {
  /** Every food that the query names, the gravest first. */
  foods: KitchenFood[];
  /** Words that were taken for a misspelt or unfinished name. */
  guessed: string[];
  /** Words that the table lacks, of which the answers say nothing. */
  unknown: string[];
  /** The species that the query names. */
  species: Species[];
}

const SHORTEST_COMPLETED = 3;
const SHORTEST_RESPELT = 4;
const SHORTEST_WITH_TWO_SLIPS = 7;

/** Gives a singular and its plural one form: "cherries", "tomatoes", "cookie". */
function stemOf(word: string): string {
  return word
    .replace(/(..[^s])s$/, '$1')
    .replace(/(...)(ie|y)$/, '$1i')
    .replace(/(o|ch|sh)e$/, '$1');
}

const stemsOf = (text: string) => wordsOf(text).map(stemOf);

const NAMES = KITCHEN_FOODS.flatMap((food) =>
  namesOf(food).map((name) => ({ food, name, stems: stemsOf(name) })),
);
type Name = (typeof NAMES)[number];

const SPECIES_WORDS: [Species, string[]][] = [
  ['dog', stemsOf('dog doggy puppy pup')],
  ['cat', stemsOf('cat kitty kitten')],
];

/** The rest of a question, and ways to serve a food that its advice already covers. */
const NO_FOOD = new Set([
  ...SPECIES_WORDS.flatMap(([, words]) => words),
  ...stemsOf(`a an the some any my our his her its i we he she it they him them pet can could may
    should will would do does did is are was be has have had eat eating ate eaten drink drank give
    gave feed fed lick licked try like just what about how much many if of for to in on with and or
    ok okay safe fine good bad toxic poisonous harmful dangerous healthy allowed please little bit
    piece slice small one few raw cooked boiled baked roast grilled steamed scrambled mashed plain
    fresh frozen tinned canned ground white brown dark red green black baby breast food`),
]);

/** Words from a pack that are a slip away from a food: Whiskas is no whisky. */
const ON_PACKS = new Set(stemsOf('whiskas butchers stick free'));

/** After these a pet's name is the pet, even if it is called Biscuit. */
const BEFORE_A_PET = new Set(stemsOf('can could may should will does is for to give feed'));
const AFTER_A_PET = new Set(stemsOf('eat ate drink drank have has had just'));

function isSlipFor(typed: string, meant: string): boolean {
  if (typed === meant) return true;
  if (NO_FOOD.has(typed) || ON_PACKS.has(typed)) return false;
  if (typed.length < SHORTEST_RESPELT || typed[0] !== meant[0]) return false;
  const isShuffled = typed.split('').sort().join() === meant.split('').sort().join();
  return distance(typed, meant) <= (isShuffled || typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1);
}

function longestOf(names: Name[]): Name[] {
  const most = Math.max(...names.map(({ stems }) => stems.length));
  return names.filter(({ stems }) => stems.length === most);
}

/** The names that `typed` starts with. A slip counts only if it explains more of the words. */
function namesStarting(typed: string[]): { names: Name[]; isGuess: boolean } {
  const matching = (isAlike: (typed: string, meant: string) => boolean) =>
    longestOf(
      NAMES.filter(({ stems }) => stems.every((stem, at) => isAlike(typed[at] ?? '', stem))),
    );
  const exact = matching((word, stem) => word === stem);
  const respelt = matching(isSlipFor);
  if (exact[0] && exact[0].stems.length === respelt[0]?.stems.length) {
    return { names: exact, isGuess: false };
  }

  const start = typed.join(' ');
  const isUnfinished = start.length >= SHORTEST_COMPLETED && !NO_FOOD.has(start);
  const completed = isUnfinished
    ? NAMES.filter(({ stems }) => stems.join(' ').startsWith(start))
    : [];
  return { names: completed.length > 0 ? completed : respelt, isGuess: true };
}

/** The forbidden forms of a food that a word elsewhere in the query makes: "potatoes gone green". */
function forbiddenFormsOf(named: Name, spareStems: string[]): Name[] {
  return NAMES.filter(
    ({ food, stems: [state = '', ...rest] }) =>
      food.level === 'never' && spareStems.includes(state) && rest.join() === named.stems.join(),
  );
}

/** Each food also holds what it was called: "white fish" only may be cod, but "cod" is. */
function foodsNamedBy(names: Name[]): KitchenFood[] {
  return KITCHEN_FOODS.flatMap((food) => {
    const called = names.filter((each) => each.food === food).map(({ name }) => name);
    return called.length > 0
      ? [{ ...food, holds: [food.holds ?? food.name, ...called].join(', ') }]
      : [];
  });
}

/** Finds the foods in a query as people type it: "Grapes", "can my dog eat chese", "straw". */
export function searchKitchen(query: string, petNames: readonly string[] = []): KitchenSearch {
  const words = wordsOf(query.slice(0, MAX_KITCHEN_QUERY_LENGTH));
  const stems = words.map(stemOf);
  const pets = new Set(petNames.flatMap(stemsOf));
  const isPetAt = (at: number) =>
    pets.has(stems[at] ?? '') &&
    (BEFORE_A_PET.has(stems[at - 1] ?? '') || AFTER_A_PET.has(stems[at + 1] ?? ''));

  const found: Name[] = [];
  const guessed: string[] = [];
  const others: string[] = [];
  for (let at = 0; at < words.length;) {
    const { names, isGuess } = namesStarting(stems.slice(at));
    const taken = words.slice(at, at + (names[0]?.stems.length ?? 1));
    // A poison is shown even then: "can I give cocoa" may not be about Cocoa.
    const meant = names.filter(({ food }) => food.level === 'never' || !isPetAt(at));
    found.push(...meant);
    if (meant.length > 0 && isGuess) guessed.push(taken.join(' '));
    if (names.length === 0 && !isPetAt(at)) others.push(...taken);
    at += taken.length;
  }

  const forbiddenForms = found.flatMap((named) => forbiddenFormsOf(named, others.map(stemOf)));
  return {
    foods: foodsNamedBy([...found, ...forbiddenForms]),
    guessed,
    unknown: others.filter((word) => !NO_FOOD.has(stemOf(word)) && !/^\d/.test(word)),
    species: SPECIES_WORDS.filter(([, names]) =>
      others.some((word) => names.includes(stemOf(word))),
    ).map(([species]) => species),
  };
}
