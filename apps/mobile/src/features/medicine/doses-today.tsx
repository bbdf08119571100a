import { standingOf } from '@pfs/core/diary/medicine/standing';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pill from 'lucide-react-native/icons/pill';
import { StyleSheet } from 'react-native';
import type { Medication } from '../../data/medicine/regimens';
import { useProGate } from '../../hooks/use-pro-gate';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DoseStatus, GiveButton, useStatusLines, type StoredStanding } from './dose-status';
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
        <DoseRow key={standing.medicine.id} petName={pet.name} standing={standing} />
      ))}
      {!isPro && todays.some(({ isWaiting }) => isWaiting) && (
        <Note color="warning">
          Doses can’t be logged without Pro, so one may have been given already.
        </Note>
      )}
    </>
  );
}

function DoseRow({ petName, standing }: { petName: string; standing: StoredStanding }) {
  const navigation = useNavigation();
  const lines = useStatusLines(standing);
  const { medicine, isWaiting, last } = standing;
  const { petId, name, amount } = medicine;
  return (
    <>
      <Divider />
      <Row gap="sm" stacks>
        <Touchable
          label={[`${name} · ${amount}`, ...lines.map(({ text }) => text)].join(', ')}
          style={styles.link}
          onPress={() => navigation.navigate('Medicines', { petId })}
        >
          <Icon glyph={!isWaiting && last?.outcome === 'given' ? Check : Pill} color="accent" />
          <Column gap="none" grow>
            <Text>
              <Text variant="bodyStrong">{name}</Text> · {amount}
            </Text>
            <DoseStatus lines={lines} />
          </Column>
        </Touchable>
        {isWaiting && <GiveButton medicine={medicine} petName={petName} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
});
