import { careDay, type Care } from '../diary/care/care';
import { nextDoses, type NextDose } from '../diary/care/vaccinations';
import { weighingsOf, type Weighing } from '../diary/care/weight-trend';
import { mealsByDay, type MealDay } from '../diary/feeding/intake';
import type { Meal, Reaction } from '../diary/feeding/meal';
import type { ResolvedPlan } from '../diary/feeding/portions';
import { eatenSources, type EatenSources } from '../diary/history/eaten-sources';
import { menusOf } from '../diary/history/menus';
import { flareWindowStart, newFoods, type NewFood } from '../diary/history/new-foods';
import type { TrialTimeline } from '../diary/trial/timeline';
import type { Pet } from '../pets/pet';
import { addDays, daysBetween } from '../values/days';
import { loggedDay, type Moment } from '../values/moment';
import type { Day } from '../values/schemas';
import { foodsLogged, type LoggedFood } from './foods-logged';

const REACTIONS_IN_SUMMARY = 4;

export interface Period {
  firstDay: Day;
  lastDay: Day;
}

interface Subject extends Period {
  pet: Pet;
  plan: ResolvedPlan;
  trials: TrialTimeline[];
  today: Day;
}

/** All that was ever logged for the pet, oldest first: the past decides what is new or due. */
interface PetRecords {
  meals: Meal[];
  care: Care[];
}

interface LoggedReaction extends Reaction {
  day: Day;
  at: number;
}

export interface VetReport extends Subject {
  journal: MealDay<Meal>[];
  careLog: (Care & { day: Day })[];
  foods: LoggedFood[];
  reactions: LoggedReaction[];
  /** Newest first. */
  latestReactions: (LoggedReaction & { newFoods: NewFood[] })[];
  /** The period's, after the last one before it. */
  weighings: Weighing[];
  nextDoses: NextDose[];
  daysWithNothing: Day[];
  daysWithCareOnly: Day[];
  /** From the first meal ever logged to the end of the period. */
  eaten: EatenSources;
}

function foodsNewBefore(reactionAt: number, meals: Meal[], timeZone: string): NewFood[] {
  const windowStart = flareWindowStart(reactionAt, timeZone);
  const recent = meals.filter(({ at }) => at >= windowStart && at <= reactionAt);
  return newFoods(menusOf(recent), menusOf(meals.filter(({ at }) => at < windowStart)));
}

function daysOf({ firstDay, lastDay }: Period): Day[] {
  const length = daysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, offset) => addDays(firstDay, offset));
}

export function vetReport(
  subject: Subject,
  { meals, care }: PetRecords,
  timeZone: string,
): VetReport {
  const { pet, firstDay, lastDay, today } = subject;
  const isBefore = (moment: Moment) => loggedDay(moment, timeZone) < firstDay;
  const isNotAfter = (moment: Moment) => loggedDay(moment, timeZone) <= lastDay;
  const mealsSoFar = meals.filter(isNotAfter);

  const journal = mealsByDay(
    mealsSoFar.filter((meal) => !isBefore(meal)),
    timeZone,
  );
  const careLog = care
    .map((record) => ({ ...record, day: careDay(record, timeZone) }))
    .filter(({ day }) => day >= firstDay && day <= lastDay);
  const reactions = journal.flatMap(({ day, meals: eaten }) =>
    eaten.flatMap(({ at, reaction }) => (reaction ? [{ ...reaction, day, at }] : [])),
  );

  const weighings = weighingsOf(care).filter(isNotAfter);
  const lastWeighingBefore = weighings.findLastIndex(isBefore);

  const mealDays = new Set(journal.map(({ day }) => day));
  const careDays = new Set(careLog.map(({ day }) => day));
  const daysWithoutMeals = daysOf(subject).filter((day) => !mealDays.has(day));

  return {
    ...subject,
    journal,
    careLog,
    foods: foodsLogged(journal),
    reactions,
    latestReactions: reactions
      .slice(-REACTIONS_IN_SUMMARY)
      .map((reaction) => ({ ...reaction, newFoods: foodsNewBefore(reaction.at, meals, timeZone) }))
      .reverse(),
    weighings: weighings.slice(Math.max(0, lastWeighingBefore)),
    nextDoses: nextDoses(care, today),
    daysWithNothing: daysWithoutMeals.filter((day) => !careDays.has(day)),
    daysWithCareOnly: daysWithoutMeals.filter((day) => careDays.has(day)),
    eaten: eatenSources(menusOf(mealsSoFar), pet.species),
  };
}
