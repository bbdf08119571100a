import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { ClientSecretPost } from 'openid-client';
import type { IdentityProvider } from '../../ports/identity-provider';
import { openidProvider, type Issuer } from './openid-provider';

const APPLE_MAIL_DOMAINS = [
  'icloud.com',
  'me.com',
  'mac.com',
  'privaterelay.appleid.com',
  'private.icloud.com',
];

interface AppleCredentials {
  servicesId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function appleSignIn(
  { servicesId, teamId, keyId, privateKey }: AppleCredentials,
  issuer: Issuer = { url: 'https://appleid.apple.com' },
): IdentityProvider {
  const freshClientSecret = () =>
    jwt.sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: servicesId,
      audience: issuer.url,
      expiresIn: '5 minutes',
    });

  return openidProvider(issuer, {
    clientId: servicesId,
    clientAuth: (...request) => ClientSecretPost(freshClientSecret())(...request),
    // Apple needs no `openid`, and its native sheet has ignored scopes that a `+` joins.
    scope: 'email',
    // Apple insists on it when the email address is asked for.
    responseMode: 'form_post',
    keepsGrant: true,
    runsMailbox: (email) => APPLE_MAIL_DOMAINS.some((domain) => email.endsWith(`@${domain}`)),
  });
}
