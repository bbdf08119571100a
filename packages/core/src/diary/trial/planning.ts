import type { Food } from '../../food/food';
import { foodKind } from '../../food/food-kind';
import { isAmong } from '../../food/same-food';
import { addDays } from '../../values/days';
import type { Day } from '../../values/schemas';
import { feedingOnly, newMainFood, type MainFood, type Plan } from '../feeding/plan';
import type { ResolvedPlan } from '../feeding/portions';
import type { Trial } from './records';

/** The plan's main food if the trial allows it, or else the first of the trial's that is no treat. */
export function mainFoodFor({ foods }: Trial, { mainFood }: Plan): MainFood | null {
  if (mainFood && isAmong(foods, mainFood)) return mainFood;
  const food = foods.find(({ product }) => foodKind(product) !== 'treat') ?? foods[0];
  return food ? newMainFood({ ...food, kcalPerKg: null }) : null;
}

/** The edit that takes the foods `outside` a trial's diet off the plan at once. */
export function keepingTo(trial: Trial, plan: Plan, outside: readonly Food[]): Partial<Plan> {
  const { mainFood, fixedFoods } = plan;
  return {
    ...feedingOnly(mainFood && !isAmong(outside, mainFood) ? mainFood : mainFoodFor(trial, plan)),
    fixedFoods: fixedFoods.filter((food) => !isAmong(outside, food)),
  };
}

/** The day on which a switch to a trial's food stops giving slips. Null if there is no such switch. */
export function firstCleanDay({ foods }: Trial, { switching }: ResolvedPlan): Day | null {
  const leadsIn = switching && isAmong(foods, switching.next) && !isAmong(foods, switching.old);
  return leadsIn ? switching.endDay : null;
}

/** Where an edit of a switch puts a trial that is waiting for it. One that has begun never moves. */
export function startAfterEdit(
  trial: Trial,
  before: ResolvedPlan,
  after: ResolvedPlan,
  today: Day,
): Day {
  const { startDay, foods } = trial;
  const [oldEnd, newEnd] = [firstCleanDay(trial, before), firstCleanDay(trial, after)];
  if (startDay < today || oldEnd === newEnd) return startDay;
  if (newEnd !== null) return startDay === oldEnd || startDay < newEnd ? newEnd : startDay;
  // Today's first meal may have been mixed.
  const wasCutShort =
    startDay === oldEnd && startDay > today && after.main && isAmong(foods, after.main);
  return wasCutShort ? addDays(today, 1) : startDay;
}
