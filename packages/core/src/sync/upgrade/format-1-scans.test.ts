import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withGathered } from '../../reading/scan/add-source';
import { labelOf } from '../../reading/scan/label';
import { photoIdsIn, scanSchema } from '../../reading/scan/scan';
import { mergeCells } from '../cells';
import { toFields } from '../record-fields';
import { stampNew } from '../stamps';
import { upgradeCells } from './format-1';
import { upgradeQueuedScan } from './format-1-drafts';
import { OLD_BLANK_PRODUCT } from './format-1-foods';

const LISTED = {
  createdAt: 0,
  petIds: [],
  origin: 'catalogue',
  barcode: '12345670',
  product: { ...OLD_BLANK_PRODUCT, ingredients: ['lamb', 'rice'] },
  listing: { source: 'other-household', enteredOn: null, agreeingSources: 2, disagreeing: [] },
  photoIds: [],
  labelTexts: [],
  corrected: [],
  confirmed: false,
  saved: true,
};

const cellsOf = (old, stamp) => upgradeCells('scan', stampNew({}, old, stamp));
const withScrap = (item) => ({
  ...LISTED,
  product: { ...LISTED.product, alsoListed: [item] },
  photoIds: [randomUUID()],
  labelTexts: [`Ingredients: lamb, ${item},`],
});

test('two members’ unsent photos of one food both count', () => {
  const cells = mergeCells(cellsOf(withScrap('chicken fat'), 1), cellsOf(withScrap('egg'), 2));
  const scan = toFields('scan', cells);
  expect(labelOf(scan).product.alsoListed.toSorted()).toEqual(['chicken fat', 'egg']);
  expect(photoIdsIn(scan)).toHaveLength(2);
});

test.each([
  ['photo', withScrap('chicken fat')],
  [
    'typed line',
    {
      ...LISTED,
      product: { ...LISTED.product, namedElsewhere: ['beef'] },
      labelTexts: ['With beef'],
    },
  ],
])('a queued %s still adds to its finished scan', (_kind, scan) => {
  const queued = scanSchema.parse(upgradeQueuedScan({ step: 'parse-label', scan }).scan);
  const { ingredients, alsoListed, namedElsewhere } = scan.product;
  expect(labelOf(withGathered(toFields('scan', cellsOf(LISTED, 1)), queued)).product).toMatchObject(
    {
      ingredients,
      alsoListed,
      namedElsewhere,
    },
  );
});
