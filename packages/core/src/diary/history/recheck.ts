import { findInIngredients, type Finding } from '../../food/findings';
import type { Doubt, Product } from '../../food/product';
import type { Evidence, Note } from '../../food/verdict';
import type { Species } from '../../values/species';
import { meaningOfTag } from '../../vocabulary/sensitivity-tags';
import { copyOfFood } from '../feeding/usual-meal';
import type { TrialFood } from '../trial/records';
import { knownContents, type Menu } from './menus';

export interface KnownFoods {
  planned: readonly { scanId: string | null; product: Product }[];
  inTrial: readonly TrialFood[];
  saved: readonly (Evidence & { id: string })[];
  menus: readonly Menu[];
}

type Match = Extract<Finding, { code: 'lists' | 'may-hide' }>;
export type FoodUse = 'planned' | 'in-trial' | 'saved';

export interface MatchedFood {
  food: TrialFood;
  uses: FoodUse[];
  match: Match;
}

export interface Recheck {
  tag: string;
  /** Foods that list it come before those that may hide it, and planned ones before saved ones. */
  foods: MatchedFood[];
  /** Foods with no ingredient list, or a doubtful one, in which nothing was found. */
  uncheckedCount: number;
  /** The last meal that listed it, and a later one that may have hidden it. */
  lastEaten: { at: number; foodName: string; match: Match }[];
  /** Meals that didn't list it, but whose scan has since been corrected to. */
  correctedMealCount: number;
  /** Set when the tag is outside the vocabulary, and so was looked for only as a word. */
  notes: Note[];
}

interface KeptFood {
  food: TrialFood;
  uses: FoodUse[];
  contents: string[];
  isDoubtful: boolean;
}

/** What a scan's verdict weighs besides its own list: the pack's title, and entries that disagree. */
function otherEvidence({ product, listing }: Evidence): string[] {
  const rivalLists = (listing?.disagreeing ?? []).map(
    (rival) => copyOfFood(rival, null).ingredients,
  );
  return [product.namedElsewhere, ...rivalLists].flat();
}

function keptFoods({ planned, inTrial, saved }: KnownFoods): KeptFood[] {
  const kept = new Map<string, KeptFood>();

  function keep(use: FoodUse, food: TrialFood, doubts: Doubt[] = [], evidence: string[] = []) {
    const key = food.scanId ?? food.name;
    kept.set(key, {
      food,
      uses: [...new Set(kept.get(key)?.uses).add(use)],
      contents: [...knownContents(food), ...evidence],
      isDoubtful: food.ingredients.length === 0 || doubts.length > 0,
    });
  }

  for (const { product, scanId } of planned) {
    keep('planned', copyOfFood(product, scanId), product.doubts);
  }
  for (const food of inTrial) keep('in-trial', food);
  for (const scan of saved) {
    keep('saved', copyOfFood(scan.product, scan.id), scan.product.doubts, otherEvidence(scan));
  }
  return [...kept.values()];
}

function matchIn(contents: string[], tag: string, species: Species): Match | undefined {
  const findings = findInIngredients(contents, { species, sensitivities: [tag] });
  const match =
    findings.find((finding) => finding.code === 'lists') ??
    findings.find((finding) => finding.code === 'may-hide');
  // These lists run on into additives and other entries, so a place in them isn't the label's.
  return match && { ...match, position: null };
}

const listsIt = ({ match }: { match: Match }) => match.code === 'lists';

/** Where a newly added sensitivity turns up in what the household has already recorded. */
export function recheck(tag: string, species: Species, known: KnownFoods): Recheck {
  const checked = keptFoods(known).map((kept) => ({
    ...kept,
    match: matchIn(kept.contents, tag, species),
  }));
  const eaten = known.menus
    .flatMap(({ foods, lastAt }) =>
      foods.flatMap((food) => {
        const match = matchIn(knownContents(food), tag, species);
        return match ? [{ at: lastAt, foodName: food.name, match }] : [];
      }),
    )
    .sort((first, second) => second.at - first.at);
  const lastListed = eaten.find(listsIt);
  const laterMayHide = eaten.find(({ at }) => at > (lastListed?.at ?? -1));
  const { words, ids } = meaningOfTag(tag);

  return {
    tag,
    foods: checked
      .flatMap(({ food, uses, match }) => (match ? [{ food, uses, match }] : []))
      .sort((first, second) => Number(listsIt(second)) - Number(listsIt(first))),
    uncheckedCount: checked.filter(({ match, isDoubtful }) => !match && isDoubtful).length,
    lastEaten: [lastListed, laterMayHide].filter((meal) => meal !== undefined),
    correctedMealCount: known.menus
      .filter(
        ({ foods, listedNow = [] }) =>
          matchIn(listedNow, tag, species) && !matchIn(foods.flatMap(knownContents), tag, species),
      )
      .reduce((total, { mealCount }) => total + mealCount, 0),
    notes: words.map((word) => ({ code: 'word-only', word, alsoChecked: ids })),
  };
}
