import { z } from 'zod';
import type { LocalCollection, LocalStore } from './household-data';

/** Rename a use when it comes to send more than it did, so that everyone is asked again. */
export type ModelUse = 'questions' | 'scans';

/** Keyed by `ModelUse`. A use that the user hasn't been asked about has no entry. */
export const MODEL_CONSENT: LocalCollection<'granted' | 'declined'> = {
  name: 'model-consent',
  schema: z.enum(['granted', 'declined']),
};

export async function hasModelConsent(local: LocalStore, use: ModelUse): Promise<boolean> {
  return (await local.get(MODEL_CONSENT, use)) === 'granted';
}
