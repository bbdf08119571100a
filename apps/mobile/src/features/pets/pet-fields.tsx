import type { Pet } from '@pfs/core/pets/pet';
import { useToday } from '../../hooks/use-formats';
import { FormWeight } from '../../parts/form-weight';
import { SPECIES_NAMES } from '../../text/pets';
import { FormChoice, FormText, useFormField } from '../../ui/form/form';
import { Column } from '../../ui/layout';
import type { Option } from '../../ui/segmented';
import { BirthDateField } from './birth-date-field';
import { BodyScoreField } from './body-score-field';
import { DietFields } from './diet-fields';
import { canBreed, isPuppy, type PetFormValues } from './pet-form-values';
import { PhotoField } from './photo-field';

type OptionsFor<Field extends keyof Pet> = Option<Pet[Field]>[];

const SPECIES: OptionsFor<'species'> = [
  { value: 'dog', label: SPECIES_NAMES.dog },
  { value: 'cat', label: SPECIES_NAMES.cat },
];
const SEXES: OptionsFor<'sex'> = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];
const NEUTERING: OptionsFor<'neutered'> = [
  { value: true, label: 'Neutered' },
  { value: false, label: 'Not neutered' },
];
const BREEDING: OptionsFor<'breeding'> = [
  { value: 'none', label: 'Neither' },
  { value: 'pregnant', label: 'Pregnant' },
  { value: 'nursing', label: 'Nursing' },
];
const ACTIVITIES: OptionsFor<'activity'> = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
];
const MEAL_COUNTS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) }));

const ACTIVITY_GUIDE: Record<Pet['activity'], string> = {
  low: 'Mostly rests, with short walks or little play.',
  normal: 'Walks or plays every day.',
  high: 'Runs, works or roams for hours on most days.',
};

export function PetFields({ values }: { values: PetFormValues }) {
  const today = useToday();
  const { error: adultWeightError } = useFormField('adultWeight');
  return (
    <Column gap="lg">
      <PhotoField name={values.name} />
      <FormText name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <FormChoice name="species" label="Species" options={SPECIES} />
      <BirthDateField />
      <FormWeight name="weight" />
      {(isPuppy(values, today) || adultWeightError !== undefined) && (
        <FormWeight
          name="adultWeight"
          label="Expected adult weight"
          hint="Optional. It fits the calories to the growing that is left."
        />
      )}
      <FormChoice name="sex" label="Sex" options={SEXES} />
      <FormChoice name="neutered" label="Neutered or spayed" options={NEUTERING} />
      {canBreed(values) && (
        <FormChoice name="breeding" label="Pregnant or nursing" options={BREEDING} />
      )}
      <DietFields species={values.species ?? 'dog'} />
      <FormChoice
        name="activity"
        label="Activity"
        hint={ACTIVITY_GUIDE[values.activity]}
        options={ACTIVITIES}
      />
      <BodyScoreField />
      <FormChoice name="mealsPerDay" label="Meals per day" options={MEAL_COUNTS} />
    </Column>
  );
}
