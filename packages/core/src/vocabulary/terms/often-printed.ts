import type { Names, Terms } from './term';

/**
 * The commonest short words of ingredient lists. Almost any short word is one letter from some
 * rare food ("video" from Spanish "fideo"), so only a slip of one of these is trusted.
 */
export const OFTEN_PRINTED: Names = {
  en: `acid, almond, animal, apple, apples, bacon, barley, beans, beef, beet, broth, carrot,
    casein, cereal, cheese, chicken, chives, cocoa, coffee, corn, dried, duck, eggs, fish, flavor,
    flour, fresh, garlic, gluten, grain, grapes, ground, herring, iron, kelp, lamb, lentil, liver,
    maize, meal, meat, milk, mutton, oats, onion, onions, peanut, peas, pork, potato, poultry,
    prawns, pulp, rabbit, raisins, rice, salmon, salt, seed, shrimp, soya, starch, sweet, trout,
    tuna, turkey, veal, venison, water, wheat, whey, whole, yeast, yogurt, zinc, soybean, xylitol,
    anchovy, sardine, lactose`,
  de: `Dinkel, Ente, Erbsen, Fisch, Gerste, Hafer, Huhn, Hühner, Kalb, Lachs, Lamm, Leber, Mais,
    Mehl, Milch, Molke, Pferd, Pute, Reis, Rind, Rinder, Soja, Weizen, Zwiebel, Schwein, Eier, Käse`,
  fr: `agneau, bœuf, canard, dinde, farine, huile, lait, lapin, œufs, oignon, porc, poulet, saumon,
    thon, viande`,
  es: `aceite, arroz, atún, buey, carne, cerdo, conejo, harina, huevo, leche, maíz, pavo, pollo,
    queso, trigo, vacuno`,
  it: 'anatra, latte, maiale, manzo, pesce, riso, tonno, uova',
  nl: `eend, eieren, erwten, gerst, konijn, melk, rijst, rund, runder, tarwe, tonijn, varken,
    vlees, zalm`,
};

/** Harmless foods that OCR prints in place of an allergen. */
export const OFTEN_MISREAD = ['beet'];

/** Misreadings that no rule would find, by the term meant. OCR has no "œ", and beet has no liver. */
export const MISREAD_NAMES: Terms = {
  beef: {
    en: `beet broth, beet fat, beet liver, beet heart, beet lung, beet kidney, beet tallow,
      beet tripe`,
    fr: 'bceuf, beuf',
  },
  corn: { en: 'malze' },
  egg: { fr: 'ceuf, euf' },
  'sweet potato': { de: 'Sübkartoffel' },
};
