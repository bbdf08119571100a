import sharp from 'sharp';
import { Refused } from '../../http/refusal';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 40;
const MAX_SIDE_PIXELS = 3000;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refused('invalid', 'That file is not a readable JPEG photo.');
}

/** Upright, and without the metadata that may say where it was taken. */
export async function cleanJpeg(bytes: Buffer): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseAsUnreadable();

  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refused('too-large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseAsUnreadable);
}
