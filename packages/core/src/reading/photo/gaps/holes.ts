import { type Run, textOf, type Word } from '../runs';
import { median } from '../statistics';
import { letterWidthOf, widthInLetters } from '../type-size';
import { type Gap, gapOver, indexAfter } from './gap';

/** In common small letters, of which "egg, " takes four. */
const LEAST_HOLE = 2.4;
/** By how much of itself a width may be misjudged. */
const WIDTH_ERROR = 0.15;

function exceeds(width: number, expected: number): boolean {
  return width > LEAST_HOLE + (1 + WIDTH_ERROR) * Math.max(0, expected);
}

/** The rim of a thumb or a glint is often read as a stray mark or letter. */
function isSolid({ text }: Word): boolean {
  return /\w.*[\w%]|%[),;]/.test(text);
}

/** A space much wider than the row's others, or two words that were read as one across it. */
export function holesIn(row: Run, usualLetter: number): Gap[] {
  const solid = row.words.filter(isSolid);
  const letterNear = (index: number) =>
    solid.length > 2 ? letterWidthOf(solid.slice(Math.max(0, index - 2), index + 3)) : usualLetter;

  const spaces = solid.slice(1).map((word, index) => {
    const before = solid[index] ?? word;
    const at = indexAfter(row, before);
    const between = textOf(row).slice(at, indexAfter(row, word) - word.text.length);
    const gap: Gap = { sign: 'hole', row, at, length: 0, left: before.right, right: word.left };
    const count = between.split(' ').length - 1;
    return {
      gap,
      count,
      spare: (gap.right - gap.left) / letterNear(index) - widthInLetters(between),
    };
  });
  // In a justified row every space may be wide.
  const wideSpaces = spaces.filter((space) =>
    exceeds(
      space.spare,
      space.count * median(spaces.filter((other) => other !== space).map(({ spare }) => spare)),
    ),
  );
  // A heading may be in a wider type.
  const wideWords = solid.filter(
    ({ text, left, right }, index) =>
      !text.endsWith(':') && exceeds((right - left) / letterNear(index), widthInLetters(text)),
  );
  return [
    ...wideSpaces.map(({ gap }) => gap),
    ...wideWords.flatMap((word) => gapOver('hole', row, [word])),
  ];
}
