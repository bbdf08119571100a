/** Files by key, such as `households/{id}/{uuid}.jpg`. A file is there whole or not at all. */
export interface MediaStore {
  write: (key: string, bytes: Buffer) => Promise<void>;
  read: (key: string) => Promise<Buffer | null>;
  /** The keys directly under a prefix, such as `households/{id}`. */
  list: (prefix: string) => Promise<string[]>;
  /** Rejects unless files can be written. */
  check: () => Promise<void>;
  remove: (key: string) => Promise<void>;
}
