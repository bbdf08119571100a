import type { Names } from '../terms/term';

export interface NutrientFacts {
  title: string;
  names: Names;
  /** These are also ingredients or everyday words, so they count only among other nutrients. */
  ambiguousNames?: Names;
  /** An element's, which packs print in place of its name or after it. */
  symbol?: string;
  /** Chews, oils and supplements go beyond this, but a lost decimal mark is the likelier cause. */
  mostUsualPct: number;
  mostPct: number;
  decimals: number;
  /** Its share is already counted in that of another. */
  partOf?: 'ashPct' | 'fatPct';
}

function omegaNames(series: number): Names {
  const [omega, n] = [`omega ${series}`, `n ${series}`];
  return {
    en: `${omega}, ${omega} fatty acids, ${omega} fatty acid, ${omega} fats, ${omega} oils,
      ${n} fatty acids`,
    de: `${omega} Fettsäuren, ${n} Fettsäuren`,
    fr: `omégas ${series}, acides gras ${omega}, acides gras ${n}`,
    es: `ácidos grasos ${omega}, ácidos grasos ${n}`,
    it: `acidi grassi ${omega}, acidi grassi ${n}`,
    nl: `${omega} vetzuren, ${omega} vetzuur, ${n} vetzuren`,
    any: `ω ${series}`,
  };
}

const TABLE = {
  proteinPct: {
    title: 'Protein',
    names: {
      en: 'protein, proteins',
      de: 'Eiweiß, Eiweiss, Proteine, Rohprotein, Roheiweiß',
      fr: 'protéine, protéines',
      es: 'proteína, proteínas',
      it: 'proteina, proteine',
      nl: 'eiwit, eiwitten, proteïnen',
    },
    mostUsualPct: 65,
    mostPct: 95,
    decimals: 1,
  },
  fatPct: {
    title: 'Fat',
    names: {
      en: 'fat, fats, fat and oil, fats and oils, oil and fat, oil and fats, oils and fat',
      de: 'Fett, Fette, Rohfett, Fettgehalt',
      fr: 'matières grasses, matière grasse, matière grasses, graisse, graisses, lipides',
      es: 'grasa, grasas, materia grasa, materias grasas, contenido graso, extracto etéreo',
      it: 'grassi, grasso, materia grassa, materie grasse, sostanze grasse, lipidi',
      nl: 'vet, vetten, vetstof',
    },
    ambiguousNames: {
      en: 'oil, oils, oils and fats',
      de: 'Öle und Fette, Öle und Rohfette',
      fr: 'gras, huiles et graisses, huiles et matières grasses',
      es: 'aceites y grasas',
      it: 'oli e grassi, olii e grassi',
      nl: 'oliën en vetten, vetten en oliën',
    },
    mostUsualPct: 40,
    mostPct: 100,
    decimals: 1,
  },
  fibrePct: {
    title: 'Fibre',
    names: {
      // "Crude ber" is what is left of a lost "fi" ligature.
      en: 'fibre, fibres, fiber, fibers, crude ber, crude bre',
      de: 'Faser, Fasern, Ballaststoffe, Rohfaser',
      fr: 'fibres alimentaires',
      es: 'fibra, fibras',
      nl: 'celstof, vezel, vezels, vezelstof',
    },
    ambiguousNames: { fr: 'cellulose', es: 'celulosa', it: 'cellulosa' },
    mostUsualPct: 18,
    mostPct: 45,
    decimals: 1,
  },
  moisturePct: {
    title: 'Moisture',
    names: {
      en: 'moisture, humidity',
      de: 'Feuchtigkeit, Feuchtigkeits, Feuchte, Feucht, Restfeuchte, Feuchtegehalt',
      fr: 'humidité',
      es: 'humedad',
      it: 'umidità',
      nl: 'vocht, vochtigheid, vochtgehalte',
    },
    ambiguousNames: { en: 'water', de: 'Wasser', fr: 'eau', es: 'agua', it: 'acqua' },
    mostUsualPct: 95,
    mostPct: 99,
    decimals: 1,
  },
  ashPct: {
    title: 'Ash',
    names: {
      en: 'ash, ashes, inorganic matter, incinerated residue, inorganic',
      de: 'Asche, anorganischer Stoff, anorganische Stoffe, Rohasche',
      fr: `cendres, cendre, matière inorganique, matières inorganiques, matières minérales,
      matière minérale`,
      es: 'ceniza, cenizas, materia inorgánica',
      it: 'ceneri, cenere, materia inorganica',
      nl: 'anorganische stof, anorganische stoffen',
    },
    ambiguousNames: { en: 'mineral matter', nl: 'as' },
    mostUsualPct: 14,
    mostPct: 60,
    decimals: 1,
  },
  calciumPct: {
    title: 'Calcium',
    names: { en: 'calcium', de: 'Kalzium', es: 'calcio' },
    symbol: 'Ca',
    mostUsualPct: 3,
    mostPct: 30,
    decimals: 2,
    partOf: 'ashPct',
  },
  phosphorusPct: {
    title: 'Phosphorus',
    names: {
      en: 'phosphorus, phosphorous, phos',
      de: 'Phosphor',
      fr: 'phosphore',
      es: 'fósforo',
      nl: 'fosfor',
    },
    symbol: 'P',
    mostUsualPct: 2,
    mostPct: 20,
    decimals: 2,
    partOf: 'ashPct',
  },
  sodiumPct: {
    title: 'Sodium',
    names: { en: 'sodium', de: 'Natrium', es: 'sodio' },
    symbol: 'Na',
    mostUsualPct: 1.5,
    mostPct: 10,
    decimals: 2,
    partOf: 'ashPct',
  },
  potassiumPct: {
    title: 'Potassium',
    names: { en: 'potassium', de: 'Kalium', es: 'potasio', it: 'potassio' },
    symbol: 'K',
    mostUsualPct: 2,
    mostPct: 10,
    decimals: 2,
    partOf: 'ashPct',
  },
  magnesiumPct: {
    title: 'Magnesium',
    names: { en: 'magnesium', es: 'magnesio' },
    symbol: 'Mg',
    mostUsualPct: 0.3,
    mostPct: 5,
    decimals: 3,
    partOf: 'ashPct',
  },
  omega3Pct: {
    title: 'Omega-3',
    names: omegaNames(3),
    mostUsualPct: 4,
    mostPct: 60,
    decimals: 2,
    partOf: 'fatPct',
  },
  omega6Pct: {
    title: 'Omega-6',
    names: omegaNames(6),
    mostUsualPct: 7,
    mostPct: 75,
    decimals: 2,
    partOf: 'fatPct',
  },
} satisfies Record<string, NutrientFacts>;

/** Also the name of the product's field that holds it, as a percentage as fed. */
export type Nutrient = keyof typeof TABLE;

export const NUTRIENTS: Record<Nutrient, NutrientFacts> = TABLE;
export const NUTRIENT_FIELDS = Object.keys(TABLE) as Nutrient[];

/** With carbohydrate, these make up the whole food. */
export const MAIN_NUTRIENTS = NUTRIENT_FIELDS.filter((nutrient) => !NUTRIENTS[nutrient].partOf);

export function forEachNutrient<Value>(
  valueOf: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> {
  const entries = NUTRIENT_FIELDS.map((nutrient) => [nutrient, valueOf(nutrient)]);
  return Object.fromEntries(entries) as Record<Nutrient, Value>;
}
