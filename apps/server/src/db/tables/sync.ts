import type { Generated } from 'kysely';

export interface SyncTables {
  /** One row for each recent write to a household. The newest is its head. */
  syncCommits: {
    householdId: string;
    number: number;
    /** Random, so that a commit made after a restore can't pass for the one that was lost. */
    tag: string;
    lastVersion: number;
    highestStamp: number;
    storedBytes: number;
    /** Goes up by one each time that the household's cloud copy is deleted. */
    copy: Generated<number>;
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
  media: {
    householdId: string;
    id: string;
    /** Whoever took the photo, where that is known, and otherwise whoever first sent it. */
    uploaderId: string | null;
    bytes: Generated<number>;
    /** Set while the file is lost, and devices are asked to send it again. */
    missingSince: number | null;
  };
}
