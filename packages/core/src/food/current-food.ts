import { z } from 'zod';
import { fingerprint } from '../values/fingerprint';
import { oldestFirst, unique } from '../values/lists';
import { instantSchema } from '../values/schemas';
import type { Species } from '../values/species';
import { addingTo } from './coverage';
import { foodSchema, type Food } from './food';
import { figuresBesides, figuresIn } from './other-figures';
import { allListed, type Product } from './product';

const versionSchema = z.object({
  id: z.string().max(40),
  at: instantSchema,
  /** The sources and edits that the food was made from. */
  evidence: z.array(z.string().max(80)),
  food: foodSchema,
});
export type FoodVersion = z.infer<typeof versionSchema>;

/**
 * A scan's food as it last was, under the scan's id, for the copies that outlive the scan or its
 * recipe. Members who edit at the same time each leave a version.
 */
export const keptFoodSchema = z.object({ versions: z.array(versionSchema) });

/** What the household holds now about the food that a copy was made of. */
export interface FoodFacts {
  /** Null once its scan is deleted. */
  scanned: Food | null;
  versions: readonly FoodVersion[];
  /** The other scans of its barcode. */
  twins: readonly Food[];
}

function knowsAllOf(version: Pick<FoodVersion, 'evidence'>, other: FoodVersion): boolean {
  return other.evidence.every((id) => version.evidence.includes(id));
}

/** A version replaces those of its recipe that it knows all of. */
export function withVersion(
  versions: readonly FoodVersion[],
  version: Omit<FoodVersion, 'id'>,
): FoodVersion[] {
  const isReplaced = (other: FoodVersion) =>
    other.food.recipe === version.food.recipe && knowsAllOf(version, other);
  return [
    ...versions.filter((other) => !isReplaced(other)),
    { id: fingerprint(version), ...version },
  ];
}

export function speciesBesides(
  shown: Product['species'],
  claims: readonly Product['species'][],
): Species[] {
  return unique(claims).filter(
    (species): species is Species => species !== null && species !== 'both' && species !== shown,
  );
}

/** The food with whatever else the others hold against it. */
export function alsoChecking(food: Food, others: readonly Food[]): Food {
  if (others.length === 0) return food;
  const all = [food, ...others];
  const { product } = food;
  const listed = all.flatMap((each) => [...allListed(each.product), ...each.otherLists]);
  return {
    ...food,
    product: {
      ...product,
      namedElsewhere: unique(all.flatMap((each) => each.product.namedElsewhere)),
    },
    otherLists: addingTo(allListed(product), listed),
    disputed: unique(all.flatMap(({ disputed }) => disputed)),
    otherSpecies: speciesBesides(
      product.species,
      all.flatMap((each) => [each.product.species, ...each.otherSpecies]),
    ),
    otherFigures: figuresBesides(
      product,
      all.flatMap((each) => [
        figuresIn(each.product, each.isEnergyEstimated ? ['kcalPerKg'] : []),
        ...each.otherFigures,
      ]),
    ),
  };
}

export function mergeVersions(versions: readonly FoodVersion[]): Food | undefined {
  const isOutdated = (version: FoodVersion) =>
    versions.some((other) => knowsAllOf(other, version) && !knowsAllOf(version, other));
  const foods = oldestFirst(versions.filter((version) => !isOutdated(version))).map(
    ({ food }) => food,
  );
  const newest = foods.pop();
  return newest && alsoChecking(newest, foods);
}

/** What a plan, a trial or the next meal holds: the newest recipe, with every correction. */
export function currentFood(copy: Food, { scanned, versions, twins }: FoodFacts): Food {
  return alsoChecking(scanned ?? mergeVersions(versions) ?? copy, twins);
}

/** What a past meal held: its own recipe, with the misreadings that have since been mended. */
export function foodAsEaten(copy: Food, facts: FoodFacts): Food {
  const current = currentFood(copy, facts);
  if (current.recipe === copy.recipe) return current;
  const ownRecipe = facts.versions.filter(({ food }) => food.recipe === copy.recipe);
  const kept = mergeVersions(ownRecipe);
  // With none kept, nobody has said whether the recipe changed or the copy was misread.
  if (!kept) return alsoChecking(copy, [current]);

  // An edit made while another member changed the recipe may have been meant for either.
  const madeApart = facts.versions.filter(
    (version) => !ownRecipe.some((own) => knowsAllOf(own, version) || knowsAllOf(version, own)),
  );
  return alsoChecking(
    kept,
    madeApart.map(({ food }) => food),
  );
}
