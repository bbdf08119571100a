import {
  advance,
  heading,
  type Path,
  pathLength,
  pointAlong,
  rotate,
} from '@pfs/core/reading/photo/geometry';
import { mean } from '@pfs/core/reading/photo/statistics';
import type { Planes, Sampler } from '../sampling';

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

export const STRIP_HEIGHT_PX = 48;
export const MIDDLE_ROWS = [19, 22, 25, 28];
const RIM_ROWS = [2, 4, 43, 45];
/** The recogniser gives one answer for each step along a strip. */
const STEP_PX = 8;
const CONTRAST = 0.8;

export function rowOf({ data, width, height }: Planes, row: number, plane = 0): number[] {
  const start = (plane * height + row) * width;
  const values: number[] = [];
  for (let column = 0; column < width; column++) values.push(data[start + column] ?? 0);
  return values;
}

/** Weighs each colour by how well it tells ink from ground, so white on orange reads as well. */
function darkenInk(planes: Planes): void {
  const { data, width, height } = planes;
  const size = width * height;
  const levelOf = (rows: number[], plane: number) =>
    mean(rows.map((row) => mean(rowOf(planes, row, plane))));
  const [blue = 0, green = 0, red = 0] = [0, 1, 2].map(
    (plane) => levelOf(RIM_ROWS, plane) - levelOf(MIDDLE_ROWS, plane),
  );
  const grey = data.subarray(0, size);
  for (let pixel = 0; pixel < size; pixel++) {
    grey[pixel] =
      blue * (data[pixel] ?? 0) +
      green * (data[size + pixel] ?? 0) +
      red * (data[2 * size + pixel] ?? 0);
  }

  const levels = new Float32Array(
    [...MIDDLE_ROWS, ...RIM_ROWS].flatMap((row) => rowOf(planes, row)),
  ).sort();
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

export function straighten(
  { sample }: Sampler,
  { path, height }: Band,
  stretchAt: (station: number) => number,
): Strip {
  const length = pathLength(path);
  const stations: number[] = [];
  for (let station = 0; station <= length;) {
    const columnWidth = height / STRIP_HEIGHT_PX / stretchAt(station);
    for (let column = 0; column < STEP_PX; column++) stations.push(station + column * columnWidth);
    station += STEP_PX * columnWidth;
  }

  const columns = stations.map((station) => {
    const forward = heading(pointAlong(path, station - height), pointAlong(path, station + height));
    const down = forward + Math.PI / 2;
    return {
      top: advance(pointAlong(path, station), down, -height / 2),
      step: rotate({ x: height / STRIP_HEIGHT_PX, y: 0 }, down),
    };
  });
  const planes = sample(columns, STRIP_HEIGHT_PX, length / stations.length);
  darkenInk(planes);
  return { ...planes, stations };
}
