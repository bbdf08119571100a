import { isAllWell, SEVERE, URGENT_SIGNS, type Observation } from '../diary/symptoms/symptom';
import { isEmergency } from './emergency/guard';
import type { HouseholdPet } from './emergency/pets';

const BOUTS_OF_REPEATED_VOMITING = 3;

const isVomiting = ({ signs }: Observation) => signs.includes('vomiting');

/** Whether what an owner is logging may need a vet now, given what else the last day has held. */
export function mayBeEmergency(
  seen: Observation & { note: string },
  lastDay: readonly Observation[],
  pet: HouseholdPet,
): boolean {
  const bouts = isVomiting(seen) ? 1 + lastDay.filter(isVomiting).length : 0;
  return (
    URGENT_SIGNS.some((sign) => seen.signs.includes(sign)) ||
    (seen.severity === SEVERE && !isAllWell(seen)) ||
    bouts >= BOUTS_OF_REPEATED_VOMITING ||
    isEmergency(seen.note, [pet])
  );
}
