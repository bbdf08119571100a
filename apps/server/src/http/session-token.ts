import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { Keys } from './keys';

const AUDIENCE = 'pet-food-scanner';
/** A device sends the same token every minute, and checking it costs as much as a query. */
const REMEMBERED_TOKENS = 30_000;

interface Claims {
  sid: string;
  uid: string;
  /** For the app's information only: it goes stale, so the server never reads it. */
  entitled: boolean;
}

const toSeconds = (instant: number) => Math.floor(instant / 1000);

export function signSessionToken(keys: Keys, claims: Claims, expiresAt: number): string {
  return jwt.sign({ ...claims, exp: toSeconds(expiresAt) }, keys.tokens, {
    algorithm: 'HS256',
    audience: AUDIENCE,
    noTimestamp: true,
  });
}

interface Verified {
  sessionId: string;
  expiresAt: number;
}

function verify(keys: Keys, token: string): Verified | undefined {
  try {
    const claims = jwt.verify(token, keys.tokens, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      ignoreExpiration: true,
    });
    if (typeof claims !== 'object' || typeof claims.sid !== 'string') return undefined;
    return { sessionId: claims.sid, expiresAt: (claims.exp ?? 0) * 1000 };
  } catch {
    return undefined;
  }
}

/** It gives the session that a genuine, unexpired token names. That session may since have ended. */
export function createTokenReader(keys: Keys): (token: string, now: number) => string | null {
  const genuine = new LRUCache<string, Verified>({ max: REMEMBERED_TOKENS });
  return (token, now) => {
    let verified = genuine.get(token);
    if (!verified) genuine.set(token, (verified = verify(keys, token)));
    return verified && verified.expiresAt > now ? verified.sessionId : null;
  };
}
