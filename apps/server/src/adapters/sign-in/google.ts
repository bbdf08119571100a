import { ClientSecretPost } from 'openid-client';
import type { IdentityProvider } from '../../ports/identity-provider';
import { openidProvider, type Issuer } from './openid-provider';

export function googleSignIn(
  { clientId, clientSecret }: { clientId: string; clientSecret: string },
  issuer: Issuer = { url: 'https://accounts.google.com' },
): IdentityProvider {
  return openidProvider(issuer, {
    clientId,
    clientAuth: ClientSecretPost(clientSecret),
    scope: 'openid email',
    responseMode: 'query',
    keepsGrant: false,
    // `hd` marks a Workspace account. Any other address was verified once and may have changed hands.
    runsMailbox: (email, claims) => email.endsWith('@gmail.com') || typeof claims.hd === 'string',
  });
}
