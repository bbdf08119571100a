import { z } from 'zod';

const DEADLINE_MS = 6000;

export class StoreError extends Error {
  constructor(
    readonly code: string | number | undefined,
    readonly status?: number,
  ) {
    super('The store refused.');
  }
}

/** Where Apple, Google's token service and Google Play each name the cause. */
const errorCodeSchema = z.union([
  z.object({ errorCode: z.number() }).transform(({ errorCode }) => errorCode),
  z.object({ error: z.string() }).transform(({ error }) => error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform(({ error }) => error.errors[0]?.reason),
]);

interface StoreRequest extends RequestInit {
  /** Tells "no such purchase" from the faults that share its status. */
  isAbsent?: (error: StoreError) => boolean;
}

/** Gives the reply's JSON, or null if the purchase is absent. Any other failure rejects. */
export async function askStore(
  url: string,
  { isAbsent, ...request }: StoreRequest,
): Promise<unknown> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(DEADLINE_MS) });
  if (response.ok) return JSON.parse((await response.text()) || '{}');

  const body: unknown = await response.json().catch(() => null);
  const error = new StoreError(errorCodeSchema.safeParse(body).data, response.status);
  if (isAbsent?.(error)) return null;
  throw error;
}
