import type { Point } from '@pfs/core/photo/geometry';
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

/** Bilinear. Outside the picture, the nearest edge's colour goes on. */
function sampleColumns(
  picture: Picture,
  shrink: number,
  columns: Column[],
  height: number,
): Planes {
  const { data } = picture;
  const width = columns.length;
  const planes = new Float32Array(COLOURS * width * height);
  for (let row = 0; row < height; row++) {
    columns.forEach(({ top, step }, column) => {
      const x = clamp((top.x + step.x * (row + 0.5)) / shrink - 0.5, picture.width - 1);
      const y = clamp((top.y + step.y * (row + 0.5)) / shrink - 0.5, picture.height - 1);
      const left = Math.floor(x);
      const upper = Math.floor(y);
      for (let colour = 0; colour < COLOURS; colour++) {
        const above = (upper * picture.width + left) * CHANNELS + colour;
        const below = above + picture.width * CHANNELS;
        const value = blend(
          blend(data[above], data[above + CHANNELS], x - left),
          blend(data[below], data[below + CHANNELS], x - left),
          y - upper,
        );
        planes[((COLOURS - 1 - colour) * height + row) * width + column] = value / 127.5 - 1;
      }
    });
  }
  return { data: planes, width, height };
}

function clamp(value: number, highest: number): number {
  return Math.max(0, Math.min(highest, value));
}

/** Sparse samples come from a halved copy, or they would step over thin strokes. */
export function createSampler(picture: Picture): Sampler {
  const halvings: Picture[] = [];
  const sample: Sampler['sample'] = (columns, height, pixelsPerSample) => {
    let source = picture;
    let level = 0;
    while (pixelsPerSample >= 2 ** (level + 1) && Math.min(source.width, source.height) > 1) {
      source = halvings[level] ??= halve(source);
      level++;
    }
    return sampleColumns(source, 2 ** level, columns, height);
  };
  return { width: picture.width, height: picture.height, sample };
}
