import { AGE_UNITS } from '@pfs/core/pets/age';
import { useToday } from '../../hooks/use-formats';
import { capitalised } from '../../text/grammar';
import { FormMoment, FormNumber, useFormField } from '../../ui/form/form';
import { Column, Halves } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import type { Birth } from './birth';

const UNITS = AGE_UNITS.map((value) => ({ value, label: capitalised(`${value}s`) }));

/** Many owners know only a rough age, which takes the date's place. */
export function BirthDateField() {
  const today = useToday();
  const { value: birth, readOnly, change } = useFormField<Birth>('birth');
  const age = birth.date === '' ? birth.age : '';

  return (
    <Column gap="sm">
      <Halves>
        <FormMoment name="birth.date" label="Birth date" mode="date" max={today} />
        <FormNumber
          name="birth.age"
          label="Or about"
          unit={`${birth.unit}s old`}
          value={age}
          onChangeText={(typed) => change({ ...birth, date: '', age: typed, keptDate: null })}
        />
      </Halves>
      {age !== '' && (
        <Segmented
          label="Age in"
          options={UNITS}
          value={birth.unit}
          disabled={readOnly}
          onChange={(unit) => change({ ...birth, unit, keptDate: null })}
        />
      )}
    </Column>
  );
}
