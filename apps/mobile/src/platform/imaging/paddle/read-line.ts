import { pathLength, slicePath } from '@pfs/core/photo/geometry';
import { mean } from '@pfs/core/photo/statistics';
import type { TextLine } from '@pfs/core/photo/text-line';
import { type Alphabet, decodeLetters } from './decode';
import type { Model, Sampler } from './sampling';
import { type Band, cutStrip } from './strip';
import type { Trace } from './trace-lines';

export interface Recogniser {
  model: Model;
  alphabet: Alphabet;
}

export interface Reading extends TextLine {
  /** The mean likelihood of its letters. It tells print from noise, but not a slip from a word. */
  confidence: number;
}

const g = globalThis;
const HALF_LETTER_IN_HEIGHTS = 0.2;

function bandAround({ path, thickness }: Trace): Band {
  const height = thickness * (g.PAD ?? 2.6);
  const margin = thickness * (g.END ?? 1.5);
  return { path: slicePath(path, -margin, pathLength(path) + margin, height), height };
}

export async function readLine(
  sampler: Sampler,
  { model, alphabet }: Recogniser,
  trace: Trace,
): Promise<Reading> {
  const band = bandAround(trace);
  const letters = decodeLetters(await model(cutStrip(sampler, band)), alphabet);

  const length = pathLength(band.path);
  const halfLetter = band.height * HALF_LETTER_IN_HEIGHTS;
  const first = (letters[0]?.position ?? 0) * length;
  const last = (letters.at(-1)?.position ?? 1) * length;
  return {
    text: letters
      .map(({ character, startsWord }) => (startsWord ? ` ${character}` : character))
      .join('')
      .trim(),
    path: slicePath(band.path, first - halfLetter, last + halfLetter, 2 * band.height),
    height: band.height,
    wordStarts: letters
      .filter(({ startsWord }) => startsWord)
      .map(({ position }) => position * length - first),
    confidence: mean(letters.map(({ confidence }) => confidence)),
  };
}
