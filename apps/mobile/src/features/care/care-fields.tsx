import type { CareKind } from '@pfs/core/diary/care/care';
import type { Species } from '@pfs/core/values/species';
import { FormWhen } from '../../fields/form-when';
import { useFormats, useToday } from '../../hooks/use-formats';
import { FormWeight } from '../../parts/form-weight';
import { FormNumber } from '../../ui/form/form';
import { MINUTES } from './care-entry';
import { VaccinationFields } from './vaccination-fields';

interface CareFieldsProps {
  kind: CareKind;
  isNew: boolean;
  species: Species;
  vaccineNames: string[];
}

export function CareFields({ kind, isNew, species, vaccineNames }: CareFieldsProps) {
  const { units } = useFormats();
  const today = useToday();
  if (kind === 'vaccination')
    return <VaccinationFields species={species} ownNames={vaccineNames} />;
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
