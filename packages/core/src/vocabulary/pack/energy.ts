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

export const GRAMS_IN: [Names, number][] = [
  [{ any: 'kg, kilo, kilogram, kilogramme, kilogramm, kilogramo, chilogrammo' }, 1000],
  [{ any: 'g, gr, gm, gram, grams, gramm, grammes, gramos, grammi' }, 1],
  [{ en: 'lb, lbs, pound' }, 453.59237],
  [{ en: 'oz, ounce' }, 28.349523125],
];

export const SERVINGS = {
  cup: { en: 'cup', de: 'Tasse, Messbecher', es: 'taza', it: 'tazza', nl: 'maatbeker' },
  can: { en: 'can, tin', de: 'Dose', fr: 'boîte', es: 'lata', it: 'lattina', nl: 'blik, blikje' },
  pouch: {
    en: 'pouch, sachet, tube',
    de: 'Beutel',
    es: 'sobre, bolsita',
    it: 'busta, bustina',
    nl: 'zakje',
  },
  tray: {
    en: 'tray, tub, pot, bowl, carton, container',
    de: 'Schale',
    fr: 'barquette',
    es: 'tarrina, bandeja',
    it: 'vaschetta',
    nl: 'kuipje',
  },
  piece: {
    en: 'piece, treat, stick, chew, biscuit, bone, patty, nugget, strip',
    de: 'Stück',
    fr: 'friandise, bâtonnet',
    es: 'pieza, unidad',
    it: 'pezzo',
    nl: 'stuk',
  },
  /** Of no size that an owner could measure out. */
  other: { en: 'serving, portion, scoop, pack, bag', es: 'ración', it: 'porzione', nl: 'portie' },
} satisfies Record<string, Names>;

/** Between a serving and its weight or energy: "one cup holds 100 g". */
export const HOLDS: Names = {
  en: 'contains, provides, holds, weighs, equals, has, is',
  de: 'enthält, entspricht',
  fr: 'contient, apporte',
  es: 'contiene, aporta',
  nl: 'bevat',
};

/** Before a serving, these make a figure that of more or less than one. */
export const NOT_ONE: Names = {
  en: 'half, third, quarter, two, three, four, five, six, seven, eight, nine, ten, twelve',
  de: 'halbe, halbem, zwei, drei, vier, fünf',
  fr: 'demi, deux, trois, quatre, cinq',
  es: 'media, medio, tres, cuatro, cinco',
  it: 'mezza, mezzo, quattro, cinque',
  nl: 'half, halve, twee, drie, vier, vijf',
};

/** After a figure per kg: what a pet needs, and not what the food holds. */
export const BODY_WEIGHT: Names = {
  en: 'body weight, of body weight, BW',
  de: 'Körpergewicht',
  fr: 'de poids',
  es: 'de peso',
  it: 'di peso',
  nl: 'lichaamsgewicht',
};
