import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withGathered } from '../../reading/scan/add-source';
import { labelOf } from '../../reading/scan/label';
import { scanSchema } from '../../reading/scan/scan';
import { OLD_BLANK_PRODUCT } from './format-1-foods';
import { upgradeScan } from './format-1-scans';

const upgraded = (old) => scanSchema.parse(upgradeScan(old));

test('a queued photo of part of a list still adds to the catalogue’s list', () => {
  const record = {
    createdAt: 0,
    petIds: [],
    origin: 'catalogue',
    barcode: '12345670',
    product: { ...OLD_BLANK_PRODUCT, ingredients: ['lamb', 'rice'], alsoListed: ['taurine'] },
    listing: { source: 'other-household', enteredOn: null, agreeingSources: 2, disagreeing: [] },
    photoIds: [],
    labelTexts: [],
    corrected: [],
    confirmed: false,
    saved: true,
  };
  const found = { alsoListed: ['taurine', 'chicken fat'], namedElsewhere: ['beef'] };
  const queued = {
    ...record,
    product: { ...record.product, ...found },
    photoIds: [randomUUID()],
    labelTexts: ['With beef\nIngredients: lamb, chicken fat,'],
  };

  expect(labelOf(withGathered(upgraded(record), upgraded(queued))).product).toMatchObject({
    ingredients: ['lamb', 'rice'],
    ...found,
  });
});
