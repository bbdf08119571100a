import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { samplePet } from '../../../test/sample-records';
import {
  adding,
  confirming,
  entry,
  listing,
  mending,
  model,
  photo,
  scanAfter,
  setting,
  ticking,
  typing,
} from '../../../test/scan-steps';
import { allListed } from '../../food/product';
import { judgeFood } from '../../food/verdict';
import { removeSource } from './corrections';
import { foodOfScan, labelOf } from './label';

const LIST = 'Ingredients: lamb, rice, peas, salt.';
const TOP =
  'Complete food for adult dogs\nIngredients: lamb, brown rice, barley, sweet potato, bcet pulp,';
const REST = 'barley, sweet potato, bcet pulp, chicken fat, linseed, salt.';
const ANALYSIS =
  'Guaranteed Analysis: Crude Protein 25%, Crude Fat 14%, Moisture 10%. 3500 kcal/kg';
const SUPPER = {
  name: 'Supper',
  ingredients: ['chicken', 'oats'],
  proteinPct: 24,
  kcalPerKg: 3600,
};
const LAMB = { ...SUPPER, ingredients: ['lamb', 'oats'] };

const label = (...steps) => labelOf(scanAfter(...steps));
const dropping = (index) => (scan) => removeSource(scan, scan.sources[index].id);

function verdict(...steps) {
  const dog = samplePet({ species: 'dog', sensitivities: ['chicken'] });
  const { level, reasons } = judgeFood(foodOfScan('', scanAfter(...steps)), dog, '2027-01-07');
  return [
    level,
    ...reasons.filter((reason) => reason.level === level).map(({ code }) => code),
  ].join(' ');
}

describe('evidence only adds', () => {
  test('a list photographed in parts keeps its corrections, its end and its tick', () => {
    const steps = [
      photo(TOP),
      mending('bcet pulp', 'beet pulp'),
      photo(REST),
      ticking,
      photo(ANALYSIS),
    ];
    expect(label(...steps).product).toMatchObject({
      ingredients: [
        'lamb',
        'brown rice',
        'barley',
        'sweet potato',
        'beet pulp',
        'chicken fat',
        'linseed',
        'salt',
      ],
      proteinPct: 25,
      doubts: [],
    });
  });

  test.each([
    ['a photo', photo('Ingredients: chicken, liver, rice, peas, oats, barley, carrots, yeast.')],
    [
      'an entry',
      entry({
        ingredients: ['chicken', 'liver', 'rice', 'peas', 'oats', 'barley', 'carrots', 'yeast'],
      }),
    ],
  ])('typing the end of a list adds to what %s gave', (_case, first) => {
    const { product } = label(first, setting({ fatPct: 5 }), typing('guar gum, salt, taurine'));
    expect([product.ingredients[0], product.ingredients.at(-1), product.fatPct]).toEqual([
      'chicken',
      'taurine',
      5,
    ]);
  });

  test.each([
    ['the pack’s own list', [entry(SUPPER), photo(LIST)]],
    ['a cut-off photo', [entry(SUPPER), photo('Ingredients: oats, barley, peas (dried,')]],
    [
      'a photo of the feeding guide',
      [entry(LAMB, { disagreeing: [SUPPER] }), photo('Feeding guide: 200 g a day')],
    ],
    ['a newer entry', [entry(SUPPER), entry(LAMB)]],
    [
      'an entry after a scrap',
      [photo('Ingredients: lamb, chicken fat, peas (dried,'), entry(LAMB)],
    ],
    ['a model’s list', [typing('Ingredients: chicken, rice.'), model({ ingredients: ['rice'] })]],
    ['a label after a model’s guess', [model({ ingredients: ['chicken'] }), photo(LIST)]],
    ['a confirmation', [entry(LAMB), entry(SUPPER), confirming()]],
  ])('%s does not lift an Avoid', (_case, steps) => {
    expect(verdict(...steps)).toBe('avoid lists');
  });

  test('a reader that would now miss an ingredient takes nothing from an old scan, and one that finds more adds it', () => {
    const scan = scanAfter(typing('Ingredients: chicken, rice.'));
    const reread = {
      ...scan,
      sources: [{ ...scan.sources[0], text: `Ingredients: rice, beef. ${ANALYSIS}` }],
    };
    expect(labelOf(reread).product).toMatchObject({
      ingredients: ['chicken', 'rice'],
      alsoListed: ['beef'],
      proteinPct: 25,
    });
  });

  test('only the owner removes a source, and a rescan does not bring it back', () => {
    expect(verdict(entry(SUPPER), photo(`${LIST}\n${ANALYSIS}`), dropping(0), entry(SUPPER))).toBe(
      'suitable',
    );
    expect(label(photo(TOP), photo(REST), dropping(1)).product.ingredients).not.toContain(
      'chicken fat',
    );
  });
});

describe('a tin taken in halves', () => {
  const rows = [
    'Ingredients: Water, Turkey, Turkey Giblets, Pork Liver, Natural',
    'Flavor, Guar Gum, Dicalcium Phosphate, Locust Bean Gum, Choline',
    'Chloride, Carrageenan, Calcium Carbonate, Iodized Salt, Taurine.',
  ];
  const slice = (from, to) => photo(rows.map((row) => row.slice(from, to).trim()).join('\n'));
  const [left, right] = [slice(0, 48), slice(31)];
  const whole = label(slice(0)).product.ingredients;

  test.each([
    ['Water', 'Spring Water', 'Water', 'Spring Water'],
    ['Flavor', 'Flavour', 'Natural Flavor', 'Natural Flavour'],
    ['Flavor', 'Natural Flavor', '', ''],
  ])('is whole and in order, with %s mended to %s between them', (word, mended, was, is) => {
    const steps = [
      left,
      listing((items) => items.map((item) => item.replace(word, mended))),
      right,
    ];
    const ingredients = whole.map((item) => (item === was ? is : item));
    expect(label(...steps).product.ingredients).toEqual(ingredients);
    expect(label(...steps, adding('Kelp')).product.ingredients).toEqual([...ingredients, 'Kelp']);
  });

  test('leaves no pieces of words from the photos’ edges', () => {
    expect(label(left, right).product).toMatchObject({ ingredients: whole, alsoListed: [] });
  });

  test('keeps a food that any one photo lists, however the photos are stitched', () => {
    const meats = fc.shuffledSubarray(['Beef', 'Duck', 'Lamb', 'Pork', 'Tuna'], { minLength: 2 });
    fc.assert(
      fc.property(meats, (names) => {
        const { product } = label(
          ...names.map((name) => photo(rows.join('\n').replace('Pork', name))),
        );
        for (const name of names) expect(allListed(product)).toContain(`${name} Liver`);
      }),
      { numRuns: 20 },
    );
  });
});

describe('a person vouches only for what they saw', () => {
  const front = photo('Made with real chicken');
  const ticked = [photo('Ingredients: lamb, rice, peas,'), photo(ANALYSIS), ticking];

  test('a tick answers for what the pack had named, and not for a later photo', () => {
    expect(verdict(...ticked)).toBe('suitable');
    expect(verdict(...ticked, front)).toBe('caution named-elsewhere');
    expect(verdict(...ticked, front, ticking)).toBe('suitable');
  });

  test('a removed ingredient counts again when another source lists it', () => {
    const steps = [
      photo(`Ingredients: lamb, chicken, rice.\n${ANALYSIS}`),
      mending('chicken', 'chickpeas'),
    ];
    expect(verdict(...steps, photo('Store in a cool, dry place'))).toBe('suitable');
    expect(verdict(...steps, photo('Ingredients: lamb, chicken, rice.'))).toBe('avoid lists');
    expect(verdict(...steps, entry(SUPPER))).toBe('avoid lists');
  });

  test('a corrected species gives way to no source, but a later one that differs is checked', () => {
    const steps = [
      typing(`Complete food for cats. ${LIST} ${ANALYSIS}`),
      setting({ species: 'dog' }),
    ];
    expect(verdict(...steps)).toBe('suitable');
    expect(verdict(...steps, photo('Complete food for cats'))).toBe('avoid wrong-species');
  });

  test.each([
    ['nothing', (scan) => scan, true],
    ['an entry that agrees', entry(LAMB, { agreeingSources: 2 }), true],
    ['an ingredient', adding('salt'), false],
    ['a figure', setting({ fatPct: 9 }), false],
    ['a photo', photo(ANALYSIS), false],
  ])('after %s is added, a confirmation holds: %s', (_case, step, confirmed) => {
    expect(label(entry(LAMB), confirming(), step).confirmed).toBe(confirmed);
  });
});

describe('the label', () => {
  test('keeps a corrected figure through a later photo and a model', () => {
    const steps = [
      photo(LIST),
      setting({ proteinPct: 26, fatPct: null }),
      photo(ANALYSIS),
      model({ fatPct: 14, ashPct: 7 }),
    ];
    expect(label(...steps).product).toMatchObject({
      proteinPct: 26,
      fatPct: null,
      moisturePct: 10,
      ashPct: 7,
    });
  });

  test.each([
    ['a later photo’s', photo('Analytical constituents: Protein 8%, Moisture 78%'), [60, null]],
    ['another member’s', setting({ moisturePct: 78 }), [null, 78]],
  ])('shows no impossible mix of a corrected figure and %s', (_whose, later, figures) => {
    const { product } = label(photo(LIST), setting({ proteinPct: 60 }), later);
    expect([product.proteinPct, product.moisturePct]).toEqual(figures);
  });

  test('keeps the maker’s phosphorus when a later photo gives less ash than that', () => {
    const { product } = label(setting({ phosphorusPct: 1.2 }), photo('Protein 25%, Crude ash 1%'));
    expect(product).toMatchObject({ phosphorusPct: 1.2, ashPct: null, proteinPct: 25 });
  });

  test('shows the pack’s list in place of the catalogue’s, under the catalogue’s name', () => {
    expect(label(entry(SUPPER), photo(LIST))).toMatchObject({
      origin: 'label-photo',
      product: { name: 'Supper', ingredients: ['lamb', 'rice', 'peas', 'salt'] },
    });
    expect(label(entry(SUPPER), photo(ANALYSIS))).toMatchObject({
      origin: 'catalogue',
      product: { ingredients: SUPPER.ingredients, proteinPct: 25 },
    });
  });

  test('takes a list that only a model has, with its doubt', () => {
    const answer = { ingredients: ['rice'], doubts: ['model-only'] };
    expect(label(model(answer)).product).toMatchObject(answer);
  });

  test.each([
    [[entry(LAMB)], 'caution unconfirmed-source'],
    [[entry(LAMB), confirming()], 'suitable'],
    [[entry(LAMB), entry(LAMB, { agreeingSources: 2 })], 'suitable'],
    [[entry(LAMB, { source: 'own-household' })], 'suitable'],
    [
      [(scan) => ({ ...scan, barcode: '2001234567893' }), entry(LAMB, { agreeingSources: 2 })],
      'caution in-store-barcode',
    ],
    [
      [
        entry({ ...LAMB, species: 'cat' }, { agreeingSources: 2 }),
        entry({ ...LAMB, species: 'dog' }),
      ],
      'suitable',
    ],
  ])('trusts the catalogue as far as its sources go (%#)', (steps, expected) => {
    expect(verdict(...steps)).toBe(expected);
  });

  const foods = fc.array(
    fc.constantFrom(
      'lamb',
      'Lamb',
      'rice',
      'chicken fat',
      'peas',
      'vitamin B1',
      'vitamin B2',
      'beet pulp',
      'beef pulp',
      'zorblax',
      'salt',
    ),
    { minLength: 1, maxLength: 8 },
  );
  const step = fc.tuple(
    fc.constantFrom(
      (list) => photo(`Ingredients: ${list.join(', ')},`),
      (list) => typing(list.join(', ')),
      (ingredients) => entry({ ingredients }),
      (list) => listing(() => list),
    ),
    foods,
  );
  const scans = fc
    .array(step, { maxLength: 5 })
    .map((steps) => scanAfter(...steps.map(([take, list]) => take(list))));

  test('is just the list that the owner typed, whatever came before', () => {
    fc.assert(
      fc.property(scans, foods, (scan, typed) => {
        expect(labelOf(listing(() => typed)(scan)).product.ingredients).toEqual(typed);
      }),
      { numRuns: 300 },
    );
  });

  test('does not depend on the order in which its cells arrived', () => {
    fc.assert(
      fc.property(scans, (scan) => {
        const reversed = {
          ...scan,
          sources: scan.sources.toReversed(),
          listEdits: scan.listEdits.toReversed(),
        };
        expect(labelOf(reversed)).toEqual(labelOf(scan));
      }),
    );
  });
});
