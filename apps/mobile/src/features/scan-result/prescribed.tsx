import type { Food } from '@pfs/core/food/food';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { dailyWarnings } from '@pfs/core/food/prescription';
import type { Prescription } from '@pfs/core/pets/vet-orders';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { reasonText } from '../../text/verdicts';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';

export function Prescribed({
  food,
  pet,
  prescription,
}: {
  food: Food;
  pet: KnownPet;
  prescription: Prescription;
}) {
  const today = useToday();
  const dialog = useDialog();
  const { gated } = useProGate();
  const { write } = useWrite();

  const others = pet.prescriptions.filter(({ list }) => list !== prescription.list);
  const prescriptions = [...others, prescription];
  const remaining = dailyWarnings(food, { ...pet, prescriptions }, today).risks.map(reasonText);
  const lifted = dailyWarnings(food, pet, today)
    .risks.map(reasonText)
    .filter((text) => !remaining.includes(text));
  const save = (after: typeof prescriptions) =>
    write([
      { action: 'update', type: 'pet', id: pet.id, before: pet, after: { prescriptions: after } },
    ]);

  async function prescribe() {
    const agrees = await dialog.confirm({
      title: `Did ${pet.name}’s vet prescribe this food?`,
      message: [
        'The verdict stays. The plan and meals will say “Prescribed” in place of:',
        ...lifted,
      ].join('\n\n'),
      confirmLabel: 'My vet prescribed this',
    });
    if (agrees) await save(prescriptions);
  }

  return (
    <ListRow
      title={
        lifted.length > 0
          ? `My vet prescribed this for ${pet.name}`
          : `No longer prescribed for ${pet.name}`
      }
      icon={Stethoscope}
      {...gated(lifted.length > 0 ? prescribe : () => save(others))}
    />
  );
}
