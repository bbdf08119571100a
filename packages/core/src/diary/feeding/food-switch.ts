import { keyOfFood } from '../../food/food';
import { addDays } from '../../values/days';
import type { Day } from '../../values/schemas';
import type { Species } from '../../values/species';
import type { FoodSwitch, MainFood, Plan } from './plan';

export const USUAL_SWITCH_DAYS: Record<Species, number> = { dog: 7, cat: 10 };
const MIXED_STEPS = 3;

export interface SwitchDay {
  day: Day;
  /** From 1. A held day has the number of the day before. */
  dayNumber: number;
  /** The new food's share of the calories: a quarter, half, three quarters, then all on the last day. */
  newShare: number;
}

/** Null if the plan has none, or its main food is no longer the one that it led to. */
export function switchOf({ foodSwitch, mainFood }: Plan): FoodSwitch | null {
  return mainFood && foodSwitch?.to === keyOfFood(mainFood) ? foodSwitch : null;
}

/** Every day from the first mix to the first day of the new food alone. */
export function switchDays(
  { startDay, lengthDays }: FoodSwitch,
  heldDays: readonly Day[],
): SwitchDay[] {
  const days: SwitchDay[] = [];
  let dayNumber = 0;
  for (let day = startDay; dayNumber < lengthDays; day = addDays(day, 1)) {
    if (day === startDay || !heldDays.includes(day)) dayNumber += 1;
    const step = Math.floor(((dayNumber - 1) * MIXED_STEPS) / (lengthDays - 1));
    days.push({ day, dayNumber, newShare: (step + 1) / (MIXED_STEPS + 1) });
  }
  return days;
}

/** The edit that starts a switch, or changes one. Holds are kept only while its first day is. */
export function switchingTo(
  mainFood: MainFood,
  choices: Omit<FoodSwitch, 'to'>,
  plan: Plan,
): Partial<Plan> {
  const heldDays = switchOf(plan)?.startDay === choices.startDay ? plan.heldDays : [];
  return { mainFood, foodSwitch: { ...choices, to: keyOfFood(mainFood) }, heldDays };
}

/** The edit that makes today's step last `days` longer. */
export function holding({ heldDays }: Plan, today: Day, days: number): Partial<Plan> {
  const added: Day[] = [];
  for (let day = addDays(today, 1); added.length < days; day = addDays(day, 1)) {
    if (!heldDays.includes(day)) added.push(day);
  }
  return { heldDays: [...heldDays, ...added] };
}

export function resuming({ heldDays }: Plan, today: Day): Partial<Plan> {
  return { heldDays: heldDays.filter((day) => day <= today) };
}
