import { DAY_MS } from '../../values/days';
import type { Moment } from '../../values/moment';
import type { Care } from './care';
import { isSameOccasion, withoutSlips } from './weight-slips';

const WEEK_MS = 7 * DAY_MS;
export const FAST_LOSS_PCT_PER_WEEK = 2;

export interface Weighing extends Moment {
  weightKg: number;
}

export interface WeightTrend {
  first: Weighing;
  latest: Weighing;
  changeKg: number;
  /** The weighing since which the pet has lost more than 2% a week, if there is one. */
  fallingFastSince: Weighing | null;
}

/** Oldest first, without the slips that were mended by weighing again. */
export function weighingsOf(care: Care[]): Weighing[] {
  const logged = care
    .flatMap(({ at, utcOffsetMinutes, detail }) =>
      detail.kind === 'weight' ? [{ at, utcOffsetMinutes, weightKg: detail.weightKg }] : [],
    )
    .sort((first, second) => first.at - second.at);
  return withoutSlips(logged);
}

/** A shorter gap counts as a week, or a full bladder would look like a crash diet. */
function isFastLoss(earlier: Weighing, later: Weighing): boolean {
  const weeks = Math.max(1, (later.at - earlier.at) / WEEK_MS);
  const lossPct = ((earlier.weightKg - later.weightKg) / earlier.weightKg) * 100;
  return Number((lossPct / weeks).toFixed(2)) > FAST_LOSS_PCT_PER_WEEK;
}

/** A weight that was typed again within hours was corrected, not lost. */
function lastOfEachOccasion(weighings: Weighing[]): Weighing[] {
  const kept: Weighing[] = [];
  for (const weighing of [...weighings].reverse()) {
    const next = kept.at(-1);
    if (!next || !isSameOccasion(weighing, next)) kept.push(weighing);
  }
  return kept.reverse();
}

/** Takes weighings oldest first. Null with fewer than two. */
export function weightTrend(weighings: Weighing[]): WeightTrend | null {
  const [first, ...later] = weighings;
  const latest = later.at(-1);
  if (!first || !latest) return null;

  const standing = lastOfEachOccasion(weighings);
  const olderThanAWeek = standing.filter(({ at }) => latest.at - at >= WEEK_MS).length;
  const recent = standing.slice(Math.max(0, olderThanAWeek - 1));
  return {
    first,
    latest,
    changeKg: latest.weightKg - first.weightKg,
    fallingFastSince: recent.find((earlier) => isFastLoss(earlier, latest)) ?? null,
  };
}
