import { unlessAborted } from '../unless-aborted';
import type { Reply, Request, Tasks } from './ocr-worker';

export function startOcrWorker() {
  const worker = new Worker(new URL('./ocr-worker', window.location.href));
  const life = new AbortController();

  function stop(): void {
    worker.terminate();
    life.abort();
  }

  async function call<Name extends keyof Tasks>(
    name: Name,
    input: Tasks[Name]['input'],
  ): Promise<Tasks[Name]['output']> {
    const { port1: ours, port2: theirs } = new MessageChannel();
    worker.postMessage({ name, input } satisfies Request<Name>, [theirs]);
    const { data: reply } = await unlessAborted(
      life.signal,
      () => new Promise<MessageEvent<Reply<Name>>>((resolve) => (ours.onmessage = resolve)),
    );
    ours.close();
    if ('failure' in reply) throw new Error(reply.failure);
    return reply.output;
  }

  worker.onerror = stop;
  return { call, stop };
}
