import { z } from 'zod';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 10;
export const INVITE_CODE_LENGTH = 6;

/** No 0, 1, I, L or O, which look alike. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** What typing or pasting adds to a code: spaces, dashes, invisible marks and full-width forms. */
function bareCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

function oneLineName(missing: string, maxLength: number) {
  return z
    .string(missing)
    .overwrite((typed) => typed.normalize('NFC').replace(/[\s\u200b\p{Cc}\p{Cs}]+/gu, ' '))
    .trim()
    .min(1, missing)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailSchema = z
  .string('Enter your email address.')
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/’/g, "'"),
  )
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter one email address, such as name@example.com.'));

export const emailedCodeSchema = z
  .string('Enter the code from the email.')
  .overwrite(bareCode)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email.`);

export const inviteCodeSchema = z
  .string('Enter the invite code.')
  .overwrite(bareCode)
  .toUpperCase()
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
  );

export const householdNameSchema = oneLineName('Enter a name for your household.', 40);

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const displayNameSchema = oneLineName('Enter your name.', MAX_DISPLAY_NAME_LENGTH);
