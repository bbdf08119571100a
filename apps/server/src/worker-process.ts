import { fork, type ChildProcess } from 'node:child_process';
import type { Logger } from 'pino';
import { forward } from './http/forward';
import type { HandOver } from './http/heavy-lane';
import { Refused } from './http/refusal';

export const WORKER_ARGUMENT = 'worker';

/** Past this the worker ends and is replaced, before the machine runs short for the main process. */
const HEAP_FLAGS = ['--max-old-space-size=192', '--max-semi-space-size=8'];

/**
 * Runs `entry` again, as a second server that only this one calls. Parsing a large request blocks
 * a process for as long as hundreds of ordinary ones take, so the worker is given all of those.
 * It reports its port as a message, and ends when this process does.
 */
export function createWorkerProcess(
  entry: string,
  log: Logger,
): { start: () => void; handOver: HandOver } {
  let port: Promise<number> | null = null;

  function untilListening(child: ChildProcess): Promise<number> {
    return new Promise((resolve, reject) => {
      child.once('message', (message) => resolve(Number(message)));
      child.on('error', reject).once('close', (code, signal) => {
        port = null;
        log.error({ code, signal }, 'the worker ended');
        reject(new Error('The worker ended before it was listening.'));
      });
    });
  }

  function start(): Promise<number> {
    const execArgv = [...process.execArgv, ...HEAP_FLAGS];
    return (port ??= untilListening(fork(entry, [WORKER_ARGUMENT], { execArgv })));
  }

  return {
    start: () => void start().catch(() => undefined),
    async handOver(request, response) {
      try {
        const workerPort = await start();
        if (!request.socket.destroyed) await forward(workerPort, request, response);
      } catch (cause) {
        if (request.socket.destroyed) return;
        throw new Refused('unavailable', 'The server is busy. Try again in a moment.', { cause });
      }
    },
  };
}
