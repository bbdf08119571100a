import { advance, type Box, heading, type Path, pathLength, type Point } from './geometry';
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
