import { randomUUID } from 'node:crypto';
import { barcodeSchema } from '@pfs/core/food/barcode';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { correctFields } from '@pfs/core/reading/scan/corrections';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { edit } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { CATALOGUE_BARCODE, openScanner, photoShowing } from '../../../test/test-scanner';

const LIST = 'Ingredients: chicken, rice, peas, salt.';
const ANALYSIS = 'Guaranteed Analysis: Crude Protein 25%, Crude Fat 14%.';
const labelPhoto = { mode: 'label' as const, photos: [photoShowing({ text: LIST })] };

beforeEach(
  () =>
    void vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    }),
);
afterEach(() => void vi.useRealTimers());

describe('a barcode', () => {
  test('in a picture is looked up', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({
      mode: 'barcode',
      photos: [photoShowing({ digits: CATALOGUE_BARCODE })],
    });
    expect((await scanner.stateOf(id)).record).toMatchObject({
      origin: 'catalogue',
      entry: { listing: { source: 'other-household' } },
    });
  });

  test('beside a scrap of the list gives the catalogue’s list, and the scrap is still checked', async () => {
    const scanner = await openScanner();
    const scanWith = async (digits: string) => {
      const photos = [
        photoShowing({ digits, text: 'Ingredients: lamb, rice, chicken fat, peas (dried,' }),
      ];
      return (await scanner.stateOf(await scanner.scan({ mode: 'barcode', photos }))).record;
    };
    expect(await scanWith(CATALOGUE_BARCODE)).toMatchObject({
      origin: 'catalogue',
      product: {
        ingredients: ['lamb', 'rice'],
        alsoListed: expect.arrayContaining(['chicken fat']),
      },
    });
    expect(await scanWith('12345670')).toMatchObject({
      origin: 'label-photo',
      product: { doubts: ['cut-off'] },
    });
  });

  test('that is not found is kept for the label', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({ barcode: '12345670' });
    expect((await scanner.stateOf(id)).queued?.failure).toEqual({ code: 'not-found' });
    await scanner.scan(labelPhoto, id);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      barcode: '12345670',
      origin: 'label-photo',
    });
  });

  test('that is tried again leaves no earlier failure behind', async () => {
    const scanner = await openScanner();
    const first = await scanner.scan({ barcode: '12345670' });
    await scanner.scan(labelPhoto, await scanner.scan({ barcode: '12345670' }));
    expect((await scanner.stateOf(first)).queued).toBeNull();
  });

  test.each(['042563008123', '0042563008123', '00042563008123'])(
    'that the household corrected is found offline as %s',
    async (typed) => {
      const scanner = await openScanner();
      const id = await scanner.scan({ barcode: CATALOGUE_BARCODE });
      const { record } = await scanner.stateOf(id);
      await edit(scanner.data, 'scan', id, correctFields(record!, { kcalPerKg: 3600 }));

      scanner.online.set(false);
      const petId = randomUUID();
      const input = { barcode: barcodeSchema.parse(typed) };
      expect(await scanner.queue.add({ input, petIds: [petId] })).toEqual({ status: 'known', id });
      expect((await scanner.stateOf(id)).record).toMatchObject({
        product: { kcalPerKg: 3600 },
        petIds: [petId],
      });

      await scanner.scan({ mode: 'barcode', photos: [photoShowing({ digits: typed })] });
      expect(scanner.readings.at(-1)).toBe(id);
      expect(await scanner.data.records.list('scan')).toHaveLength(1);
      expect(scanner.storedPhotoIds()).toEqual([]);
    },
  );

  test('seen before opens at once offline, and hears what the catalogue has since learnt', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({ barcode: CATALOGUE_BARCODE });
    scanner.online.set(false);
    expect(await scanner.scan({ barcode: CATALOGUE_BARCODE })).toBe(id);
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: { status: 'draft' },
      food: { disputed: [] },
    });

    scanner.listed.listing.disagreeing = [{ ...BLANK_PRODUCT, ingredients: ['lamb', 'chicken'] }];
    scanner.online.set(true);
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: null,
      food: { disputed: ['chicken'] },
    });
  });
});

describe('a look-up that was cut short', () => {
  const rivals = [{ ...BLANK_PRODUCT, ingredients: ['lamb', 'chicken'] }];
  const photoWith = (text?: string) => ({
    mode: 'label' as const,
    photos: [photoShowing({ text })],
  });

  async function rescanOffline(storage = memoryStorage()) {
    const scanner = await openScanner({ storage });
    const id = await scanner.scan({ barcode: CATALOGUE_BARCODE });
    scanner.online.set(false);
    scanner.listed.listing.disagreeing = rivals;
    await scanner.scan({ barcode: CATALOGUE_BARCODE });
    return { scanner, id };
  }

  test('by saving the scan is made later, also after a restart', async () => {
    const storage = memoryStorage();
    const { scanner, id } = await rescanOffline(storage);
    await scanner.queue.accept(id);
    await scanner.quit();

    const after = await openScanner({ storage, online: false });
    after.listed.listing.disagreeing = rivals;
    after.online.set(true);
    expect((await after.stateOf(id)).food?.disputed).toEqual(['chicken']);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(after.call).toHaveBeenCalledOnce();
  });

  test.each([
    ['typing', { text: ANALYSIS }],
    ['a photo', photoWith(ANALYSIS)],
  ])('by %s is made later', async (_how, input) => {
    const { scanner, id } = await rescanOffline();
    await scanner.scan(input, id);
    scanner.online.set(true);
    expect((await scanner.stateOf(id)).food).toMatchObject({
      disputed: ['chicken'],
      product: { proteinPct: 25 },
    });
  });

  test('by a photo that failed earlier is made at once', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({ barcode: CATALOGUE_BARCODE });
    await scanner.scan(photoWith(), id);
    scanner.listed.listing.disagreeing = rivals;
    await scanner.scan({ barcode: CATALOGUE_BARCODE });
    expect((await scanner.stateOf(id)).food?.disputed).toEqual(['chicken']);
  });

  test('is not made for a barcode that the owner has since taken off', async () => {
    const { scanner, id } = await rescanOffline();
    await scanner.queue.accept(id);
    await edit(scanner.data, 'scan', id, { barcode: null });
    scanner.online.set(true);
    expect((await scanner.stateOf(id)).food).toMatchObject({ barcode: null, disputed: [] });
  });
});
