import { CODE_LIFE_MINUTES } from '@pfs/core/api/account-fields';
import type { Tables } from '../../db/database';
import type { Mail } from '../../ports/mailer';

export type CodePurpose = Tables['emailedCodes']['purpose'];

const WORDING: Record<CodePurpose, { name: string; action: string; otherwise: string }> = {
  'sign-in': {
    name: 'sign-in code',
    action: 'sign in',
    otherwise: 'you can ignore this email',
  },
  deletion: {
    name: 'account deletion code',
    action: 'delete your account and its data for good',
    otherwise: 'share it with nobody, and nothing will be deleted',
  },
};

const ABOUT_THE_LINK =
  'If the app says that there have been too many codes, copy this link into it, or open it to sign in with your browser. It works for an hour:';

export function codeMail(to: string, purpose: CodePurpose, code: string, link: string): Mail {
  const { name, action, otherwise } = WORDING[purpose];
  return {
    to,
    subject: `${code} is your Pet Food Scanner ${name}`,
    text: [
      `Enter this code in Pet Food Scanner to ${action}:`,
      code,
      `It works once, for ${CODE_LIFE_MINUTES} minutes. If you didn’t ask for it, ${otherwise}.`,
      ...(purpose === 'sign-in' ? [ABOUT_THE_LINK, link] : []),
    ].join('\n\n'),
  };
}
