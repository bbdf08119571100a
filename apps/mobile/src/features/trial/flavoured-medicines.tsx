import { isCurrent } from '@pfs/core/diary/medicine/courses';
import type { Stored } from '@pfs/core/sync/record-types';
import { useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useMedicineContents } from '../../hooks/use-medicine-contents';
import { listOf } from '../../text/grammar';
import { Notice } from '../../ui/notice';

function OutsideTrial({ pet, medicine }: { pet: Stored<'pet'>; medicine: Stored<'medicine'> }) {
  const { outside } = useMedicineContents(medicine, pet);
  if (outside.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${medicine.name} has ${listOf(outside)}`}
      message="That is outside the trial. Ask your vet, and don’t stop it yourself."
    />
  );
}

export function FlavouredMedicines({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const { data: medicines = [] } = useLiveQuery({
    key: ['all-medicines', pet.id],
    load: ({ records }) => records.list('medicine', { petId: pet.id }),
  });
  return medicines
    .filter((medicine) => isCurrent(medicine, today))
    .map((medicine) => <OutsideTrial key={medicine.id} pet={pet} medicine={medicine} />);
}
