import type { Language, Names } from './term';

/** Words that change what the foods around them mean. */
export const GRAMMAR = {
  and: {
    en: 'and, plus, and others',
    de: 'und, sowie',
    fr: 'et',
    es: 'y',
    it: 'e, ed',
    nl: 'en',
    any: '&, +',
  },
  or: { en: 'or, nor', de: 'oder, noch', fr: 'ou, ni', es: 'o, ni', it: 'o, né, oppure' },
  with: {
    en: 'with, in',
    de: 'mit',
    fr: 'avec, au, aux, dans',
    es: 'con',
    it: 'con, nel, nelle, nei, nella',
    nl: 'met',
  },
  of: {
    en: 'of, from, by, as, the, a, an, to, for, per, at, on, used',
    de: 'aus, von, vom, der, die, das, den, des, als, für, pro, je, bestehend',
    fr: 'de, du, des, d, la, le, les, l, à, par, pour, un, une, comme, selon',
    es: 'de, del, la, las, los, el, al, para, por, como, una',
    it: 'di, del, della, dei, delle, da, dalla, il, al, per, dell',
    nl: 'van, uit, het, de, een, als, voor, aan',
  },
  /** Denies what follows. */
  without: {
    en: `no, non, without, made without, free from, free of, zero, never, not contain,
      doesn't contain, excludes, don't contain, don't use, don't add, not use, not add,
      not include, never use, never add, never contains, won't find, not made with, excluding,
      formulated without`,
    de: 'ohne, kein, frei von, ohne Zusatz von, Verzicht auf, verzichten auf',
    fr: 'sans, exempt, pas de, ne contient ni, ne contient pas',
    es: 'sin, libre de, no contiene',
    it: 'senza, privo, non contiene',
    nl: 'zonder, geen, vrij van',
  },
  /** The denials that plainly cover a whole list, as "no" and "sans" may not. */
  withoutAny: {
    en: `free from, free of, made without, not contain, doesn't contain, excludes, don't contain,
      don't use, don't add, not use, not add, not include, never use, never add, never contains,
      won't find, not made with, formulated without`,
    de: 'frei von, ohne Zusatz von, Verzicht auf, verzichten auf',
    fr: 'exempt, ne contient ni, ne contient pas',
    es: 'libre de, no contiene',
    it: 'privo, non contiene',
    nl: 'vrij van',
  },
  /** Takes back a denial: "not wheat-free". */
  hedge: {
    en: `not, isn't, aren't, wasn't, won't, don't, cannot, can't, no longer, no guarantee, never,
      unable, impossible, unlikely, almost, nearly, virtually, practically, largely, mostly, mainly,
      essentially, usually, typically, generally, hardly, partly, partially, may, might, should,
      could, to be, try, aim, strive, ask, if, unless`,
    de: `nicht, fast, nahezu, praktisch, weitgehend, weitestgehend, beinahe, kaum, meist, möglichst,
      überwiegend, keine Garantie`,
    fr: "pas, n'est plus, ne peut, ne pouvons, non garanti, presque, quasiment, pratiquement",
    es: 'no es, no está, no se, no puede, no podemos, no garantizado, casi, prácticamente',
    it: 'non è, non si, non può, non possiamo, non garantito, quasi, praticamente',
    nl: 'niet, bijna, vrijwel, nagenoeg, grotendeels, meestal, geen garantie',
  },
  /** Takes back the denial before it: "egg-free cannot be guaranteed". */
  unpromised: {
    en: "cannot be, can't be, can not be, not guaranteed, isn't guaranteed, false",
    de: 'kann nicht, nicht garantiert, nein',
    fr: "non garanti, n'est pas, ne peut",
    es: 'no se, no garantizado',
    it: 'non garantito, non può',
    nl: 'kan niet, niet gegarandeerd, nee',
  },
  /** Gives examples of what is denied: "no fillers such as corn". */
  suchAs: { en: 'such, like', de: 'wie', fr: 'tels que', nl: 'zoals' },
  /** Ends a denial: "no fillers, just lamb". */
  instead: {
    en: 'but, just, only, simply, instead',
    de: 'aber, nur, sondern, dafür',
    fr: 'juste, seulement, uniquement',
    es: 'pero, sino, solo, solamente',
    it: 'ma, soltanto',
    nl: 'maar, alleen, wel',
  },
  /** May stand between a denial and its food. */
  added: {
    en: 'added, any, artificial, synthetic, cheap, hidden, unnecessary, allergen',
    de: 'zugesetzt, künstlich',
    fr: 'ajout',
    it: 'aggiunta',
    nl: 'toegevoegd, toevoeging, kunstmatig',
  },
  /** Denies what came before. */
  free: { en: 'free', de: 'frei', nl: 'vrij' },
  /** Says that the brackets name only a share. */
  including: {
    en: `including, includes, include, incl, which, min, minimum, least, such, e.g., mainly, mostly,
      predominantly, primarily, etc, and others`,
    de: `davon, u.a., inkl, mind, mindestens, darunter, z.B., überwiegend, vorwiegend,
      hauptsächlich, unter anderem, usw`,
    fr: 'dont, compris, notamment, principalement, entre autres',
    es: 'incluido, incluyendo, cual, ellos, mínimo, principalmente, entre otros',
    it: 'cui, incluso, prevalentemente',
    nl: `waarvan, daarvan, waaronder, o.a., inclusief, minstens, minimaal, voornamelijk, bijv,
      zoals, onder andere`,
  },
  /** Opens the parts of an ingredient, also without brackets. */
  consisting: {
    en: 'consisting, comprising, composed',
    de: 'bestehend',
    fr: 'composé',
    es: 'compuesto',
    it: 'composto',
    nl: 'bestaande',
  },
  /** Leaves room for foods that aren't named: "pork and others", "except pork". */
  others: {
    en: 'other, others, and others, other ingredients, similar, except, for example',
    de: 'andere, weitere, u.a., u.v.m., unter anderem, teilweise, außer, zum Beispiel',
    fr: 'autres, entre autres, sauf, hors, par exemple, en partie',
    es: 'otros, otras, entre otros, excepto, por ejemplo',
    it: 'altri, altre, tranne, eccetto, ad es, ad esempio, per esempio',
    nl: 'andere, o.a., onder andere, vooral, deels, behalve, bijvoorbeeld',
  },
  /** A sentence with one of these tells what else is in the food: "It is coated with fat". */
  holds: {
    en: 'contain, coated, coating, filling, sprayed, basted',
    de: 'enthalten, ummantelt, Füllung',
    fr: 'enrobé, enrobage, fourrage',
    es: 'recubierto, relleno',
    it: 'ricoperto, ripieno',
    nl: 'bevatten, omhuld, vulling',
  },
  contains: { en: 'contains', de: 'enthält', fr: 'contient', es: 'contiene', nl: 'bevat' },
  traces: {
    en: `may contain, may also contain, traces of, also handles, also processes, that handles,
      that processes, same line, same facility, shared equipment, not free from, not guaranteed,
      cannot guarantee`,
    de: 'kann Spuren, Spuren von',
    fr: 'peut contenir, traces de, traces d, traces éventuelles',
    es: 'puede contener, trazas, no libre de, no exento de',
    it: 'può contenere, tracce, non privo, non senza',
    nl: 'kan sporen, sporen van',
  },
  /** "Beef flavoured meat" needn't be beef. */
  flavoured: {
    en: 'flavoured, flavored',
    de: 'Geschmack',
    fr: 'goût, saveur',
    es: 'sabor',
    it: 'gusto',
    nl: 'smaak',
  },
  hydrolysed: {
    en: 'hydrolysed, hydrolyzed, hydrolised, hydrolized, hydrolysate, hydrolyzate',
    de: 'hydrolysiert, hydrolisiert, Hydrolysat',
    fr: 'hydrolysé, hydrolisé, hydrolysat',
    es: 'hidrolizado',
    it: 'idrolizzato',
    nl: 'gehydrolyseerd, gehydroliseerd, hydrolysaat',
  },
  /** After a comma, these still describe the ingredient before it: "lamb, dried". */
  treated: {
    en: `dried, dehydrated, ground, fresh, cooked, anhydrous, monohydrate, pentahydrate, hydrate,
      pure, low ash, deboned, raw, desugared, milled, powdered, minced, hulled, refined, extracted`,
    de: `getrocknet, gemahlen, vermahlen, frisch, aufgeschlossen, entzuckert, extrahiert, aschearm,
      kaltgepresst, geschält, gekocht, raffiniert, inaktiviert, wasserfrei, Monohydrat, Pentahydrat`,
    fr: 'déshydraté, séché, moulu, anhydre',
    es: 'deshidratado, molido, anhidro',
    it: 'disidratato, essiccato, anidro',
    nl: 'gedroogd, gemalen, gedehydreerd, watervrij',
  },
  /** Words of sentences, which an ingredient list has no use for. */
  prose: {
    en: `is, are, was, were, been, be, has, have, had, will, can, should, must, do, does, not, we,
      our, you, your, my, he, she, her, his, it, its, they, their, them, this, that, these, those,
      what, when, where, why, how, if, but, than, then, also, very, every, always, please, try,
      love, help, give, keep, make, made, need, eat, ate, contains, dog, cat, puppy, kitten, pet,
      food, recipe, formula, diet, treat, daily, day, health, healthy, delicious, tasty, great,
      nice, complete, balanced, adult, weight, union, house, home, price, dish, bowl, work, park,
      loose, worse, sleep, dream, drape, hope, lamp, limb, limp, fact, fast, taste, check, choose,
      whose, once, later, letter, lover, deal, seal, meet, date, code, batch, pack, bag, vet,
      store, stored, mail, land, battle, button, salon, hairy, fairy, daisy, graph, raising,
      shallow, click, breed, pleasant, founder, surgeon, waiting, hearing, writing, insert,
      kitchen, toffee, coffin, hives, lives, spent, solve, launch, purchase, warehouse, tune, deck,
      dock, race, ride, rise, ripe, port, perk, coin, cord, cork, fist, mile, mink, lame, peak,
      oath, eats, whew, teal, veil, trust, beat, meant, melt, dogs, cats, pets, main, last, late,
      means, under, enter, risk, possible, trademark, registered, company, allergy, allergic,
      intolerance, intolerant, sensitive, sensitivity, suitable, ideal, available, street, road,
      place, Maine, coon, poodle, bulldog, whisker, sport, for allergens, in bold, isn't, aren't,
      don't, doesn't, won't, can't, who, perfect, recommended, wholesome, nutritious, irresistible,
      enjoy, reward, training, strong, shiny, happy, resealable, hypoallergenic, alternative,
      avoid, unlike, because, tummy, teeth, favourite, favorite, allergen`,
    de: `ist, sind, wird, werden, hat, kann, sollte, nicht, wir, unser, Sie, Ihr, Ihre, Ihrem,
      Ihren, dein, ein, eine, einem, einen, einer, eines, diese, auch, bitte, immer, enthält,
      enthalten, Hund, Katze, täglich, gesund, ausgewogen, Nahrung, machen, nach, bei, zum, zur,
      Reise, Seite, schon, andere, Farbe, Kinder, lang, Land, kalt, Ende, ersten, geeignet,
      Allergie, allergisch, Unverträglichkeit, erhältlich`,
    fr: `est, sont, être, peut, doit, pas, nous, notre, vous, votre, vos, ce, cette, qui, que,
      toujours, contient, chien, chat, aliment, jour, santé, équilibré, recette, voir, poids,
      boisson, mois, fois, race, tapis, fait, lors, entre, tout, vente, convient, idéal,
      intolérant, allergique, aussi, disposition, disponible, gamelle, grâce, urine`,
    es: `es, está, puede, debe, su, sus, tu, nuestro, este, que, siempre, contiene, perro, gato,
      alimento, día, salud, receta, peso, plato, nuevo, polo, tipo, cierto, donde, hacer, apto,
      adecuado, alérgico, intolerante, también`,
    it: `sono, può, deve, suo, tuo, vostro, questo, che, sempre, cani, gatto, alimento, giorno,
      salute, ricetta, lotto, nuovo, nuova, uomo, molto, collo, fatte, pesca, certo, adatto,
      allergico, intollerante, anche`,
    nl: `zijn, wordt, worden, heeft, kan, moet, niet, wij, onze, uw, jouw, deze, dit, dat, ook,
      altijd, bevat, hond, kat, katten, voeding, dag, gezond, lijst, eerst, eind, rond, maken, merk,
      dieren, veel, laat, geschikt, verkrijgbaar, geef`,
    any: 'Ltd, GmbH, LLC, Iams, Facebook, Instagram',
  },
  /** Common label words of languages that the vocabulary doesn't cover. */
  foreign: {
    any: `frango, galinha, farinha, milho, peixe, peixes, óleo, óleos, gordura, gorduras, cereais,
      minerais, subprodutos, animais, vegetais, leite, ovos, composição, skład, składniki, mięso,
      pochodzenia, zboża, kurczak, kurczaka, minerały, mączka, olej, składu, složení, maso, kuřecí,
      obiloviny, moučka, ingredienser, sammansättning, sammensætning, kött, kjøtt, kød, kyckling,
      kylling, biprodukter, mineraler, spannmål, hvete, hvede, koostumus, liha, lihaa, kana, kanaa,
      viljat, kivennäisaineet, vehnä, compoziție, pui, pește, uleiuri, grăsimi, porumb, grâu,
      sastav, meso, žitarice, piletina, összetétel, hús, csirke, gabonafélék, içindekiler, tavuk,
      buğday, cordeiro, ervilhas, cenoura, salmão, peru, och, og, med, vand, vatten, fisk, ja,
      oraz, produkty, roślinnego, mineralne, orez, podrijetla`,
  },
} satisfies Record<string, Names>;

export type Role = keyof typeof GRAMMAR;

/** Words that only ever stand between others. */
export const LINKS: Role[] = ['and', 'or', 'with', 'of'];

/** After one of these, a label names only some of a source: "animal fat (usually pork)". */
export const NAMING_ONLY_SOME: Role[] = ['including', 'others', 'hedge', 'suchAs', 'contains'];

/** Languages that close a denied list with "and", where the others say "or" or "nor". */
export const DENYING_WITH_AND: Language[] = ['de', 'nl'];

/** Languages that name a source after its part: "foie de porc". */
export const ROMANCE_LANGUAGES: Language[] = ['fr', 'es', 'it'];

/** Any other letter points to a language that the vocabulary doesn't cover. */
export const KNOWN_LETTERS = 'a-zàáâäçèéêëìíîïñòóôöùúûüÿßœμªº';
