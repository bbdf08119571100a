const DEADLINE_MS = 6000;

class StoreError extends Error {
  constructor(readonly status: number) {
    super(`The store answered ${status}.`);
  }
}

/** Gives the reply's JSON, or null for one of the `absent` statuses. Any other failure rejects. */
export async function askStore(
  url: string,
  { absent = [], ...request }: RequestInit & { absent?: number[] },
): Promise<unknown> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(DEADLINE_MS) });
  const text = await response.text();
  if (absent.includes(response.status)) return null;
  if (!response.ok) throw new StoreError(response.status);
  return JSON.parse(text || '{}');
}

export function isUnauthorised(error: unknown): boolean {
  return error instanceof StoreError && error.status === 401;
}
