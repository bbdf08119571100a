import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLabel } from './read-label';

function analysisOf(text, options) {
  const { proteinPct, fatPct, fibrePct, moisturePct, ashPct } = readLabel(text, options);
  return [proteinPct, fatPct, fibrePct, moisturePct, ashPct];
}

test.each([
  'Crude Protein (min.) 26.5%, Crude Fat (min.) 14%, Crude Fiber (max.) 3%, Moisture (max.) 10%, Ash 7%',
  'Crude Protein 26.5% min Crude Fat 14% min. 16% max. Crude Fiber 3% max Moisture 10% max Ash 7% max',
  'CRUDE PROTEIN, not less than.......26.5%\nCRUDE FAT, Minimum 14%\nFIBER – Max. 3%\nMOISTURE\t10.0 %\nASH | 7%',
  'Analysis (%): Protein: 26.5; Fat content: 14; Inorganic matter: 7; Crude fibres: 3; Moisture: 10.',
  'Protein (26,5%), Crude oils & fats (14%), Fibre (3%), Ash (7%), Water content (10%)',
  '26.5% protein, 14% fat, 3% fibre, 10% moisture, 7% ash',
  '26.5% protein 14% fat 3% fibre 10% moisture 7% ash 1% calcium',
  'Protein Fat Fibre Calcium Moisture Ash 26.5% 14% 3% 1% 10% 7%',
  'Protein\n26.5%\nFat\n14%\nFibre\n3%\nMoisture\n10%\nAsh\n7%',
  'Protein 265 g/kg, fat 140 g/kg, fibre 30 g/kg, moisture 100 g/kg, ash 70 g/kg',
  'Crude Protien 26.5%, Crude Fat 14%, Crude ber 3%, Moi ture 10%, Ash 7,096',
  'Lamb, chicken fat 5%, pea protein 4%, oils and fats 2%, water 1%. Protein 26.5%, omega-3 fats 1%, fat 14%, fibre 3%, moisture 10%, ash 7%',
  '26,5 % Rohprotein, 14 % Rohöle und -fette, 3 % Rohfaser, 10 % Feuchtegehalt, 7 % Rohasche',
  'Protéine : 26,5 % - Teneur en matières grasses : 14 % - Cellulose brute : 3 % - Humidité : 10 % - Cendres brutes : 7 %',
  "Proteína bruta 26'5%, aceites y grasas brutos 14%, fibra bruta 3%, humedad 10%, materia inorgánica 7%",
  'Umidità 10%, proteina grezza 26,5%, oli e grassi grezzi 14%, fibre grezze 3%, ceneri grezze 7%',
  'Ruw eiwit 26, 5%, ruw vet 14%, ruwe celstof 3%, vocht 10%, ruwe as 7%',
  'Protein 26·5%, fat l4%, fibre 3%, moisture 1O,0 %, ash 7%',
  'Per 1000 kcal: protein 70 g, fat 38 g. Protein 26.5%, fat 14%, fibre 3%, moisture 10%, ash 7%',
])('reads %j', (text) => {
  expect(analysisOf(text)).toEqual([26.5, 14, 3, 10, 7]);
});

test('reads an EU analysis without units, and taurine among its additives', () => {
  const text =
    'Protein 7.9, Fat content 4.4, Inorganic matter 1.4, Crude fibre 0.3, Moisture 84. Additives: Taurine 573 mg';
  expect(analysisOf(text)).toEqual([7.9, 4.4, 0.3, 84, 1.4]);
  expect(readLabel(text)).toMatchObject({ taurine: true, kcalPerKg: null });
});

test.each([
  [
    'Lamb 40%, chicken fat 7%, hydrolysed protein 2%, oils and fats (1%), cellulose 1%',
    [null, null, null, null, null],
  ],
  ['Crude protein 26%, crude ash 700%, crude fibre 045%', [26, null, null, null, null]],
  ['Protein 10%, fat 55%, ash 2%, moisture 80%', [10, null, null, 80, 2]],
  ['Protein 10%, fat 5%, ash 25%, moisture 80%', [10, 5, null, 80, null]],
  ['Protein: 26% - Crude fat: - Crude ash: 7%', [26, null, null, null, 7]],
  ['Crude protein 2B%, crude fat 1 4%, crude ash 7%', [null, null, null, null, 7]],
  ['Per 85 g pouch: protein 8 g, fat 4 g', [null, null, null, null, null]],
])('leaves out what %j does not plausibly give', (text, analysis) => {
  expect(analysisOf(text)).toEqual(analysis);
});

test.each([
  ['Crude protein 26%, moisture 0.7%', null],
  ['Crude fat 99.2%, moisture 0.7%', 0.7],
])('only an oil is nearly dry, so a photo of %j gives a moisture of %j', (text, moisturePct) => {
  expect(readLabel(text, { fromPhoto: true }).moisturePct).toBe(moisturePct);
});

test('takes an unusual whole number in a photo for a lost decimal mark', () => {
  const text = 'Crude protein 26%, crude fibre 25%';
  expect(analysisOf(text, { fromPhoto: true })).toEqual([26, null, null, null, null]);
  expect(analysisOf(text)).toEqual([26, null, 25, null, null]);
});

test.each([
  'Nutrient Dry matter As fed\nProtein 45% 9%\nFat 25% 5%\nMoisture - 80%',
  'Nutrient, Dry matter, As fed\nProtein, 45%, 9%\nFat, 25%, 5%\nMoisture, -, 80%',
  'Nutrient | As fed (%) | Dry Matter¹ (%) | g/1000 kcal\nProtein | 9 | 45 | 90\nFat | 5 | 25 | 50\nMoisture | 80',
  '% DM\t% as fed\nProtein (min) 45 9\nZinc (mg/kg) 150 30\nFat (min) 25 5\nMoisture 0 80',
  'g/100 kcal As fed\nProtein 8.6 9%\nFat 4.8 5%\nMoisture 76 80%',
  'Typical values per 150 g tray per 100 g\nProtein 13.5 g 9 g\nFat 7.5 g 5 g\nMoisture 120 g 80 g',
  'Per 100 g, per tray\nProtein 9 g, 13.5 g\nFat 5 g, 7.5 g\nMoisture 80 g, 120 g',
  'Trockenmasse / Frischmasse: Rohprotein 45 % / 9 %, Rohfett 25 % / 5 %, Feuchte 80 %',
  'Dry matter basis: protein 45%, fat 25%. As fed: protein 9%, fat 5%, moisture 80%',
  'Dry matter analysis\nProtein 45%\nFat 25%\nGuaranteed analysis\nProtein 9%\nFat 5%\nMoisture 80%',
  'Caloric distribution: protein 38%, fat 52%. Analysis: protein 9%, fat 5%, moisture 80%',
  'Protein 45% DM (9% as fed), fat 25% DM (5% as fed), moisture 80%',
  'Protein (dry matter) 45%, protein 9%, fat 5% (25% DM), moisture 80%',
  'Under 5% starch on a dry matter basis. Protein 9%, fat 5%, moisture 80%',
  'Guaranteed analysis | Dry matter\nProtein 9% 45%\nFat 5% 25%\nMoisture 80%',
  'Protein 13.5 g per 150 g tray, 9 g per 100 g. Fat 5%, moisture 80%',
  'Analysis per kg: protein 90, fat 50, moisture 800',
  '"";"Dry matter";"As fed"\n"Protein";"45%";"9%"\n"Fat";"25%";"5%"\n"Moisture";"";"80%"',
  'Droge stof 20%, eiwit 9%, vet 5%, vocht 80%',
  'Analysis (g/kg): crude protein 90, crude fat 50, moisture 800',
  'Per kg: protein 90 g, fat 50 g, moisture 800 g',
  'Protein (g/kg) 90\nFat g/100 g 5\nMoisture (%) 80',
  'Additives (g/kg): taurine 0.5. Protein 9, fat 5, moisture 80',
])('reads the figures as fed in %j', (text) => {
  expect(analysisOf(text)).toEqual([9, 5, null, 80, null]);
});

test.each([
  'Nutrient Dry Matter %\nProtein 45%\nFat 25%',
  'Per 100 g dry matter: protein 45 g, fat 25 g',
  '150 g tray 100 g\nProtein 13.5g 9g\nFat 7.5g 5g',
  'Crude protein 55, crude fat 30, moisture 890',
])('%j gives no figure as fed', (text) => {
  expect(analysisOf(text)).toEqual([null, null, null, null, null]);
});

test('a table’s head is no ingredient', () => {
  const text = 'Ingredients: lamb, rice\nNutrient, Dry matter, As fed\nProtein 45% 9%\nFat 25% 5%';
  expect(readLabel(text).ingredients).toEqual(['lamb', 'rice']);
});

test.each([
  ['Crude Protein (Min):%85.00\nCrude Fat (Min):%1.10', [85, 1.1, null, null, null]],
  ['Protein 79%, fat 4%, moisture 12%', [79, 4, null, 12, null]],
  ['Protein 79%, fat 4%, moisture 82%', [null, 4, null, 82, null]],
  ['Protein 13,48\nFat 7,1g', [13.4, 7.1, null, null, null]],
  ['Energy 383 kcal\n7.1g\nFat 1.0g\nof which saturates', [null, null, null, null, null]],
  ['Analysis\n26%\nProtein 14%\nFat 3%\nFibre 10%\nMoisture', [26, 14, 3, 10, null]],
])('a photo of %j gives %j', (text, analysis) => {
  expect(analysisOf(text, { fromPhoto: true })).toEqual(analysis);
});

function mineralsOf(text) {
  const { calciumPct, phosphorusPct, sodiumPct } = readLabel(text);
  return [calciumPct, phosphorusPct, sodiumPct];
}

test.each([
  'Calcium (min) 1.2%, Calcium (max) 1.6%, Phosphorous (min) 0.9%, Sodium (min) .35%',
  'Kalzium (Ca) 1,2 %, Phosphor (P) 0,9 %, Natrium (Na) 0,35 %',
  'calcio 12 g/kg, fósforo 9 g/kg, sodio 3,5 g/kg',
  'calcium 12.000 mg/kg, fosfor 9 000 mg/kg, natrium 3500 ppm',
  'calcium 1,200 mg/100 g, phosphorus 900 mg per 100 g, sodium 0.35 g/100g',
  'Au kg : calcium : 12 g - phosphore : 9 g - sodium : 3,5 g',
  'Minerals Calcium 1.2%, Phosphorus 0.9%, Sodium 0.35%',
  'Ca 1,2%, P 0,9%, Na: 0,35%',
  'calcium/phosphorus 1.2%/0.9%, sodium 0.35%',
  'rapport calcium/phosphore 1,3, calcium 1,2%, phosphore 0,9%, teneur en sodium 0,35%',
  'Phosphorus 2.4 g/1000 kcal, calcium 1.2%, phosphorus 0.9%, sodium 0.35%',
  'Glucosamine 0.1% Calcium 1.2% Phosphorus 0.9% Sodium 0.35% Taurine 1000 mg/kg',
])('reads the minerals in %j', (minerals) => {
  expect(mineralsOf(`Protein 26%, fat 14%, ${minerals}`)).toEqual([1.2, 0.9, 0.35]);
});

test.each([
  'Lamb, salmon oil, calcium 1%, sodium tripolyphosphate 0.3%. Protein 26%, fat 14%',
  'Protéines 26%, lipides 14%. Composition : agneau, carbonate de calcium 1%, chlorure de sodium (0,3%)',
  'Protein 26%, fat 14%. Additives: sodium selenite 0.3 mg/kg, pantotenato calcio 12 mg/kg',
  'Protein 26%, fat 14%, calcium:phosphorus 1.2:1, sodium 95 mg/100 kcal',
  'Protein 26%, fat 14%, calcium 12 g, phosphorus 900 mg',
  'Protein 26%, Fett 14%, Feuchte ca 10%',
  'Protein 26%, fat 14%, ash 7%, phosphorus 11%',
])('finds no mineral’s share in %j', (text) => {
  expect(mineralsOf(text)).toEqual([null, null, null]);
});

test('reads minerals that are given alone, and fatty acids', () => {
  expect(mineralsOf('Phosphorus 0.15%')).toEqual([null, 0.15, null]);
  expect(
    readLabel('Rohfett 14 %, Omega-3-Fettsäuren 0,5 %, n-6 Fettsäuren 2,5 %, Magnesium 0,085 %'),
  ).toMatchObject({ omega3Pct: 0.5, omega6Pct: 2.5, magnesiumPct: 0.085 });
});

test.each([
  'Crude Protein (min.) 26%, Crude Fiber (max.) 3%, Phosphorus (min) 0.9%, Sodium 0.3%',
  'Protein 26% min Fiber 3% max Phosphorus 0.9% min. 1.2% max. Sodium 0.3%',
  'Min. Protein 26%\nMax. Fibre 3%\nMin. Phosphorus 0.9%\nSodium 0.3%',
  'Protein, not less than 26%; Fibre < 3%; Phosphorus 0.9-1.2%; Sodium approx. 0.3%',
  'min. 26% protein, 3% fibre (max), 0.9% min phosphorus, 0.3% sodium',
])('keeps the bounds in %j', (text) => {
  expect(readLabel(text).bounds).toEqual({
    proteinPct: 'min',
    fibrePct: 'max',
    phosphorusPct: 'min',
  });
});

test('the figures are the same wherever the lines break', () => {
  const printed = fc.constantFrom(
    'Crude Protein (not less than) 26.5 %, Crude Fat 14 % min, Phosphorus 9 g / kg, Omega 3 Fatty Acids 0.5 %. Calorie content: 3 650 kcal ME / kg, 380 kcal per 104 g cup',
    'Pour 100 g : protéines brutes 9 g, teneur en matières grasses 5 g, sodium 120 mg. Energie : 356 kJ / 85 kcal pour 100 g',
    '26 % protein, 14 % crude oils and fats, 1.2 % calcium. kcal / kg ME : 3650',
  );
  const figuresOf = (text) =>
    Object.entries(readLabel(text)).filter(([key]) => /Pct|kcal|bounds|servings/.test(key));
  fc.assert(
    fc.property(printed, fc.infiniteStream(fc.constantFrom(' ', ' ', '\n')), (text, gaps) => {
      expect(figuresOf(text.replace(/ /g, () => gaps.next().value))).toEqual(figuresOf(text));
    }),
  );
});

test.each([
  ['Protein / Fat: 26% / 14%', { proteinPct: 26, fatPct: 14 }],
  ['Protein 85% from animals. Analysis: protein 26%, fat 9%', { proteinPct: 26 }],
  ['Digestible protein 22%, protein 26%, fat 9%', { proteinPct: 26 }],
  ['Protein (Min);:%26.00, ash 9.,3%', { proteinPct: 26, ashPct: 9.3 }],
  ['Protéine 8%, celulose brute 0,5%', { fibrePct: 0.5 }],
  ['Protein 8%, fat 5%, phosphorus 1.8‰', { phosphorusPct: 0.18 }],
  ['Protein 8 g, fat 5 g, phosphorus 0.4 g/MJ', { proteinPct: 8, phosphorusPct: null }],
  ['Protein 40%, fat 25%. All values are on a dry matter basis.', { proteinPct: null }],
  ['Protein* 40%, fat* 25%\n*dry matter basis', { proteinPct: null }],
  ['Protein 26%, fat 14%\nDry matter\n90%', { proteinPct: 26 }],
])('%j gives %j', (text, figures) => {
  expect(readLabel(text)).toMatchObject(figures);
});
