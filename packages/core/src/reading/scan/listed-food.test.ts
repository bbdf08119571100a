import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodWith } from '../../../test/sample-foods';
import { BLANK_PRODUCT } from '../../food/product';
import { traitsAgainst, traitsOf } from '../../food/traits';
import { checkTag } from '../../food/verdict';
import { foodOfListed } from './listed-food';

test('where the catalogue’s index says that a food fits, the device finds nothing in it', () => {
  const item = fc.constantFrom('lamb', 'rice', 'salt', 'whey', 'animal fat', 'capybara liver');
  const product = fc
    .record({
      name: fc.constantFrom(null, 'Dinner', 'Beef dinner'),
      ingredients: fc.array(item, { minLength: 1, maxLength: 2 }),
      alsoListed: fc.array(item, { maxLength: 1 }),
      namedElsewhere: fc.subarray(['cheese']),
    })
    .map((fields) => ({ ...BLANK_PRODUCT, ...fields }));

  fc.assert(
    fc.property(
      product,
      fc.array(product, { maxLength: 1 }),
      fc.constantFrom('beef', 'dairy', 'wheat'),
      (shown, disagreeing, tag) => {
        const listing = {
          source: 'other-household',
          enteredOn: null,
          agreeingSources: 2,
          disagreeing,
        };
        const result = { barcode: '4006381333931', product: shown, listing };
        const against = traitsAgainst({ species: 'dog', sensitivities: [tag] });
        fc.pre(!traitsOf(result).some((trait) => against.includes(trait)));
        expect(checkTag(foodOfListed(result), tag, 'dog')).toBe('not-listed');
      },
    ),
  );
});

test('the household’s own label of a barcode counts, and so does the catalogue’s', () => {
  const barcode = '4006381333931';
  const product = { ...BLANK_PRODUCT, ingredients: ['lamb', 'wheat'] };
  const listing = {
    source: 'other-household',
    enteredOn: null,
    agreeingSources: 2,
    disagreeing: [],
  };
  const food = foodOfListed({ barcode, product, listing }, [
    foodWith({ ingredients: ['egg'] }, { barcode: '96385074' }),
    foodWith({ ingredients: ['lamb', 'beef'] }, { barcode }),
  ]);
  expect(['beef', 'wheat', 'egg'].map((tag) => checkTag(food, tag, 'dog'))).toMatchObject([
    { level: 'avoid' },
    { level: 'avoid' },
    'not-listed',
  ]);
});
