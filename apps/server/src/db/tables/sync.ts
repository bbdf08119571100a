import type { Generated } from 'kysely';

export interface SyncTables {
  /** One row for each write to a household. The newest is its head. */
  syncCommits: {
    householdId: string;
    number: number;
    /** Random, so that a commit made after a restore can't pass for the one that was lost. */
    tag: string;
    lastVersion: number;
    highestStamp: number;
    storedBytes: number;
    /** The household's cloud copy was deleted after this commit. */
    erased: Generated<boolean>;
  };
  records: {
    householdId: string;
    type: string;
    id: string;
    version: number;
    authorId: string | null;
    private: boolean;
    petId: string | null;
    photoIds: string[] | null;
    /** JSON, or null once deleted. It is text because jsonb refuses a NUL and half an emoji. */
    cells: string | null;
  };
  /** A row outlives its household and is removed only after its file, so no file is forgotten. */
  media: { householdId: string; id: string; uploaderId: string | null };
}
