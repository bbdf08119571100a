import type { BarcodeReader } from '../../ports/imaging';
import { decodePicture, pixelsOf } from './browser/canvas';
import { fitWithin } from './photo-sizes';
import { sharpen } from './picture';
import { createRepeatCheck } from './repeated-reads';

const RESCALED_LONG_SIDE_PX = 1920;
const SHARPENING_RADII_PX = [1, 2, 3, 4];
/** The reader scans only rows and columns, which cross every bar up to a tilt of about 20°. */
const TURNS_DEGREES = [22, 37, 53, 68];

/** A still has no next frame to confirm a read, so it is looked at in several ways instead. */
function* viewsOf(picture: ImageBitmap): Generator<ImageData> {
  const doubled = { width: 2 * picture.width, height: 2 * picture.height };
  const rescaled = fitWithin(doubled, RESCALED_LONG_SIDE_PX);
  yield pixelsOf(picture, picture);
  yield pixelsOf(picture, rescaled);
  for (const radiusPx of SHARPENING_RADII_PX) {
    const view = pixelsOf(picture, rescaled);
    sharpen(view, radiusPx);
    yield view;
  }
  for (const degrees of TURNS_DEGREES) yield pixelsOf(picture, rescaled, (degrees * Math.PI) / 180);
}

function letTheScreenUpdate(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export const barcodeReader: BarcodeReader = {
  async read({ uri }) {
    const { readCode } = await import('./browser/zxing');
    const picture = await decodePicture(uri);
    const isRepeat = createRepeatCheck();
    try {
      for (const view of viewsOf(picture)) {
        const code = await readCode(view);
        if (code && isRepeat(code)) return code;
        await letTheScreenUpdate();
      }
      return null;
    } finally {
      picture.close();
    }
  },
};
