import { z } from 'zod';
import { KIND_WORDS } from '../vocabulary/pack/food-kinds';
import { allNames } from '../vocabulary/terms/term';
import { once } from '../vocabulary/words/remember';
import { wordsOf } from '../vocabulary/words/search-words';
import type { Product, Serving } from './product';

/** A treat is whatever can't be the whole diet, so that none is offered in place of a meal. */
export const foodKindSchema = z.enum(['treat', 'dry', 'wet']);
export type FoodKind = z.infer<typeof foodKindSchema>;

const WET_FOOD = { leastMoisturePct: 50, mostProteinPct: 15, mostKcalPerKg: 2200 };
/** Dried meat has more protein than any dry meal, and a biscuit less. */
const DRY_MEAL = { leastProteinPct: 12, mostProteinPct: 55 };
/** A whole diet needs at least a food or two, a fat and minerals. */
const FEWEST_INGREDIENTS_OF_A_MEAL = 3;
const KIND_SOLD_BY: Record<Serving['unit'], FoodKind> = {
  cup: 'dry',
  can: 'wet',
  pouch: 'wet',
  tray: 'wet',
  piece: 'treat',
};

const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;
const kindWords = once(() =>
  foodKindSchema.options.flatMap((kind) =>
    allNames(KIND_WORDS[kind]).map((name) => ({ kind, words: spaced(name) })),
  ),
);

function kindByFigures({ moisturePct, proteinPct, kcalPerKg }: Product): FoodKind | null {
  if (moisturePct !== null) return moisturePct >= WET_FOOD.leastMoisturePct ? 'wet' : 'dry';
  if (kcalPerKg !== null) return kcalPerKg <= WET_FOOD.mostKcalPerKg ? 'wet' : 'dry';
  if (proteinPct !== null) return proteinPct <= WET_FOOD.mostProteinPct ? 'wet' : 'dry';
  return null;
}

function couldBeAMeal(product: Product): boolean {
  const { proteinPct, ingredients, alsoListed } = product;
  if (kindByFigures(product) === 'wet') return true;
  if (ingredients.length + alsoListed.length < FEWEST_INGREDIENTS_OF_A_MEAL) return false;
  if (proteinPct === null) return true;
  return proteinPct >= DRY_MEAL.leastProteinPct && proteinPct <= DRY_MEAL.mostProteinPct;
}

/** Null when neither the label's figures nor its words tell. */
export function foodKind(product: Product): FoodKind | null {
  const { name, completeness, servings } = product;
  if (completeness === 'complementary') return 'treat';
  const title = spaced(name ?? '');
  const signs = [
    kindByFigures(product),
    ...kindWords().flatMap(({ kind, words }) => (title.includes(words) ? kind : [])),
    ...servings.map(({ unit }) => KIND_SOLD_BY[unit]),
  ].filter((sign) => sign !== null);
  const asAMeal = signs.find((sign) => sign !== 'treat') ?? null;
  if (completeness === 'complete' || signs.length === 0) return asAMeal;
  return signs.includes('treat') || !couldBeAMeal(product) ? 'treat' : asAMeal;
}
