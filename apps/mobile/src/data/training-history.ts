import { trainingSessionSchema, type TrainingSession } from '@pfs/core/training/session';
import type { LocalCollection, LocalStore } from './household-data';

export const TRAINING_HISTORY: LocalCollection<TrainingSession> = {
  name: 'training-history',
  schema: trainingSessionSchema,
};

export function saveTrainingSession(local: LocalStore, session: TrainingSession): Promise<void> {
  return local.put(TRAINING_HISTORY, session.id, session);
}

/** Newest first. */
export async function loadTrainingHistory(local: LocalStore): Promise<TrainingSession[]> {
  const sessions = await local.list(TRAINING_HISTORY);
  return sessions.sort((first, second) => second.startedAt - first.startedAt);
}
