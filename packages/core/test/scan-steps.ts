import { randomUUID } from 'node:crypto';
import { BLANK_PRODUCT } from '../src/food/product';
import {
  addCatalogueEntry,
  addModelAnswer,
  addPhoto,
  addTypedLabel,
  NO_PRINT,
} from '../src/reading/scan/add-source';
import {
  confirmScan,
  correctFields,
  correctList,
  vouchForWholeList,
} from '../src/reading/scan/corrections';
import { labelOf } from '../src/reading/scan/label';
import { newScan } from '../src/reading/scan/scan';

const mark = () => ({ id: randomUUID(), at: 0 });

function listingOf({ disagreeing = [], ...listing }) {
  const rivals = disagreeing.map((rival) => ({ ...BLANK_PRODUCT, ...rival }));
  return {
    source: 'other-household',
    enteredOn: null,
    agreeingSources: 1,
    ...listing,
    disagreeing: rivals,
  };
}

// What can happen to a scan. Each gives a function from the scan before to the scan after.
export const photo = (text) => (scan) =>
  addPhoto(scan, { photoId: randomUUID(), print: { ...NO_PRINT, text }, showsFood: false }, 0);
export const typing = (text) => (scan) => addTypedLabel(scan, text, mark());
export const entry =
  (product, listing = {}) =>
  (scan) =>
    addCatalogueEntry(
      scan,
      { product: { ...BLANK_PRODUCT, ...product }, listing: listingOf(listing) },
      0,
    );
export const model = (product) => (scan) =>
  addModelAnswer(scan, { ...BLANK_PRODUCT, ...product }, mark());
export const setting = (fields) => (scan) => correctFields(scan, fields);
export const listing = (change) => (scan) =>
  correctList(scan, { ingredients: change(labelOf(scan).product.ingredients) }, mark());
export const mending = (wrong, right) =>
  listing((items) => items.map((item) => (item === wrong ? right : item)));
export const adding = (item) => listing((items) => [...items, item]);
export const ticking = (scan) =>
  vouchForWholeList(scan, labelOf(scan).product.namedElsewhere, mark());
export const confirming =
  (answer = {}) =>
  (scan) =>
    confirmScan(scan, listingOf({ source: 'own-household', ...answer }), 0);

export function scanAfter(...steps) {
  return steps.reduce((scan, step) => step(scan), newScan({ createdAt: 0, petIds: [] }));
}
