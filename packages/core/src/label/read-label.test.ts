import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_LABEL_TEXT_LENGTH, productSchema } from '../food/product';
import { judgeFood } from '../food/verdict';
import { readCorrectedIngredients, readLabel } from './read-label';

const US_LABEL = `INGREDIENTS: Lamb, Lamb Broth, Brown Rice, Dried Beet Pulp, Salmon Oil (Preserved
With Mixed Tocopherols), Minerals [Zinc Sulfate, Copper Sulfate], Taurine. K204518
GUARANTEED ANALYSIS: Crude Protein (Min) 10.5%, Crude Fat (Min) 5%, Crude Fiber (Max) 1.5%,
Moisture (Max) 78%, Ash (Max) 2.5%
CALORIE CONTENT (calculated): 1,120 kcal ME/kg; 95 kcal ME/3 oz can
Meadow Lamb, Rice & Gravy Dinner is formulated to meet the nutritional levels established by the
AAFCO Cat Food Nutrient Profiles for all life stages.`;

function levelFor(tag, text, options) {
  const product = { ...readLabel(text, options), proteinPct: 25, kcalPerKg: 3600 };
  const pet = { species: 'dog', sensitivities: [tag], birthDate: '2020-01-01' };
  return judgeFood(
    { product, origin: 'label-text', listing: null, confirmed: false },
    pet,
    '2027-01-01',
  ).level;
}

test('reads a whole US label', () => {
  expect(readLabel(US_LABEL)).toEqual({
    name: 'Meadow Lamb, Rice & Gravy Dinner',
    brand: null,
    species: 'cat',
    ingredients: [
      'Lamb',
      'Lamb Broth',
      'Brown Rice',
      'Dried Beet Pulp',
      'Salmon Oil (Preserved With Mixed Tocopherols)',
      'Minerals [Zinc Sulfate, Copper Sulfate]',
      'Taurine',
    ],
    alsoListed: [],
    namedElsewhere: [],
    proteinPct: 10.5,
    fatPct: 5,
    fibrePct: 1.5,
    moisturePct: 78,
    ashPct: 2.5,
    kcalPerKg: 1120,
    serving: { unit: 'can', kcal: 95 },
    taurine: true,
    completeness: 'complete',
    lifeStage: 'all',
    doubts: [],
  });
});

test('reads a whole EU label, whose additives are checked but not numbered', () => {
  const label = `Waldhof Ente pur
    Ergänzungsfuttermittel für ausgewachsene Katzen.
    Zusammensetzung: Ente (68,5 %), Brühe, Mineralstoffe.
    Zusatzstoffe je kg: Vitamin D3 200 I.E., Taurin 1.500 mg.
    Analytische Bestandteile: Rohprotein 10,2 %, Fettgehalt 6 %, Feuchte 79 %. 96 kcal/100 g`;

  expect(readLabel(label)).toMatchObject({
    name: 'Waldhof Ente pur',
    species: 'cat',
    completeness: 'complementary',
    lifeStage: 'adult',
    ingredients: ['Ente (68,5 %)', 'Brühe', 'Mineralstoffe'],
    alsoListed: ['Vitamin D3 200 I.E', 'Taurin 1.500 mg'],
    taurine: true,
    proteinPct: 10.2,
    fatPct: 6,
    kcalPerKg: 960,
    doubts: [],
  });
});

describe('the ingredient list', () => {
  test.each([
    ['Huhn (26,5 %), Reis, Lachsöl (0,5 %)', 'Huhn (26,5 %)|Reis|Lachsöl (0,5 %)'],
    ['tonno 55%, riso 1,5%,olio di oliva', 'tonno 55%|riso 1,5%|olio di oliva'],
    [
      'Lamb, broth (water, herbs [sage, mint]), and rice.',
      'Lamb|broth (water, herbs [sage, mint])|rice',
    ],
    ['Lamb, minerals (zinc, iron], rice', 'Lamb|minerals (zinc, iron]|rice'],
    ['Lamb (heart, rice, peas.', 'Lamb (heart|rice|peas'],
    [
      'Lamb, dried; rice; beet fibre, desugared; salt',
      'Lamb, dried|rice|beet fibre, desugared|salt',
    ],
    ['Lammprotein, getrocknet, Reis', 'Lammprotein, getrocknet|Reis'],
    ['Meat 40%, of which lamb 4%, rice', 'Meat 40%, of which lamb 4%|rice'],
    ['Cordero. Arroz. Guisantes.', 'Cordero|Arroz|Guisantes'],
    ['Ingredients\n- lamb\n- sweet potato\n- peas', 'lamb|sweet potato|peas'],
    ['1. Lamb\n2. Rice\n3. Peas', 'Lamb|Rice|Peas'],
    ['Lamb • Rice • Peas', 'Lamb|Rice|Peas'],
    ['Eend 60% Rijst 30% Wortel 10%', 'Eend 60%|Rijst 30%|Wortel 10%'],
    ['60% eend 30% rijst 10% wortel', '60% eend|30% rijst|10% wortel'],
    ['Lam: 80%, Zetmeel: 20%', 'Lam: 80%|Zetmeel: 20%'],
    [
      'Ingredients: chick-\nen liver, sweet\npotato, by-\nproducts',
      'chicken liver|sweet potato|by-products',
    ],
    ['Agneau*, riz*. *Ingrédients issus de l’agriculture biologique.', 'Agneau*|riz*'],
    ['With lamb: Meat (4% lamb), minerals', 'Meat (4% lamb)|minerals'],
    ['Made with natural ingredients your dog will love. Ingredients: Lamb, rice.', 'Lamb|rice'],
    ['Crude protein 25%, crude fat 12% INGREDIENTS Lamb, rice', 'Lamb|rice'],
    ['lNGREDlENTS: Lamb, rice. Keep your dog supplied with water.', 'Lamb|rice'],
    ['Lamb, rice\nVitamin A 1500 IU, zinc 20 mg\nProtein 25%, fat 12%', 'Lamb|rice'],
    [
      'Lamb (min. 4%), vit. E, St. John’s wort, Yellow No. 5',
      "Lamb (min. 4%)|vit. E|St. John's wort|Yellow No. 5",
    ],
    ['<b>Ingredients:</b> lamb &amp; rice, _wheat_', 'lamb & rice|wheat'],
    ['Lamb, rice. No artificial colours, wheat or soy.', 'Lamb|rice'],
    ['Lamb, contains 2% or less of: salt, rice', 'Lamb|salt|rice'],
    ['Lamb, Contains\n2% Or Less: Salt, Rice', 'Lamb|Salt|Rice'],
    ['Boneless, skinless turkey, rice', 'Boneless, skinless turkey|rice'],
    ['agneau - pomme de\nterre - riz - sel', 'agneau|pomme de terre|riz|sel'],
    ['<p class="list">lamb, fat <beef>, rice</p>', 'lamb|fat <beef>|rice'],
    ['lamb\\negg\\nrice', 'lamb|egg|rice'],
    ['100% dried sprats', '100% dried sprats'],
  ])('of %j is %s', (text, ingredients) => {
    expect(readLabel(text).ingredients).toEqual(ingredients.split('|'));
  });

  test.each([
    '',
    'qwx zzkt plmb, vvrt',
    'Your dog will love the taste of chicken.',
    'Protein 25%, fat 12%, fibre 3%, calcium 1%',
  ])('of %j is empty', (text) => {
    expect(readLabel(text).ingredients).toEqual([]);
  });

  test('is given once for a pack in several languages', () => {
    const { ingredients } = readLabel(
      'DE Zusammensetzung: Huhn, Reis. FR Composition : poulet, riz.',
    );
    expect(ingredients).toEqual(['Huhn', 'Reis']);
  });

  test('comes from a language that the app reads', () => {
    const product = readLabel(
      'Composição: frango, farinha de milho, arroz. Composition: chicken, maize flour, rice.',
    );
    expect(product).toMatchObject({ ingredients: ['chicken', 'maize flour', 'rice'], doubts: [] });
  });

  test.each([
    ['Ch1cken, BrownRice. Peas, Salrnon Oil Barley', 'Chicken|Brown Rice|Peas|Salmon Oil|Barley'],
    ['Oats (4%)\nSalt, lron (II) Sulfate', 'Oats (4%)|Salt|Iron (II) Sulfate'],
    ['[Bceuf, ceufs, antioxydant : tocophérols', 'Bœuf|œufs|tocophérols'],
    ['Gram flour. ajwain, amchur. salt', 'Gram flour|ajwain|amchur|salt'],
    ['Porc, sel. conservateur : nitrite de sodium', 'Porc|sel|nitrite de sodium'],
    ['Duck 80%. sweet\npotato, salt', 'Duck 80%|sweet potato|salt'],
    ['Oats, Emulsifiers: E471, E481', 'Oats|E471|E481'],
    ['Kalb, Salz\nUnter Schutzatmosphäre verpackt', 'Kalb|Salz'],
    ['Pasteurized Milk, Rice', 'Pasteurized Milk|Rice'],
  ])('of the photographed %j is repaired to %s', (list, ingredients) => {
    const product = readLabel(`INGREDIENTS: ${list}.`, { fromPhoto: true });
    expect(product.ingredients).toEqual(ingredients.split('|'));
  });
});

test.each(['', 'redients: '])('a photographed title stays out of a list headed %j', (heading) => {
  const product = readLabel(`Oat biscuits\n${heading}Rolled oats, honey, salt.`, {
    fromPhoto: true,
  });
  expect(product.ingredients).toEqual(['Rolled oats', 'honey', 'salt']);
});

describe('for a dog that is sensitive to chicken', () => {
  test.each([
    ['avoid', 'With lamb: lamb, rice, minerals. With chicken: chicken, rice, minerals.'],
    ['avoid', 'Ingredients\nTuna:\nTuna (55%), rice.\n\nChicken:\nChicken (55%), rice.'],
    ['avoid', 'Ingredients: Chicken: heart, liver, stomach'],
    ['avoid', 'Ingredients: lamb, rice, gravy*. *Made from chicken.'],
    ['avoid', 'Ingredients: lamb, rice. Contains chicken.'],
    ['avoid', 'Ingredients: lamb, rice. Contains 2% or less of: salt, chicken fat.'],
    ['avoid', 'Ingredients: lamb, rice. Additives: chicken flavouring 200 mg'],
    ['avoid', 'Ingredients: lamb, rice, Best before 2028\npeas, chicken fat, salt.'],
    ['avoid', 'Ingredients: Non-GMO chicken, rice.'],
    ['avoid', 'Lamb, rice, peas, barley.\n\nFreshly prepared deboned British chicken'],
    ['avoid', 'lamb, rice, no added sugar, chicken fat'],
    ['avoid', 'Ingredients: lamb, oats\nno added salt\nchicken fat\npeas'],
    ['avoid', 'Ingredients: lamb, oats.\nNo added salt, chicken fat, peas.'],
    ['avoid', 'Lamb, rice, oats, additives (chicken digest).'],
    ['avoid', 'Ingredients (contains chicken): lamb, rice.'],
    ['avoid', 'Never frozen chicken, peas, potato.'],
    ['avoid', 'Lamm, Erbsen, Reis. Ohne Getreide: Huhn, Erbsen, Karotten.'],
    ['avoid', 'Lamb, rice, peas.\nNo nasties\nChicken fat'],
    ['suitable', 'Lamb, rice, peas. Free from: beef, chicken, wheat gluten, soya.'],
    ['avoid', 'Sans céréales\nPoulet 60%, carottes'],
    ['avoid', 'Ingredients: lamb, rice. Protein 9%, fat 5%. Allergy advice: contains chicken.'],
    ['avoid', 'Ingredients: lamb, crude protein 9%, crude fat 5%, ch1cken meal, salt.'],
    ['caution', 'Ingredients: lamb, rice. No fillers, just chicken.'],
    ['caution', 'Ingredients: lamb, rice. No soy, may contain chicken.'],
    ['caution', 'Ingredients: lamb, rice. We cannot guarantee that it is free from chicken.'],
    ['caution', 'Ingredients: lamb, rice. Baked on the same line as chicken treats.'],
    ['caution', 'Lamb, rice, peas. Protein 9%, fat 5%.\nWith game: animal derivatives, minerals.'],
    ['caution', 'Ingredients: rice, dried thicken, peas.'],
    ['suitable', 'Ingredients: lamb, rice. Grain free, no beef, chicken, or soy.'],
    ['suitable', 'Ingredients: lamb, rice. A lamb recipe free from soy, chicken, beef and egg.'],
    ['caution', 'Composition : agneau, riz. Convient aux animaux allergiques au poulet.'],
    ['suitable', 'Zusammensetzung: Lammherz, -leber, -lunge, Reis.'],
    ['caution', 'Ingredients: lamb, rice. May contain traces of egg, chicken and fish.'],
    ['caution', 'Chicken Dinner for dogs\nIngredients: rice, peas, salt.'],
    ['caution', 'Ingredients: lamb, zorblax, rice, peas, salt.'],
    ['caution', 'Zorblax\nRice\nPeas\nBarley\nSalt'],
    ['caution', 'Ingredients: Zorblax.\nRice, peas, barley, salt.'],
    ['caution', 'Frango, arroz, farinha de milho, sal.'],
    ['suitable', 'Ingredients: lamb, rice. No beef, chicken, wheat or soy.'],
    ['suitable', 'Free from: wheat, chicken, beef, soy\nIngredients: lamb, rice.'],
    ['suitable', 'Made without beef,\nchicken or soy.\nIngredients: lamb, rice.'],
    ['suitable', 'A chicken-free recipe. Ingredients: lamb, rice.'],
    ['caution', 'Ingredients: lamb, rice. Not chicken-free.'],
    ['caution', "Ingredients: lamb, rice. This lamb recipe isn't 100% chicken free."],
    ['caution', 'Ingredients: lamb, rice. Not wheat, soy or chicken free.'],
    ['caution', 'Ingredients: lamb, rice. This lamb recipe may contain chicken.'],
    ['caution', 'May contain chicken.\nIngredients: lamb, rice.'],
    ['caution', 'Composición: cordero, arroz. No está libre de pollo.'],
    ['caution', 'Ingredients: lamb, rice. No. 1 for chicken lovers'],
    ['caution', 'Lamb, rice, peas. No added sugar, chicken, barley.'],
    ['caution', 'Lamb, rice, peas. No added sugar; ch1cken; barley.'],
    ['caution', 'Lamb, rice, peas. No added sugar, liver, barley.'],
    ['caution', 'Lamb, rice, peas. No wheat, chicken 60%, carrots.'],
    ['caution', 'Agneau, riz, pois. Sans céréales, poulet et carottes.'],
    ['suitable', 'Lamm, Reis, Erbsen. Ohne Zucker, Huhn und Soja.'],
    ['suitable', 'Lamb, rice, peas. No corn, chicken, soy.'],
    ['suitable', 'Lamb, rice, peas. Made without sugar, chicken and soy.'],
    ['suitable', 'Ingredients: lamb, rice. 0% chicken.'],
    ['suitable', 'Composition : agneau, riz\n0 % blé, 0 % poulet'],
    ['caution', 'Ingredients: 0% chicken, rice, peas.'],
    ['suitable', 'Ingredients: lamb, rice. 0% beef, chicken or soy.'],
    ['caution', 'Ingredients: lamb, peas. 0% chicken, rice, sunflower or rapeseed oil.'],
    ['unknown', 'Состав: курица, рис, кукуруза.'],
  ])('the verdict is %s on %j', (level, text) => {
    expect(levelFor('chicken', text)).toBe(level);
  });
});

test('a claim to be wheat gluten free lists no wheat', () => {
  expect(levelFor('wheat', 'Ingredients: duck, rice\nWheat gluten free | No soya')).toBe(
    'suitable',
  );
});

describe.each([false, true])('with fromPhoto %j, one wrong character', (fromPhoto) => {
  test.each([
    ['fish', 'sal.on'],
    ['wheat', "Wei'en"],
    ['egg', '.gg'],
    ['chicken', "'ollo"],
    ['corn', 'iorn'],
    ['beef', 'lalb'],
  ])('leaves %s possible in %j', (tag, word) => {
    const text = `Ingredients: ${'brown rice, '.repeat(12)}dried ${word}, salt.`;
    expect(levelFor(tag, text, { fromPhoto })).toBe('caution');
  });
});

test('a biscuit that is only a serving lists no wheat', () => {
  expect(levelFor('wheat', 'Ingredients: oats, apple. 28 kcal per biscuit')).toBe('suitable');
});

describe('doubts', () => {
  test.each([
    ['Ingredients: lamb, rice, peas', []],
    ['Ingredients: lamb, rice,', ['cut-off']],
    ['Ingredients: lamb, rice, oils and', ['cut-off']],
    ['Ingredients: lamb, rice, minerals (zinc, iron', ['cut-off']],
    ['Ingredients: lamb, rice, peas...', ['cut-off']],
    ['Ingredients: lamb, rice, peas… Show more', ['cut-off']],
    ['Ingredients: lamb, rice, peas...\nProtein 9%, fat 5%', ['cut-off']],
    ['Ingredients: lamb, rice, peas etc.', ['cut-off']],
    ['Ingredients: lamb, rice. See the bag for the full list.', ['cut-off']],
    ['Key ingredients: lamb, rice.', ['cut-off']],
    ['Hauptzutaten: Lamm, Reis.', ['cut-off']],
    ['Key ingredients: lamb, rice.\nIngredients: lamb, rice, peas, salt.', []],
    ['Ingredients: lamb....60%, rice....40%', []],
    ['tocopherols), rice, peas.', ['cut-off']],
    ['Ingredients: lamb, xqzt wvvk, prrtl, rice.', ['garbled']],
    ['Ingredients: lamb, rice, peas, barley, H\ufffdhn.', ['garbled']],
    ["Zutaten: Lamm (u.a. Herz), huile d'olive, goat's milk.", []],
    ['Skład: mięso z kurczaka, ryż, minerały, inulina.', ['unsupported-language']],
    ['Ingredienser: kylling, ris, mais, salt.', ['unsupported-language']],
  ])('about the typed text %j are %j', (text, doubts) => {
    expect(readLabel(text).doubts).toEqual(doubts);
  });

  test.each([
    ['Ingredients: lamb, rice, peas.', []],
    ['Ingredients: lamb, rice, peas\nAnalysis: protein 25%', []],
    ['Ingredients: lamb, rice, peas', ['cut-off']],
    ['lamb, rice, peas.', ['cut-off']],
    ['Ingredients: lamb, rice,\n\npeas, salt.', ['cut-off']],
    ['Ingredients: lamb, rice. Cxxqkvn, xqzt, peas.', ['garbled']],
    ['INGREDIENTS (HUMAN GRADE]\nlamb, rice, peas.', []],
    ['redients: lamb, rice, peas.', ['cut-off']],
    ['Ingredients: Beet, rice, peas.', ['garbled']],
    ['Ingredients: Salon, rice, peas.', ['garbled']],
    ['Ingredients: lamb, rice, beet pulp.', []],
    [`Ingredients: ${'brown rice, '.repeat(12)}Cxxqkvn, salt.`, ['garbled']],
  ])('about the photographed text %j are %j', (text, doubts) => {
    expect(readLabel(text, { fromPhoto: true }).doubts).toEqual(doubts);
  });
});

describe('a corrected list', () => {
  test('keeps each line as it is, with its commas and unknown words', () => {
    const ingredients = [
      'Lamb, dried',
      'Teff (1,5 %)',
      'Rice (broken',
      'Brown rice',
      'Sweet potato',
    ];
    expect(readCorrectedIngredients(ingredients.join('\n'))).toEqual({ ingredients, doubts: [] });
  });

  test('may be one line with commas', () => {
    expect(readCorrectedIngredients('lamb, rice (4,5%), peas\n').ingredients).toEqual([
      'lamb',
      'rice (4,5%)',
      'peas',
    ]);
  });

  test('is still doubted while it is garbled', () => {
    expect(readCorrectedIngredients('lamb\nxqzt\nwvvk').doubts).toEqual(['garbled']);
  });
});

test('text past the limit is refused', () => {
  expect(() => readLabel('a'.repeat(MAX_LABEL_TEXT_LENGTH + 1))).toThrow(
    'at most 20000 characters',
  );
});

test.each([
  '(',
  ')',
  '1',
  '1,',
  ' ',
  'a',
  'a-\n',
  'rice, ',
  'rice ',
  'fat ',

  'kcal ',
  'Ingredients: ',
])('a label full of %j still gives a valid product', (unit) => {
  const text = `Ingredients: lamb, ${unit.repeat(MAX_LABEL_TEXT_LENGTH)}`.slice(
    0,
    MAX_LABEL_TEXT_LENGTH,
  );
  expect(productSchema.safeParse(readLabel(text)).error).toBeUndefined();
});

test('the last of more ingredients than a product can number is still checked', () => {
  expect(levelFor('chicken', `${'rice, '.repeat(3000)}chicken.`)).toBe('avoid');
});

describe('for any label', () => {
  const scrap = fc.oneof(
    fc.constantFrom(...US_LABEL.split(/\b/)),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const ingredient = fc.constantFrom(
    'lamb',
    'brown rice (4,5%)',
    'animal fat',
    'sweet potato',
    'oats (wheat-free)',
    'no added sugar',
    'Vitamin A 1500 IU',
    'protein 5%',
    'crude fibre 2%',
    'minerals (zinc',
    'xqzt',
    'food for your dog',
    'additives',
    '90 kcal/100 g',
  );
  const list = fc.array(ingredient, { maxLength: 6 });

  test('reading gives a valid product', () => {
    fc.assert(
      fc.property(fc.array(scrap, { size: 'medium' }), fc.boolean(), (scraps, fromPhoto) => {
        expect(
          productSchema.safeParse(readLabel(scraps.join(''), { fromPhoto })).error,
        ).toBeUndefined();
      }),
    );
  });

  test('case and spacing do not change the verdict', () => {
    fc.assert(
      fc.property(
        list,
        fc.constantFrom('lamb', 'beef', 'wheat'),
        fc.constantFrom('  ', '\t', '\u00a0'),
        (items, tag, space) => {
          const text = `Ingredients: ${items.join(', ')}.`;
          expect(levelFor(tag, text.toUpperCase().replaceAll(' ', space))).toBe(
            levelFor(tag, text),
          );
        },
      ),
    );
  });

  test('adding ingredients never lifts an Avoid', () => {
    fc.assert(
      fc.property(list, list, (before, after) => {
        const text = `Ingredients: ${[...before, 'chicken fat', ...after].join(', ')}.`;
        expect(levelFor('chicken', text)).toBe('avoid');
      }),
    );
  });
});
