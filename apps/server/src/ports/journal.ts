/** A set of short names, kept apart from the database so that restoring it takes none back. */
export interface Journal {
  list: () => Promise<string[]>;
  add: (entry: string) => Promise<void>;
  remove: (entry: string) => Promise<void>;
}
