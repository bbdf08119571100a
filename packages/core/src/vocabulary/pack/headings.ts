import type { Names } from '../terms/term';

export const HEADINGS = {
  ingredients: {
    en: `ingredients, ingredient list, ingredients list, ingredient, composition, what's in it,
      what's inside`,
    de: 'Zusammensetzung, Zutaten, Zutatenliste, Inhaltsstoffe',
    fr: 'composition, ingrédients',
    es: 'composición, ingredientes',
    it: 'composizione, ingredienti',
    nl: 'samenstelling, ingrediënten',
    any: `composição, skład, składniki, složení, zloženie, sammansättning, sammensætning,
      sammensetning, ingredienser, koostumus, compoziție, összetétel, sastav, içindekiler`,
  },
  /** A shop's pick of the ingredients, which isn't the whole list. */
  highlights: {
    en: `key ingredients, main ingredients, top ingredients, featured ingredients,
      primary ingredients, active ingredients, some of the ingredients, ingredients include`,
    de: 'Hauptzutaten, Hauptbestandteile, wichtigste Zutaten',
    fr: 'ingrédients principaux, principaux ingrédients, ingrédients clés',
    es: 'ingredientes principales, principales ingredientes, ingredientes clave',
    it: 'ingredienti principali, principali ingredienti, ingredienti chiave',
    nl: 'hoofdingrediënten, belangrijkste ingrediënten',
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
      calorie content, caloric content, metabolisable energy, metabolizable energy, typical values,
      nutrition information, nutritional values`,
    de: `Analyse, analytische Bestandteile, Nährwerte, Energiegehalt, umsetzbare Energie,
      Nährwertangaben, Nährwertdeklaration`,
    fr: `constituants analytiques, composants analytiques, composition analytique, analyse moyenne,
      analyse garantie, énergie métabolisable, valeur énergétique, valeurs nutritionnelles,
      déclaration nutritionnelle, informations nutritionnelles`,
    es: `componentes analíticos, constituyentes analíticos, composición analítica, análisis,
      análisis garantizado, energía metabolizable, información nutricional, valores nutricionales`,
    it: `componenti analitici, costituenti analitici, tenori analitici, analisi,
      energia metabolizzabile, valori nutrizionali, dichiarazione nutrizionale`,
    nl: 'analytische bestanddelen, gemiddelde analyse, voedingswaarde, energiewaarde',
  },
  other: {
    en: `feeding guide, feeding guidelines, feeding instructions, feeding directions,
      feeding recommendation, feeding recommendations, recommended feeding, daily feeding,
      directions, storage, store in, best before, best by, use by, manufactured by,
      manufactured for, distributed by, net weight, net wt, AAFCO statement, nutritional adequacy,
      transition, how to feed, serving suggestion, keep refrigerated, keep frozen, once opened,
      after opening, shake well, questions or comments, keep dry, keep cool, keep in a, store at,
      store cool, made in, produced by, packed by`,
    de: `Fütterungsempfehlung, Fütterungshinweis, Fütterungsanleitung, mindestens haltbar, Lagerung,
      Hersteller, Nettogewicht, unter Schutzatmosphäre, nach dem Öffnen, kühl und trocken,
      trocken lagern`,
    fr: `mode d'emploi, conseils d'utilisation, instructions d'utilisation, ration journalière,
      à utiliser de préférence, à conserver, fabriqué par, poids net, après ouverture, à consommer,
      conditionné sous, conseils de préparation`,
    es: `modo de empleo, instrucciones de uso, ración diaria, guía de alimentación,
      consumir preferentemente, fabricado por, peso neto, conservar en, una vez abierto,
      envasado en, agitar antes`,
    it: `istruzioni per l'uso, modalità d'uso, razione giornaliera, da consumarsi, conservare in,
      peso netto, dopo l'apertura, confezionato in`,
    nl: `voedingsadvies, voedingsrichtlijn, voedingsaanbevelingen, gebruiksaanwijzing, bewaaradvies,
      ten minste houdbaar, koel en droog, nettogewicht, na openen, verpakt onder, bereidingswijze`,
  },
} satisfies Record<string, Names>;

/** In a list's heading, these make it a pick: "Top 3 ingredients", "Ingredients (partial list)". */
export const PART_OF_LIST: Names = {
  en: 'top, first, partial, excerpt, selection, incomplete',
  de: 'Auszug, Auswahl',
  fr: 'liste partielle',
  es: 'lista parcial',
  it: 'elenco parziale',
  nl: 'selectie, gedeeltelijk',
};

/** In a list or right after it, these say that there is more of it. */
export const LIST_GOES_ON: Names = {
  en: `etc, and more, read more, see more, show more, view more, full list, complete list,
    full ingredients`,
  de: 'usw, mehr anzeigen, mehr lesen, weiterlesen',
  fr: 'voir plus, lire la suite',
  es: 'ver más, leer más',
  it: 'ecc, leggi tutto, mostra di più',
  nl: 'enz, lees meer, toon meer',
};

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
