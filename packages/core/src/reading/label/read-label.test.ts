import { describe, expect, test } from 'vitest';
import { US_LABEL } from '../../../test/labels';
import { BLANK_PRODUCT, MAX_LABEL_TEXT_LENGTH, productSchema } from '../../food/product';
import { readCorrectedIngredients, readLabel } from './read-label';

test('reads a whole US label', () => {
  expect(readLabel(US_LABEL)).toEqual({
    ...BLANK_PRODUCT,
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
    servings: [{ unit: 'can', kcal: 95, grams: 85 }],
    bounds: {
      proteinPct: 'min',
      fatPct: 'min',
      fibrePct: 'max',
      moisturePct: 'max',
      ashPct: 'max',
    },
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
    ['Riz, peau de raison séchée', 'Riz|peau de raison séchée'],
    ['Tuna (30%) crab (2%), rice. With antioxidants.', 'Tuna (30%)|crab (2%)|rice'],
    ['Lamb, rice.\nE671 (vitamin D3) 900 IU, E6 (zinc) 60 mg', 'Lamb|rice'],
    ['Duck (60%) and rice (30%)', 'Duck (60%)|rice (30%)'],
    ['Fish (4%) and fish derivatives (cod)', 'Fish (4%) and fish derivatives (cod)'],
    ['Beef Cheek', 'Beef Cheek'],
    ['lamb * rice * milk * peas', 'lamb|rice|milk|peas'],
    ['No added preservatives IngredientsWheat Starch, Glycerin', 'Wheat Starch|Glycerin'],
    ['A chew without preservatives Ingredients Wheat, Salt', 'Wheat|Salt'],
    ['Lamb, rice and other ingredients: salt', 'Lamb|rice and other ingredients: salt'],
    ['With lamb\nMeat (4% lamb), minerals', 'Meat (4% lamb)|minerals'],
    ['100% dried sprats', '100% dried sprats'],
    ['Duck, sodium chloride iron proteinate', 'Duck|sodium chloride|iron proteinate'],
    ['Duck, pea protein cod oil', 'Duck|pea protein|cod oil'],
    ['Dried duck goose and quail, rice', 'Dried duck goose and quail|rice'],
    ['Duck, algae meal Ascophyllum nodosum', 'Duck|algae meal Ascophyllum nodosum'],
    ['riz, sulfate ferreux', 'riz|sulfate ferreux'],
    ['Ente, Gemüse (4% Kürbis) Mineralstoffe', 'Ente|Gemüse (4% Kürbis)|Mineralstoffe'],
    ['riz, huiles et graisses substances minérales', 'riz|huiles et graisses|substances minérales'],
    ['Duck, vitamins A, D3 and E, salt', 'Duck|vitamins A, D3 and E|salt'],
    ['Reis, Weich- und Krebstiere', 'Reis|Weich- und Krebstiere'],
    [
      '60% duck consisting of duck hearts, duck necks, liver, rice, 2% duck fat',
      '60% duck consisting of duck hearts, duck necks, liver|rice|2% duck fat',
    ],
    [
      'Ente bestehend aus Entenherzen, Entenhälsen, Lachsöl',
      'Ente bestehend aus Entenherzen, Entenhälsen|Lachsöl',
    ],
    ['With duck, peas and rice: duck, rice, peas, salt', 'duck|rice|peas|salt'],
    ['Duck with bone, peas and rice, salt', 'Duck with bone|peas and rice|salt'],
    ['Duck (4% in the pieces*), rice, *Pieces 40% of product', 'Duck (4% in the pieces*)|rice'],
    ['Duck, *rice, *peas', 'Duck|rice|peas'],
    ['Duck*, *rice, peas, salt', 'Duck*|rice|peas|salt'],
    ['Duck, rice, vitamin A 900 IU, zinc 20 mg, antioxidants', 'Duck|rice'],
    ['Duck, vitamin E 90 mg, yucca 20 mg, rice', 'Duck|vitamin E 90 mg|yucca 20 mg|rice'],
    ['Canard, riz. Colorants, conservateurs.', 'Canard|riz'],
    ['Canard, riz. 30% de croquettes au canard', 'Canard|riz'],
    ['Canard, riz. 30% de croquettes au thon', 'Canard|riz|30% de croquettes au thon'],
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
    [
      'Duck, vitamins (Vitamin E\nSupplement, Biotin, Salt',
      'Duck|vitamins (Vitamin E Supplement, Biotin)|Salt',
    ],
    ['Duck 60% including 5% broth), Rice', 'Duck 60% (including 5% broth)|Rice'],
    ['Reis; Lammprotein: Erbsen; Salz', 'Reis|Lammprotein|Erbsen|Salz'],
    ['riz - avoine - sel -sucre - pois', 'riz|avoine|sel|sucre|pois'],
    ['duck, yucca 90 mg/kg. nettle 80 mg/kg', 'duck|yucca 90 mg/kg|nettle 80 mg/kg'],
    ['duck. essential vitamins and minerals', 'duck|essential vitamins and minerals'],
    ['Pasteurized Milk, Rice', 'Pasteurized Milk|Rice'],
    ['Duck, Niacin Supple-ment', 'Duck|Niacin Supple-ment'],
    ['DUCK, RED 4O, F.0.S. 1%, SALT', 'DUCK|RED 40|F.O.S. 1%|SALT'],
    ['Duck, Salt. Caramel Color', 'Duck|Salt|Caramel Color'],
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
    ['Ingredients: lamb, rice and other ingredients.', ['cut-off']],
    ['Ingredients: lamb, rice and other cereals.', []],
    ['Zusammensetzung: u.a. Lamm, Reis.', ['cut-off']],
    ['Ingredients (partial list): lamb, rice.', ['cut-off']],
    ['Top 3 ingredients: lamb, rice, peas.', ['cut-off']],
    ['Top quality ingredients: lamb, rice, peas.', []],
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
    ['ALIMENT POUR CHAT COMPOSmON Agneau, riz, pois.', []],
    ['Ingredients: lamb, rice, peas\nKeep it away from your pets.', ['cut-off']],
    ['Ingredients: lamb, rice, peas.\n\nXQZT\n\nWVVK\n\nProtein 9%, fat 5%', []],
    ['Ingredients: lamb 60% including 5% broth), rice.', []],
    ['Ingredients: lamb, barley,\n(6%), peas.', ['cut-off']],
    ['Ingredients: oats, rice, peas.\nSuitabie for vegetarians and vegans', []],
    ['Ingredients: meat (4%\ncereals, minerals.', ['cut-off']],
    ['Ingredients: meat (4%\nlamb), cereals, additives (colourants).', []],
    ['Ingredients: lamb, Fish Oll, rice.', []],
    ['Composition : agneau, pommes de tere, riz.', []],
    ['Zusammensetzung: Ente, pflanzliche EiweiBextrakte, Karoffe.', []],
    ['Composizione: anatra, lievito di bira, mirtilirossi.', []],
    ['Samenstelling: eend, rjstzemelen, lijinzaadolie.', []],
    ['Ingredients: duck, oged vinegar, mixed tocopherals.', []],
    ['Ingredients: lamb, rice\nKeep dry and away from light.', []],
    ['Ingredients: 60% lamb, 20%\n5% rice, salt.', ['cut-off']],
    ['Ingredients: lamb min. 40%,\nmin. 10%, rice.', ['cut-off']],
    ['Ingredients: lamb 40%,\n10% rice, salt.', []],
    ['Ingredients: meat (30%, including 4%\ncereals, minerals.', ['cut-off']],
    ['Ingredients: rice, salt\nprotein 21%\nfat 5%, fish oil, peas, oats.', ['cut-off']],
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

  test('is not collapsed by one trailing comma', () => {
    const { ingredients } = readCorrectedIngredients('lamb\nrice\nmilk,\npeas\nsalt, biotin');
    expect(ingredients).toEqual(['lamb', 'rice', 'milk', 'peas', 'salt', 'biotin']);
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
