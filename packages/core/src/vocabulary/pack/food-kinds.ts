import type { Names } from '../terms/term';

/** Words in a product's name that tell how it is fed. */
export const KIND_WORDS = {
  treat: {
    en: `treat, treats, snack, snacks, chew, chews, stick, sticks, stix, biscuit, biscuits, jerky,
      strips, rewards, topper, cookies`,
    de: 'Leckerli, Leckerlis, Leckerchen, Kauknochen, Kaustangen, Kaustreifen, Kausnack, Kekse',
    fr: 'friandise, friandises, bâtonnets, lamelles, à mâcher, récompenses',
    es: 'premios, golosinas, galletas, barritas',
    it: 'biscotti, premietti, bastoncini',
    nl: 'snoepjes, koekjes, kauwstaaf, kauwbot',
  },
  wet: {
    en: 'wet, pâté, loaf, mousse, stew, in gravy, in jelly, in broth, pouch, pouches, canned',
    de: 'Nassfutter, Pastete, in Sauce, in Soße, in Gelee',
    fr: 'pâtée, terrine, terrines, émincés, effilés, en sauce, en gelée',
    es: 'húmedo, húmeda, en salsa, en gelatina',
    it: 'umido, bocconcini, in salsa, in gelatina',
    nl: 'natvoer, in saus, in gelei',
  },
  dry: {
    en: 'dry, kibble, kibbles',
    de: 'Trockenfutter, Kroketten',
    fr: 'croquette, croquettes',
    es: 'pienso, croquetas',
    it: 'crocchette, croccantini',
    nl: 'droogvoer, brokken, brokjes',
  },
} satisfies Record<string, Names>;
