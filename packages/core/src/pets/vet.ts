import { z } from 'zod';

export const MAX_VET_NAME_LENGTH = 80;
export const MAX_PHONE_LENGTH = 40;

/** A vet of the whole household. The number is kept as the owner wrote it. */
export const vetSchema = z.object({
  name: z.string().trim().min(1, 'Enter the vet’s or clinic’s name.').max(MAX_VET_NAME_LENGTH),
  phone: z.string().trim().min(1, 'Enter a phone number.').max(MAX_PHONE_LENGTH),
});
export type Vet = z.infer<typeof vetSchema>;

/** "+44 (0)20…" shows a zero that is dialled only without the country code. */
const TRUNK_ZERO = /^((?:\+|00)\d{1,3})\(0\)/;

/** Null for what isn't one number, such as two of them or one with an extension. */
export function numberToDial(phone: string): string | null {
  const dialled = phone
    .normalize('NFKC')
    // A number copied from a phone's contacts has invisible direction marks round it.
    .replace(/[\s./\p{Pd}\p{Cf}]/gu, '')
    .replace(TRUNK_ZERO, '$1')
    .replace(/[()]/g, '');
  return /^(\+|00)?\d{3,15}$/.test(dialled) ? dialled : null;
}

export const typedVetSchema = vetSchema.extend({
  phone: vetSchema.shape.phone.refine(numberToDial, 'Enter one phone number, with no words.'),
});
