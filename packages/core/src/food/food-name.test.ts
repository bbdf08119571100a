import { expect, test } from 'vitest';
import { foodName } from './food-name';
import { BLANK_PRODUCT, type Product } from './product';

test.each<[Partial<Product>, string]>([
  [{ brand: 'Sample Kitchen', name: 'Lamb & Rice' }, 'Sample Kitchen Lamb & Rice'],
  [{ brand: 'Sample Kitchen', name: 'SAMPLE KITCHEN Lamb' }, 'SAMPLE KITCHEN Lamb'],
  [{ ingredients: ['Fresh Lamb (26%)', 'Rice'] }, 'Food with lamb'],
  [{ ingredients: ['35 % Rind (Lunge, Herz)'] }, 'Food with beef'],
  [{ ingredients: ['Manzo', 'Fegato di pollo', 'Tonno'] }, 'Food with beef and chicken'],
  [{ ingredients: ['Fleischbrühe (30 %)', 'Reis'] }, 'Food with Fleischbrühe'],
  [{}, 'Unnamed food'],
])('%j is called "%s"', (product, name) => {
  expect(foodName({ ...BLANK_PRODUCT, ...product })).toBe(name);
});
