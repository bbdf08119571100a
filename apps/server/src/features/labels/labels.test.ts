import { parseLabel, recogniseFoodPhoto } from '@pfs/core/api/labels';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';

const WITH_GAP = 'Ingredients: lamb, rice, peas.\nAnalytical constituents: protein 24%, lpd 12%';
const REFUSAL = { ok: false, failure: 'refused' };

const parse = vi.fn();
const nameFoods = vi.fn();
const server = await startTestServer({
  models: { assistant: null, labelParser: { parse }, foodRecogniser: { nameFoods } },
});
const { api } = await server.signUpOwner();
afterAll(() => server.close());
beforeEach(() => void vi.resetAllMocks());

const label = (text, modelConsent = true) => ({ text, fromPhoto: false, modelConsent });

describe('a label', () => {
  test('is read by core alone without consent', async () => {
    expect(await ok(api.call(parseLabel, label(WITH_GAP, false)))).toEqual(readLabel(WITH_GAP));
    expect(parse).not.toHaveBeenCalled();
  });

  test('has its gaps filled with consent', async () => {
    parse.mockResolvedValue({ ok: true, value: { ...BLANK_PRODUCT, fatPct: 12, fibrePct: 3 } });
    expect(await ok(api.call(parseLabel, label(WITH_GAP)))).toMatchObject({
      ingredients: ['lamb', 'rice', 'peas'],
      fatPct: 12,
      fibrePct: null,
    });
  });

  test('fails with the model only if the reader found no list', async () => {
    parse.mockResolvedValue(REFUSAL);
    expect(await ok(api.call(parseLabel, label(WITH_GAP)))).toEqual(readLabel(WITH_GAP));
    expect(await api.call(parseLabel, label('xqz vbn'))).toMatchObject({ code: 'unavailable' });
  });

  test('needs Pro', async () => {
    const lapsed = await server.signUpOwner({ pro: false });
    expect(await lapsed.api.call(parseLabel, label(WITH_GAP))).toMatchObject({
      code: 'pro-needed',
    });
  });
});

describe('a food photo', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const photo = { jpegBase64: jpeg.toString('base64'), modelConsent: true };

  test('reaches the model without its location, and gives a doubtful list', async () => {
    nameFoods.mockResolvedValue({ ok: true, value: ['grapes'] });
    expect(await ok(api.call(recogniseFoodPhoto, photo))).toMatchObject({
      ingredients: ['grapes'],
      doubts: ['model-only'],
    });
    expect(await sharp(nameFoods.mock.calls[0][0]).metadata()).not.toHaveProperty('exif');
  });

  test.each([{ modelConsent: false }, { jpegBase64: btoa('not a photo') }])(
    'is refused with %j',
    async (fault) => {
      expect(await api.call(recogniseFoodPhoto, { ...photo, ...fault })).toMatchObject({
        code: 'invalid',
      });
      expect(nameFoods).not.toHaveBeenCalled();
    },
  );
});
