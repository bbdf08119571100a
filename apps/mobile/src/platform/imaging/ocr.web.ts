import type { Ocr } from '../../ports/imaging';
import type { OcrEngine } from './browser/ocr-engine';
import { unlessAborted } from './unless-aborted';

let loading: Promise<OcrEngine> | null = null;

function forgetEngine(): void {
  loading = null;
}

async function startEngine(): Promise<OcrEngine> {
  try {
    const { startOcrEngine } = await import('./browser/ocr-engine');
    return await startOcrEngine({ onStopped: forgetEngine });
  } catch (error) {
    forgetEngine();
    throw error;
  }
}

function loadEngine(): Promise<OcrEngine> {
  return (loading ??= startEngine());
}

/** PP-OCR, downloaded from our own origin on first use. */
export const ocr: Ocr = {
  prepare: () =>
    loadEngine().then(
      () => true,
      () => false,
    ),
  read: (photo, options) =>
    unlessAborted(options.signal, async () => (await loadEngine()).read(photo, options)),
};
