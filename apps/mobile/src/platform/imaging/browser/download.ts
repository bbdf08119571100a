const MAX_SILENCE_MS = 20_000;

/** Lets a slow connection take as long as it needs, but gives up on one that has gone silent. */
export async function download(address: string): Promise<Blob> {
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), MAX_SILENCE_MS);
  };
  const watch = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      keepWaiting();
      stream.enqueue(chunk);
    },
  });

  keepWaiting();
  try {
    const { ok, status, body } = await fetch(address, { signal: stall.signal });
    if (!ok) throw new Error(`${address} answered ${status}`);
    return await new Response(body?.pipeThrough(watch)).blob();
  } finally {
    clearTimeout(timer);
  }
}
