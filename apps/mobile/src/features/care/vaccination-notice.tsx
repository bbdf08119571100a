import type { NextDose } from '@pfs/core/care/vaccinations';
import type { Stored } from '@pfs/core/sync/record-types';
import Syringe from 'lucide-react-native/icons/syringe';
import { loadNextDoses } from '../../data/care/care-log';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { nextDoseText } from '../../text/care';
import { Badge, type Tone } from '../../ui/chip';
import { Column } from '../../ui/layout';

const DOSE_TONES: Record<NextDose['status'], Tone> = {
  overdue: 'danger',
  due: 'warning',
  later: 'neutral',
};

export function DoseBadges({ doses }: { doses: NextDose[] }) {
  const formats = useFormats();
  return (
    <Column gap="xs">
      {doses.map((dose) => (
        <Badge
          key={dose.name}
          icon={Syringe}
          tone={DOSE_TONES[dose.status]}
          label={nextDoseText(dose, formats)}
        />
      ))}
    </Column>
  );
}

export function VaccinationNotice({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const { data: doses = [] } = useLiveQuery({
    key: ['next-doses', pet.id, today],
    topics: ['care'],
    load: ({ records }) => loadNextDoses(records, pet.id, today),
  });
  const pressing = doses.filter(({ status }) => status !== 'later');
  return pressing.length > 0 ? <DoseBadges doses={pressing} /> : null;
}
