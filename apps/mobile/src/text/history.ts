import type { EatenSources } from '@pfs/core/diary/history/eaten-sources';
import type { MealCount } from '@pfs/core/diary/history/menus';
import type { NewFood } from '@pfs/core/diary/history/new-foods';
import { dayOf } from '@pfs/core/values/days';
import type { Formats } from './formats';
import { capitalised, countOf, listOf } from './grammar';

export function dateAt(instant: number, formats: Formats): string {
  return formats.date(dayOf(instant, formats.timeZone));
}

export function mealCountText({ mealCount, firstAt, lastAt }: MealCount, formats: Formats): string {
  const dates = new Set([dateAt(firstAt, formats), dateAt(lastAt, formats)]);
  return `${countOf(mealCount, 'meal')} · ${[...dates].join(' to ')}`;
}

export function newFoodText(food: NewFood, formats: Formats): string {
  const { previouslyAt } = food;
  const before =
    previouslyAt === null ? '' : ` · before that, last on ${dateAt(previouslyAt, formats)}`;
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

/** Proteins that as many meals may have hidden share a line. The least doubtful come first. */
export function neverLoggedLines({
  neverLogged,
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
            ? 'Not listed in any meal'
            : `Not listed, but may have been in ${countOf(count, 'meal')} with a vague or since corrected label`,
      };
    });
}
