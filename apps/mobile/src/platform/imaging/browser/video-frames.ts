import type { Photo, ScannedCode } from '../../../ports/imaging';
import { fitWithin, LONG_SIDE_PX, type Size } from '../photo-sizes';
import { createRepeatCheck } from '../repeated-reads';
import { photoOf, pixelsOf } from './canvas';

const BARCODE_FRAME_PX = 1280;
const PAUSE_BETWEEN_FRAMES_MS = 80;
const MAX_OPENING_MS = 10_000;

function frameSize(video: HTMLVideoElement, longSidePx: number): Size {
  return fitWithin({ width: video.videoWidth, height: video.videoHeight }, longSidePx);
}

function hasFrame(video: HTMLVideoElement): boolean {
  return video.readyState >= video.HAVE_CURRENT_DATA;
}

function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));
}

/** Waits for the first frame, since the shutter can be tapped while the camera opens. */
export async function captureFrame(video: HTMLVideoElement | null): Promise<Photo> {
  for (let waitedMs = 0; waitedMs < MAX_OPENING_MS; waitedMs += PAUSE_BETWEEN_FRAMES_MS) {
    if (video && hasFrame(video)) return photoOf(video, frameSize(video, LONG_SIDE_PX.reading));
    await pause();
  }
  throw new Error('The camera is not running');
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
    await pause();
  }
}
