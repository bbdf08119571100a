import { limitRange, limitSchema, unitsFor, type Limit } from '@pfs/core/pets/vet-orders';
import { z } from 'zod';
import { fixedUnit, numberField } from '../../fields/number-field';
import { EditForm } from '../../parts/edit-form';
import { capitalised } from '../../text/grammar';
import { SIDE_NAMES, UNIT_NAMES } from '../../text/limits';
import { FormChoice, FormNumber, useFormField } from '../../ui/form/form';
import { Note } from '../../ui/text';

const { nutrient: nutrients, side: sides, unit: units } = limitSchema.shape;
const NUTRIENTS = nutrients.options.map((value) => ({ value, label: capitalised(value) }));
const SIDES = sides.options.map((value) => ({ value, label: capitalised(SIDE_NAMES[value]) }));
const CHOOSE_UNIT = 'Choose the unit that your vet used';

const schema = z
  .object({
    nutrient: z.enum(nutrients.options, 'Choose a nutrient'),
    side: sides,
    value: z.string(),
    unit: z.enum(units.options, CHOOSE_UNIT),
  })
  .refine(({ nutrient, unit }) => unitsFor(nutrient).includes(unit), {
    path: ['unit'],
    message: CHOOSE_UNIT,
  })
  .transform((limit, context): Limit => {
    const [symbol = ''] = UNIT_NAMES[limit.unit].split(/[ /]/);
    const rule = {
      range: limitRange(limit.nutrient, limit.unit),
      unit: fixedUnit(symbol, 3),
      missing: 'Enter your vet’s figure',
    };
    const { data: value = 0, error } = numberField(rule).safeParse(limit.value);
    error?.issues.forEach(({ message }) =>
      context.addIssue({ code: 'custom', path: ['value'], message }),
    );
    return { ...limit, value };
  });

function UnitChoice() {
  const { value: nutrient } = useFormField<Limit['nutrient'] | null>('nutrient');
  const options = (nutrient ? unitsFor(nutrient) : []).map((value) => ({
    value,
    label: UNIT_NAMES[value],
  }));
  return nutrient && <FormChoice name="unit" label="Unit" options={options} />;
}

interface LimitSheetProps {
  nutrient: Limit['nutrient'] | null;
  onAdd: (limit: Limit) => void;
  onClose: () => void;
}

export function LimitSheet({ nutrient, onAdd, onClose }: LimitSheetProps) {
  function add(limit: Limit) {
    onAdd(limit);
    return Promise.resolve(true);
  }
  return (
    <EditForm
      title="A limit from your vet"
      saveLabel="Add limit"
      initialValues={{ nutrient, side: 'ceiling', value: '', unit: null }}
      schema={schema}
      onSave={add}
      onClose={onClose}
    >
      <Note>Copy it as your vet gave it. The app never suggests one.</Note>
      <FormChoice name="nutrient" label="Nutrient" options={NUTRIENTS} />
      <FormChoice name="side" label="Each food should have" options={SIDES} />
      <FormNumber name="value" label="Figure" />
      <UnitChoice />
    </EditForm>
  );
}
