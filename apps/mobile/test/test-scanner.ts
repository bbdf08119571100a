import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { lookUpProduct } from '@pfs/core/api/catalogue';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';
import type { Path } from '@pfs/core/reading/photo/geometry';
import { labelOf } from '@pfs/core/reading/scan/label';
import { photoIdsIn } from '@pfs/core/reading/scan/scan';
import { onTestFinished, vi } from 'vitest';
import type { ScanInput } from '../src/data/scans/queue-entry';
import { createScanQueue } from '../src/data/scans/scan-queue';
import { loadScan } from '../src/data/scans/scan-records';
import type { Api } from '../src/ports/api';
import type { BarcodeReader, Ocr, Photo } from '../src/ports/imaging';
import { memoryStorage, photoOf } from './memory-storage';
import { openTestData } from './test-data';
import { testSignal } from './test-signal';

export const CATALOGUE_BARCODE = '0042563008123';

interface Shown {
  text?: string;
  digits?: string;
}

export const photoShowing = (shown: Shown) => photoOf(Buffer.from(JSON.stringify(shown)));
const shownIn = ({ uri }: Photo): Shown => JSON.parse(atob(uri.slice(uri.indexOf(',') + 1)));

export const hang = () => new Promise<never>(() => {});

const barcodeReader: BarcodeReader = {
  async read(photo) {
    const { digits } = shownIn(photo);
    return digits ? { digits, symbology: 'ean-13' } : null;
  },
};

async function printIn(photo: Photo) {
  const { text } = shownIn(photo);
  const path: Path = [
    { x: 100, y: 100 },
    { x: 600, y: 100 },
  ];
  return { width: 700, height: 200, lines: text ? [{ text, height: 20, path }] : [] };
}

/** They read the pictures that `photoShowing` makes. */
export const RECOGNISERS = { barcodeReader, ocr: { prepare: async () => true, read: printIn } };

function wait(ms: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal.addEventListener('abort', reject);
  });
}

/** The real scan queue on real SQLite, with stand-ins for the recognisers and the server. */
export async function openScanner({ storage = memoryStorage(), online: startsOnline = true } = {}) {
  const online = testSignal(startsOnline);
  const pro = testSignal(true);
  const data = await openTestData({ storage, pro });
  const listed = {
    product: { ...BLANK_PRODUCT, ingredients: ['lamb', 'rice'], kcalPerKg: 3500 },
    listing: {
      source: 'other-household',
      enteredOn: '2026-05-01',
      agreeingSources: 1,
      disagreeing: [],
    },
  };

  const call = vi.fn(async (route: unknown, { barcode = '', text = '' }): Promise<object> => ({
    ok: true,
    value:
      route === lookUpProduct
        ? { found: barcode === CATALOGUE_BARCODE ? listed : null }
        : readLabel(text),
  }));
  const ocr = {
    prepare: vi.fn<Ocr['prepare']>(async () => true),
    read: vi.fn<Ocr['read']>(async (photo, { signal }) => {
      if (scanner.readingMs > 0) await wait(scanner.readingMs, signal);
      return printIn(photo);
    }),
  };

  const clock = { now: () => Date.now(), timeZone: () => 'UTC' };
  const api = { call: call as unknown as Api['call'] };
  const queue = createScanQueue(
    { data, api, ocr, barcodeReader, online, clock, newId: randomUUID },
    () => {},
  );
  const readings: string[] = [];
  queue.onReading((id) => readings.push(id));
  const stop = queue.start();
  onTestFinished(stop);

  const scanner = {
    queue,
    data,
    online,
    pro,
    call,
    ocr,
    listed,
    readings,
    readingMs: 0,
    storedPhotoIds: () => [...storage.disks.values()].flatMap(({ photos }) => [...photos.keys()]),
    async scan(input: ScanInput, scanId?: string) {
      const added = await queue.add({ input, petIds: [], scanId });
      if (!('id' in added)) throw new Error(`The scan was refused: ${added.status}`);
      await setImmediate();
      return added.id;
    },
    /** Everything here runs on promises, so one turn of the event loop lets it all settle. */
    async stateOf(id: string) {
      await setImmediate();
      const { queued, record, shown } = await loadScan(data, id);
      return {
        queued,
        record: record && { ...record, ...labelOf(record), photoIds: photoIdsIn(record) },
        food: shown?.food ?? null,
      };
    },
    async quit() {
      stop();
      await data.close();
    },
  };
  return scanner;
}
