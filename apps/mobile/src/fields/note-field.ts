import { MAX_NOTE_LENGTH } from '@pfs/core/diary/feeding/meal';
import { z } from 'zod';

export const noteField = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`)
  .transform((note) => note || null);
