import type { Tables } from '../../db/database';
import type { Mail } from '../../ports/mailer';

export const CODE_LIFE_MINUTES = 10;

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

export function codeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const { name, action, otherwise } = WORDING[purpose];
  return {
    to,
    subject: `${code} is your Pet Food Scanner ${name}`,
    text: [
      `Enter this code in Pet Food Scanner to ${action}:`,
      code,
      `It works once, for ${CODE_LIFE_MINUTES} minutes. If you didn’t ask for it, ${otherwise}.`,
    ].join('\n\n'),
  };
}
