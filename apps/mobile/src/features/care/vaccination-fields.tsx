import { USUAL_TERMS_IN_YEARS } from '@pfs/core/diary/care/vaccinations';
import { unique } from '@pfs/core/values/lists';
import type { Species } from '@pfs/core/values/species';
import { useFormikContext } from 'formik';
import { useToday } from '../../hooks/use-formats';
import { countOf } from '../../text/grammar';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { FormMoment, FormText, useFormField } from '../../ui/form/form';
import { MomentInput } from '../../ui/form/moment-input';
import { Row } from '../../ui/layout';
import { shownDueOn, type CareEntry } from './care-entry';

const COMMON_VACCINES: Record<Species, string[]> = {
  dog: ['DHPP', 'Leptospirosis', 'Rabies', 'Kennel cough'],
  cat: ['FVRCP', 'FeLV', 'Rabies'],
};

/** The pet's own names come first: a booster must have the same name to settle a due date. */
export function VaccinationFields({ species, ownNames }: { species: Species; ownNames: string[] }) {
  const today = useToday();
  const { value, readOnly, change } = useFormField<string>('name');
  return (
    <>
      <FormText name="name" label="Vaccine" />
      {!readOnly && (
        <Row gap="sm" wrap>
          {unique([...ownNames, ...COMMON_VACCINES[species]]).map((name) => (
            <Chip key={name} label={name} selected={name === value} onPress={() => change(name)} />
          ))}
        </Row>
      )}
      <FormMoment name="givenOn" label="Date given" mode="date" max={today} />
      <NextDue />
    </>
  );
}

function NextDue() {
  const { values, setValues } = useFormikContext<CareEntry>();
  const { readOnly, error, leave, register } = useFormField<string>('dueOn');
  const change = (dueOn: string, dueInYears: number | null = null) =>
    void setValues({ ...values, dueOn, dueInYears });
  const { dueOn, dueInYears } = values;
  return (
    <>
      <Field label="Next due" error={error}>
        <MomentInput
          ref={register}
          mode="date"
          label="Next due"
          value={shownDueOn(values)}
          disabled={readOnly}
          error={error}
          onChange={change}
          onBlur={leave}
        />
      </Field>
      {!readOnly && (
        <Row gap="sm" wrap>
          {USUAL_TERMS_IN_YEARS.map((years) => (
            <Chip
              key={years}
              label={countOf(years, 'year')}
              selected={years === dueInYears}
              onPress={() => change('', years)}
            />
          ))}
          <Chip
            label="No due date"
            selected={dueInYears === null && dueOn === ''}
            onPress={() => change('')}
          />
        </Row>
      )}
    </>
  );
}
