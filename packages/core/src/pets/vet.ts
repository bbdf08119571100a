import { z } from 'zod';

export const MAX_VET_NAME_LENGTH = 80;
export const MAX_PHONE_LENGTH = 40;

/** A vet of the whole household. The number is kept as the owner wrote it. */
export const vetSchema = z.object({
  name: z.string().trim().min(1, 'Enter the vet’s or clinic’s name.').max(MAX_VET_NAME_LENGTH),
  phone: z.string().trim().min(1, 'Enter a phone number.').max(MAX_PHONE_LENGTH),
});
export type Vet = z.infer<typeof vetSchema>;
