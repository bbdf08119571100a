import { expect, test } from 'vitest';
import { reasonText, wordReason } from './verdicts';

const LISTS = { code: 'lists', level: 'avoid', tag: 'chicken', quote: 'Chicken Fat', position: 10 };

test('a reason names the tag in bold and quotes the label', () => {
  expect(wordReason(LISTS)).toEqual({
    before: 'Lists ',
    bold: 'chicken',
    after: ': “Chicken Fat” (11th ingredient)',
  });
});

test.each(['1st', '2nd', '3rd', '4th', '12th', '21st', '113th'])(
  'counts to the %s ingredient',
  (ordinal) => {
    expect(reasonText({ ...LISTS, position: parseInt(ordinal) - 1 })).toContain(
      `(${ordinal} ingredient)`,
    );
  },
);

test.each([
  [
    { ...LISTS, position: null, hydrolysed: true },
    'Lists chicken: “Chicken Fat”. Vets prescribe some hydrolysed diets, so ask yours.',
  ],
  [
    { ...LISTS, position: null, from: 'other-entry' },
    'Another catalogue entry lists chicken: “Chicken Fat”',
  ],
  [
    { code: 'wrong-species', madeFor: 'dog', from: 'other-entry' },
    'Another catalogue entry says it is made for dogs',
  ],
  [
    { code: 'toxic', level: 'avoid', toxin: 'onion', species: 'cat', quote: 'ui', position: null },
    'Lists onion, toxic to cats: “ui”',
  ],
])('words %j', (reason, text) => {
  expect(reasonText(reason)).toBe(text);
});
