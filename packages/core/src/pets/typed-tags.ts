const SEPARATOR = /[,;/&+\n]|\.(?=\s|$)|\s(?:and|or)\s/;

/** Adds what an owner typed, which may be a list such as "Chicken, beef and egg". */
export function withTypedTags(tags: readonly string[], typed: string): string[] {
  const added = typed
    .normalize('NFKC')
    .toLowerCase()
    .split(SEPARATOR)
    .map((tag) => tag.replace(/\s+/g, ' ').trim())
    .filter((tag) => tag !== '');
  return [...new Set([...tags, ...added])];
}
