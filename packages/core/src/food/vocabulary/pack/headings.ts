import type { Names } from '../term';

export const HEADINGS = {
  ingredients: {
    en: 'ingredients, ingredient list, ingredients list, ingredient, composition',
    de: 'Zusammensetzung, Zutaten, Zutatenliste, Inhaltsstoffe',
    fr: 'composition, ingrédients',
    es: 'composición, ingredientes',
    it: 'composizione, ingredienti',
    nl: 'samenstelling, ingrediënten',
    any: `composição, skład, składniki, složení, zloženie, sammansättning, sammensætning,
      sammensetning, ingredienser, koostumus, compoziție, összetétel, sastav, içindekiler`,
  },
  additives: {
    en: `additives, nutritional additives, technological additives, sensory additives,
      zootechnical additives`,
    de: `Zusatzstoffe, ernährungsphysiologische Zusatzstoffe, technologische Zusatzstoffe,
      sensorische Zusatzstoffe`,
    fr: 'additif, additifs, additifs nutritionnels, additifs technologiques, additifs sensoriels',
    es: 'aditivos, aditivos nutricionales, aditivos tecnológicos, aditivos organolépticos',
    it: 'additivi, additivi nutrizionali, additivi tecnologici, additivi organolettici',
    nl: `toevoegingsmiddelen, toevoegingen, additieven, voedingsadditieven,
      nutritionele toevoegingsmiddelen, nutritionele toevoegingen, nutritionele additieven,
      technologische toevoegingsmiddelen`,
  },
  analysis: {
    en: `analysis, guaranteed analysis, typical analysis, nutritional analysis, average analysis,
      analytical constituents, analytical components, nutritional information, nutrition facts,
      calorie content, caloric content, metabolisable energy, metabolizable energy`,
    de: 'Analyse, analytische Bestandteile, Nährwerte, Energiegehalt, umsetzbare Energie',
    fr: `constituants analytiques, composants analytiques, composition analytique, analyse moyenne,
      analyse garantie, énergie métabolisable, valeur énergétique`,
    es: `componentes analíticos, constituyentes analíticos, composición analítica, análisis,
      análisis garantizado, energía metabolizable`,
    it: `componenti analitici, costituenti analitici, tenori analitici, analisi,
      energia metabolizzabile`,
    nl: 'analytische bestanddelen, gemiddelde analyse, voedingswaarde, energiewaarde',
  },
  other: {
    en: `feeding guide, feeding guidelines, feeding instructions, feeding directions,
      feeding recommendation, feeding recommendations, recommended feeding, daily feeding,
      directions, storage, store in, best before, best by, use by, manufactured by,
      manufactured for, distributed by, net weight, net wt, AAFCO statement, nutritional adequacy`,
    de: `Fütterungsempfehlung, Fütterungshinweis, Fütterungsanleitung, mindestens haltbar,
      Lagerung, Hersteller, Nettogewicht`,
    fr: `mode d'emploi, conseils d'utilisation, instructions d'utilisation, ration journalière,
      à utiliser de préférence, à conserver, fabriqué par, poids net`,
    es: `modo de empleo, instrucciones de uso, ración diaria, guía de alimentación,
      consumir preferentemente, fabricado por, peso neto`,
    it: `istruzioni per l'uso, modalità d'uso, razione giornaliera, da consumarsi, conservare in,
      peso netto`,
    nl: `voedingsadvies, voedingsrichtlijn, voedingsaanbevelingen, gebruiksaanwijzing,
      bewaaradvies, ten minste houdbaar, koel en droog, nettogewicht`,
  },
} satisfies Record<string, Names>;

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS: Names = {
  en: 'min, max, approx, incl, inc, no, st, vit, equiv, eq',
  de: 'mind, inkl, ca, getr, bzw, nr, hydr, tier, pflanzl, entspr, gem, nat',
  fr: 'env',
  any: 'sp, spp, ssp, var',
};

/** Around a percentage, these open the minor ingredients: "contains 2% or less of". */
export const MINOR_INGREDIENTS = {
  contains: { en: 'contains' },
  lessThan: { en: 'less than' },
  orLess: { en: 'or less' },
  of: { en: 'of, of the following, of each of the following' },
} satisfies Record<string, Names>;
