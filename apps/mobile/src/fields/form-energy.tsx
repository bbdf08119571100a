import { ENERGY_UNITS, type EnergyUnit } from '@pfs/core/food/energy-units';
import { FormNumber, useFormField } from '../ui/form/form';
import { Column } from '../ui/layout';
import { Segmented } from '../ui/segmented';

const UNIT_OPTIONS = ENERGY_UNITS.map((unit) => ({ value: unit, label: unit }));

interface FormEnergyProps {
  name: string;
  label?: string;
  hint?: string;
}

export function FormEnergy({ name, label = 'Calories', hint }: FormEnergyProps) {
  const unit = useFormField<EnergyUnit>(`${name}.unit`);
  return (
    <Column gap="sm">
      <FormNumber name={`${name}.typed`} label={label} unit={unit.value} hint={hint} />
      <Segmented
        label="Unit of energy"
        options={UNIT_OPTIONS}
        value={unit.value}
        disabled={unit.readOnly}
        onChange={unit.change}
      />
    </Column>
  );
}
