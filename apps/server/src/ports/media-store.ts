/** Files by key, such as `households/{id}/{uuid}.jpg`. A file is there whole or not at all. */
export interface MediaStore {
  write: (key: string, bytes: Buffer) => Promise<void>;
  read: (key: string) => Promise<Buffer | null>;
  remove: (key: string) => Promise<void>;
}
