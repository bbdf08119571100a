import { type Box, boxAround, heading, type Point, rotate } from '@pfs/core/reading/photo/geometry';
import { sum } from '@pfs/core/reading/photo/statistics';
import { CHANNELS, type Picture } from '../picture';

/** A patch of parallel stripes. Its box is in the picture turned so that `angle` is level. */
export interface Bars {
  box: Box;
  /** The direction that crosses the stripes. */
  angle: number;
}

/** A square of the picture. */
interface Cell {
  centre: Point;
  /** The sum of its edges at twice their angle, so that the two sides of a stripe add up. */
  grain: Point;
}

interface Grid {
  /** Row by row. Null where there are no stripes. */
  cells: (Cell | null)[][];
  side: number;
}

const SAMPLES_ALONG_CELL = 8;
const FINEST_DETAILS_ALONG_CELL = 25;
const STRIPES = { minAlignment: 0.85, maxImbalance: 0.75, minContrast: 6, maxBend: 0.25 };
/** More than a lone rule, or the upright strokes of print, put near one cell. */
const MIN_NEIGHBOURS = 8;
/** In cells. A wide bar or a glint can leave one without stripes. */
const REACH = [-2, -1, 0, 1, 2];

function angleOf({ x, y }: Point): number {
  return Math.atan2(y, x) / 2;
}

/** Null unless its edges are parallel, and lead into the dark about as often as out of it. */
function stripedCell({ data, width, height }: Picture, corner: Point, side: number): Cell | null {
  const reach = Math.ceil(side / FINEST_DETAILS_ALONG_CELL);
  const grey = (x: number, y: number) => {
    const red = (Math.min(y, height - 1) * width + Math.min(x, width - 1)) * CHANNELS;
    return ((data[red] ?? 0) + (data[red + 1] ?? 0)) / 2;
  };
  let [sumX, sumY, xx, yy, xy, total] = [0, 0, 0, 0, 0, 0];
  for (let row = 0; row < SAMPLES_ALONG_CELL; row++) {
    for (let column = 0; column < SAMPLES_ALONG_CELL; column++) {
      // On a slanted grid, so that the samples can't all fall between upright stripes.
      const x = Math.floor(
        corner.x + (side * (column + row / SAMPLES_ALONG_CELL)) / SAMPLES_ALONG_CELL,
      );
      const y = Math.floor(
        corner.y + (side * (row + column / SAMPLES_ALONG_CELL)) / SAMPLES_ALONG_CELL,
      );
      const falling = grey(x + reach, y + reach) - grey(x, y);
      const rising = grey(x + reach, y) - grey(x, y + reach);
      const across = falling + rising;
      const down = falling - rising;
      sumX += across;
      sumY += down;
      xx += across * across;
      yy += down * down;
      xy += across * down;
      total += Math.sqrt(across * across + down * down);
    }
  }
  const grain = { x: xx - yy, y: 2 * xy };
  const isStriped =
    total > STRIPES.minContrast * SAMPLES_ALONG_CELL ** 2 &&
    Math.hypot(grain.x, grain.y) > STRIPES.minAlignment * (xx + yy) &&
    Math.hypot(sumX, sumY) < STRIPES.maxImbalance * total;
  return isStriped ? { centre: { x: corner.x + side / 2, y: corner.y + side / 2 }, grain } : null;
}

/** The cells round one, itself included, whose stripes run as those of `seed` do. */
function neighboursOf({ cells, side }: Grid, { centre }: Cell, seed: Cell): Cell[] {
  const [row, column] = [Math.floor(centre.y / side), Math.floor(centre.x / side)];
  return REACH.flatMap((down) =>
    REACH.flatMap((across) => cells[row + down]?.[column + across] ?? []),
  ).filter(
    ({ grain }) => Math.abs(Math.sin(angleOf(grain) - angleOf(seed.grain))) < STRIPES.maxBend,
  );
}

/** Grows each patch from its strongest cell, for as far as its stripes stand densely. */
function patchesIn(grid: Grid): Cell[][] {
  const striped = grid.cells.flat().filter((cell) => cell !== null);
  const free = new Set(striped.sort((first, second) => strengthOf([second]) - strengthOf([first])));
  const patches: Cell[][] = [];
  for (const seed of free) {
    if (neighboursOf(grid, seed, seed).length < MIN_NEIGHBOURS) continue;
    const patch = [seed];
    free.delete(seed);
    for (const cell of patch) {
      const neighbours = neighboursOf(grid, cell, seed);
      if (neighbours.length >= MIN_NEIGHBOURS)
        patch.push(...neighbours.filter((near) => free.delete(near)));
    }
    patches.push(patch);
  }
  return patches;
}

function strengthOf(cells: Cell[]): number {
  return sum(cells.map(({ grain }) => Math.sqrt(Math.hypot(grain.x, grain.y))));
}

/** Where a barcode may be, the likeliest place first. Bars much wider than a cell are missed. */
export function findBars(picture: Picture, cellsAlong: number): Bars[] {
  const side = Math.max(SAMPLES_ALONG_CELL, Math.max(picture.width, picture.height) / cellsAlong);
  const cells = Array.from({ length: Math.round(picture.height / side) }, (_, row) =>
    Array.from({ length: Math.round(picture.width / side) }, (_, column) =>
      stripedCell(picture, { x: column * side, y: row * side }, side),
    ),
  );
  return patchesIn({ cells, side })
    .sort((first, second) => strengthOf(second) - strengthOf(first))
    .map((patch) => {
      const grains = patch.map(({ grain }) => grain);
      const angle = angleOf({ x: sum(grains.map(({ x }) => x)), y: sum(grains.map(({ y }) => y)) });
      const { x, y, width, height } = boxAround(patch.map(({ centre }) => rotate(centre, -angle)));
      return {
        angle,
        box: { x: x - side / 2, y: y - side / 2, width: width + side, height: height + side },
      };
    });
}

/** With room above and below, for the parts of the bars that gave another reading or none. */
export function barsAround(
  corners: Record<'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight', Point>,
): Bars {
  const angle = heading(corners.topLeft, corners.topRight);
  const box = boxAround(Object.values(corners).map((corner) => rotate(corner, -angle)));
  const room = box.width / 16;
  return { angle, box: { ...box, y: box.y - room, height: box.height + 2 * room } };
}
