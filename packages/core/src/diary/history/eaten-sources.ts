import { isWhollyKnown, knownContents } from '../../food/list-reasons';
import { checkTag, type TagCheck } from '../../food/verdict';
import type { Species } from '../../values/species';
import { sourcesOf } from '../../vocabulary/made-from';
import { addCounts, mealsIn, type MealCount, type Menu } from './menus';

/** The usual allergens, and the proteins that trial diets are most often made from. */
const COMMON_PROTEINS = [
  'beef',
  'chicken',
  'dairy',
  'duck',
  'egg',
  'fish',
  'goat',
  'horse',
  'insect',
  'kangaroo',
  'lamb',
  'pork',
  'rabbit',
  'soy',
  'turkey',
  'venison',
];

export interface EatenSource extends MealCount {
  name: string;
}

export interface EatenSources {
  total: MealCount | null;
  /** The most eaten first. */
  proteins: EatenSource[];
  grains: EatenSource[];
  /** Common proteins that no meal names, each with the number of meals that may have hidden it. */
  neverLogged: { name: string; mayHideCount: number }[];
  /** Meals with a food whose list is missing, partial or doubted. */
  unknownMealCount: number;
  vagueMealCount: number;
}

function tally<Read extends Menu>(menus: Read[], namesIn: (menu: Read) => string[]): EatenSource[] {
  const counts = new Map<string, MealCount>();
  for (const menu of menus) {
    for (const name of new Set(namesIn(menu))) counts.set(name, addCounts(counts.get(name), menu));
  }
  return [...counts]
    .map(([name, count]) => ({ name, ...count }))
    .sort(
      (first, second) =>
        second.mealCount - first.mealCount || first.name.localeCompare(second.name),
    );
}

/** Another source's word makes it possible that a protein was eaten, but not certain. */
function certaintyOf(check: TagCheck): 'listed' | 'possible' | null {
  if (typeof check === 'string') return null;
  return check.code === 'lists' && !check.from ? 'listed' : 'possible';
}

export function eatenSources(menus: readonly Menu[], species: Species): EatenSources {
  const read = menus.map((menu) => ({ ...menu, ...sourcesOf(menu.foods.flatMap(knownContents)) }));
  const neverLogged = COMMON_PROTEINS.flatMap((name) => {
    const certaintiesIn = ({ foods }: Menu) =>
      foods.map((food) => certaintyOf(checkTag(food, name, species)));
    const holding = menus.filter((menu) => certaintiesIn(menu).some(Boolean));
    const isLogged = holding.some((menu) => certaintiesIn(menu).includes('listed'));
    return isLogged ? [] : [{ name, mayHideCount: mealsIn(holding) }];
  });

  return {
    total: menus.reduce<MealCount | undefined>(addCounts, undefined) ?? null,
    proteins: tally(read, ({ proteins }) => proteins),
    grains: tally(read, ({ grains }) => grains),
    neverLogged,
    unknownMealCount: mealsIn(menus.filter(({ foods }) => !foods.every(isWhollyKnown))),
    vagueMealCount: mealsIn(read.filter(({ vague }) => vague.length > 0)),
  };
}
