import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allNames, splitNames } from '../terms/term';
import { TERMS } from '../terms/terms';
import { termsOf } from '../words/reading';
import { tokenize } from '../words/tokens';
import { entries, hasEntry, isDescribed } from './entries';
import { explainIngredient } from './explain';
import { KINDS } from './kinds';
import { CLAIMS } from './texts/claims';

const explanationsOf = (ingredient) => explainIngredient(ingredient).explanations;
const titlesOf = (ingredient) =>
  explanationsOf(ingredient)
    .map(({ title }) => title)
    .join('; ');
const textOf = (ingredient) => explanationsOf(ingredient)[0].text;

const INGREDIENTS_BY_TITLES = {
  Chicken:
    'deboned chicken | Hühnerfleisch | viande de poulet | pollo fresco | verse kip | CH1CKEN',
  'Chicken meal':
    'chicken meal | Hühnermehl | farine de poulet | harina de pollo | farina di pollo | kippenmeel',
  'Chicken fat':
    'chicken fat | Hühnerfett | graisse de poulet | grasa de pollo | grasso di pollo | kippenvet',
  'Pea protein':
    'pea protein | Erbsenprotein | protéines de pois | proteína de guisante | proteine di pisello | erwteneiwit',
  'Zinc sulphate':
    'zinc sulfate | Zinksulfat | sulfate de zinc | sulfato de zinc | solfato di zinco | zinksulfaat',
  'Beet pulp':
    'beet pulp (sugar removed) | Rübenschnitzel | pulpe de betterave | pulpa de remolacha | polpa di barbabietola | bietenpulp',
  'Beef heart':
    'beef hearts | Rinderherzen | cœur de bœuf | corazón de vacuno | cuore di manzo | runderhart',
  'Chicken by-product meal': 'chicken by-product meal',
  'Chicken broth': 'chicken bone broth',
  'Sunflower seed oil': 'sunflower seed oil',
  'Copper chelate': 'copper amino acid chelate | copper lysine complex',
  'Copper sulphate': 'copper (II) sulphate pentahydrate | Kupfer(II)-sulfat',
  'Sodium butyrate': 'Natriumbutyrat',
  'Chicken; Egg': 'Hühnereiweiß',
  Sorbates: 'potassium sorbate | E202',
  'Vitamin K': 'menadione sodium bisulfate complex',
  'Fish and its by-products': 'fish and fish derivatives',
  'Milk thistle': 'milk thistle',
  Rice: 'rice (wheat-free)',
  'Vitamins; Minerals': 'vitamins & minerals | vitamins and minerals',
  'Chicken fat; Tocopherols': 'chicken fat (preserved with mixed tocopherols)',
  'Fat; Rosemary': 'fat preserved with rosemary',
  'Lamb; Lamb heart; Lamb liver': 'lamb (heart, liver)',
  'Beef heart; Beef liver': 'beef heart and liver',
  'Beef; Liver': 'beef with liver',
  'Minerals; Zinc oxide; Iodine': 'minerals [zinc oxide, calcium iodate]',
};

test.each(
  Object.entries(INGREDIENTS_BY_TITLES).flatMap(([titles, ingredients]) =>
    ingredients.split(' | ').map((ingredient) => [ingredient, titles]),
  ),
)('%j is explained as %s', (ingredient, titles) => {
  expect(titlesOf(ingredient)).toBe(titles);
});

test('a source is called unnamed only where the label leaves it out', () => {
  expect(textOf('animal fat')).toContain('doesn’t say from which animal');
  expect(textOf('animal fat (pork)')).not.toContain('doesn’t say');
  expect(textOf('meat and animal derivatives (4% lamb)')).toContain('name only a part');
  expect(textOf('lecithin')).toContain('soy, egg, sunflower or rapeseed');
});

test('a member inherits the text of its group, and a product the claim of its food', () => {
  expect(explanationsOf('haddock')[0]).toMatchObject({
    title: 'Haddock',
    text: expect.stringMatching(/^Lean fish/),
  });
  expect(explanationsOf('pea flour')[0].source.url).toContain('fda.gov');
  expect(explanationsOf('rice')[0].source).toBeNull();
});

test.each([
  ['Zorblax', '', ['Zorblax']],
  ['beel', '', ['beel']],
  ['capybara liver', 'Liver', ['capybara']],
])('%j is not guessed at', (ingredient, titles, unknownWords) => {
  expect(titlesOf(ingredient)).toBe(titles);
  expect(explainIngredient(ingredient).unknownWords).toEqual(unknownWords);
});

const NAMES = Object.values(TERMS).flatMap(allNames);

test('every name in the vocabulary gets two or three sentences', () => {
  const isExplained = (name) => [2, 3].includes(explanationsOf(name)[0]?.text.split('. ').length);
  expect(NAMES.filter((name) => !isExplained(name))).toEqual([]);
});

test('every text is reached by the name that it is for', () => {
  const members = {
    animals: ['animal'],
    plants: ['carrot'],
    grains: ['corn'],
    minerals: ['zinc'],
    phosphates: ['phosphate'],
  };
  const wordsFor = ({ id, isGroup }) => [
    ...((isGroup || id === 'phosphates' ? members[id] : null) ?? []),
    ...(TERMS[id] ? allNames(TERMS[id]) : [id]),
  ];
  const isReached = ({ pieces, text }) => {
    const [first, ...rest] = pieces.map(wordsFor);
    const ending = text.split('{name}').at(-1);
    return first.some((word) =>
      explanationsOf([word, ...rest.map(([other]) => other)].join(' '))[0]?.text.includes(ending),
    );
  };
  expect(
    entries()
      .filter((entry) => !isReached(entry))
      .map(({ key }) => key),
  ).toEqual([]);
});

test('every kind is described, under names that are read as its term', () => {
  const strays = Object.entries(KINDS).flatMap(([term, kinds]) =>
    Object.entries(kinds).flatMap(([kind, names]) =>
      splitNames(names).filter(
        (name) => !isDescribed(kind) || !tokenize(name).flatMap(termsOf).includes(term),
      ),
    ),
  );
  expect(strays).toEqual([]);
});

test('every claim is about a text, and no text makes a claim of its own', () => {
  expect(CLAIMS.flatMap(({ about }) => about).filter((key) => !hasEntry(key))).toEqual([]);
  const claiming =
    /\b(?:safe|health|toxic|poison|harm|allerg|disease|cancer|banned|approved|allowed|essential)/i;
  expect(entries().filter(({ text }) => claiming.test(text))).toEqual([]);
});

test('any run of names is explained in whole sentences, whatever its case and spacing', () => {
  const runs = fc.array(fc.constantFrom(...NAMES), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(runs, (names) => {
      const explanations = explanationsOf(names.join(' '));
      for (const { title, text } of explanations) expect(`${title}: ${text}`).toMatch(/^[^{}]+\.$/);
      expect(explanationsOf(` ${names.join('  ').toUpperCase()} `)).toEqual(explanations);
    }),
    { seed: 1, numRuns: 300 },
  );
});
