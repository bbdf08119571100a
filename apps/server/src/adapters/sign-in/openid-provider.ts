import * as openid from 'openid-client';
import type { IdentityProvider } from '../../ports/identity-provider';

const TIMEOUT_SECONDS = 10;

/** Where a provider is found. */
export interface Issuer {
  url: string;
  options?: openid.DiscoveryRequestOptions;
}

interface ProviderRules {
  clientId: string;
  clientAuth: openid.ClientAuth;
  scope: string;
  responseMode: 'query' | 'form_post';
  keepsGrant: boolean;
  runsMailbox: (email: string, claims: openid.IDToken) => boolean;
}

/** The authorization code flow, with state, nonce, and PKCE where the provider offers it. */
export function openidProvider(issuer: Issuer, rules: ProviderRules): IdentityProvider {
  let discovered: openid.Configuration | undefined;

  /** On first use, so that a provider's outage cannot stop the server from starting. */
  async function discover(): Promise<openid.Configuration> {
    const options = { timeout: TIMEOUT_SECONDS, ...issuer.options };
    const { clientId, clientAuth } = rules;
    discovered ??= await openid.discovery(new URL(issuer.url), clientId, {}, clientAuth, options);
    return discovered;
  }

  return {
    async authorizationUrl(callbackUrl, { state, nonce, codeVerifier }) {
      const configuration = await discover();
      return openid.buildAuthorizationUrl(configuration, {
        redirect_uri: callbackUrl.href,
        response_mode: rules.responseMode,
        scope: rules.scope,
        state,
        nonce,
        ...(configuration.serverMetadata().supportsPKCE() && {
          code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: 'S256',
        }),
      });
    },

    async identify(callbackUrl, { state, nonce, codeVerifier }) {
      const configuration = await discover();
      const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: configuration.serverMetadata().supportsPKCE() ? codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token.');

      const email = typeof claims.email === 'string' ? claims.email.toLowerCase() : null;
      // Apple sends it as a boolean or as a string.
      const verified = claims.email_verified === true || claims.email_verified === 'true';
      return {
        issuer: claims.iss,
        subject: claims.sub,
        email,
        controlsMailbox: email !== null && verified && rules.runsMailbox(email, claims),
        refreshToken: rules.keepsGrant ? (tokens.refresh_token ?? null) : null,
      };
    },

    async revoke(refreshToken) {
      const hint = { token_type_hint: 'refresh_token' };
      await openid.tokenRevocation(await discover(), refreshToken, hint);
    },
  };
}
