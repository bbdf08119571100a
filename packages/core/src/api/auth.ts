import { z } from 'zod';
import { idSchema } from '../values/schemas';
import { profileSchema } from './account';
import { emailedCodeSchema, emailSchema } from './account-fields';
import { emptySchema, type Route } from './route';
import { signInLinkSchema } from './sign-in-link';

export const socialProviderSchema = z.enum(['google', 'apple']);
export type SocialProvider = z.infer<typeof socialProviderSchema>;

const signedInSchema = z.object({ token: z.string(), profile: profileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const getSignInOptions = {
  method: 'GET',
  path: '/api/auth/options',
  access: 'public',
  input: emptySchema,
  output: z.object({ providers: z.array(socialProviderSchema) }),
} satisfies Route;

export const requestSignInCode = {
  method: 'POST',
  path: '/api/auth/codes',
  access: 'public',
  input: z.object({ email: emailSchema }),
  output: z.object({ requestId: idSchema }),
} satisfies Route;

export const signInWithCode = {
  method: 'POST',
  path: '/api/auth/session',
  access: 'public',
  input: z.object({ requestId: idSchema, code: emailedCodeSchema }),
  output: signedInSchema,
} satisfies Route;

/** The email's link is too long to guess, so nobody's wrong codes block it. */
export const signInWithLink = {
  method: 'POST',
  path: '/api/auth/link',
  access: 'public',
  input: z.object({ link: signInLinkSchema }),
  output: signedInSchema,
} satisfies Route;

/** Extends the session. The earlier token keeps working, so a lost reply signs nobody out. */
export const refreshSession = {
  method: 'PATCH',
  path: '/api/auth/session',
  access: 'user',
  input: emptySchema,
  output: signedInSchema,
} satisfies Route;

export const signOut = {
  method: 'DELETE',
  path: '/api/auth/session',
  access: 'user',
  input: emptySchema,
  output: emptySchema,
} satisfies Route;

/**
 * Finishes a sign-out that was made offline. Until then the device keeps the token without its
 * signature, which names the session and opens nothing.
 */
export const signOutLate = {
  method: 'POST',
  path: '/api/auth/sign-outs',
  access: 'public',
  input: z.object({ unsignedToken: z.string().max(1000) }),
  output: emptySchema,
} satisfies Route;

/** Of links that open the store's app. A development build has its own. */
export const APP_LINK_SCHEME = 'petfoodscanner';

/** The only places that a social sign-in returns to. */
export function socialReturnAddresses(linkScheme: string) {
  return { app: `${linkScheme}://signed-in`, web: '/' };
}

/** Follows the return address, before `cancelled`, `failed`, or the one-use code for `finishSocialSignIn`. */
export const SOCIAL_RETURN_MARK = '#social=';

export const startSocialSignIn = {
  method: 'POST',
  path: '/api/auth/social/start',
  access: 'public',
  input: z.object({ provider: socialProviderSchema, returnTo: z.enum(['app', 'web']) }),
  /** The app opens `url` and keeps `secret`, without which the returned code is useless. */
  output: z.object({ url: z.string(), secret: z.string() }),
} satisfies Route;

const socialOutcomeSchema = z.discriminatedUnion('outcome', [
  signedInSchema.extend({ outcome: z.literal('signed-in') }),
  /** The provider does not vouch for the mailbox. `signInWithCode` finishes the sign-in. */
  z.object({ outcome: z.literal('code-sent'), email: z.string(), requestId: idSchema }),
]);
export type SocialOutcome = z.infer<typeof socialOutcomeSchema>;

export const finishSocialSignIn = {
  method: 'POST',
  path: '/api/auth/social/finish',
  access: 'public',
  input: z.object({ code: z.string().max(100), secret: z.string().max(100) }),
  output: socialOutcomeSchema,
} satisfies Route;
