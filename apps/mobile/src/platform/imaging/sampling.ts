import type { Point } from '@pfs/core/reading/photo/geometry';
import { median } from '@pfs/core/reading/photo/statistics';
import type { Size } from './photo-sizes';
import { CHANNELS, type Picture } from './picture';

/** A model's input or output: planes of values, one after another, each row by row. */
export interface Planes extends Size {
  data: Float32Array;
}

/** Where in the picture one column of a sample starts, and how far it moves for each row. */
export interface Column {
  top: Point;
  step: Point;
}

export type Model = (input: Planes) => Promise<Planes>;

export interface Sampler extends Size {
  /** Gives blue, green and red planes from -1 to 1, as both models take them. */
  sample: (columns: Column[], height: number, pixelsPerSample: number) => Planes;
}

const COLOURS = 3;

function halve({ data, width, height }: Picture): Picture {
  const half = { width: width >> 1, height: height >> 1 };
  const halved = new Uint8ClampedArray(half.width * half.height * CHANNELS);
  const pairAt = (offset: number) => (data[offset] ?? 0) + (data[offset + CHANNELS] ?? 0);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      for (let colour = 0; colour < COLOURS; colour++) {
        const source = 2 * (y * width + x) * CHANNELS + colour;
        halved[(y * half.width + x) * CHANNELS + colour] =
          (pairAt(source) + pairAt(source + width * CHANNELS)) / 4;
      }
    }
  }
  return { ...half, data: halved };
}

function toLevel(value: number): number {
  return value / 127.5 - 1;
}

function blend(from = 0, to = 0, share: number): number {
  return from + (to - from) * share;
}

/** The usual colour of the picture's rim. */
function groundColour({ data, width, height }: Picture): number[] {
  const rim = [
    ...Array.from({ length: width }, (_, x) => [x, (height - 1) * width + x]),
    ...Array.from({ length: height }, (_, y) => [y * width, (y + 1) * width - 1]),
  ].flat();
  return Array.from({ length: COLOURS }, (_, colour) =>
    median(rim.map((pixel) => data[pixel * CHANNELS + colour] ?? 0)),
  );
}

/** Bilinear. Leaves the samples that fall outside the picture as they are. */
function sampleInto(
  planes: Planes,
  { data, width, height }: Picture,
  shrink: number,
  columns: Column[],
): void {
  const planeSize = planes.width * planes.height;
  for (const [column, { top, step }] of columns.entries()) {
    for (let row = 0; row < planes.height; row++) {
      const x = (top.x + step.x * (row + 0.5)) / shrink - 0.5;
      const y = (top.y + step.y * (row + 0.5)) / shrink - 0.5;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const left = Math.floor(x);
      const upper = Math.floor(y);
      for (let colour = 0; colour < COLOURS; colour++) {
        const above = (upper * width + left) * CHANNELS + colour;
        const below = above + width * CHANNELS;
        const value = blend(
          blend(data[above], data[above + CHANNELS], x - left),
          blend(data[below], data[below + CHANNELS], x - left),
          y - upper,
        );
        planes.data[(COLOURS - 1 - colour) * planeSize + row * planes.width + column] =
          toLevel(value);
      }
    }
  }
}

export function createSampler(picture: Picture): Sampler {
  // Repeating the rim's pixels instead would lengthen letters that touch it, and turn "f" into "t".
  const ground = groundColour(picture).map(toLevel).reverse();
  const halvings: Picture[] = [];

  /** Sparse samples come from a halved copy, or they would step over thin strokes. */
  function sourceFor(pixelsPerSample: number) {
    let source = picture;
    let level = 0;
    while (pixelsPerSample >= 2 ** (level + 1) && Math.min(source.width, source.height) > 1) {
      source = halvings[level] ??= halve(source);
      level++;
    }
    return { source, shrink: 2 ** level };
  }

  function sample(columns: Column[], height: number, pixelsPerSample: number): Planes {
    const { source, shrink } = sourceFor(pixelsPerSample);
    const width = columns.length;
    const planes = { data: new Float32Array(COLOURS * width * height), width, height };
    ground.forEach((level, plane) => planes.data.fill(level, plane * width * height));
    sampleInto(planes, source, shrink, columns);
    return planes;
  }

  return { width: picture.width, height: picture.height, sample };
}
