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
