import { z } from 'zod';
import type { LocalCollection, LocalStore } from './household-data';

export type ModelUse = 'assistant' | 'scans';

/** Keyed by `ModelUse`. A use that the user hasn't been asked about has no entry. */
export const MODEL_CONSENT: LocalCollection<'granted' | 'declined'> = {
  name: 'model-consent',
  schema: z.enum(['granted', 'declined']),
};

export async function hasModelConsent(local: LocalStore, use: ModelUse): Promise<boolean> {
  return (await local.get(MODEL_CONSENT, use)) === 'granted';
}
