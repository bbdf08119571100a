import { unique } from '../values/lists';
import type { Species } from '../values/species';
import { foodWordsIn } from '../vocabulary/food-words';
import { holdsUnknownFood, isRecognised, mentionsIn, type Mention } from '../vocabulary/mentions';
import { meaningOfTag } from '../vocabulary/sensitivity-tags';
import { isNotFood } from '../vocabulary/tag-kinds';
import { termOf, TERMS } from '../vocabulary/terms/terms';
import { once, remember } from '../vocabulary/words/remember';
import { findInIngredients, lists, mayHide, type Eater } from './findings';
import type { ListedProduct } from './listing';
import { allListed, type Product } from './product';

/**
 * A fact about a food that holds for every pet, as one word, so that an index can store it.
 * A food fits a pet when it has none of the traits that count against that pet.
 */
export type Trait = string;

type Use = Pick<Mention, 'id' | 'status'>;

const STATUS_MARKS: Record<Use['status'], string> = {
  named: 'n',
  vague: 'v',
  sourced: 's',
  possible: 'p',
};
const DOUBTED: Trait = 'doubted';
const HOLDS_THE_UNKNOWN: Trait = 'unknown';

function traitOf({ id, status }: Use): Trait {
  return `${STATUS_MARKS[status]}_${id.replace(/\W/g, '_')}`;
}

const everyUse = once(() =>
  (Object.keys(STATUS_MARKS) as Use['status'][]).flatMap((status) =>
    Object.keys(TERMS).map((id) => ({ id, status })),
  ),
);
const traitsWhere = (counts: (use: Use) => boolean) => everyUse().filter(counts).map(traitOf);
const traitsListing = remember((id) => traitsWhere((use) => lists(use, id)));
const traitsHiding = remember((id) => traitsWhere((use) => mayHide(use, id)));
const TOXIC_TRAITS = {
  dog: once(() => traitsWhere(({ id }) => termOf(id).toxic?.dog !== undefined)),
  cat: once(() => traitsWhere(({ id }) => termOf(id).toxic?.cat !== undefined)),
};

function versionsOf({ product, listing }: ListedProduct): Product[] {
  return [product, ...listing.disagreeing];
}

function everythingNamedIn(listed: ListedProduct): string[] {
  return versionsOf(listed).flatMap((version) => [
    ...allListed(version),
    ...version.namedElsewhere,
    ...foodWordsIn(version.name ?? '', version.brand),
  ]);
}

function hasDoubtedList({ ingredients, doubts }: Product): boolean {
  return doubts.length > 0 || !ingredients.some(isRecognised);
}

export function madeFor(species: Species | 'both'): Trait {
  return `for_${species}`;
}

export function madeForAnother(species: Species): Trait {
  return madeFor(species === 'dog' ? 'cat' : 'dog');
}

/** Of the version that is shown and of all that disagree with it. */
export function traitsOf(listed: ListedProduct): Trait[] {
  const { product } = listed;
  return unique([
    ...versionsOf(listed).flatMap(({ species }) => (species ? madeFor(species) : [])),
    ...everythingNamedIn(listed).flatMap(mentionsIn).map(traitOf),
    ...(hasDoubtedList(product) ? [DOUBTED] : []),
    ...(product.ingredients.some(holdsUnknownFood) ? [HOLDS_THE_UNKNOWN] : []),
  ]);
}

/** The part of a tag that the vocabulary lacks has no traits. Only `findsNothingIn` checks that. */
export function traitsOfTag(tag: string): Trait[] {
  const { ids, assortedIds } = meaningOfTag(tag);
  return [...ids.flatMap(traitsListing), ...[...ids, ...assortedIds].flatMap(traitsHiding)];
}

export function traitsAgainst({ species, sensitivities }: Eater): Trait[] {
  return unique([
    madeForAnother(species),
    DOUBTED,
    ...(sensitivities.every(isNotFood) ? [] : [HOLDS_THE_UNKNOWN]),
    ...sensitivities.flatMap(traitsOfTag),
    ...TOXIC_TRAITS[species](),
  ]);
}

/** Whether no version of the food lists or may hide a sensitivity or a toxin, by today's rules. */
export function findsNothingIn(listed: ListedProduct, pet: Eater): boolean {
  return findInIngredients(everythingNamedIn(listed), pet).length === 0;
}
