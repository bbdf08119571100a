import type { Product } from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';

export interface SampleProduct {
  name: string;
  brand: string;
  /** GS1 keeps the prefix 952 for examples, so no maker's product has these codes. */
  barcode: string;
  inCatalogue: boolean;
  /** What it is good for trying. */
  shows: string;
  label: string;
}

const BRAND = 'Sample Kitchen';

/** Made-up foods, for trying the app and for tests. */
export const SAMPLE_PRODUCTS = {
  lambKibble: {
    name: 'Lamb & Rice',
    brand: BRAND,
    barcode: '9520000000011',
    inCatalogue: true,
    shows: 'A dog food with nothing vague or missing, which can be Suitable by data',
    label: `Lamb & Rice
Complete food for adult dogs
Ingredients: Lamb, lamb meal, brown rice, oats, lamb fat, dried beet pulp, flaxseed, sunflower oil, salt, potassium chloride.
Guaranteed Analysis: Crude Protein (min) 25%, Crude Fat (min) 14%, Crude Fiber (max) 4%, Moisture (max) 10%.
Calorie Content: 3500 kcal/kg, 380 kcal/cup.`,
  },
  chickenKibble: {
    name: 'Chicken & Barley',
    brand: BRAND,
    barcode: '9520000000028',
    inCatalogue: true,
    shows: 'A dog food that lists chicken, wheat and egg',
    label: `Chicken & Barley
Complete food for adult dogs
Ingredients: Chicken, chicken meal, barley, whole wheat, chicken fat, dried egg, peas, dried beet pulp, salt, calcium carbonate.
Guaranteed Analysis: Crude Protein (min) 27%, Crude Fat (min) 16%, Crude Fiber (max) 3.5%, Moisture (max) 10%.
Calorie Content: 3700 kcal/kg, 405 kcal/cup.`,
  },
  venisonKibble: {
    name: 'Venison & Potato',
    brand: BRAND,
    barcode: '9520000000035',
    inCatalogue: true,
    shows: 'A dog food with one protein, as for a food trial',
    label: `Venison & Potato
Complete food for adult dogs
Ingredients: Venison, venison meal, potatoes, sweet potatoes, sunflower oil, flaxseed, calcium carbonate, salt.
Guaranteed Analysis: Crude Protein (min) 23%, Crude Fat (min) 13%, Crude Fiber (max) 4%, Moisture (max) 10%.
Calorie Content: 3450 kcal/kg, 365 kcal/cup.`,
  },
  chickenPate: {
    name: 'Chicken Dinner',
    brand: BRAND,
    barcode: '9520000000042',
    inCatalogue: true,
    shows: 'A wet cat food that lists chicken, and much phosphorus',
    label: `Chicken Dinner
Complete food for adult cats
Ingredients: Chicken, chicken broth, chicken liver, carrots, guar gum, potassium chloride, salt, taurine.
Guaranteed Analysis: Crude Protein (min) 10%, Crude Fat (min) 6%, Crude Fiber (max) 1%, Moisture (max) 78%, Phosphorus (min) 0.33%.
Calorie Content: 1050 kcal/kg, 89 kcal/can.`,
  },
  meatyPouch: {
    name: 'Meaty Chunks in Gravy',
    brand: BRAND,
    barcode: '9520000000059',
    inCatalogue: true,
    shows: 'A cat food whose vague terms may hide a sensitivity',
    label: `Meaty Chunks in Gravy
Complete pet food for adult cats
Composition: Meat and animal derivatives (38%, including beef 4%), cereals, oils and fats, minerals, various sugars.
Additives per kg: Vitamin D3 250 IU, Taurine 500 mg.
Analytical constituents: Protein 8.5%, Fat content 4.5%, Inorganic matter 2%, Crude fibre 0.3%, Moisture 82%, Phosphorus 0.17%.
Energy: 82 kcal/100 g.
85 g pouch`,
  },
  salmonKibble: {
    name: 'Salmon & Peas',
    brand: BRAND,
    barcode: '9520000000066',
    inCatalogue: true,
    shows: 'A dry cat food with nothing vague or missing, which can be Suitable by data',
    label: `Salmon & Peas
Complete food for adult cats
Ingredients: Salmon, salmon meal, peas, potatoes, salmon oil, flaxseed, potassium chloride, taurine.
Guaranteed Analysis: Crude Protein (min) 34%, Crude Fat (min) 16%, Crude Fiber (max) 3%, Moisture (max) 9%, Phosphorus (max) 0.8%.
Calorie Content: 3800 kcal/kg, 420 kcal/cup.`,
  },
  duckKibble: {
    name: 'Duck & Oats',
    brand: BRAND,
    barcode: '9520000000080',
    inCatalogue: true,
    shows: 'A dog food with a flavouring, a long tail of vitamins and no printed calories',
    label: `Duck & Oats
Complete food for adult dogs
Composition: Dried duck, oats, rice, duck fat, dried beet pulp, natural flavouring, chicory root, salt, potassium chloride, zinc sulphate, ferrous sulphate, vitamin E, niacin, vitamin A, vitamin D3.
Analytical constituents: Protein 26%, Fat content 14%, Crude fibre 3%, Crude ash 7%.`,
  },
  porkKibble: {
    name: 'Pork & Pumpkin',
    brand: BRAND,
    barcode: '9520000000097',
    inCatalogue: true,
    shows: 'A dog food for puppies too, which the catalogue offers in place of one with chicken',
    label: `Pork & Pumpkin
Complete food for dogs of all life stages
Ingredients: Pork, pork meal, brown rice, pumpkin, pork fat, flaxseed, calcium carbonate, salt.
Guaranteed Analysis: Crude Protein (min) 28%, Crude Fat (min) 16%, Crude Fiber (max) 4%, Moisture (max) 10%.
Calorie Content: 3650 kcal/kg, 395 kcal/cup.`,
  },
  turkeyStew: {
    name: 'Turkey Stew',
    brand: BRAND,
    barcode: '9520000000073',
    inCatalogue: false,
    shows: 'A dog food that the catalogue lacks until someone confirms its label',
    label: `Turkey Stew
Complete food for adult dogs
Ingredients: Turkey, turkey broth, turkey liver, sweet potatoes, carrots, peas, guar gum, salt.
Guaranteed Analysis: Crude Protein (min) 9%, Crude Fat (min) 5%, Crude Fiber (max) 1.5%, Moisture (max) 78%.
Calorie Content: 980 kcal/kg, 360 kcal/can.`,
  },
} satisfies Record<string, SampleProduct>;

export function productOf({ name, brand, label }: SampleProduct): Product {
  return { ...readLabel(label), name, brand };
}
