import {
  type Box,
  boxAround,
  mainAxis,
  mapPath,
  pathLength,
  type Point,
  rotate,
  type Size,
} from '@pfs/core/reading/photo/geometry';
import { sum } from '@pfs/core/reading/photo/statistics';
import { mapView, type PartMapper, toPicture, type View } from './map-print';
import { isLong, type Trace, traceLines } from './trace-lines';

const GLANCE = { pixels: 500_000, maxScale: 2.5, maxTilt: 0.12 };
/** Thinner traces break up, and the detector marks larger print too thin for its size. */
const TRUSTED_THICKNESS_PX = { least: 5.5, most: 12 };
const CLOSE_LOOK = { maxPixels: 1_600_000, thicknessPx: 9, marginInThicknesses: 12 };

async function traceView(view: View, mapper: PartMapper): Promise<Trace[]> {
  return traceLines(await mapView(view, mapper)).map(({ path, thickness }) => ({
    path: mapPath(path, (point) => toPicture(view, point)),
    thickness: thickness / view.scale,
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

function wholeView({ width, height }: Size, angle: number): View {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  const box = levelBox(corners, angle, 0);
  return { box, angle, scale: Math.min(GLANCE.maxScale, scaleToFill(box, GLANCE.pixels)) };
}

/** Null when the glance already showed the print level and at a good size. */
function closerView(glance: View, traces: Trace[]): View | null {
  const lines = traces.filter(isLong);
  if (lines.length === 0) return null;
  const angle = mainAxis(lines.map(({ path }) => path));
  const thickness = smallPrintThickness(lines);
  const isLevel = Math.abs(Math.sin(angle - glance.angle)) <= GLANCE.maxTilt;
  const seenPx = thickness * glance.scale;
  const { least, most } = TRUSTED_THICKNESS_PX;
  if (isLevel && seenPx >= least && seenPx <= most) return null;

  const print = traces.flatMap(({ path }) => path);
  const box = levelBox(print, angle, CLOSE_LOOK.marginInThicknesses * thickness);
  const scale = Math.min(
    CLOSE_LOOK.thicknessPx / thickness,
    scaleToFill(box, CLOSE_LOOK.maxPixels),
  );
  return { box, angle, scale };
}

/**
 * Glances at a small copy of the picture, expecting print at `angle`. Only print that proves tilted,
 * tiny or huge costs a second look.
 */
export async function findLines(
  picture: Size,
  mapper: PartMapper,
  angle: number,
): Promise<Trace[]> {
  const glance = wholeView(picture, angle);
  const traces = await traceView(glance, mapper);
  const closer = closerView(glance, traces);
  return closer ? traceView(closer, mapper) : traces;
}
