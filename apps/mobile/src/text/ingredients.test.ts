import { findInIngredients } from '@pfs/core/food/findings';
import { expect, test } from 'vitest';
import { meaningFor, remarksOn } from './ingredients';

const dog = (petName, ingredient, ...sensitivities) => ({
  petName,
  findings: findInIngredients([ingredient], { species: 'dog', sensitivities }),
});

test('a row names each pet once', () => {
  const words = 'meat and animal derivatives (4% lamb)';
  expect(
    remarksOn([
      dog('Biscuit', words, 'chicken', 'lamb', 'beef'),
      dog('Rex', words, 'pork'),
      dog('Bo', words, 'pork'),
    ]),
  ).toEqual(['Lists lamb; may hide chicken or beef · Biscuit', 'May hide pork · Rex and Bo']);
});

test.each([
  ['natural flavor', /^It may hold a trace of chicken/],
  ['meat meal', /^It may include chicken/],
  ['chicken fat', /^It counts as chicken/],
  ['hydrolysed chicken', /Vets prescribe/],
  ['onion powder', /can poison Biscuit/],
  ['garlic', /^Garlic may harm Biscuit/],
])('what %j means for a dog that is sensitive to chicken', (words, meaning) => {
  expect(meaningFor(dog('Biscuit', words, 'chicken'))).toMatch(meaning);
});
