import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { type Router } from 'express';
import Provider, { type Configuration } from 'oidc-provider';
import { z } from 'zod';
import { htmlPage } from './html-page';

const LIFE_SECONDS = 600;
const LOGIN_FORM = `
  <p>This stands in for the real provider, on your machine. An address at gmail.com (Google) or
  icloud.com (Apple) signs in at once, except for unverified@. Any other is sent a code first.</p>
  <form method="post">
    <label>Email <input name="email" type="email" required autofocus></label>
    <button name="choice" value="continue">Continue</button>
    <button name="choice" value="cancel" formnovalidate>Cancel</button>
  </form>`;
const loginSchema = z.object({ email: z.string(), choice: z.enum(['continue', 'cancel']) });

export interface LocalIssuer {
  title: string;
  url: string;
  clientId: string;
  callbackUrl: string;
  /** Like Apple: it gives an ID token without `openid`, and can't read scopes joined by `+`. */
  impliesOpenid?: boolean;
  acceptsSecret: (clientSecret: string) => boolean;
}

function configuration({ url, clientId, callbackUrl }: LocalIssuer): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const artefacts = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'];
  return {
    clients: [
      {
        client_id: clientId,
        client_secret: randomUUID(),
        token_endpoint_auth_method: 'client_secret_post',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [callbackUrl],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    // The session cookie's path matches no page, so every sign-in asks who you are.
    cookies: { keys: [randomUUID()], long: { path: '/dev/no-page', sameSite: 'lax' } },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({
        sub: accountId,
        email: accountId,
        email_verified: !accountId.startsWith('unverified@'),
      }),
    }),
    interactions: { url: (_context, { uid }) => `${url}/login/${uid}` },
    issueRefreshToken: () => true,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(artefacts.map((artefact) => [artefact, LIFE_SECONDS])),
  };
}

/** A real OpenID provider whose login page takes anybody's word. */
export function localIssuer(issuer: LocalIssuer): Router {
  const provider = new Provider(issuer.url, configuration(issuer));
  provider.Client.prototype.compareClientSecret = issuer.acceptsSecret;

  async function approve(accountId: string) {
    const grant = new provider.Grant({ accountId, clientId: issuer.clientId });
    grant.addOIDCScope('openid email');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  return express
    .Router()
    .get('/auth', (request, _response, next) => {
      if (issuer.impliesOpenid) {
        request.url = request.url.replace(/(?<=[?&]scope=)[^&]*/, (scope) =>
          scope.includes('+') ? 'openid' : `openid+${scope}`,
        );
      }
      next();
    })
    .get('/login/:uid', (_request, response) => {
      response.send(htmlPage(issuer.title, LOGIN_FORM));
    })
    .post('/login/:uid', express.urlencoded(), async (request, response) => {
      const { email, choice } = loginSchema.parse(request.body);
      const result = choice === 'cancel' ? { error: 'access_denied' } : await approve(email);
      await provider.interactionFinished(request, response, result);
    })
    .use(provider.callback());
}
