import type { Day } from '@pfs/core/values/schemas';
import { FormMoment } from '../ui/form/form';
import { Halves } from '../ui/layout';

export function FormWhen({ name, today }: { name: string; today: Day }) {
  return (
    <Halves>
      <FormMoment name={`${name}.day`} label="Date" mode="date" max={today} />
      <FormMoment name={`${name}.time`} label="Time" mode="time" />
    </Halves>
  );
}
