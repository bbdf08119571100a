import type { Names } from '../terms/term';

export const KILOCALORIES: Names = {
  en: 'kcal, kcals, cal, calories, calorie content, kilocalories, k/cal',
  de: 'Kalorien, Kilokalorien',
  es: 'calorías, kilocalorías',
  nl: 'calorieën',
  // As OCR reads the last letter.
  any: 'kcai, kca1, keal',
};

/** The first letters of the words for energy. */
export const ENERGY: Names = { en: 'energ, calor', de: 'Kalor, Brennwert' };

export const PER: Names = {
  en: 'per, per a, each',
  de: 'pro, je',
  fr: 'par, pour, au, aux',
  es: 'por, cada',
  it: 'x',
};

/** May stand between a unit and its basis: "kcal ME/kg". */
export const METABOLISABLE: Names = {
  en: `ME, metabolizable energy, metabolisable energy, of metabolizable energy,
    of metabolisable energy, calculated`,
  fr: 'EM',
};

/** Before a figure: energy that the pet can't all use. */
export const GROSS_ENERGY: Names = {
  en: 'gross energy',
  de: 'Bruttoenergie',
  fr: 'énergie brute',
  es: 'energía bruta',
  it: 'energia lorda',
  nl: 'bruto energie',
};

/** After a figure: it is for the food without its water. */
export const DRY_MATTER: Names = {
  en: 'dry matter, DM',
  de: 'Trockenmasse, Trockensubstanz, TS',
  fr: 'matière sèche, MS',
  es: 'materia seca',
  it: 'sostanza secca',
  nl: 'droge stof',
};

export const GRAMS_IN: [Names, number][] = [
  [{ any: 'kg, kilo, kilogram, kilogramme, kilogramm, kilogramo, chilogrammo' }, 1000],
  [{ any: 'g, gr, gm, gram, grams, gramm, grammes, gramos, grammi' }, 1],
  [{ en: 'lb, lbs, pound' }, 453.59237],
  [{ en: 'oz, ounce' }, 28.349523125],
];

export const SERVINGS = {
  cup: { en: 'cup', de: 'Tasse, Messbecher', es: 'taza', it: 'tazza' },
  can: { en: 'can, tin', de: 'Dose', fr: 'boîte', es: 'lata', it: 'lattina', nl: 'blik, blikje' },
  pouch: {
    en: 'pouch, sachet',
    de: 'Beutel',
    es: 'sobre, bolsita',
    it: 'busta, bustina',
    nl: 'zakje',
  },
} satisfies Record<string, Names>;

export const OTHER_SERVINGS: Names = {
  en: `treat, piece, stick, chew, biscuit, bone, serving, tray, tub, tube, pot, patty, nugget,
    scoop, carton, container, pack, bowl`,
  de: 'Stück, Schale',
  fr: 'barquette',
  nl: 'stuk, kuipje',
};
