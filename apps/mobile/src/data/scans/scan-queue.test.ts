import { recogniseFoodPhoto } from '@pfs/core/api/labels';
import { allListed, BLANK_PRODUCT } from '@pfs/core/food/product';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { edit } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { hang, openScanner, photoShowing } from '../../../test/test-scanner';
import { MODEL_CONSENT } from '../model-consent';

const LIST = 'Ingredients: chicken, rice, peas, salt.';
const ANALYSIS = 'Guaranteed Analysis: Crude Protein 25%, Crude Fat 14%.';
const INGREDIENTS = ['chicken', 'rice', 'peas', 'salt'];
const labelPhoto = { mode: 'label' as const, photos: [photoShowing({ text: LIST })] };

beforeEach(
  () =>
    void vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    }),
);
afterEach(() => void vi.useRealTimers());

describe('a label', () => {
  test.each(['barcode', 'label', 'food'] as const)(
    'is read and kept with its photo in %s mode',
    async (mode) => {
      const scanner = await openScanner();
      const id = await scanner.scan({ ...labelPhoto, mode });
      const { queued, record } = await scanner.stateOf(id);
      expect(queued).toBeNull();
      expect(record).toMatchObject({
        origin: 'label-photo',
        product: { ingredients: INGREDIENTS },
      });
      expect(record?.photoIds).toEqual(scanner.storedPhotoIds());
      expect(scanner.readings).toEqual([id]);
    },
  );

  test('may take several photos, at once or later', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({
      mode: 'label',
      photos: [photoShowing({ text: LIST }), photoShowing({ digits: '042563008123' })],
    });
    await edit(scanner.data, 'scan', id, { saved: true });
    await scanner.scan({ mode: 'label', photos: [photoShowing({ text: ANALYSIS })] }, id);
    const { record } = await scanner.stateOf(id);
    expect(record).toMatchObject({
      saved: true,
      barcode: '0042563008123',
      product: { ingredients: INGREDIENTS, proteinPct: 25 },
    });
    expect(record?.photoIds).toHaveLength(3);
  });

  test('refuses a seventh photo before storing any', async () => {
    const scanner = await openScanner();
    const photos = Array.from({ length: 7 }, () => photoShowing({ text: LIST }));
    expect(await scanner.queue.add({ input: { mode: 'label', photos }, petIds: [] })).toEqual({
      status: 'too-many-photos',
    });
    expect(scanner.storedPhotoIds()).toEqual([]);
  });

  test('with no text fails, and a retake replaces the photo', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({ mode: 'label', photos: [photoShowing({ text: '~ 1' })] });
    expect((await scanner.stateOf(id)).queued).toMatchObject({
      status: 'failed',
      failure: { code: 'no-text' },
    });
    await scanner.scan(labelPhoto, id);
    expect((await scanner.stateOf(id)).record?.photoIds).toHaveLength(1);
    expect(scanner.storedPhotoIds()).toHaveLength(1);
  });

  test('that is typed after a failed photo keeps the photo', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan({ mode: 'label', photos: [photoShowing({})] });
    await scanner.scan({ text: LIST }, id);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      origin: 'label-text',
      photoIds: [expect.any(String)],
    });
  });

  test('stays as it was when a failed extra photo is discarded', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan(labelPhoto);
    const before = await scanner.stateOf(id);
    await scanner.scan({ mode: 'label', photos: [photoShowing({})] }, id);
    await scanner.queue.discard(id);
    expect(await scanner.stateOf(id)).toEqual(before);
    expect(scanner.storedPhotoIds()).toEqual(before.record?.photoIds);
  });
});

describe.each([
  ['another list', { text: 'Ingredients: salmon, potato, lentils, salt.' }],
  ['another barcode', { digits: '12345670' }],
])('a further photo with %s', (_case, shown) => {
  async function addIt() {
    const scanner = await openScanner();
    const id = await scanner.scan({
      mode: 'label',
      photos: [photoShowing({ text: LIST, digits: '4006381333931' })],
    });
    await scanner.scan({ mode: 'label', photos: [photoShowing(shown)] }, id);
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: { failure: { code: 'another-food' } },
      record: { photoIds: [expect.any(String)] },
    });
    return { scanner, id };
  }

  test('joins the scan only when the owner says it is the same food', async () => {
    const { scanner, id } = await addIt();
    await scanner.queue.join(id);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      barcode: '4006381333931',
      photoIds: scanner.storedPhotoIds(),
    });
  });

  test('or else becomes a scan of its own', async () => {
    const { scanner, id } = await addIt();
    const { queued, record } = await scanner.stateOf(await scanner.queue.separate(id));
    expect((record ?? queued.scan).sources).toMatchObject([
      { photoId: scanner.storedPhotoIds()[1] },
    ]);
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: null,
      food: { product: { ingredients: INGREDIENTS } },
    });
  });

  test.each([
    ['typed', { text: ANALYSIS }],
    ['photographed', { mode: 'label' as const, photos: [photoShowing({ text: ANALYSIS })] }],
  ])('is still asked about after more is %s', async (_how, input) => {
    const { scanner, id } = await addIt();
    const doubted = scanner.storedPhotoIds()[1];
    await scanner.scan(input, id);
    expect((await scanner.stateOf(id)).queued).toMatchObject({
      failure: { code: 'another-food' },
      unreadPhotoIds: expect.arrayContaining([doubted]),
    });
  });
});

describe('without the server', () => {
  test.each([
    ['separate', { text: 'Ingredients: salmon, potato, lentils, salt.' }],
    ['discard', {}],
  ] as const)('a draft stays when the owner chooses to %s a further photo', async (how, shown) => {
    const scanner = await openScanner({ online: false });
    const id = await scanner.scan(labelPhoto);
    await scanner.scan({ mode: 'label', photos: [photoShowing(shown)] }, id);
    await scanner.queue[how](id);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      product: { ingredients: INGREDIENTS },
      photoIds: [scanner.storedPhotoIds()[0]],
    });
  });

  test('typing counts at once, and a photo that waits for the OCR engine is still read', async () => {
    const scanner = await openScanner({ online: false });
    scanner.ocr.prepare.mockImplementation(async () => scanner.online.get());
    const id = await scanner.scan({ text: LIST });
    await scanner.scan({ mode: 'label', photos: [photoShowing({ text: 'peas, salt, egg' })] }, id);
    await scanner.scan({ text: ANALYSIS }, id);
    expect((await scanner.stateOf(id)).food?.product.proteinPct).toBe(25);

    scanner.online.set(true);
    expect(allListed((await scanner.stateOf(id)).food.product)).toContain('egg');
  });

  test('a draft has its reading at once, and is done on reconnecting', async () => {
    const scanner = await openScanner({ online: false });
    const id = await scanner.scan(labelPhoto);
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: { status: 'draft' },
      record: null,
      food: { product: { ingredients: INGREDIENTS } },
    });
    expect(scanner.call).not.toHaveBeenCalled();

    scanner.online.set(true);
    expect(await scanner.stateOf(id)).toMatchObject({ queued: null, record: { id } });
    expect(scanner.readings).toEqual([id]);
  });

  test.each([
    ['typed', { text: 'egg, guar gum' }],
    [
      'photographed',
      { mode: 'label' as const, photos: [photoShowing({ text: 'salt, egg, guar gum' })] },
    ],
  ])('what is %s for a finished scan counts on every screen at once', async (_how, input) => {
    const scanner = await openScanner();
    const id = await scanner.scan(labelPhoto);
    scanner.online.set(false);
    await scanner.scan(input, id);

    const { queued, food } = await scanner.stateOf(id);
    expect(queued?.status).toBe('draft');
    expect(allListed(food.product)).toContain('egg');
    expect(await scanner.data.records.food(id)).toEqual(food);
  });

  test('a hanging request holds up neither the reading nor saving it', async () => {
    const scanner = await openScanner();
    scanner.call.mockImplementation(hang);
    const id = await scanner.scan(labelPhoto);
    expect(scanner.readings).toEqual([id]);
    expect(await scanner.queue.accept(id)).toBe('saved');
    expect(await scanner.stateOf(id)).toMatchObject({
      queued: null,
      record: { product: { ingredients: INGREDIENTS } },
    });
  });

  test('an unreachable server is tried again by itself', async () => {
    const scanner = await openScanner();
    scanner.call.mockResolvedValueOnce({ ok: false, code: 'unreachable', message: '' });
    const id = await scanner.scan(labelPhoto);
    expect((await scanner.stateOf(id)).queued?.status).toBe('draft');
    await vi.advanceTimersByTimeAsync(15_000);
    expect((await scanner.stateOf(id)).queued).toBeNull();
  });

  test.each([
    ['timeout', { code: 'server-timeout' }],
    ['rate-limited', { code: 'refused', message: 'Wait a minute.' }],
  ])(
    'a %s fails the scan, keeps its reading, and Retry reads no photo again',
    async (code, failure) => {
      const scanner = await openScanner();
      scanner.call.mockResolvedValueOnce({ ok: false, code, message: 'Wait a minute.' });
      const id = await scanner.scan(labelPhoto);
      expect(await scanner.stateOf(id)).toMatchObject({
        queued: { status: 'failed', failure },
        food: { product: { ingredients: INGREDIENTS } },
      });
      await scanner.queue.retry(id);
      expect((await scanner.stateOf(id)).queued).toBeNull();
      expect(scanner.ocr.read).toHaveBeenCalledOnce();
    },
  );

  test('reconnecting while a photo is being added does not lose it', async () => {
    const scanner = await openScanner({ online: false });
    const id = await scanner.scan(labelPhoto);
    const { keep } = scanner.data.photos;
    scanner.data.photos.keep = async (photo) => {
      scanner.call.mockImplementationOnce(hang);
      scanner.online.set(true);
      await scanner.stateOf(id);
      return keep(photo);
    };
    await scanner.scan({ mode: 'label', photos: [photoShowing({ text: ANALYSIS })] }, id);
    expect((await scanner.stateOf(id)).food?.product.proteinPct).toBe(25);
  });

  test('a draft waits for the OCR engine through a restart', async () => {
    const storage = memoryStorage();
    const before = await openScanner({ storage, online: false });
    before.ocr.prepare.mockResolvedValue(false);
    const id = await before.scan(labelPhoto);
    expect(await before.stateOf(id)).toMatchObject({ queued: { status: 'draft' }, food: null });
    await before.quit();

    const after = await openScanner({ storage });
    expect((await after.stateOf(id)).record?.product.ingredients).toEqual(INGREDIENTS);
  });

  test('a scan that was processing when the app closed is a draft again', async () => {
    const storage = memoryStorage();
    const before = await openScanner({ storage });
    before.ocr.read.mockImplementation(hang);
    const id = await before.scan(labelPhoto);
    expect((await before.stateOf(id)).queued?.status).toBe('processing');
    await before.quit();

    const after = await openScanner({ storage, online: false });
    expect(await after.stateOf(id)).toMatchObject({
      queued: { status: 'draft' },
      food: { product: { ingredients: INGREDIENTS } },
    });
  });
});

describe('slow reading', () => {
  test('fails after 30 seconds, and can be retried', async () => {
    const scanner = await openScanner();
    scanner.readingMs = 30_001;
    const id = await scanner.scan(labelPhoto);
    await vi.advanceTimersByTimeAsync(29_999);
    expect((await scanner.stateOf(id)).queued?.status).toBe('processing');
    await vi.advanceTimersByTimeAsync(1);
    expect((await scanner.stateOf(id)).queued?.failure).toEqual({ code: 'unreadable' });

    scanner.readingMs = 0;
    await scanner.queue.retry(id);
    expect((await scanner.stateOf(id)).record?.product.ingredients).toEqual(INGREDIENTS);
  });

  test('counts neither the engine’s download nor the wait for other scans', async () => {
    const scanner = await openScanner();
    scanner.ocr.prepare.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 45_000, true)),
    );
    scanner.readingMs = 20_000;
    await scanner.scan(labelPhoto);
    await scanner.scan(labelPhoto);
    await vi.advanceTimersByTimeAsync(70_000);
    expect(await scanner.data.records.list('scan')).toHaveLength(1);
    await vi.advanceTimersByTimeAsync(20_000);
    expect(await scanner.data.records.list('scan')).toHaveLength(2);
  });

  test('can be cancelled during the download, and the photo is kept', async () => {
    const scanner = await openScanner();
    scanner.ocr.prepare.mockImplementationOnce(hang);
    const id = await scanner.scan(labelPhoto);
    await scanner.queue.cancel(id);
    await vi.advanceTimersByTimeAsync(60_000);
    expect((await scanner.stateOf(id)).queued?.failure).toEqual({ code: 'cancelled' });
    await scanner.queue.retry(id);
    expect((await scanner.stateOf(id)).record?.product.ingredients).toEqual(INGREDIENTS);
  });
});

describe('a food photo', () => {
  const bowl = { mode: 'food' as const, photos: [photoShowing({})] };

  test('is kept with no ingredients, and is not sent without consent', async () => {
    const scanner = await openScanner();
    const id = await scanner.scan(bowl);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      origin: 'food-photo',
      product: { ingredients: [] },
      photoIds: [expect.any(String)],
    });
    expect(scanner.call).not.toHaveBeenCalled();
  });

  test('goes to the model with consent', async () => {
    const scanner = await openScanner();
    await scanner.data.local.put(MODEL_CONSENT, 'scans', 'granted');
    const seen = { ...BLANK_PRODUCT, ingredients: ['grapes'], doubts: ['model-only'] };
    scanner.call.mockResolvedValueOnce({ ok: true, value: seen });
    const id = await scanner.scan(bowl);
    expect(scanner.call.mock.calls[0]?.[0]).toBe(recogniseFoodPhoto);
    expect((await scanner.stateOf(id)).record).toMatchObject({
      origin: 'food-photo',
      product: seen,
    });
  });
});

test('a scan that finishes after Pro has lapsed is kept, and is done after renewing', async () => {
  const scanner = await openScanner();
  scanner.pro.set(false);
  const id = await scanner.scan(labelPhoto);
  expect((await scanner.stateOf(id)).queued?.failure).toEqual({ code: 'pro-needed' });
  scanner.pro.set(true);
  await scanner.queue.retry(id);
  expect(await scanner.stateOf(id)).toMatchObject({ queued: null, record: { id } });
});

test('full storage refuses a scan plainly', async () => {
  const storage = memoryStorage();
  const scanner = await openScanner({ storage });
  storage.beforeStatement = (text) => {
    if (/insert/i.test(text)) throw new Error('The disk is full');
  };
  expect(await scanner.queue.add({ input: labelPhoto, petIds: [] })).toEqual({
    status: 'storage-failed',
  });
});
