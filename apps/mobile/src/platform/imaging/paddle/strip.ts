import {
  advance,
  heading,
  type Path,
  pathLength,
  pointAlong,
  rotate,
} from '@pfs/core/reading/photo/geometry';
import type { Column, Planes, Sampler } from '../sampling';

/** The part of a picture that holds one line and a margin round it. */
export interface Band {
  path: Path;
  height: number;
}

/** A straightened band: dark print on a light ground, alike in its three planes. */
export interface Strip extends Planes {
  /** How far along the band each column was taken. */
  stations: number[];
}

export const MIDDLE = [0.41, 0.47, 0.53, 0.59];
const RIMS = [0.05, 0.09, 0.91, 0.95];
/** The recogniser gives one answer for each step along a strip. */
const STEP_PX = 8;
const CONTRAST = 0.8;

export function rowOf({ data, width, height }: Planes, row: number, plane = 0): Float32Array {
  const start = (plane * height + row) * width;
  return data.subarray(start, start + width);
}

/** The rows at these shares of the strip's height. */
export function rowsAt(planes: Planes, shares: number[], plane = 0): Float32Array[] {
  return shares.map((share) => rowOf(planes, Math.floor(share * planes.height), plane));
}

function meanOf(rows: Float32Array[]): number {
  let total = 0;
  for (const row of rows) {
    for (let column = 0; column < row.length; column++) total += (row[column] ?? 0) / row.length;
  }
  return total / rows.length;
}

/** Weighs each colour by how well it tells ink from ground, so white on orange reads as well. */
function darkenInk(planes: Planes): void {
  const { data, width, height } = planes;
  const size = width * height;
  const [blue = 0, green = 0, red = 0] = [0, 1, 2].map(
    (plane) => meanOf(rowsAt(planes, RIMS, plane)) - meanOf(rowsAt(planes, MIDDLE, plane)),
  );
  const grey = data.subarray(0, size);
  for (let pixel = 0; pixel < size; pixel++) {
    grey[pixel] =
      blue * (data[pixel] ?? 0) +
      green * (data[size + pixel] ?? 0) +
      red * (data[2 * size + pixel] ?? 0);
  }

  const rows = rowsAt(planes, [...MIDDLE, ...RIMS]);
  const levels = new Float32Array(rows.length * width);
  rows.forEach((row, index) => levels.set(row, index * width));
  levels.sort();
  const [dark = 0, light = 0] = [0.01, 0.99].map(
    (share) => levels[Math.floor(share * levels.length)],
  );
  const gain = (2 * CONTRAST) / (light - dark || 1);
  for (let pixel = 0; pixel < size; pixel++) {
    grey[pixel] = Math.max(-1, Math.min(1, gain * ((grey[pixel] ?? 0) - (dark + light) / 2)));
  }
  data.set(grey, size);
  data.set(grey, 2 * size);
}

/** `densityAt` says how many columns a pixel along the band gets. */
export function straighten(
  { sample }: Sampler,
  { path, height }: Band,
  rows: number,
  densityAt: (station: number) => number,
): Strip {
  const length = pathLength(path);
  const stations: number[] = [];
  const columns: Column[] = [];
  for (let station = 0; station <= length;) {
    const columnWidth = 1 / densityAt(station);
    const forward = heading(pointAlong(path, station - height), pointAlong(path, station + height));
    const step = rotate({ x: 0, y: height / rows }, forward);
    const next = rotate({ x: columnWidth, y: 0 }, forward);
    const { x, y } = advance(pointAlong(path, station), forward + Math.PI / 2, -height / 2);
    for (let column = 0; column < STEP_PX; column++, station += columnWidth) {
      stations.push(station);
      columns.push({ top: { x: x + column * next.x, y: y + column * next.y }, step });
    }
  }
  const planes = sample(columns, rows, length / stations.length);
  darkenInk(planes);
  return { ...planes, stations };
}
