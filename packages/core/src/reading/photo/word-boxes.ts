import {
  advance,
  type Box,
  distance,
  heading,
  type Path,
  pathLength,
  type Point,
  rotate,
} from './geometry';
import { leastBy, median, sum } from './statistics';
import type { TextLine } from './text-line';

/** A recogniser's boxes hug the letters, and lines stand a little further apart than that. */
const LINE_SPACING = 1.2;
const LETTER_WIDTH_IN_HEIGHTS = 0.5;
/** In half degrees up to 30° each way, the smallest first. */
const TILTS = Array.from({ length: 61 }, (_, step) => (step * Math.PI) / 360).flatMap((tilt) => [
  tilt,
  -tilt,
]);
const LINES_COMPARED = 4;
/** In line heights. */
const ALIGNED_WITHIN = 0.2;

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
  if (!first || !last || distance(centreOf(first), centreOf(last)) === 0) return null;
  return heading(centreOf(first), centreOf(last));
}

interface BoxedWord {
  text: string;
  boundingBox: Box;
}

function lineThrough(words: BoxedWord[], angle: number): TextLine[] {
  const placed = words.map(({ text, boundingBox }) => ({
    centre: centreOf(boundingBox),
    ...wordInside(boundingBox, angle, text.length),
  }));
  const [first, last] = [placed[0], placed[placed.length - 1]];
  if (!first || !last) return [];

  const path: Path = [advance(first.centre, angle, -first.length / 2)];
  const wordSpans = placed.map(({ centre, length }) => {
    path.push(centre);
    return { start: pathLength(path) - length / 2, end: pathLength(path) + length / 2 };
  });
  path.push(advance(last.centre, angle, last.length / 2));

  const text = words.map((word) => word.text).join(' ');
  const height = median(placed.map((word) => word.height)) * LINE_SPACING;
  return [{ text, path, height, wordSpans }];
}

/** How like paragraphs the lines would be at this tilt: equally high, and starting or centred in line. */
function tidinessAt(tilt: number, lines: BoxedWord[]): number {
  const levelled = lines.map(({ text, boundingBox }) => ({
    middle: rotate(centreOf(boundingBox), -tilt).x,
    ...wordInside(boundingBox, tilt, text.length),
  }));
  return sum(
    levelled.flatMap((line, index) =>
      levelled.slice(index + 1, index + 1 + LINES_COMPARED).map((other) => {
        const [low, high] = [
          Math.min(line.height, other.height),
          Math.max(line.height, other.height),
        ];
        const apart = line.middle - other.middle;
        const outOfLine = Math.min(
          Math.abs(apart),
          Math.abs(apart - (line.length - other.length) / 2),
        );
        // Too steep a tilt leaves every line the least height, of one pixel.
        return ((low - 1) / high) * (1 + Math.exp(-outOfLine / (ALIGNED_WITHIN * high)));
      }),
    ),
  );
}

function angleOf(words: BoxedWord[]): number | null {
  return directionOf(words.map(({ boundingBox }) => boundingBox));
}

/** Apple's Vision may give every word the box of its whole line. */
function joinSharedBoxes(words: BoxedWord[]): BoxedWord[] {
  const [first] = words;
  if (!first || angleOf(words) !== null) return words;
  return [{ text: words.map(({ text }) => text).join(' '), boundingBox: first.boundingBox }];
}

/**
 * Phones give upright boxes, which say nothing of tilt; the way from each word to the next does.
 * A line in one box is taken to run like the longest line, or else at the tidiest tilt.
 */
export function linesFromWords(boxedLines: BoxedWord[][]): TextLine[] {
  const lines = boxedLines.map(joinSharedBoxes);
  const longest = leastBy(lines, ({ length }) => -length) ?? [];
  const usualAngle =
    angleOf(longest) ?? leastBy(TILTS, (tilt) => -tidinessAt(tilt, lines.flat())) ?? 0;
  return lines.flatMap((words) => lineThrough(words, angleOf(words) ?? usualAngle));
}
