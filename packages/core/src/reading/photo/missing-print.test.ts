import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { photograph, printLabel, SHEET } from '../../../test/photograph';
import { photoPrintSchema } from './photo-print';
import { missingPlaces, readPhotos } from './read-photos';

const ITEMS =
  `Lamb, Brown Rice, Oats, Dried Beet Pulp, Sunflower Oil, Linseed, Peas, Egg, Carrots, Barley,
  Chicory Root, Potassium Chloride, Salt, Spinach, Taurine, Zinc Sulfate, Dried Kelp, Rosemary Extract`.split(
    /,\s+/,
  );
const ANALYSIS = 'Analytical constituents: protein 24%, fat 12%, fibre 3%, moisture 9%.';
const labelOf = (items) => [`Ingredients: ${items.join(', ')}.`, ANALYSIS];

const anyLabel = (...aligns) =>
  fc
    .record({
      items: fc.shuffledSubarray(ITEMS, { minLength: 14 }),
      width: fc.integer({ min: 380, max: 560 }),
      align: fc.constantFrom(...aligns),
      degrees: fc.integer({ min: -12, max: 12 }),
    })
    .map(({ items, degrees, ...setting }) => {
      const words = printLabel(labelOf(items), setting);
      const list = words.slice(1, 1 + items.join(' ').split(' ').length);
      return { items, degrees, words, list };
    });
const ANY_LABEL = anyLabel('left', 'justified', 'centred');

const without = (words, ...hidden) => words.filter((word) => !hidden.includes(word));
const doubtsOf = (...prints) => readPhotos(prints).doubts;
const endsRow = (words, word) => words[words.indexOf(word) + 1].y !== word.y;

const WORDS = printLabel(labelOf(ITEMS), { width: 500 });
const word = (text) => WORDS.find((other) => other.text === text);

describe('an intact list is not doubted', () => {
  test('however it is set and tilted', () => {
    fc.assert(
      fc.property(ANY_LABEL, ({ items, words, degrees }) => {
        expect(readPhotos([photograph(words, { degrees })])).toMatchObject({
          ingredients: items,
          doubts: [],
        });
      }),
    );
  });

  test.each([
    ['under a heading without a colon', ['INGREDIENTS', `${ITEMS.join(', ')}.`, ANALYSIS]],
    ['without a full stop', ['Ingredients: Lamb, Peas', ANALYSIS]],
    ['with one ingredient on each row', ['Ingredients:', ...ITEMS, ANALYSIS]],
  ])('%s', (_, paragraphs) => {
    expect(doubtsOf(photograph(printLabel(paragraphs, { width: 500 })))).toEqual([]);
  });

  test('in a picture that is trimmed to the print', () => {
    const words = printLabel(labelOf(ITEMS), { width: 400, align: 'justified' });
    expect(doubtsOf(photograph(words, { frame: { ...SHEET, x: -2, width: 404 } }))).toEqual([]);
  });

  test('in two centred rows', () => {
    const list = `Ingredients: ${ITEMS.slice(0, 7).join(', ')}.`;
    expect(doubtsOf(photograph(printLabel([list], { width: 500, align: 'centred' })))).toEqual([]);
  });

  test('on a tin that shows all of it', () => {
    expect(doubtsOf(photograph(WORDS, { tin: { middle: 250, radius: 320 } }))).toEqual([]);
  });
});

describe('missing print is noticed', () => {
  test('for any covered word before the end of its row', () => {
    fc.assert(
      fc.property(ANY_LABEL, fc.nat(), ({ words, list, degrees }, pick) => {
        const inner = list.filter((other) => !endsRow(words, other));
        const print = photograph(without(words, inner[pick % inner.length]), { degrees });
        expect(doubtsOf(photoPrintSchema.parse(print))).toContain('missing-print');
      }),
    );
  });

  test.each(['justified', 'centred'])('at the end of a %s row', (align) => {
    const words = printLabel(labelOf(ITEMS), { width: 420, align });
    const rowEnds = words.slice(0, ITEMS.length).filter((other) => endsRow(words, other));
    expect(rowEnds.map((end) => doubtsOf(photograph(without(words, end))))).toEqual(
      Array(3).fill(['missing-print']),
    );
  });

  test('at the end of a ragged row that had room for the next word', () => {
    const underThumb = WORDS.filter(({ x, y }) => y === word('Egg,').y && x >= word('Egg,').x);
    expect(doubtsOf(photograph(without(WORDS, ...underThumb)))).toEqual(['missing-print']);
  });

  test('after the end of a share that opens a row', () => {
    const list = [
      'Lamb, Brown Rice, Oats, Duck (4',
      '%), Egg, Carrots, Barley, Linseed, Dried Kelp.',
    ];
    const words = printLabel([`Ingredients: ${list[0]}`, list[1]], { width: 500 });
    const egg = words.find(({ text }) => text === 'Egg,');
    expect(doubtsOf(photograph(words))).toEqual([]);
    expect(doubtsOf(photograph(without(words, egg)))).toEqual(['missing-print']);
  });

  test("before a last row that holds only the covered food's share", () => {
    const rows = [
      'Ingredients: Lamb, Brown Rice, Oats, Peas,',
      'Carrots, Barley, Dried Kelp, Salt, Anchovies',
      '(2%).',
    ];
    const words = printLabel(rows, { width: 500 });
    const fish = words.find(({ text }) => text === 'Anchovies');
    expect(doubtsOf(photograph(words))).toEqual([]);
    expect(doubtsOf(photograph(without(words, fish)))).toContain('missing-print');
  });

  test('where rows run out of the picture', () => {
    expect(doubtsOf(photograph(WORDS, { frame: { ...SHEET, width: 370 - SHEET.x } }))).toContain(
      'missing-print',
    );
  });

  test('where the edge cuts rows that start unevenly, and happens to break no word', () => {
    const words = printLabel(labelOf(ITEMS), { width: 400 });
    const endOfRow = ({ y }) =>
      Math.max(...words.filter((other) => other.y === y).map(({ x, width }) => x + width));
    const cut = words.map((each) => ({ ...each, x: each.x + 400 - endOfRow(each) }));
    const { gaps } = photograph(cut, { frame: { ...SHEET, width: 402 - SHEET.x } });
    expect(gaps.map(({ sign }) => sign)).toContain('edge');
  });

  test('where rows go round a tin', () => {
    expect(doubtsOf(photograph(WORDS, { tin: { middle: 100, radius: 230 } }))).toContain(
      'missing-print',
    );
  });

  test('in the list alone', () => {
    const print = photograph(without(WORDS, word('12%,')));
    expect(print.gaps).toHaveLength(1);
    expect(doubtsOf(print)).toEqual([]);
  });

  test('and placed on the photo', () => {
    const egg = word('Egg,');
    const [[place, ...others]] = missingPlaces([photograph(without(WORDS, egg))]);
    expect(others).toEqual([]);
    expect(SHEET.x + (place.x + place.width / 2) * SHEET.width).toBeCloseTo(
      egg.x + egg.width / 2,
      -1,
    );
    expect(SHEET.y + (place.y + place.height / 2) * SHEET.height).toBeCloseTo(
      egg.y + egg.height / 2,
      -1,
    );
  });
});

describe('another photo', () => {
  const glare = photograph(without(WORDS, word('Egg,')));

  test('with glare elsewhere completes the list', () => {
    fc.assert(
      fc.property(ANY_LABEL, fc.nat(), fc.nat(), ({ items, words, list, degrees }, ...picks) => {
        const [first, second] = picks.map((pick) => pick % list.length);
        fc.pre(Math.abs(first - second) > 2);
        const prints = [
          photograph(without(words, list[first]), { degrees }),
          photograph(without(words, list[second])),
        ];
        expect(readPhotos(prints)).toMatchObject({ ingredients: items, doubts: [] });
      }),
    );
  });

  test('of just that part completes the list, in either order', () => {
    const closeUp = photograph(WORDS, { frame: { ...SHEET, x: word('Egg,').x - 130, width: 300 } });
    expect(readPhotos([glare, closeUp])).toMatchObject({ ingredients: ITEMS, doubts: [] });
    expect(readPhotos([closeUp, glare])).toMatchObject({ ingredients: ITEMS, doubts: [] });
  });

  test('that misses the same word, or shows another part, lifts no doubt', () => {
    expect(doubtsOf(glare, glare)).toEqual(['missing-print']);
    expect(doubtsOf(glare, photograph(printLabel([ANALYSIS], { width: 500 })))).toEqual([
      'missing-print',
    ]);
  });

  test('never lifts a doubt without supplying the word', () => {
    fc.assert(
      fc.property(
        ANY_LABEL,
        fc.nat(),
        fc.integer({ min: -50, max: 300 }),
        ({ words, list }, pick, x) => {
          const seen = without(words, list[pick % list.length]);
          const [first, second] = [
            photograph(seen),
            photograph(seen, { frame: { ...SHEET, x, width: 330 } }),
          ];
          fc.pre(doubtsOf(first).includes('missing-print'));
          expect(doubtsOf(first, second)).not.toEqual([]);
        },
      ),
    );
  });
});
