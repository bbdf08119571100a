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
  ['Nutrient, Dry matter, As fed\nEnergy (kcal/kg), 4200, 1050', 1050],
  ['Nutrient Dry matter As fed\nProtein 40% 10%\nME 4,200 kcal/kg 1,050 kcal/kg', 1050],
  ['Nutrient As fed Dry matter\nProtein 10% 40%\nEnergy 1050 4200 kcal/kg', 1050],
  ['Dry matter | As fed\nFat | 20% | 5%\nCalorie content | 4200 kcal/kg | 1050 kcal/kg', 1050],
  ['Nutrient,Dry matter,As fed\nEnergy (kcal/kg),4200,1050', 1050],
  ['Nutrient\nDry matter\nAs fed\nkcal/kg\n4200\n1050', 1050],
  ['The dry matter gives 4200 kcal/kg, and the food 1050 kcal/kg', 1050],
  ['As fed Dry matter\nEnergy kcal/100 g 95 380', 950],
  ['Dry matter: fat 20%, 4200 kcal/kg. As fed: fat 5%, 1050 kcal/kg', 1050],
  ['Energy (dry matter) 4200 kcal/kg, energy (as fed) 1050 kcal/kg', 1050],
  ['Dry matter: protein 40%, fat 20%. Caloric content: 1050 kcal/kg', 1050],
  ['per 150 g tray per 100 g\nEnergy 565 kJ / 135 kcal 377 kJ / 90 kcal', 900],
  ['per 100 g per 150 g tray\nEnergy (kcal) 90 135', 900],
])('%j is %d kcal/kg', (text, kcalPerKg) => {
  expect(readLabel(text).kcalPerKg).toBe(kcalPerKg);
});

test.each([
  '380 kcal/cup',
  'Protein 2%, moisture 95%. Feed 110 kcal per kg body weight',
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
  ['3650 kcal/kg, 380 kcal/cup', ['cup', 380, null]],
  ['380 calories per standard 8 oz. cup', ['cup', 380, null]],
  ['3650 kcal/kg, 380 kcal per 8 oz (227 g) cup', ['cup', 380, null]],
  ['Net wt 4 lb: 380 kcal/cup', ['cup', 380, null]],
  ['380 kcal/cup (104 g)', ['cup', 380, 104]],
  ['380 kcal/cup. One 8 oz cup holds approx. 104 g', ['cup', 380, 104]],
  ['1 cup (104 g) = 380 kcal', ['cup', 380, 104]],
  ['95 kcal/3 oz (85 g) can', ['can', 95, 85]],
  ['Sodium 0.1%, Carbohydrates 0.5\nME Calories/can 67', ['can', 67, null]],
  ['Carbohydrates 12 Calories per tub 67', ['tray', 67, null]],
  ['72 kcal per 85 g pouch. 72 kcal par sachet de 85 g', ['pouch', 72, 85]],
  ['kcal/can: 95 (3 oz), 174 (5.5 oz)', ['can', 95, 85], ['can', 174, 156]],
  ['kcal/can: 5.5 oz: 174, 12.5 oz: 390', ['can', 174, 156], ['can', 390, 354]],
  ['kcal/pouch: 85 g = 72', ['pouch', 72, 85]],
  ['kcal/cup: 380 (8 oz)', ['cup', 380, null]],
  ['1.5 kcal/treat', ['piece', 1.5, null]],
  ['95 kcal/3-oz can, 174 kcal/5.5 oz. can', ['can', 95, 85], ['can', 174, 156]],
  ['3 oz can: 95 kcal; 5.5 oz can: 174 kcal', ['can', 95, 85], ['can', 174, 156]],
  ['3 oz: 95 kcal/can, 112 kcal/100g 5.5 oz: 174 kcal/can', ['can', 95, 85], ['can', 174, 156]],
  ['per 100 g per 150 g tray\nEnergy 90 kcal 135 kcal', ['tray', 135, 150]],
])('reads every size in %j', (text, ...sizes) => {
  expect(readLabel(text).servings.map(({ unit, kcal, grams }) => [unit, kcal, grams])).toEqual(
    sizes,
  );
});

test.each([
  '190 kcal per half cup',
  '1/2 cup = 190 kcal',
  '2 cups = 760 kcal',
  'Three treats: 30 kcal',
  'kcal/kg kcal/can\n1100 170',
])('%j gives no figure for one serving', (text) => {
  expect(readLabel(text).servings).toEqual([]);
});
