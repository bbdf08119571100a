import type { Planes } from '../sampling';

/** The likeliest character at one step along a strip. */
export interface Letter {
  character: string;
  likelihood: number;
  /** Its share of all that the step could be, blanks and spaces aside. */
  clarity: number;
  spaceLikelihood: number;
  station: number;
}

/** Each character that a label in Latin script can hold, with the model's classes for it. */
export type Alphabet = Map<string, number[]>;

const BLANK_CLASS = 0;
const SPACE_CLASS = -1;
const LABEL_CHARACTER = /^[\p{Script=Latin}\d!%&'()*+,\-./:;<=>@[\]°®·•–—’μ≤≥]$/u;
/** The model often chooses the punctuation of Chinese print. Normalising covers the rest of it. */
const LOOK_ALIKES: Record<string, string> = { '、': ',', '。': '.', '【': '[', '】': ']' };
const WITHOUT_TAIL: Record<string, string> = { ',': '.', ';': ':' };
const TAIL_BIAS = 3;

/**
 * In close-set Latin print the model leans far towards "blank", so the usual rule, that the
 * likeliest class wins, drops letters, brackets and spaces. Where nothing is printed it gives
 * well under these.
 */
const MIN_LIKELIHOOD = { letter: 0.02, suspect: 0.09, space: 0.03 };

/**
 * The dictionary has one character a line, for the classes between the blank and the space.
 * `classes` are those to keep, and the alphabet goes by their places among them.
 */
export function latinAlphabet(dictionary: string): { alphabet: Alphabet; classes: number[] } {
  const alphabet: Alphabet = new Map();
  const classes = [BLANK_CLASS];
  dictionary.split(/\r?\n/).forEach((entry, line) => {
    const character = LOOK_ALIKES[entry] ?? entry.normalize('NFKC');
    if (!LABEL_CHARACTER.test(character)) return;
    alphabet.set(character, [...(alphabet.get(character) ?? []), classes.length]);
    classes.push(line + 1);
  });
  return { alphabet, classes: [...classes, SPACE_CLASS] };
}

/** Blur takes a mark's tail far more often than it adds one, and a stop can end a list early. */
function biasTo(character: string, rival: string): number {
  return WITHOUT_TAIL[character] === rival ? TAIL_BIAS : 1;
}

function likeliest(row: Float32Array, alphabet: Alphabet, station: number): Letter {
  let best = { character: '', likelihood: 0 };
  const isBlank = (row[BLANK_CLASS] ?? 0) > 1 - MIN_LIKELIHOOD.letter;
  for (const [character, classes] of isBlank ? [] : alphabet) {
    const likelihood = classes.reduce((total, index) => total + (row[index] ?? 0), 0);
    const odds = biasTo(character, best.character) / biasTo(best.character, character);
    if (odds * likelihood > best.likelihood) best = { character, likelihood };
  }
  const spaceLikelihood = row.at(SPACE_CLASS) ?? 0;
  const printed = Math.max(best.likelihood, 1 - (row[BLANK_CLASS] ?? 0) - spaceLikelihood);
  return { ...best, clarity: best.likelihood / printed, spaceLikelihood, station };
}

function isPrinted(letter: Letter, neighbours: (Letter | undefined)[]): boolean {
  if (letter.spaceLikelihood > 2 * letter.likelihood) return false;
  const mayBeEcho =
    /[\w.]/.test(letter.character) &&
    neighbours.some(
      (other) =>
        other && other.character !== letter.character && other.likelihood > letter.likelihood,
    );
  // Part of a "%" or of a frame can pass for a faint digit, which would change an amount.
  const isSuspect = mayBeEcho || /\d/.test(letter.character);
  return letter.likelihood >= (isSuspect ? MIN_LIKELIHOOD.suspect : MIN_LIKELIHOOD.letter);
}

/** CTC decoding. Each row holds the classes' likelihoods at one step along a strip. */
export function decodeWords(
  { data, width, height }: Planes,
  alphabet: Alphabet,
  stations: number[],
): Letter[][] {
  const steps = Array.from({ length: height }, (_, step) => {
    const station = stations[Math.floor(((step + 0.5) / height) * stations.length)] ?? 0;
    return likeliest(data.subarray(step * width, (step + 1) * width), alphabet, station);
  });

  let word: Letter[] = [];
  const words = [word];
  let previous: Letter | null = null;
  let spaceLikelihood = 0;
  for (const [step, letter] of steps.entries()) {
    if (!isPrinted(letter, [steps[step - 1], steps[step + 1]])) {
      spaceLikelihood += letter.spaceLikelihood;
      previous = null;
    } else if (letter.character === previous?.character) {
      previous.likelihood = Math.max(previous.likelihood, letter.likelihood);
    } else {
      if (spaceLikelihood >= MIN_LIKELIHOOD.space) words.push((word = []));
      word.push(letter);
      spaceLikelihood = 0;
      previous = letter;
    }
  }
  return words.filter((letters) => letters.length > 0);
}
