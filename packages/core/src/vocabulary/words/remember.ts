const MAX_REMEMBERED = 20_000;

/** Caches a pure function of a text. Labels repeat the same words, and lists show them often. */
export function remember<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= MAX_REMEMBERED) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}

/** Puts off building an index until its first use, which keeps it out of the app's start. */
export function once<Result>(build: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= build());
}
