import { pathLength, slicePath } from '@pfs/core/reading/photo/geometry';
import { mean, sum } from '@pfs/core/reading/photo/statistics';
import type { TextLine } from '@pfs/core/reading/photo/text-line';
import type { Model, Sampler } from '../sampling';
import { type Alphabet, decodeWords, type Letter } from './decode';
import { surveyLine } from './fit-strip';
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
const SIZES = { band: 4.4, lineHeight: 2.7, before: 1.4, after: 1.7, ownMargin: 0.8 };
/**
 * The recogniser's time grows with a strip's area, so each stroke gets the room that it needs and
 * no more: wide type is squeezed, and print that curves away round a tin is stretched.
 */
const STRIPS = {
  low: { rows: 32, pxPerStroke: 12 },
  tall: { rows: 48, pxPerStroke: 13.5 },
  roomy: { rows: 48, pxPerStroke: 18 },
};
/** Print in a lower band is already blurred, and in a low strip its "a" passes for "o". */
const TINY_PRINT_PX = 18;
/** Faint but clear letters were squeezed too far, since bold or blurred strokes run together. */
const SECOND_TRY = { maxLikelihood: 0.55, minClarity: 0.75, minLetters: 8 };
/** Marks are the first to suffer in a low strip, and in a list one wrong mark joins two items. */
const LIST_MARKS = { minSeparators: 2, minClarity: 0.7 };

function likelihoodsOf(words: Letter[][]): number[] {
  return words.flat().map(({ likelihood }) => likelihood);
}

function clarityOf(words: Letter[][]): number {
  return mean(words.flat().map(({ clarity }) => clarity));
}

function isCramped(words: Letter[][]): boolean {
  return (
    words.flat().length >= SECOND_TRY.minLetters &&
    mean(likelihoodsOf(words)) <= SECOND_TRY.maxLikelihood &&
    clarityOf(words) >= SECOND_TRY.minClarity
  );
}

function hasUnclearListMark(words: Letter[][]): boolean {
  const marks = words.flat().filter(({ character }) => /[,;:.()[\]]/.test(character));
  const separators = marks.filter(({ character }) => /[,;]/.test(character));
  return (
    separators.length >= LIST_MARKS.minSeparators &&
    marks.some(({ clarity }) => clarity < LIST_MARKS.minClarity)
  );
}

async function readBand(sampler: Sampler, { model, alphabet }: Recogniser, generous: Band) {
  const { band, strokesAt } = surveyLine(sampler, generous);
  const readWith = async ({ rows, pxPerStroke }: typeof STRIPS.low) => {
    const strip = straighten(sampler, band, rows, (station) => pxPerStroke * strokesAt(station));
    return decodeWords(await model(strip), alphabet, strip.stations);
  };

  const isTiny = band.height < TINY_PRINT_PX;
  const first = await readWith(isTiny ? STRIPS.tall : STRIPS.low);
  if (isCramped(first)) {
    const roomy = await readWith(STRIPS.roomy);
    return sum(likelihoodsOf(roomy)) > sum(likelihoodsOf(first)) ? roomy : first;
  }
  return !isTiny && hasUnclearListMark(first) ? readWith(STRIPS.tall) : first;
}

/** A letter's station is its middle, so a word reaches half a letter further each way. */
function spanOf(word: Letter[], thickness: number) {
  const [first, last] = [word[0]?.station ?? 0, word.at(-1)?.station ?? 0];
  const letterWidth = word.length > 1 ? (last - first) / (word.length - 1) : 0.8 * thickness;
  return { start: first - letterWidth / 2, end: last + letterWidth / 2 };
}

export async function readLine(
  sampler: Sampler,
  recogniser: Recogniser,
  { path: core, thickness }: Trace,
): Promise<Reading> {
  const height = SIZES.lineHeight * thickness;
  const before = SIZES.before * thickness;
  const path = slicePath(core, -before, pathLength(core) + SIZES.after * thickness, height);
  const band = { path, height: SIZES.band * thickness };

  // The margins have room for a final comma, and so also for a letter of the next column.
  const ownReach = pathLength(core) / 2 + SIZES.ownMargin * thickness;
  const middle = before + pathLength(core) / 2;
  const isOwn = ({ character, station }: Letter) =>
    /[,;]/.test(character) || Math.abs(station - middle) < ownReach;
  const words = (await readBand(sampler, recogniser, band)).filter((word) => word.some(isOwn));

  const spans = words.map((word) => spanOf(word, thickness));
  const origin = spans[0]?.start ?? 0;
  return {
    text: words.map((word) => word.map(({ character }) => character).join('')).join(' '),
    path: slicePath(path, origin, spans.at(-1)?.end ?? origin, 2 * height),
    height,
    wordSpans: spans.map(({ start, end }) => ({ start: start - origin, end: end - origin })),
    clarity: clarityOf(words),
  };
}
