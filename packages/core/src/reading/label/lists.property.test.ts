import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CORPUS_TAGS } from '../../../test/label-corpus';
import { findInIngredients, subjectOf } from '../../food/findings';
import { holdsUnknownFood, isRecognised } from '../../vocabulary/mentions';
import { LANGUAGES, splitNames } from '../../vocabulary/terms/term';
import { isFood, TERMS } from '../../vocabulary/terms/terms';
import { tokenize } from '../../vocabulary/words/tokens';
import { readCorrectedIngredients, readLabel } from './read-label';

const SEPARATORS = [', ', ',', '; ', '. ', '\n', ',\n', ' • ', ' * ', ' - ', ' / ', ' | '];
const RUNS = { numRuns: 300 };

const separator = fc.constantFrom(...SEPARATORS);
const everyday = fc.constantFrom(
  ...`chicken|peas|pea protein|lamb meal|brown rice (4,5%)|wheat|maize gluten|dried egg|whey|soya|
    salmon oil|beef 20%|animal fat|poultry meal|cereals|oils and fats|minerals|natural flavour|
    vegetable oil|onion powder|sweet potato|oats (wheat-free)|free range turkey|no added sugar|
    vitamins (biotin, niacin)|duck (duck liver)|meat and animal derivatives|coconut oil`.split(
    /\|\s*/,
  ),
);
const foodsIn = (language) =>
  fc.constantFrom(
    ...Object.entries(TERMS)
      .filter(([id, { kind, mayHide }]) => isFood(id) && kind !== 'part' && !mayHide)
      .flatMap(([, term]) => splitNames(term[language])),
  );
const listOf = (item) => fc.array(item, { minLength: 2, maxLength: 6 });
const anyFood = fc.oneof(...LANGUAGES.map(foodsIn));

function isDoubted({ ingredients, doubts }) {
  return doubts.length > 0 || !ingredients.some(isRecognised) || ingredients.some(holdsUnknownFood);
}

function subjectsIn(items) {
  return findInIngredients(items, { species: 'cat', sensitivities: CORPUS_TAGS }).map(subjectOf);
}

/** "Rice" and "milk" spell another ingredient, which no reading of the print could tell. */
function spellOneName(first, second) {
  const words = (text) => tokenize(text).map(({ word }) => word);
  return words(`${first} ${second}`).join() !== [first, second].flatMap(words).join();
}

describe('for any list', () => {
  test('every word is recognised or raises a doubt', () => {
    const strange = fc.constantFrom('zorblax', 'kurczak', 'capybara', 'qzx', 'курица', 'Xqvt');
    const list = fc.array(everyday, { minLength: 2, maxLength: 14, size: 'max' });
    fc.assert(
      fc.property(
        list,
        strange,
        separator,
        fc.nat(),
        fc.boolean(),
        (items, word, mark, seed, isAlone) => {
          const at = seed % items.length;
          const withWord = items.map((item, index) =>
            index === at ? `${word}${isAlone ? mark : ' '}${item}` : item,
          );
          expect(
            isDoubted(readLabel(`Ingredients: rabbit${mark}${withWord.join(mark)}${mark}carrots.`)),
          ).toBe(true);
        },
      ),
      RUNS,
    );
  });

  test.each([
    ['everyday ingredients', listOf(everyday), () => false],
    ['any foods', fc.oneof(...LANGUAGES.map(foodsIn).map(listOf)), spellOneName],
  ])('of %s, losing a separator never turns a finding into clear', (_, list, isAmbiguous) => {
    fc.assert(
      fc.property(list, separator, fc.nat(), (items, mark, seed) => {
        const at = 1 + (seed % (items.length - 1));
        fc.pre(!isAmbiguous(items[at - 1], items[at]));
        const text = `rabbit${mark}${items.slice(0, at).join(mark)} ${items.slice(at).join(mark)}`;
        const { ingredients, alsoListed, namedElsewhere } = readLabel(`Ingredients: ${text}.`);
        expect(subjectsIn([...ingredients, ...alsoListed, ...namedElsewhere])).toEqual(
          expect.arrayContaining(subjectsIn(items)),
        );
      }),
      RUNS,
    );
  });

  test('any mix of lines and commas corrects it to the same ingredients', () => {
    const mark = fc.constantFrom('\n', ',\n', ', ', ',', ';\n', '\n\n', ' ,\n', '\r\n', '\n, ');
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.oneof(everyday, anyFood), mark)), (entries) => {
        expect(readCorrectedIngredients(entries.flat().join('')).ingredients).toEqual(
          entries.map(([item]) => item),
        );
      }),
      RUNS,
    );
  });
});
