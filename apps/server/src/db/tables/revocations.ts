import type { Generated } from 'kysely';

/** In the order in which they are enforced after a restore. */
export const REVOCATION_KINDS = [
  'account',
  'account-leaving-records',
  'membership',
  'session',
  'invite',
  'cloud-copy',
] as const;
export type RevocationKind = (typeof REVOCATION_KINDS)[number];

/** Something that was ended, and that no restored backup may bring back. */
export interface Revocation {
  kind: RevocationKind;
  /** A fingerprint, which tells nothing about anyone once the thing itself is gone. */
  subject: string;
  /** When the thing would have ended by itself, if ever. */
  expiresAt: number | null;
}

export interface RevocationTables {
  revocations: Revocation & {
    /** Whose devices get a receipt for it, and with which commit. */
    householdId: string | null;
    commitNumber: number | null;
    enforced: boolean;
    journalled: Generated<boolean>;
  };
}
