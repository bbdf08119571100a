import { expect, test } from 'vitest';
import { supplementTailOf } from './supplement-tail';

const tailOf = (list) => {
  const ingredients = list.split(' | ');
  return supplementTailOf(ingredients).map((position) => ingredients[position]);
};

test('the tail holds vitamins and minerals, and nothing that names a food or is unknown', () => {
  expect(
    tailOf(
      'lamb | calcium carbonate | rice | salt | zinc sulfate | kelp | vitamins (niacin, biotin) | vitamin E (from soy) | zinc zorblate | taurine | copper amino acid chelate',
    ),
  ).toEqual(['zinc sulfate', 'vitamins (niacin, biotin)', 'copper amino acid chelate']);
});

test('two are too few to fold', () => {
  expect(tailOf('lamb | rice | oats | vitamins | minerals')).toEqual([]);
});
