import { expect, test } from 'vitest';
import { relativesOf } from './relatives';
import { meaningOfTag, nearestKnownTag } from './sensitivity-tags';
import { isNotFood, limitsMeantBy } from './tag-kinds';

test.each(['pollen', 'Grass pollen', 'house dust mites', 'flea allergy', 'Hausstaubmilben'])(
  '%j is no food, and means nothing on a label',
  (tag) => {
    expect(isNotFood(tag)).toBe(true);
    expect(meaningOfTag(tag)).toEqual({ ids: [], assortedIds: [], words: [] });
  },
);

test.each([
  'chicken',
  'grass-fed beef',
  'tree nuts',
  'bee pollen',
  'pollen kurczak',
  'allergy',
  '',
])('%j may be a food', (tag) => {
  expect(isNotFood(tag)).toBe(false);
});

test('a food that shares a tag with pollen or an illness still counts', () => {
  expect(meaningOfTag('pollen, beef')).toEqual({ ids: ['beef'], assortedIds: [], words: [] });
  expect(meaningOfTag('pancreatitis from pork').ids).toEqual(['pork']);
});

test.each([
  ['Kidney disease', ['phosphorus', 'protein', 'sodium']],
  ['Niereninsuffizienz', ['phosphorus', 'protein', 'sodium']],
  ['pancreatitis', ['fat']],
  ['diabetic', ['carbohydrate']],
  ['heart murmur', ['sodium']],
  ['arthritis', []],
  ['low-fat diet', ['fat']],
  ['carbs', ['carbohydrate']],
  ['Phosphorus and salt', ['phosphorus', 'sodium']],
  ['kidney', null],
  ['kidney beans', null],
  ['chicken fat', null],
  ['pea protein', null],
  ['beef problems', null],
  ['', null],
])('%j points to the limits %j', (tag, limits) => {
  expect(limitsMeantBy(tag)).toEqual(limits);
});

test.each(['kidney disease', 'heart failure', 'liver shunt', 'sensitive stomach'])(
  '%j neither means nor offers offal',
  (tag) => {
    expect(meaningOfTag(tag)).toEqual({ ids: [], assortedIds: [], words: [tag] });
    expect(nearestKnownTag(tag)).toBeNull();
  },
);

test('close relatives are the rest of a family', () => {
  expect(relativesOf('Huhn')).toContain('turkey');
  expect(relativesOf('beef/lamb')).toEqual(['buffalo', 'goat']);
  expect(relativesOf('poultry')).toEqual([]);
  expect(relativesOf('rice')).toEqual([]);
});
