import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { Button } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { listRow } from '../../ui/list-row';
import { Note, Text } from '../../ui/text';
import { space, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export interface Override {
  /** What the value would be without the edit. Null if there is nothing to go back to. */
  otherwise: string | null;
  recalculate: () => unknown;
}

interface ValueRowProps {
  label: string;
  value: string;
  detail?: string | null;
  override?: Override | null;
  onEdit: () => void;
}

export function ValueRow({ label, value, detail, override, onEdit }: ValueRowProps) {
  const { gated } = useProGate();
  const { locked, onPress } = gated(onEdit);
  const largeText = useLargeText();
  return (
    <>
      <Touchable
        label={[label, value, detail, override && 'edited'].filter(Boolean).join(', ')}
        onPress={onPress}
        style={listRow}
      >
        <Row gap="sm" grow spread wrap stacks>
          <Row gap="sm" wrap style={styles.value}>
            <Text>{label}</Text>
            {override && <Badge label="edited" icon={Pencil} tone="accent" />}
          </Row>
          <Column gap="none" align={largeText ? 'flex-start' : 'flex-end'} style={styles.value}>
            <Text variant="bodyStrong">{value}</Text>
            {detail ? <Note>{detail}</Note> : null}
          </Column>
        </Row>
        <Icon glyph={locked ? Lock : ChevronRight} color="textMuted" size={20} />
      </Touchable>
      {override?.otherwise ? (
        <Row gap="none" spread wrap style={styles.override}>
          <Note>{override.otherwise}</Note>
          <Button
            label="Recalculate"
            spokenLabel={`Recalculate ${label.toLowerCase()}`}
            variant="plain"
            {...gated(override.recalculate)}
          />
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
  override: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs },
});
