import { z } from 'zod';
import { emptySchema, type Route } from './route';

const MAX_FRAMES = 30;

const errorNameSchema = z.enum([
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
]);
const positionSchema = z.int().min(0).max(999_999_999);

/** Every field is a choice or a number, so that no pet data or free text can be reported. */
const monitoringEventSchema = z.discriminatedUnion('event', [
  z.strictObject({ event: z.literal('scan_done'), mode: z.enum(['barcode', 'label', 'food']) }),
  z.strictObject({ event: z.literal('paywall_shown') }),
  z.strictObject({ event: z.literal('purchase') }),
  z.strictObject({
    event: z.literal('crash'),
    errorName: errorNameSchema,
    frames: z
      .array(z.strictObject({ line: positionSchema, column: positionSchema }))
      .max(MAX_FRAMES),
  }),
]);
export type MonitoringEvent = z.infer<typeof monitoringEventSchema>;

export const reportEvent = {
  method: 'POST',
  path: '/api/monitoring/events',
  access: 'user',
  input: monitoringEventSchema,
  output: emptySchema,
} satisfies Route;

/** Succeeds only while the server can reach its database. */
export const checkHealth = {
  method: 'GET',
  path: '/api/health',
  access: 'public',
  input: emptySchema,
  output: z.object({ status: z.enum(['ok', 'photos-missing']) }),
} satisfies Route;

/** Keeps an error's kind and its positions in the bundle. Its message may quote the user. */
export function crashEvent(thrown: unknown): MonitoringEvent {
  const error = thrown instanceof Error ? thrown : null;
  const trace = error?.stack?.replace(error.message, '') ?? '';
  const positions = [...trace.matchAll(/:(\d{1,9}):(\d{1,9})\)?$/gm)].slice(0, MAX_FRAMES);
  return {
    event: 'crash',
    errorName: errorNameSchema.catch('Error').parse(error?.name),
    frames: positions.map(([, line, column]) => ({ line: Number(line), column: Number(column) })),
  };
}
