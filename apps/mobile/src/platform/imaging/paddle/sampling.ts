import type { Point } from '@pfs/core/photo/geometry';
import { median } from '@pfs/core/photo/statistics';
import type { Size } from '../photo-sizes';
import { CHANNELS, type Picture } from '../picture';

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

/** Bilinear, and null outside the picture. */
function valueAt({ data, width, height }: Picture, x: number, y: number, colour: number) {
  if (x < 0 || y < 0 || x > width || y > height) return null;
  const column = Math.max(0, Math.min(width - 1, x - 0.5));
  const row = Math.max(0, Math.min(height - 1, y - 0.5));
  const left = Math.floor(column);
  const upper = Math.floor(row);
  const above = (upper * width + left) * CHANNELS + colour;
  const below = above + width * CHANNELS;
  return blend(
    blend(data[above], data[above + CHANNELS], column - left),
    blend(data[below], data[below + CHANNELS], column - left),
    row - upper,
  );
}

export function createSampler(picture: Picture): Sampler {
  // Repeating the rim's pixels instead would lengthen letters that touch it, and turn "f" into "t".
  const ground = groundColour(picture);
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
    const data = new Float32Array(COLOURS * width * height);
    for (let row = 0; row < height; row++) {
      columns.forEach(({ top, step }, column) => {
        const x = (top.x + step.x * (row + 0.5)) / shrink;
        const y = (top.y + step.y * (row + 0.5)) / shrink;
        for (let colour = 0; colour < COLOURS; colour++) {
          const value = valueAt(source, x, y, colour) ?? ground[colour] ?? 0;
          data[((COLOURS - 1 - colour) * height + row) * width + column] = value / 127.5 - 1;
        }
      });
    }
    return { data, width, height };
  }

  return { width: picture.width, height: picture.height, sample };
}
