import type { Planes } from './sampling';

interface Guess {
  character: string;
  confidence: number;
}

export interface Letter extends Guess {
  /** How far along the strip it stands, from 0 to 1. */
  position: number;
  startsWord: boolean;
}

/** Each character that a label in Latin script can hold, with the model's classes for it. */
export type Alphabet = Map<string, number[]>;

const BLANK_CLASS = 0;
const LABEL_CHARACTER = /^[!-~À-ɏ°±®·•–—’μ≤≥€£]$/u;
/** The model often chooses the punctuation of Chinese print. Normalising covers the rest of it. */
const LOOK_ALIKES: Record<string, string> = {
  '、': ',',
  '。': '.',
  '【': '[',
  '】': ']',
  '〔': '(',
  '〕': ')',
};

/** The dictionary has one character a line, for the classes between the blank and the space. */
export function latinAlphabet(dictionary: string): Alphabet {
  const alphabet: Alphabet = new Map();
  dictionary.split(/\r?\n/).forEach((entry, line) => {
    const character = LOOK_ALIKES[entry] ?? entry.normalize('NFKC');
    if (!LABEL_CHARACTER.test(character)) return;
    alphabet.set(character, [...(alphabet.get(character) ?? []), line + 1]);
  });
  return alphabet;
}

function likeliest(row: Float32Array, alphabet: Alphabet): Guess {
  let best = { character: '', confidence: 0 };
  for (const [character, classes] of alphabet) {
    const confidence = classes.reduce((total, index) => total + (row[index] ?? 0), 0);
    if (confidence > best.confidence) best = { character, confidence };
  }
  return best;
}

/** Greedy CTC decoding of one row of class likelihoods for each step along a strip. */
export function decodeLetters({ data, width, height }: Planes, alphabet: Alphabet): Letter[] {
  const g = globalThis;
  const letters: Letter[] = [];
  let previous: string | null = null;
  let spaceLikelihood = 1;
  for (let step = 0; step < height; step++) {
    const row = data.subarray(step * width, (step + 1) * width);
    const space = row.at(-1) ?? 0;
    const guess = likeliest(row, alphabet);
    const doubt = /[,;()[\]]/.test(guess.character) ? (g.PUNCT ?? 0.15) : (g.BLANKW ?? 0.6);
    const isLetter = guess.confidence > ((row[BLANK_CLASS] ?? 0) + space) * doubt;

    if (!isLetter) spaceLikelihood += space;
    else if (guess.character !== previous) {
      const startsWord = spaceLikelihood >= (g.SPACE ?? 0.1);
      letters.push({ ...guess, position: (step + 0.5) / height, startsWord });
      spaceLikelihood = 0;
    }
    previous = isLetter ? guess.character : null;
  }
  return letters;
}
