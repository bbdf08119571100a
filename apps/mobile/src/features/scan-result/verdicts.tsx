import { dayAmountOf } from '@pfs/core/diary/feeding/day-amount';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { fieldThatWouldTell } from '@pfs/core/food/limits';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { dailyWarnings } from '@pfs/core/food/prescription';
import type { Verdict } from '@pfs/core/food/verdict';
import { useNavigation } from '@react-navigation/native';
import type { ShownScan } from '../../data/scans/scan-records';
import { useToday } from '../../hooks/use-formats';
import { useKcalTarget } from '../../hooks/use-kcal-target';
import { useProGate } from '../../hooks/use-pro-gate';
import { useNewerRecords } from '../../hooks/use-records';
import { useOutsideTrial } from '../../hooks/use-slip-check';
import { PetAvatar } from '../../parts/pet-avatar';
import { countOf } from '../../text/grammar';
import { FIELD_NAMES } from '../../text/scans';
import { NOT_IN_TRIAL } from '../../text/trial';
import { TextButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { useScanEdits } from './use-scan-edits';
import { VerdictCard, VerdictRow } from './verdict-card';

function AcceptEstimate(shown: ShownScan) {
  const { edit } = useScanEdits(shown);
  const { gated } = useProGate();
  const kcalPerKg = estimateKcalPerKg(shown.food.product);
  if (kcalPerKg === null) return null;
  return (
    <TextButton
      label={`Use about ${kcalPerKg} kcal/kg`}
      {...gated(() => edit((scan) => ({ ...scan, acceptsEstimate: true })))}
    />
  );
}

function lacksEnergy({ level, reasons }: Verdict): boolean {
  return level !== 'avoid' && reasons.some(({ code }) => code === 'no-energy');
}

function PetRow({
  pet,
  verdict,
  offersEstimate,
  ...shown
}: PetVerdict & ShownScan & { offersEstimate: boolean }) {
  const { food, scanId } = shown;
  const navigation = useNavigation();
  const { gated } = useProGate();
  const today = useToday();
  const isOutsideTrial = useOutsideTrial(pet.id, food);
  const isPrescribed = pet.prescriptions.length > 0 && dailyWarnings(food, pet, today).isPrescribed;
  const untold = verdict.limits.find(({ outcome }) => outcome === 'cannot-tell');
  const field = verdict.level !== 'avoid' && untold ? fieldThatWouldTell(untold, food) : null;

  return (
    <VerdictRow
      pet={pet}
      verdict={verdict}
      avatar={<PetAvatar pet={pet} size={36} />}
      amount={dayAmountOf(food, verdict, useKcalTarget(pet))}
      badges={[
        ...(isPrescribed ? [{ label: 'Prescribed' }] : []),
        ...(isOutsideTrial ? [{ label: NOT_IN_TRIAL, tone: 'warning' as const }] : []),
      ]}
    >
      {field ? (
        <TextButton
          label={`Add the maker’s figure for ${FIELD_NAMES[field].toLowerCase()}`}
          {...gated(() => navigation.navigate('ScanCorrection', { scanId, field }))}
        />
      ) : (
        offersEstimate && <AcceptEstimate {...shown} />
      )}
    </VerdictRow>
  );
}

export function Verdicts({ verdicts, ...shown }: ShownScan & { verdicts: PetVerdict[] }) {
  const { hiddenPets = 0 } = useNewerRecords() ?? {};
  // The estimate is the food's, so it is offered once.
  const lastWithoutEnergy = verdicts.filter(({ verdict }) => lacksEnergy(verdict)).at(-1);

  return (
    <VerdictCard>
      {verdicts.map((each) => (
        <PetRow
          key={each.pet.id}
          {...each}
          {...shown}
          offersEstimate={each === lastWithoutEnergy}
        />
      ))}
      {hiddenPets > 0 && (
        <Text color="warning">
          {countOf(hiddenPets, 'pet')} can’t be checked until you update the app.
        </Text>
      )}
      {verdicts.length + hiddenPets === 0 && <Text>Add a pet to see a verdict.</Text>}
    </VerdictCard>
  );
}
