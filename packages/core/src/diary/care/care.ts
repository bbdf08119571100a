import { z } from 'zod';
import { weightKgSchema } from '../../pets/pet';
import { loggedDay, momentSchema } from '../../values/moment';
import { daySchema, idSchema, type Day } from '../../values/schemas';

export const WALK_MINUTES = { min: 1, max: 1440 };
export const WALK_KM = { min: 0.01, max: 200 };
export const MAX_VACCINE_NAME_LENGTH = 60;

const careDetailSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('walk'),
    minutes: z.int().min(WALK_MINUTES.min).max(WALK_MINUTES.max),
    distanceKm: z.number().min(WALK_KM.min).max(WALK_KM.max).nullable(),
  }),
  z.object({ kind: z.literal('weight'), weightKg: weightKgSchema }),
  z.object({
    kind: z.literal('vaccination'),
    name: z.string().trim().min(1).max(MAX_VACCINE_NAME_LENGTH),
    /** The date on the certificate, the same in every time zone. `at` only places it in the log. */
    givenOn: daySchema,
    dueOn: daySchema.nullable(),
  }),
]);
export type CareDetail = z.infer<typeof careDetailSchema>;
export type CareKind = CareDetail['kind'];

export const careSchema = momentSchema.extend({
  petId: idSchema,
  detail: careDetailSchema,
});
export type Care = z.infer<typeof careSchema>;

export function careDay(care: Care, timeZone: string): Day {
  return care.detail.kind === 'vaccination' ? care.detail.givenOn : loggedDay(care, timeZone);
}
