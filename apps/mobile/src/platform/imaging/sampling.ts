import type { Point } from '@pfs/core/reading/photo/geometry';
import { median } from '@pfs/core/reading/photo/statistics';
import type { Size } from './photo-sizes';
import { CHANNELS, type Picture } from './picture';

/** A model's input or output: planes of values, one after another, each row by row. */
export interface Planes extends Size {
  data: Float32Array<ArrayBuffer>;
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

/** Of all four bytes at once: the bits that both have, and half of those that only one has. */
function meanColour(first = 0, second = 0): number {
  return (first & second) + (((first ^ second) >>> 1) & 0x7f7f7f7f);
}

function halve({ data, width, height }: Picture): Picture {
  const half = { width: width >> 1, height: height >> 1 };
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const halved = new Uint32Array(half.width * half.height);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      const above = 2 * (y * width + x);
      halved[y * half.width + x] = meanColour(
        meanColour(pixels[above], pixels[above + 1]),
        meanColour(pixels[above + width], pixels[above + width + 1]),
      );
    }
  }
  return { ...half, data: new Uint8ClampedArray(halved.buffer) };
}

function toLevel(value: number): number {
  return value * (2 / 255) - 1;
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
  const samples = planes.data;
  columns.forEach(({ top, step }, column) => {
    const [stepX, stepY] = [step.x / shrink, step.y / shrink];
    let x = top.x / shrink + stepX / 2 - 0.5;
    let y = top.y / shrink + stepY / 2 - 0.5;
    for (let at = column; at < planeSize; at += columns.length, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const left = x | 0;
      const upper = y | 0;
      for (let colour = 0; colour < COLOURS; colour++) {
        const above = (upper * width + left) * CHANNELS + colour;
        const below = above + width * CHANNELS;
        const value = blend(
          blend(data[above], data[above + CHANNELS], x - left),
          blend(data[below], data[below + CHANNELS], x - left),
          y - upper,
        );
        samples[(COLOURS - 1 - colour) * planeSize + at] = toLevel(value);
      }
    }
  });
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
