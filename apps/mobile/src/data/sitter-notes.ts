import type { SitterNotes } from '@pfs/core/reports/sitter-sheet';
import { idSchema, timeSchema } from '@pfs/core/values/schemas';
import { z } from 'zod';
import type { LocalCollection, LocalStore } from './household-data';

/** By pet. The times are empty until the owner changes one. */
export const SITTER_NOTES: LocalCollection<SitterNotes & { petId: string }> = {
  name: 'sitter-notes',
  schema: z.object({ petId: idSchema, mealTimes: z.array(timeSchema), note: z.string() }),
};

export async function loadSitterNotes(local: LocalStore, petId: string): Promise<SitterNotes> {
  return (await local.get(SITTER_NOTES, petId)) ?? { mealTimes: [], note: '' };
}

export function saveSitterNotes(local: LocalStore, petId: string, notes: SitterNotes) {
  return local.put(SITTER_NOTES, petId, { ...notes, petId });
}
