import {
  MAX_PET_NAME_LENGTH,
  MAX_SENSITIVITIES,
  MAX_SENSITIVITY_LENGTH,
  petSchema,
  WEIGHT_KG,
  type Pet,
} from '@pfs/core/pets/pet';
import { withTypedTags } from '@pfs/core/pets/typed-tags';
import { addMonths } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import type { Unit } from '@pfs/core/values/units';
import { z } from 'zod';
import { numberField } from '../../fields/number-field';
import type { Photo } from '../../ports/imaging';
import type { Formats } from '../../text/formats';

export const MAX_AGE_YEARS = 35;

export interface PetFormValues extends Omit<Pet, 'species' | 'sex' | 'neutered' | 'weightKg'> {
  species: Pet['species'] | null;
  sex: Pet['sex'] | null;
  neutered: boolean | null;
  weight: string;
  /** A sensitivity that is still in its field counts too: dropping it could clear a harmful food. */
  typedTag: string;
  newPhoto: Photo | null;
}

const NEW_PET = {
  name: '',
  species: null,
  birthDate: '',
  sex: null,
  neutered: null,
  breeding: 'none',
  weightKg: null,
  activity: 'normal',
  bodyScore: 5,
  sensitivities: [],
  limits: [],
  prescriptions: [],
  mealsPerDay: 2,
  photoId: null,
} satisfies { [Field in keyof Pet]: Pet[Field] | null };

export function valuesOf(pet: Pet | null, formats: Formats): PetFormValues {
  const { weightKg, ...fields } = pet ?? NEW_PET;
  return {
    ...fields,
    weight: formats.typed(weightKg, formats.units.bodyWeight),
    typedTag: '',
    newPhoto: null,
  };
}

export function canBreed({ sex, neutered }: Pick<PetFormValues, 'sex' | 'neutered'>): boolean {
  return sex === 'female' && neutered === false;
}

export function petFormSchema(today: Day, weightUnit: Unit): z.ZodType<Pet> {
  const earliestBirth = addMonths(today, -12 * MAX_AGE_YEARS);
  return petSchema
    .omit({ weightKg: true })
    .extend({
      name: z
        .string()
        .trim()
        .min(1, 'Enter a name')
        .max(MAX_PET_NAME_LENGTH, `Use at most ${MAX_PET_NAME_LENGTH} characters`),
      species: z.enum(petSchema.shape.species.options, 'Choose dog or cat'),
      birthDate: z.iso
        .date('Enter a birth date, or an age')
        .refine((day) => day <= today, 'The birth date can’t be in the future')
        .refine(
          (day) => day >= earliestBirth,
          `That is over ${MAX_AGE_YEARS} years ago. Check the year`,
        ),
      sex: z.enum(petSchema.shape.sex.options, 'Choose female or male'),
      neutered: z.boolean('Choose one: it changes the calorie estimate'),
      weight: numberField({ range: WEIGHT_KG, unit: weightUnit, missing: 'Enter a weight' }),
      sensitivities: petSchema.shape.sensitivities.max(
        MAX_SENSITIVITIES,
        `Keep at most ${MAX_SENSITIVITIES} sensitivities`,
      ),
      typedTag: typedTagSchema,
    })
    .transform(({ weight, typedTag, ...pet }) => ({
      ...pet,
      weightKg: weight,
      breeding: canBreed(pet) ? pet.breeding : 'none',
      sensitivities: withTypedTags(pet.sensitivities, typedTag),
    }));
}

export const typedTagSchema = z
  .string()
  .refine(
    (typed) => petSchema.shape.sensitivities.safeParse(withTypedTags([], typed)).success,
    `Use at most ${MAX_SENSITIVITY_LENGTH} characters for each, with commas between them`,
  );
