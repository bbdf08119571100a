import { readBarcode } from '@pfs/core/food/barcode';
import { printOfPhoto } from '@pfs/core/reading/photo/read-photos';
import type { ScanMode } from '@pfs/core/reading/scan/queued-scan';
import { addPhotoTexts } from '@pfs/core/reading/scan/readings';
import { hasIngredients, type Scan } from '@pfs/core/reading/scan/scan';
import pLimit from 'p-limit';
import type { Photo } from '../../ports/imaging';
import {
  failed,
  SCAN_TIMEOUT_MS,
  type ScanServices,
  type Step,
  type StepControls,
  type StepOutcome,
} from './step';

/** OCR finds stray marks even in a bowl of kibble, so text needs at least one word. */
const WORD = /\p{L}{3}/u;

interface PhotoContent {
  text: string;
  barcode: string | null;
}

/** What the photos hold decides, not the mode: people pick a label while Barcode is selected. */
function outcomeOf(before: Scan, contents: PhotoContent[], mode: ScanMode): StepOutcome {
  const texts = contents.map(({ text }) => text).filter((text) => WORD.test(text));
  const seenBarcode = contents.find(({ barcode }) => barcode !== null)?.barcode;
  const scan = { ...addPhotoTexts(before, texts), barcode: seenBarcode ?? before.barcode };

  // A picture of a barcode often catches the edge of the list, and a scrap shouldn't beat the catalogue.
  const isScrap = mode === 'barcode' && !hasIngredients(before) && scan.product.doubts.length > 0;
  if (seenBarcode && (isScrap || !hasIngredients(scan))) {
    return { status: 'next', step: 'recall-barcode', scan };
  }
  if (mode === 'food' && !hasIngredients(scan)) {
    return { status: 'next', step: 'recognise-food', scan: { ...scan, origin: 'food-photo' } };
  }
  if (texts.length === 0 && !seenBarcode) return failed('no-text');
  return { status: 'next', step: 'parse-label', scan };
}

export function createPhotoReader({ data, ocr, barcodeReader, online }: ScanServices): Step {
  /** A label can still be read when the browser can't load its barcode reader. */
  async function barcodeIn(photo: Photo): Promise<string | null> {
    const code = await barcodeReader.read(photo).catch(() => null);
    const reading = code && readBarcode(code.digits, code.symbology);
    return reading?.ok ? reading.barcode : null;
  }

  async function textIn(
    photo: Photo,
    { signal, onProgress }: StepControls,
  ): Promise<string | null> {
    const deadline = new AbortController();
    const stop = () => deadline.abort();
    const timer = setTimeout(stop, SCAN_TIMEOUT_MS);
    signal.addEventListener('abort', stop);
    const lines = await ocr.read(photo, { signal: deadline.signal, onProgress }).catch(() => null);
    clearTimeout(timer);
    return lines && printOfPhoto(lines).text;
  }

  const readAll: Step = async ({ id, mode, scan, unreadPhotoIds }, { signal, onProgress }) => {
    const contents: PhotoContent[] = [];
    const report = (fraction: number) =>
      onProgress((contents.length + fraction) / unreadPhotoIds.length);
    for (const photoId of unreadPhotoIds) {
      const photo = await data.photos.open(photoId);
      if (signal.aborted) return failed('cancelled');
      report(0);
      const text = photo && (await textIn(photo, { signal, onProgress: report }));
      if (photo === null || text === null) return failed('unreadable');
      contents.push({ text, barcode: await barcodeIn(photo) });
    }

    // A finished scan may have been corrected while its added photos were being read.
    const before = (await data.records.get('scan', id)) ?? scan;
    const photoIds = [...before.photoIds, ...unreadPhotoIds];
    return outcomeOf({ ...before, photoIds }, contents, mode);
  };

  const inTurn = pLimit(1);

  return async (queued, controls) => {
    if (!(await ocr.prepare())) return online.get() ? failed('no-engine') : { status: 'draft' };
    // Scans take turns, or several drafts would use up each other's time.
    return inTurn(() => readAll(queued, controls));
  };
}
