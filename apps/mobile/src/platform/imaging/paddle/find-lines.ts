import {
  type Box,
  boxAround,
  mainAxis,
  mapPath,
  pathLength,
  type Point,
  rotate,
} from '@pfs/core/reading/photo/geometry';
import { sum } from '@pfs/core/reading/photo/statistics';
import type { Model, Sampler } from '../sampling';
import { isLong, type Trace, traceLines } from './trace-lines';

/** A part of the picture, turned so that `angle` is level, and enlarged by `scale`. */
interface View {
  box: Box;
  angle: number;
  scale: number;
}

const DETECTOR_GRID_PX = 32;
const GLANCE = { pixels: 500_000, maxScale: 2.5, maxTilt: 0.12, minThicknessPx: 5.5 };
const CLOSE_LOOK = { maxPixels: 1_600_000, thicknessPx: 9, marginInThicknesses: 12 };

async function traceView({ sample }: Sampler, detect: Model, view: View): Promise<Trace[]> {
  const { box, angle, scale } = view;
  const toPicture = ({ x, y }: Point) =>
    rotate({ x: box.x + x / scale, y: box.y + y / scale }, angle);
  const onGrid = (length: number) =>
    Math.ceil((length * scale) / DETECTOR_GRID_PX) * DETECTOR_GRID_PX;

  const step = rotate({ x: 0, y: 1 / scale }, angle);
  const columns = Array.from({ length: onGrid(box.width) }, (_, column) => ({
    top: toPicture({ x: column + 0.5, y: 0 }),
    step,
  }));
  const likelihoods = await detect(sample(columns, onGrid(box.height), 1 / scale));
  return traceLines(likelihoods).map(({ path, thickness }) => ({
    path: mapPath(path, toPicture),
    thickness: thickness / scale,
  }));
}

function levelBox(points: Point[], angle: number, margin: number): Box {
  const { x, y, width, height } = boxAround(points.map((point) => rotate(point, -angle)));
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function scaleToFill({ width, height }: Box, pixels: number): number {
  return Math.sqrt(pixels / (width * height));
}

/** The thickness that a quarter of the print, by length, stays under. Ingredients are small print. */
function smallPrintThickness(traces: Trace[]): number {
  const thinnestFirst = [...traces].sort((first, second) => first.thickness - second.thickness);
  let remaining = sum(traces.map(({ path }) => pathLength(path))) / 4;
  return thinnestFirst.find(({ path }) => (remaining -= pathLength(path)) <= 0)?.thickness ?? 0;
}

function wholeView({ width, height }: Sampler, angle: number): View {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  const box = levelBox(corners, angle, 0);
  return { box, angle, scale: Math.min(GLANCE.maxScale, scaleToFill(box, GLANCE.pixels)) };
}

/** Null when the glance already showed the print level and large enough. */
function closerView(glance: View, traces: Trace[]): View | null {
  const lines = traces.filter(isLong);
  if (lines.length === 0) return null;
  const angle = mainAxis(lines.map(({ path }) => path));
  const thickness = smallPrintThickness(lines);
  const isLevel = Math.abs(Math.sin(angle - glance.angle)) <= GLANCE.maxTilt;
  if (isLevel && thickness * glance.scale >= GLANCE.minThicknessPx) return null;

  const print = traces.flatMap(({ path }) => path);
  const box = levelBox(print, angle, CLOSE_LOOK.marginInThicknesses * thickness);
  const scale = Math.min(
    CLOSE_LOOK.thicknessPx / thickness,
    scaleToFill(box, CLOSE_LOOK.maxPixels),
  );
  return { box, angle, scale };
}

/**
 * Glances at a small copy of the picture, expecting print at `angle`. Only print that proves tilted
 * or tiny costs a second, closer look.
 */
export async function findLines(sampler: Sampler, detect: Model, angle: number): Promise<Trace[]> {
  const glance = wholeView(sampler, angle);
  const traces = await traceView(sampler, detect, glance);
  const closer = closerView(glance, traces);
  return closer ? traceView(sampler, detect, closer) : traces;
}
