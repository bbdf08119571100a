import { expect, test } from 'vitest';
import { scannedFood, VENISON } from '../../test/trial-records';
import { namedFood } from './food';
import { foodNamed, isSameFood } from './same-food';

const VAGUE = ['Meat and animal derivatives', 'Cereals'];

test.each([
  ['a corrected scan', VENISON, scannedFood('Renamed', ['Deer'], VENISON.scanId), true],
  [
    'a second scan of the pack',
    VENISON,
    scannedFood(null, ['VENISON', 'potatoes.'], 'other'),
    true,
  ],
  ['its name, typed', VENISON, namedFood(' venison  KIBBLE'), true],
  ['a name typed two ways', namedFood('Vet’s Pâté z/d'), namedFood('vets pate ZD'), true],
  [
    'another recipe of that name',
    VENISON,
    scannedFood(VENISON.product.name, ['Chicken'], 'other'),
    false,
  ],
  [
    'a list with one more item',
    VENISON,
    scannedFood('Other', [...VENISON.product.ingredients, 'Egg']),
    false,
  ],
  ['lists a letter apart', scannedFood('One', ['Beet']), scannedFood('Two', ['Beef']), false],
  [
    'one barcode',
    { ...VENISON, barcode: '12345670' },
    { ...scannedFood('Other', ['Deer']), barcode: '12345670' },
    true,
  ],
  [
    'a name with its brand',
    VENISON,
    scannedFood('Acme Venison Kibble', VENISON.product.ingredients),
    true,
  ],
  [
    'equal lists whose names disagree',
    VENISON,
    scannedFood('Venison stew', VENISON.product.ingredients),
    false,
  ],
  [
    'two flavours with one vague list',
    scannedFood('Chunks with Lamb', VAGUE),
    scannedFood('Chunks with Chicken', VAGUE),
    false,
  ],
  [
    'unnamed scans with one vague list',
    scannedFood(null, VAGUE, 'a'),
    scannedFood(null, VAGUE, 'b'),
    false,
  ],
  ['a longer name', VENISON, namedFood('Venison kibble and cheese'), false],
  [
    'two unread photos',
    scannedFood('Unnamed food', [], 'a'),
    scannedFood('Unnamed food', [], 'b'),
    false,
  ],
  ['names without letters', namedFood('🧀'), namedFood('🥕'), false],
])('same food, %s', (_case, first, second, same) => {
  expect([isSameFood(first, second), isSameFood(second, first)]).toEqual([same, same]);
});

test('a typed name is the known food of that name, and all its namesakes are checked', () => {
  const namesake = scannedFood('Venison Kibble', ['Venison', 'Chicken fat'], 'other');
  const rescan = { ...VENISON, scanId: 'again' };
  expect(foodNamed('venison kibble', [namedFood('Venison kibble'), VENISON, rescan])).toBe(VENISON);
  expect(foodNamed('venison kibble', [VENISON, namesake])).toMatchObject({
    scanId: null,
    otherLists: [...VENISON.product.ingredients, 'Chicken fat'],
  });
  expect(foodNamed('Cheese', [VENISON])).toEqual(namedFood('Cheese'));
});
