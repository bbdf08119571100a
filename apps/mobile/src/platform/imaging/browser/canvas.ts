import type { Photo } from '../../../ports/imaging';
import { fitWithin, JPEG_QUALITY, LONG_SIDE_PX, type Size } from '../photo-sizes';

/** Applies the EXIF orientation. Rejects when the file is no picture that the browser knows. */
export async function decodePicture(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

function draw(picture: CanvasImageSource, { width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no drawing surface');
  // Artwork often has dark print on a transparent ground, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return context;
}

export function pixelsOf(picture: CanvasImageSource, size: Size): ImageData {
  return draw(picture, size).getImageData(0, 0, size.width, size.height);
}

export async function pixelsOfPhoto({ uri }: Photo): Promise<ImageData> {
  const picture = await decodePicture(uri);
  try {
    return pixelsOf(picture, fitWithin(picture, LONG_SIDE_PX.reading));
  } finally {
    picture.close();
  }
}

export async function photoOf(picture: CanvasImageSource, size: Size): Promise<Photo> {
  const { canvas } = draw(picture, size);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg) };
}
