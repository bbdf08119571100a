import { z } from 'zod';
import { chatSchema } from '../assistant/chat';
import { enquirySchema } from '../assistant/enquiry';
import type { Route } from './route';

export const ANSWER_DEADLINE_MS = 30_000;

/** Stores nothing. An answer needs Pro, but the emergency reply doesn't. */
export const askAssistant = {
  method: 'POST',
  path: '/api/assistant/questions',
  access: 'member',
  maxBodyBytes: 262_144,
  input: enquirySchema,
  output: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('answer'), text: chatSchema.shape.text }),
    z.object({ kind: z.literal('emergency') }),
  ]),
} satisfies Route;
