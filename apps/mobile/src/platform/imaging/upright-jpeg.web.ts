import type { Photo } from '../../ports/imaging';
import { decodePicture, photoOf } from './browser/canvas';
import { fitWithin } from './photo-sizes';

/** Uses a canvas, since expo-image-manipulator resamples in JavaScript on the main thread. */
export async function toUprightJpeg(uri: string, longSidePx: number): Promise<Photo> {
  const picture = await decodePicture(uri);
  try {
    return await photoOf(picture, fitWithin(picture, longSidePx));
  } finally {
    picture.close();
  }
}
