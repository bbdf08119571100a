import {
  finishSocialSignIn,
  getSignInOptions,
  refreshSession,
  requestSignInCode,
  signInWithCode,
  signInWithLink,
  signOut,
  signOutLate,
  socialProviderSchema,
  startSocialSignIn,
} from '@pfs/core/api/auth';
import { DEFAULT_MAX_BODY_BYTES } from '@pfs/core/api/route';
import { HOUR_MS } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import { clientNetwork } from '../../http/client-network';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { readBytes } from '../../http/read-input';
import { redeemCode, redeemLink, sendCode } from './emailed-codes';
import { endSession, extendSession, sessionIdClaimedBy } from './sessions';
import { signIn, signInSocially } from './sign-in';
import { endFlow, redeemReturnCode, SOCIAL_CALLBACK_PATH, startFlow } from './social-flow';

const FLOWS_PER_NETWORK: RateLimit = {
  name: 'social-flows-per-network',
  uses: 100,
  perMs: HOUR_MS,
  message: 'Too many sign-ins have been started.',
};

export function mountAuthRoutes(api: Api, context: Context): void {
  api.mount(requestSignInCode, ({ input: { email }, request }) =>
    sendCode(context, { email, purpose: 'sign-in', network: clientNetwork(request) }),
  );

  api.mount(signInWithCode, async ({ input }) =>
    signIn(context, await redeemCode(context, { ...input, purpose: 'sign-in' })),
  );

  api.mount(signInWithLink, async ({ input: { link } }) => {
    await redeemLink(context, link);
    return signIn(context, { email: link.email, identityToLink: null });
  });

  api.mount(refreshSession, ({ caller }) => extendSession(context, caller));

  api.mount(signOut, async ({ caller }) => {
    await endSession(context.db, caller.sessionId);
    return {};
  });

  api.mount(signOutLate, async ({ input }) => {
    const sessionId = sessionIdClaimedBy(input.unsignedToken);
    if (sessionId) await endSession(context.db, sessionId);
    return {};
  });
}

export function mountSocialRoutes(api: Api, context: Context): void {
  api.mount(getSignInOptions, () => ({
    providers: socialProviderSchema.options.filter((name) => context.identityProviders[name]),
  }));

  api.mount(startSocialSignIn, async ({ input, request }) => {
    await spend(context, FLOWS_PER_NETWORK, clientNetwork(request));
    return startFlow(context, input);
  });

  // Google answers in the query, and Apple by posting a form.
  for (const method of ['GET', 'POST'] as const) {
    const callback = { method, path: SOCIAL_CALLBACK_PATH, access: 'public' } as const;
    api.mountRaw(callback, async ({ request, response }) => {
      const answer =
        method === 'GET'
          ? new URL(request.url, context.publicUrl).search
          : (await readBytes(request, response, DEFAULT_MAX_BODY_BYTES)).toString();
      response.redirect(303, await endFlow(context, new URLSearchParams(answer)));
    });
  }

  api.mount(finishSocialSignIn, async ({ input, request }) =>
    signInSocially(context, await redeemReturnCode(context, input), clientNetwork(request)),
  );
}
