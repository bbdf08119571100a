import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseListing, type Candidate } from './choose-listing';
import { listedProductSchema } from './listing';
import { BLANK_PRODUCT } from './product';

function candidate(ingredients: string[], { species = 'dog', ...fields } = {}): Candidate {
  return {
    source: 'other-household',
    product: { ...BLANK_PRODUCT, species, ingredients },
    recipe: ingredients.join(),
    enteredOn: '2027-01-01',
    sources: 1,
    ...fields,
  };
}

test('more sources outrank a newer entry, and the newer wins a tie', () => {
  const newer = candidate(['Lamb'], { enteredOn: '2027-02-01' });
  expect(chooseListing([newer, candidate(['Beef'], { sources: 2 })]).product.ingredients).toEqual([
    'Beef',
  ]);
  expect(chooseListing([candidate(['Beef']), newer]).product.ingredients).toEqual(['Lamb']);
});

test('another species disagrees, but an entry that names none does not', () => {
  const others = ['cat', null].map((species) => candidate(['Lamb'], { species }));
  const { listing } = chooseListing([candidate(['Lamb']), ...others]);
  expect(listing).toMatchObject({ agreeingSources: 1, disagreeing: [{ species: 'cat' }] });
});

test('every ingredient and species of every entry reaches the scan', () => {
  const entry = fc
    .tuple(
      fc.array(fc.stringMatching(/^[a-d]{1,2}$/), { minLength: 1 }),
      fc.constantFrom('dog', 'cat'),
      fc.nat(3),
    )
    .map(([ingredients, species, sources]) => candidate(ingredients, { species, sources }));
  const factsOf = (products) =>
    new Set(products.flatMap(({ species, ingredients }) => [species, ...ingredients]));
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1, maxLength: 30, size: 'max' }), (candidates) => {
      const { product, listing } = chooseListing(candidates);
      expect(factsOf([product, ...listing.disagreeing])).toEqual(
        factsOf(candidates.map((one) => one.product)),
      );
    }),
  );
});

test('a flood of entries keeps the answer small, and takes away its corroboration', () => {
  const flood = Array.from({ length: 2000 }, (_, index) => candidate([`Made-up filler ${index}`]));
  const listed = listedProductSchema.parse(
    chooseListing([candidate(['Lamb'], { sources: 2 }), ...flood]),
  );
  expect(JSON.stringify(listed).length).toBeLessThan(15_000);
  expect(listed.listing.agreeingSources).toBe(1);
});
