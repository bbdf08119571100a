import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

/** One key for each purpose, all derived from the server's secret. */
export type Keys = Record<'tokens' | 'digests' | 'sealing', KeyObject>;

export function deriveKeys(secret: string): Keys {
  const derive = (purpose: keyof Keys) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  return { tokens: derive('tokens'), digests: derive('digests'), sealing: derive('sealing') };
}

/** Keyed, because a plain hash of a short code or an address is reversed by trying them all. */
export function digest(keys: Keys, ...parts: string[]): string {
  return createHmac('sha256', keys.digests).update(JSON.stringify(parts)).digest('base64url');
}
