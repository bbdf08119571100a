import { careDay, type Care } from '../diary/care/care';
import { goalProgress, type GoalProgress } from '../diary/care/goal-progress';
import { nextDoses, type NextDose } from '../diary/care/vaccinations';
import { weighingsOf, type Weighing } from '../diary/care/weight-trend';
import { mealsByDay, type MealDay } from '../diary/feeding/intake';
import type { Meal } from '../diary/feeding/meal';
import type { ResolvedPlan } from '../diary/feeding/portions';
import { eatenSources, type EatenSources } from '../diary/history/eaten-sources';
import type { Menu } from '../diary/history/menus';
import { coursesOf, isCurrent, wasPrescribedDuring, type Course } from '../diary/medicine/courses';
import type { Dose, Medicine } from '../diary/medicine/records';
import { doubledDoses, isSameName } from '../diary/medicine/spacing';
import { episodesOf, type Episode } from '../diary/symptoms/episodes';
import type { Symptom } from '../diary/symptoms/symptom';
import type { TrialTimeline } from '../diary/trial/timeline';
import type { Pet } from '../pets/pet';
import type { Kept } from '../values/kept';
import { loggedDay, type Moment } from '../values/moment';
import type { Day } from '../values/schemas';
import { foodsLogged, type LoggedFood } from './foods-logged';
import { gapsBetween, within, type Dated, type Period } from './period';
import { reportedTrials, type TrialsRecords } from './reported-trials';

/** Oldest first. Meals, symptoms, scores and doses reach back to the start of the period's trials. */
export interface PetRecords extends TrialsRecords {
  meals: Kept<Meal>[];
  /** Every weighing and vaccination, and at least the period's walks. */
  care: Care[];
  medicines: Kept<Medicine>[];
  doses: Dose[];
  /** Of every meal ever logged. */
  menus: Menu[];
}

export type ReportedTrial = TrialTimeline & { doses: Dated<Dose>[] };

/** What happened in a period. It knows nothing of later days, and of earlier ones only where it says. */
export interface PeriodReport extends Period {
  journal: MealDay<Meal>[];
  foods: LoggedFood[];
  /** Healthy stools are among these, and not among the reactions. */
  symptoms: Dated<Symptom>[];
  reactions: Dated<Episode>[];
  doses: Dated<Dose>[];
  /** Those that were given on top of an earlier one. */
  doubledDoses: Dated<Dose>[];
  courses: (Course & { medicine?: Medicine })[];
  /** Prescribed during the period, with no dose logged in it. */
  unloggedMedicines: Medicine[];
  careLog: Dated<Care>[];
  weighings: Weighing[];
  weighingBefore: Weighing | null;
  /** Each from its own start, which may be before the period. */
  trials: ReportedTrial[];
  /** Stretches with no record of any kind. */
  gaps: Period[];
  /** Days with some record, but no meal. */
  daysWithoutMeals: number;
}

/** What holds on the day when the report is made, whatever its period. */
export interface PresentReport {
  today: Day;
  pet: Pet;
  plan: ResolvedPlan;
  medicines: Medicine[];
  goal: GoalProgress | null;
  nextDoses: NextDose[];
  eaten: EatenSources;
}

export function periodReport(period: Period, records: PetRecords, timeZone: string): PeriodReport {
  const { firstDay, lastDay } = period;
  const datedSoFar = <Entry extends Moment>(entries: readonly Entry[]) =>
    entries
      .map((entry) => ({ ...entry, day: loggedDay(entry, timeZone) }))
      .filter(({ day }) => day <= lastDay);
  const soFar = {
    mealDays: mealsByDay(records.meals, timeZone).filter(({ day }) => day <= lastDay),
    symptoms: datedSoFar(records.symptoms),
    doses: datedSoFar(records.doses),
    weighings: datedSoFar(weighingsOf(records.care)),
  };
  const seen = { meals: soFar.mealDays.flatMap(({ meals }) => meals), symptoms: soFar.symptoms };

  const journal = within(period, soFar.mealDays);
  const symptoms = within(period, soFar.symptoms);
  const doses = within(period, soFar.doses);
  const careLog = within(
    period,
    records.care.map((record) => ({ ...record, day: careDay(record, timeZone) })),
  );
  const logged = [journal, symptoms, doses, careLog, within(period, records.scores)];
  const loggedDays = new Set(logged.flat().map(({ day }) => day));
  const courses = coursesOf(doses, timeZone);
  // A medicine that was deleted and added again has its doses under another id.
  const wasLogged = (medicine: Kept<Medicine>) =>
    courses.some((course) => course.medicineId === medicine.id || isSameName(course, medicine));

  return {
    firstDay,
    lastDay,
    journal,
    foods: foodsLogged(journal),
    symptoms,
    reactions: within(period, datedSoFar(episodesOf(seen))),
    doses,
    doubledDoses: within(
      period,
      doubledDoses(soFar.doses).map(([, later]) => later),
    ),
    courses: courses.map((course) => ({
      ...course,
      medicine: records.medicines.find(({ id }) => id === course.medicineId),
    })),
    unloggedMedicines: records.medicines.filter(
      (medicine) => wasPrescribedDuring(medicine, [firstDay, lastDay]) && !wasLogged(medicine),
    ),
    careLog,
    weighings: within(period, soFar.weighings),
    weighingBefore: soFar.weighings.findLast(({ day }) => day < firstDay) ?? null,
    trials: reportedTrials(period, { ...records, ...seen }, timeZone).map((timeline) => ({
      ...timeline,
      doses: within(
        { firstDay: timeline.trial.startDay, lastDay: timeline.reachedDay },
        soFar.doses,
      ),
    })),
    gaps: gapsBetween(loggedDays, period),
    daysWithoutMeals: loggedDays.size - journal.length,
  };
}

export function presentReport(
  subject: Pick<PresentReport, 'today' | 'pet' | 'plan'>,
  { care, medicines, menus }: PetRecords,
  timeZone: string,
): PresentReport {
  const { pet, today } = subject;
  return {
    ...subject,
    medicines: medicines.filter((medicine) => isCurrent(medicine, today)),
    goal: goalProgress(pet, weighingsOf(care), today, timeZone),
    nextDoses: nextDoses(care, today),
    eaten: eatenSources(menus, pet.species),
  };
}
