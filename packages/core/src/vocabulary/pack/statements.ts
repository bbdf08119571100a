import type { Species } from '../../values/species';
import type { Names } from '../terms/term';

export const ANIMALS: Record<Species, Names> = {
  dog: {
    en: 'dog, dogs, puppy, puppies, canine',
    de: 'Hund, Hunde, Hunden, Hundes, Welpen',
    fr: 'chien, chiens, chiot, chiots',
    es: 'perro, perros, cachorro, cachorros',
    // "Cane" alone is also sugar cane.
    it: `cani, per cane, il cane, del cane, al cane, tuo cane, vostro cane, cane adulto,
      crocchette cane`,
    nl: 'hond, honden, pups',
  },
  cat: {
    en: 'cat, cats, kitten, kittens, feline',
    de: 'Katze, Katzen, Kätzchen',
    fr: `chats, chaton, chatons, pour chat, votre chat, du chat, le chat, chat adulte,
      chat stérilisé, croquettes chat, pâtée chat`,
    es: 'gato, gatos, gatito, gatitos',
    it: 'gatto, gatti, gattino, gattini',
    nl: 'kat, katten',
  },
};

export const NOT_ANIMALS: Names = {
  en: `cat's claw, cats claw, cat grass, cat mint, cat nip, cat fish, dog rose, dog fish, hot dog,
    cat no, kat nr, cat 3, kat 3`,
  fr: 'herbe aux chats, herbe à chats, menthe aux chats',
  es: 'uña de gato, hierba para gatos',
  it: 'erba dei gatti',
};

/** After an animal, these say whom the pack is for: "cat food", "Hundefutter". */
export const FOOD: Names = {
  en: `food, foods, treat, treats, snack, snacks, chew, chews, biscuits, formula, recipe, kibble,
    milk`,
  de: `futter, nahrung, nassfutter, trockenfutter, keks, kekse, kuchen, leckerli, leckerlis, milch,
    wurst, menü`,
  nl: 'voer, voeding, voeder, brokken, brok, koekjes, snoepjes, melk, worst',
};

export const FOR: Names = {
  en: 'for',
  de: 'für, fuer',
  fr: 'pour',
  es: 'para',
  it: 'per',
  nl: 'voor',
};

export const NOT_FOR: Names = {
  en: 'not, never, unsuitable, away from, out of reach, toxic to, harmful to, unsafe, dangerous',
  de: 'nicht, ungeeignet, kein',
  fr: 'pas',
  es: 'no apto, no dar, no es, no administrar',
  it: 'non adatto, non somministrare, non idoneo',
  nl: 'niet, ongeschikt',
};

/** Warnings that come after the animal: "für Katzen nicht geeignet". */
export const UNSUITABLE: Names = {
  de: 'nicht geeignet, ungeeignet, giftig',
  nl: 'niet geschikt, ongeschikt, giftig',
};

export const COMPLEMENTARY: Names = {
  en: `complementary, complimentary pet food, supplemental feeding, supplementary feed,
    supplementary food, intermittent, not a complete`,
  de: 'Ergänzungsfuttermittel, Ergänzungsfutter, Ergänzungsnahrung, Einzelfuttermittel',
  fr: 'complémentaire',
  es: 'complementario',
  it: 'complementare',
  nl: 'aanvullend, aanvullende',
};

export const COMPLETE: Names = {
  en: `complete and balanced, complete balanced, nutritionally complete, complete food,
    complete feed, complete pet, complete petfood, complete dog, complete cat, complete dry,
    complete wet, complete diet, complete dietetic, complete nutrition, a complete,
    formulated to meet`,
  de: 'Alleinfuttermittel, Alleinfutter, Alleinnahrung, Vollnahrung',
  fr: 'aliment complet, aliments complets, diététique complet, complet et équilibré',
  es: 'alimento completo, pienso completo, dietético completo, completo y equilibrado',
  it: 'mangime completo, completo e bilanciato',
  nl: `volledig diervoeder, volledig voer, volledig voeder, volledige voeding, volledig dieetvoer,
    volledig hondenvoer, volledig kattenvoer, compleet voer, complete voeding`,
};

export const LIFE_STAGES = {
  all: {
    en: 'all life stages, all ages, growth and maintenance, growth or maintenance',
    de: 'alle Lebensphasen, jeden Alters',
    fr: 'tous les stades, tous âges',
    es: 'todas las etapas, todas las edades',
    it: 'tutte le fasi, tutte le età',
    nl: 'alle leeftijden, alle levensfasen',
  },
  growth: {
    en: 'puppy, puppies, kitten, kittens, junior, for growth, for the growth',
    de: 'Welpen, Welpenfutter, Kätzchen, Junghunde',
    fr: 'chiot, chiots, chaton, chatons',
    es: 'cachorro, cachorros, gatito, gatitos',
    it: 'cuccioli, cucciolo, gattini, gattino',
    nl: 'pups',
  },
  senior: {
    en: 'senior, seniors',
    de: 'Senioren, ältere',
    fr: 'âgés',
    es: 'mayores de 7',
    it: 'anziani',
    nl: 'oudere',
  },
  adult: {
    en: 'adult, adults, for maintenance',
    de: 'ausgewachsene, erwachsene, adulte',
    fr: 'adulte, adultes',
    es: 'adulto, adultos',
    it: 'adulti',
    nl: 'volwassen',
  },
} satisfies Record<string, Names>;

/** What comes before one of these in a sentence is the product's name. */
export const AFTER_THE_NAME: Names = {
  en: `is formulated to meet, are formulated to meet, is a complete, is a complementary,
    provides complete and balanced`,
  de: 'ist ein Alleinfuttermittel, ist ein Diät-Alleinfuttermittel, ist ein Ergänzungsfuttermittel',
  fr: 'est un aliment',
  es: 'es un alimento',
  it: 'è un alimento',
  nl: 'is een volledig, is een aanvullend',
};

export const BEFORE_THE_NAME: Names = { en: 'substantiate that, substantiates that' };

export const NOT_A_NAME: Names = {
  en: 'this, it, these',
  de: 'dies, dieses, es',
  fr: 'ce, ceci',
  es: 'este',
  it: 'questo',
  nl: 'dit',
};
