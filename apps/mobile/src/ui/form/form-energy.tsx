import { ENERGY_UNITS, type EnergyUnit } from '@pfs/core/feeding/energy-units';
import { Column } from '../layout';
import { Segmented } from '../segmented';
import { FormNumber, useFormField } from './form';

const UNIT_OPTIONS = ENERGY_UNITS.map((unit) => ({ value: unit, label: unit }));

export function FormEnergy({ name, hint }: { name: string; hint?: string }) {
  const unit = useFormField<EnergyUnit>(`${name}.unit`);
  return (
    <Column gap="sm">
      <FormNumber name={`${name}.typed`} label="Calories" unit={unit.value} hint={hint} />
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
