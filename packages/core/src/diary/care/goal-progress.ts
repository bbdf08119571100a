import type { Pet } from '../../pets/pet';
import { activeGoal, type ActiveGoal } from '../../pets/weight-goal';
import { DAY_MS, startOfDay } from '../../values/days';
import { loggedDay, momentAt } from '../../values/moment';
import type { Day } from '../../values/schemas';
import type { Species } from '../../values/species';
import type { Range } from '../../values/typed-number';
import type { Weighing } from './weight-trend';

const SAFE_LOSS_PCT_PER_WEEK: Record<Species, Range> = {
  dog: { min: 1, max: 2 },
  cat: { min: 0.5, max: 1 },
};
/** Sooner than this, the band is narrower than a pet's daily ups and downs. */
const PACE_SHOWS_AFTER_WEEKS = 2;
const SCALE_ERROR = 0.005;

/** Where a pet that slims at a safe pace should be. */
export interface SafeBand {
  start: Weighing;
  goalKg: number;
  pctPerWeek: Range;
}

export interface GoalProgress {
  goal: ActiveGoal;
  /** Null unless the pet began above its goal. */
  band: SafeBand | null;
  /** The newest weight against the band. Null while it is too soon to tell. */
  pace: 'slow' | 'safe' | 'fast' | null;
}

const weeksSince = (start: Weighing, at: number) => Math.max(0, at - start.at) / (7 * DAY_MS);

/** In kg. Both edges level off at the goal. */
export function safeRangeAt({ start, goalKg, pctPerWeek }: SafeBand, at: number): Range {
  const after = (pct: number) =>
    Math.max(goalKg, start.weightKg * (1 - pct / 100) ** weeksSince(start, at));
  return { min: after(pctPerWeek.max), max: after(pctPerWeek.min) };
}

function paceOf(band: SafeBand, { at, weightKg }: Weighing): GoalProgress['pace'] {
  if (Math.round(weeksSince(band.start, at)) < PACE_SHOWS_AFTER_WEEKS) return null;
  const { min, max } = safeRangeAt(band, at);
  if (weightKg < min * (1 - SCALE_ERROR)) return 'fast';
  return weightKg > max * (1 + SCALE_ERROR) ? 'slow' : 'safe';
}

/** The weight that stood on the goal's first day. The weeks before that day were no diet. */
function startOf({ startDay }: ActiveGoal, weighings: Weighing[], timeZone: string) {
  const standing = weighings.filter((each) => loggedDay(each, timeZone) <= startDay).at(-1);
  if (!standing) return weighings[0];
  return {
    ...standing,
    ...momentAt(Math.max(standing.at, startOfDay(startDay, timeZone)), timeZone),
  };
}

/** Takes weighings oldest first, from the last one before the goal. Null without a goal in force. */
export function goalProgress(
  pet: Pet,
  weighings: Weighing[],
  today: Day,
  timeZone: string,
): GoalProgress | null {
  const goal = activeGoal(pet, today);
  if (goal === null) return null;

  const [start, latest] = [startOf(goal, weighings, timeZone), weighings.at(-1)];
  const band =
    start && start.weightKg > goal.weightKg
      ? { start, goalKg: goal.weightKg, pctPerWeek: SAFE_LOSS_PCT_PER_WEEK[pet.species] }
      : null;
  return {
    goal,
    band,
    pace: band && latest && goal.aim === 'lose' ? paceOf(band, latest) : null,
  };
}
