import { distance } from 'fastest-levenshtein';

/** One line of print, put together from two photos of it. */
export interface Stitch {
  text: string;
  sharedLetters: number;
  /** How many letters further along the line the second photo starts. */
  shift: number;
}

const ANCHOR_LETTERS = 7;
const MAX_SLIPS_PER_LETTER = 0.15;
/** A letter cut by the edge of a photo is read as anything. */
const EDGE_SLIPS = 2;
const LETTER = /[0-9A-Za-zÀ-ÿ]/g;

function lettersOf(line: string): string {
  return (line.match(LETTER) ?? []).join('').toLowerCase();
}

function cutAtLetter(line: string, letterIndex: number) {
  const cut = [...line.matchAll(LETTER)][letterIndex]?.index;
  return { before: line.slice(0, cut), after: line.slice(cut) };
}

function longer(first: string, second: string): string {
  return second.length > first.length ? second : first;
}

/** Null unless the two read alike wherever they overlap. */
export function stitchLines(first: string, second: string): Stitch | null {
  const [firstLetters, secondLetters] = [lettersOf(first), lettersOf(second)];
  if (firstLetters === secondLetters) {
    return { text: longer(first, second), sharedLetters: firstLetters.length, shift: 0 };
  }

  const anchorsByShift = new Map<number, number[]>();
  for (let anchor = 0; anchor + ANCHOR_LETTERS <= secondLetters.length; anchor++) {
    const found = firstLetters.lastIndexOf(secondLetters.slice(anchor, anchor + ANCHOR_LETTERS));
    if (found >= 0)
      anchorsByShift.set(found - anchor, [...(anchorsByShift.get(found - anchor) ?? []), anchor]);
  }

  for (const [shift, anchors] of [...anchorsByShift].sort(
    ([, some], [, others]) => others.length - some.length,
  )) {
    const start = Math.max(0, shift);
    const end = Math.min(firstLetters.length, shift + secondLetters.length);
    const slips = distance(
      firstLetters.slice(start, end),
      secondLetters.slice(start - shift, end - shift),
    );
    if (slips > EDGE_SLIPS + (end - start - ANCHOR_LETTERS) * MAX_SLIPS_PER_LETTER) continue;

    // Joins in the middle, since each photo is worst at its edge.
    const joint = anchors[anchors.length >> 1] ?? 0;
    const [ofFirst, ofSecond] = [cutAtLetter(first, joint + shift), cutAtLetter(second, joint)];
    return {
      text: longer(ofFirst.before, ofSecond.before) + longer(ofFirst.after, ofSecond.after),
      sharedLetters: end - start - slips,
      shift,
    };
  }
  return null;
}
