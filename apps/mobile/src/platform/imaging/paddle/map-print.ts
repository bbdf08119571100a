import { type Box, type Point, rotate } from '@pfs/core/reading/photo/geometry';
import type { Model, Planes, Sampler } from '../sampling';

/** A part of the picture, turned so that `angle` is level, and enlarged by `scale`. */
export interface View {
  box: Box;
  angle: number;
  scale: number;
}

/** Some of a view's rows. */
export interface ViewPart {
  view: View;
  top: number;
  height: number;
}

/** Gives each pixel's likelihood of being print. The halves of a view are mapped side by side. */
export type PartMapper = (part: ViewPart, half: number) => Promise<Planes>;

const DETECTOR_GRID_PX = 32;
const OVERLAP_PX = DETECTOR_GRID_PX;
const MIN_HALF_PX = 128;

function onGrid(length: number): number {
  return Math.ceil(length / DETECTOR_GRID_PX) * DETECTOR_GRID_PX;
}

export function toPicture({ box, angle, scale }: View, { x, y }: Point): Point {
  return rotate({ x: box.x + x / scale, y: box.y + y / scale }, angle);
}

export function mapPart({ sample }: Sampler, detect: Model, { view, top, height }: ViewPart) {
  const step = rotate({ x: 0, y: 1 / view.scale }, view.angle);
  const columns = Array.from({ length: onGrid(view.box.width * view.scale) }, (_, column) => ({
    top: toPicture(view, { x: column + 0.5, y: top }),
    step,
  }));
  return detect(sample(columns, height, 1 / view.scale));
}

/** Always in two halves, so that a photo reads the same on any number of cores. */
export async function mapView(view: View, mapper: PartMapper): Promise<Planes> {
  const height = onGrid(view.box.height * view.scale);
  const middle = onGrid(height / 2);
  if (middle < MIN_HALF_PX) return mapper({ view, top: 0, height }, 0);

  const [upper, lower] = await Promise.all([
    mapper({ view, top: 0, height: middle + OVERLAP_PX }, 0),
    mapper({ view, top: middle - OVERLAP_PX, height: height - middle + OVERLAP_PX }, 1),
  ]);
  const { width } = upper;
  const data = new Float32Array(width * height);
  data.set(upper.data);
  data.set(lower.data.subarray(OVERLAP_PX * width), middle * width);
  return { data, width, height };
}
