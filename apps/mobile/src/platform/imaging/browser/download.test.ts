import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { download } from './download';

/** A server that sends one byte after each wait. */
function serveAfter(waitsMs: number[]) {
  vi.stubGlobal('fetch', async (_address, { signal }) => {
    const body = new ReadableStream({
      start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
      async pull(stream) {
        if (waitsMs.length === 0) return stream.close();
        await new Promise((resolve) => setTimeout(resolve, waitsMs.shift()));
        stream.enqueue(new Uint8Array(1));
      },
    });
    return new Response(body);
  });
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

test('a slow download finishes', async () => {
  serveAfter([15_000, 15_000, 15_000]);
  const [file] = await Promise.all([download('/model'), vi.advanceTimersByTimeAsync(50_000)]);
  expect(file.size).toBe(3);
});

test('a download that goes silent fails, so that it can be tried again', async () => {
  serveAfter([1000, 600_000]);
  await Promise.all([
    expect(download('/model')).rejects.toThrow('aborted'),
    vi.advanceTimersByTimeAsync(25_000),
  ]);
});
