import type { Names } from '../terms/term';

/** Their values aren't kept, but must not be taken for a neighbour's. */
export const OTHER_NUTRIENTS: Names = {
  en: `calcium, phosphorus, sodium, potassium, magnesium, taurine, starch, carbohydrate,
    carbohydrates, NFE, saturated fat, linoleic acid, omega 3 fats, omega 6 fats, omega 3 oils,
    omega 6 oils, trans fat`,
  de: 'Kalzium, Phosphor, Natrium, Kalium, Taurin, Stärke, Kohlenhydrate',
  fr: 'phosphore, amidon, glucides, acides gras',
  es: 'calcio, fósforo, sodio, magnesio, taurina',
  nl: 'fosfor, zetmeel, koolhydraten',
  any: 'omega 3, omega 6, omega 9',
  it: 'acidi grassi',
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

export const BOUNDS: Names = {
  en: `min, max, minimum, maximum, not less than, not more than, no less than, no more than,
    at least, approx, about, total, as fed`,
  de: 'mind, ca',
  fr: 'au moins, au plus, environ',
  es: 'mínimo, máximo, mínima, máxima',
  it: 'minimo, massimo',
  nl: 'minimaal, maximaal',
};
