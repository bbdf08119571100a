import { SOCIAL_RETURN_MARK, startSocialSignIn } from '@pfs/core/api/auth';
import { SIGN_IN_LINK_MARK } from '@pfs/core/api/sign-in-link';
import type { AuthBrowser } from '../../ports/accounts';
import { finishFromReturn, SIGN_IN_CANCELLED } from './social-return';

const SECRET_KEY = 'social-sign-in-secret';

/** Taken as the app loads, before navigation rewrites the address. */
function takeFragment(mark: string): string | null {
  const { hash } = location;
  if (!hash.startsWith(mark)) return null;
  history.replaceState(null, '', '/');
  return hash;
}

let unusedReturn = takeFragment(SOCIAL_RETURN_MARK);
let unusedLink = takeFragment(SIGN_IN_LINK_MARK);

/** The whole page goes to the provider, since our opener policy cuts a popup off. */
const authBrowser: AuthBrowser = {
  async signIn(api, provider) {
    const started = await api.call(startSocialSignIn, { provider, returnTo: 'web' });
    if (!started.ok) return started;

    sessionStorage.setItem(SECRET_KEY, started.value.secret);
    location.assign(started.value.url);
    // This page lives on only if the browser's Back button brings it back.
    await new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
    return SIGN_IN_CANCELLED;
  },

  async resume(api) {
    const returned = unusedReturn;
    if (returned === null) return null;
    unusedReturn = null;

    const secret = sessionStorage.getItem(SECRET_KEY);
    sessionStorage.removeItem(SECRET_KEY);
    return finishFromReturn(api, returned, secret);
  },

  takeEmailedLink() {
    const link = unusedLink;
    unusedLink = null;
    return link;
  },
};

export const createAuthBrowser = () => authBrowser;
