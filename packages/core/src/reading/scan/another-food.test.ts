import { expect, test } from 'vitest';
import { readLabel } from '../label/read-label';
import { looksLikeAnotherFood } from './another-food';

const read = (text) => readLabel(text, { fromPhoto: true });
const KNOWN = read(
  'Complete food for dogs\nIngredients: lamb, rice, peas, barley, linseed, salt.\nCrude protein 24%, crude fat 14%',
);

test.each([
  ['Ingredients: salmon, potato, lentils, carrots, salt.', true],
  ['Ingredients: chicken, rice, peas, barley, linseed, salt.', true],
  ['Complete food for cats', true],
  ['Crude protein 9%, crude fat 5%', true],
  ['Zusammensetzung: Lamm, Reis, Erbsen, Gerste, Leinsamen, Salz.', false],
  ['peas, barley, linseed, salt.', false],
  ['Crude protein 24%, crude fat 14%, moisture 10%', false],
  ['Made with real lamb', false],
])('a photo of %j looks like another food: %s', (text, expected) => {
  expect(looksLikeAnotherFood(KNOWN, read(text))).toBe(expected);
});
