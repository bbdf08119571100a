import jwt from 'jsonwebtoken';
import type { Keys } from './keys';

const AUDIENCE = 'pet-food-scanner';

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

/** The session that a genuine, unexpired token names. That session may since have ended. */
export function sessionIdIn(keys: Keys, token: string, now: number): string | null {
  try {
    const claims = jwt.verify(token, keys.tokens, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      clockTimestamp: toSeconds(now),
    });
    return typeof claims === 'object' && typeof claims.sid === 'string' ? claims.sid : null;
  } catch {
    return null;
  }
}
