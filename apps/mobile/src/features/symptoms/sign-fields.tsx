import {
  EVERYDAY_SIGNS,
  sortedSigns,
  STOOLS,
  stoolScore,
  URGENT_SIGNS,
  type Sign,
  type Stool,
} from '@pfs/core/diary/symptoms/symptom';
import { View } from 'react-native';
import { FormSeverity } from '../../fields/form-severity';
import { capitalised } from '../../text/grammar';
import { SIGN_NAMES, STOOL_DESCRIPTIONS } from '../../text/symptoms';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { FormChoice, useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';

const STOOL_OPTIONS = [
  { value: null, label: 'Not seen' },
  ...STOOLS.map((value) => ({ value, label: `${stoolScore(value)} ${capitalised(value)}` })),
];

export function SignFields() {
  const { error, register } = useFormField<Sign[]>('signs');
  return (
    <>
      <View ref={register} tabIndex={-1}>
        <SignGroup label="Signs" signs={EVERYDAY_SIGNS} error={error} />
      </View>
      <FormSeverity />
      <StoolField />
      <SignGroup label="Urgent signs" signs={URGENT_SIGNS} />
    </>
  );
}

function SignGroup({
  label,
  signs,
  error,
}: {
  label: string;
  signs: readonly Sign[];
  error?: string;
}) {
  const { value: chosen, readOnly, change } = useFormField<Sign[]>('signs');
  const toggle = (sign: Sign) =>
    change(
      chosen.includes(sign)
        ? chosen.filter((other) => other !== sign)
        : sortedSigns([...chosen, sign]),
    );
  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} gap="sm" wrap>
        {signs.map((sign) => (
          <Chip
            key={sign}
            role="checkbox"
            label={capitalised(SIGN_NAMES[sign])}
            selected={chosen.includes(sign)}
            disabled={readOnly}
            onPress={() => toggle(sign)}
          />
        ))}
      </Row>
    </Field>
  );
}

function StoolField() {
  const { value } = useFormField<Stool | null>('stool');
  return (
    <FormChoice
      name="stool"
      label="Stool"
      options={STOOL_OPTIONS}
      hint={value ? STOOL_DESCRIPTIONS[value] : 'A healthy stool is a 2 or a 3.'}
    />
  );
}
