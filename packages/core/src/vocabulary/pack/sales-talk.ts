import type { Names } from '../terms/term';

/** Large print with one of these is a boast or a caption, and no part of the product's name. */
export const SALES_TALK: Names = {
  en: `new, improved, no, made, helps, supports, rich in, high in, benefits, guarantee, guaranteed, your,
    our, nutritional, feeding, important`,
  de: 'neu, ohne, verbesserte, reich an, unterstützt, Ihr, Ihre, unser, unsere',
  fr: 'nouveau, nouvelle, sans, améliorée, fabriqué, votre, notre, valeurs, conseils',
  es: 'nuevo, nueva, sin, mejorada, ayuda, nuestro, nuestra',
  it: 'nuovo, nuova, senza, migliorata, aiuta, nostro, nostra',
  nl: 'nieuw, zonder, verbeterde, rijk aan, ondersteunt, uw, onze',
};
