import type { SocialProvider } from '@pfs/core/api/auth';
import type { Store } from '@pfs/core/api/billing';
import type { Generated } from 'kysely';

/** Who a provider says the user is. It is stored once it is linked to an account. */
export interface SocialIdentity {
  provider: SocialProvider;
  issuer: string;
  subject: string;
  sealedRefreshToken: string | null;
}

export interface SocialClaim {
  identity: SocialIdentity;
  email: string | null;
  controlsMailbox: boolean;
}

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    backupOn: Generated<boolean>;
    removedFrom: string | null;
    createdAt: number;
  };
  sessions: { id: Generated<string>; userId: string; expiresAt: number };
  /** The sessions of deleted accounts, whose devices are told to erase their copies. */
  erasedSessions: { id: string; expiresAt: number };
  emailedCodes: {
    id: string;
    email: string;
    purpose: 'sign-in' | 'deletion';
    codeDigest: string;
    tries: Generated<number>;
    identityToLink: SocialIdentity | null;
    /** The email's link outlasts its code. */
    codeExpiresAt: number;
    expiresAt: number;
  };
  socialIdentities: SocialIdentity & { userId: string };
  socialFlows: {
    state: string;
    nonce: string;
    codeVerifier: string;
    provider: SocialProvider;
    returnTo: 'app' | 'web';
    secretDigest: string;
    expiresAt: number;
  };
  socialReturns: {
    codeDigest: string;
    secretDigest: string;
    claim: SocialClaim;
    expiresAt: number;
  };
  households: {
    id: Generated<string>;
    name: string;
    ownerId: string;
    inviteCode: string | null;
    inviteExpiresAt: number | null;
    erasedRecords: Generated<number>;
  };
  earlierDeletes: {
    userId: string;
    number: Generated<number>;
    householdId: string;
    keys: string[];
  };
  memberships: {
    userId: string;
    householdId: string;
    joinedAt: number;
    /** Orders members even when they joined in the same millisecond. */
    seniority: Generated<number>;
  };
  entitlements: {
    source: Store | 'operator';
    reference: string;
    userId: string;
    expiresAt: number;
    nextCheckAt: number | null;
    /** Another subscription has taken over from this one. */
    replaced: Generated<boolean>;
  };
  /** The code is not a digest, since the operator's commands don't have the server's secret. */
  reviewers: { email: string; code: string };
  /** Deleted accounts' grants that their provider has yet to revoke. */
  revocationJobs: {
    sealedRefreshToken: string;
    provider: SocialProvider;
    runAt: number;
    expiresAt: number;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
