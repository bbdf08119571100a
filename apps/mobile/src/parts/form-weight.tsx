import { useFormats } from '../hooks/use-formats';
import { FormNumber, useFormField } from '../ui/form/form';
import { TextField } from '../ui/form/text-field';
import { Halves } from '../ui/layout';

const POUNDS_AND_OUNCES = /^(.*) lb, (.*) oz$/;

interface FormWeightProps {
  name: string;
  label?: string;
  hint?: string;
  autoFocus?: boolean;
}

/** A pet's weight. A decimal keypad can't type "9 lb 4 oz", so ounces get a box of their own. */
export function FormWeight({ label = 'Weight', ...props }: FormWeightProps) {
  const { unitSystem, units } = useFormats();
  const { value, readOnly, change, leave } = useFormField<string>(props.name);
  const field = { ...props, label, unit: units.bodyWeight.symbol };
  if (unitSystem !== 'us') return <FormNumber {...field} />;

  const [, pounds = value, ounces = ''] = POUNDS_AND_OUNCES.exec(value) ?? [];
  const set = (lb: string, oz: string) => change(oz === '' ? lb : `${lb} lb, ${oz} oz`);
  return (
    <Halves>
      <FormNumber {...field} value={pounds} onChangeText={(typed) => set(typed, ounces)} />
      <TextField
        label="And ounces"
        unit="oz"
        inputMode="decimal"
        selectTextOnFocus
        value={ounces}
        readOnly={readOnly}
        onChangeText={(typed) => set(pounds, typed)}
        onBlur={ounces === '' ? undefined : leave}
      />
    </Halves>
  );
}
