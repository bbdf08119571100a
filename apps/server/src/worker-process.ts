import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { forward } from './http/forward';
import type { HandOver } from './http/heavy-lane';
import { Refused } from './http/refusal';

const WORKER_ARGUMENT = '--worker';
const RESTART_MS = 1000;

/** Past this the worker ends and is replaced, before the machine runs short for the main process. */
const HEAP_FLAGS = ['--max-old-space-size=192', '--max-semi-space-size=8'];

/** Otherwise glibc keeps what each large body and photo took, hundreds of megabytes in all. */
const ALLOCATOR = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '65536' };

export const isWorker = process.argv.includes(WORKER_ARGUMENT);

/** In the worker: reports its port, and resolves when the main process has no more use for it. */
export async function serveMainProcess(port: number): Promise<void> {
  // A signal to the whole group must not cut short what the main process is still finishing.
  process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
  if (!process.connected) return;
  process.send?.(port);
  await once(process, 'disconnect');
}

interface Worker {
  untilReady: () => Promise<number>;
  handOver: HandOver;
  stop: () => Promise<void>;
}

function launch(entry: string) {
  const child = fork(entry, [WORKER_ARGUMENT], {
    execArgv: [...process.execArgv, ...HEAP_FLAGS],
    env: { ...ALLOCATOR, ...process.env },
  });
  const exited = once(child, 'exit').catch(() => undefined);
  const listening = new Promise<number>((resolve) => child.once('message', resolve));
  return { child, exited, port: Promise.race([listening, exited.then(() => null)]) };
}

/**
 * Runs `entry` again, as a second server that only this one calls. One large request can block a
 * process for as long as hundreds of ordinary ones take, so the worker is given all of those.
 */
export function startWorker(entry: string, log: Logger): Worker {
  let worker = launch(entry);
  let isWanted = true;

  async function keepRunning(): Promise<void> {
    await worker.exited;
    if (!isWanted) return;
    log.error({ code: worker.child.exitCode, signal: worker.child.signalCode }, 'the worker ended');
    worker.port = Promise.resolve(null);
    await sleep(RESTART_MS);
    if (isWanted) worker = launch(entry);
    return keepRunning();
  }
  const running = keepRunning();

  async function untilReady(): Promise<number> {
    const port = await worker.port;
    if (port === null) throw new Error('The server’s worker process is not running.');
    return port;
  }

  return {
    untilReady,
    async handOver(request, response) {
      try {
        const port = await untilReady();
        if (!request.socket.destroyed) await forward(port, request, response);
      } catch (cause) {
        if (request.socket.destroyed) return;
        throw new Refused('unavailable', 'The server is busy. Try again in a moment.', { cause });
      }
    },
    stop() {
      isWanted = false;
      if (worker.child.connected) worker.child.disconnect();
      return running;
    },
  };
}
