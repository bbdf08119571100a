import { addMonths } from '@pfs/core/values/days';
import { useState } from 'react';
import { fixedUnit, optionalNumberField } from '../../fields/number-field';
import { useToday } from '../../hooks/use-formats';
import { FormMoment, useFormField } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { Halves } from '../../ui/layout';
import { MAX_AGE_YEARS } from './pet-form-values';

const ageSchema = optionalNumberField({
  range: { min: 0.1, max: MAX_AGE_YEARS },
  unit: fixedUnit('years', 1),
});

/** Many owners know only a rough age, which fills in the date. */
export function BirthDateField() {
  const today = useToday();
  const birthDate = useFormField<string>('birthDate');
  const [age, setAge] = useState({ typed: '', birthDate: '' });
  // A date picked afterwards replaces the age.
  const typedAge = age.birthDate === birthDate.value ? age.typed : '';

  function typeAge(typed: string) {
    const years = ageSchema.safeParse(typed).data;
    const estimated = years ? addMonths(today, -Math.round(years * 12)) : '';
    setAge({ typed, birthDate: estimated });
    birthDate.change(estimated);
  }

  return (
    <Halves>
      <FormMoment name="birthDate" label="Birth date" mode="date" max={today} />
      <TextField
        label="Or about"
        unit="years old"
        inputMode="decimal"
        value={typedAge}
        onChangeText={typeAge}
        error={birthDate.error && ageSchema.safeParse(typedAge).error?.issues[0]?.message}
      />
    </Halves>
  );
}
