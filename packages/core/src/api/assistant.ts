import { z } from 'zod';
import { chatSchema, MAX_QUESTION_LENGTH } from '../assistant/chat';
import { enquirySchema } from '../assistant/enquiry';
import { petSchema } from '../pets/pet';
import { idSchema } from '../values/schemas';
import { emptySchema, type Route } from './route';

export const ANSWER_DEADLINE_MS = 30_000;

/** Stores nothing. An answer needs Pro, but the emergency reply doesn't. */
export const askAssistant = {
  method: 'POST',
  path: '/api/assistant/questions',
  access: 'member',
  maxBodyBytes: 262_144,
  input: enquirySchema.extend({
    /** The owner has seen the emergency reply to this question, and still wants an answer. */
    notAnEmergency: z.boolean().default(false),
    /** Those that the question itself names, so that the guard can tell Lily from a lily. */
    namedPets: z
      .array(petSchema.pick({ name: true, species: true }))
      .max(50)
      .default([]),
  }),
  output: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('answer'), text: chatSchema.shape.text }),
    z.object({ kind: z.literal('emergency') }),
  ]),
} satisfies Route;

export const REPORT_KEPT_DAYS = 90;

const reportReasonSchema = z.enum(['unsafe', 'wrong', 'offensive']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Reporting an answer again only changes the reason. */
export const reportAnswer = {
  method: 'POST',
  path: '/api/assistant/reports',
  access: 'member',
  maxBodyBytes: 65_536,
  input: z.object({
    answerId: idSchema,
    reason: reportReasonSchema,
    question: z.string().max(MAX_QUESTION_LENGTH),
    answer: chatSchema.shape.text,
  }),
  output: emptySchema,
} satisfies Route;
