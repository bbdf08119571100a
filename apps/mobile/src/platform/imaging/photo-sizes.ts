export interface Size {
  width: number;
  height: number;
}

/** At 2560 pixels the small print of a whole sack's back is still about 12 pixels high. */
export const LONG_SIDE_PX = { reading: 2560, record: 1600, portrait: 800 };
export const JPEG_QUALITY = 0.92;

/** Never enlarges. */
export function fitWithin({ width, height }: Size, longSidePx: number): Size {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
