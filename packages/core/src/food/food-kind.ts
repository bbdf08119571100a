import { z } from 'zod';
import { mentionsIn } from '../vocabulary/mentions';
import { KIND_WORDS } from '../vocabulary/pack/food-kinds';
import { allNames } from '../vocabulary/terms/term';
import { isWithin } from '../vocabulary/terms/terms';
import { once } from '../vocabulary/words/remember';
import { wordsOf } from '../vocabulary/words/search-words';
import { allListed, type Product, type Serving } from './product';

/** A treat is whatever can't be the whole diet, so that none is offered in place of a meal. */
export const foodKindSchema = z.enum(['treat', 'dry', 'wet']);
export type FoodKind = z.infer<typeof foodKindSchema>;

const WET_FOOD = { leastMoisturePct: 50, mostProteinPct: 15, mostKcalPerKg: 2200 };
/** Dried meat has more protein and a biscuit less. A soft treat has more moisture. */
const DRY_MEAL = { leastProteinPct: 12, mostProteinPct: 52, mostMoisturePct: 20, fewestItems: 5 };
const SUPPLEMENTS = ['minerals', 'vitamins', 'taurine', 'supplements'];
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

function isSupplement(item: string): boolean {
  return mentionsIn(item).some(({ id }) => SUPPLEMENTS.some((group) => isWithin(id, group)));
}

/** A whole diet needs added minerals or vitamins, which fillet in broth lacks. */
function couldBeAMeal(product: Product, kind: FoodKind | null): boolean {
  const { proteinPct, moisturePct, doubts } = product;
  const items = allListed(product);
  const isListWhole = items.length > 0 && doubts.length === 0;
  if (isListWhole && !items.some(isSupplement)) return false;
  if (kind !== 'dry') return true;

  const { leastProteinPct, mostProteinPct, mostMoisturePct, fewestItems } = DRY_MEAL;
  return (
    (!isListWhole || items.length >= fewestItems) &&
    (proteinPct === null || (proteinPct >= leastProteinPct && proteinPct <= mostProteinPct)) &&
    (moisturePct ?? 0) <= mostMoisturePct
  );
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
  return signs.includes('treat') || !couldBeAMeal(product, asAMeal) ? 'treat' : asAMeal;
}
