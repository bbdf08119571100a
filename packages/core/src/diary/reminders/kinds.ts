import { addDays, dayOf, daysBetween, instantOf } from '../../values/days';
import type { Day } from '../../values/schemas';
import { turnsOn } from '../daily-turns';
import { nextTurn, unloggedTurnsOn, type Regimen } from '../medicine/turns';
import type { PetAgenda, ReminderKind, Timed } from './reminders';
import { mealTimesOf, type ReminderSettings, type ReminderSwitch } from './settings';

/** iOS keeps this many for an app, and drops the rest without a word. */
export const MAX_PENDING_NOTIFICATIONS = 64;
const MEAL_EARLY_SHARE = 1 / 2;
const VACCINATION_NOTICE_DAYS = 7;
const VACCINATION_TIME = '09:00';

export interface Outlook {
  pet: PetAgenda;
  settings: ReminderSettings;
  now: number;
  today: Day;
  timeZone: string;
}

interface Rule<Kind extends ReminderKind> {
  setting: ReminderSwitch;
  /** How many of its notifications no other kind can crowd out. */
  reserved: number;
  /** When to notify. Times that have passed are ignored. */
  ahead: (outlook: Outlook) => Timed<Kind>[];
  /** What has come due and hasn't been done. Null for a kind that the pet's card shows. */
  due: ((outlook: Outlook) => Timed<Kind>[]) | null;
}

/** Enough of what comes every day to overfill the phone, if it lasts that long. */
function everyDay<Item>(first: Day, on: (day: Day) => Item[]): Item[] {
  const items = on(first);
  const enough = items.length + MAX_PENDING_NOTIFICATIONS;
  for (let ahead = 1; ahead <= 2 * MAX_PENDING_NOTIFICATIONS && items.length <= enough; ahead += 1)
    items.push(...on(addDays(first, ahead)));
  return items;
}

/** Meal times that no logged meal has answered. */
function mealsOn(day: Day, { pet, settings, timeZone }: Outlook) {
  return turnsOn(day, mealTimesOf(pet, settings), timeZone, MEAL_EARLY_SHARE).filter(
    ({ opensAt, closesAt }) => !pet.recentMealsAt.some((at) => at >= opensAt && at < closesAt),
  );
}

function itchScoresOn(day: Day, { pet, settings, timeZone }: Outlook): Timed<'itch-score'>[] {
  const isInTrial = pet.trialStartDay !== null && pet.trialStartDay <= day;
  if (!isInTrial || pet.scoredDays.includes(day)) return [];
  return [{ at: instantOf(day, settings.itchScoreTime, timeZone) }];
}

function dosesAhead(regimen: Regimen, now: number): Timed<'dose'>[] {
  const { name, schedule, timeZone } = regimen.medicine;
  const turn = schedule.kind === 'daily' && nextTurn(regimen, now);
  if (!turn) return [];
  return everyDay(dayOf(turn.at, timeZone), (day) => unloggedTurnsOn(day, regimen)).map(
    ({ at }) => ({ at, medicine: name }),
  );
}

/** On its day and the next, or today and tomorrow once it is overdue. */
function treatmentsAhead(regimen: Regimen, now: number): Timed<'treatment'>[] {
  const { name, schedule, timeZone } = regimen.medicine;
  const turn = nextTurn(regimen, now);
  if (schedule.kind !== 'interval' || !turn) return [];
  const first = dayOf(Math.max(turn.at, now), timeZone);
  return [first, addDays(first, 1)]
    .map((day) => ({
      at: instantOf(day, schedule.time, timeZone),
      medicine: name,
      daysLeft: daysBetween(day, dayOf(turn.at, timeZone)),
    }))
    .filter(({ at }) => at < turn.closesAt);
}

function vaccinationsOn(
  daysFor: (dueOn: Day) => Day[],
  { pet, timeZone }: Outlook,
): Timed<'vaccination'>[] {
  return pet.vaccinations.flatMap(({ name, dueOn }) =>
    daysFor(dueOn).map((day) => ({
      at: instantOf(day, VACCINATION_TIME, timeZone),
      vaccine: name,
      daysLeft: daysBetween(day, dueOn),
    })),
  );
}

export const REMINDER_RULES: { [Kind in ReminderKind]: Rule<Kind> } = {
  meal: {
    setting: 'meals',
    reserved: 0,
    ahead: (outlook) => everyDay(outlook.today, (day) => mealsOn(day, outlook)),
    due: (outlook) =>
      [addDays(outlook.today, -1), outlook.today]
        .flatMap((day) => mealsOn(day, outlook))
        .filter(({ at, closesAt }) => at <= outlook.now && outlook.now < closesAt),
  },
  'itch-score': {
    setting: 'itchScore',
    reserved: 0,
    ahead: (outlook) => everyDay(outlook.today, (day) => itchScoresOn(day, outlook)),
    due: (outlook) => itchScoresOn(outlook.today, outlook).filter(({ at }) => at <= outlook.now),
  },
  dose: {
    setting: 'medicines',
    reserved: 28,
    ahead: ({ pet, now }) => pet.regimens.flatMap((regimen) => dosesAhead(regimen, now)),
    due: null,
  },
  treatment: {
    setting: 'medicines',
    reserved: 12,
    ahead: ({ pet, now }) => pet.regimens.flatMap((regimen) => treatmentsAhead(regimen, now)),
    due: null,
  },
  vaccination: {
    setting: 'vaccinations',
    reserved: 16,
    ahead: (outlook) =>
      vaccinationsOn((dueOn) => [addDays(dueOn, -VACCINATION_NOTICE_DAYS), dueOn], outlook),
    due: (outlook) =>
      vaccinationsOn(() => [outlook.today], outlook).filter(
        ({ daysLeft }) => daysLeft <= VACCINATION_NOTICE_DAYS,
      ),
  },
};
