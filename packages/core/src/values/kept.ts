export type SyncState = 'synced' | 'waiting' | 'refused';

/** A record's fields as a device holds them. */
export type Kept<Fields> = Fields & {
  id: string;
  /** Null once the author's account is deleted. */
  authorId: string | null;
  updatedAt: number;
  syncState: SyncState;
  /** A newer version of the app wrote something in it that this one can't read. */
  needsUpdate: boolean;
};
