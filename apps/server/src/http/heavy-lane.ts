import { Semaphore } from 'async-mutex';
import type { Request, Response } from 'express';
import { bodyBytesOf } from './read-input';

/** The second is for a retry, while the server still waits on a connection that has died. */
const AT_ONCE_FOR_EACH_USER = 2;
const BYTES_AT_ONCE = 64_000_000;
/** What a request holds besides its body, which limits how many small ones are under way. */
const OVERHEAD_BYTES = 250_000;
/** Longer than any wait for a model. */
const SILENCE_MS = 45_000;

/** Has another process answer. The body is `request.body` if it has been read already. */
export type HandOver = (request: Request, response: Response) => Promise<void>;

interface HeavyCall {
  userId: string;
  maxBodyBytes: number;
  request: Request;
  response: Response;
}

type HeavyLane = (call: HeavyCall, answer: () => Promise<void>) => Promise<void>;

/**
 * For requests that may take much memory or time. Each waits, with its body unread, behind its own
 * user's others to that route and then for room. Without `handOver` this process answers it.
 */
export function createHeavyLane(handOver?: HandOver): HeavyLane {
  const room = new Semaphore(BYTES_AT_ONCE);
  const queues = new Map<string, Semaphore>();

  return async ({ userId, maxBodyBytes, request, response }, answer) => {
    const key = `${userId} ${response.locals.route}`;
    const queue = queues.get(key) ?? new Semaphore(AT_ONCE_FOR_EACH_USER);
    queues.set(key, queue);
    const bytes = Math.min(bodyBytesOf(request), maxBodyBytes) + OVERHEAD_BYTES;

    async function takeTurn(): Promise<void> {
      if (request.socket.destroyed) return;
      await (handOver ? handOver(request, response) : answer());
    }

    request.setTimeout(SILENCE_MS);
    try {
      await queue.runExclusive(() => room.runExclusive(takeTurn, bytes));
    } finally {
      if (queue.getValue() === AT_ONCE_FOR_EACH_USER) queues.delete(key);
    }
  };
}
