import { linkChains } from '@pfs/core/reading/photo/chains';
import {
  boxAround,
  distance,
  endOf,
  runsAlong,
  mapPath,
  type Path,
  pathLength,
  type Point,
  rotate,
} from '@pfs/core/reading/photo/geometry';
import { leastBy, mean, median } from '@pfs/core/reading/photo/statistics';
import type { Planes } from '../sampling';

/** The core of a line of print, which the detector marks thinner and shorter than its letters. */
export interface Trace {
  path: Path;
  thickness: number;
}

const TEXT_LIKELIHOOD = 0.3;
const MIN_MEAN_LIKELIHOOD = 0.55;
const MIN_REGION_PIXELS = 12;
/** The axis of a stubbier region, such as a lone digit's, says nothing of its direction. */
const MIN_ELONGATION = 3;
const MAX_BREAK_IN_THICKNESSES = 1.5;
const SMOOTHING_IN_THICKNESSES = 4;

function findRegions({ data, width }: Planes): Point[][] {
  const unvisited = data.slice();
  const regions: Point[][] = [];
  for (let seed = 0; seed < data.length; seed++) {
    if ((unvisited[seed] ?? 0) < TEXT_LIKELIHOOD) continue;
    const region: number[] = [];
    const visit = (pixel: number) => {
      if ((unvisited[pixel] ?? 0) < TEXT_LIKELIHOOD) return;
      unvisited[pixel] = 0;
      region.push(pixel);
    };
    visit(seed);
    for (const pixel of region) {
      visit(pixel - width);
      visit(pixel + width);
      if (pixel % width > 0) visit(pixel - 1);
      if (pixel % width < width - 1) visit(pixel + 1);
    }
    const likelihood = mean(region.map((pixel) => data[pixel] ?? 0));
    if (region.length < MIN_REGION_PIXELS || likelihood < MIN_MEAN_LIKELIHOOD) continue;
    regions.push(
      region.map((pixel) => ({ x: (pixel % width) + 0.5, y: Math.floor(pixel / width) + 0.5 })),
    );
  }
  return regions;
}

function spreadOf(points: Point[]) {
  const centre = { x: 0, y: 0 };
  for (const { x, y } of points) {
    centre.x += x / points.length;
    centre.y += y / points.length;
  }
  const spread = { centre, xx: 0, yy: 0, xy: 0 };
  for (const { x, y } of points) {
    spread.xx += (x - centre.x) * (x - centre.x);
    spread.yy += (y - centre.y) * (y - centre.y);
    spread.xy += (x - centre.x) * (y - centre.y);
  }
  return spread;
}

function longAxis(region: Point[]): number {
  const { xx, yy, xy } = spreadOf(region);
  const imbalance = Math.hypot(xx - yy, 2 * xy);
  const isStubby = xx + yy + imbalance < MIN_ELONGATION ** 2 * (xx + yy - imbalance);
  return isStubby ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

/** Fits a straight line nearby, where an average would flatten the ends of a curve. */
function smoothedAt(centres: Point[], x: number, reach: number): Point {
  const { centre, xx, xy } = spreadOf(centres.filter((point) => Math.abs(point.x - x) <= reach));
  return { x, y: centre.y + (xx > 0 ? xy / xx : 0) * (x - centre.x) };
}

function traceRegion(region: Point[]): Trace {
  const axis = longAxis(region);
  const levelled = region.map((pixel) => rotate(pixel, -axis));
  const box = boxAround(levelled);
  const slices = Array.from({ length: Math.round(box.width) + 1 }, (): number[] => []);
  for (const { x, y } of levelled) slices[Math.round(x - box.x)]?.push(y);

  const thickness = median(slices.map((slice) => slice.length));
  const centres = slices.flatMap((slice, offset) =>
    slice.length > 0 ? { x: box.x + offset, y: mean(slice) } : [],
  );
  const reach = SMOOTHING_IN_THICKNESSES * thickness;
  const legs = Math.max(1, Math.round((2 * box.width) / reach));
  const pointAt = (leg: number) => {
    const x = box.x - 0.5 + ((box.width + 1) * leg) / legs;
    return box.width < reach ? { x, y: box.y + box.height / 2 } : smoothedAt(centres, x, reach);
  };
  const path: Path = [pointAt(0), ...Array.from({ length: legs }, (_, leg) => pointAt(leg + 1))];
  return { path: mapPath(path, (point) => rotate(point, axis)), thickness };
}

/** The detector sometimes breaks a line within a word, and each part would be read past the break. */
function mendBreaks(traces: Trace[]): Trace[] {
  const chains = linkChains(traces, (left, right) => {
    const thickness = Math.max(left.thickness, right.thickness);
    const [end, start] = [endOf(left.path), right.path[0]];
    const gap = distance(end, start);
    const goesOn =
      runsAlong(left.path, 0) && runsAlong(right.path, 0) && endOf(right.path).x > end.x;
    const isInLine = Math.abs(start.y - end.y) < thickness / 2;
    return goesOn && isInLine && gap < MAX_BREAK_IN_THICKNESSES * thickness ? gap : null;
  });
  return chains.map(([first, ...rest]) => ({
    path: [...first.path, ...rest.flatMap(({ path }) => path.slice(1))],
    thickness: (leastBy([first, ...rest], ({ path }) => -pathLength(path)) ?? first).thickness,
  }));
}

/** Follows each line in the detector's map of how likely each pixel is to be print. */
export function traceLines(likelihoods: Planes): Trace[] {
  return mendBreaks(findRegions(likelihoods).map(traceRegion));
}

/** Whether the trace is long enough to be words, and so to tell which way the print runs. */
export function isLong({ path, thickness }: Trace): boolean {
  return pathLength(path) >= 2 * MIN_ELONGATION * thickness;
}
