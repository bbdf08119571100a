import { z } from 'zod';
import { idSchema, instantSchema } from '../values/schemas';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 6000;

/** One message of a pet's thread. Only its author sees it. */
export const chatSchema = z.object({
  petId: idSchema,
  at: instantSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1).max(MAX_ANSWER_LENGTH),
});
export type ChatMessage = z.infer<typeof chatSchema>;
