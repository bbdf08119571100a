import { pathLength, slicePath } from '@pfs/core/photo/geometry';
import { mean, sum } from '@pfs/core/photo/statistics';
import type { TextLine } from '@pfs/core/photo/text-line';
import { type Alphabet, decodeWords, type Letter } from './decode';
import { fitToInk, stretchToStrokes } from './fit-strip';
import type { Model, Sampler } from './sampling';
import { type Band, straighten } from './strip';
import type { Trace } from './trace-lines';

export interface Recogniser {
  model: Model;
  alphabet: Alphabet;
}

export interface Reading extends TextLine {
  /** From 0 to 1. It tells print from noise, but not a slip from a word. */
  clarity: number;
}

/** In thicknesses of the trace. */
const SIZES = { band: 4.4, lineHeight: 2.7, margin: 1.7, foreignMargin: 0.9, halfLetter: 0.5 };
/** Faint but clear letters were squeezed too far, since bold or blurred strokes run together. */
const SECOND_TRY = { maxLikelihood: 0.7, minClarity: 0.75, minLetters: 8, roominess: 1.35 };

function likelihoodsOf(words: Letter[][]): number[] {
  return words.flat().map(({ likelihood }) => likelihood);
}

function clarityOf(words: Letter[][]): number {
  return mean(words.flat().map(({ clarity }) => clarity));
}

async function readBand(sampler: Sampler, { model, alphabet }: Recogniser, band: Band) {
  const stretchAt = stretchToStrokes(sampler, band);
  const readWith = async (roominess: number) => {
    const strip = straighten(sampler, band, (station) => roominess * stretchAt(station));
    return decodeWords(await model(strip), alphabet, strip.stations);
  };

  const tight = await readWith(1);
  const isCramped =
    tight.flat().length >= SECOND_TRY.minLetters &&
    mean(likelihoodsOf(tight)) <= SECOND_TRY.maxLikelihood &&
    clarityOf(tight) >= SECOND_TRY.minClarity;
  if (!isCramped) return tight;

  const roomy = await readWith(SECOND_TRY.roominess);
  return sum(likelihoodsOf(roomy)) > sum(likelihoodsOf(tight)) ? roomy : tight;
}

export async function readLine(
  sampler: Sampler,
  recogniser: Recogniser,
  { path: core, thickness }: Trace,
): Promise<Reading> {
  const height = SIZES.lineHeight * thickness;
  const margin = SIZES.margin * thickness;
  const path = slicePath(core, -margin, pathLength(core) + margin, height);
  const band = fitToInk(sampler, { path, height: SIZES.band * thickness });

  // The margin is wide enough for a final comma, and so also for a letter of the next column.
  const foreign = SIZES.foreignMargin * thickness;
  const isOwn = ({ character, station }: Letter) =>
    /[,;)]/.test(character) || (station > foreign && station < pathLength(path) - foreign);
  const words = (await readBand(sampler, recogniser, band)).filter((word) => word.some(isOwn));

  const starts = words.map((word) => word[0]?.station ?? 0);
  const [start = 0] = starts;
  const end = words.flat().at(-1)?.station ?? 0;
  const halfLetter = SIZES.halfLetter * thickness;
  return {
    text: words.map((word) => word.map(({ character }) => character).join('')).join(' '),
    path: slicePath(path, start - halfLetter, end + halfLetter, 2 * height),
    height,
    wordStarts: starts.map((station) => station - start),
    clarity: clarityOf(words),
  };
}
