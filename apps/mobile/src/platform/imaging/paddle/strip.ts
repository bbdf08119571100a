import {
  advance,
  heading,
  type Path,
  pathLength,
  pointAlong,
  rotate,
} from '@pfs/core/photo/geometry';
import { mean } from '@pfs/core/photo/statistics';
import type { Planes, Sampler } from './sampling';

/** The part of a picture that holds one line and a margin round it. */
export interface Band {
  path: Path;
  height: number;
}

const g = globalThis;
const STRIP_HEIGHT_PX = 48;
/** The recogniser gives one answer for each step along a strip. */
const STEP_PX = 8;
const MAX_STRIP_WIDTH_PX = 4800;
const MIDDLE_ROWS = [19, 22, 25, 28];

function straighten({ sample }: Sampler, { path, height }: Band, wantedWidth: number): Planes {
  const width = Math.min(MAX_STRIP_WIDTH_PX, Math.ceil(wantedWidth / STEP_PX) * STEP_PX);
  const length = pathLength(path);
  const columns = Array.from({ length: width }, (_, column) => {
    const along = ((column + 0.5) / width) * length;
    const forward = heading(pointAlong(path, along - height), pointAlong(path, along + height));
    const down = forward + Math.PI / 2;
    return {
      top: advance(pointAlong(path, along), down, -height / 2),
      step: rotate({ x: height / STRIP_HEIGHT_PX, y: 0 }, down),
    };
  });
  return sample(columns, STRIP_HEIGHT_PX, length / width);
}

/** Counts swings from light to dark and back that stand out from the row's noise. */
function countStrokes(row: number[]): number {
  const average = mean(row);
  const minSwing = 0.6 * mean(row.map((value) => Math.abs(value - average)));
  let turns = 0;
  let direction = 1;
  let extreme = row[0] ?? 0;
  for (const value of row) {
    const gain = (value - extreme) * direction;
    if (gain < -minSwing) {
      direction = -direction;
      turns++;
    }
    if (gain > 0 || gain < -minSwing) extreme = value;
  }
  return turns / 2;
}

function strokesAcross({ data, width, height }: Planes): number {
  const brightness = (pixel: number) =>
    (data[pixel] ?? 0) +
    (data[pixel + width * height] ?? 0) +
    (data[pixel + 2 * width * height] ?? 0);
  const rowAt = (row: number) =>
    Array.from({ length: width }, (_, column) => brightness(row * width + column));
  return mean(MIDDLE_ROWS.map((row) => countStrokes(rowAt(row))));
}

/**
 * Straightens a band into the recogniser's input. Its time grows with the strip's width, so each
 * stroke gets the room that it needs and no more: wide type is squeezed, condensed type stretched.
 */
export function cutStrip(sampler: Sampler, band: Band): Planes {
  const trueWidth = (pathLength(band.path) / band.height) * STRIP_HEIGHT_PX;
  const widest = straighten(sampler, band, trueWidth * (g.MAXS ?? 1.6));
  const needed = (g.strokes = strokesAcross(widest)) * (g.PPS ?? 13) + 32;
  if (g.FIXED || needed >= widest.width) return widest;
  return straighten(sampler, band, Math.max(needed, trueWidth * (g.MINS ?? 0.65)));
}
