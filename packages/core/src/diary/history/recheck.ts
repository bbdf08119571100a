import { keyOfFood, type Food } from '../../food/food';
import type { Reason } from '../../food/reasons';
import { checkTag } from '../../food/verdict';
import { unique } from '../../values/lists';
import type { Moment } from '../../values/moment';
import type { Species } from '../../values/species';
import { medicinesWith } from '../medicine/contents';
import type { Medicine } from '../medicine/records';
import { mealsIn, type Menu } from './menus';

const USES = ['planned', 'inTrial', 'saved'] as const;
export type FoodUse = (typeof USES)[number];

export type KnownFoods = Record<FoodUse, readonly Food[]> & {
  menus: readonly Menu[];
  medicines: readonly Medicine[];
};

export interface MatchedFood {
  food: Food;
  uses: FoodUse[];
  match: Reason;
}

export interface Recheck {
  tag: string;
  /** Foods that list it come before those that may hold it, and planned ones before saved ones. */
  foods: MatchedFood[];
  /** Foods with no ingredient list, or a doubtful one, in which nothing was found. */
  uncheckedCount: number;
  /** The last meal that listed it, and a later one that may have held it. */
  lastEaten: { moment: Moment; food: Food; match: Reason }[];
  uncheckedMealCount: number;
  medicines: ReturnType<typeof medicinesWith>;
}

function foodsInUse(known: KnownFoods): Omit<MatchedFood, 'match'>[] {
  const inUse = new Map<string, Omit<MatchedFood, 'match'>>();
  for (const use of USES) {
    for (const food of known[use]) {
      const key = keyOfFood(food);
      inUse.set(key, { food, uses: unique([...(inUse.get(key)?.uses ?? []), use]) });
    }
  }
  return [...inUse.values()];
}

const listsIt = ({ match }: { match: Reason }) => match.level === 'avoid';

/** Where a newly added sensitivity turns up in what the household has already recorded. */
export function recheck(tag: string, species: Species, known: KnownFoods): Recheck {
  const check = (food: Food) => ({ food, match: checkTag(food, tag, species) });
  const isFound = <Checked extends ReturnType<typeof check>>(
    checked: Checked,
  ): checked is Checked & { match: Reason } => typeof checked.match !== 'string';
  const isUnchecked = ({ match }: ReturnType<typeof check>) => match === 'unchecked';

  const foods = foodsInUse(known).map(({ food, uses }) => ({ ...check(food), uses }));
  const menus = known.menus.map((menu) => ({ ...menu, checked: menu.foods.map(check) }));
  const eaten = menus
    .flatMap(({ checked, last }) =>
      checked.filter(isFound).map((found) => ({ ...found, moment: last })),
    )
    .sort((first, second) => second.moment.at - first.moment.at);
  const lastListed = eaten.find(listsIt);
  const laterPossible = eaten.find(({ moment }) => moment.at > (lastListed?.moment.at ?? -1));

  return {
    tag,
    foods: foods
      .filter(isFound)
      .sort((first, second) => Number(listsIt(second)) - Number(listsIt(first))),
    medicines: medicinesWith(tag, species, known.medicines),
    uncheckedCount: foods.filter(isUnchecked).length,
    lastEaten: [lastListed, laterPossible].filter((meal) => meal !== undefined),
    uncheckedMealCount: mealsIn(
      menus.filter(({ checked }) => checked.some(isUnchecked) && !checked.some(isFound)),
    ),
  };
}
