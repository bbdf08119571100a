/** Rejects as soon as `signal` aborts, without waiting for work that can't be interrupted. */
export function unlessAborted<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = () => reject(new Error('The work was aborted'));
    if (signal.aborted) return abort();
    signal.addEventListener('abort', abort);
    void work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}
