import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isKnownTag } from '../vocabulary/sensitivity-tags';
import { allNames } from '../vocabulary/terms/term';
import { TERMS } from '../vocabulary/terms/terms';
import { BLANK_PRODUCT } from './product';
import { findsNothingIn, traitsAgainst, traitsOf } from './traits';

const listed = (fields) => ({
  product: { ...BLANK_PRODUCT, ...fields },
  listing: { disagreeing: [] },
});
const against = (food, pet) => traitsOf(food).filter((trait) => traitsAgainst(pet).includes(trait));

test('a food has a trait against a pet exactly when the rules find something in it', () => {
  const name = fc.constantFrom(
    ...Object.values(TERMS).flatMap((term) => allNames(term).slice(0, 1)),
  );
  const ingredient = fc
    .tuple(fc.constantFrom('', 'traces of ', 'dried '), name, fc.constantFrom('', ' fat', ' liver'))
    .map((words) => words.join(''));
  const pet = fc.record({
    species: fc.constantFrom('dog', 'cat'),
    sensitivities: fc.array(fc.constantFrom(...Object.keys(TERMS).filter(isKnownTag))),
  });
  fc.assert(
    fc.property(fc.array(ingredient, { maxLength: 4 }), pet, (alsoListed, eater) => {
      const food = listed({ ingredients: ['salt'], alsoListed });
      expect(against(food, eater).length === 0).toBe(findsNothingIn(food, eater));
    }),
  );
});

test.each([
  [{ ingredients: ['lamb'], doubts: ['cut-off'] }, 'doubted'],
  [{ ingredients: ['lamb', 'capybara'] }, 'unknown'],
  [{ ingredients: ['lamb'], species: 'cat' }, 'for_cat'],
])('%j does not fit a dog that is sensitive to beef', (fields, trait) => {
  expect(against(listed(fields), { species: 'dog', sensitivities: ['beef'] })).toEqual([trait]);
});
