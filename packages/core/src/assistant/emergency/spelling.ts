import { distance } from 'fastest-levenshtein';
import { commonForm, wordSet } from './terms';

/** Real words that are one slip away from a word of alarm. */
const ORDINARY_WORDS = wordSet(`
  angel, april, attached, backing, baked, baking, barley, batter, beach, bear, betting, blending,
  boating, bought, breach, bred, breed, breeding, buttery, cease, ceased, checking, clearing,
  closet, concert, container, contraption, cooking, cracked, cracking, daring, dating, dipping,
  dozed, fuzzy, garage, grasping, greet, growing, holy, infected, infested, injection, invested,
  late, leak, liked, liking, liter, locking, making, monster, mousse, overdoing, overdone, overhead,
  padding, paying, penis, phase, plain, popping, presented, presenting, prison, raising, reaching,
  revising, rising, sacred, saying, screening, seeing, selling, sewing, shitting, shook, shooting,
  shopping, sicker, sinking, sizing, spelling, splitting, sporting, spotting, sprained, squeaking,
  stacking, stained, staining, stallion, stared, staying, stepping, stinging, stocking, streaming,
  stronger, sucked, sucking, sultan, sweat, sweeping, tapped, there, though, threat, trashing,
  trial, typing, union, whispered, whispering, winning, writing`);

const OFTEN_MISSPELT = wordSet(`
  chocolate, raisin, sultana, garlic, onion, xylitol, macadamia, caffeine, alcohol, ibuprofen,
  paracetamol, acetaminophen, tylenol, nurofen, aspirin, marijuana, antifreeze, poison, bleach,
  battery, magnet, needle, swallowed, choking, gasping, breathe, throat, tongue, seizure, seizing,
  unconscious, unresponsive, collapsed, paralysed, lethargic, vomited, diarrhoea, stomach, swollen,
  bloated, urinate, heatstroke, vomit, diarrhea, emergency, urgent, parvo, trouble`);

/** Generic medicines are too many to list, but each family shares an ending. */
const MEDICINE_ENDINGS = [
  ...wordSet(`
    profen, fenac, coxib, oxicam, codone, morphone, olol, pril, sartan, dipine, statin, azepam,
    azolam, oxetine, triptyline, apine, barbital, cillin, mycin, cycline, floxacin, azole, mectin,
    semide, thyroxine`),
];

const SHORTEST_RESPELT = 5;
const SHORTEST_WITH_A_GAP = 7;
const SHORTEST_GUESSED = 8;

const SOUND_ALIKES: [RegExp, string][] = [
  [/^(.{3,}?)e?ing$/, '$1in'],
  [/ph/g, 'f'],

  [/^x|z|c(?=[eiy])/g, 's'],
  [/ck?(?!h)/g, 'k'],
  [/ie|ei|ea|ee/g, 'e'],
  [/e?y/g, 'i'],
  [/(.)\1+/g, '$1'],
];

function soundOf(word: string): string {
  return SOUND_ALIKES.reduce((sound, [letters, alike]) => sound.replace(letters, alike), word);
}

function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

function gapsIn(word: string): string[] {
  return Array.from(
    { length: word.length - 2 },
    (_, at) => word.slice(0, at + 1) + word.slice(at + 2),
  );
}

/** Most short words are too close to other real words for a letter of them to be guessed. */
function editsAllowed(word: string): number {
  return (word.length >= SHORTEST_GUESSED ? 1 : 0) + (OFTEN_MISSPELT.has(word) ? 1 : 0);
}

/** Returns a function that turns a mistyped word into the one of `vocabulary` that was meant. */
export function createSpeller(vocabulary: string[]): (typed: string) => string {
  const known = new Set(vocabulary);
  const candidates = new Set(vocabulary.filter(({ length }) => length >= SHORTEST_RESPELT));
  const bySound = new Map([...candidates].map((word) => [soundOf(word), word]));
  const withALetterLeftOut = new Map(
    [...known]
      .filter(({ length }) => length >= SHORTEST_WITH_A_GAP)
      .flatMap((word) => gapsIn(word).map((typed) => [typed, word])),
  );
  const longWords = [...known].filter((word) => editsAllowed(word) > 0);

  function within(edits: number, word: string): string | undefined {
    return longWords.find(
      (meant) =>
        meant[0] === word[0] && edits <= editsAllowed(meant) && distance(meant, word) <= edits,
    );
  }

  return (typed) => {
    const word = commonForm(typed);
    if (known.has(word) || ORDINARY_WORDS.has(word)) return word;
    return (
      bySound.get(soundOf(word)) ??
      withNeighboursSwapped(typed)
        .map(commonForm)
        .find((swapped) => candidates.has(swapped)) ??
      withALetterLeftOut.get(word) ??
      within(1, word) ??
      within(2, word) ??
      (MEDICINE_ENDINGS.some((ending) => word.endsWith(ending)) ? 'medicine' : word)
    );
  };
}
