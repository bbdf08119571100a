import type { PhotoPrint } from './photo-print';

type PrintGap = PhotoPrint['gaps'][number];

/**
 * While photos are merged, each gap travels in the text as a private-use character of its own. It
 * drops out where another photo's reading of that stretch is taken.
 */
export const GAP_MARK = /[\ue000-\uf7ff]/g;
/** Where there is room for lost letters, as against an edge past which there may be none. */
export const LOSS_MARK = /[\ue000-\uebff]/;
const FIRST_MARK = { loss: 0xe000, other: 0xec00 };
const MARKS_OF_A_KIND = 0xc00;

export function hasGap(text: string): boolean {
  return text.search(GAP_MARK) >= 0;
}

export function withoutMarks(text: string): string {
  return text.replace(GAP_MARK, '');
}

export function markOf(gap: PrintGap, allGaps: PrintGap[]): string {
  const first = gap.sign === 'edge' || gap.length > 0 ? FIRST_MARK.other : FIRST_MARK.loss;
  return String.fromCharCode(first + (allGaps.indexOf(gap) % MARKS_OF_A_KIND));
}

/** Print that was only partly seen gets a mark after each of its words. */
export function markGaps({ text, gaps }: PhotoPrint, allGaps: PrintGap[]): string {
  const signs = text.replace(GAP_MARK, ' ').split('');
  for (const gap of gaps) {
    const { at, length } = gap;
    const spaces = [...text.slice(at, at + length).matchAll(/ /g)].map(({ index }) => at + index);
    for (const position of new Set([at, ...spaces, at + length])) {
      signs[position] = markOf(gap, allGaps) + (signs[position] ?? '');
    }
  }
  return signs.join('');
}
