import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { appleSignIn } from '@pfs/server/adapters/sign-in/apple';
import { googleSignIn } from '@pfs/server/adapters/sign-in/google';
import { SOCIAL_CALLBACK_PATH } from '@pfs/server/features/auth/social-flow';
import express, { type RequestHandler, type Router } from 'express';
import jwt from 'jsonwebtoken';
import { allowInsecureRequests } from 'openid-client';
import type { LocalIssuer } from './local-issuer';

const CLIENT_ID = 'pet-food-scanner';
const TEAM_ID = 'LOCALTEAM1';

/** Loading a provider and making its keys takes a second that most runs never need. */
function startedOnFirstUse(issuer: LocalIssuer): RequestHandler {
  let router: Promise<Router> | undefined;
  return async (request, response, next) => {
    router ??= import('./local-issuer').then(({ localIssuer }) => localIssuer(issuer));
    (await router)(request, response, next);
  };
}

function isAppleClientSecret(secret: string, publicKey: KeyObject, audience: string): boolean {
  const expected = { issuer: TEAM_ID, subject: CLIENT_ID, audience };
  try {
    return Boolean(jwt.verify(secret, publicKey, { algorithms: ['ES256'], ...expected }));
  } catch {
    return false;
  }
}

/** The production Google and Apple adapters, pointed at providers that `router` serves. */
export function localSignIn(publicUrl: string) {
  const client = { clientId: CLIENT_ID, callbackUrl: publicUrl + SOCIAL_CALLBACK_PATH };
  const clientSecret = randomUUID();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google: LocalIssuer = {
    ...client,
    title: 'Local Google sign-in',
    url: `${publicUrl}/dev/google`,
    acceptsSecret: (secret) => secret === clientSecret,
  };
  const apple: LocalIssuer = {
    ...client,
    title: 'Local Apple sign-in',
    url: `${publicUrl}/dev/apple`,
    impliesOpenid: true,
    acceptsSecret: (secret) => isAppleClientSecret(secret, publicKey, apple.url),
  };

  const overHttp = ({ url }: LocalIssuer) => ({
    url,
    options: { execute: [allowInsecureRequests] },
  });
  const appleCredentials = { servicesId: CLIENT_ID, teamId: TEAM_ID, keyId: 'local', privateKey };
  return {
    providers: {
      google: googleSignIn({ clientId: CLIENT_ID, clientSecret }, overHttp(google)),
      apple: appleSignIn(appleCredentials, overHttp(apple)),
    },
    router: express
      .Router()
      .use('/dev/google', startedOnFirstUse(google))
      .use('/dev/apple', startedOnFirstUse(apple)),
  };
}
