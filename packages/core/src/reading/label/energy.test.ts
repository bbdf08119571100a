import { expect, test } from 'vitest';
import { readLabel } from './read-label';

test.each([
  ['3,650 kcal/kg', 3650],
  ['3.650 kcal/kg', 3650],
  ['3 650 kcal / kg', 3650],
  ['3650 kilocalories of metabolizable energy (ME) per kilogram', 3650],
  ['380 kcal/cup, 3650 kcal ME/kg', 3650],
  ['Calories: 3650 per kg (103 per oz)', 3650],
  ['ME (kcal/kg) 3650 ME (kcal/cup) 380', 3650],
  ['kcal/kg ME: 3650', 3650],
  ['3.65 kcal/g', 3650],
  ['1656 kcal/lb', 3650.9],
  ['85 kcal/100 g', 850],
  ['85,5 kcal pro 100g', 855],
  ['Moisture 80 Energy (kcal/100g): 85', 850],
  ['Per 100 g: 85 kcal', 850],
  ['1550 kJ/100 g', 3705],
  ['15,5 MJ/kg', 3705],
  ['MJ/kg: 15,5', 3705],
  ['1550 kJ / 370 kcal per 100 g', 3700],
  ['370 kcal (1550 kJ) per 100 g', 3700],
  ['Energy per kg: 15.5 MJ / 3,700 kcal', 3700],
  ['Omega 3 370 kcal/100g', 3700],
  ['Fat 0.5%, protein 4%, moisture 94%. 250 kcal/kg', 250],
  ['Gross energy: 4400 kcal/kg. Metabolisable energy: 3650 kcal/kg', 3650],
  ['4250 kcal/kg dry matter, 850 kcal/kg as fed', 850],
  ['850 kcal/kg Dry matter 20%', 850],
])('%j is %d kcal/kg', (text, kcalPerKg) => {
  expect(readLabel(text).kcalPerKg).toBe(kcalPerKg);
});

test.each([
  '380 kcal/cup',
  '12 kcal per treat',
  '72 kcal per 85 g pouch',
  'Energy 370 kcal',
  '3700 MJ/kg',
  '3700 kcal/100 g',
  '370 kcal/kg',
  'Protein 26%, fat 14%. 370 kcal/kg',
  'Protein 8%, fat 4%, moisture 82%. 850 kcal/100 g',
  'Protein 8%, fat 4%. 850 kcal/100 g',
  '1550 kJ/100 g, 90 kcal/100 g',
])('%j gives no kcal/kg', (text) => {
  expect(readLabel(text).kcalPerKg).toBeNull();
});

test.each([
  ['3650 kcal/kg, 380 kcal/cup', 'cup', 380],
  ['380 calories per standard 8 oz. cup', 'cup', 380],
  ['95 kcal/3 oz (85 g) can', 'can', 95],
  ['ME Calories/can 67', 'can', 67],
  ['72 kcal per 85 g pouch', 'pouch', 72],
])('%j gives a %s of %d kcal', (text, unit, kcal) => {
  expect(readLabel(text).servings).toMatchObject([{ unit, kcal }]);
});
