import type { ScannedCode } from '@pfs/core/food/barcode-symbols';
import type { Photo } from '../../../ports/imaging';
import { fitWithin, LONG_SIDE_PX, type Size } from '../photo-sizes';
import { isBlank } from '../picture';
import { createRepeatCheck } from '../repeated-reads';
import { unlessAborted } from '../unless-aborted';
import { photoOf, pixelsOf } from './canvas';

const BARCODE_FRAME_PX = 1280;
const THUMBNAIL_PX = 64;
const PAUSE_BETWEEN_FRAMES_MS = 80;
const MAX_OPENING_MS = 10_000;

function frameSize(video: HTMLVideoElement, longSidePx: number): Size {
  return fitWithin({ width: video.videoWidth, height: video.videoHeight }, longSidePx);
}

function hasFrame(video: HTMLVideoElement): boolean {
  return video.readyState >= video.HAVE_CURRENT_DATA;
}

/** Waits for a picture: the shutter can be tapped while a starting camera shows none, or black. */
export async function captureFrame(video: HTMLVideoElement | null): Promise<Photo> {
  if (!video) throw new Error('The viewfinder is not on screen');
  const deadline = AbortSignal.timeout(MAX_OPENING_MS);
  const nextFrame = () => new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  do await unlessAborted(deadline, nextFrame);
  while (!hasFrame(video) || isBlank(pixelsOf(video, frameSize(video, THUMBNAIL_PX))));
  return photoOf(video, frameSize(video, LONG_SIDE_PX.reading));
}

/** Runs until `signal` aborts. Rejects when the reader can't be downloaded. */
export async function watchForBarcodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onBarcode: (code: ScannedCode) => void,
): Promise<void> {
  const { readCode } = await import('./zxing');
  const isRepeat = createRepeatCheck();
  while (!signal.aborted) {
    if (hasFrame(video)) {
      const code = await readCode(pixelsOf(video, frameSize(video, BARCODE_FRAME_PX)));
      if (code && isRepeat(code) && !signal.aborted) onBarcode(code);
    }
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
  }
}
