import type { CareKind } from '@pfs/core/diary/care/care';
import { addMonths } from '@pfs/core/values/days';
import type { Species } from '@pfs/core/values/species';
import { FormWeight } from '../../fields/form-weight';
import { FormWhen } from '../../fields/form-when';
import { useFormats, useToday } from '../../hooks/use-formats';
import { Chip } from '../../ui/chip';
import { FormMoment, FormNumber, FormText, useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';
import type { Option } from '../../ui/segmented';
import { MINUTES } from './care-entry';

const COMMON_VACCINES: Record<Species, string[]> = {
  dog: ['DHPP', 'Leptospirosis', 'Rabies', 'Kennel cough'],
  cat: ['FVRCP', 'FeLV', 'Rabies'],
};

interface CareFieldsProps {
  kind: CareKind;
  isNew: boolean;
  species: Species;
  /** The pet's own come first: a booster must have the same name to settle a due date. */
  vaccineNames: string[];
}

export function CareFields({ kind, isNew, species, vaccineNames }: CareFieldsProps) {
  const { units } = useFormats();
  const today = useToday();
  if (kind === 'vaccination') {
    return (
      <VaccinationFields names={[...new Set([...vaccineNames, ...COMMON_VACCINES[species]])]} />
    );
  }
  return (
    <>
      {kind === 'weight' ? (
        <FormWeight name="weight" autoFocus={isNew} />
      ) : (
        <>
          <FormNumber name="minutes" label="Duration" unit={MINUTES.symbol} inputMode="numeric" />
          <FormNumber
            name="distance"
            label="Distance"
            unit={units.distance.symbol}
            hint="Optional"
          />
        </>
      )}
      <FormWhen name="when" today={today} />
    </>
  );
}

function VaccinationFields({ names }: { names: string[] }) {
  const today = useToday();
  const givenOn = useFormField<string>('givenOn').value || today;
  const dueDates = [
    { label: '1 year', value: addMonths(givenOn, 12) },
    { label: '3 years', value: addMonths(givenOn, 36) },
    { label: 'No due date', value: '' },
  ];
  return (
    <>
      <FormText name="name" label="Vaccine" />
      <Shortcuts name="name" options={names.map((name) => ({ label: name, value: name }))} />
      <FormMoment name="givenOn" label="Date given" mode="date" max={today} />
      <FormMoment name="dueOn" label="Next due" mode="date" />
      <Shortcuts name="dueOn" options={dueDates} />
    </>
  );
}

function Shortcuts({ name, options }: { name: string; options: Option<string>[] }) {
  const { value: current, readOnly, change } = useFormField<string>(name);
  if (readOnly) return null;
  return (
    <Row gap="sm" wrap>
      {options.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          selected={value === current}
          onPress={() => change(value)}
        />
      ))}
    </Row>
  );
}
