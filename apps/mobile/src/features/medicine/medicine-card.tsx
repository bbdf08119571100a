import { standingOf } from '@pfs/core/diary/medicine/standing';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { StoredRegimen } from '../../data/medicine/regimens';
import { useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { scheduleText } from '../../text/medicine';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Card, Column, Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Heading, Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ContentsNotice } from './contents-notice';
import { DoseStatus, GiveButton, useStatusLines } from './dose-status';
import { courseText } from './medicine-text';
import { useTelling } from './use-medication';

export function MedicineCard({ pet, regimen }: { pet: Stored<'pet'>; regimen: StoredRegimen }) {
  const navigation = useNavigation();
  const today = useToday();
  const { now, formats } = useTelling();
  const { clock } = usePlatform();
  const { gated } = useProGate();
  const { write } = useWrite();
  const dialog = useDialog();
  const standing = standingOf(regimen, now, formats.timeZone);
  const lines = useStatusLines(standing);
  const { medicine } = regimen;
  const { id, name, amount, schedule, instructions } = medicine;

  async function stop() {
    const sure = await dialog.confirm({
      title: `Stop ${name}?`,
      message:
        'It will no longer be due for anyone, and its doses stay in the history. Some medicines mustn’t be stopped suddenly, so follow your vet’s advice.',
      confirmLabel: 'Stop it',
    });
    if (sure)
      await write([
        {
          action: 'update',
          type: 'medicine',
          id,
          before: medicine,
          after: { stoppedAt: clock.now() },
        },
      ]);
  }

  return (
    <Card gap="sm" role="group" aria-label={name} style={styles.card}>
      <Column gap="none">
        <Heading>
          {name} · {amount}
        </Heading>
        <Text variant="secondary">{scheduleText(medicine, formats)}</Text>
        {instructions && <Text variant="secondary">{instructions}</Text>}
        <Note>{courseText(medicine, today, formats)}</Note>
      </Column>
      {medicine.syncState === 'refused' && <SyncMark state="refused" />}
      <ContentsNotice medicine={medicine} pet={pet} />
      <DoseStatus lines={lines} />
      <Row gap="sm" wrap>
        {(standing.isWaiting || schedule.kind === 'as-needed') && (
          <GiveButton medicine={medicine} petName={pet.name} />
        )}
        <Row gap="none" wrap style={styles.changes}>
          <Button label="Stop" spokenLabel={`Stop ${name}`} variant="plain" {...gated(stop)} />
          <Button
            label="Edit"
            spokenLabel={`Edit ${name}`}
            variant="plain"
            onPress={() => navigation.navigate('MedicineForm', { petId: pet.id, medicineId: id })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: { marginStart: 'auto' },
  card: { paddingBottom: space.sm },
});
