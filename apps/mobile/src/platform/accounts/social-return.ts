import { finishSocialSignIn, SOCIAL_RETURN_MARK, type SocialOutcome } from '@pfs/core/api/auth';
import type { Api, ApiResult } from '../../ports/api';

export const SIGN_IN_CANCELLED: ApiResult<never> = {
  ok: false,
  code: 'cancelled',
  message: 'Sign-in was cancelled.',
};

export const SIGN_IN_FAILED: ApiResult<never> = {
  ok: false,
  code: 'unavailable',
  message: 'That sign-in didn’t work. Try again, or use your email address.',
};

export async function finishFromReturn(
  api: Api,
  returnAddress: string,
  secret: string | null,
): Promise<ApiResult<SocialOutcome>> {
  const [, code = 'failed'] = returnAddress.split(SOCIAL_RETURN_MARK);
  if (code === 'cancelled') return SIGN_IN_CANCELLED;
  if (code === 'failed' || secret === null) return SIGN_IN_FAILED;
  return api.call(finishSocialSignIn, { code, secret });
}
