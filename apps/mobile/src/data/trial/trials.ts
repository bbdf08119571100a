import {
  allowedFoods,
  dietOf,
  foodsInDiet,
  foodsOutsideDiet,
  stageOf,
  type TrialStage,
} from '@pfs/core/diary/trial/diet';
import { isScoreOf, trialCovers } from '@pfs/core/diary/trial/spans';
import { trialTimeline, type StoredDiet, type TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Food } from '@pfs/core/food/food';
import type { Stored } from '@pfs/core/sync/record-types';
import { dayOf } from '@pfs/core/values/days';
import { widestSpanOf, type Moment } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import type { Change, Records } from '../household-data';
import { loadScores, loadScoresByDay } from './scores';

async function loadDiet(
  records: Records,
  trial: Stored<'trial'>,
  timeZone: string,
): Promise<StoredDiet> {
  return dietOf(trial, await records.list('challenge', { petId: trial.petId }), timeZone);
}

export async function loadOpenTrial(
  records: Records,
  petId: string,
): Promise<Stored<'trial'> | null> {
  const trials = await records.list('trial', { petId });
  return trials.find(({ endedAt }) => endedAt === null) ?? null;
}

/** The open trial's own foods, and those brought back that are still being fed. */
export async function loadFoodsInTrial(
  records: Records,
  petId: string,
  today: Day,
  timeZone: string,
): Promise<Food[]> {
  const trial = await loadOpenTrial(records, petId);
  return trial ? foodsInDiet(await loadDiet(records, trial, timeZone), today) : [];
}

export interface TrialToday {
  trial: Stored<'trial'>;
  stage: TrialStage;
  score: Stored<'itchScore'> | null;
}

export async function loadTrialToday(
  records: Records,
  petId: string,
  today: Day,
  timeZone: string,
): Promise<TrialToday | null> {
  const trial = await loadOpenTrial(records, petId);
  if (!trial) return null;
  const stage = stageOf(await loadDiet(records, trial, timeZone), today);
  const scores = await loadScoresByDay(records, trial, [today, today], timeZone);
  return { trial, stage, score: scores.get(today) ?? null };
}

export async function loadTrialTimeline(
  records: Records,
  trial: Stored<'trial'>,
  today: Day,
  timeZone: string,
): Promise<TrialTimeline> {
  const { petId, startDay, endedAt } = trial;
  const span = { petId, from: widestSpanOf(startDay, startDay).from, to: endedAt ?? undefined };
  const [diet, scores, meals, symptoms] = await Promise.all([
    loadDiet(records, trial, timeZone),
    loadScores(records, petId, startDay, endedAt === null ? today : dayOf(endedAt, timeZone)),
    records.list('meal', span),
    records.list('symptom', span),
  ]);
  return trialTimeline({ ...diet, scores, meals, symptoms }, today, timeZone);
}

async function loadDietAt(records: Records, petId: string, moment: Moment, timeZone: string) {
  const trials = await records.list('trial', { petId });
  const trial = trials.find((candidate) => trialCovers(candidate, moment, timeZone));
  return trial ? loadDiet(records, trial, timeZone) : null;
}

/** Empty when no trial covers that time. */
export async function loadAllowedFoods(
  records: Records,
  petId: string,
  moment: Moment,
  timeZone: string,
): Promise<Food[]> {
  const diet = await loadDietAt(records, petId, moment, timeZone);
  return diet ? allowedFoods(diet, moment, timeZone) : [];
}

/** The foods that would make a meal a slip, in the trial of its own time. */
export async function loadSlipFoods(
  records: Records,
  meal: Moment & { petId: string; foods: readonly Food[] },
  timeZone: string,
): Promise<Food[]> {
  const diet = await loadDietAt(records, meal.petId, meal, timeZone);
  return diet ? foodsOutsideDiet(diet, meal, timeZone) : [];
}

/** Meals and symptoms stay, and so does whatever belongs to another of the pet's trials. */
export async function trialDeletionChanges(
  records: Records,
  trial: Stored<'trial'>,
  timeZone: string,
): Promise<Change[]> {
  const query = { petId: trial.petId };
  const others = (await records.list('trial', query)).filter(({ id }) => id !== trial.id);
  const scores = (await records.list('itchScore', query)).filter(
    (score) => !others.some((other) => isScoreOf(other, score, timeZone)),
  );
  const challenges = (await records.list('challenge', query)).filter((challenge) =>
    others.every((other) => dietOf(other, [challenge], timeZone).challenges.length === 0),
  );
  return [
    { action: 'delete', type: 'trial', id: trial.id },
    ...scores.map(({ id }): Change => ({ action: 'delete', type: 'itchScore', id })),
    ...challenges.map(({ id }): Change => ({ action: 'delete', type: 'challenge', id })),
  ];
}
