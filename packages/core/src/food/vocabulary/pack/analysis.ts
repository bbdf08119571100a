import type { Names } from '../term';

export const NUTRIENT_FIELDS = [
  'proteinPct',
  'fatPct',
  'fibrePct',
  'moisturePct',
  'ashPct',
] as const;
export type Nutrient = (typeof NUTRIENT_FIELDS)[number];

export const NUTRIENT_NAMES: Record<Nutrient, Names> = {
  proteinPct: {
    en: 'protein, proteins',
    de: 'Eiweiß, Eiweiss, Proteine, Rohprotein, Roheiweiß',
    fr: 'protéine, protéines',
    es: 'proteína, proteínas',
    it: 'proteina, proteine',
    nl: 'eiwit, eiwitten, proteïnen',
  },
  fatPct: {
    en: 'fat, fats, fat and oil, fats and oils, oil and fat, oil and fats, oils and fat',
    de: 'Fett, Fette, Rohfett, Fettgehalt',
    fr: 'matières grasses, matière grasse, matière grasses, graisse, graisses, lipides',
    es: 'grasa, grasas, materia grasa, materias grasas, contenido graso, extracto etéreo',
    it: 'grassi, grasso, materia grassa, materie grasse, sostanze grasse, lipidi',
    nl: 'vet, vetten, vetstof',
  },
  fibrePct: {
    // "Crude ber" is what is left of a lost "fi" ligature.
    en: 'fibre, fibres, fiber, fibers, crude ber, crude bre',
    de: 'Faser, Fasern, Ballaststoffe, Rohfaser',
    fr: 'fibres alimentaires',
    es: 'fibra, fibras',
    nl: 'celstof, vezel, vezels, vezelstof',
  },
  moisturePct: {
    en: 'moisture, humidity',
    de: 'Feuchtigkeit, Feuchtigkeits, Feuchte, Feucht, Restfeuchte, Feuchtegehalt',
    fr: 'humidité',
    es: 'humedad',
    it: 'umidità',
    nl: 'vocht, vochtigheid, vochtgehalte',
  },
  ashPct: {
    en: 'ash, ashes, inorganic matter, incinerated residue, inorganic',
    de: 'Asche, anorganischer Stoff, anorganische Stoffe, Rohasche',
    fr: `cendres, cendre, matière inorganique, matières inorganiques, matières minérales,
      matière minérale`,
    es: 'ceniza, cenizas, materia inorgánica',
    it: 'ceneri, cenere, materia inorganica',
    nl: 'anorganische stof, anorganische stoffen',
  },
};

/** These are also ingredients or everyday words, so they count only among other nutrients. */
export const AMBIGUOUS_NAMES: Record<Nutrient, Names> = {
  proteinPct: {},
  fatPct: {
    en: 'oil, oils, oils and fats',
    de: 'Öle und Fette, Öle und Rohfette',
    fr: 'gras, huiles et graisses, huiles et matières grasses',
    es: 'aceites y grasas',
    it: 'oli e grassi, olii e grassi',
    nl: 'oliën en vetten, vetten en oliën',
  },
  fibrePct: { fr: 'cellulose', es: 'celulosa', it: 'cellulosa' },
  moisturePct: { en: 'water', de: 'Wasser', fr: 'eau', es: 'agua', it: 'acqua' },
  ashPct: { en: 'mineral matter', nl: 'as' },
};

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
