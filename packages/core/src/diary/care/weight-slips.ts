import { isGrowing } from '../../pets/life-stage';
import { isUnusualWeight, type Pet } from '../../pets/pet';
import { DAY_MS } from '../../values/days';
import type { Day } from '../../values/schemas';

interface Reading {
  at: number;
  weightKg: number;
}

/** As a share of the lighter weight. Pounds typed as kg are past it however long the gap. */
const USUAL_CHANGE = { atOnce: 0.1, perWeek: 0.03, most: 0.6 };
const SAME_OCCASION_MS = 0.75 * DAY_MS;

function changeBetween(oneKg: number, otherKg: number): number {
  return Number((Math.abs(oneKg - otherKg) / Math.min(oneKg, otherKg)).toFixed(4));
}

function isLeap(one: Reading, other: Reading): boolean {
  const weeks = Math.abs(one.at - other.at) / (7 * DAY_MS);
  const { atOnce, perWeek, most } = USUAL_CHANGE;
  return changeBetween(one.weightKg, other.weightKg) > Math.min(most, atOnce + perWeek * weeks);
}

function areFarApart(oneKg: number, otherKg: number): boolean {
  return changeBetween(oneKg, otherKg) > USUAL_CHANGE.most;
}

export function isSameOccasion(one: Reading, other: Reading): boolean {
  return Math.abs(one.at - other.at) < SAME_OCCASION_MS;
}

/**
 * Why a typed weight is more likely a slip, given the weighing next to it in time. A pet already
 * known to be very heavy isn't queried at every weighing.
 */
export function weightDoubt(
  typed: Reading,
  neighbour: Reading | null,
  pet: Pick<Pet, 'species' | 'birthDate'>,
  today: Day,
): 'leap' | 'heavy' | null {
  if (neighbour && isLeap(neighbour, typed)) {
    const isGain = typed.weightKg > neighbour.weightKg === typed.at >= neighbour.at;
    const isGrowth =
      isGain && isGrowing(pet, today) && !areFarApart(typed.weightKg, neighbour.weightKg);
    if (!isGrowth) return 'leap';
  }
  const isHeavy = (reading: Reading | null) =>
    reading !== null && isUnusualWeight(pet.species, reading.weightKg);
  return isHeavy(typed) && !isHeavy(neighbour) ? 'heavy' : null;
}

/**
 * Leaves out a weight that the next one shows to be a slip: it was mended at once, or the weights
 * on both sides agree against it. Takes them oldest first, and always keeps the newest.
 */
export function withoutSlips<Each extends Reading>(readings: Each[]): Each[] {
  const kept: Each[] = [];
  for (const [index, reading] of [...readings.entries()].reverse()) {
    const [before, after] = [readings[index - 1], kept.at(-1)];
    const isSlip =
      after &&
      isLeap(reading, after) &&
      (isSameOccasion(reading, after) ||
        (before && isLeap(before, reading) && !isLeap(before, after)));
    if (!isSlip) kept.push(reading);
  }
  return kept.reverse();
}
