import { standingOf } from '@pfs/core/diary/medicine/standing';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pill from 'lucide-react-native/icons/pill';
import type { Medication } from '../../data/medicine/regimens';
import { useMedicineContents } from '../../hooks/use-medicine-contents';
import { useProGate } from '../../hooks/use-pro-gate';
import { DueRow } from '../../parts/due-row';
import { listOf } from '../../text/grammar';
import { Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import {
  DoseStatus,
  GiveButton,
  useStatusLines,
  type StatusLine,
  type StoredStanding,
} from './dose-status';
import { DoubledNotice } from './doubled-notice';
import { useMedication, useTelling } from './use-medication';

/** The medicines' part of a pet's card. It shows nothing unless one is due or was given today. */
export function DosesToday({ pet }: { pet: Stored<'pet'> }) {
  const query = useMedication(pet.id);
  if (!query.isError && !query.data?.regimens.length) return null;
  return <Loaded query={query}>{(medication) => <Doses pet={pet} {...medication} />}</Loaded>;
}

function Doses({ pet, regimens, doses }: Medication & { pet: Stored<'pet'> }) {
  const { now, formats } = useTelling();
  const { isPro } = useProGate();
  const todays = regimens
    .map((regimen) => standingOf(regimen, now, formats.timeZone))
    .filter(({ isForToday, medicine }) => isForToday || medicine.needsUpdate);
  return (
    <>
      <DoubledNotice doses={doses} petName={pet.name} />
      {todays.map((standing) => (
        <DoseRow key={standing.medicine.id} pet={pet} standing={standing} />
      ))}
      {!isPro && todays.some(({ isWaiting }) => isWaiting) && (
        <Note color="warning">
          Doses can’t be logged without Pro, so one may have been given already.
        </Note>
      )}
    </>
  );
}

function beforeGiving(medicine: Stored<'medicine'>, toAskAbout: string[]): StatusLine[] {
  const lines: StatusLine[] = [];
  if (medicine.instructions) lines.push({ text: medicine.instructions, color: 'text' });
  if (toAskAbout.length > 0)
    lines.push({ text: `Ask your vet about ${listOf(toAskAbout)} in it`, color: 'warning' });
  return lines;
}

function DoseRow({ pet, standing }: { pet: Stored<'pet'>; standing: StoredStanding }) {
  const navigation = useNavigation();
  const { medicine, isWaiting, last } = standing;
  const { petId, name, amount } = medicine;
  const { toAskAbout } = useMedicineContents(isWaiting ? medicine : null, pet);
  const lines = [
    ...useStatusLines(standing),
    ...(isWaiting ? beforeGiving(medicine, toAskAbout) : []),
  ];
  return (
    <DueRow
      label={[`${name} · ${amount}`, ...lines.map(({ text }) => text)].join(', ')}
      icon={!isWaiting && last?.outcome === 'given' ? Check : Pill}
      onPress={() => navigation.navigate('Medicines', { petId })}
      button={isWaiting && <GiveButton medicine={medicine} petName={pet.name} />}
    >
      <Text>
        <Text variant="bodyStrong">{name}</Text> · {amount}
      </Text>
      <DoseStatus lines={lines} />
    </DueRow>
  );
}
