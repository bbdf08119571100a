import type { ExportHead } from '@pfs/core/sync/files/export-file';
import type { ReturningPets } from '@pfs/core/sync/returning-pets';
import { MEAL_DRAFTS } from '../feeding/meal-drafts';
import type { LocalCollection, LocalStore } from '../household-data';
import { QUEUED_SCANS } from '../scans/scan-records';
import { SITTER_NOTES } from '../sitter-notes';
import { loadTrainingHistory, TRAINING_HISTORY } from '../training-history';

type DeviceValues = ExportHead['thisDevice'];

export interface LocalRow {
  collection: string;
  key: string;
  value: unknown;
}

export async function loadDeviceValues(local: LocalStore): Promise<DeviceValues> {
  return {
    trainingSessions: await loadTrainingHistory(local),
    mealDrafts: await local.list(MEAL_DRAFTS),
    queuedScans: await local.list(QUEUED_SCANS),
    sitterNotes: await local.list(SITTER_NOTES),
  };
}

function rowsOf<Value>(
  { name, schema }: LocalCollection<Value>,
  values: unknown[],
  keyOf: (value: Value) => string,
): LocalRow[] {
  return values
    .map((each) => schema.parse(each))
    .map((value) => ({ collection: name, key: keyOf(value), value }));
}

/** Throws on a value that doesn't fit its collection. */
export function localRowsOf(values: DeviceValues, { moved }: ReturningPets): LocalRow[] {
  const { trainingSessions, queuedScans, sitterNotes } = moved(values);
  const mealDrafts = values.mealDrafts
    .map((draft) => MEAL_DRAFTS.schema.parse(draft))
    .map((draft) => moved(draft, draft.petId, [draft.mealId]));
  return [
    ...rowsOf(TRAINING_HISTORY, trainingSessions, ({ id }) => id),
    ...rowsOf(MEAL_DRAFTS, mealDrafts, ({ mealId }) => mealId),
    ...rowsOf(QUEUED_SCANS, queuedScans, ({ id }) => id),
    ...rowsOf(SITTER_NOTES, sitterNotes, ({ petId }) => petId),
  ];
}
