import type { Day } from '../values/schemas';
import type { ListedProduct, Listing } from './listing';
import { allListed, BLANK_PRODUCT, type Product } from './product';

/** One version of what a barcode holds. */
export interface Candidate {
  source: Listing['source'];
  product: Product;
  /** The same for candidates with the same ingredient list. */
  recipe: string;
  enteredOn: Day | null;
  /** How many independent sources gave this version. */
  sources: number;
}

const MAX_WHOLE_RIVALS = 3;
const POOLED_LIMITS = { ingredients: 500, characters: 10_000 };

function agreeingSources({ recipe }: Candidate, candidates: readonly Candidate[]): number {
  const agreeing = candidates.filter((other) => other.recipe === recipe);
  const confirmed = agreeing.filter(({ source }) => source !== 'open-pet-food-facts');
  const imports = agreeing.length - confirmed.length;
  // One household may have confirmed the same list for two species, so its counts aren't added.
  return Math.max(1, imports + Math.max(0, ...confirmed.map(({ sources }) => sources)));
}

function bestFirst(first: Candidate, second: Candidate): number {
  const sources = Math.max(1, second.sources) - Math.max(1, first.sources);
  return sources || (second.enteredOn ?? '').localeCompare(first.enteredOn ?? '');
}

function contradicts({ recipe, product: { species } }: Candidate, shown: Candidate): boolean {
  return recipe !== shown.recipe || (species !== null && species !== shown.product.species);
}

/**
 * Any number of rival lists as one product for each species, holding only the ingredients that
 * `known` products lack. A scan keeps its listing, so the size must not grow with the entries.
 */
function pool(rivals: readonly Product[], known: readonly Product[]) {
  const seen = new Set(rivals.length > 0 ? known.flatMap(allListed) : []);
  const room = { ...POOLED_LIMITS };
  const hasRoom = () => room.ingredients >= 0 && room.characters >= 0;
  const bySpecies = new Map<Product['species'], string[]>();

  for (const rival of rivals) {
    const pooled = bySpecies.get(rival.species) ?? [];
    bySpecies.set(rival.species, pooled);
    for (const ingredient of allListed(rival).filter((listed) => !seen.has(listed))) {
      seen.add(ingredient);
      room.ingredients -= 1;
      room.characters -= ingredient.length;
      if (hasRoom()) pooled.push(ingredient);
    }
  }
  const products = [...bySpecies].map(([species, ingredients]): Product => ({
    ...BLANK_PRODUCT,
    species,
    ingredients,
  }));
  return { products, complete: hasRoom() };
}

/**
 * Shows the household's own newest entry, or else the version with the most sources, and then the
 * newest. Users' candidates come newest first. All that disagree go along, to be checked too.
 */
export function chooseListing(candidates: readonly Candidate[]): ListedProduct | null {
  const ranked = [...candidates].sort(bestFirst);
  const shown = candidates.find(({ source }) => source === 'own-household') ?? ranked[0];
  if (!shown) return null;

  const rivals = ranked.filter((other) => contradicts(other, shown)).map(({ product }) => product);
  const whole = rivals.slice(0, MAX_WHOLE_RIVALS);
  const pooled = pool(rivals.slice(MAX_WHOLE_RIVALS), [shown.product, ...whole]);
  return {
    product: shown.product,
    listing: {
      source: shown.source,
      enteredOn: shown.enteredOn,
      // With an ingredient left unchecked, the list is trusted no more than a single source's.
      agreeingSources: pooled.complete ? agreeingSources(shown, candidates) : 1,
      disagreeing: [...whole, ...pooled.products],
    },
  };
}
