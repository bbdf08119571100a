import type { UnitSystem } from '@pfs/core/values/units';
import { chooseUnitSystem } from '../../data/unit-preference';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { STORAGE_FAILED } from '../../text/saving';
import { Section } from '../../ui/list-row';
import { Segmented, type Option } from '../../ui/segmented';
import { showToast } from '../../ui/toast';

const SYSTEMS: Option<UnitSystem>[] = [
  { value: 'metric', label: 'kg, g, km' },
  { value: 'us', label: 'lb, oz, miles' },
];

export function UnitsSection() {
  const { local } = useData();
  const { unitSystem } = useFormats();
  const choose = (chosen: UnitSystem) =>
    void chooseUnitSystem(local, chosen).catch(() => showToast(STORAGE_FAILED));
  return (
    <Section title="Units">
      <Segmented label="Units" options={SYSTEMS} value={unitSystem} onChange={choose} />
    </Section>
  );
}
