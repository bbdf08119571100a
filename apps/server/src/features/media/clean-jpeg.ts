import { Mutex } from 'async-mutex';
import sharp from 'sharp';
import { Refused } from '../../http/refusal';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
/** A progressive JPEG is held whole while it is decoded, at up to eight bytes a pixel. */
const MAX_MEGAPIXELS = { baseline: 40, progressive: 13 };
const MAX_SIDE_PIXELS = 3000;
const MAX_SECONDS = 20;

// Each photo is read once, so a cache would only hold memory. So would each further thread.
sharp.cache(false);
sharp.concurrency(1);

const oneAtATime = new Mutex();

function refuseAsUnreadable(): never {
  throw new Refused('invalid', 'That file is not a readable JPEG photo.');
}

/** Upright, and without the metadata that may say where it was taken. */
export async function cleanJpeg(bytes: Buffer): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseAsUnreadable();

  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(refuseAsUnreadable);
  const kind = isProgressive ? 'progressive' : 'baseline';
  if (width * height > MAX_MEGAPIXELS[kind] * 1_000_000) {
    const photo = isProgressive ? 'A progressive JPEG' : 'A photo';
    throw new Refused('too-large', `${photo} can have at most ${MAX_MEGAPIXELS[kind]} megapixels.`);
  }
  image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    // Optimised coding would hold the whole picture once more, to save a few percent.
    .jpeg({ quality: 85, optimiseCoding: false })
    .timeout({ seconds: MAX_SECONDS });
  return oneAtATime.runExclusive(() => image.toBuffer()).catch(refuseAsUnreadable);
}
