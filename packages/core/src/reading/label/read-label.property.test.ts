import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { levelFor, US_LABEL } from '../../../test/labels';
import { productSchema } from '../../food/product';
import { readLabel } from './read-label';

describe('for any label', () => {
  const scrap = fc.oneof(
    fc.constantFrom(...US_LABEL.split(/\b/)),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const ingredient = fc.constantFrom(
    'lamb',
    'brown rice (4,5%)',
    'animal fat',
    'sweet potato',
    'oats (wheat-free)',
    'no added sugar',
    'Vitamin A 1500 IU',
    'protein 5%',
    'crude fibre 2%',
    'minerals (zinc',
    'xqzt',
    'food for your dog',
    'additives',
    '90 kcal/100 g',
  );
  const list = fc.array(ingredient, { maxLength: 6 });

  test('reading gives a valid product', () => {
    fc.assert(
      fc.property(fc.array(scrap, { size: 'medium' }), fc.boolean(), (scraps, fromPhoto) => {
        expect(
          productSchema.safeParse(readLabel(scraps.join(''), { fromPhoto })).error,
        ).toBeUndefined();
      }),
    );
  });

  test('case and spacing do not change the verdict', () => {
    fc.assert(
      fc.property(
        list,
        fc.constantFrom('lamb', 'beef', 'wheat'),
        fc.constantFrom('  ', '\t', '\u00a0'),
        (items, tag, space) => {
          const text = `Ingredients: ${items.join(', ')}.`;
          expect(levelFor(tag, text.toUpperCase().replaceAll(' ', space))).toBe(
            levelFor(tag, text),
          );
        },
      ),
    );
  });

  test('adding ingredients never lifts an Avoid', () => {
    fc.assert(
      fc.property(list, list, (before, after) => {
        const text = `Ingredients: ${[...before, 'chicken fat', ...after].join(', ')}.`;
        expect(levelFor('chicken', text)).toBe('avoid');
      }),
    );
  });
});
