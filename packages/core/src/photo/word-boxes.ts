import {
  advance,
  type Box,
  distance,
  heading,
  type Path,
  pathLength,
  type Point,
} from './geometry';
import { median } from './statistics';
import type { TextLine } from './text-line';

/** A recogniser's boxes hug the letters, and lines stand a little further apart than that. */
const LINE_SPACING = 1.2;
const LETTER_WIDTH_IN_HEIGHTS = 0.5;

function centreOf({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** The size of the word, running at `angle`, that an upright box was drawn round. */
function wordInside(box: Box, angle: number, letterCount: number) {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const lengthPlusHeight = (box.width + box.height) / (cos + sin);
  // Near 45° every word has a square box, and only its letters hint at its shape.
  const height =
    Math.abs(cos - sin) < 0.3
      ? lengthPlusHeight / (1 + letterCount * LETTER_WIDTH_IN_HEIGHTS)
      : (lengthPlusHeight - (box.width - box.height) / (cos - sin)) / 2;
  return { length: lengthPlusHeight - height, height: Math.max(1, height) };
}

function directionOf(boxes: Box[]): number | null {
  const [first, last] = [boxes[0], boxes[boxes.length - 1]];
  return first && last && first !== last ? heading(centreOf(first), centreOf(last)) : null;
}

export interface BoxedWord {
  text: string;
  boundingBox: Box;
}

function lineThrough(words: BoxedWord[], angle: number): TextLine[] {
  const placed = words.map(({ text, boundingBox }) => {
    const { length, height } = wordInside(boundingBox, angle, text.length);
    const centre = centreOf(boundingBox);
    return {
      height,
      centre,
      start: advance(centre, angle, -length / 2),
      end: advance(centre, angle, length / 2),
    };
  });
  const [first, last] = [placed[0], placed[placed.length - 1]];
  if (!first || !last) return [];

  const centres = placed.map(({ centre }) => centre);
  const pathTo = (wordCount: number): Path => [first.start, ...centres.slice(0, wordCount)];
  return [
    {
      text: words.map(({ text }) => text).join(' '),
      path: [...pathTo(words.length), last.end],
      height: median(placed.map(({ height }) => height)) * LINE_SPACING,
      wordStarts: placed.map(
        ({ start, centre }, index) => pathLength(pathTo(index + 1)) - distance(start, centre),
      ),
    },
  ];
}

/**
 * Phones give upright boxes, which say nothing of tilt; the way from each word to the next does.
 * A line of one word is taken to run like the longest line.
 */
export function linesFromWords(lines: BoxedWord[][]): TextLine[] {
  const angleOf = (words: BoxedWord[]) => directionOf(words.map(({ boundingBox }) => boundingBox));
  const [longest = []] = [...lines].sort((first, second) => second.length - first.length);
  const usualAngle = angleOf(longest) ?? 0;
  return lines.flatMap((words) => lineThrough(words, angleOf(words) ?? usualAngle));
}
