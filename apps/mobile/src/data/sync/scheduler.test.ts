import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { testSignal } from '../../../test/test-signal';
import { createScheduler } from './scheduler';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const wait = (ms) => vi.advanceTimersByTimeAsync(ms);

function start({ succeeds = true, takesMs = 0 } = {}) {
  const signals = { online: testSignal(true), foreground: testSignal(true), pro: testSignal(true) };
  const startedAt = [];
  async function pass() {
    startedAt.push(Date.now());
    if (takesMs) await new Promise((resolve) => setTimeout(resolve, takesMs));
    return succeeds;
  }
  return { ...createScheduler({ ...signals, pass }), signals, startedAt };
}

it('syncs at the start, once after a run of edits, and each minute while in view', async () => {
  const { afterEdit, signals, startedAt } = start();
  await wait(1000);
  afterEdit();
  afterEdit();
  await wait(70_000);
  signals.foreground.set(false);
  await wait(600_000);
  expect(startedAt).toEqual([0, 1300, 61_300]);
});

it.each(['online', 'foreground', 'pro'])('syncs when %s turns on', async (name) => {
  const { signals, startedAt } = start();
  await wait(1000);
  signals[name].set(false);
  await wait(1000);
  signals[name].set(true);
  await wait(1000);
  expect(startedAt).toEqual([0, 2000]);
});

it('waits twice as long after each failure, up to five minutes, and rests offline', async () => {
  const { signals, startedAt } = start({ succeeds: false });
  await wait(900_000);
  signals.online.set(false);
  await wait(900_000);
  const waitsSeconds = startedAt.slice(1).map((time, index) => (time - startedAt[index]) / 1000);
  expect(waitsSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300]);
});

it('runs one pass at a time, with one more for all who asked meanwhile', async () => {
  const { now, afterEdit, stop, startedAt } = start({ takesMs: 1000 });
  await wait(100);
  void now();
  void now();
  afterEdit();
  await wait(5000);
  stop();
  await wait(600_000);
  expect(startedAt).toEqual([0, 1000]);
});
