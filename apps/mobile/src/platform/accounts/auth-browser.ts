import { socialReturnAddresses, startSocialSignIn } from '@pfs/core/api/auth';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../../ports/accounts';
import { finishFromReturn, SIGN_IN_CANCELLED, SIGN_IN_FAILED } from './social-return';

export function createAuthBrowser(linkScheme: string): AuthBrowser {
  const returnAddress = socialReturnAddresses(linkScheme).app;
  return {
    async signIn(api, provider) {
      const started = await api.call(startSocialSignIn, { provider, returnTo: 'app' });
      if (!started.ok) return started;

      const { url, secret } = started.value;
      const visit = await openAuthSessionAsync(url, returnAddress).catch(() => null);
      if (!visit) return SIGN_IN_FAILED;
      return visit.type === 'success'
        ? finishFromReturn(api, visit.url, secret)
        : SIGN_IN_CANCELLED;
    },

    resume: () => Promise.resolve(null),
    takeEmailedLink: () => null,
  };
}
