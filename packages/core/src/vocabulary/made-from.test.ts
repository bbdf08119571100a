import { expect, test } from 'vitest';
import { sourcesOf } from './made-from';

test('names each protein and grain once, in English', () => {
  const ingredients = [
    'Hühnerleber',
    'chicken fat',
    'Sprats',
    'whey',
    'maize gluten',
    'rice (wheat-free)',
    'carrots',
  ];
  expect(sourcesOf(ingredients)).toEqual({
    proteins: ['chicken', 'sprat', 'dairy'],
    grains: ['corn', 'rice'],
    vague: [],
  });
});

test('quotes the terms whose source is not given', () => {
  expect(sourcesOf(['Meat and animal derivatives (4% lamb)', 'Cereals', 'Minerals'])).toEqual({
    proteins: ['lamb'],
    grains: ['grains'],
    vague: ['Meat and animal derivatives (4% lamb)', 'Cereals'],
  });
});

test('a group is a source too', () => {
  expect(sourcesOf(['Ocean whitefish', 'fish meal', 'poultry fat', 'brown rice']).proteins).toEqual(
    ['white fish', 'fish', 'poultry'],
  );
});
