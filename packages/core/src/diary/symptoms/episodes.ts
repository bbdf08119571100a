import type { Kept } from '../../values/kept';
import { momentOf } from '../../values/moment';
import type { Meal, Reaction } from '../feeding/meal';
import { isAllWell, sortedSigns, type Observation, type Symptom } from './symptom';

/** A time when the pet was unwell. Whatever counts reactions counts these. */
export interface Episode extends Symptom {
  /** The type of the record that `id` names. */
  source: 'meal' | 'symptom';
  id: string;
  authorId: string | null;
}

export interface EpisodeRecords {
  meals: readonly Kept<Meal>[];
  symptoms: readonly Kept<Symptom>[];
}

export function observationOf(reaction: Reaction | null): Observation {
  return { signs: reaction ? [reaction.kind] : [], severity: reaction?.severity ?? 1, stool: null };
}

function entryOf(record: Kept<Meal> | Kept<Symptom>) {
  const { id, authorId, petId, note } = record;
  return { id, authorId, petId, note, ...momentOf(record) };
}

function fromMeal(meal: Kept<Meal>): Episode[] {
  if (!meal.reaction) return [];
  return [{ source: 'meal', ...entryOf(meal), ...observationOf(meal.reaction), photoId: null }];
}

function fromSymptom(symptom: Kept<Symptom>): Episode[] {
  if (isAllWell(symptom)) return [];
  const { signs, severity, stool, photoId } = symptom;
  return [
    { source: 'symptom', ...entryOf(symptom), signs: sortedSigns(signs), severity, stool, photoId },
  ];
}

/** Oldest first. */
export function episodesOf({ meals, symptoms }: EpisodeRecords): Episode[] {
  return [...meals.flatMap(fromMeal), ...symptoms.flatMap(fromSymptom)].sort(
    (first, second) => first.at - second.at,
  );
}
