import { distance } from 'fastest-levenshtein';
import { terms, withoutPlural } from './terms';

const wordSet = (list: string) => new Set(terms(list).flat(2));

/** Real words that are one slip away from a word of alarm. */
const ORDINARY_WORDS = wordSet(`
  angel, attached, barley, batter, beach, bear, blending, breach, breeding, buttery, ceased, cooking,
  dozed, feed, fist, hoop, leak, liked, liking, liter, looked, noodle, padding, popping, prison,
  quite, raising, reaching, screening, selling, sizing, smelling, spelling, sporting, stacking,
  staining, stinking, stocking, streaming, there, threat, union, writing`);

const OFTEN_MISSPELT = wordSet(`
  chocolate, raisin, sultana, garlic, onion, xylitol, macadamia, caffeine, alcohol, ibuprofen,
  paracetamol, acetaminophen, tylenol, nurofen, aspirin, marijuana, antifreeze, poison, bleach,
  battery, magnet, needle, swallowed, choking, gasping, breathe, throat, tongue, seizure, seizing,
  unconscious, unresponsive, collapsed, paralysed, lethargic, vomited, diarrhoea, stomach, swollen,
  bloated, urinate, heatstroke`);

const SHORTEST_RESPELT = 4;
const SHORTEST_GUESSED = 8;

const SOUND_ALIKES: [RegExp, string][] = [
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

/** Most short words are too close to other real words for a letter of them to be guessed. */
function editsAllowed(word: string): number {
  return (word.length >= SHORTEST_GUESSED ? 1 : 0) + (OFTEN_MISSPELT.has(word) ? 1 : 0);
}

/** Returns a function that turns a mistyped word into the one of `vocabulary` that was meant. */
export function createSpeller(vocabulary: string[]): (typed: string) => string {
  const known = new Set(vocabulary);
  const bySound = new Map([...known].map((word) => [soundOf(word), word]));
  const longWords = [...known].filter((word) => editsAllowed(word) > 0);

  function within(edits: number, word: string): string | undefined {
    return longWords.find(
      (meant) =>
        meant[0] === word[0] && edits <= editsAllowed(meant) && distance(meant, word) <= edits,
    );
  }

  return (typed) => {
    const word = withoutPlural(typed);
    if (known.has(word) || word.length < SHORTEST_RESPELT || ORDINARY_WORDS.has(word)) {
      return word;
    }
    return (
      bySound.get(soundOf(word)) ??
      withNeighboursSwapped(typed)
        .map(withoutPlural)
        .find((swapped) => known.has(swapped)) ??
      within(1, word) ??
      within(2, word) ??
      word
    );
  };
}
