import type { Signal } from '../../ports/device';

const AFTER_EDIT_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;
/** Often enough to see that someone else has just fed the cat. */
const POLL_MS = 60_000;

interface SchedulerOptions {
  /** Says whether it succeeded, and never rejects. */
  pass: () => Promise<boolean>;
  online: Signal;
  foreground: Signal;
  pro: Signal;
}

interface Scheduler {
  /** Resolves when a pass that began after this call has ended. */
  now: () => Promise<void>;
  afterEdit: () => void;
  stop: () => void;
}

/** Decides when to sync, and keeps it to one pass at a time. */
export function createScheduler({ pass, online, foreground, pro }: SchedulerOptions): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let queued: Promise<void> | null = null;
  let failures = 0;
  let stopped = false;

  function after(delayMs: number, isWanted = online.get): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      if (isWanted()) void now();
    }, delayMs);
  }

  async function runPass(): Promise<void> {
    queued = null;
    if (stopped) return;
    const timerBefore = timer;
    clearTimeout(timer);
    failures = (await pass()) ? 0 : failures + 1;
    const isAskedForAgain = timer !== timerBefore;
    if (isAskedForAgain) return;
    if (failures === 0) after(POLL_MS, () => online.get() && foreground.get());
    else after(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
  }

  function now(): Promise<void> {
    queued ??= running.then(runPass);
    running = queued;
    return queued;
  }

  const subscriptions = [online, foreground, pro].map((signal) => {
    let wasOn = signal.get();
    return signal.subscribe(() => {
      if (signal.get() && !wasOn) after(0);
      wasOn = signal.get();
    });
  });
  after(0);

  return {
    now,
    afterEdit: () => after(AFTER_EDIT_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
