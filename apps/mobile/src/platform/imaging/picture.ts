import type { Size } from './photo-sizes';

export const CHANNELS = 4;

/** Red, green, blue and alpha of each pixel, row by row. */
export interface Picture extends Size {
  data: Uint8ClampedArray;
}

const SHARPENING = 0.8;

export function isBlank({ data }: Picture): boolean {
  return data.every((value, index) => value === data[index % CHANNELS]);
}

/** Turns the picture grey in place, and undoes some of a blur about `radiusPx` wide. */
export function sharpen({ data, width }: Picture, radiusPx: number): void {
  const grey = new Uint8ClampedArray(data.length / CHANNELS).map((_, pixel) => {
    const red = pixel * CHANNELS;
    return ((data[red] ?? 0) + (data[red + 1] ?? 0) + (data[red + 2] ?? 0)) / 3;
  });
  grey.forEach((own, pixel) => {
    const beside = (grey[pixel - radiusPx] ?? own) + (grey[pixel + radiusPx] ?? own);
    const aboveAndBelow =
      (grey[pixel - radiusPx * width] ?? own) + (grey[pixel + radiusPx * width] ?? own);
    const red = pixel * CHANNELS;
    data[red] =
      data[red + 1] =
      data[red + 2] =
        own + SHARPENING * (4 * own - beside - aboveAndBelow);
  });
}
