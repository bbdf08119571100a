import { foodName } from '@pfs/core/food/food-name';
import { judgeForPets, type KnownPet } from '@pfs/core/food/pet-verdicts';
import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { dayOf } from '@pfs/core/values/days';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScannedFood } from '../../data/household-data';
import { useDeleteScan } from '../../hooks/use-delete-scan';
import { useFormats, useToday } from '../../hooks/use-formats';
import { spokenVerdicts, VerdictLines } from '../../parts/verdict-lines';
import { kindOfFood, queuedName, queuedText, STATUS_NAMES } from '../../text/scans';
import { IconButton } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Card, Column } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Note, Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface RowFrameProps {
  scanId: string;
  name: string;
  detail: string;
  /** What `children` show, for a screen reader. */
  summary: string;
  checkbox?: ReactNode;
  children: ReactNode;
}

function RowFrame({ scanId, name, detail, summary, checkbox, children }: RowFrameProps) {
  const navigation = useNavigation();
  const deleteScan = useDeleteScan();
  return (
    <Card flush style={styles.card}>
      {checkbox}
      <Touchable
        label={[name, detail, summary].join(', ')}
        onPress={() => navigation.navigate('ScanResult', { scanId })}
        style={[styles.body, !checkbox && styles.bodyAlone]}
      >
        <Column gap="none" style={styles.besideDelete}>
          <Text variant="bodyStrong">{name}</Text>
          <Note>{detail}</Note>
        </Column>
        {children}
      </Touchable>
      <View style={styles.delete}>
        <IconButton
          label={`Delete ${name}`}
          icon={Trash}
          color="textMuted"
          onPress={() => deleteScan(scanId)}
        />
      </View>
    </Card>
  );
}

interface ScanRowProps {
  scan: ScannedFood;
  pets: readonly KnownPet[];
  checkbox?: ReactNode;
}

export function ScanRow({ scan, pets, checkbox }: ScanRowProps) {
  const formats = useFormats();
  const today = useToday();
  const verdicts = judgeForPets(scan, pets, today);
  const kind = kindOfFood(scan.product);
  const day = formats.relativeDay(dayOf(scan.createdAt, formats.timeZone), today);
  return (
    <RowFrame
      scanId={scan.id}
      name={foodName(scan.product)}
      detail={kind ? `${kind} · ${day}` : day}
      summary={spokenVerdicts(verdicts)}
      checkbox={checkbox}
    >
      <VerdictLines verdicts={verdicts} />
      <SyncMark state={scan.syncState} />
    </RowFrame>
  );
}

export function QueuedRow({ queued }: { queued: QueuedScan }) {
  const status = STATUS_NAMES[queued.status];
  return (
    <RowFrame
      scanId={queued.id}
      name={queuedName(queued)}
      detail={queuedText(queued)}
      summary={status}
    >
      <Badge label={status} tone={queued.status === 'failed' ? 'warning' : 'neutral'} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  body: {
    flex: 1,
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.sm,
    outlineOffset: -2,
  },
  bodyAlone: { paddingLeft: space.lg },
  besideDelete: { marginRight: size.target },
  delete: { position: 'absolute', top: 0, right: 0 },
});
