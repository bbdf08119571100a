import { isGrowing } from '@pfs/core/pets/life-stage';
import {
  MAX_PET_NAME_LENGTH,
  MAX_SENSITIVITIES,
  MAX_SENSITIVITY_LENGTH,
  petSchema,
  WEIGHT_KG,
  type Pet,
} from '@pfs/core/pets/pet';
import { withTypedTags } from '@pfs/core/pets/typed-tags';
import type { Day } from '@pfs/core/values/schemas';
import type { Unit } from '@pfs/core/values/units';
import { z } from 'zod';
import { numberField, optionalNumberField } from '../../fields/number-field';
import type { Photo } from '../../ports/imaging';
import type { Formats } from '../../text/formats';
import { birthField, birthOf, type Birth } from './birth';

type TypedFields = 'species' | 'sex' | 'neutered' | 'weightKg' | 'adultWeightKg';

export interface PetFormValues extends Omit<Pet, TypedFields> {
  species: Pet['species'] | null;
  sex: Pet['sex'] | null;
  neutered: boolean | null;
  birth: Birth;
  weight: string;
  adultWeight: string;
  /** A sensitivity that is still in its field counts too: dropping it could clear a harmful food. */
  typedTag: string;
  newPhoto: Photo | null;
}

const NEW_PET = {
  name: '',
  species: null,
  birthDate: '',
  roughBirthDate: null,
  sex: null,
  neutered: null,
  breeding: 'none',
  weightKg: null,
  adultWeightKg: null,
  weightGoal: null,
  activity: 'normal',
  bodyScore: 5,
  sensitivities: [],
  limits: [],
  prescriptions: [],
  mealsPerDay: 2,
  photoId: null,
} satisfies { [Field in keyof Pet]: Pet[Field] | null };

export function valuesOf(pet: Pet | null, today: Day, formats: Formats): PetFormValues {
  const { weightKg, adultWeightKg, ...fields } = pet ?? NEW_PET;
  return {
    ...fields,
    weight: formats.typed(weightKg, formats.units.bodyWeight),
    adultWeight: formats.typed(adultWeightKg, formats.units.bodyWeight),
    birth: birthOf(pet, today),
    typedTag: '',
    newPhoto: null,
  };
}

export function canBreed({ sex, neutered }: Pick<PetFormValues, 'sex' | 'neutered'>): boolean {
  return sex === 'female' && neutered === false;
}

export function isPuppy({ species, birth }: PetFormValues, today: Day): boolean {
  const born = birthField(today).safeParse(birth).data;
  return species === 'dog' && born !== undefined && isGrowing(born, today);
}

export function petFormSchema(today: Day, weightUnit: Unit): z.ZodType<Pet> {
  return petSchema
    .omit({ birthDate: true, weightKg: true })
    .extend({
      name: z
        .string()
        .trim()
        .min(1, 'Enter a name')
        .max(MAX_PET_NAME_LENGTH, `Use at most ${MAX_PET_NAME_LENGTH} characters`),
      species: z.enum(petSchema.shape.species.options, 'Choose dog or cat'),
      birth: birthField(today),
      sex: z.enum(petSchema.shape.sex.options, 'Choose female or male'),
      neutered: z.boolean('Choose one: it changes the calorie estimate'),
      weight: numberField({ range: WEIGHT_KG, unit: weightUnit, missing: 'Enter a weight' }),
      adultWeight: optionalNumberField({ range: WEIGHT_KG, unit: weightUnit }),
      sensitivities: petSchema.shape.sensitivities.max(
        MAX_SENSITIVITIES,
        `Keep at most ${MAX_SENSITIVITIES} sensitivities`,
      ),
      typedTag: typedTagSchema,
    })
    .transform(({ birth, weight, adultWeight, typedTag, ...pet }) => ({
      ...pet,
      ...birth,
      weightKg: weight,
      adultWeightKg: adultWeight,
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
