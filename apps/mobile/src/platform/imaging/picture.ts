import type { Size } from './photo-sizes';

export const CHANNELS = 4;

/** Red, green, blue and alpha of each pixel, row by row. */
export interface Picture extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

export function isBlank({ data }: Picture): boolean {
  return data.every((value, index) => value === data[index % CHANNELS]);
}
