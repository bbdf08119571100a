interface Turn {
  controller: AbortController;
  ended: Promise<unknown>;
}

/** One piece of work at a time on each scan. Otherwise a retry could overwrite an added photo. */
export function createScanTurns() {
  const turns = new Map<string, Turn>();

  function take<Result>(id: string, work: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    const result = Promise.resolve(turns.get(id)?.ended)
      .then(() => work(controller.signal))
      .finally(() => {
        if (turns.get(id)?.controller === controller) turns.delete(id);
      });
    const ended = Promise.allSettled([result]);
    turns.set(id, { controller, ended });
    return { result, ended };
  }

  return {
    unlessBusy: (id: string, work: (signal: AbortSignal) => Promise<void>) =>
      (turns.get(id) ?? take(id, work)).ended,

    /** Aborts the work under way, and starts `work` once that has stopped writing. */
    interrupt: <Result>(id: string, work: () => Promise<Result>) => {
      turns.get(id)?.controller.abort();
      return take(id, work).result;
    },

    abortAll: () => turns.forEach(({ controller }) => controller.abort()),
  };
}
