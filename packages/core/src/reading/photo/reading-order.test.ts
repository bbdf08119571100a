import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { paragraphsOf, setColumn, setLine, warp } from '../../../test/typeset';
import { rotate } from './geometry';

const LIST = [
  'Ingredients: lamb, brown rice,',
  'oats, dried beet pulp, salmon',
  'oil, linseed, peas, minerals,',
  'dried egg, yeast, carrots and',
  'spinach, chicory root, thyme.',
];
const FRENCH = [
  'Composition : agneau, riz',
  'brun, avoine, pulpe de',
  'betterave, huile de saumon,',
  'graines de lin, pois,',
  'levure, carottes.',
];
const twoColumns = [...setColumn(LIST), ...setColumn(FRENCH, 360)];

describe('columns', () => {
  test('one is read to its end before the next', () => {
    expect(paragraphsOf(twoColumns)).toEqual([LIST, FRENCH]);
  });

  test('a heading over both comes first, and a footer under both last', () => {
    const heading = 'A complete food for adult dogs of every breed, made with lamb';
    const footer = 'Keep in a cool dry place, and always give your dog fresh water';
    const lines = [setLine(footer, 0, 7), ...twoColumns, setLine(heading, 0, -1)];
    expect(paragraphsOf(lines).flat()).toEqual([heading, ...LIST, ...FRENCH, footer]);
  });

  test('lines that the recogniser read across a narrow gutter are cut there', () => {
    const lines = LIST.map((text, row) => setLine(`${text}\t${FRENCH[row]}`, 0, row, 300));
    expect(paragraphsOf(lines)).toEqual([LIST, FRENCH]);
  });

  test('a gutter no wider than a space is known by its long straight edge', () => {
    const texts = Array.from({ length: 9 }, (_, row) =>
      row % 2 ? 'egg, salmon, pea, barley, kelp,' : 'turkey, rye, millet, oats, cod,',
    );
    const lines = texts.map((text, row) => setLine(`${text} agneau,`, 0, row));
    expect(paragraphsOf(lines)).toEqual([texts, texts.map(() => 'agneau,')]);
  });

  test('a table under a list takes no word out of it', () => {
    const list = ['Ingredients: lamb, brown rice,', 'oats, peas.'];
    const names = setColumn(['Protein', 'Fat', 'Fibre', 'Ash', 'Moisture'], 0, 4);
    const figures = setColumn(['26%', '14%', '3%', '7%', '10%'], 235, 4);
    const advice = setColumn(['Refrigerated once, serve soon', 'after.'], 0, 2);
    expect(
      paragraphsOf([...setColumn(list), ...advice, ...names, ...figures])[0].slice(0, 2),
    ).toEqual(list);
  });

  test("words that happen to stand above another paragraph's gutter stay in their rows", () => {
    const list = ['lamb, rice, beef,', 'duck, corn, tuna,', 'pork, whey, sage,'];
    const between = ['oats, peas,', 'kelp, salt.'];
    const left = setColumn(Array(5).fill('cool, dry'), 0, 5);
    const right = setColumn(Array(5).fill('frais, sec'), 120, 5);
    const lines = [...setColumn([...list, ...between]), ...left, ...right];
    expect(paragraphsOf(lines)[0].slice(0, 3)).toEqual(list);
  });

  test('ordinary spaces that happen to line up are no gutter', () => {
    const texts = [
      'lamb, rice, beef,',
      'oats, peas,',
      'duck, corn, tuna,',
      'kelp, salt,',
      'pork, whey, sage,',
      'kale, hake, bran,',
      'milk, mint.',
    ];
    expect(paragraphsOf(setColumn(texts))).toEqual([texts]);
  });
});

describe('rows', () => {
  test('the halves of lines that glare broke are joined', () => {
    const lines = [
      setLine(LIST[0], 0, 0),
      ...setColumn(['oats, dried', 'oil, linseed,', 'dried egg,'], 0, 1),
      ...setColumn(['pulp, salmon', 'minerals,', 'carrots and'], 170, 1),
      setLine(LIST[4], 0, 4),
    ];
    expect(paragraphsOf(lines)).toEqual([
      [
        LIST[0],
        'oats, dried pulp, salmon',
        'oil, linseed, minerals,',
        'dried egg, carrots and',
        LIST[4],
      ],
    ]);
  });

  test('a long streak of glare is no gutter, since it wanders', () => {
    const rows = [1, 2, 3, 4, 5, 6];
    const halves = rows.flatMap((row) => [
      setLine('dried carrots,', 0, row),
      setLine('beef liver,', 150 + 9 * (row % 2), row),
    ]);
    expect(paragraphsOf([setLine(LIST[0], 0, 0), ...halves, setLine(LIST[4], 0, 7)])).toEqual([
      [LIST[0], ...rows.map(() => 'dried carrots, beef liver,'), LIST[4]],
    ]);
  });

  test('a table beside the list keeps each figure with its name', () => {
    const names = setColumn(['Crude protein', 'Fat', 'Crude fibre', 'Moisture'], 360);
    const figures = setColumn(['26.0% min', '14 %', '3,5% max', '10%'], 700);
    expect(paragraphsOf([...figures, ...names, ...setColumn(LIST)])).toEqual([
      LIST,
      ['Crude protein 26.0% min', 'Fat 14 %', 'Crude fibre 3,5% max', 'Moisture 10%'],
    ]);
  });

  test('a table seen at an angle keeps each figure with its name, though its rows fan out', () => {
    const names = [
      'Crude protein',
      'Fat content',
      'Crude fibre',
      'Crude ash',
      'Moisture',
      'Calcium',
    ];
    const table = [
      ...setColumn(names),
      ...setColumn(
        names.map((_, row) => `${row}.5%`),
        600,
      ),
    ];
    const below = [8, 14, 20].flatMap((row) => setColumn(LIST, 0, row));
    const fanned = warp([...table, ...below], ({ x, y }) => ({ x, y: (y - 400) * (1 + x / 8000) }));
    expect(paragraphsOf(fanned)[0]).toEqual(names.map((name, row) => `${name} ${row}.5%`));
  });

  test('a table with its names along the top keeps each figure under its name', () => {
    const cells = [
      ['Protein', '26%'],
      ['Fat', '14%'],
      ['Fibre', '3%'],
    ];
    expect(paragraphsOf(cells.flatMap((cell, index) => setColumn(cell, 200 * index)))).toEqual(
      cells,
    );
  });

  test('a weight printed beside the list is not taken into it', () => {
    expect(paragraphsOf([...setColumn(LIST), setLine('400 g', 500, 1)])).toEqual([LIST, ['400 g']]);
  });

  test('a line that was not seen leaves a break', () => {
    const closeSet = warp(setColumn(LIST), ({ x, y }) => ({ x, y: y * 0.9 }));
    expect(paragraphsOf(closeSet.toSpliced(2, 1))).toEqual([LIST.slice(0, 2), LIST.slice(3)]);
  });
});

test('lines that sag round a tin by more than their height keep their order', () => {
  const curved = warp(twoColumns, ({ x, y }) => ({ x, y: y - (x - 300) ** 2 / 1500 }));
  expect(paragraphsOf(curved)).toEqual([LIST, FRENCH]);
});

test('print that runs up the side of the pack comes after the rest', () => {
  const side = warp([setLine('Batch 42', -100, -1)], (point) => rotate(point, -Math.PI / 2));
  expect(paragraphsOf([...side, ...setColumn(LIST)])).toEqual([LIST, ['Batch 42']]);
});

test('the order is the same at any angle, whatever order the lines come in', () => {
  const shuffled = fc.shuffledSubarray(twoColumns, { minLength: twoColumns.length });
  fc.assert(
    fc.property(shuffled, fc.integer({ min: 0, max: 359 }), (lines, degrees) => {
      const turned = warp(lines, (point) => rotate(point, (degrees * Math.PI) / 180));
      expect(paragraphsOf(turned)).toEqual([LIST, FRENCH]);
    }),
  );
});

test('every word comes out once, however the lines lie', () => {
  const anyLine = fc
    .tuple(
      fc.constantFrom(...LIST, '26%', 'a', 'Fat\t14%'),
      fc.nat(400),
      fc.nat(40),
      fc.constantFrom(0, 0, 0.1, 1.5, 3),
    )
    .map(
      ([text, x, quarterRow, angle]) =>
        warp([setLine(text, x, quarterRow / 4, 90)], (point) => rotate(point, angle))[0],
    );
  const wordsOf = (texts) => texts.flatMap((text) => text.split(' ')).sort();
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 30, size: 'max' }), (lines) => {
      expect(wordsOf(paragraphsOf(lines).flat())).toEqual(wordsOf(lines.map(({ text }) => text)));
    }),
  );
});

test('a ragged paragraph is never cut', () => {
  const line = fc.array(fc.constantFrom('egg,', 'beef,', 'dried', 'salmon', 'chicken,'), {
    minLength: 1,
    maxLength: 7,
  });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 25, size: 'max' }), (rows) => {
      const texts = rows.map((words) => words.join(' '));
      expect(paragraphsOf(setColumn(texts))).toEqual([texts]);
    }),
  );
});

test('a word that two overlapping runs both read appears once', () => {
  const lines = [setLine('Ingredients: dried', 0, 0), setLine('dried duck, rice', 125, 0)];
  expect(paragraphsOf(lines)).toEqual([['Ingredients: dried duck, rice']]);
});

test('widely set rows of capitals are one paragraph, unless there is room for another between', () => {
  const rowsAt = (step) => [setLine('DUCK, BROWN RICE,', 0, 0), setLine('PEAS, SALT.', 0, step)];
  expect(paragraphsOf(rowsAt(2))).toHaveLength(1);
  expect(paragraphsOf(rowsAt(2.5))).toHaveLength(2);
});

test('the last word of a loosely justified row stays in it, with no whole line near', () => {
  const lines = [
    setLine('Rice,', 0, 0),
    setLine('buckwheat,', 100, 0),
    setLine('duck,', 250, 0),
    setLine('peas, oats and salt.', 0, 1),
  ];
  expect(paragraphsOf(lines)).toEqual([['Rice, buckwheat, duck,', 'peas, oats and salt.']]);
});
