import { readBarcode } from '@pfs/core/food/barcode';
import { hasIngredients } from '@pfs/core/food/product';
import type { PhotoPrint } from '@pfs/core/reading/photo/photo-print';
import { printOfPhoto } from '@pfs/core/reading/photo/print-of-photo';
import { readPhotos } from '@pfs/core/reading/photo/read-photos';
import { addPhoto, NO_PRINT, withGathered } from '@pfs/core/reading/scan/add-source';
import { looksLikeAnotherFood } from '@pfs/core/reading/scan/another-food';
import { labelOf } from '@pfs/core/reading/scan/label';
import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import type { Scan } from '@pfs/core/reading/scan/scan';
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
  photoId: string;
  print: PhotoPrint;
  barcode: string | null;
}

function showsAnotherFood(scan: Scan, { print, barcode }: PhotoContent): boolean {
  if (barcode !== null && scan.barcode !== null) return barcode !== scan.barcode;
  return (
    scan.sources.length > 0 && looksLikeAnotherFood(labelOf(scan).product, readPhotos([print]))
  );
}

/** What the photos hold decides, not the mode: people pick a label while Barcode is selected. */
function outcomeOf(
  { mode, isOneFood }: QueuedScan,
  before: Scan,
  contents: PhotoContent[],
  now: number,
): StepOutcome {
  let scan = before;
  for (const content of contents) {
    if (!isOneFood && showsAnotherFood(scan, content)) return failed('another-food');
    const { barcode, ...photo } = content;
    scan = {
      ...addPhoto(scan, { ...photo, showsFood: mode === 'food' }, now),
      barcode: scan.barcode ?? barcode,
    };
  }
  const showsBarcode = contents.some(({ barcode }) => barcode !== null);
  if (showsBarcode) return { status: 'next', step: 'recall-barcode', scan };
  if (mode === 'food' && !hasIngredients(labelOf(scan)))
    return { status: 'next', step: 'recognise-food', scan };
  if (contents.every(({ print }) => print === NO_PRINT)) return failed('no-text');
  return { status: 'next', step: 'parse-label', scan };
}

export function createPhotoReader({ data, ocr, barcodeReader, online, clock }: ScanServices): Step {
  /** A label can still be read when the browser can't load its barcode reader. */
  async function barcodeIn(photo: Photo): Promise<string | null> {
    const code = await barcodeReader.read(photo).catch(() => null);
    const reading = code && readBarcode(code.digits, code.symbology);
    return reading?.ok ? reading.barcode : null;
  }

  async function printIn(
    photo: Photo,
    { signal, onProgress }: StepControls,
  ): Promise<PhotoPrint | null> {
    const deadline = new AbortController();
    const stop = () => deadline.abort();
    const timer = setTimeout(stop, SCAN_TIMEOUT_MS);
    signal.addEventListener('abort', stop);
    const lines = await ocr.read(photo, { signal: deadline.signal, onProgress }).catch(() => null);
    clearTimeout(timer);
    const print = lines && printOfPhoto(lines);
    return print && (WORD.test(print.text) ? print : NO_PRINT);
  }

  const readAll: Step = async (queued, { signal, onProgress }) => {
    const { id, scan, unreadPhotoIds } = queued;
    const contents: PhotoContent[] = [];
    const report = (fraction: number) =>
      onProgress((contents.length + fraction) / unreadPhotoIds.length);
    for (const photoId of unreadPhotoIds) {
      const photo = await data.photos.open(photoId);
      if (signal.aborted) return failed('cancelled');
      report(0);
      if (photo === null) return failed('unreadable');
      const [print, barcode] = await Promise.all([
        printIn(photo, { signal, onProgress: report }),
        barcodeIn(photo),
      ]);
      if (print === null) return failed('unreadable');
      contents.push({ photoId, print, barcode });
    }

    // A finished scan may have been corrected while its added photos were being read.
    const record = await data.records.get('scan', id);
    return outcomeOf(queued, record ? withGathered(record, scan) : scan, contents, clock.now());
  };

  const inTurn = pLimit(1);

  return async (queued, controls) => {
    if (!(await ocr.prepare())) return online.get() ? failed('no-engine') : { status: 'draft' };
    // Scans take turns, or several drafts would use up each other's time.
    return inTurn(() => readAll(queued, controls));
  };
}
