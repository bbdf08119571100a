import {
  endOf,
  mapPath,
  pathHeading,
  pathLength,
  type Point,
  pointAlong,
  rotate,
} from './geometry';
import { leastBy, sum } from './statistics';
import type { TextLine } from './text-line';

export interface Word {
  text: string;
  left: number;
  right: number;
}

/** Words side by side, on a page turned so that they read from left to right. */
export interface Run {
  words: Word[];
  left: number;
  right: number;
  height: number;
  /** The middle of the letters, from left to right. */
  spine: Point[];
}

export function textOf({ words }: Pick<Run, 'words'>): string {
  return words.map(({ text }) => text).join(' ');
}

/** Where the middle of the letters is at `x`, or at the run's nearer end. */
export function levelAt({ spine, left, right }: Run, x: number): number {
  const within = Math.max(left, Math.min(right, x));
  // The points are about evenly spaced, so a search from this guess takes a step or two.
  let next = Math.floor(((within - left) / (right - left || 1)) * (spine.length - 1));
  while ((spine[next - 1]?.x ?? -Infinity) >= within) next--;
  while (next < spine.length - 1 && (spine[next]?.x ?? 0) < within) next++;
  const after = spine[next];
  const before = spine[next - 1];
  if (!before || !after) return after?.y ?? 0;
  return before.y + ((after.y - before.y) * (within - before.x)) / (after.x - before.x || 1);
}

/** The width that two runs share. Negative for the gap between them. */
export function overlap(first: Run, second: Run): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** How far `lower` lies under `upper`, measured where they overlap or come closest. */
export function drop(upper: Run, lower: Run): number {
  const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
  return levelAt(lower, x) - levelAt(upper, x);
}

function toRun({ text, path, height, wordSpans }: TextLine, angle: number): Run {
  const spine = mapPath(path, (point) => rotate(point, -angle));
  const [left, right] = [spine[0].x, endOf(spine).x];
  const texts = text.split(' ');
  const words =
    wordSpans?.length === texts.length
      ? wordSpans.map(({ start, end }, index) => ({
          text: texts[index] ?? '',
          left: pointAlong(spine, start).x,
          right: pointAlong(spine, end).x,
        }))
      : [{ text, left, right }];
  return { words, left, right, height, spine };
}

function meanHeading(lines: TextLine[]): number {
  return Math.atan2(
    sum(lines.map(({ path }) => endOf(path).y - path[0].y)),
    sum(lines.map(({ path }) => endOf(path).x - path[0].x)),
  );
}

/** Groups lines by the way they run, the most print first, and turns each group level. */
export function levelPages(lines: TextLine[]): { angle: number; runs: Run[] }[] {
  if (lines.length === 0) return [];
  const measured = lines.map((line) => ({
    line,
    angle: pathHeading(line.path),
    length: pathLength(line.path),
  }));
  const near = (angle: number) =>
    measured.filter((other) => Math.cos(other.angle - angle) > Math.SQRT1_2);
  const largest = leastBy(
    measured,
    ({ angle }) =>
      -sum(near(angle).map((other) => other.length * Math.cos(2 * (other.angle - angle)))),
  );

  const page = new Set(near(largest?.angle ?? 0).map(({ line }) => line));
  const angle = meanHeading([...page]);
  return [
    { angle, runs: [...page].map((line) => toRun(line, angle)) },
    ...levelPages(lines.filter((line) => !page.has(line))),
  ];
}
