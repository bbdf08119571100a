import { expect, test } from 'vitest';
import { decodeWords, latinAlphabet } from './decode';

const DICTIONARY = [...'egl猫1.,，(（'];
const { alphabet, classes } = latinAlphabet(DICTIONARY.join('\r\n'));
const CLASSES = classes.map((index) => ['blank', ...DICTIONARY, ' '].at(index));

/** Each step lists its likelihoods. The blank gets the rest. */
function decode(...steps: Record<string, number>[]) {
  const rows = steps.map((step) => {
    const blank = Object.values(step).reduce((rest, likelihood) => rest - likelihood, 1);
    return CLASSES.map((name) => ({ blank, ...step })[name] ?? 0);
  });
  const planes = {
    data: new Float32Array(rows.flat()),
    width: CLASSES.length,
    height: steps.length,
  };
  return decodeWords(planes, alphabet, [...steps.keys()])
    .map((word) => word.map(({ character }) => character).join(''))
    .join(' ');
}

test.each([
  [
    'a letter over two steps is one, and a blank parts a double',
    'egg',
    [{ e: 1 }, { e: 1 }, { g: 1 }, {}, { g: 1 }],
  ],
  ['a faint letter between blanks is kept', 'leg', [{ l: 1 }, {}, { e: 0.05 }, {}, { g: 1 }]],
  ['a faint echo beside a letter is not', 'e', [{ l: 0.05 }, { e: 1 }]],
  ['a stop that may well be a comma is one', 'e,', [{ e: 1 }, { '.': 0.5, ',': 0.2 }]],
  ['a plain stop is not', 'e.', [{ e: 1 }, { '.': 0.7, ',': 0.1 }]],
  ['a faint digit is not', 'e', [{ e: 1 }, {}, { 1: 0.05 }]],
  ['a faint space parts words', 'e g', [{ e: 1 }, { ' ': 0.02 }, { ' ': 0.02 }, { g: 1 }]],
  [
    'full-width punctuation counts as Latin',
    '(e,',
    [{ '（': 0.9 }, { e: 1 }, { '，': 0.015, ',': 0.015 }],
  ],
  ['blanks and spaces alone are no text', '', [{}, { ' ': 0.9, l: 0.05 }, {}]],
])('%s', (_title, text, steps) => {
  expect(decode(...steps)).toBe(text);
});

test('the classes of other scripts are left out', () => {
  expect(CLASSES).toEqual(['blank', ...'egl1.,，(（ ']);
});
