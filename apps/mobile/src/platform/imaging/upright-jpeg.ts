import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Photo } from '../../ports/imaging';
import { fitWithin, JPEG_QUALITY } from './photo-sizes';

/** Decoding applies the EXIF orientation; encoding drops the rest of EXIF, such as the location. */
export async function toUprightJpeg(uri: string, longSidePx: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = fitWithin(original, longSidePx);
    const resized = await context.resize(size).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return { uri: saved.uri };
  } finally {
    context.release();
  }
}
