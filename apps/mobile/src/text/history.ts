import type { EatenSources } from '@pfs/core/diary/history/eaten-sources';
import type { MealCount } from '@pfs/core/diary/history/menus';
import type { NewFood } from '@pfs/core/diary/history/new-foods';
import type { Formats } from './formats';
import { capitalised, countOf, listOf } from './grammar';

export function mealCountText({ mealCount, first, last }: MealCount, formats: Formats): string {
  const dates = new Set([first, last].map(formats.loggedDate));
  return `${countOf(mealCount, 'meal')} · ${[...dates].join(' to ')}`;
}

export function newFoodText(food: NewFood, formats: Formats): string {
  const { previously } = food;
  const before =
    previously === null ? '' : ` · before that, last on ${formats.loggedDate(previously)}`;
  return mealCountText(food, formats) + before;
}

export function gapsText({
  unknownMealCount,
  vagueMealCount,
}: Pick<EatenSources, 'unknownMealCount' | 'vagueMealCount'>): string {
  const gaps = Object.entries({ unknown: unknownMealCount, vague: vagueMealCount })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${countOf(count, 'meal')} had ${kind} ingredients.`);
  return gaps.join(' ') || 'No meal had unknown or vague ingredients.';
}

/** Never speaks for the foods or meals that couldn't be checked. */
export function notListedText(noun: string, uncheckedCount: number): string {
  return uncheckedCount === 0
    ? `Not listed in any ${noun}`
    : `Not found, but ${countOf(uncheckedCount, noun)} couldn’t be checked`;
}

/** Proteins that as many meals may have hidden share a line. The least doubtful come first. */
export function neverLoggedLines({
  neverLogged,
  unknownMealCount,
}: EatenSources): { names: string; doubt: string }[] {
  const counts = [...new Set(neverLogged.map(({ mayHideCount }) => mayHideCount))];
  return counts
    .sort((first, second) => first - second)
    .map((count) => {
      const proteins = neverLogged.filter(({ mayHideCount }) => mayHideCount === count);
      return {
        names: capitalised(listOf(proteins.map(({ name }) => name))),
        doubt:
          count === 0
            ? notListedText('meal', unknownMealCount)
            : `Not listed, but may have been in ${countOf(count, 'meal')} with a vague or disputed label`,
      };
    });
}
