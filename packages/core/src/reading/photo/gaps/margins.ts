import type { Point } from '../geometry';
import { levelAt, type Run } from '../runs';
import { leastBy, sum } from '../statistics';

type Side = 'left' | 'middle' | 'right';

/** A straight line at which rows start, end or are centred. In a photo it may lean. */
interface Margin {
  /** The rows that keep to it. */
  rows: Run[];
  /** How far to the right of the margin a row has its own side, in pixels. */
  offsetOf: (row: Run) => number;
}

/** In line heights. */
const KEEPS_WITHIN = 0.35;
const MAX_LEAN = 0.3;
/** Any two rows are in line, so a leaning margin must explain more rows than an upright one. */
const COST_OF_LEANING = 2;

function sideOf(row: Run, side: Side): Point {
  const x = side === 'middle' ? (row.left + row.right) / 2 : row[side];
  return { x, y: levelAt(row, x) };
}

/** The margin that most rows keep to. Of equal ones, it takes the outermost. */
export function findMargin(rows: Run[], side: Side): Margin {
  const points = rows
    .map((row) => ({ ...sideOf(row, side), slack: KEEPS_WITHIN * row.height }))
    .sort((first, second) => (side === 'right' ? second.x - first.x : first.x - second.x));
  const lines = points.flatMap((from, index) =>
    [0, ...points.slice(index + 1).map((to) => (to.x - from.x) / (to.y - from.y))]
      .filter((lean) => Math.abs(lean) <= MAX_LEAN)
      .map((lean) => ({ lean, offsetOf: ({ x, y }: Point) => x - from.x - lean * (y - from.y) })),
  );
  const best = leastBy(
    lines,
    ({ lean, offsetOf }) =>
      (lean === 0 ? 0 : COST_OF_LEANING) +
      sum(points.map((point) => Math.min(1, (offsetOf(point) / point.slack) ** 2))),
  );
  const offsetOf = (row: Run) => best?.offsetOf(sideOf(row, side)) ?? 0;
  return {
    rows: rows.filter((row) => Math.abs(offsetOf(row)) <= KEEPS_WITHIN * row.height),
    offsetOf,
  };
}
