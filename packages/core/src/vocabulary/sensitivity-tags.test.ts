import { expect, test } from 'vitest';
import {
  COMMON_TAGS,
  completeTag,
  GROUP_TAGS,
  isKnownTag,
  meaningOfTag,
  nearestKnownTag,
  tagsFor,
} from './sensitivity-tags';

test.each([
  ...COMMON_TAGS.dog,
  ...COMMON_TAGS.cat,
  ...GROUP_TAGS,
  'bi-products',
  'Eggs',
  "cow's milk",
  'Huhn',
  'beef/lamb',
  'chicken allergy',
  'lactose intolerant',
])('%j is known', (tag) => {
  expect(isKnownTag(tag)).toBe(true);
});

test.each([
  ['chiken', 'chicken'],
  ['Diary', 'dairy'],
  ['samon', 'salmon'],
  ['beaf', 'beef'],
  ['zorblax', null],
  ['???', null],
])('%j is unknown, and the nearest known tag is %j', (tag, nearest) => {
  expect(isKnownTag(tag)).toBe(false);
  expect(nearestKnownTag(tag)).toBe(nearest);
});

test.each([
  ['chicken fish', ['chicken', 'fish']],
  ['poultry beef grains', ['poultry', 'beef', 'grains']],
  ['wheat gluten', ['wheat']],
  ['dairy gluten', ['dairy', 'gluten']],
  ['tuna fish', ['tuna']],
  ['chicken liver', ['chicken']],
  ['fish oil', ['fish']],
  ['sweet potato', ['sweet potato']],
])('the tag %j means %j', (tag, ids) => {
  expect(meaningOfTag(tag).ids).toEqual(ids);
});

test.each([
  ['beef kurczak', ['kurczak']],
  ['beef tilapia', ['tilapia']],
  ['zorblax root', ['zorblax root']],
])('of the tag %j, %j is matched as a word', (tag, words) => {
  expect(meaningOfTag(tag).words).toEqual(words);
});

test('completions start a word of the name, the commonest allergens first', () => {
  expect(completeTag(' Ch')[0]).toBe('chicken');
  expect(completeTag('pota')).toEqual(['potato', 'sweet potato']);
  expect(completeTag('beet')).toEqual(['beet', 'beetroot', 'sugar beet']);
  expect(completeTag('')).toEqual([]);
});

test.each([
  ['chicken by-product meal', ['chicken', 'poultry', 'animal by-products']],
  ['Molkenpulver', ['dairy']],
  ['pea protein', ['pea', 'pulses']],
  ['corn gluten meal', ['corn', 'grains']],
  ['colour (Red 40)', ['red 40', 'colours']],
  ['barley grass', ['barley', 'grains']],
  ['zinc sulphate', []],
])('%j can be added as %j', (ingredient, tags) => {
  expect(tagsFor(ingredient)).toEqual(tags);
});
