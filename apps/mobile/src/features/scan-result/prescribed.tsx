import type { Food } from '@pfs/core/food/food';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { dailyWarnings, prescriptionFor } from '@pfs/core/food/prescription';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { reasonText } from '../../text/verdicts';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';

/** Shown only where the food has a warning that a vet could have weighed. */
export function Prescribed({ food, pet }: { food: Food; pet: KnownPet }) {
  const today = useToday();
  const dialog = useDialog();
  const { gated } = useProGate();
  const { write } = useWrite();
  const prescription = prescriptionFor(food, pet, today);
  if (prescription === null) return null;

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
    <Button
      label={
        lifted.length > 0
          ? `My vet prescribed this for ${pet.name}`
          : `No longer prescribed for ${pet.name}`
      }
      icon={Stethoscope}
      variant="plain"
      {...gated(lifted.length > 0 ? prescribe : () => save(others))}
    />
  );
}
