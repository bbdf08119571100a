import type { Names } from '../terms/term';

/** Their values aren't kept, but must not be taken for a neighbour's. */
export const OTHER_NUTRIENTS: Names = {
  en: `taurine, starch, carbohydrate, carbohydrates, NFE, saturated fat, linoleic acid, trans fat,
    chloride, digestible protein, soluble fibre, soluble fiber, insoluble fibre, insoluble fiber`,
  de: 'Taurin, Stärke, Kohlenhydrate, verdauliches Protein, verdauliches Rohprotein',
  fr: 'amidon, glucides, acides gras, protéines digestibles',
  es: 'taurina, proteína digestible',
  it: 'acidi grassi',
  nl: 'zetmeel, koolhydraten, verteerbaar eiwit',
  any: 'omega 9, DHA, EPA',
};

/** Beside a name, these show that it is a nutrient and no ingredient. */
export const CRUDE: Names = {
  en: 'crude, raw, content',
  de: 'roh, gehalt',
  fr: 'brut, brute, bruts, brutes, teneur en, teneurs en',
  es: 'bruta, brutas, bruto, brutos, cruda, contenido de, contenido en',
  it: 'grezza, grezze, grezzi, grezzo, greggia, gregge, greggi, tenore in, tenore di',
  nl: 'ruw, ruwe, gehalte',
};

export const BOUNDS = {
  min: {
    en: 'min, minimum, not less than, no less than, at least',
    de: 'mind, mindestens',
    fr: 'au moins, mini',
    es: 'mínimo, mínima',
    nl: 'minimaal',
  },
  max: {
    en: 'max, maximum, not more than, no more than, at most, less than',
    de: 'höchstens, maximal',
    fr: 'au plus, maxi',
    es: 'máximo, máxima',
    it: 'massimo',
    nl: 'maximaal',
  },
  typical: { en: 'approx, about, total, as fed, typical, average', de: 'ca', fr: 'environ' },
} satisfies Record<string, Names>;

/** What a figure, or a column of them, is a share of. */
export const SHARES_OF = {
  food: {
    en: 'as fed, as is, as sold, as served, wet basis, wet matter, fresh matter',
    de: 'Originalsubstanz, Frischsubstanz, Frischmasse, Feuchtsubstanz, ursprünglicher Substanz',
    fr: 'matière brute, sur brut, tel quel, produit brut',
    es: 'tal cual, materia fresca, materia húmeda, base húmeda',
    it: 'tal quale',
    nl: 'vers product, natte stof, zoals gevoerd',
  },
  'dry matter': {
    en: 'dry matter, dry weight, dry basis, DM, DMB',
    de: 'Trockenmasse, Trockensubstanz, TS',
    fr: 'matière sèche, MS, sur sec',
    es: 'materia seca, base seca',
    it: 'sostanza secca',
    nl: 'droge stof, DS',
  },
  calories: {
    en: `caloric basis, caloric distribution, calorie distribution, energy distribution,
      calorie breakdown, caloric breakdown, energy profile, calories from, % of calories, % of ME,
      % ME, % kcal`,
  },
} satisfies Record<string, Names>;

/** Above the column of names. */
export const NAME_COLUMN: Names = {
  en: 'nutrient, nutrients, nutrient content, average nutrient content, nutrient unit',
  de: 'Nährstoff, Nährstoffe',
  fr: 'nutriment, nutriments',
  es: 'nutriente, nutrientes',
  it: 'nutrienti',
  nl: 'voedingsstof, voedingsstoffen',
};
