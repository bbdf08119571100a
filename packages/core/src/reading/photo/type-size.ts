import type { Run, Word } from './runs';
import { median, sum } from './statistics';

/** In common small letters, such as "n". The proportions hold well across typefaces. */
const WIDTHS: [RegExp, number][] = [
  [/[\s.,:;'’!|ijlI]/, 0.5],
  [/[()[\]/*ftr-]/, 0.65],
  [/[%mwMW]/, 1.55],
  [/[&A-Z]/, 1.25],
];

/** How many common small letters would take as much room. */
export function widthInLetters(text: string): number {
  return sum([...text].map((sign) => WIDTHS.find(([signs]) => signs.test(sign))?.[1] ?? 1));
}

/** The width of one common small letter among these words, in pixels. */
export function letterWidthOf(words: Word[]): number {
  return median(
    words.flatMap(({ text, left, right }) =>
      Array<number>(text.length).fill((right - left) / widthInLetters(text)),
    ),
  );
}

/** Recognisers are rough about heights, so the letters' width counts as much. */
export function typeSizeOf({ words, height }: Run): number {
  return Math.sqrt(Math.max(0, letterWidthOf(words) * height));
}
