import { speciesSchema, type Species } from '../../values/species';
import { wordsOf } from '../../vocabulary/words/search-words';
import { wordSet } from './terms';
import type { Word } from './words';

export interface HouseholdPet {
  species: Species;
  name?: string;
}

const SPECIES_WORDS: Record<Species, Set<string>> = {
  dog: wordSet('dog, doggy, puppy, pup'),
  cat: wordSet('cat, kitty, kitten, feline, tabby, siamese, persian, ragdoll, bengal, calico'),
};

/** Hazards that pets are named after, for when the household's names aren't known. */
const COMMON_NAMES = wordsOf(`
  Bailey Baileys Lily Lilly Penny Oreo Socks Cocoa Choco Ivy Brandy Whiskey Whisky Tequila Fudge
  Truffle Truffles Brownie Snickers Hershey Cadbury Kitkat Twix Reese Mocha Latte Espresso Coffee
  Raisin Marble Marbles Pebble Pebbles Tulip Bluebell Acorn Diesel Blade Floss Holly Candy Toffee
  Bones Mushroom Toad Newt Cola Nutmeg Chive Matcha Rock Stone Button Buttons Berry Flower Terry`);

const BEFORE_A_NAME = wordSet(`
  fed, feed, feeding, gave, give, giving, given, took, walk+, switch+, weigh+, for, named, called,
  got, adopted, does, did, can, should, will, is`);
const AFTER_A_NAME = wordSet(`
  ate, eat, drank, is, was, has, had, been, got, just, not, wont, cant, keeps, seems, needs, loves,
  likes, weighs, gets, only, always, vomited, threw, stole, food, dinner, breakfast, kibble, bowl`);
/** "I gave brandy to the dog" gave away no pet. */
const AFTER_A_THING = wordSet(`
  to, pollen, petal, leaf, leaves, plant, powder, cookie, bar, bad, toxic, poisonous, harmful`);

export function mayBeName(word: Word | undefined, pets: readonly HouseholdPet[]): boolean {
  const names = [...COMMON_NAMES, ...pets.flatMap(({ name = '' }) => wordsOf(name))];
  return word !== undefined && names.includes(word.typed);
}

/** Whether the word at `at` stands where a pet's name would: "I fed Bailey", "Lily ate". */
export function isPetName(words: Word[], at: number, pets: readonly HouseholdPet[]): boolean {
  const word = words[at];
  if (!word || word.isDetermined || !mayBeName(word, pets)) return false;
  const [before = '', after = ''] = [words[at - 1], words[at + 1]].map((neighbour) =>
    neighbour?.clause === word.clause ? neighbour.text : '',
  );
  return AFTER_A_NAME.has(after) || (BEFORE_A_NAME.has(before) && !AFTER_A_THING.has(after));
}

/** The species that the question names, or else all that it could be about. */
export function speciesMeant(words: Word[], pets: readonly HouseholdPet[]): readonly Species[] {
  const typed = new Set(words.map((word) => word.typed));
  const named = [
    ...speciesSchema.options.filter((species) =>
      words.some(({ text }) => SPECIES_WORDS[species].has(text)),
    ),
    ...pets
      .filter(({ name = '' }) => wordsOf(name).some((part) => typed.has(part)))
      .map(({ species }) => species),
  ];
  const kept = pets.length > 0 ? pets.map(({ species }) => species) : speciesSchema.options;
  // "She is panting since the dog chased her" names one pet, and is about another.
  const firstPet = words.find(
    ({ text }, at) => text === 'he' || SPECIES_WORDS.dog.has(text) || isPetName(words, at, pets),
  );
  return named.length > 0 && firstPet?.text !== 'he' ? named : [...named, ...kept];
}
